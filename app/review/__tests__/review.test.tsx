import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { STALL_MS } from '@modules/rendering/host'
import { fromNewerVersion, spoilFile, start } from '@state/__fixtures__/device'
import { selectMovies, selectScene } from '@state/selectors'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { undoEdit } from '@state/workflows/editing'
import { loadKeptMoves } from '@state/workflows/moves'
import { createMovie, failMovie } from '@state/workflows/movies'
import { earlyStatus, videoPlayers } from '@test/doubles/expoVideo'
import { webPages } from '@test/doubles/webView'
import { DUELLISTS, duelTake } from '@test/fixtures/takes'
import { press, renderApp, setAppState, storeScene } from '@test/renderApp'

afterEach(() => jest.useRealTimers())

const base64 = (bytes) => Buffer.from(bytes).toString('base64')
const post = (message) => act(async () => webPages[0].post(JSON.stringify(message)))
const chunk = (position, text) =>
  post({ type: 'chunk', id: position, position, bytes: base64(text) })
const lastHeard = (page = webPages[0]) => JSON.parse(page.received.at(-1))

async function retry() {
  await press('Retry')
  await waitFor(() => expect(webPages).toHaveLength(1))
  await post({ type: 'ready' })
}

/** The movie was being made when the app last closed, so it opens with Retry. */
async function openReview(worldId = 'treetop-command') {
  const {
    store,
    services,
    prepared: take,
  } = await renderApp({
    async prepare(earlier) {
      earlier.dispatch(productsBought(['scenonaut.pack.eclipse']))
      const id = storeScene(earlier, { title: 'Duel', worldId, placements: DUELLISTS })
      const recorded = { ...duelTake(), scene: selectScene(earlier.getState(), id) }
      await earlier.dispatch(createMovie(recorded))
      earlier.dispatch(productsRestored([]))
      return recorded
    },
  })
  await press('Unfinished movie: Duel')
  const movie = () => selectMovies(store.getState())[0]
  return { store, take, movie, ...services }
}

async function finish() {
  await chunk(0, '....media')
  await chunk(0, 'moov')
  await post({ type: 'done', poster: base64('jpeg') })
  await screen.findByText('Your movie!')
}

async function openReady(worldId) {
  const review = await openReview(worldId)
  await retry()
  await finish()
  await waitFor(() => expect(videoPlayers).toHaveLength(1))
  return review
}

test('the page gets its job and assets, and its chunks land where it says, also backwards', async () => {
  const { take, movie, files, assets } = await openReview()
  await retry()
  expect(webPages[0].source.baseUrl).toBe('https://localhost')
  expect(lastHeard()).toEqual({ type: 'job', take })

  const path = 'effects/tap-1.wav'
  await post({ type: 'need', id: 7, source: { kind: 'asset', path } })
  expect(lastHeard()).toEqual({ type: 'asset', id: 7, bytes: base64(await assets.read(path)) })
  await post({ type: 'progress', doneMs: movie().durationMs / 4 })
  expect(screen.getByText('25%')).toBeOnTheScreen()

  await finish()
  expect(Buffer.from(await files.read(movie().filePath)).toString()).toBe('moovmedia')
  expect(Buffer.from(await files.read(movie().posterPath)).toString()).toBe('jpeg')
  expect(movie()).toMatchObject({ state: 'ready', sizeBytes: 9 })
})

test.each([
  ['a WebView that dies', 'The movie got interrupted', () => act(async () => webPages[0].die())],
  ['a page that reloads', 'The movie got interrupted', () => post({ type: 'ready' })],
  ['Cancel', 'You stopped this movie', () => press('Cancel')],
  [
    'a lost context',
    'The picture went dark',
    () => post({ type: 'failure', failure: 'contextLost', detail: '' }),
  ],
  [
    'a full disk',
    'No room for this movie',
    (files) => {
      files.setFreeBytes(0)
      return chunk(16, 'more')
    },
  ],
])(
  '%s halfway leaves only the take, and Retry makes the whole movie',
  async (_name, message, mishap) => {
    const { movie, files } = await openReview()
    await retry()
    const [page] = webPages
    await chunk(0, 'a first, long try')
    await mishap(files)
    await screen.findByText(message)
    expect(lastHeard(page)).toEqual({ type: 'cancel' })
    expect(await files.list('scenes')).toEqual([movie().takePath])

    files.setFreeBytes(Infinity)
    await retry()
    await finish()
    expect(await files.size(movie().filePath)).toBe(9)
  }
)

