import { AppState, NativeModules, Platform } from 'react-native'
import type { Speaker } from '../speaker'

type VolumeManager = typeof import('react-native-volume-manager')
type WatchMuted = Speaker['watchMuted']
type Listener = Parameters<WatchMuted>[0]

/** The shortest that the module allows. A movie plays aloud until the first check. */
const CHECK_EVERY_SECONDS = 0.5

const switchWatchers = new Set<{ start(): void; stop(): void }>()

/**
 * iOS's switch is read by timing a silent sound, which an open microphone cuts short just as the
 * switch does. Returns what resumes the checks.
 */
export function pauseSwitchChecks(): () => void {
  switchWatchers.forEach((watcher) => watcher.stop())
  return () => switchWatchers.forEach((watcher) => watcher.start())
}

function watchSilentSwitch(manager: VolumeManager): WatchMuted {
  manager.setNativeSilenceCheckInterval(CHECK_EVERY_SECONDS)
  // After its first report the module tells only of changes, even to a new listener.
  let lastReport: boolean | undefined
  return (listener) => {
    let reports: { remove(): void } | undefined
    const watcher = {
      start(): void {
        reports ??= manager.addSilentListener(({ isMuted }) => listener((lastReport = isMuted)))
      },
      stop(): void {
        reports?.remove()
        reports = undefined
      },
    }
    if (lastReport !== undefined) listener(lastReport)
    switchWatchers.add(watcher)
    watcher.start()
    return () => {
      switchWatchers.delete(watcher)
      watcher.stop()
    }
  }
}

function watchMediaVolume({ addVolumeListener, getVolume }: VolumeManager): WatchMuted {
  const listeners = new Set<Listener>()
  // An event may be about the ringer or an alarm, so the media volume is read afresh.
  const report = async (): Promise<void> => {
    const { volume } = await getVolume()
    listeners.forEach((listener) => listener(volume === 0))
  }
  // Never removed, since removing any one listener silences the module for all.
  addVolumeListener(report)
  // It hears nothing while the app is away.
  AppState.addEventListener('change', report)
  return (listener) => {
    listeners.add(listener)
    void report()
    return () => void listeners.delete(listener)
  }
}

export function createMuteWatcher(): WatchMuted {
  // The package throws on import where it isn't linked, as in Expo Go.
  if (!NativeModules.VolumeManager) return () => () => {}
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const manager: VolumeManager = require('react-native-volume-manager')
  return Platform.OS === 'ios' ? watchSilentSwitch(manager) : watchMediaVolume(manager)
}
