import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { directionTo } from '@modules/math/vector'

export const PICTURE_ASPECT = 16 / 9

export interface ScreenPosition {
  /** From -1 at the picture's left and bottom edges to 1 at its right and top. */
  x: number
  y: number
  /** Metres in front of the camera; negative behind it. */
  depth: number
}

/** Half the height that the picture covers, one metre from the camera. */
export function halfHeight(fov: number): number {
  return Math.tan((fov * Math.PI) / 360)
}

export function screenPosition(
  { position, target, fov }: CameraFrame,
  point: Vec3
): ScreenPosition {
  const ahead = directionTo(position, target)
  const level = Math.hypot(ahead.x, ahead.z) || 1
  const x = point.x - position.x
  const y = point.y - position.y
  const z = point.z - position.z
  const forward = (x * ahead.x + z * ahead.z) / level
  const depth = forward * level + y * ahead.y
  const half = halfHeight(fov) * Math.max(Math.abs(depth), 1e-3)
  return {
    x: (z * ahead.x - x * ahead.z) / level / (half * PICTURE_ASPECT),
    y: (y * level - forward * ahead.y) / half,
    depth,
  }
}
