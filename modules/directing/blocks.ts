import { FALL_MS, GESTURE_MS } from '@config/motion'
import type { ActEvent, FigureEvent, Performance, Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { pacedCuts, slotAt } from '@modules/cameras/cuts'
import type { CastMember } from '@modules/performance/cast'
import { scheduleLines } from '@modules/performance/lines'
import type { Timed } from '@modules/performance/track'

interface Span {
  startMs: number
  endMs: number
  /** What deleting the block removes. Empty for the opening shot, and for lines that play by themselves. */
  events: Timed[]
}

export type FigureBlock = Span & { row: 'figure'; placementId: string; kind: ActEvent['kind'] }
export type LineBlock = Span & { row: 'lines'; placementId: string; cueId: string; number: number }
export type CutBlock = Span & { row: 'cuts'; slot: CameraSlot }

/** A stretch of one track, as the timeline shows it. */
export type Block = FigureBlock | LineBlock | CutBlock

/** About how long each event keeps a figure busy. A drag that resumes sooner is the same block. */
const BUSY_MS: Record<FigureEvent['kind'], number> = {
  go: 900,
  walk: 1400,
  fire: GESTURE_MS.fire,
  swing: GESTURE_MS.swing,
  fly: 2000,
  fall: FALL_MS * 2,
  enter: 1000,
  exit: 1000,
}

export function busyUntilMs({ at, kind }: FigureEvent): number {
  return at + BUSY_MS[kind]
}

export function figureBlocks(performance: Performance, { mark, kind }: CastMember): FigureBlock[] {
  const blocks: FigureBlock[] = []
  let previous: FigureEvent | undefined
  for (const event of performance.figures[mark.id] ?? []) {
    const endMs = busyUntilMs(event)
    const last = blocks.at(-1)
    if (last && event.kind === 'go' && previous?.kind === 'go' && event.at <= last.endMs) {
      last.events.push(event)
      last.endMs = endMs
    } else {
      if (last) last.endMs = Math.min(last.endMs, event.at)
      const dragged = kind === 'ship' ? 'fly' : 'walk'
      blocks.push({
        row: 'figure',
        placementId: mark.id,
        kind: event.kind === 'go' ? dragged : event.kind,
        startMs: event.at,
        endMs,
        events: [event],
      })
    }
    previous = event
  }
  return blocks
}

export function lineBlocks(take: Take): LineBlock[] {
  const { scene, performance } = take
  const performed = scene.cueMode === 'manual' ? performance.lines : []
  return scheduleLines(take).map(({ cueId, placementId, startMs, endMs }) => ({
    row: 'lines',
    placementId,
    cueId,
    number: scene.cues.findIndex(({ id }) => id === cueId) + 1,
    startMs,
    endMs,
    events: performed.filter((event) => event.cueId === cueId && event.at === startMs),
  }))
}

export function cutBlocks(take: Take, endMs: number): CutBlock[] {
  const blocks: CutBlock[] = [{ row: 'cuts', slot: slotAt(take, 0), startMs: 0, endMs, events: [] }]
  const { cuts } = take.performance
  for (const [index, { at }] of pacedCuts(cuts).entries()) {
    const cut = cuts[index]
    const last = blocks[blocks.length - 1]
    const slot = slotAt(take, at)
    if (slot === last.slot) last.events.push(cut)
    else {
      last.endMs = at
      blocks.push({ row: 'cuts', slot, startMs: at, endMs, events: [cut] })
    }
  }
  return blocks
}

/** The index of the block at `ms`, or else of the nearest within `slackMs`, or -1. */
export function blockNear(blocks: readonly Block[], ms: number, slackMs: number): number {
  const gaps = blocks.map(({ startMs, endMs }) =>
    Math.max(startMs - ms, ms - Math.max(startMs, endMs - 1), 0)
  )
  const nearest = Math.min(...gaps)
  return nearest <= slackMs ? gaps.indexOf(nearest) : -1
}
