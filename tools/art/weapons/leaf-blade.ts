import { aim, cushion, rounded } from '../kit/ornaments'
import { through } from '../kit/points'
import { hoop } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { glossy, paired } from '../rig/parts'
import { bladeWeapon, grip } from './shared/blade'

/** A leaf of light, growing through a golden ring between two small leaves. */
export function blueprint(accent: string): Blueprint {
  const leaf = rounded(through([0.03, 0.13], [0.14, 0.1], [0.23, 0.19], [0.12, 0.19]), 8)
  return bladeWeapon(accent, { widths: [0.025, 0.065, 0.095, 0.072, 0] }, [
    grip('#1f6f76'),
    glossy(GOLD, aim(hoop(0.1, 0.022, 16), [0, 0.2, 0], [0, 0, 1])),
    paired(glossy('#4fd878', cushion(leaf, 0.022))),
  ])
}
