import type { GestureKind } from './types/frame'

export const GESTURE_MS: Readonly<Record<GestureKind, number>> = {
  swing: 700,
  fire: 600,
  parry: 650,
  flinch: 500,
}

/** How long after a swing begins its blade lands. The parry that meets it begins with it. */
export const SWING_CONTACT_MS = 275
/** How long after Fire the bolt leaves. */
export const FIRE_RELEASE_MS = 150

/** Where a swing meets a parry and where a bolt starts, ahead of a figure of scale 1. */
export const CLASH_POINT = { ahead: 0.95, height: 1.35 } as const
export const MUZZLE_POINT = { ahead: 0.9, height: 0.98 } as const

export const FALL_MS = 800
export const RISE_MS = 600
export const SHIP_FALL_MS = 1600

/** Ships are modelled large, and drawn at this share of it. */
export const SHIP_SCALE = 0.6

/** Speeds at scale 1, in metres a second. The gait is all walk at the first, all run at the second. */
export const WALK_SPEED = 1.2
export const RUN_SPEED = 3.2

/** The ground that two steps cover at scale 1. The engine counts strides by it, so feet don't slide. */
export function strideLength(speed: number): number {
  return 0.5 + 0.24 * speed
}
