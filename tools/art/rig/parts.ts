import type { BufferGeometry } from 'three'
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js'
import { smoothstep } from '@modules/math/scalar'
import { mirror } from '../kit/geometry'
import { GLOSS, GLOW, MATTE, mix, paint, type Paint } from '../kit/paint'
import { bind, type Binding } from './skeleton'

/** One shape for each colour, so that colours meet in crisp edges. Lists may nest freely. */
export type Parts = BufferGeometry | Parts[]

type Painter = (colour: Paint, ...shapes: Parts[]) => BufferGeometry[]

export function listParts(parts: Parts): BufferGeometry[] {
  return Array.isArray(parts) ? parts.flatMap(listParts) : [parts]
}

function painter(finish: number): Painter {
  return (colour, ...shapes) =>
    listParts(shapes).map((shape) => mergeVertices(paint(shape, colour, finish)))
}

export const glowing = painter(GLOW)
/** Mostly self-lit, so that eyes and teeth stay bright in shade. */
export const bright = painter(0.2)
export const matte = painter(MATTE)
/** The soft sheen of skin, hair and leather. */
export const satin = painter(0.58)
export const glossy = painter(GLOSS)

/** Fades from one colour to another along an axis. */
export function fade(
  from: string,
  start: number,
  to: string,
  end: number,
  axis: 'x' | 'y' | 'z' = 'y'
): Paint {
  return (position) => mix(from, to, smoothstep(start, end, position[axis]))
}

/** Parts modelled on the left, at +X, with their mirror images. Pair first, then bind with `on`. */
export function paired(...parts: Parts[]): Parts {
  return listParts(parts).map((part) => [mirror(part), part])
}

/** Moves or turns a group of parts as one. */
export function moved(move: (part: BufferGeometry) => BufferGeometry, ...parts: Parts[]): Parts {
  return listParts(parts).map(move)
}

export function on(binding: Binding, ...parts: Parts[]): Parts {
  return listParts(parts).map((part) => bind(part, binding))
}
