import { blend, egg } from '../kit/fields'
import { cushion, rod, rounded, star } from '../kit/ornaments'
import { through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { orb, sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { CREAM } from '../rig/palette'
import { fade, glossy, glowing, moved, paired, type Parts } from '../rig/parts'
import { cockpit, headlampEye, level, ship } from './shared/ship'

const AMBER = fade('#ff9c20', -0.25, '#ffd860', 0.25)
const SUNRISE = '#ff6a48'

function wing(z: number, sweepBack: number, rise: number): Parts {
  const outline = rounded(
    through([0, -0.04], [0.7, -0.2], [1.25, -0.14], [1.34, 0.06], [0.8, 0.16], [0, 0.05]),
    18
  )
  return moved(
    (part) => level(part).rotateY(sweepBack).rotateZ(rise).translate(0.18, 0.14, z),
    glossy(fade('#48d8e0', 0.1, '#f4ffff', 1.1, 'x'), cushion(outline, 0.03)),
    glossy(
      SUNRISE,
      sweep(through([0, 0.05, 0], [0.8, 0.165, 0], [1.34, 0.07, 0]), [0.05, 0.035, 0.02], 7, 5)
    )
  )
}

/** The dawn knight's scout: a golden dragonfly with four glassy wings. */
export function blueprint(accent: string): Blueprint {
  const body = blend(
    0.08,
    egg([0, 0, 0.35], [0.31, 0.29, 0.5]),
    egg([0, 0.02, 1], [0.32, 0.24, 0.26])
  )
  const tail = times(5, (segment) =>
    glossy(
      segment % 2 ? AMBER : SUNRISE,
      orb(0.19 - segment * 0.022, 10)
        .rotateX(Math.PI / 2)
        .scale(1, 1, 1.4)
        .translate(0, segment ** 2 * 0.014, -0.24 - segment * 0.26)
    )
  )
  return ship(
    accent,
    {
      engine: { nozzle: [0.36, -0.17, -0.1], radius: 0.16 },
      engineColour: CREAM,
      gun: [0.36, -0.17, 0.98],
    },
    [
      glossy(AMBER, sculpt(body, 440)),
      tail,
      glowing(
        accent,
        cushion(star([0, 0], 0.22, 8, 0.6), 0.06, 2)
          .rotateY(Math.PI / 2)
          .translate(0, 0.32, -1.48)
      ),
      cockpit([0, 0.23, 0.42], [0.19, 0.23, 0.29], SUNRISE),
      paired(
        wing(0.5, -0.25, 0.22),
        wing(0.15, 0.35, 0.02),
        glossy(SUNRISE, rod([0.36, -0.17, 0.4], [0.36, -0.17, 0.92], 0.04)),
        headlampEye([0.19, 0.12, 1.16], [0.55, 0.4, 0.75], 0.165)
      ),
    ]
  )
}
