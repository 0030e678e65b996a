import { blend, egg } from '../kit/fields'
import { aim, bead, rod } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe, sweep } from '../kit/shapes'
import { stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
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
import { brows, eyes, type Face, mouth } from './shared/face'
import { nose, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const ARMOUR = fade('#88c038', 0.2, '#b0dc50', 1)
const SKIN = '#ffd890'
const SHELL = '#b878f0'
const CAP_ROOT: Point = [0, 1.62, 0]

const FACE: Face = {
  surface: blend(
    0.12,
    egg([0, 1.32, 0.03], [0.3, 0.27, 0.29]),
    egg([0, 1.15, 0.07], [0.36, 0.18, 0.29])
  ),
  eye: [0.14, 1.275],
  eyeSize: 1,
  mouthY: 1.125,
}

function kettleHelmet(): Parts {
  const profile = through(
    [0.15, 0.02],
    [0.42, -0.03],
    [0.43, 0],
    [0.33, 0.05],
    [0.29, 0.15],
    [0.17, 0.24],
    [0, 0.27]
  )
  return moved(
    (part) => part.rotateX(-0.2).rotateZ(0.1).translate(0, 1.47, 0.02),
    glossy(ARMOUR, lathe(profile, 28)),
    glossy(GOLD, hoop(0.325, 0.026, 28).translate(0, 0.065, 0))
  )
}

/** He moves so little that toadstools have grown on his helmet. */
function toadstool(accent: string, foot: Point, lean: number, size: number): Parts {
  return moved(
    (part) => aim(part.scale(size, size, size), foot, [lean, 1, 0]),
    matte(CREAM, rod([0, 0, 0], [0, 0.2, 0], 0.045, 0.032)),
    bright(
      fade('#60c830', 0.16, accent, 0.28),
      lathe(through([0, 0.19], [0.16, 0.17], [0.14, 0.25], [0.07, 0.31], [0, 0.32]), 16)
    )
  )
}

function snailShell(): Parts {
  const [y, z] = [0.9, -0.53]
  const whorl = times(20, (step): Point => {
    const radius = 0.4 * (1 - step / 21)
    const bulge = 0.3 * Math.sqrt(1 - (radius / 0.44) ** 2)
    return [
      bulge,
      y - Math.cos(step * 0.7) * radius * 1.07,
      z - Math.sin(step * 0.7) * radius * 0.9,
    ]
  })
  return [
    glossy(fade('#8850d8', 0.5, SHELL, 1.3), sculpt(egg([0, y, z], [0.3, 0.48, 0.405]), 420)),
    paired(glossy(CREAM, sweep(whorl, [0.01, 0.04, 0.036, 0.03, 0.026, 0.015], 44, 5))),
    glossy(
      GOLD,
      [0, 0.6, 1.2, 1.8].map((turn) =>
        bead([0, y + Math.cos(turn) * 0.48, z - Math.sin(turn) * 0.405], 0.044, [2, 1, 1])
      )
    ),
  ]
}

function armour(accent: string): Parts {
  const torso = TORSOS.round
  const moon = through([0.04, 0.84], [-0.03, 0.81], [-0.03, 0.73], [0.05, 0.71])
  return [
    on(
      WAIST,
      glossy(ARMOUR, sculpt(torso, 340)),
      glowing(mix(accent, '#ffffff', 0.6), stroke(torso, moon, [0.002, 0.026, 0.026, 0.002], 0.008))
    ),
    on(
      'hips',
      satin(SHELL, sculpt(wrap(torso, 0.018, 0.54, 0.62), 140)),
      glossy(GOLD, bead([0, 0.58, 0.295], 0.055, [1.2, 1, 0.4]))
    ),
    on('chest', snailShell()),
    arms(SKIN, [0.09, 0.088, 0.08, 0.07]),
    on('chest', paired(glossy(SHELL, shoulderPlate(0.16)))),
    on('fore', paired(glossy(ARMOUR, armBand(0.5, 0.095, 0.055, 0.11)))),
    hands(SKIN, 1.12),
    legs(SKIN, [0.11, 0.11, 0.1, 0.08]),
    on('shin', paired(glossy(SHELL, legBand(0.26, 0.115, 0.03)))),
    boots(ARMOUR, CREAM, 1.2),
  ]
}

/** A drowsy snail of a guard, who carries his bed on his back. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, CAP_ROOT, [
    on('head', skull(FACE, SKIN, '#ff9c70'), nose(FACE, '#ffb070', 0.04), kettleHelmet()),
    eyes(FACE, '#78b838', { lids: '#f0b068' }),
    brows(FACE, '#8c6030', { slant: -0.014 }),
    mouth(FACE, { width: 0.07, depth: 0.065, smile: 0.014 }),
    on(
      bending('head', 1.62, 'hair', 1.85),
      toadstool(accent, [0.1, 1.7, -0.02], 0.35, 1.2),
      toadstool(accent, [-0.19, 1.66, 0.02], -0.7, 0.75)
    ),
    armour(accent),
  ])
}
