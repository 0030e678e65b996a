import type { Color, ColorRepresentation, Vector3 } from 'three'
import { mix } from '../kit/paint'

/** Colours at rising positions. */
export type Ramp = readonly (readonly [position: number, colour: string])[]
export type Palette = readonly [dark: string, middle: string, bright: string]

export function rampAt(ramp: Ramp, position: number): Color {
  const next = ramp.findIndex(([stop], index) => index > 0 && position <= stop)
  const upper = next < 0 ? ramp.length - 1 : next
  const [[from, below], [to, above]] = ramp.slice(upper - 1)
  return mix(below, above, (position - from) / (to - from))
}

export function tone([dark, middle, bright]: Palette, brightness: number): Color {
  return brightness < 0.5
    ? mix(dark, middle, brightness * 2)
    : mix(middle, bright, brightness * 2 - 1)
}

/** Paint that changes from `low` to `high` between two heights. */
export function rising(
  low: ColorRepresentation,
  high: ColorRepresentation,
  bottom: number,
  top: number
): (position: Vector3) => Color {
  return ({ y }) => mix(low, high, (y - bottom) / (top - bottom))
}
