import { box, egg, grow, intersect } from '../kit/fields'
import { aim, bead, cushion, piping, rod, star } from '../kit/ornaments'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe } from '../kit/shapes'
import { decal, oval, stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { GOLD, NAVY, STEEL } from '../rig/palette'
import { bright, fade, glossy, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { character } from './shared/character'
import { bowTie } from './shared/cloth'
import { brows, eyes, type Face, mouth } from './shared/face'
import { eyeglass, nose, onFront } from './shared/head'
import { armBand, arms, boots, hands, legs } from './shared/limbs'

const ENAMEL = fade('#7890ff', 0.5, '#90acff', 1.6)
const CHERRY = '#f84858'
const DIAL_Y = 1.37
const BELL_PIVOT: Point = [0, 1.6, 0]

const CASE = intersect(
  0.09,
  (x, y) => Math.hypot(x, y - DIAL_Y) - 0.39,
  egg([0, DIAL_Y, 0], [0.52, 0.52, 0.29])
)
const FACE: Face = { surface: grow(CASE, 0.008), eye: [0.122, 1.4], eyeSize: 0.95, mouthY: 1.225 }

function clockFace(): Parts {
  const dial = oval([0, DIAL_Y], [0.335, 0.335], { corners: 24 })
  const outer = oval([0, DIAL_Y], [0.3, 0.3], { corners: 12 })
  const hours = oval([0, DIAL_Y], [0.258, 0.258], { corners: 12 }).map((inner, hour) =>
    stroke(FACE.surface, [inner, outer[hour]], [hour % 3 ? 0.007 : 0.014], 0.004, 1)
  )
  return [
    glossy(ENAMEL, sculpt(CASE, 640)),
    bright('#ffeccc', decal(FACE.surface, dial, -0.001, 5)),
    glossy(GOLD, cushion(star([0, DIAL_Y], 0.22, 10, 0.75), 0.05).translate(0, 0, -0.285)),
    glossy(CHERRY, bead([0, DIAL_Y, -0.32], 0.058)),
    glossy(
      GOLD,
      piping(
        dial.map((point) => onFront(CASE, point)),
        0.032,
        40
      ),
      eyeglass(FACE, 0.103)
    ),
    matte(CHERRY, hours),
    nose(FACE, CHERRY, 0.028),
  ]
}

function alarm(accent: string): Parts {
  const bell = lathe(
    through(
      [0.02, -0.1],
      [0.02, 0],
      [0.19, 0],
      [0.19, 0.03],
      [0.17, 0.09],
      [0.12, 0.145],
      [0.03, 0.175],
      [0.04, 0.21],
      [0, 0.235]
    ),
    18
  )
  return [
    paired(glossy(GOLD, aim(bell, [0.265, 1.72, 0], [0.6, 0.8, 0]))),
    glossy(STEEL, rod([0, 1.7, 0], [0, 1.95, 0], 0.016)),
    glowing(accent, bead([0, 1.98, 0], 0.05)),
  ]
}

function clockwork(accent: string): Parts {
  const barrel = box([0, 0.73, 0], [0.19, 0.25, 0.16], 0.12)
  return [
    on(
      'chest',
      glossy(ENAMEL, sculpt(barrel, 260)),
      matte(NAVY, decal(barrel, oval([0, 0.72], [0.115, 0.115]), 0.006, 2)),
      glowing(accent, decal(barrel, star([0, 0.72], 0.095, 8, 0.68), 0.012)),
      glossy(
        GOLD,
        aim(hoop(0.118, 0.017, 16), [0, 0.72, 0.16], [0, 0, 1]),
        rod([0, 0.76, -0.14], [0, 0.76, -0.4], 0.032)
      ),
      satin(CHERRY, bowTie(0.17)),
      glossy(
        GOLD,
        [1, -1].map((side) =>
          aim(hoop(0.1, 0.034, 14), [side * 0.07, 0.76 + side * 0.095, -0.45], [0.8, -0.6, 0])
        )
      )
    ),
    arms(STEEL, [0.04]),
    on('arm', paired(glossy(CHERRY, bead([0.22, 0.89, 0], 0.075)))),
    on('fore', paired(glossy(GOLD, armBand(0.5, 0.06, 0.05, 0.085)))),
    hands('#fff6e0', 0.92),
    legs(STEEL, [0.042]),
    on('shin', paired(glossy(CHERRY, bead([0.115, 0.31, 0], 0.068)))),
    boots(GOLD, CHERRY),
  ]
}

/** A wind-up alarm clock with a monocle and a bow tie. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, BELL_PIVOT, [
    on('head', clockFace()),
    eyes(FACE, accent),
    brows(FACE, NAVY, { slant: -0.016, thickness: 0.013 }),
    mouth(FACE, { width: 0.06, smile: 0.01 }),
    on('hair', alarm(accent)),
    clockwork(accent),
  ])
}
