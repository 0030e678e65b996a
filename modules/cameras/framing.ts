import type { Vec3 } from '@config/types/geometry'
import type { Shot } from '@config/types/scene'
import { clamp, turnBetween } from '@modules/math/scalar'
import { bearing, distance, floorDistance, pointAlong } from '@modules/math/vector'
import type { CastMember } from '@modules/performance/cast'

/** A figure as a camera sees it: a ball round its middle. */
export interface Subject extends Vec3 {
  id: string
  radius: number
  rotY: number
  isShip: boolean
  onstage: boolean
}

/** Where a camera looks. Angles are radians, `fov` included. */
export interface Aim {
  yaw: number
  pitch: number
  fov: number
}

const DEGREE = Math.PI / 180
const FOV = { tightest: 14 * DEGREE, group: 29 * DEGREE, wide: 44 * DEGREE, widest: 66 * DEGREE }
/** The picture's width over its height, as angles, near the wide lens. */
const ANGULAR_ASPECT = 1.6
const STAGE_CENTRE: Vec3 = { x: 0, y: 1.85, z: 0 }
const FURTHEST_PAN = 65 * DEGREE
const STAGE_RADIUS = 7

export function subjectAt(
  { kind, scale, mark }: CastMember,
  { x, y, z }: Vec3,
  rotY: number,
  onstage: boolean
): Subject {
  const isShip = kind === 'ship'
  const radius = (isShip ? 2 : 1.2) * scale
  return { id: mark.id, isShip, onstage, x, y: isShip ? y : y + 1.05 * scale, z, rotY, radius }
}

function pitchTo(from: Vec3, to: Vec3): number {
  return Math.atan2(to.y - from.y, floorDistance(from, to))
}

export function aimAt(from: Vec3, point: Vec3, fov: number): Aim {
  return { yaw: bearing(from, point), pitch: pitchTo(from, point), fov }
}

export function frameOne(from: Vec3, subject: Subject, shot: Shot): Aim {
  const { radius, rotY, isShip } = subject
  const filling = 2 * Math.atan(radius / distance(from, subject))
  if (shot === 'shoulder')
    return aimAt(from, pointAlong(subject, rotY, radius, radius * 0.15), FOV.wide)
  const lens =
    shot === 'close'
      ? Math.max(FOV.tightest, filling * (isShip ? 1.3 : 0.92))
      : Math.max(FOV.wide, filling)
  const headroom = isShip ? 0 : radius * (shot === 'close' ? 0.12 : 0.4)
  return aimAt(from, pointAlong(subject, 0, 0, headroom), Math.min(lens, FOV.widest))
}

/**
 * A camera that follows nobody holds the whole cast. A wide one rests on the stage's centre and
 * moves only for someone who would leave its picture; a close one hugs those on the floor.
 */
export function frameAll(from: Vec3, subjects: readonly Subject[], shot: Shot): Aim {
  const rest = aimAt(from, STAGE_CENTRE, FOV.wide)
  const isWide = shot === 'wide' || !subjects.some(({ isShip, onstage }) => onstage && !isShip)
  let left = Infinity
  let right = -Infinity
  let bottom = Infinity
  let top = -Infinity
  for (const subject of subjects) {
    if (
      !subject.onstage ||
      (subject.isShip && (!isWide || Math.hypot(subject.x, subject.z) > STAGE_RADIUS))
    )
      continue
    const size = Math.atan(subject.radius / distance(from, subject)) * (subject.isShip ? 0.5 : 1)
    const pan = clamp(turnBetween(rest.yaw, bearing(from, subject)), -FURTHEST_PAN, FURTHEST_PAN)
    const tilt = pitchTo(from, subject) - rest.pitch
    left = Math.min(left, pan - size * 0.8)
    right = Math.max(right, pan + size * 0.8)
    bottom = Math.min(bottom, tilt - size)
    top = Math.max(top, tilt + size * 1.15)
  }
  if (left > right) return rest

  const needed = Math.max(top - bottom, (right - left) / ANGULAR_ASPECT)
  const fov = clamp(needed, isWide ? FOV.wide : FOV.group, FOV.widest)
  const offset = (low: number, high: number, span: number): number =>
    isWide && high - low < span ? clamp(0, high - span / 2, low + span / 2) : (low + high) / 2
  return {
    yaw: rest.yaw + offset(left, right, fov * ANGULAR_ASPECT),
    pitch: rest.pitch + offset(bottom, top, fov),
    fov,
  }
}
