import type { Vec3 } from '@config/types/geometry'
import { lerp } from './scalar'

export type FloorPoint = Pick<Vec3, 'x' | 'z'>

export function floorDistance(from: FloorPoint, to: FloorPoint): number {
  return Math.hypot(to.x - from.x, to.z - from.z)
}

export function distance(from: Vec3, to: Vec3): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z)
}

/** The `rotY` that faces from one point to the other. */
export function bearing(from: FloorPoint, to: FloorPoint): number {
  return Math.atan2(to.x - from.x, to.z - from.z)
}

/** The point `length` along a heading from `from`, and `rise` above it. */
export function pointAlong(from: Vec3, heading: number, length: number, rise = 0): Vec3 {
  return {
    x: from.x + Math.sin(heading) * length,
    y: from.y + rise,
    z: from.z + Math.cos(heading) * length,
  }
}

export function pointBetween(from: Vec3, to: Vec3, share: number): Vec3 {
  return {
    x: lerp(from.x, to.x, share),
    y: lerp(from.y, to.y, share),
    z: lerp(from.z, to.z, share),
  }
}

export function directionTo(from: Vec3, to: Vec3): Vec3 {
  const length = distance(from, to) || 1
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length, z: (to.z - from.z) / length }
}

/** The nearest point within `radius` of the stage's axis. */
export function withinRadius<Point extends FloorPoint>(point: Point, radius: number): Point {
  const share = radius / Math.hypot(point.x, point.z)
  return share >= 1 ? point : { ...point, x: point.x * share, z: point.z * share }
}
