import type { BufferGeometry } from 'three'
import { blend, egg, type Field, grow, intersect } from '../kit/fields'
import { cushion, gem, piping, rod, rounded, star } from '../kit/ornaments'
import { type Point, through, times } from '../kit/points'
import { sculpt } from '../kit/sculpt'
import { hoop, lathe } from '../kit/shapes'
import { decal } from '../kit/stickers'
import type { Blueprint } from '../rig/blueprint'
import { fade, glossy, glowing, matte, moved, on, paired, type Parts, satin } from '../rig/parts'
import { WAIST } from '../rig/skeleton'
import { TORSOS, wrap } from './shared/body'
import { character } from './shared/character'
import { skirt } from './shared/cloth'
import { type Face, litFace } from './shared/face'
import { onFront } from './shared/head'
import { armBand, arms, boots, hands, legBand, legs, shoulderPlate } from './shared/limbs'

const ARMOUR = fade('#48c4f0', 0.2, '#98ecff', 1.7)
const SUIT = '#5048b0'
/** Without it, she would vanish on her own glacier. */
const BEACON = '#ffc838'
const SNOW = '#f8fcff'
const CREST_ROOT: Point = [0, 1.78, 0]

const HELMET = blend(
  0.12,
  egg([0, 1.35, 0], [0.35, 0.3, 0.33]),
  egg([0, 1.17, 0.05], [0.25, 0.17, 0.25])
)
const FACE: Face = {
  surface: grow(HELMET, 0.008),
  eye: [0.122, 1.315],
  eyeSize: 1.05,
  mouthY: 1.175,
}

/** A pointed hat like a snowy roof, with icicles along its eaves. */
function roofHat(accent: string): Parts {
  const roof = lathe(
    through([0.2, 1.52], [0.55, 1.48], [0.57, 1.51], [0.36, 1.62], [0.2, 1.74]),
    28
  )
  const snowline: Field = (x, y, z) => 1.64 + 0.03 * Math.cos(Math.atan2(x, z) * 7) - y
  const heap: Field = (x, y, z) => (y - 1.9 + Math.hypot(x, z, 0.06) * 0.64) * 0.84
  const drift = intersect(0.04, heap, snowline)
  const icicles = [1, 1.35, 1.7, 2.2, 2.8].map((bearing, index) => {
    const [x, z] = [Math.sin(bearing) * 0.51, Math.cos(bearing) * 0.51]
    return rod([x, 1.5, z], [x, index % 2 ? 1.22 : 1.33, z], 0.045, 0.012)
  })
  return [
    glossy(BEACON, roof),
    satin(SNOW, sculpt(drift, 620, 56), hoop(0.555, 0.03, 28).translate(0, 1.5, 0)),
    paired(glossy(fade(accent, 1.25, SNOW, 1.5), icicles)),
  ]
}

function visor(): Parts {
  const glass = rounded(
    through(
      [0, 1.1],
      [0.17, 1.15],
      [0.27, 1.32],
      [0.21, 1.45],
      [0, 1.46],
      [-0.21, 1.45],
      [-0.27, 1.32],
      [-0.17, 1.15]
    ),
    24
  )
  return [
    glossy(ARMOUR, sculpt(HELMET, 600)),
    satin(fade('#201c60', 1.15, '#4038a0', 1.5), decal(FACE.surface, glass, 0, 4)),
    glossy(
      SNOW,
      piping(
        glass.map((point) => onFront(HELMET, point)),
        0.022
      )
    ),
  ]
}

function armour(accent: string): Parts {
  const breastplate = wrap(TORSOS.slim, 0.04, 0.72, 2)
  const snowflake = (radius: number, depth: number): BufferGeometry =>
    cushion(star([0, 0.82], radius, 6, 0.45), depth, 2)
  return [
    on(WAIST, matte(SUIT, sculpt(TORSOS.slim, 160))),
    on(
      'chest',
      glossy(BEACON, sculpt(breastplate, 220)),
      glossy(SNOW, snowflake(0.38, 0.06).translate(0, -0.06, -0.24)),
      glowing(
        accent,
        snowflake(0.085, 0.03).translate(0, 0.02, 0.175),
        snowflake(0.2, 0.05).translate(0, -0.06, -0.28)
      )
    ),
    skirt({ length: 0.2, flare: 0.11, waist: 0.165, parting: 0.25 }, BEACON, SNOW),
    on('hips', glossy(SNOW, sculpt(wrap(TORSOS.slim, 0.03, 0.575, 0.635), 110))),
    arms(SUIT, [0.06, 0.06, 0.055, 0.05]),
    on('chest', paired(glossy(SNOW, shoulderPlate(0.125)))),
    on('fore', paired(glossy(ARMOUR, armBand(0.49, 0.072, 0.065, 0.095)))),
    hands(BEACON, 0.95),
    legs(SUIT, [0.075, 0.08, 0.07, 0.065]),
    on('shin', paired(glossy(SNOW, legBand(0.26, 0.092, 0.03, 0.108)))),
    boots(BEACON, SNOW),
  ]
}

/** An ice trooper who has stood still for so long that snow has settled on her. */
export function blueprint(accent: string): Blueprint {
  return character(FACE, CREST_ROOT, [
    on(
      'head',
      visor(),
      moved(
        (part) => part.translate(0, -1.5, 0).rotateX(-0.14).translate(0, 1.5, 0),
        roofHat(accent)
      )
    ),
    litFace(FACE, accent, { smile: 0, lidY: 0.018 }),
    on(
      'hair',
      glowing(
        fade(accent, 1.9, '#ffffff', 2.15),
        times(6, (arm) =>
          gem([0.036, 0.1, 0.036])
            .translate(0, 0.1, 0)
            .rotateZ((arm * Math.PI) / 3)
            .translate(0, 2.02, -0.06)
        )
      )
    ),
    armour(accent),
  ])
}
