import { type BufferGeometry, LatheGeometry, SphereGeometry, TorusGeometry, Vector2 } from 'three'
import { TAU } from '@modules/math/scalar'
import { buildGeometry, weld } from './geometry'
import { type FlatPoint, type Point, spline, valueAlong } from './points'

/** A grid bent into any shape. `u` and `v` run from 0 to 1; it faces the way of u × v. */
export function sheet(
  columns: number,
  rows: number,
  pointAt: (u: number, v: number) => Point
): BufferGeometry {
  const positions: number[] = []
  const indices: number[] = []
  for (let row = 0; row <= rows; row++) {
    for (let column = 0; column <= columns; column++) {
      positions.push(...pointAt(column / columns, row / rows))
      const here = row * (columns + 1) + column
      const above = here + columns + 1
      if (column < columns && row < rows) {
        indices.push(here, here + 1, above + 1, here, above + 1, above)
      }
    }
  }
  return buildGeometry(positions, indices)
}

/** An open tube along a curve. Its even rings let a joint bend it; `flute` twists ridges round it. */
export function sweep(
  points: readonly Point[],
  radii: readonly number[],
  rings = 8,
  sides = 6,
  flute = 0
): BufferGeometry {
  const curve = spline(points)
  const { normals, binormals } = curve.computeFrenetFrames(rings)
  return weld(
    sheet(sides, rings, (round, along) => {
      const ring = Math.round(along * rings)
      const angle = round * TAU
      const radius = valueAlong(radii, along) * (1 + flute * Math.sin(angle * 5 + along * 9))
      return curve
        .getPointAt(along)
        .addScaledVector(normals[ring], Math.cos(angle) * radius)
        .addScaledVector(binormals[ring], Math.sin(angle) * radius)
        .toArray()
    })
  )
}

/** Spins [radius, height] pairs about Y. Listed from the bottom up, it faces outwards. */
export function lathe(profile: readonly FlatPoint[], sides = 16): BufferGeometry {
  const outline = profile.map(([radius, height]) => new Vector2(Math.max(radius, 1e-3), height))
  return new LatheGeometry(outline, sides)
}

export function orb(radius: number, sides = 8): BufferGeometry {
  return new SphereGeometry(radius, sides, Math.max(3, Math.floor(sides * 0.6)))
}

/** A level ring round the origin. */
export function hoop(radius: number, thickness: number, segments = 24): BufferGeometry {
  return new TorusGeometry(radius, thickness, 5, segments).rotateX(Math.PI / 2)
}
