import { type Color, MathUtils, Vector3 } from 'three'
import { FLOOR_RADIUS } from '@config/limits'
import type { Vec3 } from '@config/types/geometry'
import { smoothstep } from '@modules/math/scalar'
import { wave } from '@modules/posing/rhythm'
import { screenColor } from '../materials/screenColor'
import { SHAPE } from '../materials/shapes'
import { type Brushes, floorUnder, offset, UP } from './brushes'
import { SELECTION } from './palette'

const awayFromSun = new Vector3()

/** Falls to 0 past the floor's edge, where a mark would hang in the air. */
function overFloor({ x, z }: Vec3): number {
  return smoothstep(FLOOR_RADIUS + 2, FLOOR_RADIUS + 1, Math.sqrt(x * x + z * z))
}

/** The higher `caster` is above the floor, the smaller and fainter its shadow. */
export function castShadow({ floor, look }: Brushes, caster: Vec3, radius: number): void {
  const bearing = look.shadowBearing * MathUtils.DEG2RAD
  awayFromSun.set(Math.sin(bearing), 0, -Math.cos(bearing))
  const closeness = 1 / (1 + Math.max(0, caster.y) * 0.22)
  const reach = radius * 0.3
  const at = floorUnder(offset(caster, awayFromSun.x * reach, 0, awayFromSun.z * reach))
  const alpha = 0.62 * closeness * overFloor(caster)
  floor.streak(
    SHAPE.shadow,
    at,
    radius * (0.4 + 0.7 * closeness),
    screenColor(look.shadowColor),
    alpha,
    awayFromSun,
    reach
  )
}

/** The pool of light under something that shines. */
export function lightFloor(
  { floor }: Brushes,
  source: Vec3,
  radius: number,
  color: Readonly<Color>,
  strength: number
): void {
  const alpha = strength * smoothstep(4, 0.5, source.y) * overFloor(source)
  floor.add(SHAPE.haze, floorUnder(source), radius, color, alpha)
}

/** A ring on the floor, with a thread of light up to a figure that is above it. */
export function ringFigure(
  { air, floor }: Brushes,
  figure: Vec3,
  radius: number,
  timeMs: number
): void {
  const pulsing = radius * (1 + 0.03 * wave(timeMs, 1400, 0))
  floor.add(SHAPE.haze, floorUnder(figure), pulsing * 1.3, SELECTION, 0.5)
  floor.add(SHAPE.ring, floorUnder(figure), pulsing, SELECTION, 1)
  const half = figure.y / 2
  air.streak(
    SHAPE.bolt,
    offset(figure, 0, -half, 0),
    0.025,
    SELECTION,
    0.6 * smoothstep(0, 0.4, half),
    UP,
    half
  )
}
