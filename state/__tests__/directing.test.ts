import fc from 'fast-check'
import { ACTIONS } from '@config/types/content'
import { figureBlocks } from '@modules/directing/blocks'
import { Director } from '@modules/directing/director'
import { withoutBlock } from '@modules/directing/keptMoves'
import { castOf } from '@modules/performance/cast'
import { switchCamera } from '@modules/scene/cameras'
import { changeMark, removePlacement } from '@modules/scene/placements'
import { largestJump } from '@test/fixtures/jumps'
import { DUELLISTS, filmCue, mark, takeOf } from '@test/fixtures/takes'
import { createMemoryServices } from '@test/stand-ins/memoryServices'
import { selectCanUndo, selectScene } from '../selectors'
import { createStore } from '../store'
import { editScene, undoEdit } from '../workflows/editing'
import { launch } from '../workflows/launch'
import { keepMoves, loadKeptMoves } from '../workflows/moves'
import { flushSaves } from '../workflows/saving'
import { createScene } from '../workflows/scenes'

const placements = [...DUELLISTS, mark('ship', 'swift', { y: 3 })]
const anyId = fc.constantFrom(...placements.map(({ id }) => id))
const anyPlace = fc.record({
  x: fc.integer({ min: -8, max: 8 }),
  z: fc.integer({ min: -8, max: 8 }),
})
const anySlot = fc.constantFrom(1, 2, 3)
const anyTouch = fc.record({
  afterMs: fc.nat(900),
  id: anyId,
  place: anyPlace,
  slot: anySlot,
  kind: fc.constantFrom(...ACTIONS, 'enter', 'exit', 'drag', 'cut', 'auto'),
})
const anyStep = fc.record({
  kind: fc.constantFrom('pass', 'pass', 'pass', 'move', 'remove', 'camera', 'deleteBlock', 'undo'),
  id: anyId,
  place: anyPlace,
  slot: anySlot,
  fromMs: fc.nat(3000),
  touches: fc.array(anyTouch, { minLength: 1, maxLength: 5 }),
})

function perform(take, { fromMs, touches }) {
  let now = 0
  let kept = take.performance
  const director = new Director({
    take,
    mode: 'play',
    clock: () => now,
    onPerformed: (moves) => (kept = moves),
  })
  director.send({ type: 'seek', ms: fromMs })
  for (const { afterMs, kind, id, place, slot } of touches) {
    now += afterMs
    if (kind === 'drag') director.drag(id, place, true)
    else if (kind === 'cut') director.cut(slot)
    else if (kind === 'auto') director.toggleAutoCamera()
    else director.act(id, kind)
  }
  director.send({ type: 'stop' })
  return kept
}

test('any passes, edits and undos leave smooth moves, and undoing them all gives back the start', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 9 }), async (steps) => {
      const { dispatch, getState } = createStore(createMemoryServices())
      await dispatch(launch())
      const sceneId = dispatch(createScene('treetop-command'))
      const current = async () =>
        takeOf(selectScene(getState(), sceneId), await dispatch(loadKeptMoves(sceneId)))
      const edit = (change) => dispatch(editScene(sceneId, change))
      const start = await current()
      edit((scene) => ({ ...scene, placements, cues: [filmCue(0, 'hero', 'tavi-1')] }))

      for (const step of steps) {
        const take = await current()
        const [block] = castOf(take.scene).flatMap((member) =>
          figureBlocks(take.performance, member)
        )
        if (step.kind === 'pass') await dispatch(keepMoves(sceneId, perform(take, step)))
        if (step.kind === 'deleteBlock' && block)
          await dispatch(keepMoves(sceneId, withoutBlock(take, block)))
        if (step.kind === 'move') edit((scene) => changeMark(scene, step.id, step.place))
        if (step.kind === 'remove') edit((scene) => removePlacement(scene, step.id))
        if (step.kind === 'camera') edit((scene) => switchCamera(scene, step.slot, false))
        if (step.kind === 'undo') dispatch(undoEdit(sceneId))
        expect(largestJump(await current())).toBeLessThan(1)
      }

      while (selectCanUndo(getState(), sceneId)) dispatch(undoEdit(sceneId))
      expect(await current()).toEqual({
        ...start,
        scene: { ...start.scene, updatedAt: expect.any(String) },
      })
      await dispatch(flushSaves())
    }),
    { seed: 2027, numRuns: 25 }
  )
})
