import type { Detail } from '@stage/contents'
import { isSoftwareGl } from '@stage/isSoftwareGl'

/** Without a graphics chip, a trial of full detail would only hold up the first taps. */
export function firstDetail(): Detail {
  return isSoftwareGl(document.createElement('canvas')) ? 'light' : 'full'
}
