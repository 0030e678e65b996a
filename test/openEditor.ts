import { screen, waitFor } from '@testing-library/react-native'
import { PACKS } from '@config/catalog/packs'
import { selectMovies, selectScene } from '@state/selectors'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { keepMoves, loadKeptMoves } from '@state/workflows/moves'
import { loadTake } from '@state/workflows/movies'
import { DUELLISTS } from './fixtures/takes'
import { press, renderApp, storeScene } from './renderApp'

/**
 * The app with its Editor open on two duellists. `moves` are kept with the scene, and with
 * `isPackLost` it may use the Eclipse pack, which is gone. `scene()` is the scene as it is now.
 */
export async function openEditor(
  { moves = null, isPackLost = false, ...fields } = {},
  services = {}
) {
  const app = await renderApp({
    ...services,
    async prepare(store) {
      if (isPackLost) store.dispatch(productsBought([PACKS.get('eclipse').productId]))
      const id = storeScene(store, { title: 'Duel', placements: DUELLISTS, ...fields })
      if (moves) await store.dispatch(keepMoves(id, moves))
      if (isPackLost) store.dispatch(productsRestored([]))
      return id
    },
  })
  await press(/^Duel/)
  await screen.findByRole('tab', { name: 'Dialogue' })
  const { store, prepared: id } = app
  return {
    ...app,
    scene: () => selectScene(store.getState(), id),
    keptMoves: () => store.dispatch(loadKeptMoves(id)),
    async recordedTake() {
      await waitFor(() => expect(selectMovies(store.getState())).toHaveLength(1))
      return store.dispatch(loadTake(selectMovies(store.getState())[0].id))
    },
  }
}
