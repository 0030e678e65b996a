import type { Signal } from './synth'

/** Each variation gets its own `pitch`, a factor near 1, and its own noise. */
export type Recipe = (pitch: number, seed: number) => Signal
