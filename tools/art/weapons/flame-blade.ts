import { TAU } from '@modules/math/scalar'
import { through } from '../kit/points'
import { lathe, sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { glossy, paired } from '../rig/parts'
import { bladeWeapon, grip } from './shared/blade'

/** A flickering tongue of fire, rising from a little brazier. */
export function blueprint(accent: string): Blueprint {
  const lick = through([0.03, 0.14, 0], [0.14, 0.17, 0], [0.15, 0.27, 0], [0.21, 0.36, 0])
  const lean = (along: number): number => Math.sin(along * TAU * 1.5) * 0.075 * along
  return bladeWeapon(accent, { widths: [0.04, 0.115, 0.095, 0.075, 0.05, 0], lean }, [
    grip('#5c4c94'),
    glossy('#f05a1c', lathe(through([0.035, 0.09], [0.08, 0.13], [0.09, 0.19], [0, 0.19]), 10)),
    paired(glossy(GOLD, sweep(lick, [0.035, 0.04, 0.025, 0.003], 8, 6))),
  ])
}
