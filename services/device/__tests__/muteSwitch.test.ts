import { AppState } from 'react-native'
import { volumeManager } from '@test/doubles/volumeManager'
import { createMicrophone } from '../microphone'
import { createMuteWatcher } from '../muteSwitch'

jest.mock('expo-audio', () => jest.requireActual('@test/doubles/expoAudio'))

const settle = () => new Promise((resolve) => setTimeout(resolve))

test('where the volume manager is not linked, it says nothing', async () => {
  const listener = jest.fn()
  createMuteWatcher()(listener)
  await settle()
  expect(listener).not.toHaveBeenCalled()
})

describe('the silent switch on iOS, and the media volume on Android', () => {
  const stops = []
  let watchMuted

  async function watch() {
    const listener = jest.fn()
    stops.push(watchMuted(listener))
    volumeManager.checkSwitch()
    await settle()
    return listener
  }

  beforeEach(() => {
    volumeManager.link()
    watchMuted = createMuteWatcher()
  })
  afterEach(() => stops.splice(0).forEach((stop) => stop()))

  test('each new listener hears how it stands, and then of changes', async () => {
    volumeManager.setMuted(true)
    await settle()
    const first = await watch()
    stops.pop()()
    const second = await watch()
    volumeManager.setMuted(false)
    await settle()

    expect(first.mock.calls).toEqual([[true]])
    expect(second.mock.calls).toEqual([[true], [false]])
  })

  test('a listener that leaves takes nothing from the others', async () => {
    const staying = await watch()
    await watch()
    stops.pop()()
    volumeManager.setMuted(true)
    await settle()
    expect(staying).toHaveBeenLastCalledWith(true)
  })

  test('a change made while the app was away is heard on its return', async () => {
    const listener = await watch()
    AppState.emit('background')
    await settle()
    volumeManager.setMuted(true)
    AppState.emit('active')
    await settle()
    expect(listener).toHaveBeenLastCalledWith(true)
  })

  test('recording a voice is not taken for muting', async () => {
    const listener = await watch()
    const microphone = await createMicrophone().open({ onSound() {}, onInterrupted() {} })
    volumeManager.checkSwitch()
    await microphone.close()
    expect(listener).not.toHaveBeenCalledWith(true)

    volumeManager.setMuted(true)
    await settle()
    expect(listener).toHaveBeenLastCalledWith(true)
  })
})
