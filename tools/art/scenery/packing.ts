import { type BufferGeometry, Plane, Triangle, Vector3 } from 'three'
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js'
import { indicesOf } from '../kit/geometry'
import { times, vector } from '../kit/points'
import { keepTriangles, simplify } from '../kit/simplify'
import { bearingOf, bearings, polar } from './compass'

const WEDGES = 6
/** The corners of the space that any camera, the editor's included, can look from. */
const VIEWPOINTS = [0.2, 12].flatMap((height) =>
  bearings(12).map((bearing) => vector(polar(bearing, 14.5, height)))
)
/** Detail is kept longest round this point: most shots look from the audience towards it. */
const FOCUS = new Vector3(0, 3, -5)
/** At this distance from the focus, an error counts half. */
const HALF_SIZE_DISTANCE = 14

function filterTriangles(
  geometry: BufferGeometry,
  keeps: (triangle: Triangle) => boolean
): BufferGeometry {
  const indices = indicesOf(geometry)
  const triangle = new Triangle()
  const kept: number[] = []
  for (let first = 0; first < indices.length; first += 3) {
    const [a, b, c] = indices.subarray(first, first + 3)
    if (keeps(triangle.setFromAttributeAndIndices(geometry.attributes.position, a, b, c)))
      kept.push(a, b, c)
  }
  return keepTriangles(geometry, kept)
}

/** Drops the triangles that face away from every camera. */
export function dropUnseen(geometry: BufferGeometry): BufferGeometry {
  const plane = new Plane()
  return filterTriangles(geometry, (triangle) => {
    triangle.getPlane(plane)
    return triangle.getArea() > 1e-7 && VIEWPOINTS.some((eye) => plane.distanceToPoint(eye) > 0)
  })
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

/**
 * Cuts the surroundings into slices that can be culled. Each is rounded to a grid of its own when
 * stored, so a triangle on a border goes into both slices, and no crack opens.
 */
export function cutIntoWedges(geometry: BufferGeometry): Record<string, BufferGeometry> {
  const wedgeOf = (point: Vector3): number => Math.round((bearingOf(point) * WEDGES) / 360) % WEDGES
  return Object.fromEntries(
    times(WEDGES, (wedge) => [
      `wedge${wedge}`,
      filterTriangles(geometry, ({ a, b, c }) =>
        [a, b, c].some((corner) => wedgeOf(corner) === wedge)
      ),
    ])
  )
}
