import { blend, box, capsule, egg, grow, intersect, subtract } from '../kit/fields'
import { aim, band, bead, piping, rod } from '../kit/ornaments'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { lathe, sweep } from '../kit/shapes'
import { decal, oval, stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD, NAVY, STEEL } from '../rig/palette'
import { fade, glossy, glowing, matte, on, paired, type Parts, satin } from '../rig/parts'
import { bending } from '../rig/skeleton'
import { wrap } from './shared/body'
import { character } from './shared/character'
import { type Face, litFace } from './shared/face'
import { onFront } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs } from './shared/limbs'

const PAINTWORK = fade('#10bca8', 0.2, '#48e8c8', 1.6)
const APRON = '#ff8030'
const RED = '#f8484c'
const SPRING_ROOT: Point = [0.2, 1.58, 0]

const CABINET = box([0, 1.33, 0], [0.44, 0.26, 0.26], 0.11)
const FACE: Face = {
  surface: grow(CABINET, 0.006),
  eye: [0.17, 1.34],
  eyeSize: 1.08,
  mouthY: 1.215,
}

function head(): Parts {
  const screen = oval([0, 1.33], [0.36, 0.195], { pinch: 0.4, corners: 24 })
  const nut = lathe(through([0.13, 0], [0.13, 0.07], [0.06, 0.08], [0.05, 0.15], [0, 0.15]), 6)
  return [
    glossy(PAINTWORK, sculpt(CABINET, 640)),
    satin(
      NAVY,
      [1.25, 1.33, 1.41].map((y) =>
        sculpt(capsule([-0.2, y, -0.255], [0.2, y, -0.255], 0.024), 40, 36)
      )
    ),
    satin(fade('#182858', 1.15, '#2c4c88', 1.55), decal(FACE.surface, screen, 0, 3)),
    glossy(
      CREAM,
      piping(
        screen.map((point) => onFront(CABINET, point)),
        0.024,
        36
      )
    ),
    glossy(
      STEEL,
      paired(aim(nut, [0.43, 1.33, 0], [1, 0, 0])),
      rod([0, 0.95, 0], [0, 1.1, 0], 0.08)
    ),
  ]
}

/** A light bulb on a spring: he has always just had an idea. */
function brightIdea(accent: string): Parts {
  const [x, y] = SPRING_ROOT
  const coil = times(13, (step): Point => [
    x + Math.cos(step * 1.57) * 0.05,
    y + step * 0.017,
    Math.sin(step * 1.57) * 0.05,
  ])
  const bulb = lathe(
    through([0.05, 0], [0.07, 0.06], [0.125, 0.13], [0.13, 0.2], [0.085, 0.27], [0, 0.3]),
    16
  )
  return [
    glossy(STEEL, sweep(coil, [0.015], 24, 4), band(0.065, 0.04).translate(x, 1.81, 0)),
    glowing(fade(accent, 1.88, '#fffce0', 2.15), bulb.translate(x, 1.84, 0)),
  ]
}

function toolbox(): Parts {
  const jaws = subtract(
    0.02,
    egg([-0.6, 1.72, -0.6], [0.15, 0.15, 0.055]),
    capsule([-0.61, 1.74, -0.6], [-0.72, 1.94, -0.6], 0.07)
  )
  const spanner = blend(0.04, capsule([-0.14, 0.85, -0.36], [-0.54, 1.61, -0.6], 0.042), jaws)
  return [
    glossy(RED, sculpt(box([0, 0.76, -0.3], [0.23, 0.16, 0.11], 0.04), 120)),
    glossy(GOLD, sculpt(box([0, 0.8, -0.41], [0.05, 0.045, 0.025], 0.02), 50)),
    glossy(STEEL, sculpt(spanner, 300, 54)),
  ]
}

function chassis(accent: string): Parts {
  const drum = box([0, 0.74, 0], [0.235, 0.25, 0.19], 0.11)
  const apron = intersect(0.015, wrap(drum, 0.018, 0.5, 0.88), (x, y, z) =>
    Math.max(0.05 - z, Math.abs(x) - 0.2 + (y - 0.5) * 0.2)
  )
  const bolt = through([0.03, 0.83], [-0.03, 0.75], [0.03, 0.74], [-0.03, 0.65])
  return [
    on(
      'chest',
      glossy(PAINTWORK, sculpt(drum, 220)),
      matte(APRON, sculpt(apron, 160)),
      matte(NAVY, decal(drum, oval([0, 0.74], [0.1, 0.11], { corners: 12 }), 0.024)),
      glowing(accent, stroke(drum, bolt, [0.004, 0.022, 0.022, 0.004], 0.029, 3)),
      toolbox()
    ),
    arms(STEEL, [0.05]),
    on('arm', paired(glossy(APRON, bead([0.26, 0.89, 0], 0.095)))),
    on('fore', paired(glossy(PAINTWORK, armBand(0.49, 0.09, 0.075, 0.125)))),
    hands(APRON, 1.25),
    legs(STEEL, [0.055]),
    on('shin', paired(glossy(APRON, legBand(0.28, 0.115, 0.04, 0.095)))),
    boots(PAINTWORK, NAVY, 1.25),
  ]
}

/** A workshop robot with a wide screen for a face and a spanner too big for any nut. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, SPRING_ROOT, [
    on('head', head()),
    litFace(FACE, accent, { smile: 0.028, slant: -0.008 }),
    on(bending('head', 1.58, 'hair', 1.78), brightIdea(accent)),
    chassis(accent),
  ])
}
