import type { BufferGeometry } from 'three'
import { BODY_PIVOTS } from '@config/skeleton'
import { blend, box, capsule, egg, intersect, slab } from '../../kit/fields'
import { mirror } from '../../kit/geometry'
import { aim, band } from '../../kit/ornaments'
import type { Paint } from '../../kit/paint'
import { type FlatPoint, type Point, through, times, valueAlong } from '../../kit/points'
import { sculpt } from '../../kit/sculpt'
import { lathe, sweep } from '../../kit/shapes'
import { matte, on, paired, type Parts, satin } from '../../rig/parts'
import { ANKLE, ELBOW, KNEE } from '../../rig/skeleton'
import { wrap } from './body'

const [, ARM_Y] = BODY_PIVOTS.arm
const LEG_X = 0.12

const FIST = blend(
  0.018,
  box([0.625, ARM_Y, 0], [0.075, 0.066, 0.076], 0.055),
  capsule([0.59, 0.87, 0.06], [0.64, 0.84, 0.085], 0.033),
  ...[-0.048, 0, 0.048].map((z) => capsule([0.68, 0.905, z], [0.675, 0.85, z], 0.03))
)

const OPEN_HAND = blend(
  0.014,
  egg([0.61, ARM_Y, 0], [0.082, 0.052, 0.078]),
  capsule([0.59, 0.88, 0.04], [0.62, 0.865, 0.128], 0.034, 0.029),
  ...[-1, 0, 1].map((finger) =>
    capsule(
      [0.65, ARM_Y, finger * 0.04],
      [0.755 - Math.abs(finger) * 0.018, 0.872, finger * 0.074],
      0.03,
      0.028
    )
  )
)

const BOOT = intersect(
  0.02,
  blend(
    0.07,
    capsule([LEG_X, 0.22, 0], [LEG_X, 0.08, 0], 0.082),
    egg([0.125, 0.06, 0.07], [0.102, 0.095, 0.15])
  ),
  slab(0.02, 0.27)
)
const SOLE = intersect(0.015, (x, _y, z) => BOOT(x, 0.06, z) - 0.01, slab(0, 0.045))

function scaleAbout(shape: BufferGeometry, [x, y, z]: Point, scale: Point): BufferGeometry {
  return shape
    .translate(-x, -y, -z)
    .scale(...scale)
    .translate(x, y, z)
}

/** Radii run from the shoulder to the wrist. */
export function arms(colour: Paint, radii: number[]): Parts {
  // The shoulder is a ball round the pivot, so no edge shows however the arm turns.
  const [radius] = radii
  const shoulder = through([0, -radius], [radius * 0.72, -radius * 0.72])
  const sleeve = times(7, (step): FlatPoint => [valueAlong(radii, step / 6), step * 0.06])
  const arm = aim(lathe([...shoulder, ...sleeve], 10), BODY_PIVOTS.arm, [1, 0, 0])
  return on(ELBOW, paired(matte(colour, arm)))
}

/** Radii run from the hip to the top of the boot. */
export function legs(colour: Paint, radii: number[]): Parts {
  return on(
    KNEE,
    paired(matte(colour, sweep(through([0.09, 0.6, 0], [LEG_X, 0.2, 0]), radii, 6, 10)))
  )
}

/** The left hand is open, to wave and talk with. The right is closed, to hold a weapon. */
export function hands(colour: Paint, size = 1): Parts {
  const [open, fist] = [sculpt(OPEN_HAND, 250), sculpt(FIST, 140, 36)].map((shape) =>
    scaleAbout(shape, [0.58, ARM_Y, 0], [size, size, size])
  )
  return on('hand', satin(colour, open, mirror(fist)))
}

export function boots(colour: Paint, soleColour: Paint, size = 1): Parts {
  const sized = (shape: BufferGeometry): BufferGeometry =>
    scaleAbout(shape, [0.09, 0, 0], [size, 1, size])
  return [
    on(ANKLE, paired(satin(colour, sized(sculpt(BOOT, 146, 36))))),
    on('foot', paired(matte(soleColour, sized(sculpt(SOLE, 64, 36))))),
  ]
}

export function armBand(
  x: number,
  radius: number,
  halfLength: number,
  outerRadius = radius
): BufferGeometry {
  return aim(band(radius, halfLength, outerRadius), [x, ARM_Y, 0], [1, 0, 0])
}

export function legBand(
  y: number,
  radius: number,
  halfLength: number,
  topRadius = radius
): BufferGeometry {
  return band(radius, halfLength, topRadius).translate(LEG_X, y, 0)
}

/** Wear it on the chest: on the arm, it would roll into the armpit when the hand is raised. */
export function shoulderPlate(radius: number): BufferGeometry {
  const dome = wrap(egg([0.05, 0.02, 0], [radius, radius * 0.8, radius]), 0, -0.01, 2)
  return sculpt(dome, 130, 36)
    .rotateZ(-0.6)
    .translate(...BODY_PIVOTS.arm)
}
