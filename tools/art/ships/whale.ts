import { blend, box, grow, intersect, strand } from '../kit/fields'
import { aim, cushion, rounded } from '../kit/ornaments'
import { through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { lathe, sweep } from '../kit/shapes'
import { stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD, NAVY } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, paired, type Parts } from '../rig/parts'
import { cockpit, headlampEye, level, ship } from './shared/ship'

const BLUE = fade('#2888f0', -0.2, '#68c8ff', 0.6)
const CORAL = '#ff7890'

const HULL = blend(
  0.3,
  box([0, 0, 0.5], [0.58, 0.48, 0.75], 0.46),
  strand(through([0, 0, 0], [0, 0, -0.7], [0, 0.36, -1.2]), [0.42, 0.25, 0.09])
)

function fins(): Parts {
  const flipper = rounded(
    through([0.4, 0.15], [0.95, -0.05], [1.35, -0.05], [1.05, 0.45], [0.45, 0.7]),
    14
  )
  const fluke = rounded(
    through([-0.03, -0.15], [0.35, -0.36], [0.68, -0.42], [0.45, 0], [0, 0.14]),
    14
  )
  return glossy(
    BLUE,
    level(cushion(flipper, 0.07)).rotateZ(-0.1).translate(0, -0.08, 0),
    level(cushion(fluke, 0.06)).rotateX(0.45).translate(0, 0.4, -1.22)
  )
}

function spout(accent: string): Parts {
  const jet = sweep(
    through([0, 0.42, -0.08], [0.05, 0.8, -0.12], [0.2, 0.96, -0.16], [0.36, 0.84, -0.2]),
    [0.03, 0.04, 0.06, 0.07, 0.005],
    9,
    6
  )
  return glowing(fade(accent, 0.6, '#ffffff', 1), jet)
}

/** A smiling whale of a freighter, with a spout of frozen light. */
export function blueprint(accent: string): Blueprint {
  const belly = intersect(
    0.02,
    grow(HULL, 0.032),
    (x, y, z) => y + 0.17 - x * x * 0.25 + Math.max(0, 0.4 - z) * 0.12
  )
  const smile = stroke(
    grow(HULL, 0.032),
    through([-0.42, -0.09], [-0.24, -0.165], [0, -0.18], [0.24, -0.165], [0.42, -0.09]),
    [0.01, 0.03, 0.01],
    0.012,
    14
  )
  const portholes = [0.72, 0.48, 0.24].map((z) =>
    moved(
      (part) => aim(part, [0.572, 0.17, z], [1, 0.3, 0]),
      glossy(GOLD, lathe(through([0.095, -0.03], [0.085, 0.035], [0.06, 0.02]), 10)),
      glowing(accent, lathe(through([0.065, 0.02], [0, 0.04]), 10))
    )
  )
  return ship(
    accent,
    {
      engine: { nozzle: [0.82, -0.3, -0.1], radius: 0.19 },
      engineColour: CORAL,
      gun: [1.28, -0.21, 0.22],
    },
    [
      glossy(BLUE, sculpt(HULL, 640)),
      glossy(CREAM, sculpt(belly, 420)),
      matte(NAVY, smile),
      cockpit([0, 0.46, 0.5], [0.27, 0.26, 0.34], CORAL),
      paired(
        fins(),
        spout(accent),
        portholes,
        headlampEye([0.39, 0.11, 1.15], [0.6, 0.2, 0.78], 0.135)
      ),
    ]
  )
}
