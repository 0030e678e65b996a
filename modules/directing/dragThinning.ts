import type { GoEvent } from '@config/types/performance'
import { floorDistance, type FloorPoint } from '@modules/math/vector'
import { clampToFloor } from '@modules/performance/floor'

const SHORTEST_GAP_MS = 100
const SHORTEST_MOVE = 0.08

const toCentimetres = (metres: number): number => Math.round(metres * 100) / 100

/** The event to log for a finger's position, or null while it adds nothing to the last one. */
export function thinDrag(
  last: GoEvent | undefined,
  at: number,
  point: FloorPoint,
  released: boolean
): GoEvent | null {
  const { x, z } = clampToFloor(point)
  if (last && floorDistance(last, { x, z }) < SHORTEST_MOVE) return null
  if (last && !released && at - last.at < SHORTEST_GAP_MS) return null
  return { at, kind: 'go', x: toCentimetres(x), z: toCentimetres(z) }
}
