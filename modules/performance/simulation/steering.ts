import { approach, clamp, turnBetween } from '@modules/math/scalar'
import { type Figure, TICK_SECONDS } from './state'

export interface Handling {
  /** Radians a second. */
  turnRate: number
  /** Metres a second, each second. */
  acceleration: number
}

/** Turns towards a heading, slowing into it, and returns the turn that is left. */
export function turnTowards(figure: Figure, heading: number, { turnRate }: Handling): number {
  const turn = turnBetween(figure.rotY, heading)
  const most = turnRate * TICK_SECONDS
  const step = approach(0, turn, clamp(Math.abs(turn) * most * 1.6, 0.004, most))
  figure.rotY += step
  return turn - step
}

/** Figures move only along their heading, which is what keeps feet from sliding sideways. */
export function advance(figure: Figure, speed: number, { acceleration }: Handling): void {
  figure.speed = approach(figure.speed, speed, acceleration * TICK_SECONDS)
  figure.x += Math.sin(figure.rotY) * figure.speed * TICK_SECONDS
  figure.z += Math.cos(figure.rotY) * figure.speed * TICK_SECONDS
}

export function standStill(figure: Figure, handling: Handling): void {
  advance(figure, 0, handling)
  if (figure.facing === null || figure.fallen > 0) return
  if (turnTowards(figure, figure.facing, handling) === 0) figure.facing = null
}
