import type { CutEvent, FigureEvent, Performance } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { type Timed, withEvent } from './track'

export const EMPTY_PERFORMANCE: Performance = { durationMs: 0, figures: {}, lines: [], cuts: [] }

export function withFigureEvent(
  performance: Performance,
  placementId: string,
  event: FigureEvent
): Performance {
  const track = withEvent(performance.figures[placementId] ?? [], event)
  return { ...performance, figures: { ...performance.figures, [placementId]: track } }
}

/** A cut replaces any other at the same instant. */
export function withCut(performance: Performance, cut: CutEvent): Performance {
  const others = performance.cuts.filter(({ at }) => at !== cut.at)
  return { ...performance, cuts: withEvent(others, cut) }
}

export function hasEvents({ figures, lines, cuts }: Performance): boolean {
  return [lines, cuts, ...Object.values(figures)].some((track) => track.length > 0)
}

function filterEvents(performance: Performance, keep: (event: Timed) => boolean): Performance {
  const { figures, lines, cuts } = performance
  return {
    ...performance,
    figures: Object.fromEntries(
      Object.entries(figures).map(([id, track]) => [id, track.filter(keep)])
    ),
    lines: lines.filter(keep),
    cuts: cuts.filter(keep),
  }
}

export function withoutEvents(performance: Performance, events: readonly Timed[]): Performance {
  const unwanted = new Set(events)
  return filterEvents(performance, (event) => !unwanted.has(event))
}

/** The performance lasting `durationMs`, without whatever came later. */
export function endingAt(performance: Performance, durationMs: number): Performance {
  return { ...filterEvents(performance, ({ at }) => at <= durationMs), durationMs }
}

/** Without the tracks of deleted placements, and the events of deleted cues. */
export function prunedFor(performance: Performance, { placements, cues }: Scene): Performance {
  const tracks = Object.entries(performance.figures)
  return {
    ...performance,
    figures: Object.fromEntries(
      tracks.filter(([placementId]) => placements.some(({ id }) => id === placementId))
    ),
    lines: performance.lines.filter(({ cueId }) => cues.some(({ id }) => id === cueId)),
  }
}
