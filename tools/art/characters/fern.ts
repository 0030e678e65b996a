import { TAU } from '@modules/math/scalar'
import { weld } from '../kit/geometry'
import { bead, cushion, piping, rounded, star } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { sheet, sweep } from '../kit/shapes'
import type { Blueprint } from '../rig/blueprint'
import { fade, glossy, glowing, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { skirt } from './shared/cloth'
import { brows, eyes, type Face, mouth } from './shared/face'
import { freckles, HAIR_CAP, nose, ROUND_FACE, skull } from './shared/head'
import { arms, boots, hands, legs } from './shared/limbs'

const SKIN = '#68e8d8'
const BELL = fade('#ff68c0', 1.45, '#ffc0e8', 1.95)
const PETAL = '#ffe468'
const CROWN: Point = [0, 1.56, -0.05]

const FACE: Face = { ...ROUND_FACE, eye: [0.15, 1.29], eyeSize: 1.12, mouthY: 1.14 }

function jellyBell(): Parts {
  const bellPoint = (round: number, up: number): Point => {
    const lobe = Math.cos(round * TAU * 9) * (1 - up)
    const radius = Math.cos((up * Math.PI) / 2) * (0.47 + 0.025 * lobe)
    const z = Math.cos(round * TAU) * radius * 0.94 - 0.03
    return [
      Math.sin(round * TAU) * radius,
      1.51 + Math.sin((up * Math.PI) / 2) * 0.42 - 0.03 * lobe + z * 0.16,
      z,
    ]
  }
  const lining = sheet(18, 1, (round, outwards) => (outwards ? bellPoint(round, 0) : CROWN))
  return [
    glossy(BELL, weld(sheet(54, 6, bellPoint)), lining),
    satin(
      '#fff0fa',
      piping(
        times(54, (step) => bellPoint(step / 54, 0)),
        0.036,
        54
      )
    ),
    satin(
      PETAL,
      cushion(rounded(star([0, 0], 0.13, 5, 0.45), 20), 0.04)
        .rotateX(-0.6)
        .rotateY(0.6)
        .translate(0.235, 1.77, 0.29)
    ),
  ]
}

function tendrils(accent: string): Parts {
  return [1.45, 2.1, 2.8].map((bearing) => {
    const at = (radius: number, y: number): Point => [
      Math.sin(bearing) * radius,
      y,
      Math.cos(bearing) * radius - 0.03,
    ]
    const path = through(
      at(0.38, 1.5),
      at(0.46, 1.34),
      at(0.43, 1.2),
      at(0.52, 1.08),
      at(0.62, 1.12)
    )
    return [
      satin(BELL, sweep(path, [0.06, 0.055, 0.04, 0.02], 12, 6)),
      glowing(mix(accent, '#ffffff', 0.3), bead(path[4], 0.034)),
    ]
  })
}

function dress(accent: string): Parts {
  const torso = TORSOS.slim
  const tail = sweep(
    through([0, 0.58, -0.08], [0, 0.42, -0.34], [0, 0.52, -0.56]),
    [0.09, 0.07, 0.03],
    7,
    8
  )
  const fluke = rounded(through([0, 0], [0.17, 0.06], [0.22, 0.25], [0.05, 0.16]), 10)
  return [
    on(WAIST, satin(PETAL, sculpt(torso, 200))),
    on(
      'chest',
      glowing(accent, cushion(star([0, 0.83], 0.08, 5, 0.42), 0.03, 2).translate(0, 0, 0.135))
    ),
    on('hips', satin(BELL, sculpt(wrap(torso, 0.025, 0.58, 0.645), 100))),
    skirt({ length: 0.2, flare: 0.18, waist: 0.155 }, PETAL, '#fff0fa'),
    on(
      bending('hips', 0.1, 'cape', 1.7),
      satin(SKIN, tail),
      paired(satin(BELL, cushion(fluke, 0.025).rotateX(-0.6).translate(0, 0.5, -0.54)))
    ),
    arms(SKIN, [0.055, 0.055, 0.048, 0.046]),
    on('arm', paired(satin(PETAL, bead([0.23, 0.89, 0], 0.088)))),
    hands(SKIN, 0.82),
    legs(SKIN, [0.07, 0.072, 0.062, 0.055]),
    boots(BELL, '#fff0fa', 0.88),
  ]
}

/** A tiny reef girl with a jellyfish's bell for hair, and a fish's tail. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, CROWN, [
    on(
      'head',
      skull(FACE, SKIN, '#ff98d0', 540),
      nose(FACE, '#40c8c8', 0.02),
      freckles(FACE, '#ffffff'),
      satin(BELL, sculpt(HAIR_CAP, 200)),
      jellyBell()
    ),
    eyes(FACE, '#c060ff', { lashes: true }),
    brows(FACE, '#d03898', { thickness: 0.012, slant: -0.008 }),
    mouth(FACE, { smile: 0.034, depth: 0.065 }),
    on(bending('hair', 1.1, 'head', 1.5), paired(tendrils(accent))),
    dress(accent),
  ])
}
