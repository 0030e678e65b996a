import { FLOOR_RADIUS } from '@config/limits'
import { type FloorPoint, withinRadius } from '@modules/math/vector'

export function clampToFloor<Point extends FloorPoint>(point: Point): Point {
  return withinRadius(point, FLOOR_RADIUS)
}
