import type { Detail } from '@stage/contents'

/** Every phone has a graphics chip, so only its frames can show it to be slow. */
export function firstDetail(): Detail {
  return 'full'
}
