import { AppState, DeviceEventEmitter, NativeModules } from 'react-native'
import { phone } from './expoAudio'

const fresh = () => ({ isMuted: false, reported: undefined, listeners: 0, isReceiving: false })
const native = fresh()

/** The native half of react-native-volume-manager, as its Swift and Java sources behave. */
export const volumeManager = {
  link() {
    Object.assign(native, fresh())
    NativeModules.VolumeManager ??= {
      getVolume: async () => ({ volume: native.isMuted ? 0 : 0.5 }),
      addListener: () => (native.isReceiving = true),
      removeListeners: () => (native.isReceiving = false),
    }
    NativeModules.VolumeManagerSilentListener ??= {
      setInterval() {},
      addListener: () => native.listeners++,
      removeListeners: (count) => (native.listeners -= count),
    }
  },

  /** iOS's periodic check, which an open microphone fools. */
  checkSwitch() {
    const isMuted = native.isMuted || phone.isRecordOnly
    if (native.listeners === 0 || isMuted === native.reported) return
    native.reported = isMuted
    DeviceEventEmitter.emit('RNVMSilentEvent', { isMuted })
  },

  /** Flips the switch on iOS, and moves the media volume on Android. */
  setMuted(isMuted) {
    native.isMuted = isMuted
    volumeManager.checkSwitch()
    if (native.isReceiving && AppState.currentState === 'active') {
      DeviceEventEmitter.emit('RNVMEventVolume', { type: 'music' })
    }
  },
}
