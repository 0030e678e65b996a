import { capsule, egg, strand, symmetric } from '../kit/fields'
import { bead, cushion, gem, rod, rounded } from '../kit/ornaments'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop } from '../kit/shapes'
import { oval } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM } from '../rig/palette'
import { fade, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { bending, HEM, WAIST } from '../rig/skeleton'
import { fluff, wrap } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, type Face, mouth } from './shared/face'
import { nose, openFronted, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs } from './shared/limbs'

const PARKA = fade('#18b870', 0.3, '#48dc90', 1.7)
const BERRY = '#ff5880'
const FUR = '#fff8f0'
const HAIR = '#34306c'
const EAR_ROOT: Point = [0, 1.66, -0.04]

const FACE: Face = { ...ROUND_FACE, eye: [0.132, 1.305], eyeSize: 0.95, mouthY: 1.175 }

function hood(): Parts {
  const { shell, edge } = openFronted(
    egg([0, 1.35, -0.01], [0.41, 0.4, 0.4]),
    { y: 1.32, halfSize: [0.33, 0.28] },
    480
  )
  const fringe = symmetric(
    strand(through([0.01, 1.56, 0.25], [0.16, 1.52, 0.24], [0.28, 1.38, 0.19]), [0.05, 0.06, 0.03])
  )
  return [
    matte(PARKA, shell),
    matte(FUR, sculpt(fluff(edge, 0.062), 1100, 60)),
    matte(HAIR, sculpt(fringe, 160)),
    matte(FUR, bead([0, 1.3, -0.44], 0.09)),
  ]
}

function hareEar(): Parts {
  const outline = rounded(
    through(
      [0, 0],
      [0.085, 0.2],
      [0.09, 0.42],
      [0.035, 0.6],
      [-0.035, 0.6],
      [-0.09, 0.42],
      [-0.085, 0.2]
    ),
    21
  )
  return moved(
    (part) => part.rotateZ(-0.24).translate(0.13, 1.62, -0.04),
    matte(PARKA, cushion(outline, 0.05)),
    matte('#ffc8d4', cushion(outline, 0.04).scale(0.58, 0.68, 1).translate(0, 0.12, 0.025))
  )
}

function snowshoe(): Parts {
  return moved(
    (part) => part.rotateZ(-0.5).translate(0.13, 0.82, -0.24),
    satin(
      '#e8a860',
      hoop(0.11, 0.02, 12)
        .rotateX(Math.PI / 2)
        .scale(1, 2.2, 1)
    ),
    matte(
      CREAM,
      [-0.12, 0, 0.12].map((y) => rod([-0.1, y, 0], [0.1, y, 0], 0.011)),
      rod([0, -0.36, 0], [0, 0.24, 0], 0.014)
    )
  )
}

function parka(accent: string): Parts {
  const coat = wrap(capsule([0, 0.85, 0], [0, 0.45, 0], 0.175, 0.245), 0, 0.45, 2)
  const hem = oval([0, 0], [0.235, 0.225], { corners: 14 }).map(([x, z]): Point => [x, 0.45, z])
  const braid = fluff(
    times(5, (knot) => [0.17, 1.03 - knot * 0.07, 0.19 - Math.abs(knot - 1) * 0.004]),
    0.05
  )
  return [
    on(WAIST, matte(PARKA, sculpt(coat, 220))),
    on('hips', matte(BERRY, sculpt(wrap(coat, 0.022, 0.58, 0.635), 100))),
    on(HEM, matte(FUR, sculpt(fluff(hem, 0.064), 520))),
    on(
      'chest',
      satin(HAIR, sculpt(braid, 170)),
      glowing(accent, gem([0.05, 0.08, 0.04]).translate(0, 0.81, 0.195)),
      paired(snowshoe())
    ),
    arms(PARKA, [0.085, 0.088, 0.076, 0.078, 0.06]),
    on('fore', paired(matte(FUR, armBand(0.51, 0.1, 0.04)))),
    hands(BERRY),
    legs(HAIR, [0.09, 0.09, 0.08, 0.07]),
    on('shin', paired(matte(FUR, legBand(0.245, 0.108, 0.04, 0.112)))),
    boots(BERRY, FUR),
  ]
}

/** A glacier ranger in a snow hare's hood, with snowshoes on her back. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, EAR_ROOT, [
    on('head', skull(FACE, '#e8b080', '#f47868', 460), nose(FACE, '#e08c68', 0.025), hood()),
    eyes(FACE, '#58c8f8', { lashes: true }),
    brows(FACE, HAIR, { slant: 0.008, thickness: 0.013 }),
    mouth(FACE, { width: 0.058, depth: 0.05, smile: 0.014 }),
    on(bending('head', 1.68, 'hair', 2.05), paired(hareEar())),
    parka(accent),
  ])
}
