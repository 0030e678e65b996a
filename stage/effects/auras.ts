import type { Color } from 'three'
import { RUN_SPEED, strideLength, WALK_SPEED } from '@config/motion'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { noise } from '@modules/math/noise'
import { smoothstep, TAU } from '@modules/math/scalar'
import { screenColor } from '../materials/screenColor'
import { SHAPE } from '../materials/shapes'
import { around, type Brushes, floorUnder, offset, pop, UP } from './brushes'
import { GOLD, SMOKE } from './palette'

/** How far through its life, from 0 to 1, one of `count` particles in an endless stream is. */
function streamAge(timeMs: number, lifeMs: number, index: number, count: number): number {
  return (timeMs / lifeMs + index / count) % 1
}

export function circleDizzyStars(
  { air }: Brushes,
  figure: FigureFrame,
  head: Vec3,
  timeMs: number
): void {
  const size = figure.scale * figure.presence * smoothstep(0.62, 0.95, figure.fallen)
  const stars = 5
  for (let index = 0; size > 0 && index < stars; index++) {
    const angle = timeMs * 0.004 + (index / stars) * TAU
    const at = around(
      head,
      angle,
      0.52 * size,
      (0.56 + 0.07 * Math.sin(angle + timeMs * 0.002)) * size
    )
    air.add(SHAPE.star, at, (index % 2 === 0 ? 0.16 : 0.12) * size, GOLD, 1, angle)
  }
}

/** A column of light with sparkles that climb it. */
export function shineBeam(
  { air, floor }: Brushes,
  figure: FigureFrame,
  color: Readonly<Color>
): void {
  const { presence, scale, seed } = figure
  const strength = pop(presence, 0.4)
  floor.add(SHAPE.ring, floorUnder(figure), (0.4 + 0.6 * presence) * scale, color, strength)
  air.streak(
    SHAPE.haze,
    offset(figure, 0, 1.6 * scale, 0),
    0.8 * scale * strength,
    color,
    strength,
    UP,
    1.3 * scale
  )
  for (let index = 0; index < 12; index++) {
    const rise = (noise(seed, index) * 1.6 + presence * 0.9) * scale
    air.add(
      SHAPE.sparkle,
      around(figure, index * 2.4 + presence * 4, 0.55 * scale, rise),
      0.16 * scale * strength,
      color,
      1
    )
  }
}

/** A puff at each of the last few footfalls, which stays where it was kicked up. */
export function kickUpDust({ air, look }: Brushes, figure: FigureFrame): void {
  const { scale, stride, rotY } = figure
  const speed = figure.speed / scale
  const size =
    smoothstep(WALK_SPEED * 1.3, RUN_SPEED * 0.85, figure.wake.z / scale) *
    (1 - figure.flight) *
    scale
  const puffs = 3
  for (let index = 0; size > 0 && index < puffs; index++) {
    const steps = ((stride * 2) % 1) + index
    const age = steps / puffs
    const at = around(
      figure,
      rotY,
      (-steps * strideLength(speed) * scale) / 2,
      (0.06 + age * 0.18) * scale
    )
    air.add(
      SHAPE.puff,
      at,
      0.22 * size * pop(age, 0.5),
      screenColor(look.dustColor),
      0.85 - age * 0.7,
      age
    )
  }
}

/** The jet under a flier's boot, and the sparkles that it sheds. */
export function fireJet(
  { air }: Brushes,
  figure: FigureFrame,
  nozzle: Vec3,
  down: Vec3,
  color: Readonly<Color>,
  timeMs: number
): void {
  const { wake } = figure
  const size = figure.scale * figure.flight * figure.presence
  const reach = (0.13 + 0.015 * Math.sin(timeMs * 0.017)) * size
  air.streak(
    SHAPE.glow,
    offset(nozzle, down.x * reach, down.y * reach, down.z * reach),
    0.17 * size,
    color,
    0.9,
    down,
    reach
  )
  const sparkles = 4
  for (let index = 0; index < sparkles; index++) {
    const age = streamAge(timeMs, 640, index, sparkles)
    const far = (0.25 + age * 0.6) * size
    const trailing = offset(nozzle, down.x * far, down.y * far - wake.y * age * 0.1, down.z * far)
    air.add(
      SHAPE.sparkle,
      around(trailing, index * 2.4, age * 0.16 * size, 0),
      0.11 * size * pop(age, 0.2),
      color,
      1
    )
  }
}

export function billowSmoke({ air }: Brushes, figure: FigureFrame, timeMs: number): void {
  const size = figure.scale * smoothstep(0, 0.25, figure.fallen)
  const climb = 2.4 * size - Math.min(0, figure.climbRate) * 0.5
  const puffs = 7
  for (let index = 0; index < puffs; index++) {
    const age = streamAge(timeMs, 1700, index, puffs)
    const at = around(
      figure,
      index * 2.4 + age * 2,
      (0.15 + age * 0.45) * size,
      0.4 * size + age * climb
    )
    air.add(SHAPE.puff, at, 0.6 * size * pop(age, 0.55), SMOKE, 0.9 - age * 0.4, age - 0.5)
  }
}
