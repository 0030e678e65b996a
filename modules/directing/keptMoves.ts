import { MAX_MOVIE_MS, MIN_ACTION_MS } from '@config/limits'
import type { Performance, Take } from '@config/types/performance'
import { SHORTEST_SHOT_MS } from '@modules/cameras/autoCamera'
import { clamp } from '@modules/math/scalar'
import { scheduleLines } from '@modules/performance/lines'
import {
  EMPTY_PERFORMANCE,
  hasEvents,
  prunedFor,
  withoutEvents,
} from '@modules/performance/performance'
import { maxActionMs } from '@modules/titles/timing'
import { type Block, busyUntilMs } from './blocks'

/** A beat of rest after the last thing that happens. */
const TAIL_MS = 700

function lastWordMs(take: Take): number {
  return scheduleLines(take).at(-1)?.endMs ?? 0
}

function lastActingMs(take: Take): number {
  const tracks = Object.values(take.performance.figures)
  const moveEnds = tracks.flatMap((track) => track.slice(-1).map(busyUntilMs))
  return Math.max(lastWordMs(take), ...moveEnds) + TAIL_MS
}

const lastCutMs = (take: Take): number => take.performance.cuts.at(-1)?.at ?? 0

/** Its length is its own, and follows from neither the acting nor the last shot. */
function endsWithRest(take: Take): boolean {
  const { durationMs } = take.performance
  return (
    durationMs > Math.max(lastActingMs(take), MIN_ACTION_MS) &&
    durationMs !== lastCutMs(take) + SHORTEST_SHOT_MS
  )
}

/**
 * A performance as a scene keeps it: with nothing of deleted figures, and long enough for every move
 * and line to finish. A story or a recording also keeps the rest at its end, unless the change
 * since `before` has made the moves and lines end sooner.
 */
export function asKeptMoves(take: Take, before: Take = take): Performance {
  const performance = prunedFor(take.performance, take.scene)
  if (!hasEvents(performance)) return EMPTY_PERFORMANCE
  const after = { ...take, performance }
  const keepsRest = endsWithRest(before) && lastActingMs(after) >= lastActingMs(before)
  const restMs = keepsRest ? before.performance.durationMs : 0
  const lastShotEndMs = restMs > lastCutMs(after) ? restMs : lastCutMs(after) + SHORTEST_SHOT_MS
  const neededMs = Math.max(lastActingMs(after), lastShotEndMs)
  return { ...performance, durationMs: clamp(neededMs, MIN_ACTION_MS, MAX_MOVIE_MS) }
}

/** A length that follows from the moves and lines isn't stored, since the lines can change later. */
export function movesToStore(take: Take): Performance | null {
  const { performance } = take
  if (!hasEvents(performance)) return null
  return endsWithRest(take) ? performance : { ...performance, durationMs: 0 }
}

export function withoutBlock(take: Take, block: Block): Performance {
  return asKeptMoves({ ...take, performance: withoutEvents(take.performance, block.events) }, take)
}

export function isTooLongForMovie(take: Take): boolean {
  return Math.max(take.performance.durationMs, lastWordMs(take)) > maxActionMs(take.scene)
}
