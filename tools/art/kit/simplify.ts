import { MeshoptSimplifier } from 'meshoptimizer'
import { BufferAttribute, BufferGeometry } from 'three'
import { indicesOf } from './geometry'
import { times } from './points'

/** Await this once, before the first `simplify` or `sculpt`. */
export const simplifierReady: Promise<void> = MeshoptSimplifier.ready

interface SimplifyOptions {
  /** The attribute to preserve beside the shape. */
  keep?: 'normal' | 'color'
  weight?: number
  /** Stop above the triangle target sooner than move the surface this far, in metres. */
  maxError?: number
  /** Leave open edges where they are. */
  lockBorder?: boolean
}

/** A copy with only these triangles, and only the vertices that they use. */
export function keepTriangles(geometry: BufferGeometry, indices: Iterable<number>): BufferGeometry {
  const corners = [...indices]
  const used = [...new Set(corners)]
  const renumbered = new Map(used.map((vertex, index) => [vertex, index]))
  const kept = new BufferGeometry().setIndex(corners.map((vertex) => renumbered.get(vertex)!))
  for (const [name, { array, itemSize, normalized }] of Object.entries(geometry.attributes)) {
    const values = array.slice(0, used.length * itemSize)
    used.forEach((vertex, index) => {
      values.set(array.subarray(vertex * itemSize, (vertex + 1) * itemSize), index * itemSize)
    })
    kept.setAttribute(name, new BufferAttribute(values, itemSize, normalized))
  }
  return kept
}

/** A copy with fewer triangles. The vertices that remain keep all their attributes. */
export function simplify(
  geometry: BufferGeometry,
  triangles: number,
  { keep = 'normal', weight = 0.25, maxError, lockBorder = false }: SimplifyOptions = {}
): BufferGeometry {
  const indices = indicesOf(geometry)
  const { position, skinWeight, [keep]: kept } = geometry.attributes
  // Skin weights count too, or a straight sleeve would lose the rings that its elbow bends.
  const traits = times(position.count, (vertex) => [
    kept.getX(vertex),
    kept.getY(vertex),
    kept.getZ(vertex),
    skinWeight ? skinWeight.getX(vertex) : 0,
  ])
  const [simplified] = MeshoptSimplifier.simplifyWithAttributes(
    indices,
    Float32Array.from(position.array),
    3,
    Float32Array.from(traits.flat()),
    4,
    [weight, weight, weight, 1],
    null,
    Math.min(indices.length, Math.round(triangles) * 3),
    maxError ?? 1,
    [
      ...(maxError === undefined ? [] : (['ErrorAbsolute'] as const)),
      ...(lockBorder ? (['LockBorder'] as const) : []),
    ]
  )
  return keepTriangles(geometry, simplified)
}
