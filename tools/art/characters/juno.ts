import { ring } from '../kit/fields'
import { bead, cushion, rod } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe } from '../kit/shapes'
import { decal, oval } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { fleece, TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, mouth } from './shared/face'
import { eyeglass, haircut, nose, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legs } from './shared/limbs'

const JACKET = '#ff86b0'
const SKIN = '#a8643c'
const PLUM = '#8040a0'
const HAIR = fade('#d8ccf8', 1.3, '#ffffff', 1.9)
const BUN_ROOT: Point = [0, 1.68, -0.08]

function hair(accent: string): Parts {
  const curls = haircut(fleece([0, 1.41, -0.04], [0.32, 0.28, 0.3], 44, 0.105))
  return [
    on('head', matte(HAIR, sculpt(curls, 1700, 54))),
    on(
      bending('head', 1.66, 'hair', 1.9),
      matte(HAIR, sculpt(fleece([0, 1.88, -0.08], [0.125, 0.11, 0.125], 14, 0.085), 400)),
      satin(JACKET, hoop(0.175, 0.036, 16).translate(0, 1.765, -0.08)),
      paired(
        glossy(GOLD, rod([-0.28, 1.76, -0.06], [0.38, 2.04, -0.06], 0.008, 0.016)),
        glowing(accent, bead([0.39, 2.045, -0.06], 0.044))
      )
    ),
  ]
}

function rocket(accent: string): Parts {
  const fin = through([0.1, 0.5], [0.3, 0.36], [0.27, 0.56], [0.12, 0.7])
  return moved(
    (part) => part.translate(0, 0, -0.39),
    glossy(CREAM, lathe(through([0.08, 0.45], [0.145, 0.6], [0.155, 0.76], [0.13, 0.9]), 12)),
    glossy(
      '#18c0b8',
      lathe(through([0.135, 0.89], [0.085, 1], [0, 1.08]), 12),
      paired(cushion(fin, 0.03))
    ),
    glowing(accent, bead([0, 0.43, 0], 0.08, [1, 1.7, 1]))
  )
}

function outfit(accent: string): Parts {
  const torso = TORSOS.round
  const collar = ring([0, 0.975, 0.01], 0.18, 0.068, -0.25)
  const buttons = [0.6, 0.7, 0.8].map((y) =>
    decal(torso, oval([0, y], [0.024, 0.024], { corners: 8 }), 0.022)
  )
  return [
    on(WAIST, satin(JACKET, sculpt(wrap(torso, 0.015, 0.53, 2), 280)), glossy(PLUM, buttons)),
    on(
      'hips',
      matte(PLUM, sculpt(wrap(torso, 0, 0, 0.56), 90)),
      matte(CREAM, sculpt(wrap(torso, 0.03, 0.5, 0.56), 130))
    ),
    on('chest', matte(CREAM, sculpt(collar, 240)), rocket(accent)),
    arms(JACKET, [0.09, 0.095, 0.08, 0.078, 0.06]),
    on('fore', paired(matte(CREAM, armBand(0.515, 0.092, 0.035)))),
    hands(SKIN, 0.92),
    legs(PLUM, [0.11, 0.115, 0.105, 0.085]),
    boots(JACKET, CREAM),
  ]
}

/** A round grandmother with knitting needles in her bun and a rocket on her back. */
export function blueprint(accent: string): Blueprint {
  return character(ROUND_FACE, BUN_ROOT, [
    on(
      'head',
      skull(ROUND_FACE, SKIN, '#d05850', 520),
      nose(ROUND_FACE, '#985430', 0.034),
      glossy(
        '#30e0d0',
        paired(eyeglass(ROUND_FACE, 0.112)),
        rod([-0.04, 1.31, 0.375], [0.04, 1.31, 0.375], 0.012)
      ),
      paired(glossy(GOLD, bead([0.355, 1.2, 0.04], 0.04)))
    ),
    eyes(ROUND_FACE, '#d08838', { lashes: true }),
    brows(ROUND_FACE, '#f4f0ff', { slant: -0.006 }),
    mouth(ROUND_FACE, { smile: 0.032, line: '#70102c' }),
    hair(accent),
    outfit(accent),
  ])
}
