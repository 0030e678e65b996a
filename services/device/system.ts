import NetInfo from '@react-native-community/netinfo'
import { randomUUID } from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getLocales } from 'expo-localization'
import type { Haptic, System } from '../system'
import { claimStorage } from './claimStorage'

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  tap: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
}

export function createSystem(): System {
  // Left on, NetInfo would keep calling an outside address.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    newId: randomUUID,
    languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    // A device that can't vibrate has nothing to report.
    vibrate: (haptic) => void HAPTICS[haptic]().catch(() => {}),
    watchOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    claimStorage,
  }
}
