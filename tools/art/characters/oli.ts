import { blend, box, strand, symmetric } from '../kit/fields'
import { cushion, rounded, star } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM } from '../rig/palette'
import {
  bright,
  fade,
  glossy,
  glowing,
  matte,
  moved,
  on,
  paired,
  type Parts,
  satin,
} from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, mouth } from './shared/face'
import { ears, HAIR_CAP, headband, lens, nose, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs } from './shared/limbs'
import { scarf } from './shared/scarf'

const SUIT = '#2fa0ff'
const SKIN = '#ffcfa6'
const HAIR = fade('#c04818', 1.25, '#ff9838', 1.95)
const QUIFF_ROOT: Point = [0, 1.65, 0.05]

function hair(accent: string): Parts {
  const quiff = blend(
    0.02,
    strand(
      through([0.08, 1.62, 0.1], [0.02, 1.82, 0.22], [-0.2, 1.93, 0.24], [-0.46, 2.04, 0.14]),
      [0.12, 0.15, 0.11, 0.012],
      10
    ),
    strand(
      through([-0.08, 1.62, 0.05], [-0.26, 1.74, 0.1], [-0.53, 1.8, 0.04]),
      [0.12, 0.11, 0.012]
    ),
    strand(through([0.18, 1.62, 0], [0.15, 1.86, 0.03], [-0.08, 2.1, 0]), [0.12, 0.12, 0.012]),
    strand(
      through([0.05, 1.62, -0.15], [-0.02, 1.8, -0.22], [-0.24, 1.92, -0.3]),
      [0.13, 0.11, 0.012]
    )
  )

  const nape = symmetric(
    strand(through([0.1, 1.34, -0.3], [0.14, 1.2, -0.36], [0.22, 1.15, -0.46]), [0.1, 0.07, 0.012])
  )
  const goggle = moved(
    (part) => part.rotateX(-0.45).rotateY(0.3).translate(0.115, 1.595, 0.305),
    lens(0.1, CREAM, accent)
  )
  return [
    on(
      'head',
      satin(HAIR, sculpt(blend(0.03, HAIR_CAP, nape), 620)),
      matte(SUIT, headband(0.01, 0.04)),
      paired(goggle)
    ),
    on(bending('head', 1.68, 'hair', 2.05), satin(HAIR, sculpt(quiff, 800, 54))),
  ]
}

function flightSuit(accent: string): Parts {
  const torso = TORSOS.slim
  const fin = rounded(through([0.08, 0.72], [0.34, 0.66], [0.56, 0.5], [0.42, 0.8], [0.1, 0.9]), 14)
  return [
    on(
      WAIST,
      matte(SUIT, sculpt(torso, 200)),
      paired(
        matte(
          CREAM,
          stroke(torso, through([0.07, 0.62], [0.085, 0.8], [0.11, 0.94]), [0.02], 0.008, 5)
        )
      )
    ),
    on(
      'hips',
      matte(CREAM, sculpt(wrap(torso, 0.018, 0.565, 0.63), 100)),
      glowing(accent, cushion(star([0, 0.6], 0.07), 0.03, 2).translate(0, 0, 0.14))
    ),
    on(
      'chest',
      glossy(CREAM, sculpt(box([0, 0.78, -0.19], [0.12, 0.15, 0.08], 0.06), 100)),
      paired(glossy(fade(accent, 0.55, '#f04a48', 0.75), cushion(fin, 0.03).translate(0, 0, -0.22)))
    ),
    arms(SUIT, [0.068, 0.068, 0.056, 0.058, 0.05]),
    on('fore', paired(matte(CREAM, armBand(0.52, 0.072, 0.03)))),
    hands('#f04a48', 0.92),
    legs(SUIT, [0.072, 0.08, 0.066, 0.06]),
    on('shin', paired(matte(CREAM, legBand(0.26, 0.09, 0.028, 0.1)))),
    boots('#f04a48', CREAM),
  ]
}

/** A lanky pilot with a windswept quiff, and a plaster from his last landing. */
export function blueprint(accent: string): Blueprint {
  const plaster = [1, -1].map((tilt) =>
    stroke(
      ROUND_FACE.surface,
      through([0.17, 1.165 - tilt * 0.022], [0.235, 1.165 + tilt * 0.022]),
      [0.012],
      0.008,
      2
    )
  )
  return character(ROUND_FACE, QUIFF_ROOT, [
    on(
      'head',
      skull(ROUND_FACE, SKIN, '#ff9480'),
      nose(ROUND_FACE, '#ffae88'),
      ears(SKIN),
      bright('#fffaf0', plaster)
    ),
    eyes(ROUND_FACE, '#58c850'),
    brows(ROUND_FACE, '#a85818', { thickness: 0.02, slant: 0.006 }),
    mouth(ROUND_FACE, { width: 0.11, smile: 0.04 }),
    hair(accent),
    scarf('#fffaf0', -1.3),
    flightSuit(accent),
  ])
}
