import { blend, egg, ring } from '../../kit/fields'
import type { Paint } from '../../kit/paint'
import { through } from '../../kit/points'
import { sculpt } from '../../kit/sculpt'
import { sweep } from '../../kit/shapes'
import { matte, on, type Parts } from '../../rig/parts'
import { bending } from '../../rig/skeleton'

const KNOT = blend(
  0.03,
  ring([0, 0.985, 0.01], 0.145, 0.058, -0.15),
  egg([0, 0.91, 0.15], [0.1, 0.075, 0.04])
)
/** The tails already stream level, so the cape's whole lift would drive them through the head. */
const HALF_LIFTED = bending('chest', 0, 'cape', 2.5)
const TAILS = [
  through([0, 0, 0], [0.1, -0.1, -0.16], [0.24, 0.1, -0.34], [0.42, -0.05, -0.52]),
  through([0, 0, 0], [0.18, -0.4, -0.16], [0.3, -0.4, -0.26], [0.4, -0.65, -0.36]),
]

/** `drift` is how far the tails blow to the left; below 0 they blow to the right. */
export function scarf(colour: Paint, drift = 1): Parts {
  const tails = TAILS.map((path) =>
    sweep(
      path.map(([x, y, z]) => [x * drift, y, z]),
      [0.03, 0.07, 0.085, 0.004],
      9,
      6
    )
      .scale(1, 0.5, 1)
      .translate(0, 0.97, -0.16)
  )
  return [on('chest', matte(colour, sculpt(KNOT, 200))), on(HALF_LIFTED, matte(colour, tails))]
}
