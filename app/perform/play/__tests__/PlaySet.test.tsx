import { act, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { MAX_MOVIE_MS } from '@config/limits'
import { removeCue } from '@modules/scene/dialogue'
import { editScene } from '@state/workflows/editing'
import { duelTake, filmCue } from '@test/fixtures/takes'
import { openEditor } from '@test/openEditor'
import { rehearse } from '@test/rehearse'
import { press } from '@test/renderApp'

const UPRIGHT = Dimensions.get('window')

const lineAt = (notBeforeMs) => ({ ...filmCue(0, 'hero', 'tavi-1'), notBeforeMs })

beforeEach(() => {
  Dimensions.set({ window: UPRIGHT })
  jest.spyOn(performance, 'now').mockReturnValue(1000)
})
afterEach(() => jest.restoreAllMocks())

test('passes that a full disk refused are undone one by one, and saved once there is room', async () => {
  const { services, keptMoves } = await openEditor()
  await rehearse()
  await press('Swing')
  await press('Pause')
  services.files.setFreeBytes(0)
  await press('Camera 2', 'radio')
  await press('Pause')
  await press('Fall')
  await press('Undo')
  await press('Record')
  expect(screen.getByText(/This device is full/)).toBeOnTheScreen()
  await press('Back')
  await press('Retry')
  expect(screen.getByText('Your moves aren’t saved yet')).toBeOnTheScreen()
  expect(screen.queryByText(/This device is full/)).toBeNull()
  services.files.setFreeBytes(2 ** 30)
  await press('Retry')
  expect(screen.queryByText('Rehearsal')).toBeNull()
  expect(await keptMoves()).toMatchObject({
    figures: { hero: [{ kind: 'swing' }] },
    cuts: [{ slot: 2 }],
  })
})

test('Throw it away leaves Play on a full disk, with the moves that were saved', async () => {
  const { services, keptMoves } = await openEditor({ moves: duelTake().performance })
  await rehearse()
  services.files.setFreeBytes(0)
  await press('Fall')
  await press('Back')
  await press('Throw it away')
  expect(screen.queryByText('Rehearsal')).toBeNull()
  expect(await keptMoves()).toEqual(duelTake().performance)
})

test('Undo takes back a refused pass that followed Start over', async () => {
  const { services } = await openEditor()
  await rehearse()
  services.files.setFreeBytes(0)
  for (const control of ['Swing', 'Start over', 'Fall', 'Undo']) await press(control)
  expect(screen.getByRole('button', { name: 'Start over' })).toBeDisabled()
})

test('a line that is deleted after a pass leaves no silence in the movie', async () => {
  const { store, scene, recordedTake } = await openEditor({ cues: [lineAt(60_000)] })
  await rehearse()
  await press('Fly')
  await press('Back')
  await act(async () => store.dispatch(editScene(scene().id, (old) => removeCue(old, 'cue-0'))))
  await rehearse()
  await press('Make the movie')
  expect((await recordedTake()).performance.durationMs).toBe(2700)
})

test('Make the movie warns that a line would be cut, and still asks after the phone is turned', async () => {
  const { recordedTake } = await openEditor({
    cues: [lineAt(MAX_MOVIE_MS - 500)],
    moves: duelTake().performance,
  })
  await rehearse()
  await press('Make the movie')
  expect(screen.getByText(/will stop at 3:00/)).toBeOnTheScreen()
  const window = { ...UPRIGHT, width: UPRIGHT.height, height: UPRIGHT.width }
  await act(async () => Dimensions.set({ window }))
  await press('Make it anyway')
  expect((await recordedTake()).performance.durationMs).toBe(MAX_MOVIE_MS)
})
