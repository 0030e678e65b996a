import { blend, grow } from '../kit/fields'
import { band, bead, cushion, gem, star } from '../kit/ornaments'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { decal } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { GOLD, STEEL } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { WAIST } from '../rig/skeleton'
import { fleece, TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { cape, skirt } from './shared/cloth'
import { brows, eyes, mouth } from './shared/face'
import { ears, HAIR_CAP, haircut, headband, nose, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const PLATE = fade('#ffb028', 0.2, '#ffd860', 1.6)
const TABARD = '#fffaf0'
const SUNRISE = '#ff6a48'
const SKIN = '#985834'
const HAIR = fade('#442440', 1.3, '#784460', 1.8)
const CURLS = haircut(
  blend(0.02, HAIR_CAP, fleece([0, 1.41, -0.05], [0.325, 0.325, 0.32], 60, 0.085))
)
const CREST_CENTRE: Point = [0, 1.42, -0.1]

/** Seven rays fan out behind his head like the rising sun. */
function sunCrest(): Parts {
  return times(7, (ray) => {
    const reach = ray % 2 ? 0.72 : 0.6
    const outline = through([0, 0.26], [0.095, 0.42], [0, reach], [-0.095, 0.42])
    const painted =
      ray % 2 ? glossy(GOLD, cushion(outline, 0.05)) : glossy(SUNRISE, cushion(outline, 0.04))
    return moved((part) => part.rotateZ((ray - 3) * 0.46).translate(...CREST_CENTRE), painted)
  })
}

function armour(accent: string): Parts {
  const torso = grow(TORSOS.child, 0.015)
  return [
    on(
      WAIST,
      satin(TABARD, sculpt(torso, 240)),
      matte(SUNRISE, decal(torso, star([0, 0.8], 0.125, 8, 0.6), 0.008, 2)),
      glowing(accent, bead([0, 0.8, 0.17], 0.055, [1, 1, 0.5]))
    ),
    on('chest', glossy(PLATE, band(0.17, 0.035, 0.15).translate(0, 0.985, 0))),
    on('hips', matte(SUNRISE, sculpt(wrap(torso, 0.02, 0.57, 0.64), 120))),
    skirt({ length: 0.2, flare: 0.07, waist: 0.21, parting: 0.2 }, TABARD, PLATE),
    cape({ length: 0.66, flare: 0.26 }, fade('#ffb040', 0.3, SUNRISE, 0.9), SUNRISE),
    arms(STEEL, [0.075, 0.075, 0.068, 0.06]),
    on('chest', paired(glossy(PLATE, shoulderPlate(0.145)))),
    on('fore', paired(glossy(PLATE, armBand(0.495, 0.08, 0.06, 0.102)))),
    hands(TABARD),
    legs(STEEL, [0.09, 0.092, 0.085, 0.07]),
    on('shin', paired(glossy(PLATE, legBand(0.27, 0.092, 0.04, 0.11)))),
    boots(PLATE, SUNRISE),
  ]
}

/** A boy knight in gold and white, who wears the sunrise for a crest. */
export function blueprint(accent: string): Blueprint {
  return character(ROUND_FACE, CREST_CENTRE, [
    on(
      'head',
      skull(ROUND_FACE, SKIN, '#c05840'),
      nose(ROUND_FACE, '#884828', 0.033),
      ears(SKIN),
      matte(HAIR, sculpt(CURLS, 1350, 56)),
      glossy(PLATE, headband(0.035, 0.034)),
      glowing(accent, gem([0.05, 0.07, 0.035]).translate(0, 1.57, 0.35))
    ),
    eyes(ROUND_FACE, '#e09830'),
    brows(ROUND_FACE, '#241028', { thickness: 0.019 }),
    mouth(ROUND_FACE, { width: 0.075, line: '#40101c' }),
    on('hair', sunCrest()),
    armour(accent),
  ])
}
