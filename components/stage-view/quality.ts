import type { Detail } from '@stage/contents'

/** Beyond this, more pixels cost battery and show nothing. */
const SHARPEST_PIXEL_RATIO = 2
/** Any less spoils the faces. */
const LIGHT_RESOLUTION = 0.75
/** Slower than the 30 frames a second to which a battery saver holds a fast phone. */
const SLOW_FRAME_MS = 40
const TRIAL = { ms: 1500, frames: 6 }

/** In a browser that is slow, multisampling is more than half of a frame's work. */
export const MULTISAMPLES: Record<Detail, boolean> = { full: true, light: false }

export function pixelRatioFor(detail: Detail, devicePixelRatio: number): number {
  const sharp = Math.min(devicePixelRatio, SHARPEST_PIXEL_RATIO)
  return detail === 'light' ? Math.max(1, sharp * LIGHT_RESOLUTION) : sharp
}

/** Feed it the time between frames. It answers true after a spell in which most of them were slow. */
export function watchForSlowFrames(): (frameMs: number) => boolean {
  let elapsedMs = 0
  let frames = 0
  let slowFrames = 0
  return (frameMs) => {
    elapsedMs += frameMs
    frames++
    if (frameMs > SLOW_FRAME_MS) slowFrames++
    if (elapsedMs < TRIAL.ms || frames < TRIAL.frames) return false
    const isSlow = slowFrames > frames / 2
    elapsedMs = frames = slowFrames = 0
    return isSlow
  }
}
