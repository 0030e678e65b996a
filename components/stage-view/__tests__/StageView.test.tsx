import { NavigationContext } from '@react-navigation/native'
import { act, render, screen } from '@testing-library/react-native'
import { GLView } from 'expo-gl'
import { createRef, Profiler } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { createI18n } from '@app/startup/createI18n'
import { ServicesContext } from '@context/ServicesContext'
import { SoundProvider } from '@context/SoundContext'
import { createEngine } from '@modules/performance/engine'
import { createStore } from '@state/store'
import { disk } from '@test/doubles/expoFileSystem'
import { glActivity } from '@test/doubles/expoGl'
import { mark, takeOf } from '@test/fixtures/takes'
import { layOut, press, setAppState } from '@test/renderApp'
import { createMemoryServices } from '@test/stand-ins/memoryServices'
import { StageView } from '../StageView'

jest.mock('expo-file-system', () => jest.requireActual('@test/doubles/expoFileSystem'))

const TAKE = takeOf({ placements: [mark('hero', 'tavi')] })
const FRAME = createEngine(TAKE).frameAt(0)
const JPEG = [255, 216]

let nowMs = 0
let frameCallbacks = []

/** Lets the display refresh, and returns how many frames were presented. */
async function refresh(times, everyMs = 16) {
  const before = glActivity.presented
  for (let time = 0; time < times; time++) {
    nowMs += everyMs
    await act(async () => frameCallbacks.splice(0).forEach((callback) => callback(nowMs)))
  }
  return glActivity.presented - before
}

beforeEach(() => {
  const localUri = `${disk.documents}/snapshot.jpeg`
  GLView.takeSnapshotAsync = jest.fn(async () => {
    disk.files.set(localUri, Uint8Array.from(JPEG))
    return { localUri }
  })
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs)
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => frameCallbacks.push(callback))
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(() => (frameCallbacks = []))
})

async function openView({
  playing = false,
  read = jest.fn(createMemoryServices().assets.read),
} = {}) {
  const stage = createRef()
  const spies = { onReady: jest.fn(), onRender: jest.fn() }
  const listeners = []
  const navigation = {
    isFocused: jest.fn(() => true),
    addListener: (_, listener) => listeners.push(listener) && (() => {}),
  }
  const services = createMemoryServices({ assets: { read } })
  const store = createStore(services)
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={createI18n(store)}>
          <SoundProvider>
            <NavigationContext value={navigation}>
              <Profiler id="stage" onRender={spies.onRender}>
                <StageView
                  ref={stage}
                  scene={TAKE.scene}
                  picture={() => ({ frame: FRAME })}
                  playing={playing}
                  onReady={spies.onReady}
                />
              </Profiler>
            </NavigationContext>
          </SoundProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>,
    { wrapper: SafeAreaProvider }
  )
  await layOut()
  await refresh(3)
  const setFocused = (isFocused) =>
    act(async () => {
      navigation.isFocused.mockReturnValue(isFocused)
      listeners.forEach((listener) => listener())
    })
  return { handle: stage.current, read, setFocused, ...spies }
}

it('draws every frame while playing, with no React render', async () => {
  const { onReady, onRender } = await openView({ playing: true })
  nowMs += 20_000
  onRender.mockClear()
  expect(await refresh(20)).toBe(20)
  expect(onRender).not.toHaveBeenCalled()
  expect(onReady).toHaveBeenCalledTimes(1)
})

it('stops drawing ten seconds after it was last woken', async () => {
  const { handle } = await openView()
  nowMs += 9_000
  expect(await refresh(5)).toBe(5)
  await refresh(1, 1_000)
  expect(await refresh(5)).toBe(0)
  handle.wake()
  expect(await refresh(5)).toBe(5)
})

it('draws nothing under another screen', async () => {
  const { setFocused } = await openView({ playing: true })
  await setFocused(false)
  expect(await refresh(5)).toBe(0)
  await setFocused(true)
  expect(await refresh(5)).toBe(5)
})

it.each(['inactive', 'background'])('puts off all GL work while the app is %s', async (state) => {
  const { handle } = await openView({ playing: true })
  await setAppState(state)
  const snapshot = handle.snapshot(FRAME, 32, 18)
  expect(await refresh(5)).toBe(0)
  expect(GLView.takeSnapshotAsync).not.toHaveBeenCalled()

  await setAppState('active')
  expect([...(await snapshot)]).toEqual(JPEG)
  expect(await refresh(5)).toBe(5)
})

it('waits for the GPU between frames on Android, and never on iOS', async () => {
  await openView({ playing: true })
  glActivity.backlog = 0
  await refresh(20)
  expect(glActivity.backlog).toBe(Platform.select({ android: 1, ios: 20 }))
})

it('survives frames drawn into a destroyed context, and goes on in the next', async () => {
  let finishLoading
  const opened = new Promise((resolve) => (finishLoading = resolve))
  const { read } = createMemoryServices().assets
  await openView({ playing: true, read: (path) => opened.then(() => read(path)) })
  const reattach = glActivity.detachViews()
  await act(async () => finishLoading())
  expect(await refresh(5)).toBe(0)
  expect(screen.queryByRole('status')).toBeNull()

  await act(async () => reattach())
  await refresh(2)
  expect(await refresh(5)).toBe(5)
})

it('carries on in a new GL context without reading its models again', async () => {
  const { read } = await openView({ playing: true })
  await layOut({ width: 0, height: 0 })
  await layOut()
  await refresh(2)
  expect(await refresh(5)).toBe(5)
  expect(read).toHaveBeenCalledTimes(2)
})

it('turns to the light models when frames are slow, but not for a battery saver or one hitch', async () => {
  const { read } = await openView({ playing: true })
  await refresh(50, 33)
  await refresh(1, 2_000)
  expect(read).toHaveBeenCalledTimes(2)
  await refresh(20, 100)
  expect(read).toHaveBeenLastCalledWith('characters/light/tavi.glb')
})

it('says so when a model can’t be read, and recovers on Retry', async () => {
  const read = jest
    .fn(createMemoryServices().assets.read)
    .mockRejectedValueOnce(new Error('Unreadable'))
  const { handle, onReady } = await openView({ read })
  expect(screen.getByRole('alert')).toHaveTextContent(/Your scene is safe/)
  await expect(handle.snapshot(FRAME, 32, 18)).rejects.toThrow('failed to load')
  expect(onReady).not.toHaveBeenCalled()

  await press('Retry')
  await layOut()
  await refresh(3)
  expect(screen.queryByRole('alert')).toBeNull()
  expect(onReady).toHaveBeenCalledTimes(1)
})

it('takes a snapshot without presenting it, moving the view or leaving a file', async () => {
  const { handle } = await openView()
  const before = { presented: glActivity.presented, hero: handle.project(FRAME.figures[0]) }
  const fromBehind = { ...FRAME, camera: { ...FRAME.camera, position: { x: 1, y: 4, z: -5 } } }

  expect([...(await handle.snapshot(fromBehind, 32, 18))]).toEqual(JPEG)
  expect({ presented: glActivity.presented, hero: handle.project(FRAME.figures[0]) }).toEqual(
    before
  )
  expect(disk.files.size).toBe(0)
})

it('takes a snapshot with the shaders that the view has already compiled', async () => {
  const { handle } = await openView()
  const { linkedPrograms } = glActivity
  await handle.snapshot(FRAME, 32, 18)
  expect(linkedPrograms).toBeGreaterThan(0)
  expect(glActivity.linkedPrograms).toBe(linkedPrograms)
})
