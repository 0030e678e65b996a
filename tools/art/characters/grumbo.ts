import { blend, egg } from '../kit/fields'
import { bead, cushion, rounded } from '../kit/ornaments'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { fade, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { fleece, fluff } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, type Face, mouth } from './shared/face'
import { onFront, skull } from './shared/head'
import { arms, boots, hands, legs } from './shared/limbs'

const WOOL = fade('#f0d8ff', 0.2, '#fff8ec', 1.1)
const SKIN = '#7c9cff'
const HORN = fade('#ff9c50', 1.25, '#ffe0a0', 1.7)
const TUFT_ROOT: Point = [0, 1.62, 0]

const FACE: Face = {
  surface: blend(
    0.1,
    egg([0, 1.34, 0.06], [0.31, 0.26, 0.29]),
    egg([0, 1.19, 0.14], [0.3, 0.17, 0.26])
  ),
  eye: [0.128, 1.345],
  eyeSize: 0.8,
  mouthY: 1.17,
}

function head(): Parts {
  const curl = times(12, (step): Point => {
    const [angle, radius] = [2.7 - step * 0.62, 0.25 - step * 0.014]
    return [0.46 + Math.cos(angle) * radius, 1.42 + Math.sin(angle) * radius, 0.02 + step * 0.018]
  })
  return [
    skull(FACE, SKIN, '#f090d8', 440),
    satin('#4c48b0', bead(onFront(FACE.surface, [0, 1.255]), 0.044, [1.5, 0.85, 0.8])),
    matte(WOOL, sculpt(fleece([0, 1.36, -0.06], [0.31, 0.25, 0.21], 26, 0.125), 900)),
    paired(satin(HORN, sweep(curl, [0.1, 0.105, 0.09, 0.07, 0.05, 0.02], 26, 8))),
  ]
}

function body(accent: string): Parts {
  const heart = rounded(
    through([0, -0.1], [0.1, 0.01], [0.06, 0.08], [0, 0.04], [-0.06, 0.08], [-0.1, 0.01]),
    18
  )
  return [
    on(WAIST, matte(WOOL, sculpt(fleece([0, 0.72, -0.02], [0.29, 0.24, 0.27], 26, 0.135), 1300))),
    on(
      'chest',
      glowing(fade('#4878ff', 0.7, accent, 0.86), cushion(heart, 0.07).translate(0, 0.8, 0.375))
    ),
    on(
      bending('hips', 0.3, 'cape', 0.9),
      satin(SKIN, sculpt(fleece([0, 0.52, -0.42], [0.06, 0.06, 0.06], 8, 0.065), 160))
    ),
    arms(WOOL, [0.13, 0.135, 0.12, 0.09]),
    on(
      'fore',
      paired(matte(WOOL, sculpt(fleece([0.46, 0.89, 0], [0.06, 0.09, 0.09], 11, 0.078), 280, 36)))
    ),
    hands(SKIN, 1.5),
    legs(WOOL, [0.13, 0.13, 0.125, 0.11]),
    on(
      'shin',
      paired(matte(WOOL, sculpt(fleece([0.14, 0.28, 0], [0.085, 0.03, 0.09], 8, 0.075), 170, 36)))
    ),
    boots(SKIN, '#4c48b0', 1.38),
  ]
}

/** A walking cloud of wool with curly horns, huge hands and a heart that shows. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, TUFT_ROOT, [
    on('head', head()),
    eyes(FACE, '#ffa850'),
    brows(FACE, '#fff4f8', { thickness: 0.022, slant: -0.018 }),
    mouth(FACE, { width: 0.135, depth: 0.08, smile: 0.04 }),
    on(
      'hair',
      matte(
        WOOL,
        sculpt(
          fluff(
            through(
              [0, 1.65, 0.2],
              [0.14, 1.61, 0.19],
              [-0.14, 1.61, 0.19],
              [0.08, 1.72, 0.07],
              [-0.08, 1.72, 0.07]
            ),
            0.095
          ),
          300
        )
      )
    ),
    body(accent),
  ])
}
