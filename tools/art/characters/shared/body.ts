import { ball, blend, egg, type Field, grow, intersect, slab } from '../../kit/fields'
import { GOLDEN_ANGLE, type Point, times, vector } from '../../kit/points'

export const TORSOS = {
  child: blend(0.1, egg([0, 0.82, 0], [0.205, 0.18, 0.155]), egg([0, 0.6, 0], [0.2, 0.14, 0.15])),
  slim: blend(0.1, egg([0, 0.86, 0], [0.185, 0.16, 0.13]), egg([0, 0.6, 0], [0.155, 0.14, 0.115])),
  round: blend(
    0.1,
    egg([0, 0.84, 0], [0.21, 0.17, 0.17]),
    egg([0, 0.64, 0.02], [0.29, 0.24, 0.27])
  ),
  broad: blend(0.1, egg([0, 0.8, 0.01], [0.32, 0.25, 0.27]), egg([0, 0.58, 0], [0.24, 0.15, 0.2])),
} satisfies Record<string, Field>

/** A slice of the inflated body always fits it: a belt, a jacket, a stripe. */
export function wrap(body: Field, margin: number, bottom: number, top: number): Field {
  return intersect(0.015, grow(body, margin), slab(bottom, top))
}

/** Overlapping balls: wool, fur or a cloud of hair. */
export function fluff(centres: Point[], radius: number): Field {
  return blend(radius * 0.25, ...centres.map((centre) => ball(centre, radius)))
}

/** Tufts spread evenly over an egg. */
export function fleece(centre: Point, halfSize: Point, tufts: number, tuftRadius: number): Field {
  const centres = times(tufts, (tuft): Point => {
    const height = 1 - (2 * tuft + 1) / tufts
    const direction = vector([0, 0]).setFromSphericalCoords(
      1,
      Math.acos(height),
      tuft * GOLDEN_ANGLE
    )
    return direction.multiply(vector(halfSize)).add(vector(centre)).toArray()
  })
  return blend(0.02, egg(centre, halfSize), fluff(centres, tuftRadius))
}
