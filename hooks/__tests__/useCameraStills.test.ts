import { act, renderHook } from '@testing-library/react-native'
import { createEngine } from '@modules/performance/engine'
import { duelTake } from '@test/fixtures/takes'
import { useCameraStills } from '../useCameraStills'

jest.useFakeTimers()

const settle = () => act(() => jest.advanceTimersByTimeAsync(300))

function renderStills() {
  const snapshot = jest.fn(async ({ cameraSlot }) => Uint8Array.of(cameraSlot))
  const stage = { current: { snapshot } }
  return {
    snapshot,
    ...renderHook((engine) => useCameraStills(stage, engine), {
      initialProps: createEngine(duelTake()),
    }),
  }
}

it('photographs each camera’s own view, once after a run of edits', async () => {
  const { snapshot, result, rerender } = renderStills()
  const edited = createEngine(duelTake())
  rerender(edited)
  await settle()
  expect(snapshot.mock.calls.map(([frame]) => frame.camera)).toEqual(
    [1, 2, 3].map((slot) => edited.cameraAt(0, slot))
  )
  expect(result.current[2]).toBe('data:image/jpeg;base64,Ag==')
})

it('keeps the last stills when the stage can’t be photographed', async () => {
  const { snapshot, result, rerender } = renderStills()
  await settle()
  snapshot.mockRejectedValue(new Error('No snapshot can be taken.'))
  rerender(createEngine(duelTake()))
  await settle()
  expect(Object.keys(result.current)).toEqual(['1', '2', '3'])
})
