import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's Back while the caller is mounted. The latest to mount wins. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [])
}
