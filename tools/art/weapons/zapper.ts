import { blend, egg } from '../kit/fields'
import { bead, cushion, rod, rounded } from '../kit/ornaments'
import { through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, NAVY } from '../rig/palette'
import { glossy, glowing, matte } from '../rig/parts'
import { BARREL_Y, HANDLE, onBarrel } from './shared/gun'

const RED = '#ff5a44'

/** A plump ray gun with a fin and two coils. */
export function blueprint(accent: string): Blueprint {
  const shell = blend(0.03, egg([0, BARREL_Y, 0.08], [0.08, 0.09, 0.18]), HANDLE)
  const fin = rounded(through([-0.16, 0.18], [0.03, 0.17], [0.1, 0.29], [-0.04, 0.26]), 10)
  return {
    body: [
      glossy(CREAM, sculpt(shell, 260)),
      matte(NAVY, rod([0, BARREL_Y, 0.2], [0, BARREL_Y, 0.4], 0.03, 0.025)),
      glossy(
        RED,
        onBarrel(hoop(0.064, 0.018, 12), 0.27),
        onBarrel(hoop(0.05, 0.018, 12), 0.33),
        cushion(fin, 0.018).rotateY(Math.PI / 2)
      ),
      glowing(
        accent,
        bead([0, BARREL_Y, 0.41], 0.048),
        bead([0, BARREL_Y, 0.08], 0.04, [2.2, 0.8, 2])
      ),
    ],
    extras: { tip: [0, BARREL_Y, 0.45] },
  }
}
