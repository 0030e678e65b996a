import type { CutEvent, FigureEvent, Performance } from '@config/types/performance'
import type { DialogueCue, Scene } from '@config/types/scene'
import { withCut, withFigureEvent } from '@modules/performance/performance'
import type { Timed } from '@modules/performance/track'

/**
 * One run through the action, on top of what was performed before. The first event that a pass puts
 * on a track replaces the rest of that track; the other tracks stay.
 */
export interface Pass {
  before: Performance
  performance: Performance
  /** Placement ids, `lines` and `cuts`. */
  takenOver: readonly string[]
}

export function startPass(performance: Performance): Pass {
  return { before: performance, performance, takenOver: [] }
}

function keptPart<Event extends Timed>(
  pass: Pass,
  name: string,
  track: Event[],
  ms: number
): Event[] {
  return pass.takenOver.includes(name) ? track : track.filter(({ at }) => at < ms)
}

function takingOver({ before, takenOver }: Pass, name: string, performance: Performance): Pass {
  return {
    before,
    performance,
    takenOver: takenOver.includes(name) ? takenOver : [...takenOver, name],
  }
}

export function performFigure(pass: Pass, placementId: string, event: FigureEvent): Pass {
  const { performance } = pass
  const track = keptPart(pass, placementId, performance.figures[placementId] ?? [], event.at)
  const cleared = { ...performance, figures: { ...performance.figures, [placementId]: track } }
  return takingOver(pass, placementId, withFigureEvent(cleared, placementId, event))
}

export function takeOverCuts(pass: Pass, ms: number): Pass {
  const cuts = keptPart(pass, 'cuts', pass.performance.cuts, ms)
  return takingOver(pass, 'cuts', { ...pass.performance, cuts })
}

export function performCut(pass: Pass, cut: CutEvent): Pass {
  const cleared = takeOverCuts(pass, cut.at)
  return { ...cleared, performance: withCut(cleared.performance, cut) }
}

/** The cue that Next line would play: the first that hasn't been heard yet. */
export function nextCue(
  pass: Pass,
  { cues }: Pick<Scene, 'cues'>,
  ms: number
): DialogueCue | undefined {
  const heard = keptPart(pass, 'lines', pass.performance.lines, ms)
  return cues.find(({ id }) => !heard.some(({ cueId }) => cueId === id))
}

export function performNextLine(pass: Pass, scene: Pick<Scene, 'cues'>, at: number): Pass {
  const cue = nextCue(pass, scene, at)
  if (!cue) return pass
  const lines = [...keptPart(pass, 'lines', pass.performance.lines, at), { at, cueId: cue.id }]
  return takingOver(pass, 'lines', { ...pass.performance, lines })
}
