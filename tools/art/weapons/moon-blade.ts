import { gem } from '../kit/ornaments'
import { through } from '../kit/points'
import { sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { glossy, glowing } from '../rig/parts'
import { bladeWeapon, grip } from './shared/blade'

/** A curved sliver of moonlight on a crescent guard. */
export function blueprint(accent: string): Blueprint {
  const crescent = through(
    [-0.16, 0.27, 0],
    [-0.1, 0.16, 0],
    [0, 0.13, 0],
    [0.1, 0.16, 0],
    [0.16, 0.27, 0]
  )
  return bladeWeapon(
    accent,
    { widths: [0.025, 0.045, 0.07, 0.095, 0], lean: (along) => 0.24 * along ** 2 },
    [
      grip('#7c40e0'),
      glossy(GOLD, sweep(crescent, [0.003, 0.035, 0.04, 0.035, 0.003], 12, 6)),
      glowing(accent, gem([0.035, 0.045, 0.075]).translate(0, 0.135, 0)),
    ]
  )
}
