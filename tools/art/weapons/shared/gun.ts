import type { BufferGeometry } from 'three'
import { capsule } from '../../kit/fields'
import { aim } from '../../kit/ornaments'

/** The height of every barrel above the grip. Guns point along +Z. */
export const BARREL_Y = 0.12

export const HANDLE = capsule([0, 0.1, 0], [0, -0.07, -0.02], 0.035)

/** Lays a shape that was made round Y along the barrel. */
export function onBarrel(shape: BufferGeometry, z: number): BufferGeometry {
  return aim(shape, [0, BARREL_Y, z], [0, 0, 1])
}
