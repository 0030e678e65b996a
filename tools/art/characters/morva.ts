import type { BufferGeometry } from 'three'
import { blend, egg, grow, strand } from '../kit/fields'
import { band, cushion, gem, piping, rounded, star } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sweep } from '../kit/shapes'
import { decal, stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { GOLD } from '../rig/palette'
import { bright, fade, glossy, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { bending, CLOAK, WAIST } from '../rig/skeleton'
import { wrap } from './shared/body'
import { character } from './shared/character'
import { cape, capePoint, skirt } from './shared/cloth'
import { brows, eyes, type Face, mouth } from './shared/face'
import { nose, openFronted, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs } from './shared/limbs'

const ROBE = '#a05cff'
const ROSE = '#ff5aa5'
const PORCELAIN = '#fff0f2'
const CROWN_BASE: Point = [0, 1.72, 0.02]
const CAPE = { length: 0.92, flare: 0.44 }

const SKULL = blend(
  0.14,
  egg([0, 1.37, 0.05], [0.31, 0.27, 0.29]),
  egg([0, 1.2, 0.12], [0.2, 0.16, 0.2])
)
const FACE: Face = {
  surface: grow(SKULL, 0.008),
  eye: [0.13, 1.335],
  eyeSize: 0.92,
  mouthY: 1.165,
}

function mask(): Parts {
  const edge = through(
    [-0.005, 1.3],
    [0.13, 1.235],
    [0.235, 1.29],
    [0.262, 1.43],
    [0.13, 1.432],
    [-0.005, 1.385]
  )
  const wing = rounded(edge, 18)
  const lips = rounded(
    through([-0.05, 1.16], [0, 1.128], [0.05, 1.16], [0.02, 1.178], [0, 1.17], [-0.02, 1.178]),
    12
  )
  return [
    skull({ ...FACE, surface: SKULL }, PORCELAIN, '#ffa8c8', 440),
    paired(
      satin('#20b8c8', decal(FACE.surface, wing, -0.002, 3)),
      bright(GOLD, stroke(FACE.surface, edge, [0.006], 0.002, 20))
    ),
    glossy(ROSE, decal(FACE.surface, lips, 0.002)),
    nose(FACE, '#ffd8e0', 0.022),
  ]
}

function hood(): Parts {
  const peak = strand(
    through([0, 1.5, -0.08], [0, 1.56, -0.34], [0, 1.4, -0.54]),
    [0.2, 0.12, 0.015]
  )
  const cowl = blend(0.14, egg([0, 1.36, -0.01], [0.385, 0.385, 0.37]), peak)
  const { shell, edge } = openFronted(cowl, { y: 1.32, halfSize: [0.295, 0.265] }, 680)
  return [satin(fade('#8444ec', 1.1, '#bc84ff', 1.75), shell), satin(ROSE, piping(edge, 0.034, 36))]
}

/** A tall crown, whose prongs hold the best stars of her collection. */
function crown(accent: string): Parts {
  const prong = (x: number, y: number): BufferGeometry =>
    sweep(
      through([x * 0.3, 1.68, 0.04], [x * 0.55, 1.86, 0.04], [x, y, 0.04]),
      [0.1, 0.055, 0.016],
      6,
      8
    )
  const jewel = (x: number, y: number, radius: number): BufferGeometry =>
    cushion(star([0, 0], radius), radius * 0.4)
      .rotateZ(-x)
      .translate(x, y, 0.04)
  const gilt = fade('#ffb030', 1.7, '#ffe9a0', 2.1)
  return [
    on(
      'head',
      glossy(gilt, band(0.21, 0.055, 0.25).translate(0, 1.72, 0.02)),
      glossy(GOLD, gem([0.07, 0.1, 0.05]).rotateX(-0.5).translate(0, 1.62, 0.29)),
      glowing(accent, gem([0.04, 0.058, 0.04]).rotateX(-0.5).translate(0, 1.632, 0.315))
    ),
    on(
      bending('head', 1.78, 'hair', 2.3),
      glossy(gilt, prong(0, 2.08), paired(prong(0.38, 1.99))),
      glowing(fade(accent, 2, '#ffd0ea', 2.3), jewel(0, 2.15, 0.17)),
      glowing('#fff0b0', paired(jewel(0.4, 2.02, 0.12)))
    ),
  ]
}

function starryCape(): Parts {
  const stars = through([0.5, 0.35], [0.36, 0.62], [0.64, 0.62], [0.2, 0.45], [0.8, 0.45]).map(
    ([across, down]) =>
      cushion(star([0, 0], 0.07), 0.02, 2)
        .rotateX(0.35)
        .rotateY((across - 0.5) * 2.2)
        .translate(...capePoint(CAPE, across, down, -0.015))
  )
  return [
    cape(CAPE, fade('#b070ff', 0.1, '#7c40e0', 1), fade('#ff8a8a', 0.1, '#e0308a', 0.9)),
    on(CLOAK, bright('#ffe08a', stars)),
  ]
}

function gown(accent: string): Parts {
  const torso = blend(
    0.1,
    egg([0, 0.84, 0], [0.24, 0.17, 0.18]),
    egg([0, 0.62, 0], [0.17, 0.14, 0.14])
  )
  const epaulette = blend(
    0.06,
    wrap(egg([0.29, 0.93, 0], [0.16, 0.11, 0.15]), 0, 0.9, 2),
    strand(through([0.33, 0.97, 0], [0.45, 1, 0], [0.52, 1.09, 0]), [0.07, 0.045, 0.02])
  )
  return [
    on(
      WAIST,
      satin(ROBE, sculpt(torso, 200)),
      paired(
        glossy(GOLD, stroke(torso, through([0, 0.7], [0.1, 0.79], [0.17, 0.92]), [0.02], 0.008, 5))
      )
    ),
    on(
      'chest',
      glowing(accent, cushion(star([0, 0.85], 0.065), 0.03, 2).translate(0, 0, 0.18)),
      paired(glossy(GOLD, sculpt(epaulette, 170)))
    ),
    on('hips', matte(ROSE, sculpt(wrap(torso, 0.03, 0.57, 0.66), 120))),
    skirt({ length: 0.42, flare: 0.19, waist: 0.19, parting: 0.5 }, ROBE, GOLD),
    arms(ROBE, [0.07, 0.075, 0.065, 0.06]),
    on('fore', paired(satin(ROSE, armBand(0.49, 0.078, 0.06, 0.115)))),
    hands(PORCELAIN),
    legs('#f0d0ff', [0.08, 0.085, 0.075, 0.07]),
    on('shin', paired(glossy(GOLD, legBand(0.26, 0.09, 0.025)))),
    boots('#8444ec', ROSE),
  ]
}

/** A hooded queen in a peacock-blue ball mask, crowned with stolen stars. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, CROWN_BASE, [
    on('head', mask(), hood()),
    eyes(FACE, accent, { lashes: true }),
    brows(FACE, '#5a2a9a', { thickness: 0.013, slant: 0.012 }),
    mouth(FACE, { width: 0.068, depth: 0.055, smile: 0.018, line: '#a01458' }),
    crown(accent),
    starryCape(),
    gown(accent),
  ])
}
