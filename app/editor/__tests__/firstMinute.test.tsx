import { screen } from '@testing-library/react-native'
import { loadKeptMoves } from '@state/workflows/moves'
import { openEditor } from '@test/openEditor'
import { press } from '@test/renderApp'

const hints = () =>
  screen
    .queryAllByTestId(/^hint-/, { includeHiddenElements: true })
    .map(({ props }) => props.testID)

test('a hand shows drag, act and Record once each, and takes no touches', async () => {
  await openEditor({ placements: [] })
  expect(screen.getByTestId('hint-drag', { includeHiddenElements: true })).toHaveStyle({
    pointerEvents: 'none',
  })
  await press('Tavi')
  await press('Morva')
  expect(hints()).toEqual(['hint-act'])
  await press('Music', 'tab')
  await press('Cast', 'tab')
  expect(hints()).toEqual(['hint-record'])
  await press('Undo')
  await press('Undo')
  expect(hints()).toEqual([])
})

test('a story fills the empty stage, as one step of Undo', async () => {
  const { scene, store } = await openEditor({ placements: [] })
  await press('Give me a story')
  await press('The Star Thief')
  expect(scene()).toMatchObject({
    title: 'Duel',
    trackId: 'heroes-march',
    crawl: { heading: 'The Star Thief' },
  })
  expect((await store.dispatch(loadKeptMoves(scene().id))).durationMs).toBe(20_000)
  await press('Undo')
  expect(scene()).toMatchObject({ placements: [], cues: [], trackId: null, performancePath: null })
})
