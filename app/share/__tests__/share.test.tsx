import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectMovie, selectScene } from '@state/selectors'
import { createMovie, finishMovie } from '@state/workflows/movies'
import { UPLOAD_TIMEOUT_MS } from '@state/workflows/sharing'
import { duelTake } from '@test/fixtures/takes'
import { answerGate } from '@test/gate'
import { press, renderApp, storeScene } from '@test/renderApp'

afterEach(() => {
  jest.restoreAllMocks()
})

async function passGate() {
  await press('Share')
  await answerGate()
}

async function openShare(overrides = {}) {
  const { services, store, prepared } = await renderApp({
    ...overrides,
    async prepare({ dispatch, getState }, { files }) {
      const sceneId = storeScene({ dispatch }, { title: 'Duel' })
      const id = await dispatch(
        createMovie({ ...duelTake(), scene: selectScene(getState(), sceneId) })
      )
      await files.write(selectMovie(getState(), id).filePath, new Uint8Array(8))
      await dispatch(finishMovie(id, 8))
      return id
    },
  })
  await press(/^Movie, .*Duel/)
  await passGate()
  return { ...services, movie: () => selectMovie(store.getState(), prepared) }
}

const isOffered = (name) => screen.queryByRole('button', { name }) !== null

test('the file goes to the system sheet, and sharing again needs the gate again', async () => {
  const { sharing, movie } = await openShare()
  await press('Share file')
  expect(sharing.shared).toEqual([{ path: movie().filePath, title: 'Duel' }])
  await press('Share')
  expect(isOffered('Share file')).toBe(false)
})

test('Create link uploads once and copies the link, which is reused and can be withdrawn', async () => {
  const { sharing, links, movie } = await openShare()
  await press('Create link')
  const [{ id, url }] = links.uploads
  await press('Close')
  await passGate()
  await press('Copy link')
  expect([links.uploads.length, movie().shareUrl, sharing.copied]).toEqual([1, url, [url, url]])
  await press('Withdraw link')
  expect([links.deleteRequests, movie().shareUrl]).toEqual([[id], null])
})

test('an expired link is cleared', async () => {
  const { movie } = await openShare()
  await press('Create link')
  await press('Close')
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(movie().shareExpiresAt) + 1)
  await passGate()
  expect([movie().shareUrl, isOffered('Create link')]).toEqual([null, true])
})

test('offline, only the file is offered, until the network is back', async () => {
  const { system } = await openShare()
  act(() => system.setOnline(false))
  expect(screen.getByText('Link sharing needs internet')).toBeOnTheScreen()
  expect([isOffered('Share file'), isOffered('Create link')]).toEqual([true, false])
  act(() => system.setOnline(true))
  expect(isOffered('Create link')).toBe(true)
})

test('with no link server, Create link is not offered', async () => {
  await openShare({ links: null })
  expect([isOffered('Share file'), isOffered('Create link')]).toEqual([true, false])
})

test.each([
  ['refuse', /couldn’t be made/],
  ['time-out', /took too long/],
])(
  'an upload that ends with "%s" says so, offers the file and saves nothing',
  async (outcome, message) => {
    const { links, movie } = await openShare()
    links.outcome = outcome
    const timers = jest.spyOn(globalThis, 'setTimeout')
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Create link' })))
    const [runOut] = timers.mock.calls.find(([, delay]) => delay === UPLOAD_TIMEOUT_MS)
    timers.mockRestore()
    await act(async () => runOut())
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect([isOffered('Share file'), movie().shareUrl]).toEqual([true, null])
  }
)

test('a link that can’t be saved is deleted and not copied, and the sheet says so', async () => {
  const { links, records, sharing, movie } = await openShare()
  records.setFull(true)
  await press('Create link')
  expect([links.uploads, sharing.copied, movie().shareUrl]).toEqual([[], [], null])
  expect(screen.getByText(/couldn’t be saved on this device/)).toBeOnTheScreen()
})

test('Cancel stops the upload without an error', async () => {
  const { links, movie } = await openShare()
  links.outcome = 'time-out'
  await press('Create link')
  await press('Cancel')
  expect([isOffered('Create link'), movie().shareUrl]).toEqual([true, null])
  expect(screen.queryByText(/instead/)).toBeNull()
})
