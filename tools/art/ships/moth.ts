import type { BufferGeometry } from 'three'
import { ball, blend, capsule } from '../kit/fields'
import { aim, cushion, rounded } from '../kit/ornaments'
import { mix, type Paint } from '../kit/paint'
import { type FlatPoint, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { oval } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, paired, type Parts, satin } from '../rig/parts'
import { cockpit, headlampEye, level, ship } from './shared/ship'

const PLUM = '#7850b8'

function wing(
  outline: FlatPoint[],
  colour: Paint,
  spot: FlatPoint,
  spotRadius: number,
  accent: string
): Parts {
  const disc = (radius: number, depth: number): BufferGeometry =>
    cushion(oval(spot, [radius, radius], { corners: 12 }), depth, 3)
  return moved(
    level,
    glossy(colour, cushion(rounded(outline, 22), 0.045)),
    glossy(PLUM, disc(spotRadius, 0.095)),
    glowing(mix(accent, '#fff090', 0.6), disc(spotRadius * 0.55, 0.125))
  )
}

function feeler(): Parts {
  const plume = rounded(through([0, 0], [0.12, 0.45], [0, 0.75], [-0.12, 0.45]), 10)
  return glossy(GOLD, aim(cushion(plume, 0.025), [0.1, 0.2, 0.9], [0.45, 0.9, 0.25]))
}

/** The baron's fighter: a furry moth, drawn to anything that burns. */
export function blueprint(accent: string): Blueprint {
  const body = blend(0.08, capsule([0, 0, 0.2], [0, 0, -0.75], 0.33, 0.2), ball([0, 0, 0.82], 0.29))
  const ruff = blend(
    0.03,
    ...oval([0, 0], [0.27, 0.27], { corners: 9 }).map(([x, y]) => ball([x, y, 0.52], 0.14))
  )
  const forewing = through(
    [0.2, -0.1],
    [0.95, -0.2],
    [1.45, 0.15],
    [1.5, 0.75],
    [0.8, 0.65],
    [0.2, 0.35]
  )
  const hindwing = through(
    [0.15, -0.45],
    [0.55, -0.95],
    [0.95, -1.4],
    [1.08, -0.7],
    [0.85, -0.2],
    [0.2, -0.05]
  )
  return ship(
    accent,
    {
      engine: { nozzle: [0, 0, -1.25], radius: 0.26 },
      engineColour: GOLD,
      gun: [1.42, 0.36, 0.82],
    },
    [
      satin(PLUM, sculpt(body, 360)),
      matte(CREAM, sculpt(ruff, 560)),
      cockpit([0, 0.26, 0.02], [0.21, 0.25, 0.33], GOLD),
      paired(
        moved(
          (part) => part.rotateZ(0.25),
          wing(forewing, fade('#f04820', 0.3, '#ffc040', 1.5, 'x'), [1.02, 0.28], 0.25, accent)
        ),
        moved(
          (part) => part.rotateZ(-0.05),
          wing(hindwing, fade('#ffb040', -1.3, '#f04820', -0.3, 'z'), [0.72, -0.62], 0.17, accent)
        ),
        feeler(),
        headlampEye([0.17, 0.07, 1.03], [0.6, 0.25, 0.75], 0.125, '#f04820')
      ),
    ]
  )
}
