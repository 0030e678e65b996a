import { Vector3 } from 'three'
import { clamp, lerp } from '@modules/math/scalar'
import { type Point, spline, times, valueAlong } from './points'

/** A solid, given as the distance to its surface: negative inside, positive outside. */
export type Field = (x: number, y: number, z: number) => number

const { abs, max, min } = Math

// Math.hypot is several times slower, and a bake spends most of its time here.
function length(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z)
}

function smoothMin(a: number, b: number, softness: number): number {
  const overlap = max(softness - abs(a - b), 0) / softness
  return min(a, b) - (overlap * overlap * softness) / 4
}

export function ball([cx, cy, cz]: Point, radius: number): Field {
  return (x, y, z) => length(x - cx, y - cy, z - cz) - radius
}

export function egg([cx, cy, cz]: Point, [rx, ry, rz]: Point): Field {
  return (x, y, z) => {
    const u = (x - cx) / rx
    const v = (y - cy) / ry
    const w = (z - cz) / rz
    const reach = length(u, v, w)
    return reach < 1e-6 ? -min(rx, ry, rz) : (reach * (reach - 1)) / length(u / rx, v / ry, w / rz)
  }
}

export function box([cx, cy, cz]: Point, [halfX, halfY, halfZ]: Point, rounding: number): Field {
  return (x, y, z) => {
    const u = abs(x - cx) - halfX + rounding
    const v = abs(y - cy) - halfY + rounding
    const w = abs(z - cz) - halfZ + rounding
    return length(max(u, 0), max(v, 0), max(w, 0)) + min(max(u, v, w), 0) - rounding
  }
}

export function capsule(from: Point, to: Point, fromRadius: number, toRadius = fromRadius): Field {
  const [fromX, fromY, fromZ] = from
  const [dx, dy, dz] = to.map((value, axis) => value - from[axis])
  const lengthSquared = dx * dx + dy * dy + dz * dz
  return (x, y, z) => {
    const u = x - fromX
    const v = y - fromY
    const w = z - fromZ
    const share = clamp((u * dx + v * dy + w * dz) / lengthSquared, 0, 1)
    const radius = lerp(fromRadius, toRadius, share)
    return length(u - dx * share, v - dy * share, w - dz * share) - radius
  }
}

/** A level ring. `tilt` is how far it rises for each metre towards +Z. */
export function ring([cx, cy, cz]: Point, radius: number, thickness: number, tilt = 0): Field {
  return (x, y, z) =>
    length(length(x - cx, 0, z - cz) - radius, y - cy - tilt * (z - cz), 0) - thickness
}

/** Everything between two heights. */
export function slab(bottom: number, top: number): Field {
  return (_x, y) => max(bottom - y, y - top)
}

/** A tapering rope along a curve: a lock of hair, a fin, a wing. */
export function strand(points: readonly Point[], radii: readonly number[], segments = 6): Field {
  const joints = spline(points).getPoints(segments)
  const links = times(segments, (index) =>
    capsule(
      joints[index].toArray(),
      joints[index + 1].toArray(),
      valueAlong(radii, index / segments),
      valueAlong(radii, (index + 1) / segments)
    )
  )
  return blend(1e-4, ...links)
}

/** Joins solids, filling creases up to `softness` wide. */
export function blend(softness: number, ...fields: Field[]): Field {
  return (x, y, z) => {
    let distance = fields[0](x, y, z)
    for (let index = 1; index < fields.length; index++) {
      distance = smoothMin(distance, fields[index](x, y, z), softness)
    }
    return distance
  }
}

export function subtract(softness: number, solid: Field, hole: Field): Field {
  return (x, y, z) => -smoothMin(-solid(x, y, z), hole(x, y, z), softness)
}

export function intersect(softness: number, first: Field, second: Field): Field {
  return (x, y, z) => -smoothMin(-first(x, y, z), -second(x, y, z), softness)
}

export function grow(field: Field, margin: number): Field {
  return (x, y, z) => field(x, y, z) - margin
}

/** Repeats the +X half on the -X side. */
export function symmetric(field: Field): Field {
  return (x, y, z) => field(abs(x), y, z)
}

export function fieldNormal(field: Field, { x, y, z }: Vector3, step: number): Vector3 {
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    // The nudge gives a flat spot a direction.
    field(x, y, z + step) - field(x, y, z - step) + 1e-12
  ).normalize()
}
