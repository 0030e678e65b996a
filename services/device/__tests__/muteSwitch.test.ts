import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { createMuteWatcher } from '../muteSwitch'

const settle = () => new Promise((resolve) => setTimeout(resolve))

test('where the volume manager is not linked, it says nothing', async () => {
  const listener = jest.fn()
  createMuteWatcher()(listener)
  await settle()
  expect(listener).not.toHaveBeenCalled()
})

test('it follows the silent switch on iOS and the media volume on Android', async () => {
  let volume = 0
  const emitter = { addListener() {}, removeListeners() {} }
  NativeModules.VolumeManager = { ...emitter, getVolume: async () => ({ volume }) }
  NativeModules.VolumeManagerSilentListener = emitter
  const watchMuted = createMuteWatcher()

  const first = jest.fn()
  const stop = watchMuted(first)
  if (Platform.OS === 'ios') DeviceEventEmitter.emit('RNVMSilentEvent', { isMuted: true })
  await settle()
  stop()

  const second = jest.fn()
  watchMuted(second)
  await settle()
  volume = 0.5
  if (Platform.OS === 'ios') DeviceEventEmitter.emit('RNVMSilentEvent', { isMuted: false })
  else DeviceEventEmitter.emit('RNVMEventVolume', { volume })
  await settle()

  expect(first.mock.calls).toEqual([[true]])
  expect(second.mock.calls).toEqual([[true], [false]])
})