test('silence is a stall, but not while the app is in the background or the page is just slow', async () => {
  const { movie } = await openReview()
  const wait = (ms) => act(async () => jest.advanceTimersByTime(ms))
  await retry()
  // Only intervals are faked, or minutes of animation frames would run. The watch restarts on them.
  await setAppState('background')
  jest.useFakeTimers({
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'requestAnimationFrame',
      'setImmediate',
      'nextTick',
      'queueMicrotask',
    ],
  })
  await setAppState('active')
  await setAppState('background')
  await wait(STALL_MS * 3)
  await setAppState('active')
  for (const doneMs of [33, 66]) {
    await wait(STALL_MS * 0.8)
    await post({ type: 'progress', doneMs })
  }
  expect(movie().state).toBe('rendering')
  await wait(STALL_MS)
  expect(screen.getByText('The movie got stuck')).toBeOnTheScreen()
})

test('a missing recording is left out, and the child is told', async () => {
  await openReview()
  await retry()
  await post({
    type: 'need',
    id: 1,
    source: { kind: 'clip', path: 'scenes/a/gone.wav', filter: 'pilot' },
  })
  await waitFor(() => expect(lastHeard()).toEqual({ type: 'asset', id: 1, bytes: null }))
  await finish()
  expect(screen.getByText(/A recorded line went missing/)).toBeOnTheScreen()
})

test('a missing take says so, and a video that was lost alone does not', async () => {
  const { store, movie, files } = await openReview()
  await act(() => store.dispatch(failMovie(movie().id, 'missingFile')))
  expect(screen.getByText('This movie won’t play')).toBeOnTheScreen()
  await files.remove(movie().takePath)
  await press('Retry')
  expect(await screen.findByText('We can’t find this recording')).toBeOnTheScreen()
})

test('a take from a newer version asks for an update, and is left as it is', async () => {
  const { movie, files, records, system } = await openReview()
  const newer = await spoilFile(files, movie().takePath, fromNewerVersion)
  await press('Retry')
  expect(await screen.findByText('This recording needs a newer Scenonaut')).toBeOnTheScreen()
  await start({ files, records, system })
  expect(await files.read(movie().takePath)).toEqual(newer)
})

test('Change it asks for an update if the take is from a newer version', async () => {
  const { movie, files } = await openReady()
  await spoilFile(files, movie().takePath, fromNewerVersion)
  await press('Change it')
  expect(await screen.findByText(/moves need a newer Scenonaut/)).toBeOnTheScreen()
})

test('leaving during a render asks, and the movie then waits on Home', async () => {
  const { movie } = await openReview()
  await retry()
  await press('Back')
  expect(movie().state).toBe('rendering')
  await press('Make it later')
  await waitFor(() => expect(movie()).toMatchObject({ state: 'failed', failure: 'cancelled' }))
})

test('a movie plays by itself, pauses in the background, scrubs, and replays from its end', async () => {
  earlyStatus.mockReturnValueOnce('readyToPlay')
  const { movie } = await openReady()
  const [player] = videoPlayers
  expect(player.playing).toBe(true)
  await setAppState('background')
  await setAppState('active')
  expect(player.playing).toBe(false)

  fireEvent(screen.getByLabelText('Place in the movie'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })
  expect(player.currentTime).toBeGreaterThan(0)
  player.currentTime = movie().durationMs / 1000
  await press('Play')
  expect(player).toMatchObject({ playing: true, currentTime: 0 })
  await press('Pause')
  expect(player.playing).toBe(false)
})

test.each([
  ['missing', (files, path) => files.remove(path)],
  ['cut off', (files, path) => files.write(path, new Uint8Array(4))],
])('a saved movie whose file is %s is made again from its take', async (_name, damage) => {
  const { movie, files } = await openReady()
  await press('Save')
  await waitFor(() => expect(videoPlayers).toHaveLength(0))
  await damage(files, movie().filePath)
  await press(/^Movie, /)
  await screen.findByText('This movie won’t play')
  await retry()
  await finish()
  expect(await files.size(movie().filePath)).toBe(9)
})

test('Discard asks, and then removes the movie with its files', async () => {
  const { movie, files } = await openReady()
  await press('Discard')
  await press('Cancel')
  expect(movie().state).toBe('ready')
  await press('Discard')
  await press('Discard movie')
  await screen.findByRole('button', { name: 'New scene' })
  expect(movie()).toBeUndefined()
  expect(await files.list('scenes')).toEqual([])
})

test('Change it keeps the movie’s moves as one undo step, and opens Play', async () => {
  const { store, take } = await openReady()
  const keptMoves = () => store.dispatch(loadKeptMoves(take.scene.id))
  await press('Change it')
  await screen.findByRole('button', { name: 'Restart' })
  // Its length follows from its moves, so none is stored.
  expect(await keptMoves()).toEqual({ ...take.performance, durationMs: 0 })
  await act(async () => store.dispatch(undoEdit(take.scene.id)))
  expect((await keptMoves()).figures).toEqual({})
})

test('a read-only scene’s movie plays, but can’t be changed', async () => {
  await openReady('eclipse-citadel')
  expect(screen.queryByRole('button', { name: 'Change it' })).toBeNull()
})
