const { configure } = require('@testing-library/react-native')
const { AppState } = require('react-native')

configure({ asyncUtilTimeout: 20_000 })

const listeners = new Set()

beforeEach(() => {
  // The app runs on real timers, so its loads and transitions also end between a test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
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
