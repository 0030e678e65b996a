import { smoothstep } from '@modules/math/scalar'
import type { Field } from '../../kit/fields'
import { mix } from '../../kit/paint'
import { type FlatPoint, through } from '../../kit/points'
import { decal, oval, stroke } from '../../kit/stickers'
import { INK } from '../../rig/palette'
import { bright, glowing, matte, on, paired, type Parts, satin } from '../../rig/parts'

/**
 * Faces are stickers. The open eye and the open mouth ride their own bones, so shrinking a bone
 * uncovers the shut eye or the smile that is drawn beneath.
 */
export interface Face {
  surface: Field
  /** The centre of the left eye. */
  eye: FlatPoint
  eyeSize: number
  mouthY: number
}

interface EyeStyle {
  lashes?: boolean
  /** The colour of half-shut lids. */
  lids?: string
}

interface BrowStyle {
  thickness?: number
  /** Above 0 frowns, below 0 worries. */
  slant?: number
}

interface MouthStyle {
  width?: number
  depth?: number
  /** How far the corners curl up. */
  smile?: number
  line?: string
}

export const BROW_RISE = 0.135
const MOUTH_RED = '#5c1424'

/** Places points given from the eye's centre, at the eye's size. */
export function nearEye({ eye, eyeSize }: Face, ...offsets: FlatPoint[]): FlatPoint[] {
  return offsets.map(([x, y]) => [eye[0] + x * eyeSize, eye[1] + y * eyeSize])
}

function upperLid(face: Face, { lashes, lids }: EyeStyle): Parts {
  const { surface } = face
  if (lids) {
    const lid = oval([0, 0], [0.082, 0.092]).map(([x, y]): FlatPoint => [x, Math.max(y, 0.024)])
    const edge = nearEye(
      face,
      [-0.082, 0.02],
      [0, 0.026],
      [0.07, 0.026],
      lashes ? [0.112, 0.055] : [0.088, 0.018]
    )
    return [
      satin(lids, decal(surface, nearEye(face, ...lid.slice(0, 9)), 0.02)),
      matte(INK, stroke(surface, edge, [0.005, 0.01, 0.012, 0.004], 0.023, 6)),
    ]
  }
  const corner: FlatPoint = lashes ? [0.108, 0.06] : [0.08, 0.012]
  const edge = nearEye(face, [-0.074, 0.02], [-0.042, 0.072], [0.013, 0.084], [0.063, 0.05], corner)
  const weight = lashes ? 0.014 : 0.009
  return matte(INK, stroke(surface, edge, [0.003, 0.009, weight, weight, 0.003], 0.016))
}

export function eyes(face: Face, iris: string, style: EyeStyle = {}): Parts {
  const { surface, eye } = face
  const disc = (centre: FlatPoint, size: FlatPoint, lift: number, rings = 1): Parts =>
    decal(surface, nearEye(face, ...oval(centre, size)), lift, rings)
  const shut = nearEye(face, [-0.057, -0.01], [0, -0.035], [0.058, -0.01])
  // The catchlight is on the same side in both eyes, so it is not mirrored.
  const catchlights = [1, -1].map((side) => {
    const spot = oval([-0.01 - 0.02 * side, style.lids ? -0.006 : 0.028], [0.018, 0.02], {
      corners: 8,
    })
    return decal(
      surface,
      nearEye(face, ...spot).map(([x, y]) => [x * side, y]),
      0.018
    )
  })
  return [
    on('head', paired(matte(INK, stroke(surface, shut, [0.005, 0.012, 0.005], 0.002, 6)))),
    on(
      'eye',
      paired(
        bright('#fff8f0', disc([0, 0], [0.076, 0.086], 0.007, 2)),
        bright(
          ({ y }) => mix(iris, '#141838', 0.9 * smoothstep(-0.07, 0.04, y - eye[1])),
          disc([-0.01, -0.003], [0.054, 0.068], 0.012)
        ),
        bright('#150c22', disc([-0.011, 0.002], [0.033, 0.044], 0.015)),
        upperLid(face, style)
      ),
      glowing('#ffffff', catchlights)
    ),
  ]
}

