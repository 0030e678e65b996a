export const TAU = Math.PI * 2

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share
}

/** Eases from 0 at `from` to 1 at `to`. The edges may be in either order. */
export function smoothstep(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from), 0, 1)
  return share * share * (3 - 2 * share)
}

/** Moves towards `goal` by at most `step`, and lands on it exactly. */
export function approach(value: number, goal: number, step: number): number {
  return Math.abs(goal - value) <= step ? goal : value + Math.sign(goal - value) * step
}

/** The shortest turn between two headings, from -π to π. */
export function turnBetween(from: number, to: number): number {
  const turn = (to - from) % TAU
  return turn > Math.PI ? turn - TAU : turn < -Math.PI ? turn + TAU : turn
}

/** Closes `share` of the gap to `goal`, and lands on it exactly so that rest is truly still. */
export function ease(value: number, goal: number, share: number): number {
  return Math.abs(goal - value) < 2e-4 ? goal : value + (goal - value) * share
}
