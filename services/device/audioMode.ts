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
