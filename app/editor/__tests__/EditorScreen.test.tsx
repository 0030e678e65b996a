import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { GLView } from 'expo-gl'
import { BackHandler, View } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { PACKS } from '@config/catalog/packs'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { DUELLISTS, mark } from '@test/fixtures/takes'
import { openEditor } from '@test/openEditor'
import { layOut, press } from '@test/renderApp'

beforeAll(() => {
  View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0 })
})
afterEach(() => jest.restoreAllMocks())

const control = (name, role = 'button') => screen.getByRole(role, { name })

async function drag(name, [fromX, fromY], [absoluteX, absoluteY], state = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, absoluteX: fromX, absoluteY: fromY },
      { state: State.ACTIVE, absoluteX, absoluteY },
      { state: State.ACTIVE, absoluteX, absoluteY },
      { state, absoluteX, absoluteY },
    ])
  )
}

test('taps build an armed cast, and Undo and Redo retrace them', async () => {
  const { scene } = await openEditor({ placements: [] })
  await press('Tavi')
  await press('Props', 'tab')
  await press('Zapper')
  const [tavi, zapper] = scene().placements
  expect(zapper).toMatchObject({ modelId: 'zapper', holderId: tavi.id })
  await press('Undo')
  expect(scene().placements).toEqual([tavi])
  await press('Redo')
  await press('Put down')
  expect(scene().placements[1]).toMatchObject({ id: zapper.id, holderId: null })
})

test('a handle steps on a tap and follows a drag, unless the drag is cancelled', async () => {
  const { scene } = await openEditor({ placements: [mark('ship', 'swift', { y: 3, rotY: 0 })] })
  await press('Swift on the stage')
  for (const name of ['Size', 'Height', 'Rotate']) await press(name)
  await press('Comes in later', 'switch')
  await drag('handle-Size', [300, 200], [0, 400], State.CANCELLED)
  expect(scene().placements[0]).toMatchObject({
    scale: 1.5,
    y: 4,
    rotY: -Math.PI / 4,
    startsOffstage: true,
  })
  await drag('handle-Size', [300, 200], [0, 400])
  expect(scene().placements[0].scale).toBe(0.5)
  await press('Delete')
  expect(scene().placements).toEqual([])
})

test('a card that is dragged back to the dock places nothing, and a full stage says so', async () => {
  const placements = Array.from({ length: 11 }, (_, index) => mark(`zip-${index}`, 'zip'))
  const { scene } = await openEditor({ placements })
  await drag('card-oli', [200, 1150], [220, 1100])
  expect(screen.getByText('11/12')).toBeOnTheScreen()
  await drag('card-oli', [200, 1150], [220, 600])
  await press('Tavi')
  expect(screen.getByText(/The stage is full/)).toBeOnTheScreen()
  expect(scene().placements.slice(11)).toMatchObject([{ modelId: 'oli' }])
})

test('VoiceOver selects a figure without touching the stage', async () => {
  await openEditor()
  expect(screen.queryByLabelText('Rotate')).toBeNull()
  await act(async () => fireEvent(control('Tavi on the stage'), 'accessibilityTap'))
  expect(control('Rotate')).toBeOnTheScreen()
})

test('an action sounds at once and leaves the marks alone', async () => {
  const { scene, services } = await openEditor()
  await layOut()
  await press('Tavi on the stage')
  let now = performance.now()
  jest.spyOn(performance, 'now').mockImplementation(() => now)
  await press('Swing')
  await waitFor(() => {
    now += 50
    expect(services.speaker.played.map(({ sound }) => sound).join()).toMatch(/clash/)
  })
  expect(scene().placements).toEqual(DUELLISTS)
})

test('the filter hides other packs, and a locked card opens its pack', async () => {
  const { scene } = await openEditor()
  await press('This world', 'radio')
  expect(screen.queryByLabelText('Nima, locked')).toBeNull()
  await press('All packs', 'radio')
  await press('Nima, locked')
  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen()
  expect(scene().placements).toEqual(DUELLISTS)
})

