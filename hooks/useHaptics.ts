import { useCallback } from 'react'
import { useServices } from '@context/ServicesContext'
import type { Haptic } from '@services/system'
import { selectSettings } from '@state/selectors'
import { useAppStore } from './useStore'

/** Vibrates, unless haptics are off in Settings. */
export function useHaptics(): (haptic: Haptic) => void {
  const { system } = useServices()
  const store = useAppStore()
  return useCallback(
    (haptic) => {
      if (selectSettings(store.getState()).haptics) system.vibrate(haptic)
    },
    [store, system]
  )
}