export function brows(
  face: Face,
  colour: string,
  { thickness = 0.016, slant = 0 }: BrowStyle = {}
): Parts {
  const arch = nearEye(
    face,
    [-0.067, BROW_RISE - 0.01 - slant],
    [0, BROW_RISE + 0.007],
    [0.073, BROW_RISE - 0.013 + slant]
  )
  const widths = [thickness * 0.8, thickness, thickness * 0.4]
  return on('brow', paired(matte(colour, stroke(face.surface, arch, widths, 0.016, 6))))
}

export function mouth(
  { surface, mouthY }: Face,
  { width = 0.085, depth = 0.07, smile = 0.024, line = MOUTH_RED }: MouthStyle = {}
): Parts {
  const curled = ([x, y]: FlatPoint): FlatPoint => [
    x,
    mouthY - 0.012 + y + smile * (x / width) ** 2,
  ]
  const across = (share: number, y: number): FlatPoint[] =>
    through([-width * share, y], [0, y], [width * share, y]).map(curled)
  const opening = oval([0, 0.004], [width * 0.92, depth]).map(([x, y]) =>
    curled([x, Math.min(y, 0.004)])
  )
  const tooth = depth * 0.16
  const tongue = oval(curled([0, -depth * 0.62]), [width * 0.45, depth * 0.24], { corners: 10 })
  return [
    on('head', matte(line, stroke(surface, across(1, 0), [0.004, 0.01, 0.004], 0.004))),
    on(
      'mouth',
      matte(MOUTH_RED, decal(surface, opening, 0.008, Math.ceil(depth / 0.04))),
      bright('#ff7080', decal(surface, tongue, 0.013)),
      bright(
        '#ffffff',
        stroke(surface, across(0.68, 0.002 - tooth), [tooth * 0.65, tooth, tooth * 0.65], 0.013, 4)
      )
    ),
  ]
}

/** A whole face in lights, for a screen, a visor or a furnace. `lidY` cuts off the eyes' tops. */
export function litFace(
  face: Face,
  colour: string,
  { smile = 0.02, lidY = 1, slant = 0 } = {}
): Parts {
  const { surface, mouthY } = face
  const line = (path: FlatPoint[], lift: number): Parts =>
    glowing(colour, stroke(surface, path, [0.01], lift, 6))
  const eye = oval([0, 0], [0.062, 0.08], { pinch: 0.85 }).map(([x, y]): FlatPoint => [
    x,
    Math.min(y, lidY),
  ])
  const pupilY = Math.min(0, lidY - 0.044)
  const pupil = oval([-0.008, pupilY], [0.035, 0.046], { corners: 12 })
  const sparkle = oval([0.004, pupilY + 0.018], [0.013, 0.014], { corners: 8 })
  const browY = Math.min(0.12, lidY + 0.06)
  const opening = oval([0, 0], [0.066, 0.062]).map(([x, y]): FlatPoint => [
    x,
    mouthY + Math.min(y, 0) + Math.max(smile, 0.008),
  ])
  return [
    on(
      'head',
      paired(line(nearEye(face, [-0.05, -0.005], [0, -0.022], [0.05, -0.005]), 0.005)),
      line(through([-0.06, mouthY + smile], [0, mouthY], [0.06, mouthY + smile]), 0.005)
    ),
    on(
      'eye',
      paired(
        glowing(colour, decal(surface, nearEye(face, ...eye), 0.01)),
        bright('#161a44', decal(surface, nearEye(face, ...pupil), 0.014)),
        glowing('#ffffff', decal(surface, nearEye(face, ...sparkle), 0.018))
      )
    ),
    on(
      'brow',
      paired(
        line(
          nearEye(face, [-0.06, browY - slant], [0, browY + smile / 2], [0.06, browY + slant]),
          0.012
        )
      )
    ),
    on('mouth', glowing(colour, decal(surface, opening, 0.009))),
  ]
}
