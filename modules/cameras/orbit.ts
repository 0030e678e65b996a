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

const PITCH = { min: 0.12, max: 1.25 }
/** A view that is wider than this shows more at its sides, and no less in height. */
const WIDEST_ASPECT = 1.25
/** Feet stay above this line of the view, with some floor in front of them. */
const LOWEST_FEET = -0.72
/** Each step slides this many metres, and opens the lens a little, or more if sliding can't help. */
const FITTING = { steps: 120, slide: 0.05, opening: 1.003, cramped: 1.02, widestSpan: 0.95 }

/** A point to keep in view, with this share of the view clear on each side, and half of it below. */
export interface Subject extends Vec3 {
  margin: number
}

export function clampOrbit(orbit: Orbit): Orbit {
  const { focus, pitch, distance } = orbit
  const reach = clamp(distance, ORBIT_LIMITS.nearest, ORBIT_LIMITS.radius)
  const ceiling = Math.asin(Math.min(1, (ORBIT_LIMITS.maxHeight - focus.y) / reach))
  return { ...orbit, pitch: clamp(pitch, PITCH.min, Math.min(PITCH.max, ceiling)), distance: reach }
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

/**
 * Slides and opens the lens until every subject is in view. Backing away instead would put the
 * props on the stage's rim in front of the cast.
 */
export function orbitShowing(from: Orbit, subjects: readonly Subject[], aspect: number): Orbit {
  let orbit = from
  for (let step = 0; step < FITTING.steps; step++) {
    const camera = orbitCamera(orbit, aspect)
    const out = { left: 0, right: 0, above: 0, below: 0 }
    for (const subject of subjects) {
      const { x, y, depth } = screenPosition(camera, subject)
      if (depth <= 0 || y < LOWEST_FEET + subject.margin) out.below = 1
      else if (y > 1) out.above = 1
      if ((Math.abs(x) * PICTURE_ASPECT) / aspect > 1 - 2 * subject.margin)
        out[x < 0 ? 'left' : 'right'] = 1
    }
    if (!Object.values(out).includes(1)) break

    const { focus, yaw, span } = orbit
    const { slide, opening, cramped, widestSpan } = FITTING
    const aside = pointAlong(focus, yaw + Math.PI / 2, (out.right - out.left) * slide)
    orbit = {
      ...orbit,
      focus:
        out.above === out.below
          ? aside
          : pointAlong(aside, yaw, out.below * slide, out.above * slide),
      span: Math.min(widestSpan, span * (out.below || (out.left && out.right) ? cramped : opening)),
    }
  }
  return orbit
}
