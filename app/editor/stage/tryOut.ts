import type { Action } from '@config/types/content'
import type { FigureFrame, Frame } from '@config/types/frame'
import type { Scene } from '@config/types/scene'
import { smoothstep, turnBetween } from '@modules/math/scalar'
import { distance } from '@modules/math/vector'
import { createEngine, type Engine } from '@modules/performance/engine'
import { EMPTY_PERFORMANCE, withFigureEvent } from '@modules/performance/performance'
import { makeTake } from '@modules/performance/take'

const SHOWN_MS: Record<Action, number> = {
  walk: 2000,
  fire: 1400,
  swing: 1300,
  fly: 3600,
  fall: 2800,
}
const RETURN_MS = 700
const ON_MARK = 0.1

/** The scene on its marks, in silence and without titles, with everyone in sight. */
export function marksEngine(scene: Scene): Engine {
  const marks: Scene = {
    ...scene,
    trackId: null,
    cues: [],
    crawl: { ...scene.crawl, enabled: false },
    placements: scene.placements.map((placement) => ({ ...placement, startsOffstage: false })),
  }
  return createEngine(makeTake(marks, EMPTY_PERFORMANCE, 'en', String))
}

/** Actions played for a moment, after which everyone beams back to their marks. */
export interface TryOut {
  readonly engine: Engine
  readonly startMs: number
  act(placementId: string, action: Action, nowMs: number): void
  /** Null once it is over. */
  frameAt(nowMs: number): Frame | null
}

function returning(figure: FigureFrame, onMark: FigureFrame, share: number): FigureFrame {
  if (distance(figure, onMark) > ON_MARK || figure.fallen > 0) {
    return { ...(share < 0.5 ? figure : onMark), presence: Math.abs(1 - share * 2) }
  }
  const turn = turnBetween(figure.rotY, onMark.rotY) * smoothstep(0, 1, share)
  return { ...figure, rotY: figure.rotY + turn }
}

export function startTryOut(scene: Scene, startMs: number): TryOut {
  const engine = marksEngine(scene)
  const marks = engine.frameAt(0).figures
  return {
    engine,
    startMs,
    act(placementId, kind, nowMs) {
      const at = Math.ceil(nowMs - startMs)
      const performance = withFigureEvent(engine.take.performance, placementId, { at, kind })
      const durationMs = Math.max(performance.durationMs, at + SHOWN_MS[kind])
      engine.setPerformance({ ...performance, durationMs })
    },
    frameAt(nowMs) {
      const share = (nowMs - startMs - engine.take.performance.durationMs) / RETURN_MS
      if (share >= 1) return null
      const frame = engine.frameAt(nowMs - startMs)
      if (share <= 0) return frame
      const figures = frame.figures.map((figure, index) => returning(figure, marks[index], share))
      return { ...frame, figures }
    },
  }
}
