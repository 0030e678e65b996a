import { noise } from '@modules/math/noise'
import { lerp, smoothstep, TAU } from '@modules/math/scalar'

/** A sine wave from -1 to 1. Figures with different seeds are out of step. */
export function wave(timeMs: number, periodMs: number, seed: number): number {
  return Math.sin((timeMs / periodMs) * TAU + seed)
}

/** Starts at 0, and every `holdMs` or so moves to a new value from -1 to 1 within `moveMs`. */
export function fidget(timeMs: number, holdMs: number, moveMs: number, seed: number): number {
  const periodMs = holdMs * (1 + (seed % 7) / 16)
  const beat = Math.floor(timeMs / periodMs)
  const held = beat === 0 ? 0 : noise(seed, beat) * 2 - 1
  const moved = smoothstep(periodMs - moveMs, periodMs, timeMs - beat * periodMs)
  return moved === 0 ? held : lerp(held, noise(seed, beat + 1) * 2 - 1, moved)
}
