import type { Action } from './content'
import type { Locale } from './locale'
import type { CameraSlot, Scene } from './scene'

/** Go towards a point. A ship also takes its height from `y`, if there is one. */
export interface GoEvent {
  at: number
  kind: 'go'
  x: number
  z: number
  y?: number
}

export interface ActEvent {
  at: number
  kind: Action | 'enter' | 'exit'
}

/** A goal, pursued from wherever the figure is. */
export type FigureEvent = GoEvent | ActEvent

export interface LineEvent {
  at: number
  cueId: string
}

export interface CutEvent {
  at: number
  slot: CameraSlot
}

/**
 * Times are whole milliseconds from the start of the action, and each track is in time order.
 * An event whose placement, cue or camera is gone or switched off has no effect.
 */
export interface Performance {
  durationMs: number
  /** By placement id. */
  figures: Record<string, FigureEvent[]>
  /** Heard only while the scene's `cueMode` is manual. */
  lines: LineEvent[]
  cuts: CutEvent[]
}

/** All that a movie is made from. Later edits to the scene never change it. */
export interface Take {
  scene: Scene
  performance: Performance
  locale: Locale
  seed: number
  /** Each cue's words in `locale`, by cue id. */
  captions: Record<string, string>
}
