import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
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
  await renderAsync(<App />)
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

/** Jest lays nothing out, so this gives a size to every view that asks, and to those that then appear. */
export async function layOut(size = { width: 390, height: 219 }) {
  const told = new Set()
  for (;;) {
    const asking = screen.UNSAFE_root.findAll(
      (node) => node.type === 'View' && node.props.onLayout && !told.has(node)
    )
    if (asking.length === 0) return
    await act(async () => {
      for (const view of asking) {
        told.add(view)
        view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...size } } })
      }
    })
  }
}
