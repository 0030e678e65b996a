import {
  type BufferGeometry,
  Color,
  type ColorRepresentation,
  Float32BufferAttribute,
  type Vector3,
} from 'three'
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js'
import { clamp } from '@modules/math/scalar'
import { forEachVertex } from './geometry'

type PerVertex<Value> = Value | ((position: Vector3, normal: Vector3, index: number) => Value)
export type Paint = PerVertex<ColorRepresentation>
/** How a surface takes light. It travels in the colour's alpha, and is not opacity. */
export type Finish = PerVertex<number>

export const GLOW = 0
export const MATTE = 0.5
export const GLOSS = 1
/** Finishes below this give their own light, so nothing shades them. */
export const SELF_LIT = 0.25

export function mix(from: ColorRepresentation, to: ColorRepresentation, share: number): Color {
  return new Color(from).lerp(new Color(to), clamp(share, 0, 1))
}

/** Colours the vertices, and leaves the geometry indexed and ready to merge with any other. */
export function paint(
  shape: BufferGeometry,
  colour: Paint,
  finish: Finish = MATTE
): BufferGeometry {
  shape.deleteAttribute('uv')
  const geometry = shape.index ? shape : mergeVertices(shape)
  const colours: number[] = []
  forEachVertex(geometry, (position, normal, index) => {
    // The tip of a taper has no normal, which glTF forbids.
    if (normal.lengthSq() < 1e-8) normal.set(0, 1, 0)
    geometry.attributes.normal.setXYZ(index, ...normal.normalize().toArray())
    colours.push(
      ...new Color(typeof colour === 'function' ? colour(position, normal, index) : colour),
      typeof finish === 'function' ? finish(position, normal, index) : finish
    )
  })
  return geometry.setAttribute('color', new Float32BufferAttribute(colours, 4))
}
