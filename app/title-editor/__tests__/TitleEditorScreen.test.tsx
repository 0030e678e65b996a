import { act, fireEvent, screen } from '@testing-library/react-native'
import { PACKS } from '@config/catalog/packs'
import { CRAWL_IDEAS, CREDIT_IDEAS } from '@config/catalog/titleIdeas'
import { TEXT_LIMITS } from '@config/limits'
import { STRINGS } from '@config/locales'
import { countLetters } from '@modules/text/letters'
import { selectScene } from '@state/selectors'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { undoEdit } from '@state/workflows/editing'
import { press, renderApp, storeScene } from '@test/renderApp'
import { HomeScreen } from '../../home/HomeScreen'

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text))

async function openTitles(prepare = (store) => storeScene(store)) {
  const { store, prepared: sceneId } = await renderApp({ prepare })
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props
  await act(async () => navigation.navigate('TitleEditor', { sceneId }))
  return { store, scene: () => selectScene(store.getState(), sceneId) }
}

it('keeps a story as typed apart from trimming, and counts it as seen', async () => {
  const { scene } = await openTitles()
  for (const [typed, kept, count] of [
    ['я'.repeat(650), 'я'.repeat(600), 600],
    ['👨‍👩‍👧'.repeat(601), '👨‍👩‍👧'.repeat(600), 600],
    [' Cafe\u0301\r\nЁж ', 'Cafe\u0301\r\nЁж', 9],
    ['<b>{{x}} $t(x)', '<b>{{x}} $t(x)', 14],
    ['   ', '', 3],
  ]) {
    await type('Story', typed)
    expect(scene().crawl.body).toBe(kept)
    expect(screen.getByText(`${count}/600`)).toBeOnTheScreen()
  }
})

it('switches on at the first words, then obeys the switch, and is one step of Undo', async () => {
  const { store, scene } = await openTitles()
  await type('Heading', 'Star')
  expect(scene().crawl.enabled).toBe(true)
  await press('Show the crawl', 'switch')
  await type('Episode', 'One')
  await press('Back')
  expect(scene().crawl).toEqual({ enabled: false, episode: 'One', heading: 'Star', body: '' })
  await act(async () => store.dispatch(undoEdit(scene().id)))
  expect(scene().crawl).toMatchObject({ episode: '', heading: '' })
})

it('gives a new idea each time, and asks before one replaces a child’s own words', async () => {
  const { scene } = await openTitles()
  await press('Give me an idea')
  const first = scene().crawl.body
  await press('Give me an idea')
  expect(['', first]).not.toContain(scene().crawl.body)
  await type('Story', 'Mine')
  for (const name of ['Give me an idea', 'Cancel']) await press(name)
  expect(scene().crawl.body).toBe('Mine')
  for (const name of ['Give me an idea', 'Use an idea']) await press(name)
  expect(scene().crawl.body).not.toBe('Mine')
})

it('adds credits up to twenty rows, and moves and deletes them', async () => {
  const credits = Array.from({ length: 19 }, (_, row) => ({ role: `Job ${row + 1}`, name: '' }))
  const { scene } = await openTitles((store) => storeScene(store, { credits }))
  await press('End credits', 'radio')
  await press('Add a row · 19/20')
  expect(screen.getByLabelText('Add a row · 20/20')).toBeDisabled()
  await type('Name 20', 'n'.repeat(45))
  const nativeEvent = { actionName: 'increment' }
  await act(async () =>
    fireEvent(screen.getByLabelText('Drag: Job 3'), 'accessibilityAction', { nativeEvent })
  )
  await press('Delete row 1')
  expect(scene().credits.slice(0, 2)).toEqual([credits[2], credits[1]])
  expect(scene().credits[18].name).toBe('n'.repeat(40))
})

it('changes nothing in a read-only scene', async () => {
  await openTitles((store) => {
    store.dispatch(productsBought([PACKS.get('eclipse').productId]))
    const id = storeScene(store, { worldId: 'sky-reef' })
    store.dispatch(productsRestored([]))
    return id
  })
  expect(screen.getByLabelText('Story')).toHaveProp('readOnly', true)
  expect(screen.getByRole('switch')).toBeDisabled()
  expect(screen.getByLabelText('Give me an idea')).toBeDisabled()
  expect(screen.getByText(/restore purchases/)).toBeOnTheScreen()
})

it.each(Object.entries(STRINGS))(
  'has every idea, within the limits, in %s',
  (_, { titleIdeas }) => {
    const { crawls, credits } = titleIdeas
    expect([Object.keys(crawls), Object.keys(credits)]).toEqual([CRAWL_IDEAS, CREDIT_IDEAS])
    const fields = Object.values({ ...crawls, ...credits }).flatMap(Object.entries)
    expect(fields.filter(([field, words]) => countLetters(words) > TEXT_LIMITS[field])).toEqual([])
  }
)
