import { CAMERA_VOLUME } from '@config/limits'
import type { Vec3 } from '@config/types/geometry'
import { clamp, lerp, smoothstep } from '@modules/math/scalar'
import { withinRadius } from '@modules/math/vector'

/** A travelling camera rises over the rim along this much ground, so that it doesn't jump. */
const RIM_RAMP = 0.2

/** The nearest place where a camera is clear of the scenery. */
export function clampToCameraVolume(position: Vec3): Vec3 {
  const { radius, minHeight, maxHeight, rimRadius, rimHeight } = CAMERA_VOLUME
  const { x, z } = withinRadius(position, radius)
  const overRim = smoothstep(rimRadius - RIM_RAMP, rimRadius, Math.hypot(x, z))
  return { x, y: clamp(position.y, lerp(minHeight, rimHeight, overRim), maxHeight), z }
}
