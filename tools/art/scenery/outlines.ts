import { clamp, lerp } from '@modules/math/scalar'
import { type FlatPoint, times } from '../kit/points'
import { bearings, DEGREE } from './compass'

export type Outline = readonly FlatPoint[]

/** A point on a plan, where bearing 0 is +Y. */
export function spoke(bearing: number, radius: number): FlatPoint {
  return [Math.sin(bearing * DEGREE) * radius, Math.cos(bearing * DEGREE) * radius]
}

export function circle(radius: number, corners = 56): FlatPoint[] {
  return bearings(corners).map((bearing) => spoke(bearing, radius))
}

export function arc(radius: number, from: number, to: number, steps: number): FlatPoint[] {
  return times(steps + 1, (step) => spoke(lerp(from, to, step / steps), radius))
}

export function moved(outline: Outline, [byX, byY]: FlatPoint): FlatPoint[] {
  return outline.map(([x, y]) => [x + byX, y + byY])
}

/** Swings an outline about the origin, so that its +Y points along the bearing. */
export function swung(outline: Outline, bearing: number): FlatPoint[] {
  const [sine, cosine] = spoke(bearing, 1)
  return outline.map(([x, y]) => [x * cosine + y * sine, y * cosine - x * sine])
}

/** Completes an outline from its +X half. */
export function mirrored(...half: FlatPoint[]): FlatPoint[] {
  const other = half.filter(([x]) => x > 1e-6).map(([x, y]): FlatPoint => [-x, y])
  return [...half, ...other.reverse()]
}

/** A leaf along +Y, pointed at both ends. */
export function petal(from: number, to: number, halfWidth: number): FlatPoint[] {
  return mirrored(
    ...times(9, (step): FlatPoint => [
      halfWidth * Math.sin(Math.PI * (step / 8) ** 1.3),
      lerp(from, to, step / 8),
    ])
  )
}

function between([fromX, fromY]: FlatPoint, [toX, toY]: FlatPoint, share: number): FlatPoint {
  return [lerp(fromX, toX, share), lerp(fromY, toY, share)]
}

function mapEdges(
  outline: Outline,
  visit: (from: FlatPoint, to: FlatPoint) => FlatPoint[]
): FlatPoint[] {
  return outline.flatMap((from, corner) => visit(from, outline[(corner + 1) % outline.length]))
}

function subdivided(outline: Outline, longest: number): FlatPoint[] {
  return mapEdges(outline, (from, to) => {
    const steps = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / longest)
    return times(steps, (step) => between(from, to, step / steps))
  })
}

/** The part of an outline where `depth` is positive. */
function clipped(outline: Outline, depth: (point: FlatPoint) => number): FlatPoint[] {
  return mapEdges(outline, (from, to) => {
    const [here, there] = [depth(from), depth(to)]
    const crossing = here > 0 !== there > 0 ? [between(from, to, here / (here - there))] : []
    return here > 0 ? [from, ...crossing] : crossing
  })
}

/** Trims tiles to the band between two radii, with a corner to hold light every `step` metres. */
export function trimmedToBand(
  tiles: readonly Outline[],
  inner: number,
  outer: number,
  step: number
): Outline[] {
  const intoBand = ([x, y]: FlatPoint): FlatPoint => {
    const factor = clamp(Math.hypot(x, y), inner, outer) / Math.hypot(x, y)
    return [x * factor, y * factor]
  }
  return tiles
    .map((tile) => clipped(subdivided(tile, step), (point) => Math.hypot(...point) - inner))
    .map((tile) => clipped(tile, (point) => outer - Math.hypot(...point)))
    .filter((tile) =>
      tile.some(
        (point) => Math.abs(Math.hypot(...point) - (inner + outer) / 2) < (outer - inner) / 2 - 0.12
      )
    )
    .map((tile) =>
      mapEdges(tile, (from, to) => {
        const isOnInnerEdge = Math.max(Math.hypot(...from), Math.hypot(...to)) < inner + 0.08
        return isOnInnerEdge ? times(3, (third) => between(from, to, third / 3)) : [from]
      }).map(intoBand)
    )
}

/** Crazy paving: the ground nearest to each seed, with `gap` metres between neighbours. */
export function paving(seeds: readonly FlatPoint[], gap: number, largest = 3): Outline[] {
  return seeds.map((seed) =>
    seeds.reduce(
      (cell: Outline, other) => {
        const [towardsX, towardsY] = [other[0] - seed[0], other[1] - seed[1]]
        const apart = Math.hypot(towardsX, towardsY)
        if (other === seed) return cell
        return clipped(
          cell,
          ([x, y]) =>
            (apart - gap) / 2 - ((x - seed[0]) * towardsX + (y - seed[1]) * towardsY) / apart
        )
      },
      moved(circle(largest, 7), seed)
    )
  )
}

/** Points spread evenly over a disc, as a sunflower spreads its seeds. */
export function sunflower(count: number, radius: number): FlatPoint[] {
  return times(count, (index) => spoke(index * 137.508, radius * Math.sqrt((index + 0.5) / count)))
}
