const { act, configure } = require('@testing-library/react-native')
const { AppState, NativeModules } = require('react-native')

configure({ asyncUtilTimeout: 20_000 })

const FRAME_MS = 16
const listeners = new Set()

beforeEach(() => {
  // A screen's transition ends on a timer, which may fall between two steps of a test.
  NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
    (id, node, config, onEnd) => setTimeout(() => act(() => onEnd({ finished: true })), FRAME_MS)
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
