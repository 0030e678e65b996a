import { blend, capsule, egg, type Field, grow, intersect, strand } from '../kit/fields'
import { through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { CREAM } from '../rig/palette'
import { glossy, paired, type Parts } from '../rig/parts'
import { cockpit, headlampEye, ship } from './shared/ship'

const ORANGE = '#ff9a22'
const TEAL = '#10b5ac'

const BEAK = capsule([0, 0, 0.3], [0, -0.12, 1.45], 0.3, 0.04)
const HULL = blend(
  0.3,
  egg([0, 0, 0], [0.42, 0.3, 0.8]),
  (x, y, z) => BEAK(x, y * 1.4, z) / 1.2,
  capsule([0, 0.03, -0.3], [0, 0.14, -1.1], 0.28, 0.1)
)

function wing(): Parts {
  const bone = strand(
    through([0.3, 0, -0.35], [1, 0, -0.38], [1.36, 0, 0.05], [1.36, 0, 0.8]),
    [0.45, 0.36, 0.2, 0.07],
    10
  )
  const blade: Field = (x, y, z) => bone(x, (y + 0.06 - x * x * 0.1) * 4, z) * 0.325
  const stripe = intersect(0.01, grow(blade, 0.016), (x, _y, z) =>
    Math.max(0.9 - x, Math.abs(z - 0.12) - 0.09)
  )
  const tailFeather = sweep(
    through([0, 0, 0], [0, 0.3, -0.2], [0, 0.62, -0.62]),
    [0.2, 0.17, 0.01],
    6,
    8
  )
    .scale(0.25, 1, 1)
    .rotateZ(-0.6)
    .translate(0.03, 0.12, -0.85)
  return [glossy(ORANGE, sculpt(blade, 380, 60), tailFeather), glossy(CREAM, sculpt(stripe, 120))]
}

/** The rebels' fighter: a plump swallow with a forked tail. */
export function blueprint(accent: string): Blueprint {
  const beak = intersect(0.02, grow(HULL, 0.02), (_x, _y, z) => 1.02 - z)
  return ship(
    accent,
    {
      engine: { nozzle: [0.6, 0, -0.55], radius: 0.23 },
      engineColour: TEAL,
      gun: [1.36, 0.125, 0.85],
    },
    [
      glossy(CREAM, sculpt(HULL, 600)),
      glossy(ORANGE, sculpt(beak, 120)),
      cockpit([0, 0.29, 0.14], [0.28, 0.28, 0.44], TEAL),
      paired(wing(), headlampEye([0.21, 0.09, 0.76], [0.7, 0.6, 0.45], 0.115, TEAL)),
    ]
  )
}
