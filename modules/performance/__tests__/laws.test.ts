import fc from 'fast-check'
import { ACTIONS } from '@config/types/content'
import { seededTake } from '@test/fixtures/takes'
import { largestJump } from '@test/fixtures/jumps'
import { createEngine } from '../engine'
import { withCut, withFigureEvent } from '../performance'
import { withEvent } from '../track'

const DURATION_MS = 9000
const RUNS = { seed: 2027, numRuns: 25 }

const anyTake = fc
  .record({
    seed: fc.nat(1e6),
    figures: fc.integer({ min: 1, max: 8 }),
    cueMode: fc.constantFrom('auto', 'manual'),
  })
  .map(({ seed, figures, cueMode }) => {
    const take = seededTake({ seed, figures, durationMs: DURATION_MS })
    return { ...take, scene: { ...take.scene, cueMode } }
  })
const anyTime = fc.double({ min: 0, max: DURATION_MS, noNaN: true })
const anyChange = fc.record({
  at: fc.integer({ min: 1, max: DURATION_MS }),
  kind: fc.constantFrom(...ACTIONS, 'go', 'enter', 'exit', 'cut', 'line'),
  x: fc.integer({ min: -9, max: 9 }),
})

function changed(performance, { at, kind, x }) {
  if (kind === 'cut') return withCut(performance, { at, slot: 3 })
  if (kind === 'line')
    return { ...performance, lines: withEvent(performance.lines, { at, cueId: 'cue-0' }) }
  return withFigureEvent(
    performance,
    'figure-0',
    kind === 'go' ? { at, kind, x, z: 1 } : { at, kind }
  )
}

test('sampling times in any order gives the same frames', () => {
  fc.assert(
    fc.property(anyTake, fc.array(anyTime, { minLength: 8, maxLength: 20 }), (take, times) => {
      const inOrder = createEngine(take)
      const expected = new Map(
        [...times].sort((a, b) => a - b).map((ms) => [ms, inOrder.frameAt(ms)])
      )
      const shuffled = createEngine(take)
      for (const ms of times) expect(shuffled.frameAt(ms)).toEqual(expected.get(ms))
    }),
    RUNS
  )
})

test('an event changes no frame and no sound before its time', () => {
  let changedTheFuture = 0
  fc.assert(
    fc.property(anyTake, anyChange, (take, change) => {
      const without = createEngine(take)
      const withIt = createEngine({ ...take, performance: changed(take.performance, change) })
      for (const earlier of [0.01, 1, 13, 26, 400]) {
        const ms = Math.max(0, change.at - earlier)
        expect(withIt.frameAt(ms)).toEqual(without.frameAt(ms))
      }
      expect(withIt.momentsBetween(0, change.at)).toEqual(without.momentsBetween(0, change.at))
      const later = (engine) => JSON.stringify(engine.frameAt(change.at + 200))
      if (later(withIt) !== later(without)) changedTheFuture++
    }),
    RUNS
  )
  expect(changedTheFuture).toBeGreaterThan(RUNS.numRuns / 3)
})

test('an engine that is told of events as they come agrees with one that knew them all', () => {
  fc.assert(
    fc.property(anyTake, fc.array(anyChange, { minLength: 1, maxLength: 6 }), (take, changes) => {
      const live = createEngine(take)
      for (const change of changes) {
        live.frameAt(change.at + 60)
        live.setPerformance(changed(live.take.performance, change))
      }
      const afterwards = createEngine(live.take)
      for (const ms of [...changes.map(({ at }) => at + 30), DURATION_MS]) {
        expect(live.frameAt(ms)).toEqual(afterwards.frameAt(ms))
      }
    }),
    RUNS
  )
})

test('nobody jumps from one movie frame to the next', () => {
  fc.assert(
    fc.property(anyTake, fc.array(anyChange, { maxLength: 12 }), (take, changes) => {
      const performance = changes.reduce(changed, take.performance)
      expect(largestJump({ ...take, performance })).toBeLessThan(1)
    }),
    RUNS
  )
})
