import { blend, capsule, egg } from '../kit/fields'
import { bead } from '../kit/ornaments'
import { through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { lathe } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { CREAM } from '../rig/palette'
import { fade, glossy, glowing, satin } from '../rig/parts'
import { BARREL_Y, HANDLE, onBarrel } from './shared/gun'

/** A whelk's shell that fires pearls, with a sprig of coral for a sight. */
export function blueprint(accent: string): Blueprint {
  const whorls = blend(
    0.012,
    ...times(5, (whorl) => {
      const radius = 0.035 + whorl * 0.02
      return egg(
        [0, BARREL_Y, -0.14 + whorl * (0.05 + whorl * 0.009)],
        [radius, radius, radius * 0.75]
      )
    })
  )
  const lip = lathe(through([0.09, 0], [0.11, 0.07], [0.165, 0.13], [0.15, 0.145], [0, 0.07]), 14)
  const sprig = blend(
    0.015,
    capsule([0, 0.2, 0.12], [0, 0.36, 0.1], 0.024, 0.02),
    capsule([0, 0.26, 0.12], [0.02, 0.33, 0.2], 0.02),
    capsule([0, 0.25, 0.11], [-0.02, 0.31, 0.02], 0.02)
  )
  return {
    body: [
      glossy(fade('#18b8b8', -0.15, '#90f4e0', 0.25, 'z'), sculpt(whorls, 420)),
      glossy(CREAM, onBarrel(lip, 0.24)),
      satin('#ff7860', sculpt(sprig, 150), sculpt(HANDLE, 60)),
      glowing(fade(accent, BARREL_Y, '#ffffff', BARREL_Y + 0.1), bead([0, BARREL_Y, 0.38], 0.075)),
    ],
    extras: { tip: [0, BARREL_Y, 0.46] },
  }
}
