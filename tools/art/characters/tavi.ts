import { blend, box, capsule, grow, strand, subtract, symmetric } from '../kit/fields'
import { aim, band, bead, rod } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop } from '../kit/shapes'
import { decal, oval } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD, LEATHER } from '../rig/palette'
import { fade, glossy, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, mouth } from './shared/face'
import { HAIR_CAP, nose, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs } from './shared/limbs'
import { scarf } from './shared/scarf'

const JACKET = '#ffb422'
const TROUSERS = '#2c8cc4'
const HAIR = fade('#8c2448', 1.25, '#e85046', 1.85)
const HAIR_TIE: Point = [0.05, 1.77, -0.17]

function hair(accent: string): Parts {
  const fringe = blend(
    0.025,
    HAIR_CAP,
    strand(
      through([0.12, 1.66, 0.2], [-0.04, 1.59, 0.3], [-0.22, 1.48, 0.28]),
      [0.08, 0.078, 0.012]
    ),
    strand(
      through([-0.1, 1.65, 0.17], [-0.28, 1.54, 0.2], [-0.4, 1.43, 0.14]),
      [0.08, 0.075, 0.012]
    ),
    strand(
      through([0.13, 1.64, 0.2], [0.25, 1.55, 0.23], [0.33, 1.42, 0.18]),
      [0.07, 0.068, 0.012]
    ),
    symmetric(
      strand(
        through([0.2, 1.22, -0.24], [0.17, 1.45, -0.32], [0.04, 1.68, -0.2]),
        [0.03, 0.075, 0.05]
      )
    ),
    symmetric(
      strand(
        through([0.32, 1.48, 0.08], [0.335, 1.36, 0.11], [0.32, 1.24, 0.135]),
        [0.055, 0.042, 0.012]
      )
    )
  )
  const tail = through(
    [0.04, 1.68, -0.14],
    [0.09, 1.88, -0.27],
    [0.22, 1.83, -0.48],
    [0.3, 1.58, -0.56],
    [0.42, 1.42, -0.62]
  )
  const ponytail = blend(
    0.012,
    strand(tail, [0.05, 0.09, 0.125, 0.085, 0.012], 14),
    strand(
      through(
        [0.05, 1.74, -0.17],
        [0.16, 1.94, -0.22],
        [0.44, 1.92, -0.3],
        [0.57, 1.6, -0.36],
        [0.7, 1.4, -0.38]
      ),
      [0.05, 0.085, 0.125, 0.1, 0.014],
      10
    )
  )
  return [
    on(
      'head',
      satin(HAIR, sculpt(fringe, 900, 60)),
      glossy(accent, aim(hoop(0.085, 0.036, 12), HAIR_TIE, [0.2, 0.9, -0.4]))
    ),
    on('hair', satin(HAIR, sculpt(ponytail, 540, 56))),
  ]
}

function headset(accent: string): Parts {
  return [
    paired(
      glossy(CREAM, aim(band(0.1, 0.035, 0.085), [0.365, 1.27, 0], [1, 0, 0])),
      glowing(accent, bead([0.398, 1.27, 0], 0.055, [0.4, 1, 1]))
    ),
    matte(CREAM, rod([-0.385, 1.33, -0.03], [-0.44, 1.6, -0.12], 0.016, 0.008)),
    glowing(accent, bead([-0.44, 1.61, -0.12], 0.028)),
  ]
}

function outfit(accent: string): Parts {
  const torso = TORSOS.child
  const jacket = subtract(
    0.02,
    wrap(torso, 0.028, 0.655, 2),
    box([0, 0.75, 0.2], [0.06, 0.3, 0.14], 0.02)
  )
  const badge = oval([0.135, 0.79], [0.032, 0.04], { corners: 4 })
  return [
    on(
      WAIST,
      matte(CREAM, sculpt(wrap(torso, 0, 0.58, 2), 130)),
      matte(JACKET, sculpt(jacket, 300))
    ),
    on(
      'hips',
      matte(TROUSERS, sculpt(wrap(torso, 0, 0, 0.6), 90)),
      matte('#6a342c', sculpt(wrap(torso, 0.018, 0.555, 0.625), 130)),
      glossy(GOLD, sculpt(box([0, 0.59, 0.168], [0.052, 0.044, 0.02], 0.018), 60)),
      matte(LEATHER, sculpt(box([0.2, 0.54, 0.07], [0.045, 0.06, 0.055], 0.03), 70))
    ),
    on(
      'chest',
      glowing(accent, decal(grow(torso, 0.028), badge, 0.006)),
      paired(
        glossy(CREAM, sculpt(capsule([0.08, 0.85, -0.22], [0.08, 0.7, -0.22], 0.08), 90)),
        glowing(accent, bead([0.08, 0.625, -0.22], 0.058, [1, 0.7, 1]))
      )
    ),
    arms(JACKET, [0.085, 0.092, 0.076, 0.08, 0.06]),
    on('fore', paired(matte(CREAM, armBand(0.515, 0.092, 0.035)))),
    hands('#b8643f'),
    legs(TROUSERS, [0.095, 0.105, 0.098, 0.07]),
    on('shin', paired(matte(JACKET, legBand(0.25, 0.096, 0.032, 0.108)))),
    boots(LEATHER, CREAM),
  ]
}

/** A girl with a high ponytail, a headset and a jet pack. */
export function blueprint(accent: string): Blueprint {
  return character(ROUND_FACE, HAIR_TIE, [
    on(
      'head',
      skull(ROUND_FACE, '#f0a878', '#f0705f'),
      nose(ROUND_FACE, '#e58a62'),
      headset(accent)
    ),
    eyes(ROUND_FACE, '#2fc4b0', { lashes: true }),
    brows(ROUND_FACE, '#5c1830'),
    mouth(ROUND_FACE),
    hair(accent),
    scarf('#10b5ac'),
    outfit(accent),
  ])
}
