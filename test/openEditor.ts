import { screen } from '@testing-library/react-native'
import { selectScene } from '@state/selectors'
import { DUELLISTS } from './fixtures/takes'
import { press, renderApp, storeScene } from './renderApp'

/** The app with its Editor open on two duellists. `scene()` is the scene as it is now. */
export async function openEditor(fields = {}, services = {}) {
  const app = await renderApp({
    ...services,
    prepare: (store) => storeScene(store, { title: 'Duel', placements: DUELLISTS, ...fields }),
  })
  await press('Duel')
  await screen.findByRole('tab', { name: 'Dialogue' })
  return { ...app, scene: () => selectScene(app.store.getState(), app.prepared) }
}
