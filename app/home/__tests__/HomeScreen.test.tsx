import { act, fireEvent, screen } from '@testing-library/react-native'
import { PACKS } from '@config/catalog/packs'
import { MAX_SCENES } from '@config/limits'
import { EMPTY_PERFORMANCE } from '@modules/performance/performance'
import { makeTake } from '@modules/performance/take'
import { selectScene, selectScenes } from '@state/selectors'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { settingsChanged } from '@state/slices/settingsSlice'
import { createMovie } from '@state/workflows/movies'
import { press, renderApp, storeScene } from '@test/renderApp'

// Jest lays nothing out, and a list of items with no size would draw them all.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 190, height: 160 }),
}))

const card = (name) => screen.findByRole('button', { name })
const titlesIn = (store) => selectScenes(store.getState()).map(({ title }) => title)
const withDuel = () => renderApp({ prepare: (store) => storeScene(store, { title: 'The Duel' }) })
const addScenes = (store, length) => Array.from({ length }, () => storeScene(store))

it.each([
  ['  Дуэль 🚀 ', 'Дуэль 🚀'],
  ['<b>{{title}} $t(home.more) $&', '<b>{{title}} $t(home.more) $&'],
  ['   ', 'My Scene 1'],
])('renames a scene to %j after a long press', async (typed, title) => {
  await withDuel()
  fireEvent(await card('The Duel'), 'longPress')
  await press('Rename')
  fireEvent.changeText(screen.getByLabelText('Scene name'), typed)
  await press('Save')
  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(await card(`More: ${title}`)).toBeOnTheScreen()
  expect(screen.getByText('Today')).toBeOnTheScreen()
})

it('makes one copy for a double tap on Duplicate', async () => {
  const { store } = await withDuel()
  await press('More: The Duel')
  const duplicate = await card('Duplicate')
  await act(async () => [1, 2].forEach(() => fireEvent.press(duplicate)))
  expect(titlesIn(store)).toEqual(['The Duel 2', 'The Duel'])
})

it('deletes a scene only after asking', async () => {
  const { store } = await withDuel()
  for (const name of ['More: The Duel', 'Delete', 'Cancel']) await press(name)
  expect(titlesIn(store)).toEqual(['The Duel'])
  for (const name of ['More: The Duel', 'Delete', 'Yes, delete it']) await press(name)
  expect(screen.getByText('No scenes yet – make your first one!')).toBeOnTheScreen()
})

it.each([
  [2, '2 сцены'],
  [11, '11 сцен'],
  [21, '21 сцена'],
])('counts %d scenes in Russian', async (count, words) => {
  await renderApp({
    prepare: (store) =>
      addScenes(store, count) && store.dispatch(settingsChanged({ locale: 'ru' })),
  })
  expect(screen.getByText(words)).toBeOnTheScreen()
})

it('says kindly that there is no room for another scene', async () => {
  await renderApp({ prepare: (store) => addScenes(store, MAX_SCENES) })
  await press('New scene')
  expect(screen.getByText(/Wow, 250 scenes/)).toBeOnTheScreen()
  expect(screen.queryByText('Pick a world')).toBeNull()
})

it('shelves a movie that was cut off, and puts a padlock on a scene whose pack is lost', async () => {
  await renderApp({
    async prepare(store) {
      store.dispatch(productsBought([PACKS.get('eclipse').productId]))
      const id = storeScene(store, { worldId: 'sky-reef', title: 'Reef' })
      const take = makeTake(selectScene(store.getState(), id), EMPTY_PERFORMANCE, 'en', String)
      await store.dispatch(createMovie(take))
      store.dispatch(productsRestored([]))
    },
  })
  expect(await card('Locked: Reef')).toBeOnTheScreen()
  expect(screen.getByText('1 movie')).toBeOnTheScreen()
  await press('Unfinished movie: Reef')
  expect(await card(/Retry|Try again/)).toBeOnTheScreen()
})

it('reports a scene that was set aside until that has been read', async () => {
  await renderApp({ prepare: (_, { records }) => records.setItem('scenonaut/scene/a', '{"form') })
  expect(screen.getByText(/1 scene won’t open/)).toBeOnTheScreen()
  await press('OK')
  expect(screen.queryByText(/won’t open/)).toBeNull()
})
