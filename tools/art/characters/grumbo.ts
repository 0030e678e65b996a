import { blend, egg, type Field } from '../kit/fields'
import { bead, cushion, rounded } from '../kit/ornaments'
import { GOLDEN_ANGLE, type Point, through, times, vector } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { fade, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { arms, boots, fists, fluff, legs } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, type Face, mouth } from './shared/face'
import { onFront, skull } from './shared/head'

const WOOL = fade('#d4b8ff', 0.3, '#fff4f8', 1.5)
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

/** Tufts spread evenly over an egg. */
function fleece(centre: Point, halfSize: Point, tufts: number, tuftRadius: number): Field {
  const centres = times(tufts, (tuft): Point => {
    const height = 1 - (2 * tuft + 1) / tufts
    const spread = Math.sqrt(1 - height * height)
    const direction = vector([
      Math.cos(tuft * GOLDEN_ANGLE) * spread,
      height,
      Math.sin(tuft * GOLDEN_ANGLE) * spread,
    ])
    return direction.multiply(vector(halfSize)).add(vector(centre)).toArray()
  })
  return blend(0.02, egg(centre, halfSize), fluff(centres, tuftRadius))
}

function head(): Parts {
  const curl = through(
    [0.22, 1.55, 0.04],
    [0.46, 1.67, 0.02],
    [0.66, 1.52, 0.02],
    [0.62, 1.3, 0.08],
    [0.48, 1.3, 0.18],
    [0.5, 1.43, 0.23]
  )
  return [
    skull(FACE, SKIN, '#f090d8', 440),
    satin('#4c48b0', bead(onFront(FACE.surface, [0, 1.255]), 0.044, [1.5, 0.85, 0.8])),
    matte(WOOL, sculpt(fleece([0, 1.36, -0.06], [0.31, 0.25, 0.21], 26, 0.125), 900)),
    paired(satin(HORN, sweep(curl, [0.1, 0.105, 0.09, 0.07, 0.05, 0.01], 18, 8))),
  ]
}

function body(accent: string): Parts {
  const heart = rounded(
    through([0, -0.1], [0.1, 0.01], [0.06, 0.08], [0, 0.04], [-0.06, 0.08], [-0.1, 0.01]),
    18
  )
  return [
    on(WAIST, matte(WOOL, sculpt(fleece([0, 0.72, -0.02], [0.27, 0.23, 0.25], 34, 0.125), 1150))),
    on(
      'chest',
      glowing(fade(accent, 0.7, '#c8e4ff', 0.95), cushion(heart, 0.05).translate(0, 0.8, 0.36))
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
    fists(SKIN, 1.5),
    legs(WOOL, [0.13, 0.135, 0.135, 0.12]),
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
            through([0, 1.66, 0.16], [0.11, 1.6, 0.2], [-0.11, 1.6, 0.2], [0.02, 1.77, 0.08]),
            0.095
          ),
          220
        )
      )
    ),
    body(accent),
  ])
}
