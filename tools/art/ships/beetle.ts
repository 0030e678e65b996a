import { blend, capsule, egg, intersect, strand, symmetric } from '../kit/fields'
import { aim, cushion, rounded, star } from '../kit/ornaments'
import { through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { fade, glossy, moved, paired, type Parts } from '../rig/parts'
import { cockpit, headlampEye, level, ship } from './shared/ship'

const SHELL = fade('#8444ec', -0.1, '#c088ff', 0.6)
const ROSE = '#ff5aa5'

function wingCase(): Parts {
  const dome = intersect(0.04, egg([0, 0, -0.3], [0.78, 0.56, 0.9]), (x, y) =>
    Math.max(0.01 - x, -0.02 - y)
  )
  const stars = through([0.4, 0.48, -0.15], [0.62, 0.29, -0.6], [0.27, 0.42, -0.85]).map(
    ([x, y, z]) =>
      aim(
        level(cushion(star([0, 0], 0.15), 0.05, 2)),
        [x, y, z],
        [x / 0.6, y / 0.31, (z + 0.3) / 0.81]
      )
  )
  return moved(
    (part) => part.rotateZ(0.16).rotateY(-0.14).translate(0.1, 0, 0),
    glossy(SHELL, sculpt(dome, 340)),
    glossy(GOLD, stars)
  )
}

function limbs(): Parts {
  const wing = rounded(
    through([0.4, -0.4], [1.1, -0.85], [1.5, -0.75], [1.2, -0.2], [0.5, 0.15]),
    14
  )
  const pincer = through(
    [0.35, -0.12, 0.45],
    [0.8, -0.15, 0.65],
    [0.82, -0.15, 1],
    [0.66, -0.15, 1.25]
  )
  return [
    glossy(
      fade(ROSE, 0.7, '#ffd0e8', 1.5, 'x'),
      level(cushion(wing, 0.035)).rotateZ(0.12).translate(0, -0.06, 0)
    ),
    glossy(GOLD, sweep(pincer, [0.08, 0.1, 0.08, 0.04], 12, 6)),
  ]
}

/** Morva's barge: a horned beetle with stars on its wing cases. */
export function blueprint(accent: string): Blueprint {
  const horn = blend(
    0.06,
    strand(through([0, -0.02, 0.95], [0, 0.14, 1.3], [0, 0.52, 1.38]), [0.16, 0.1, 0.06]),
    symmetric(capsule([0, 0.5, 1.38], [0.17, 0.72, 1.3], 0.06, 0.03))
  )
  const body = blend(
    0.1,
    egg([0, -0.04, -0.25], [0.62, 0.36, 0.85]),
    egg([0, 0, 0.62], [0.46, 0.34, 0.46])
  )
  return ship(
    accent,
    {
      engine: { nozzle: [0.32, -0.14, -1.3], radius: 0.21 },
      engineColour: GOLD,
      gun: [0.65, -0.15, 1.3],
    },
    [
      glossy(ROSE, sculpt(body, 400)),
      glossy(GOLD, sculpt(horn, 200)),
      cockpit([0, 0.28, 0.56], [0.22, 0.24, 0.25], GOLD),
      paired(
        wingCase(),
        limbs(),
        headlampEye([0.28, 0.11, 0.94], [0.65, 0.35, 0.7], 0.13, '#8444ec')
      ),
    ]
  )
}
