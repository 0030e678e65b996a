import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

/** A system prompt makes iOS "inactive", which still counts as the foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background')
}
