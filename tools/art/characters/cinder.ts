import { smoothstep } from '@modules/math/scalar'
import { blend, box, grow, strand } from '../kit/fields'
import { aim, band, bead, gem, piping } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { type Point, through } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { lathe, sweep } from '../kit/shapes'
import { decal, oval, stroke } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { CREAM, GOLD } from '../rig/palette'
import { fade, glossy, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { bending, WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { type Face, litFace } from './shared/face'
import { onFront } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const ENAMEL = fade('#f05a1c', 0.2, '#ff9430', 1.6)
const IRON = '#7460b8'
const EMBER = '#ffe070'
const FLAME_ROOT: Point = [0, 1.62, 0]

const HELM = box([0, 1.33, 0.02], [0.32, 0.31, 0.3], 0.2)
const FACE: Face = { surface: grow(HELM, 0.008), eye: [0.118, 1.395], eyeSize: 0.85, mouthY: 1.17 }

function stoveMask(): Parts {
  const door = oval([0, 1.325], [0.245, 0.225], { pinch: 0.62, corners: 24 })
  const moustache = through(
    [0, 1.28, 0.34],
    [0.11, 1.26, 0.37],
    [0.24, 1.21, 0.36],
    [0.38, 1.24, 0.32],
    [0.41, 1.35, 0.31],
    [0.33, 1.38, 0.32],
    [0.31, 1.32, 0.33]
  )
  const crown = oval([0, 0.02], [0.235, 0.225], { corners: 8 }).map(([x, z]) =>
    gem([0.055, 0.11, 0.055]).translate(x, 1.69, z)
  )
  return [
    glossy(ENAMEL, sculpt(HELM, 540)),
    matte(fade('#7a2438', 1.1, '#2c1848', 1.45), decal(FACE.surface, door, 0, 4)),
    glossy(
      GOLD,
      piping(
        door.map((point) => onFront(HELM, point)),
        0.026
      ),
      band(0.25, 0.045, 0.275).translate(0, 1.64, 0.02),
      crown
    ),
    paired(satin(CREAM, sweep(moustache, [0.025, 0.062, 0.066, 0.045, 0.03, 0.022, 0.008], 24, 8))),
  ]
}

function flame(accent: string): Parts {
  const tongues = blend(
    0.05,
    strand(
      through([0, 1.7, 0], [0.04, 1.92, -0.02], [-0.05, 2.08, -0.05], [0.04, 2.26, -0.08]),
      [0.17, 0.15, 0.08, 0.012],
      10
    ),
    strand(through([0.1, 1.72, 0], [0.23, 1.88, 0], [0.24, 2.08, -0.04]), [0.1, 0.08, 0.012]),
    strand(through([-0.1, 1.72, 0], [-0.21, 1.85, 0], [-0.28, 2.02, -0.04]), [0.1, 0.08, 0.012])
  )
  return glowing(
    ({ y }, normal) =>
      mix(
        mix(accent, '#ff3c28', (y - 1.9) * 3),
        '#fff090',
        Math.abs(normal.z) ** 3 * smoothstep(2.2, 1.8, y)
      ),
    sculpt(tongues, 640)
  )
}

function boiler(accent: string): Parts {
  const torso = TORSOS.broad
  const hatch = oval([0, 0.77], [0.14, 0.105], { pinch: 0.75 })
  const bars = [-0.06, 0, 0.06].map((x) =>
    stroke(torso, through([x, 0.67], [x, 0.87]), [0.011], 0.014, 3)
  )
  const flue = moved(
    (part) => aim(part, [0.13, 0.66, -0.25], [0.75, 1, -0.25]),
    satin(
      IRON,
      lathe(through([0, 0], [0.09, 0.03], [0.08, 0.5], [0.13, 0.6], [0.12, 0.66], [0, 0.64]), 12)
    ),
    glossy(GOLD, band(0.1, 0.025).translate(0, 0.3, 0)),
    glowing(EMBER, bead([0, 0.66, 0], 0.085))
  )
  return [
    on(
      WAIST,
      glossy(ENAMEL, sculpt(torso, 340)),
      glowing(fade(EMBER, 0.68, accent, 0.86), decal(torso, hatch, 0.008, 2)),
      matte(
        IRON,
        bars,
        piping(
          hatch.map((point) => onFront(torso, point)),
          0.022,
          16
        )
      )
    ),
    on('hips', glossy(GOLD, sculpt(wrap(torso, 0.02, 0.52, 0.6), 110))),
    on('chest', paired(flue)),
    arms(IRON, [0.1, 0.1, 0.09, 0.08]),
    on('chest', paired(glossy(GOLD, shoulderPlate(0.18).translate(0.03, 0, 0)))),
    on('fore', paired(glossy(ENAMEL, armBand(0.5, 0.11, 0.06, 0.135)))),
    hands(IRON, 1.3),
    legs(IRON, [0.115, 0.115, 0.1, 0.09]),
    on('shin', paired(glossy(GOLD, legBand(0.26, 0.12, 0.03)))),
    boots(ENAMEL, IRON, 1.25),
  ]
}

/** A barrel-chested baron in a stove mask, with a flame for hair and a splendid moustache. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, FLAME_ROOT, [
    on('head', stoveMask()),
    litFace(FACE, EMBER, { smile: -0.012, slant: 0.012, lidY: 0.058 }),
    on(bending('head', 1.7, 'hair', 2.1), flame(accent)),
    boiler(accent),
  ])
}
