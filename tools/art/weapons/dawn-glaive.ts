import { bead, cushion, gem, rod, star } from '../kit/ornaments'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { glossy, satin } from '../rig/parts'
import { bladeWeapon } from './shared/blade'

const SUN_Y = 0.58

/** A long staff with a sun at its head, and a first ray of light for a blade. */
export function blueprint(accent: string): Blueprint {
  return bladeWeapon(accent, { widths: [0.03, 0.13, 0.1, 0.055, 0], base: 0.68, length: 0.62 }, [
    satin(CREAM, rod([0, -0.32, 0], [0, SUN_Y, 0], 0.028)),
    glossy(
      GOLD,
      cushion(star([0, SUN_Y], 0.18, 8, 0.58), 0.04),
      gem([0.05, 0.08, 0.05]).translate(0, -0.35, 0),
      bead([0, 0.16, 0], 0.042)
    ),
    glossy('#ff6a48', bead([0, SUN_Y, 0], 0.075, [1, 1, 0.8])),
  ])
}
