import { blend, capsule, egg, symmetric } from '../kit/fields'
import { bead, rod } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe, sweep } from '../kit/shapes'
import { decal, oval, stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD, STEEL } from '../rig/palette'
import { fade, glossy, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { character } from './shared/character'
import { brows, eyes, type Face, mouth } from './shared/face'
import { arms, boots, hands, legBand, legs } from './shared/limbs'

const SKIN = '#8ee03c'
const SPOTS = '#2fb878'
const POT = '#b068f0'
const SPROUT_ROOT: Point = [0, 1.4, -0.05]

const FACE: Face = {
  surface: blend(
    0.07,
    egg([0, 1.17, 0.02], [0.45, 0.28, 0.36]),
    symmetric(
      blend(
        0.04,
        capsule([0.16, 1.35, 0.06], [0.25, 1.65, 0.08], 0.065, 0.05),
        egg([0.26, 1.74, 0.07], [0.185, 0.215, 0.15])
      )
    )
  ),
  eye: [0.26, 1.715],
  eyeSize: 1.2,
  mouthY: 1.22,
}

/** A cooking pot for a rucksack, and a spoon as long as he is. */
function lunchKit(): Parts {
  const pot = lathe(through([0, 0], [0.15, 0.02], [0.2, 0.14], [0.18, 0.27], [0, 0.27]), 16)
  return [
    glossy(POT, pot.translate(0, 0.52, -0.4)),
    glossy(CREAM, hoop(0.185, 0.028, 16).translate(0, 0.8, -0.4)),
    glossy('#ff3d5a', bead([-0.07, 0.83, -0.44], 0.075)),
    glossy(GOLD, bead([0.06, 0.82, -0.49], 0.058)),
    glossy(
      STEEL,
      rod([0, 0.8, -0.42], [0.52, 1.32, -0.56], 0.03),
      bead([0, 0, 0], 0.12, [1, 1.4, 0.35]).rotateZ(-0.7).translate(0.6, 1.41, -0.56)
    ),
  ]
}

function tummy(): Parts {
  const belly = blend(
    0.1,
    egg([0, 0.86, 0], [0.24, 0.17, 0.22]),
    egg([0, 0.6, 0.03], [0.33, 0.28, 0.31])
  )
  const cherry = (x: number): Parts => [
    glossy('#ff3d5a', decal(belly, oval([x, 0.66], [0.036, 0.036], { corners: 10 }), 0.018)),
    matte(
      SPOTS,
      stroke(belly, through([x, 0.68], [x * 0.5, 0.74], [0.015, 0.775]), [0.007], 0.015, 3)
    ),
  ]
  return [
    satin(SKIN, sculpt(belly, 560)),
    matte(POT, decal(belly, oval([0, 0.75], [0.2, 0.2], { corners: 20 }), 0.005, 3)),
    matte(CREAM, decal(belly, oval([0, 0.76], [0.168, 0.178], { corners: 20 }), 0.01, 3)),
    cherry(-0.045),
    cherry(0.045),
  ]
}

/** A pear-shaped alien with eyes on stalks, who wears his bib at all times. */
export function blueprint(accent: string): Blueprint {
  const spots = through([0.06, 1.37, 0.022], [0.3, 1.31, 0.03], [0.37, 1.25, 0.02]).map(
    ([x, y, radius]) => decal(FACE.surface, oval([x, y], [radius, radius], { corners: 8 }), 0.005)
  )
  const sprout = sweep(
    through(SPROUT_ROOT, [0, 1.75, -0.12], [0, 2.02, -0.06]),
    [0.035, 0.014],
    6,
    6
  )
  return character(FACE, SPROUT_ROOT, [
    on(
      'head',
      satin(fade(SKIN, 1.2, '#c0f050', 1.9), sculpt(FACE.surface, 1740, 60)),
      paired(
        matte(SPOTS, spots),
        matte(
          '#ffb070',
          decal(FACE.surface, oval([0.3, 1.15], [0.055, 0.04], { corners: 10 }), 0.006)
        )
      )
    ),
    eyes(FACE, POT),
    brows(FACE, '#1c7858', { slant: -0.008 }),
    mouth(FACE, { width: 0.21, depth: 0.15, smile: 0.042 }),
    on(
      bending('head', 1.4, 'hair', 1.8),
      satin(SPOTS, sprout),
      glowing(fade(accent, 2, '#ffffff', 2.16), bead([0, 2.06, -0.05], 0.07))
    ),
    on(WAIST, tummy()),
    on('chest', lunchKit()),
    arms(SKIN, [0.09, 0.08, 0.065, 0.06]),
    hands(SKIN),
    legs(SKIN, [0.11, 0.11, 0.095, 0.07]),
    on('shin', paired(matte(CREAM, legBand(0.25, 0.11, 0.03)))),
    boots(POT, CREAM, 1.18),
  ])
}
