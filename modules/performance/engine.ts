import type { CameraFrame, Frame, Moment, SpokenLine } from '@config/types/frame'
import type { Performance, Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { slotAt } from '@modules/cameras/cuts'
import { sampleRig } from '@modules/cameras/rig'
import { loudnessAt } from '@modules/sound/envelope'
import { lineAt, scheduleLines } from './lines'
import { type Instant, sampleEffects, sampleFigure } from './sampling'
import { createHistory } from './simulation/history'
import { TICK_MS } from './simulation/state'
import { openingState, step } from './simulation/step'
import { firstDifference } from './track'

/**
 * Answers what a take looks and sounds like at any time of its action, also past its end.
 * Times can be asked in any order, and an event changes nothing before its own time.
 */
export interface Engine {
  readonly take: Take
  frameAt(ms: number): Frame
  cameraAt(ms: number, slot: CameraSlot): CameraFrame
  /** Whether a figure is there or on its way in. */
  isOnstage(placementId: string, ms: number): boolean
  /** From `fromMs` up to, but not at, `toMs`. */
  momentsBetween(fromMs: number, toMs: number): Moment[]
  lines(): readonly SpokenLine[]
  /** Keeps all that was worked out before the first changed event, so live input stays cheap. */
  setPerformance(performance: Performance): void
}

function firstChange(before: Performance, after: Performance): number {
  return Object.keys({ ...before.figures, ...after.figures }).reduce(
    (first, id) => Math.min(first, firstDifference(before.figures[id], after.figures[id])),
    firstDifference(before.lines, after.lines)
  )
}

export function createEngine(firstTake: Take): Engine {
  let take = firstTake
  let lines = scheduleLines(take)
  const history = createHistory(openingState(take.scene), (state) => step(state, take, lines))

  function instantAt(ms: number): Instant {
    const timeMs = Math.max(0, ms)
    const tick = Math.floor(timeMs / TICK_MS)
    return {
      timeMs,
      before: history.at(tick),
      after: history.at(tick + 1),
      share: timeMs / TICK_MS - tick,
    }
  }

  function cameraIn({ before, after, share }: Instant, slot: CameraSlot): CameraFrame {
    return sampleRig(before.rigs[slot - 1], after.rigs[slot - 1], share)
  }

  return {
    get take() {
      return take
    },
    frameAt(ms) {
      const instant = instantAt(ms)
      const { timeMs } = instant
      const line = lineAt(lines, timeMs)
      const loudness = line ? loudnessAt(line.envelope, timeMs - line.startMs) : 0
      const cameraSlot = slotAt(take, timeMs)
      return {
        timeMs,
        worldId: take.scene.worldId,
        figures: instant.after.figures.map((figure) =>
          sampleFigure(
            instant,
            figure,
            take.seed,
            figure.member.mark.id === line?.placementId ? loudness : 0
          )
        ),
        effects: sampleEffects(instant, take.seed),
        cameraSlot,
        camera: cameraIn(instant, cameraSlot),
        speech: line ? { cueId: line.cueId, placementId: line.placementId } : null,
      }
    },
    cameraAt: (ms, slot) => cameraIn(instantAt(ms), slot),
    isOnstage: (placementId, ms) =>
      instantAt(ms).after.figures.some(
        ({ member, onstage }) => onstage && member.mark.id === placementId
      ),
    momentsBetween(fromMs, toMs) {
      const moments: Moment[] = []
      for (let tick = Math.max(0, Math.ceil(fromMs / TICK_MS)); tick * TICK_MS < toMs; tick++) {
        moments.push(...history.at(tick + 1).moments)
      }
      return moments
    },
    lines: () => lines,
    setPerformance(performance) {
      const changedAt = firstChange(take.performance, performance)
      const linesChanged = performance.lines !== take.performance.lines
      take = { ...take, performance }
      if (linesChanged) lines = scheduleLines(take)
      if (changedAt < Infinity) history.forgetAfter(Math.ceil(changedAt / TICK_MS))
    },
  }
}
