import { type BufferGeometry, MathUtils, Plane, Triangle, Vector3 } from 'three'
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js'
import { headingOf, type Ring, SLICE_ANGLE, SLICE_OVERHANG, SLICES } from '@stage/rings'
import { indicesOf } from '../kit/geometry'
import { times, vector } from '../kit/points'
import { keepTriangles, simplify } from '../kit/simplify'
import { bearings, polar, radiusOf } from './compass'

/** The corners of the space that any camera, the editor's included, can look from. */
const VIEWPOINTS = [0.2, 12].flatMap((height) =>
  bearings(12).map((bearing) => vector(polar(bearing, 14.5, height)))
)
/** Detail is kept longest round this point: most shots look from the audience towards it. */
const FOCUS = new Vector3(0, 3, -5)
/** At this distance from the focus, an error counts half. */
const HALF_SIZE_DISTANCE = 14

/** The corners of the triangles in each bin. */
function binTriangles(
  geometry: BufferGeometry,
  binCount: number,
  binOf: (triangle: Triangle) => number
): number[][] {
  const indices = indicesOf(geometry)
  const triangle = new Triangle()
  const bins = times(binCount, (): number[] => [])
  for (let first = 0; first < indices.length; first += 3) {
    const [a, b, c] = indices.subarray(first, first + 3)
    triangle.setFromAttributeAndIndices(geometry.attributes.position, a, b, c)
    bins[binOf(triangle)].push(a, b, c)
  }
  return bins
}

/** Drops the triangles that face away from every camera. */
export function dropUnseen(geometry: BufferGeometry): BufferGeometry {
  const plane = new Plane()
  const [, seen] = binTriangles(geometry, 2, (triangle) => {
    triangle.getPlane(plane)
    return Number(
      triangle.getArea() > 1e-7 && VIEWPOINTS.some((eye) => plane.distanceToPoint(eye) > 0)
    )
  })
  return keepTriangles(geometry, seen)
}

/** Leaves what the flat shader reads: positions, and colours with the tag as their alpha. */
export function stripForStage(geometry: BufferGeometry): BufferGeometry {
  const { color, tag } = geometry.attributes
  for (let vertex = 0; vertex < color.count; vertex++) color.setW(vertex, tag.getX(vertex))
  return mergeVertices(geometry.deleteAttribute('normal').deleteAttribute('tag'), 0.002)
}

/** Simplifies a copy that is shrunk with distance, so triangles go where they show least. */
export function simplifyByDistance(geometry: BufferGeometry, maxError: number): BufferGeometry {
  const shrunk = geometry.clone().setAttribute('truePosition', geometry.attributes.position)
  const { position } = shrunk.attributes
  const point = new Vector3()
  for (let vertex = 0; vertex < position.count; vertex++) {
    point.fromBufferAttribute(position, vertex).sub(FOCUS)
    point.divideScalar(1 + point.length() / HALF_SIZE_DISTANCE)
    position.setXYZ(vertex, point.x, point.y, point.z)
  }
  const simple = simplify(shrunk, 0, { keep: 'color', weight: 0.3, maxError })
  return simple
    .setAttribute('position', simple.attributes.truePosition)
    .deleteAttribute('truePosition')
}

/** Lists the triangles slice by slice, as a `Ring` that leaves a circle of this radius clear. */
export function sortIntoRing(geometry: BufferGeometry, radius: number): BufferGeometry {
  // An edge passes nearer to the centre than its ends do.
  const nearestCorner = radius / Math.cos((SLICE_OVERHANG + 1) * SLICE_ANGLE * 0.5)
  const sliceOf = ({ a, b, c }: Triangle): number => {
    const corners = [a, b, c]
    const touched = corners.map((corner) => Math.floor(headingOf(corner) / SLICE_ANGLE))
    const first = touched.find((slice) =>
      touched.every((other) => MathUtils.euclideanModulo(other - slice, SLICES) <= SLICE_OVERHANG)
    )
    return first === undefined || corners.some((corner) => radiusOf(corner) < nearestCorner)
      ? SLICES
      : MathUtils.euclideanModulo(first, SLICES)
  }
  const slices = binTriangles(geometry, SLICES + 1, sliceOf)
  const starts = slices.map((_, slice) => slices.slice(0, slice).flat().length)
  const ring: Ring = { radius, starts }
  return Object.assign(keepTriangles(geometry, slices.flat()), { userData: { ring } })
}
