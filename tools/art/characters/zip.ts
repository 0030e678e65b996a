import { blend, box, egg, grow, intersect, strand, symmetric } from '../kit/fields'
import { aim, band, bead, piping } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD, NAVY } from '../rig/palette'
import { bright, fade, glossy, glowing, matte, on, paired, type Parts } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { brows, eyes, type Face, mouth } from './shared/face'
import { freckles, nose, openFronted, ROUND_FACE, skull } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const ARMOUR = fade('#e8343f', 0.2, '#ff6a4a', 1.7)
const HORN_BASE: Point = [0, 1.7, 0.1]

const FACE: Face = { ...ROUND_FACE, eye: [0.13, 1.315], eyeSize: 0.95, mouthY: 1.185 }

function helmet(accent: string): Parts {
  const dome = blend(
    0.1,
    egg([0, 1.38, 0], [0.4, 0.36, 0.375]),
    box([0, 1.16, 0.02], [0.35, 0.16, 0.32], 0.15)
  )
  const { shell, edge } = openFronted(dome, { y: 1.295, halfSize: [0.28, 0.205], pinch: 0.7 }, 760)
  const raisedVisor = intersect(0.02, wrap(dome, 0.035, 1.53, 1.64), (_x, _y, z) => 0.06 - z)
  const stripe = intersect(0.015, wrap(dome, 0.022, 1.08, 2), (x, _y, z) =>
    Math.max(Math.abs(x) - 0.06, z - 0.15)
  )
  const horn = blend(
    0.04,
    strand(through([0, 1.66, 0.1], [0, 1.84, 0.19], [0, 1.98, 0.13]), [0.085, 0.05, 0.04]),
    symmetric(
      strand(through([0, 1.96, 0.135], [0.1, 2.02, 0.11], [0.13, 2.12, 0.07]), [0.04, 0.035, 0.018])
    )
  )
  return [
    on(
      'head',
      glossy(ARMOUR, shell),
      glossy(CREAM, piping(edge, 0.028, 36)),
      glossy(fade('#2888d8', 1.52, accent, 1.62), sculpt(raisedVisor, 160)),
      glossy(CREAM, sculpt(stripe, 200)),
      paired(
        glossy(NAVY, aim(band(0.125, 0.045, 0.105), [0.41, 1.3, 0], [1, 0, 0])),
        bright(GOLD, bead([0.45, 1.3, 0], 0.07, [0.45, 1, 1]))
      )
    ),
    on(bending('head', 1.72, 'hair', 2.1), glossy(CREAM, sculpt(horn, 260))),
  ]
}

function armour(accent: string): Parts {
  const torso = grow(TORSOS.child, 0.01)
  const breastplate = box([0, 0.84, 0.005], [0.24, 0.145, 0.205], 0.12)
  const chevrons = [0.78, 0.84].map((y) =>
    stroke(breastplate, through([0, y - 0.03], [0.1, y + 0.02]), [0.016], 0.006, 3)
  )
  const wingCase = intersect(0.02, egg([0, 0.76, -0.2], [0.27, 0.29, 0.19]), (x) => 0.008 - x)
  return [
    on(WAIST, matte(NAVY, sculpt(torso, 130))),
    on(
      'chest',
      glossy(ARMOUR, sculpt(breastplate, 220)),
      paired(
        glossy(CREAM, chevrons, bead([0.12, 0.8, -0.355], 0.055, [1, 1, 0.5])),
        glossy(ARMOUR, sculpt(wingCase, 140))
      )
    ),
    on(
      'hips',
      glossy(CREAM, sculpt(wrap(torso, 0.028, 0.565, 0.64), 120)),
      glowing(accent, bead([0, 0.6, 0.19], 0.04, [1, 1, 0.5]))
    ),
    arms(NAVY, [0.07, 0.07, 0.065, 0.06]),
    on('chest', paired(glossy(CREAM, shoulderPlate(0.15)))),
    on('fore', paired(glossy(ARMOUR, armBand(0.485, 0.088, 0.07, 0.108)))),
    hands(CREAM),
    legs(NAVY, [0.1, 0.1, 0.09, 0.08]),
    on('leg', paired(glossy(ARMOUR, legBand(0.455, 0.112, 0.065, 0.126)))),
    on('shin', paired(glossy(CREAM, bead([0.12, 0.3, 0.07], 0.08, [1.1, 1, 0.7])))),
    boots(ARMOUR, NAVY, 1.12),
  ]
}

/** A freckled recruit in beetle armour, with his visor pushed up. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, HORN_BASE, [
    on(
      'head',
      skull(FACE, '#ffd0a8', '#ff9078', 460),
      nose(FACE, '#ffab88'),
      freckles(FACE, '#c8683c')
    ),
    eyes(FACE, '#4aa8ff'),
    brows(FACE, '#b8501c', { slant: -0.01 }),
    mouth(FACE, { width: 0.07, depth: 0.055 }),
    helmet(accent),
    armour(accent),
  ])
}
