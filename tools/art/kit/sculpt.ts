import { Box3, type BufferGeometry, Vector3 } from 'three'
import { clamp } from '@modules/math/scalar'
import { type Field, fieldNormal } from './fields'
import { buildGeometry } from './geometry'
import { times } from './points'
import { simplify } from './simplify'

const WORKSPACE = new Box3(new Vector3(-1.6, -1, -1.6), new Vector3(1.6, 2.6, 1.6))
const SEARCH_STEP = 0.1
const PROJECTION_STEPS = 3

function findBounds(field: Field): Box3 {
  const { min, max } = WORKSPACE
  const bounds = new Box3()
  for (let x = min.x; x < max.x; x += SEARCH_STEP) {
    for (let y = min.y; y < max.y; y += SEARCH_STEP) {
      for (let z = min.z; z < max.z; z += SEARCH_STEP) {
        if (field(x, y, z) < SEARCH_STEP * 1.1) bounds.expandByPoint(new Vector3(x, y, z))
      }
    }
  }
  if (bounds.isEmpty()) throw new Error('The field has no surface inside the sculpting workspace')
  return bounds.expandByScalar(SEARCH_STEP / 3)
}

function settleOnSurface(field: Field, point: Vector3, cell: number): Vector3 {
  for (let step = 0; step < PROJECTION_STEPS; step++) {
    const distance = clamp(field(point.x, point.y, point.z), -cell, cell)
    point.addScaledVector(fieldNormal(field, point, cell * 0.3), -distance * 0.9)
  }
  return point
}

/** Surface nets: a vertex in each cell that the surface crosses, a quad round each such edge. */
function meshSurface(field: Field, resolution: number): BufferGeometry {
  const bounds = findBounds(field)
  const size = bounds.getSize(new Vector3())
  const cell = Math.cbrt(size.x * size.y * size.z) / resolution
  const [columns, rows, layers] = size.toArray().map((extent) => Math.ceil(extent / cell) + 2)
  const strides = [1, columns, columns * rows]
  const corners = times(
    8,
    (bits) => (bits & 1) + ((bits >> 1) & 1) * columns + (bits >> 2) * strides[2]
  )
  const { x: left, y: bottom, z: back } = bounds.min

  const inside = new Uint8Array(strides[2] * layers)
  for (let k = 0, sample = 0; k < layers; k++) {
    for (let j = 0; j < rows; j++) {
      for (let i = 0; i < columns; i++) {
        inside[sample++] = Number(field(left + i * cell, bottom + j * cell, back + k * cell) < 0)
      }
    }
  }

  const vertexOf = new Int32Array(inside.length)
  const positions: number[] = []
  const normals: number[] = []
  const indices: number[] = []
  const addQuad = (sample: number, axis: number): void => {
    const across = strides[(axis + 1) % 3]
    const along = strides[(axis + 2) % 3]
    const [a, b, c, d] = [0, across, across + along, along].map((step) => vertexOf[sample - step])
    indices.push(...(inside[sample] ? [a, b, c, a, c, d] : [a, c, b, a, d, c]))
  }
  for (let k = 0; k < layers - 1; k++) {
    for (let j = 0; j < rows - 1; j++) {
      for (let i = 0; i < columns - 1; i++) {
        const sample = i + j * strides[1] + k * strides[2]
        if (corners.every((corner) => inside[sample + corner] === inside[sample])) continue
        const centre = new Vector3(i, j, k).addScalar(0.5).multiplyScalar(cell).add(bounds.min)
        const point = settleOnSurface(field, centre, cell)
        vertexOf[sample] = positions.length / 3
        positions.push(...point.toArray())
        normals.push(...fieldNormal(field, point, cell * 0.7).toArray())
        if (i === 0 || j === 0 || k === 0) continue
        strides.forEach((stride, axis) => {
          if (inside[sample] !== inside[sample + stride]) addQuad(sample, axis)
        })
      }
    }
  }
  return buildGeometry(positions, indices, normals)
}

/**
 * Meshes a field to a triangle budget. Normals come from the field, so few triangles still shade
 * smoothly. The solid must fit x and z in ±1.6 and y in -1 to 2.6: model small, then scale.
 */
export function sculpt(field: Field, triangles: number, resolution = 46): BufferGeometry {
  return simplify(meshSurface(field, resolution), triangles)
}
