import { type BufferGeometry, type ColorRepresentation, ShapeUtils, Vector2 } from 'three'
import { buildGeometry } from '../kit/geometry'
import type { Paint } from '../kit/paint'
import { centreOf, type FlatPoint } from '../kit/points'
import type { Site } from './site'

/** A piece of floor, seen from above with +Y away from the audience. */
export interface Inlay {
  outline: readonly FlatPoint[]
  colour: Paint
  /** Shades a tile from `colour` at its edge to this in its middle. */
  heart?: ColorRepresentation
  glows?: boolean
  /** The pieces set into this one. They must lie inside it, and not touch each other. */
  holds?: readonly Inlay[]
}

function facingUp(points: readonly FlatPoint[], triangles: number[][]): BufferGeometry {
  const isClockwise = (corners: number[]): boolean =>
    ShapeUtils.isClockWise(corners.map((corner) => new Vector2(...points[corner])))
  return buildGeometry(
    points.flatMap(([x, y]) => [x, 0, -y]),
    triangles.flatMap((corners) => (isClockwise(corners) ? corners.reverse() : corners)),
    points.flatMap(() => [0, 1, 0])
  )
}

function fan(outline: readonly FlatPoint[]): BufferGeometry {
  const triangles = outline.map((_, corner) => [0, corner + 1, ((corner + 1) % outline.length) + 1])
  return facingUp([centreOf(outline), ...outline], triangles)
}

function pierced(outlines: (readonly FlatPoint[])[]): BufferGeometry {
  const [edge, ...holes] = outlines.map((outline) => outline.map((point) => new Vector2(...point)))
  return facingUp(outlines.flat(), ShapeUtils.triangulateShape(edge, holes))
}

/** Cuts a pattern into one surface. Nothing overlaps, so nothing flickers on a coarse depth buffer. */
export function layFloor(site: Site, { outline, colour, heart, glows, holds = [] }: Inlay): void {
  const surface = glows ? site.glowing : site
  if (heart === undefined) {
    surface.add(colour, pierced([outline, ...holds.map((piece) => piece.outline)]))
  } else {
    const edge = typeof colour === 'function' ? colour : (): ColorRepresentation => colour
    surface.add(
      (position, normal, index) => (index === 0 ? heart : edge(position, normal, index)),
      fan(outline)
    )
  }
  for (const piece of holds) layFloor(site, piece)
}
