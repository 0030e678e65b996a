import type { Vector3 } from 'three'
import { turnBetween } from '@modules/math/scalar'
import { type Point, times } from '../kit/points'

export const DEGREE = Math.PI / 180

/** Bearings are degrees: 0 is straight ahead of the audience (-Z), and 90 is to its right (+X). */
export function polar(bearing: number, radius: number, height = 0): Point {
  return [Math.sin(bearing * DEGREE) * radius, height, -Math.cos(bearing * DEGREE) * radius]
}

export function radiusOf({ x, z }: Vector3): number {
  return Math.hypot(x, z)
}

/** Bearings spread evenly round the circle. */
export function bearings(count: number, first = 0): number[] {
  return times(count, (index) => first + (index * 360) / count)
}

export function degreesApart(first: number, second: number): number {
  return Math.abs(turnBetween(first * DEGREE, second * DEGREE)) / DEGREE
}

export function isNear(bearing: number, others: readonly number[], within: number): boolean {
  return others.some((other) => degreesApart(bearing, other) < within)
}
