import { MAX_MOVIE_MS, MIN_ACTION_MS } from '@config/limits'
import type { Performance, Take } from '@config/types/performance'
import { SHORTEST_SHOT_MS } from '@modules/cameras/autoCamera'
import { clamp } from '@modules/math/scalar'
import { castOf } from '@modules/performance/cast'
import { scheduleLines } from '@modules/performance/lines'
import {
  EMPTY_PERFORMANCE,
  hasEvents,
  prunedFor,
  withoutEvents,
} from '@modules/performance/performance'
import { type Block, figureBlocks } from './blocks'

/** A beat of rest after the last thing that happens. */
const TAIL_MS = 700

function lastHappeningMs(take: Take): number {
  const { scene, performance } = take
  const ends = [
    ...castOf(scene).map((member) => figureBlocks(performance, member).at(-1)?.endMs),
    scheduleLines(take).at(-1)?.endMs,
  ]
  const lastShotEnd = (performance.cuts.at(-1)?.at ?? 0) + SHORTEST_SHOT_MS
  return Math.max(lastShotEnd, ...ends.map((endMs = 0) => endMs + TAIL_MS))
}

/**
 * A performance as a scene keeps it: with nothing of deleted figures, and long enough for every move
 * and line to finish. Time spent only watching adds nothing.
 */
export function asKeptMoves(take: Take): Performance {
  const performance = prunedFor(take.performance, take.scene)
  if (!hasEvents(performance)) return EMPTY_PERFORMANCE
  const neededMs = Math.max(performance.durationMs, lastHappeningMs({ ...take, performance }))
  return { ...performance, durationMs: clamp(neededMs, MIN_ACTION_MS, MAX_MOVIE_MS) }
}

/** Deleting the last thing that happens also shortens the moves. */
export function withoutBlock(take: Take, block: Block): Performance {
  const performance = withoutEvents(take.performance, block.events)
  const endsSooner = lastHappeningMs({ ...take, performance }) < lastHappeningMs(take)
  const durationMs = endsSooner ? 0 : performance.durationMs
  return asKeptMoves({ ...take, performance: { ...performance, durationMs } })
}
