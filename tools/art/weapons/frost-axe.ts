import { cushion, gem, rod, rounded, star } from '../kit/ornaments'
import { through } from '../kit/points'
import { orb } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { STEEL } from '../rig/palette'
import { glossy, glowing, paired } from '../rig/parts'
import { grip, halo, whiteHot } from './shared/blade'

const HEAD_Y = 0.74

/** Two fans of glowing ice, held to a pale haft by a snowflake. */
export function blueprint(accent: string): Blueprint {
  const fan = rounded(
    through(
      [0.03, -0.06],
      [0.14, -0.11],
      [0.2, -0.27],
      [0.34, -0.17],
      [0.39, 0],
      [0.34, 0.17],
      [0.2, 0.27],
      [0.14, 0.11],
      [0.03, 0.06]
    ),
    27
  )
  return {
    body: [
      grip('#5048b0'),
      glossy(STEEL, rod([0, 0.15, 0], [0, 0.92, 0], 0.03)),
      glossy('#f8fcff', cushion(star([0, HEAD_Y], 0.14, 6, 0.5), 0.075, 2)),
      glowing(accent, gem([0.055, 0.12, 0.055]).translate(0, 0.98, 0)),
      paired(whiteHot(accent, cushion(fan, 0.04).translate(0, HEAD_Y, 0))),
    ],
    glow: paired(halo(accent, orb(1, 16).scale(0.29, 0.4, 0.18).translate(0.23, HEAD_Y, 0))),
    extras: { tip: [0, 1.1, 0] },
  }
}
