import type { WorldLook } from '@config/catalog/worldLooks'
import type { Vec3 } from '@config/types/geometry'
import type { Lens } from '../lens'
import { SHAPE } from '../materials/shapes'
import type { Ribbons } from './ribbons'
import type { Sprites } from './sprites'

export const FLOOR_SHAPES = [SHAPE.shadow, SHAPE.haze, SHAPE.ring]

/** What effects are painted with. */
export interface Brushes {
  air: Sprites
  floor: Sprites<(typeof FLOOR_SHAPES)[number]>
  ribbons: Ribbons
  look: WorldLook
  lens: Lens
}

/** Far enough above the floor to clear it in a 16-bit depth buffer. */
const FLOOR_MARK_HEIGHT = 0.02

export const UP: Vec3 = { x: 0, y: 1, z: 0 }

const place: Vec3 = { x: 0, y: 0, z: 0 }

/** A point near another. Like the two below, it is only good until the next call of any of them. */
export function offset(from: Vec3, x: number, y: number, z: number): Vec3 {
  place.x = from.x + x
  place.y = from.y + y
  place.z = from.z + z
  return place
}

/** A point on a level circle round `centre`, and `rise` above it. */
export function around(centre: Vec3, angle: number, radius: number, rise: number): Vec3 {
  return offset(centre, Math.sin(angle) * radius, rise, Math.cos(angle) * radius)
}

export function floorUnder(point: Vec3): Vec3 {
  return offset(point, 0, FLOOR_MARK_HEIGHT - point.y, 0)
}

/** Swells quickly from 0 to 1 by `peak`, and shrinks back to 0 as `progress` reaches 1. */
export function pop(progress: number, peak: number): number {
  const away = progress < peak ? 1 - progress / peak : (progress - peak) / (1 - peak)
  return Math.max(0, 1 - away * away)
}

/** From 0 to 1, fast at first, as things fly from a blast. */
export function flung(progress: number): number {
  return 1 - (1 - progress) ** 3
}
