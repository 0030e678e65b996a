import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { createApp } from '@app/createApp'
import { createStore } from '@state/store'
import { editScene } from '@state/workflows/editing'
import { launch } from '@state/workflows/launch'
import { flushSaves } from '@state/workflows/saving'
import { createScene } from '@state/workflows/scenes'
import { createMemoryServices } from './stand-ins/memoryServices'

/**
 * The real app on stand-ins, open at Home. `prepare` is an earlier run of the app on the same
 * storage: whatever it dispatches is found there at launch.
 */
export async function renderApp({ prepare = undefined, ...overrides } = {}) {
  const services = createMemoryServices(overrides)
  let prepared
  if (prepare) {
    const earlier = createStore(services)
    await earlier.dispatch(launch())
    prepared = await prepare(earlier, services)
    await earlier.dispatch(flushSaves())
  }
  const store = createStore(services)
  const App = createApp(services, store)
  render(<App />)
  await screen.findAllByRole('button')
  return { services, store, prepared }
}

/** For `prepare`: stores a scene with these fields, and returns its id. */
export function storeScene(store, { worldId = 'treetop-command', ...fields } = {}) {
  const id = store.dispatch(createScene(worldId))
  store.dispatch(editScene(id, (scene) => ({ ...scene, ...fields })))
  return id
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

export async function setAppState(state) {
  await act(async () => AppState.emit(state))
}
