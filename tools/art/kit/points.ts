import { CatmullRomCurve3, Vector3 } from 'three'
import { lerp } from '@modules/math/scalar'

/** Metres, Y up, facing +Z. */
export type Point = readonly [x: number, y: number, z: number]
export type FlatPoint = readonly [x: number, y: number]

/** Turning by this each time spreads points evenly. */
export const GOLDEN_ANGLE = 2.39996

export function vector([x, y, z = 0]: Point | FlatPoint): Vector3 {
  return new Vector3(x, y, z)
}

/** A list of points that keeps its tuple type and, unlike a nested array, stays on one line. */
export function through(...points: Point[]): Point[]
export function through(...points: FlatPoint[]): FlatPoint[]
export function through(...points: (Point | FlatPoint)[]): (Point | FlatPoint)[] {
  return points
}

export function spline(points: readonly (Point | FlatPoint)[], closed = false): CatmullRomCurve3 {
  return new CatmullRomCurve3(points.map(vector), closed)
}

/** Reads evenly spaced values at `share`, from 0 (the first) to 1 (the last). */
export function valueAlong(values: readonly number[], share: number): number {
  const position = share * (values.length - 1)
  const index = Math.floor(position)
  return lerp(values[index], values[index + 1] ?? values[index], position - index)
}

export function centreOf(outline: readonly FlatPoint[]): FlatPoint {
  const mean = (axis: number): number =>
    outline.reduce((sum, point) => sum + point[axis], 0) / outline.length
  return [mean(0), mean(1)]
}

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index))
}
