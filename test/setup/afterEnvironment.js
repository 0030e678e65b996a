const { act, configure } = require('@testing-library/react-native')
const { AppState, NativeModules } = require('react-native')

configure({ asyncUtilTimeout: 20_000 })

const FRAME_MS = 16
const listeners = new Set()

/** The tab navigator follows the end of its transition with a timer of its own. */
function endAnimation(onEnd) {
  const later = setTimeout
  globalThis.setTimeout = (run, ms) => later(() => act(() => void run()), ms)
  act(() => {
    onEnd({ finished: true })
    globalThis.setTimeout = later
  })
}

beforeEach(() => {
  // A screen's transition ends on a timer, which may fall between two steps of a test.
  NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
    (id, node, config, onEnd) => setTimeout(() => endAnimation(onEnd), FRAME_MS)
  )
  AppState.currentState = 'active'
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  }
  AppState.emit = (state) => {
    AppState.currentState = state
    for (const listener of [...listeners]) listener(state)
  }
})
