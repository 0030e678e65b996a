import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp, ease } from '@modules/math/scalar'
import { pointAlong } from '@modules/math/vector'
import { PICTURE_ASPECT, screenPosition } from './projection'

/** Where the Editor looks from: angles in radians, and metres from the point it looks at. */
export interface Orbit {
  yaw: number
  pitch: number
  distance: number
}

export const ORBIT_LIMITS = { nearest: 4.5, radius: 13, minHeight: 0.5, maxHeight: 10 } as const
export const STAGING_ORBIT: Orbit = { yaw: 0, pitch: 0.36, distance: 8.2 }
/** High enough to show the cameras round the cast. */
export const CAMERA_ORBIT: Orbit = { yaw: 0, pitch: 0.72, distance: 13 }

const FOCUS: Vec3 = { x: 0, y: 0.9, z: 0 }
const PITCH = { min: 0.1, max: 1.25 }
/** Half of what the view's shorter side covers, one metre from the eye. */
const HALF_SPAN = 0.335
const BACKING_STEP = 0.25

export function clampOrbit({ yaw, pitch, distance }: Orbit): Orbit {
  const reach = clamp(distance, ORBIT_LIMITS.nearest, ORBIT_LIMITS.radius)
  const ceiling = Math.asin(Math.min(1, (ORBIT_LIMITS.maxHeight - FOCUS.y) / reach))
  return { yaw, pitch: clamp(pitch, PITCH.min, Math.min(PITCH.max, ceiling)), distance: reach }
}

export function easeOrbit(from: Orbit, to: Orbit, share: number): Orbit {
  return {
    yaw: ease(from.yaw, to.yaw, share),
    pitch: ease(from.pitch, to.pitch, share),
    distance: ease(from.distance, to.distance, share),
  }
}

/** `aspect` is the width over the height of the part of the view that no control covers. */
export function orbitCamera({ yaw, pitch, distance }: Orbit, aspect: number): CameraFrame {
  return {
    position: pointAlong(FOCUS, yaw, distance * Math.cos(pitch), distance * Math.sin(pitch)),
    target: FOCUS,
    fov: (Math.atan(HALF_SPAN / Math.min(1.25, aspect)) * 360) / Math.PI,
  }
}

/** Backs away, as far as the limits allow, until every point is in view. */
export function orbitShowing(orbit: Orbit, points: readonly Vec3[], aspect: number): Orbit {
  const camera = orbitCamera(orbit, aspect)
  const showsAll = points.every((point) => {
    const { x, y, depth } = screenPosition(camera, point)
    return depth > 0 && Math.abs(x) * PICTURE_ASPECT <= aspect && Math.abs(y) <= 1
  })
  if (showsAll || orbit.distance >= ORBIT_LIMITS.radius) return orbit
  const further = clampOrbit({ ...orbit, distance: orbit.distance + BACKING_STEP })
  return orbitShowing(further, points, aspect)
}
