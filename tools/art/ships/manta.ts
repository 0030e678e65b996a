import { blend, egg, type Field, strand, symmetric } from '../kit/fields'
import { aim, cushion, star } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { orb, sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { glossy, glowing, paired } from '../rig/parts'
import { cockpit, headlampEye, ship } from './shared/ship'

const MAGENTA = '#e8389c'
const MINT = '#68f0c0'

const FLAT_WING = symmetric(
  strand(
    through([0, 0, 0.1], [0.7, 0, 0], [1.2, 0, -0.25], [1.48, 0, -0.6]),
    [0.85, 0.55, 0.28, 0.1],
    10
  )
)
const WINGS: Field = (x, y, z) =>
  FLAT_WING(x, (y - wingHeight(x)) * (4.5 - Math.min(1.6, Math.abs(x)) ** 2), z) * 0.28
const HULL = blend(0.15, WINGS, egg([0, 0, 0.25], [0.48, 0.25, 0.8]))

function wingHeight(x: number): number {
  return Math.abs(x) ** 3 * 0.13
}

/** The magician's glider: a manta ray with a star on the end of its tail, like a wand. */
export function blueprint(accent: string): Blueprint {
  const horn = sweep(
    through([0.28, 0, 0.75], [0.42, -0.02, 1.1], [0.3, -0.04, 1.38]),
    [0.13, 0.1, 0.04],
    7,
    8
  )
  const leadingEdge = through(
    [0.36, 0.84],
    [0.72, 0.62],
    [1.08, 0.38],
    [1.42, -0.09],
    [1.57, -0.6]
  ).map(([x, z]): Point => [x, wingHeight(x), z])
  const tail = sweep(
    through([0, 0.04, -0.5], [0, 0.08, -1.05], [0, 0.42, -1.45]),
    [0.12, 0.05, 0.025],
    8,
    6
  )
  const spots = through([0.55, 0.15, 0.1], [0.82, 0.17, -0.02], [1.06, 0.225, -0.17]).map(
    (centre, index) =>
      aim(orb(0.11 - index * 0.018, 10).scale(1, 0.4, 1), centre, [-index * 0.14, 1, 0])
  )
  return ship(
    accent,
    {
      engine: { nozzle: [0.4, -0.08, -0.95], radius: 0.17 },
      engineColour: MINT,
      gun: [0.29, -0.04, 1.42],
    },
    [
      glossy(({ x }) => mix(MAGENTA, '#9c68ff', Math.abs(x) - 0.4), sculpt(HULL, 900, 64)),
      glossy(MAGENTA, tail),
      glowing(accent, cushion(star([0, 0.52], 0.2), 0.06, 2).translate(0, 0, -1.48), paired(spots)),
      cockpit([0, 0.23, 0.15], [0.24, 0.24, 0.36], GOLD),
      paired(
        glossy(MINT, horn),
        glossy(GOLD, sweep(leadingEdge, [0.06, 0.055, 0.04, 0.02], 12, 6)),
        headlampEye([0.21, 0.17, 0.78], [0.3, 0.75, 0.6], 0.125, '#7c48e0')
      ),
    ]
  )
}
