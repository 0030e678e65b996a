import { FRAMES_PER_SECOND } from '@config/movieFormat'
import { smoothstep } from '@modules/math/scalar'
import type { TitlePart } from '@modules/titles/roll'
import type { MovieTiming } from '@modules/titles/timing'

export const AUDIO_BITRATE = 112_000
const BEST_VIDEO_BITRATE = 4_000_000
/** With the sound and the index, this keeps the longest movie under 60 MB. */
const MOST_VIDEO_BITS = 2_500_000 * 180

const DISSOLVE_MS = 700
const CLOSING_MS = { afterCredits: 700, afterAction: 350 }

export type MoviePart = TitlePart | 'action'

/** What is in the picture at one instant, from back to front. */
export interface Layers {
  /** Null while the titles hide the stage. */
  actionMs: number | null
  titles: { part: TitlePart; ms: number; opacity: number } | null
  /** From 0 to 1 at the very end. */
  darkness: number
}

export function videoBitrate(totalMs: number): number {
  return Math.floor(Math.min(BEST_VIDEO_BITRATE, (MOST_VIDEO_BITS * 1000) / totalMs))
}

export function frameCount(totalMs: number): number {
  return Math.ceil((totalMs * FRAMES_PER_SECOND) / 1000)
}

export function frameTimeMs(index: number): number {
  return (index * 1000) / FRAMES_PER_SECOND
}

export function partAt({ crawlMs, actionMs, creditsMs }: MovieTiming, ms: number): MoviePart {
  if (ms < crawlMs) return 'crawl'
  return ms < crawlMs + actionMs || creditsMs === 0 ? 'action' : 'credits'
}

/** The dissolves take their time from the titles, so they hide nothing that was performed. */
export function layersAt(timing: MovieTiming, ms: number): Layers {
  const { crawlMs, actionMs, creditsMs, totalMs } = timing
  const closingMs = creditsMs > 0 ? CLOSING_MS.afterCredits : CLOSING_MS.afterAction
  const darkness = smoothstep(totalMs - closingMs, totalMs, ms)
  const part = partAt(timing, ms)
  if (part === 'action') return { actionMs: ms - crawlMs, titles: null, darkness }

  const partMs = part === 'crawl' ? ms : ms - crawlMs - actionMs
  const opacity = smoothstep(0, DISSOLVE_MS, part === 'crawl' ? crawlMs - ms : partMs)
  return {
    actionMs: opacity < 1 ? Math.max(0, ms - crawlMs) : null,
    titles: { part, ms: partMs, opacity },
    darkness,
  }
}
