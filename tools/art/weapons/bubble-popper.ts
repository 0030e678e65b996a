import { blend, capsule } from '../kit/fields'
import { bead } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { glossy, glowing } from '../rig/parts'
import { BARREL_Y, HANDLE, onBarrel } from './shared/gun'

/** A tank of suds behind a golden bubble wand, with the next bubble half blown. */
export function blueprint(accent: string): Blueprint {
  const shell = blend(0.04, capsule([0, BARREL_Y, -0.02], [0, BARREL_Y, 0.24], 0.08, 0.045), HANDLE)
  const horn = lathe(through([0.04, 0], [0.055, 0.06], [0.105, 0.11], [0, 0.09]), 12)
  return {
    body: [
      glossy('#b068f0', sculpt(shell, 220)),
      glossy(CREAM, onBarrel(horn, 0.24)),
      glossy(
        GOLD,
        onBarrel(hoop(0.11, 0.018, 14), 0.35),
        hoop(0.062, 0.018, 10).translate(0, 0.195, 0.03)
      ),
      glowing(
        (_position, normal) => mix(accent, '#ffffff', normal.y * 0.8),
        bead([0, 0.27, 0.03], 0.095),
        bead([0, BARREL_Y, 0.39], 0.088),
        bead([0.02, 0.27, 0.47], 0.034)
      ),
    ],
    extras: { tip: [0, BARREL_Y, 0.47] },
  }
}
