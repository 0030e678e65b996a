import { NativeModules, Platform } from 'react-native'
import type { Speaker } from '../speaker'

type VolumeManager = typeof import('react-native-volume-manager')
type WatchMuted = Speaker['watchMuted']

function watchSilentSwitch({ addSilentListener }: VolumeManager): WatchMuted {
  // After its first report the module tells only of changes, even to a new listener.
  let lastReport: boolean | undefined
  return (listener) => {
    if (lastReport !== undefined) listener(lastReport)
    const reports = addSilentListener(({ isMuted }) => {
      lastReport = isMuted
      listener(isMuted)
    })
    return () => reports.remove()
  }
}

function watchMediaVolume({ addVolumeListener, getVolume }: VolumeManager): WatchMuted {
  return (listener) => {
    let isWatching = true
    // An event may be about the ringer or an alarm, so the media volume is read afresh.
    const report = async (): Promise<void> => {
      const { volume } = await getVolume()
      if (isWatching) listener(volume === 0)
    }
    const changes = addVolumeListener(report)
    void report()
    return () => {
      isWatching = false
      changes.remove()
    }
  }
}

export function createMuteWatcher(): WatchMuted {
  // The package throws on import where it isn't linked, as in Expo Go.
  if (!NativeModules.VolumeManager) return () => () => {}
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const manager: VolumeManager = require('react-native-volume-manager')
  return Platform.OS === 'ios' ? watchSilentSwitch(manager) : watchMediaVolume(manager)
}
