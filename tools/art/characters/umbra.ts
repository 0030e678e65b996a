import { blend, egg, type Field, grow, strand, subtract, symmetric } from '../kit/fields'
import { bead, cushion, rounded, star } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { lathe, sweep } from '../kit/shapes'
import { decal } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { bowTie } from './shared/cloth'
import { brows, eyes, type Face, mouth } from './shared/face'
import { skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const VELVET = '#d82898'
const COAT = fade(VELVET, 0.2, '#ff58b8', 1)
const MINT = '#50f0b8'
const TROUSERS = '#5848b8'
const SKIN = '#e8d8ff'
const HAIR = '#4c3490'
const HAT_BASE: Point = [0, 1.6, 0]

const SKULL = blend(
  0.14,
  egg([0, 1.37, 0], [0.305, 0.28, 0.28]),
  egg([0, 1.19, 0.05], [0.25, 0.185, 0.225])
)
const FACE: Face = {
  surface: grow(SKULL, 0.008),
  eye: [0.128, 1.34],
  eyeSize: 0.95,
  mouthY: 1.135,
}

function head(): Parts {
  const mask = rounded(
    through([-0.005, 1.3], [0.12, 1.245], [0.23, 1.28], [0.262, 1.42], [0.13, 1.44], [-0.005, 1.4]),
    18
  )
  const moustache = through(
    [0.005, 1.205, 0.295],
    [0.1, 1.18, 0.285],
    [0.2, 1.19, 0.26],
    [0.22, 1.25, 0.26]
  )
  const hair = blend(
    0.03,
    egg([0, 1.37, -0.11], [0.315, 0.26, 0.26]),
    symmetric(
      strand(
        through([0.24, 1.48, -0.04], [0.34, 1.32, -0.06], [0.47, 1.36, -0.06]),
        [0.08, 0.075, 0.012]
      )
    )
  )
  return [
    skull({ ...FACE, surface: SKULL }, SKIN, '#f8a0e0', 500),
    satin('#c4a0f8', bead([0, 1.25, 0.31], 0.034, [0.9, 1, 1.8])),
    satin(HAIR, sculpt(hair, 440)),
    paired(
      satin(VELVET, decal(FACE.surface, mask, -0.002, 3)),
      satin(HAIR, sweep(moustache, [0.014, 0.026, 0.016, 0.003], 8, 5))
    ),
  ]
}

/** The sun that he hid is under his hat, and leaks out round the badge. */
function topHat(accent: string): Parts {
  const crown = lathe(
    through([0.24, 0], [0.215, 0.18], [0.23, 0.38], [0.29, 0.6], [0.27, 0.63], [0, 0.63]),
    18
  )
  const brim: Field = (x, y, z) => egg([0, 0, 0], [0.5, 0.06, 0.42])(x, y - x * x * 0.45, z)
  return moved(
    (part) => part.rotateZ(-0.14).rotateX(-0.12).translate(0.02, 1.575, 0),
    satin(fade(VELVET, 0, '#ff58b8', 0.6), crown, sculpt(brim, 600, 70)),
    satin(MINT, lathe(through([0.255, 0.02], [0.232, 0.16], [0.2, 0.165]), 18)),
    glowing(accent, cushion(star([0, 0.33], 0.15, 10, 0.68), 0.02, 2).translate(0, 0, 0.235)),
    glossy(HAIR, bead([0.012, 0.335, 0.25], 0.085, [1, 1, 0.3]))
  )
}

/** He is afraid of the dark, so he never goes out without his night light. */
function nightLight(accent: string): Parts {
  const crook = through(
    [0, 0.65, -0.16],
    [-0.25, 1, -0.36],
    [-0.44, 1.55, -0.42],
    [-0.53, 1.82, -0.39],
    [-0.68, 1.86, -0.35],
    [-0.74, 1.72, -0.32]
  )
  return [
    glossy(
      GOLD,
      sweep(crook, [0.022, 0.014], 28, 5),
      lathe(through([0.09, 0], [0.04, 0.06], [0, 0.08]), 8).translate(-0.74, 1.65, -0.32)
    ),
    glowing(fade('#ffffff', 1.48, accent, 1.64), bead([-0.74, 1.58, -0.32], 0.095)),
  ]
}

function tailcoat(): Parts {
  const torso = TORSOS.slim
  const coat = subtract(0.015, wrap(torso, 0.025, 0.56, 2), (x, y, z) =>
    Math.max(-z, Math.abs(x) - (y - 0.62) * 0.3)
  )
  const tail = rounded(
    through([0.01, 0.66], [0.03, 0.36], [0.2, 0.12], [0.2, 0.45], [0.15, 0.66]),
    12
  )
  return [
    on(WAIST, matte(CREAM, sculpt(wrap(torso, 0, 0.58, 2), 130)), satin(COAT, sculpt(coat, 320))),
    on(
      'hips',
      matte(TROUSERS, sculpt(wrap(torso, 0, 0, 0.6), 80)),
      glossy(GOLD, bead([0, 0.62, 0.145], 0.028))
    ),
    on('chest', satin(MINT, bowTie(0.15))),
    on(
      bending('cape', -0.2, 'hips', 0.66),
      paired(satin(COAT, cushion(tail, 0.025).rotateX(0.3).translate(0, 0.02, -0.33)))
    ),
    arms(COAT, [0.07, 0.07, 0.055, 0.055, 0.05]),
    on('chest', paired(glossy(GOLD, shoulderPlate(0.1).translate(-0.03, 0.01, 0)))),
    on('fore', paired(satin(MINT, armBand(0.51, 0.065, 0.04, 0.095)))),
    hands('#ffffff', 0.95),
    legs(TROUSERS, [0.07, 0.07, 0.058, 0.058]),
    on('shin', paired(matte(CREAM, legBand(0.25, 0.088, 0.035, 0.078)))),
    boots(COAT, CREAM, 0.95),
  ]
}

/** A lanky masked magician in a tall hat and tails. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, HAT_BASE, [
    on('head', head()),
    eyes(FACE, accent),
    brows(FACE, HAIR, { slant: -0.004 }),
    mouth(FACE, { width: 0.08, depth: 0.06, smile: 0.028 }),
    on(bending('head', 1.72, 'hair', 2.5), topHat(accent)),
    on('chest', nightLight(accent)),
    tailcoat(),
  ])
}
