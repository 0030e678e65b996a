import { type BufferGeometry, ShapeUtils, Vector2, Vector3 } from 'three'
import { lerp, TAU } from '@modules/math/scalar'
import { type Field, fieldNormal } from './fields'
import { buildGeometry } from './geometry'
import { centreOf, type FlatPoint, spline, times, valueAlong } from './points'

const STICKER = 'sticker'

type Triangle = [number, number, number]

interface OvalOptions {
  /** 1 is an ellipse; less is squarer, and 2 is a diamond. */
  pinch?: number
  corners?: number
}

export function oval(
  [x, y]: FlatPoint,
  [halfWidth, halfHeight]: FlatPoint,
  { pinch = 1, corners = 16 }: OvalOptions = {}
): FlatPoint[] {
  const shape = (value: number): number => Math.sign(value) * Math.abs(value) ** pinch
  return times(corners, (corner) => {
    const angle = (corner / corners) * TAU
    return [x + halfWidth * shape(Math.cos(angle)), y + halfHeight * shape(Math.sin(angle))]
  })
}

/** Where a ray from the front meets the surface, or 0 if it passes by. */
export function frontZ(field: Field, x: number, y: number): number {
  let z = 0.9
  for (let step = 0; step < 60 && z > 0; step++) z -= field(x, y, z) * 0.8
  return Math.max(z, 0)
}

function project(
  field: Field,
  points: FlatPoint[],
  triangles: Triangle[],
  lift: number
): BufferGeometry {
  const landed = points.map(([x, y]) => new Vector3(x, y, frontZ(field, x, y)))
  const facesAway = (triangle: Triangle): boolean =>
    ShapeUtils.isClockWise(triangle.map((corner) => new Vector2(...points[corner])))
  const sticker = buildGeometry(
    landed.flatMap(({ x, y, z }) => [x, y, z + lift]),
    triangles.flatMap((triangle) => (facesAway(triangle) ? triangle.reverse() : triangle)),
    landed.flatMap((point) => fieldNormal(field, point, 0.01).toArray())
  )
  sticker.name = STICKER
  return sticker
}

export function isSticker(geometry: BufferGeometry): boolean {
  return geometry.name === STICKER
}

/**
 * A filled outline stuck on the front of a solid, `lift` metres above it. Keep layers 3 mm apart,
 * and give a wide one more `rings` so that it follows the curve.
 */
export function decal(
  field: Field,
  outline: readonly FlatPoint[],
  lift: number,
  rings = 1
): BufferGeometry {
  const count = outline.length
  const [centreX, centreY] = centreOf(outline)
  const points: FlatPoint[] = [[centreX, centreY]]
  const triangles: Triangle[] = []
  for (let ring = 1; ring <= rings; ring++) {
    const first = points.length
    outline.forEach(([x, y], corner) => {
      points.push([lerp(centreX, x, ring / rings), lerp(centreY, y, ring / rings)])
      const here = first + corner
      const next = first + ((corner + 1) % count)
      if (ring === 1) triangles.push([0, here, next])
      else triangles.push([here - count, here, next], [here - count, next, next - count])
    })
  }
  return project(field, points, triangles, lift)
}

/** A brush line stuck on the front of a solid. */
export function stroke(
  field: Field,
  path: readonly FlatPoint[],
  halfWidths: readonly number[],
  lift: number,
  segments = 8
): BufferGeometry {
  const curve = spline(path)
  const points: FlatPoint[] = []
  const triangles: Triangle[] = []
  for (let step = 0; step <= segments; step++) {
    const { x, y } = curve.getPoint(step / segments)
    const reach = curve
      .getTangent(step / segments)
      .setLength(valueAlong(halfWidths, step / segments))
    const left = points.length
    points.push([x - reach.y, y + reach.x], [x + reach.y, y - reach.x])
    if (step > 0) triangles.push([left - 2, left - 1, left], [left - 1, left + 1, left])
  }
  return project(field, points, triangles, lift)
}
