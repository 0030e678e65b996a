import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has a phone's screen reader say each new message. A browser's goes by the role alone. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (!message || Platform.OS === 'web') return
    // Unqueued, it would cut off whatever VoiceOver is saying, such as another message.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  }, [message])
}
