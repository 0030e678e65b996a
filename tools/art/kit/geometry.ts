import { Box3, BufferGeometry, Float32BufferAttribute, Vector3 } from 'three'
import { mergeGeometries, mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js'

export function buildGeometry(
  positions: number[],
  indices: number[],
  normals?: number[]
): BufferGeometry {
  const geometry = new BufferGeometry()
  geometry.setAttribute('position', new Float32BufferAttribute(positions, 3)).setIndex(indices)
  if (normals) geometry.setAttribute('normal', new Float32BufferAttribute(normals, 3))
  else geometry.computeVertexNormals()
  return geometry
}

export function indicesOf(geometry: BufferGeometry): Uint32Array<ArrayBuffer> {
  if (!geometry.index) throw new Error('The geometry has no index: paint or weld it first')
  return Uint32Array.from(geometry.index.array)
}

export function triangleCount(geometry: BufferGeometry): number {
  return (geometry.index ?? geometry.attributes.position).count / 3
}

/** Joins vertices that touch, so that seams shade smoothly. */
export function weld(geometry: BufferGeometry): BufferGeometry {
  const welded = mergeVertices(geometry.deleteAttribute('normal').deleteAttribute('uv'), 1e-4)
  welded.computeVertexNormals()
  return welded
}

/** Winds every triangle the other way, in place. Normals stay as they are. */
export function flip(geometry: BufferGeometry): BufferGeometry {
  const indices = indicesOf(geometry)
  for (let corner = 0; corner < indices.length; corner += 3) {
    indices.subarray(corner, corner + 2).reverse()
  }
  return geometry.setIndex([...indices])
}

/** A copy on the other side of x = 0. */
export function mirror(geometry: BufferGeometry): BufferGeometry {
  return flip(geometry.clone().scale(-1, 1, 1))
}

export function merge(geometries: BufferGeometry[]): BufferGeometry {
  return mergeGeometries(geometries)
}

/** Hands out copies, which the visitor may change. */
export function forEachVertex(
  geometry: BufferGeometry,
  visit: (position: Vector3, normal: Vector3, index: number) => void
): void {
  const { position, normal } = geometry.attributes
  for (let index = 0; index < position.count; index++) {
    visit(
      new Vector3().fromBufferAttribute(position, index),
      new Vector3().fromBufferAttribute(normal, index),
      index
    )
  }
}

export function boundsOf(geometry: BufferGeometry): Box3 {
  return new Box3().setFromArray(geometry.attributes.position.array)
}
