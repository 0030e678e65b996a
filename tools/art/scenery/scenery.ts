import type { BufferGeometry, Color, Vector3 } from 'three'

export type Detail = 'full' | 'light'
export type Layer = 'floor' | 'rim' | 'near' | 'far' | 'sky' | 'glow'

export interface Lamp {
  position: Vector3
  light: Color
  reach: number
}

/** A world as it is built: painted, but not yet lit. */
export interface Scenery {
  detail: Detail
  parts: Record<Layer, BufferGeometry[]>
  lamps: Lamp[]
}

/** Each vertex has a tag, which is stored as its colour's alpha. */
export const ALWAYS_SHOWN = 1

/** A rim prop's tag is its bearing, from 0 to 0.9. */
export function cutawayTag(bearing: number): number {
  return ((bearing + 360) % 360) / 400
}
