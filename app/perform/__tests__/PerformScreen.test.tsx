import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { MAX_MOVIE_MS } from '@config/limits'
import { selectMovies } from '@state/selectors'
import { loadKeptMoves } from '@state/workflows/moves'
import { duelTake, filmCue, mark } from '@test/fixtures/takes'
import { openEditor } from '@test/openEditor'
import { rehearse, untilSetIsUp } from '@test/rehearse'
import { press, renderApp, setAppState } from '@test/renderApp'
import { createMemoryServices } from '@test/stand-ins/memoryServices'

let now
beforeEach(() => {
  now = 1000
  jest.spyOn(performance, 'now').mockImplementation(() => now)
})
afterEach(() => jest.restoreAllMocks())

async function wait(ms) {
  now += ms
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)))
}

async function countDown() {
  await untilSetIsUp()
  await waitFor(() => expect(screen.getAllByRole('timer')).toHaveLength(2))
  await wait(3000)
}

describe('Record', () => {
  test('keeps the actions, cuts and lines at the times they were tapped', async () => {
    const { recordedTake } = await openEditor({
      cues: [filmCue(0, 'hero', 'tavi-1')],
      cueMode: 'manual',
    })
    await press('Record')
    await countDown()
    await wait(1000)
    await press('Morva', 'radio')
    await press('Swing')
    await wait(1500)
    await press('Camera 3', 'radio')
    await press('Next line')
    await wait(500)
    expect(screen.getByText('2:57 left')).toBeOnTheScreen()
    await press('Stop')
    expect((await recordedTake()).performance).toEqual({
      durationMs: 3000,
      figures: { villain: [{ at: 1000, kind: 'swing' }] },
      lines: [{ at: 2500, cueId: 'cue-0' }],
      cuts: [{ at: 2500, slot: 3 }],
    })
  })

  test('keeps the part so far when the app goes to the background', async () => {
    const { recordedTake } = await openEditor()
    await press('Record')
    await countDown()
    await wait(7000)
    await setAppState('background')
    expect((await recordedTake()).performance.durationMs).toBe(7000)
  })

  test('a kill in the middle of it leaves the scene and its moves as they were saved', async () => {
    const moves = duelTake().performance
    const { services, scene } = await openEditor({ moves })
    await press('Record')
    await press('With my moves')
    await countDown()
    await wait(500)
    await press('Fall')
    await wait(3000)

    // What is on the disk at this instant, with no chance to tidy up.
    const { records, files } = createMemoryServices()
    for (const row of await services.records.multiGet(await services.records.getAllKeys()))
      await records.setItem(...row)
    for (const path of await services.files.list('scenes'))
      await files.write(path, await services.files.read(path))
    const saved = scene()
    await screen.unmountAsync()
    const { store } = await renderApp({ records, files })
    expect(store.getState().scenes).toEqual({ [saved.id]: { scene: saved, movies: [] } })
    expect(await store.dispatch(loadKeptMoves(saved.id))).toEqual(moves)
    expect((await files.list('scenes')).filter((path) => path !== saved.thumbnailPath)).toEqual([
      saved.performancePath,
    ])
  })

  test('stops by itself at three minutes', async () => {
    const { recordedTake } = await openEditor()
    await press('Record')
    await countDown()
    await wait(MAX_MOVIE_MS + 5000)
    expect((await recordedTake()).performance.durationMs).toBe(MAX_MOVIE_MS)
  })

  test('is blocked with a message under 200 MB free', async () => {
    const { services } = await openEditor()
    services.files.setFreeBytes(199 * 2 ** 20)
    await press('Record')
    expect(await screen.findByText(/needs 200 MB free/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull()
  })

  test.each([
    ['take', ({ files }, isFull) => files.setFreeBytes(isFull ? 0 : 2 ** 30)],
    ['record', ({ records }, isFull) => records.setFull(isFull)],
  ])('holds on to a recording whose %s the disk had no room for', async (_name, setFull) => {
    const { services, recordedTake } = await openEditor()
    await press('Record')
    await countDown()
    await wait(4000)
    setFull(services, true)
    await press('Stop')
    await screen.findByText('Your recording isn’t saved yet')
    expect((await services.files.list('scenes')).join()).not.toContain('take')
    setFull(services, false)
    await press('Retry')
    expect((await recordedTake()).performance.durationMs).toBe(4000)
  })

  test.each([
    ['With my moves', duelTake().performance.figures],
    ['Start fresh', {}],
  ])('"%s" films just that, and leaves the kept moves alone', async (choice, figures) => {
    const moves = duelTake().performance
    const { recordedTake, keptMoves } = await openEditor({ moves })
    await press('Record')
    await press(choice)
    await countDown()
    await wait(3500)
    await press('Stop')
    expect((await recordedTake()).performance.figures).toEqual(figures)
    expect(await keptMoves()).toEqual(moves)
  })
})

describe('Play', () => {
  test('keeps each pass as one step of Undo, and makes no movie', async () => {
    const { keptMoves, store } = await openEditor()
    await rehearse()
    await wait(500)
    await press('Swing')
    await press('Restart')
    await press('Morva', 'radio')
    await wait(900)
    await press('Fall')
    await press('Beam out')
    await press('Pause')
    expect(Object.keys((await keptMoves()).figures)).toEqual(['hero', 'villain'])
    await press('Undo')
    expect((await keptMoves()).figures).toEqual({ hero: [{ at: 500, kind: 'swing' }] })
    await press('Start over')
    expect((await keptMoves()).figures).toEqual({})
    expect(selectMovies(store.getState())).toEqual([])
  })

  test('leaving in the middle of a pass keeps it', async () => {
    const { keptMoves } = await openEditor()
    await rehearse()
    await press('Fly')
    await press('Back')
    expect((await keptMoves()).figures).toEqual({ hero: [{ at: 0, kind: 'fly' }] })
  })

  test('the block under the playhead can be deleted', async () => {
    const { keptMoves } = await openEditor({ moves: duelTake().performance })
    await rehearse()
    fireEvent(screen.getByRole('adjustable', { name: 'Timeline' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
    await press('Delete')
    expect((await keptMoves()).figures).toEqual({
      hero: [],
      villain: [{ at: 3000, kind: 'swing' }],
    })
  })

  test('Make the movie warns first if the titles would cut the action short', async () => {
    const crawl = { enabled: true, episode: '', heading: 'A', body: '' }
    const { recordedTake } = await openEditor({
      crawl,
      moves: { ...duelTake().performance, durationMs: MAX_MOVIE_MS },
    })
    await rehearse()
    await press('Make the movie')
    expect(screen.getByText(/will stop at 2:53/)).toBeOnTheScreen()
    await press('Make it anyway')
    expect((await recordedTake()).performance.durationMs).toBe(173_900)
  })

  test('Make the movie obeys the storage block', async () => {
    const { services, store } = await openEditor({ moves: duelTake().performance })
    await rehearse()
    services.files.setFreeBytes(2 ** 20)
    await press('Make the movie')
    expect(screen.getByText('No room for a movie')).toBeOnTheScreen()
    expect(selectMovies(store.getState())).toEqual([])
  })

  test('a read-only scene plays, and keeps nothing', async () => {
    const { scene } = await openEditor({
      isPackLost: true,
      placements: [mark('hero', 'kito')],
    })
    await rehearse()
    await press('Swing')
    await press('Pause')
    expect(scene().performancePath).toBeNull()
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled()
  })
})
