import { setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'

export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    // iOS obeys its silent switch. On Android, false would also silence a phone set to vibrate.
    playsInSilentMode: Platform.OS === 'android',
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  })
}

/**
 * On iOS the microphone and the video player each set a mode of their own. On Android nothing
 * does, and setting it again would switch a phone call to the loudspeaker.
 */
export async function restorePlaybackMode(): Promise<void> {
  if (Platform.OS === 'ios') await enterPlaybackMode()
}
