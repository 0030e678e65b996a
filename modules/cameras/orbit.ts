import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp, ease } from '@modules/math/scalar'
import { pointAlong, withinRadius } from '@modules/math/vector'
import { PICTURE_ASPECT, screenPosition } from './projection'

/** Where the Editor looks from: angles in radians, and metres from the point it looks at. */
export interface Orbit {
  focus: Vec3
  yaw: number
  pitch: number
  distance: number
  /** The lens: half of the width that it covers, one metre from the eye. */
  span: number
}

const CENTRE: Vec3 = { x: 0, y: 0.9, z: 0 }
const ORBIT_LIMITS = { nearest: 4.5, radius: 13, maxHeight: 10 } as const
export const STAGING_ORBIT: Orbit = {
  focus: CENTRE,
  yaw: 0,
  pitch: 0.36,
  distance: 7.8,
  span: 0.335,
}
/** High enough to show the cameras round the cast. */
export const CAMERA_ORBIT: Orbit = {
  focus: { x: 0, y: 0, z: 1.4 },
  yaw: 0,
  pitch: 0.72,
  distance: 13,
  span: 0.42,
}

const LEAN = { share: 0.5, furthest: 0.75, rise: 0.3 }
const PITCH = { min: 0.12, max: 1.25 }
/** A view that is wider than this shows more at its sides, and no less in height. */
const WIDEST_ASPECT = 1.25
const BACKING_STEP = 0.25

export function clampOrbit(orbit: Orbit): Orbit {
  const { focus, pitch, distance } = orbit
  const reach = clamp(distance, ORBIT_LIMITS.nearest, ORBIT_LIMITS.radius)
  const ceiling = Math.asin(Math.min(1, (ORBIT_LIMITS.maxHeight - focus.y) / reach))
  return { ...orbit, pitch: clamp(pitch, PITCH.min, Math.min(PITCH.max, ceiling)), distance: reach }
}

/** Looks a little towards a mark, which leaves room for the handles round it. */
export function orbitLeaning(orbit: Orbit, { x, y, z }: Vec3): Orbit {
  const halfway = { x: x * LEAN.share, y: CENTRE.y + y * LEAN.rise, z: z * LEAN.share }
  return { ...orbit, focus: withinRadius(halfway, LEAN.furthest) }
}

export function easeOrbit(from: Orbit, to: Orbit, share: number): Orbit {
  return {
    focus: {
      x: ease(from.focus.x, to.focus.x, share),
      y: ease(from.focus.y, to.focus.y, share),
      z: ease(from.focus.z, to.focus.z, share),
    },
    yaw: ease(from.yaw, to.yaw, share),
    pitch: ease(from.pitch, to.pitch, share),
    distance: ease(from.distance, to.distance, share),
    span: ease(from.span, to.span, share),
  }
}

/** `aspect` is the width over the height of the part of the view that no control covers. */
export function orbitCamera(
  { focus, yaw, pitch, distance, span }: Orbit,
  aspect: number
): CameraFrame {
  return {
    position: withinRadius(
      pointAlong(focus, yaw, distance * Math.cos(pitch), distance * Math.sin(pitch)),
      ORBIT_LIMITS.radius
    ),
    target: focus,
    fov: (Math.atan(span / Math.min(WIDEST_ASPECT, aspect)) * 360) / Math.PI,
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