test('a camera is chosen, aimed and raised, and the last one stays on', async () => {
  const { scene } = await openEditor()
  await press('Cameras', 'tab')
  await press('Camera 3', 'radio')
  await press('Morva', 'radio')
  await press('Height')
  expect(scene().cameras[2]).toMatchObject({ targetPlacementId: 'villain', y: 2.5 })
  await press('Over the shoulder', 'radio')
  expect(scene().cameras[2].shot).toBe('shoulder')
  for (const slot of [1, 3, 2]) await press(`Camera ${slot}`, 'switch')
  expect(screen.getByText(/Keep one camera on/)).toBeOnTheScreen()
  expect(control('Camera 2', 'switch')).toBeChecked()
  expect(scene().activeCamera).toBe(2)
})

test('a scene whose pack is lost shows padlocks, and can be played but not changed', async () => {
  const { scene, store } = await openEditor()
  await act(async () => store.dispatch(productsBought([PACKS.get('fire-and-frost').productId])))
  await press('Nima')
  await act(async () => store.dispatch(productsRestored([])))
  expect(control('Nima on the stage, locked')).toBeOnTheScreen()
  expect(control('Restore purchases')).toBeOnTheScreen()
  expect(control('Record')).toBeDisabled()
  expect(control('Play')).toBeEnabled()
  expect(screen.queryByLabelText('Delete')).toBeNull()
  expect(screen.queryByLabelText('Zip')).toBeNull()
  await press('Music', 'tab')
  await press('Heroes’ March', 'radio')
  expect(screen.getByText(/uses a locked pack/)).toBeOnTheScreen()
  expect(scene().trackId).toBeNull()
})

async function openAndPhotograph() {
  const photograph = jest.spyOn(GLView, 'takeSnapshotAsync')
  const { services } = await openEditor()
  await layOut()
  await waitFor(() => expect(photograph).toHaveBeenCalledTimes(1))
  return { photograph, services }
}

test('a new cast is photographed as Record covers the stage, before Android ends its context', async () => {
  const { photograph } = await openAndPhotograph()
  await press('Tavi on the stage')
  const record = control('Record')
  await press('Delete')
  await act(async () => fireEvent.press(record))
  expect(photograph.mock.calls.length).toBeGreaterThan(1)
})

async function leaveWhileModelLoads() {
  const { photograph, services } = await openAndPhotograph()
  const { read } = services.assets
  let finishReading
  const reading = new Promise((resolve) => (finishReading = resolve))
  jest.spyOn(services.assets, 'read').mockImplementation((path) => reading.then(() => read(path)))

  await press('Zip')
  await press('Back')
  return { photograph, finishReading }
}

test('a model that is still loading shows progress, and leaving waits to photograph it', async () => {
  const { photograph, finishReading } = await leaveWhileModelLoads()
  expect(await screen.findByLabelText('Loading…')).toBeOnTheScreen()
  expect(photograph).toHaveBeenCalledTimes(1)
  await act(async () => finishReading())
  expect(await screen.findByRole('button', { name: 'New scene' })).toBeOnTheScreen()
  expect(photograph.mock.calls.length).toBeGreaterThan(1)
})

test('Back still works after Play was opened during that wait', async () => {
  const { photograph, finishReading } = await leaveWhileModelLoads()
  await press('Play')
  await screen.findByRole('radio', { name: 'Camera 1' })
  await act(async () => finishReading())
  await waitFor(() => expect(photograph.mock.calls.length).toBeGreaterThan(1))
  await press('Back')
  await screen.findByRole('tab', { name: 'Cast' })
  await press('Back')
  expect(await screen.findByRole('button', { name: 'New scene' })).toBeOnTheScreen()
})

test('the system’s Back leaves from any tab, with the work saved', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  const { services } = await openEditor()
  await press('Props', 'tab')
  await press('Swift')
  await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()))
  expect([...services.records.rows.values()].join()).toContain('"swift"')
  expect(await screen.findByRole('button', { name: 'New scene' })).toBeOnTheScreen()
})
