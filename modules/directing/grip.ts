import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { halfHeight, PICTURE_ASPECT, screenPosition } from '@modules/cameras/projection'
import { bearing, type FloorPoint, pointAlong } from '@modules/math/vector'

/** How far a figure walks towards the camera for a drag down the whole picture, in metres. */
const DEPTH_PER_PICTURE = 14
const NEAREST = 1.8

/**
 * A figure as it stood in the picture when a finger landed on it. Drags are read against this, not
 * the live camera, which would run away with a figure that it follows or swap sides at a cut.
 */
export interface Grip {
  start: Vec3
  viewHeading: number
  depth: number
  /** Metres across the picture's height, per metre of depth. */
  spread: number
  /** From the picture's middle, in picture heights. */
  across: number
}

export function gripAt(camera: CameraFrame, { x, y, z }: Vec3): Grip {
  const start = { x, y, z }
  const seen = screenPosition(camera, start)
  return {
    start,
    viewHeading: bearing(camera.position, camera.target),
    depth: seen.depth,
    spread: 2 * halfHeight(camera.fov),
    across: (seen.x * PICTURE_ASPECT) / 2,
  }
}

/** Where a drag, in picture heights, leads: sideways under the finger, and down the picture nearer. */
export function pulledTo(
  { start, viewHeading, depth, spread, across }: Grip,
  right: number,
  down: number
): FloorPoint {
  const nearer = Math.min(down * DEPTH_PER_PICTURE, Math.max(0, depth - NEAREST))
  const sideways = ((across + right) * (depth - nearer) - across * depth) * spread
  return pointAlong(pointAlong(start, viewHeading, -nearer), viewHeading - Math.PI / 2, sideways)
}
