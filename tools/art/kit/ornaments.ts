import {
  type BufferGeometry,
  OctahedronGeometry,
  Quaternion,
  SphereGeometry,
  TubeGeometry,
  Vector3,
} from 'three'
import { lerp, TAU } from '@modules/math/scalar'
import { weld } from './geometry'
import { centreOf, type FlatPoint, type Point, spline, through, times, vector } from './points'
import { lathe, sheet, sweep } from './shapes'

/** Moves a shape to `position`, with what was its +Y along `direction`. */
export function aim(shape: BufferGeometry, position: Point, direction: Point): BufferGeometry {
  const turn = new Quaternion().setFromUnitVectors(
    new Vector3(0, 1, 0),
    vector(direction).normalize()
  )
  return shape.applyQuaternion(turn).translate(...position)
}

/** A small ball, with as many sides as its size deserves. */
export function bead(centre: Point, radius: number, stretch: Point = [1, 1, 1]): BufferGeometry {
  const sides = radius < 0.035 ? 8 : radius < 0.06 ? 10 : 12
  return new SphereGeometry(radius, sides, sides - 4).scale(...stretch).translate(...centre)
}

export function rod(from: Point, to: Point, radius: number, toRadius = radius): BufferGeometry {
  return sweep([from, to], [radius, toRadius], 1, radius < 0.03 ? 5 : 8)
}

/** A bevelled collar round Y, open in the middle. */
export function band(radius: number, halfHeight: number, topRadius = radius): BufferGeometry {
  const bevel = 0.013
  return lathe(
    through(
      [radius * 0.45, -halfHeight],
      [radius - bevel, -halfHeight],
      [radius, bevel - halfHeight],
      [topRadius, halfHeight - bevel],
      [topRadius - bevel, halfHeight],
      [radius * 0.45, halfHeight]
    ),
    12
  )
}

/** A closed tube of trim, which hides the ragged edge of a cut. */
export function piping(loop: readonly Point[], thickness: number, segments = 28): BufferGeometry {
  return new TubeGeometry(spline(loop, true), segments, thickness, 5, true)
}

export function gem(halfSize: Point): BufferGeometry {
  return new OctahedronGeometry(1).scale(...halfSize)
}

/** An anticlockwise outline in XY, puffed up on both sides. Its centre must see all of its edge. */
export function cushion(
  outline: readonly FlatPoint[],
  halfDepth: number,
  rings = 4
): BufferGeometry {
  const [centreX, centreY] = centreOf(outline)
  return weld(
    sheet(outline.length, rings, (round, depth) => {
      const [x, y] = outline[Math.round(round * outline.length) % outline.length]
      const spread = Math.sin(depth * Math.PI)
      return [
        lerp(centreX, x, spread),
        lerp(centreY, y, spread),
        -Math.cos(depth * Math.PI) * halfDepth,
      ]
    })
  )
}

export function rounded(outline: readonly FlatPoint[], corners = 20): FlatPoint[] {
  return spline(outline, true)
    .getPoints(corners)
    .slice(1)
    .map(({ x, y }) => [x, y])
}

export function star([x, y]: FlatPoint, radius: number, points = 5, waist = 0.5): FlatPoint[] {
  return times(points * 2, (corner) => {
    const angle = (corner / points / 2) * TAU
    const reach = corner % 2 ? radius * waist : radius
    return [x - Math.sin(angle) * reach, y + Math.cos(angle) * reach]
  })
}
