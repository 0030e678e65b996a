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

/** False also while iOS shows a prompt, a call or the app switcher over the app. */
export function useIsActive(): boolean {
  const isInactive = useSyncExternalStore(subscribe, () => AppState.currentState === 'inactive')
  return useIsForeground() && !isInactive
}
