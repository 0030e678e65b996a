import { type Color, Vector3 } from 'three'
import type { EffectFrame, EffectKind } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { noise } from '@modules/math/noise'
import { clamp, smoothstep, TAU } from '@modules/math/scalar'
import { screenColor } from '../materials/screenColor'
import { SHAPE } from '../materials/shapes'
import { around, type Brushes, floorUnder, flung, offset, pop } from './brushes'
import { lightFloor } from './floorMarks'
import { FLAME, GOLD, SMOKE } from './palette'

type Painter = (brushes: Brushes, effect: EffectFrame, color: Readonly<Color>) => void

/** Gunfire has its whole size in a picture that shows this much from top to bottom. */
const WHOLE_GUNFIRE_METRES = 5
const GOLDEN_ANGLE = 2.4
const heading = new Vector3()
const cooling = GOLD.clone()

/** Where the piece numbered `index` has been thrown to. It leaves its direction in `heading`. */
function thrown(effect: EffectFrame, index: number, range: number, drop: number): Vec3 {
  const { seed, progress, size } = effect
  const steepness = Math.acos(noise(seed, index) * 1.5 - 0.55)
  heading.setFromSphericalCoords(1, steepness, seed + index * GOLDEN_ANGLE)
  const far = flung(progress) * range * size * (0.6 + 0.4 * noise(seed + 1, index))
  return offset(
    effect,
    heading.x * far,
    heading.y * far - drop * size * progress * progress,
    heading.z * far
  )
}

function throwStars(
  { air }: Brushes,
  effect: EffectFrame,
  count: number,
  range: number,
  radius: number
): void {
  const { progress, size } = effect
  for (let index = 0; index < count; index++) {
    air.add(
      SHAPE.star,
      thrown(effect, index + 20, range, range * 0.25),
      radius * size * pop(progress, 0.25),
      GOLD,
      1,
      index + progress * 5
    )
  }
}

const bolt: Painter = (brushes, effect, color) => {
  const { direction, progress, size } = effect
  const reach = size * (0.08 + 0.24 * smoothstep(0, 0.3, progress))
  const behind = (length: number): Vec3 =>
    offset(effect, -direction.x * length, -direction.y * length, -direction.z * length)
  brushes.air.streak(
    SHAPE.haze,
    behind(reach * 1.7),
    0.24 * size,
    color,
    0.8,
    direction,
    reach * 1.6
  )
  brushes.air.streak(SHAPE.bolt, behind(reach), 0.13 * size, color, 1, direction, reach)
  lightFloor(brushes, effect, 0.8 * size, color, 0.45)
}

const muzzle: Painter = ({ air }, effect, color) => {
  const { progress, size, seed } = effect
  air.add(SHAPE.haze, effect, 0.5 * size, color, pop(progress, 0.25))
  air.add(SHAPE.burst, effect, 0.34 * size * pop(progress, 0.25), color, 1, seed)
}

const clash: Painter = (brushes, effect, color) => {
  const { progress, size, seed } = effect
  const { air } = brushes
  const left = 1 - progress
  air.add(
    SHAPE.burst,
    effect,
    0.4 * size * pop(progress * 1.5 + 0.06, 0.2),
    GOLD,
    1,
    seed + progress * 0.6
  )
  for (let index = 0; index < 12; index++) {
    const at = thrown(effect, index, 1.15, 0.35)
    air.streak(
      SHAPE.bolt,
      at,
      0.032 * size * pop(progress, 0.15),
      index % 3 === 0 ? color : GOLD,
      1,
      heading,
      0.1 * size * left
    )
  }
  lightFloor(brushes, effect, 1.4 * size, GOLD, 0.4 * pop(progress, 0.2))
}

const impact: Painter = (brushes, effect, color) => {
  const { progress, size, seed } = effect
  brushes.air.add(
    SHAPE.burst,
    effect,
    0.52 * size * pop(progress * 1.4 + 0.06, 0.22),
    color,
    1,
    seed
  )
  throwStars(brushes, effect, 5, 1, 0.13)
}

const dust: Painter = ({ air, look }, effect) => {
  const { progress, size, seed } = effect
  const color = screenColor(look.dustColor)
  const puffs = 12
  for (let index = 0; index < puffs; index++) {
    const bulk = (0.16 + 0.14 * noise(seed, index)) * size
    const at = around(
      effect,
      seed + (index / puffs) * TAU,
      (0.3 + 0.75 * flung(progress)) * size,
      bulk * (0.5 + progress)
    )
    air.add(
      SHAPE.puff,
      at,
      bulk * pop(progress, 0.25),
      color,
      0.8 * smoothstep(1, 0.15, progress),
      noise(seed, index) - 0.5
    )
  }
}

const explosion: Painter = (brushes, effect) => {
  const { progress, size, seed } = effect
  const { air, floor } = brushes
  floor.add(
    SHAPE.ring,
    floorUnder(effect),
    2.6 * size * flung(progress),
    FLAME,
    (1 - progress) ** 2
  )
  air.add(SHAPE.burst, effect, 1.7 * size * pop(progress * 2.4, 0.3), FLAME, 1, seed)
  // The outer puffs are drawn first and cool first, which leaves a hot heart in the smoke.
  const puffs = 14
  for (let index = 0; index < puffs; index++) {
    const outer = 1 - index / puffs
    const cooled = progress * 2.2 + outer * 0.9 - 0.25
    cooling.lerpColors(GOLD, FLAME, clamp(cooled, 0, 1)).lerp(SMOKE, smoothstep(1, 1.6, cooled))
    const radius = (0.36 + 0.2 * noise(seed + 2, index)) * size * pop(progress, 0.16 + outer * 0.14)
    air.add(
      SHAPE.puff,
      thrown(effect, index, 0.35 + outer * 1.05, -0.8),
      radius,
      cooling,
      1,
      noise(seed, index) - 0.5
    )
  }
  throwStars(brushes, effect, 8, 2.6, 0.19)
}

/** A crossfire repeats far more than three times a second, so no close-up may enlarge its light. */
function keptSmall(paint: Painter): Painter {
  return (brushes, effect, color) => {
    const size = Math.min(effect.size, brushes.lens.pictureHeightAt(effect) / WHOLE_GUNFIRE_METRES)
    paint(brushes, { ...effect, size }, color)
  }
}

const PAINTERS: Readonly<Record<EffectKind, Painter>> = {
  bolt: keptSmall(bolt),
  muzzle: keptSmall(muzzle),
  clash,
  impact: keptSmall(impact),
  dust,
  explosion,
}

export function paintEffect(brushes: Brushes, effect: EffectFrame): void {
  PAINTERS[effect.kind](brushes, effect, screenColor(effect.color))
}
