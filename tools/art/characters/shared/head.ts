import type { BufferGeometry } from 'three'
import { smoothstep } from '@modules/math/scalar'
import {
  ball,
  blend,
  egg,
  type Field,
  fieldNormal,
  slab,
  subtract,
  symmetric,
} from '../../kit/fields'
import { aim, band, bead } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import { type FlatPoint, type Point, through, vector } from '../../kit/points'
import { sculpt } from '../../kit/sculpt'
import { hoop, lathe } from '../../kit/shapes'
import { decal, frontZ, oval } from '../../kit/stickers'
import { bright, fade, glossy, matte, paired, type Parts, satin } from '../../rig/parts'
import { type Face, nearEye } from './face'

/** Full cheeks, and eyes that sit low and wide. */
export const ROUND_FACE: Face = {
  surface: blend(
    0.12,
    egg([0, 1.37, 0], [0.345, 0.32, 0.315]),
    egg([0, 1.21, 0.04], [0.33, 0.205, 0.275])
  ),
  eye: [0.142, 1.29],
  eyeSize: 1,
  mouthY: 1.15,
}

const FACE_AND_EARS = blend(
  0.05,
  egg([0, 1.24, 0.26], [0.36, 0.3, 0.34]),
  symmetric(ball([0.36, 1.22, 0.03], 0.1)),
  slab(0, 1.13)
)

/** Trims a mass of hair to the round face's hairline. */
export function haircut(hair: Field): Field {
  return subtract(0.04, hair, FACE_AND_EARS)
}

const SCALP = egg([0, 1.39, -0.05], [0.385, 0.365, 0.37])

/** Short hair, to blend locks on to. */
export const HAIR_CAP = haircut(SCALP)

/** A strap round the hair, higher at the brow than at the nape. */
export function headband(margin: number, halfHeight: number): BufferGeometry {
  const radius = 0.372 + margin
  const profile = through(
    [radius - 0.05, -halfHeight],
    [radius + 0.005, -halfHeight * 0.8],
    [radius - 0.008, halfHeight * 0.8],
    [radius - 0.06, halfHeight]
  )
  return lathe(profile, 24).rotateX(-0.2).translate(0, 1.49, -0.05)
}

export function onFront(surface: Field, [x, y]: FlatPoint): Point {
  return [x, y, frontZ(surface, x, y)]
}

/** The bare head, with a blush on each cheek. */
export function skull(face: Face, skin: string, blush: string, triangles = 600): Parts {
  const cheek = vector(onFront(face.surface, nearEye(face, [0.078, -0.12])[0]))
  return satin(
    (position) => {
      const distance = cheek.distanceTo(position.setX(Math.abs(position.x)))
      return mix(skin, blush, 0.8 * smoothstep(0.12, 0.02, distance))
    },
    sculpt(face.surface, triangles)
  )
}

export function nose({ surface, mouthY }: Face, colour: string, radius = 0.03): Parts {
  return satin(
    colour,
    bead(onFront(surface, [0, mouthY + 0.035 + radius]), radius, [1.2, 0.85, 0.9])
  )
}

export function ears(skin: string, x = 0.36): Parts {
  return paired(satin(skin, bead([x, 1.25, 0.02], 0.07, [0.85, 1.1, 0.6])))
}

export function freckles(face: Face, colour: string): Parts {
  const spots = nearEye(face, ...through([0.02, -0.115], [0.06, -0.105], [0.05, -0.14]))
  return paired(
    matte(
      colour,
      spots.map((spot) => decal(face.surface, oval(spot, [0.009, 0.009], { corners: 6 }), 0.004))
    )
  )
}

interface Opening {
  y: number
  halfSize: FlatPoint
  pinch?: number
}

/** A hood or helmet with a hole for the face, and the loop that its trim should follow. */
export function openFronted(
  solid: Field,
  { y: centreY, halfSize, pinch = 1 }: Opening,
  triangles = 560
): { shell: BufferGeometry; edge: Point[] } {
  const [halfWidth, halfHeight] = halfSize
  const power = 2 / pinch
  const hole: Field = (x, y, z) => {
    const reach = Math.abs(x / halfWidth) ** power + Math.abs((y - centreY) / halfHeight) ** power
    return Math.max((reach ** (1 / power) - 1) * halfHeight, 0.08 - z)
  }
  return {
    shell: sculpt(subtract(0.02, solid, hole), triangles, 54),
    edge: oval([0, centreY], halfSize, { pinch, corners: 24 }).map((point) =>
      onFront(solid, point)
    ),
  }
}

/** A round lens in a rim, facing +Z at the origin. */
export function lens(radius: number, rim: string, glass: string): Parts {
  return [
    glossy(rim, band(radius, 0.035).rotateX(Math.PI / 2)),
    bright(
      fade(glass, -radius / 2, '#ffffff', radius * 1.6),
      bead([0, 0, 0.03], radius * 0.78, [1, 1, 0.35])
    ),
  ]
}

/** An empty frame in front of the left eye. */
export function eyeglass({ surface, eye }: Face, radius: number): BufferGeometry {
  const [x, y, z] = onFront(surface, eye)
  return aim(
    hoop(radius, 0.014, 18),
    [x, y, z + 0.035],
    fieldNormal(surface, vector([x, y, z]), 0.01).toArray()
  )
}
