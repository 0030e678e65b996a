import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectScenes } from '@state/selectors'
import { press, renderApp } from '@test/renderApp'

it('makes one scene for a double tap', async () => {
  const { store } = await renderApp()
  await press('New scene')
  const world = screen.getByRole('button', { name: 'Fossil Dunes' })
  await act(async () => [1, 2].forEach(() => fireEvent.press(world)))
  expect(selectScenes(store.getState())).toMatchObject([
    { title: 'My Scene 1', worldId: 'fossil-dunes' },
  ])
})

it('names the pack of each locked world, and opens that pack in place of a scene', async () => {
  const { store } = await renderApp()
  await press('New scene')
  expect(screen.getAllByText(/^(Eclipse|Fire and Frost)$/)).toHaveLength(4)
  await press('Sky Reef, locked, in the Eclipse pack')
  expect(await screen.findByText('Umbra')).toBeOnTheScreen()
  expect(selectScenes(store.getState())).toEqual([])
})
