import { useSyncExternalStore } from 'react'
import type { Director } from '@modules/directing/director'

/** Renders again only when what `read` returns has changed, though the director moves every frame. */
export function useDirected<Value>(director: Director, read: () => Value): Value {
  return useSyncExternalStore(director.subscribe, read)
}
