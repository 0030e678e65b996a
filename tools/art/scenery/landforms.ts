import {
  type BufferGeometry,
  ExtrudeGeometry,
  IcosahedronGeometry,
  Shape,
  Vector2,
  Vector3,
} from 'three'
import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js'
import { lerp, TAU } from '@modules/math/scalar'
import { weld } from '../kit/geometry'
import type { Paint } from '../kit/paint'
import { type Point, vector } from '../kit/points'
import { sheet } from '../kit/shapes'
import { degreesApart, polar } from './compass'
import type { Outline } from './outlines'
import type { Site } from './site'

const HORIZON = 175
const PERLIN = new ImprovedNoise()

/** Smooth noise over the ground, from about -1 to 1, with features `size` metres across. */
export function swell({ x, z }: Vector3, size: number): number {
  return PERLIN.noise(x / size, size, z / size) * 1.6
}

/** A level ring or disc that faces up. */
export function annulus(inner: number, outer: number, sides: number, rows = 1): BufferGeometry {
  return sheet(sides, rows, (round, out) => polar(round * 360, lerp(inner, outer, out)))
}

/** An outline in XY, made `depth` thick about z = 0. */
export function cutout(outline: Outline, depth: number): BufferGeometry {
  const shape = new Shape(outline.map((point) => new Vector2(...point)))
  return new ExtrudeGeometry(shape, { depth, bevelEnabled: false }).translate(0, 0, -depth / 2)
}

/** Land from `inner` out to the horizon, in cells that grow with distance. */
export function terrain(
  site: Site,
  inner: number,
  heightAt: (point: Vector3) => number
): BufferGeometry {
  return weld(
    sheet(site.detail(120, 56), site.detail(42, 20), (round, out) => {
      const [x, , z] = polar(round * 360, inner * (HORIZON / inner) ** (out ** 1.3))
      return [x, heightAt(new Vector3(x, 0, z)), z]
    })
  )
}

/** Two ranges of hills on the horizon, which dip at the bearing `pass` to let the glare through. */
export function ridges(site: Site, colour: string, pass: number, tallness = 1): void {
  const ranges = [
    { radius: 170, height: 17, phase: 3 },
    { radius: 240, height: 32, phase: 7 },
  ]
  for (const { radius, height, phase } of ranges) {
    const strip = sheet(site.detail(140, 90), 1, (round, up) => {
      const angle = round * TAU
      const hills = Math.abs(Math.sin(angle * 5 + phase)) * 0.3 + 0.07 * Math.sin(angle * 37)
      const peaks = (1 - Math.abs(Math.sin(angle * 9 + phase * 2))) ** 2 * 0.5
      const dip = 1 - 0.75 * Math.exp(-(degreesApart(round * 360, pass) ** 2) / 150)
      return polar(round * 360, radius, up ? height * tallness * (0.15 + hills + peaks) * dip : -18)
    })
    site.glowing.add(colour, strip)
  }
}

/** Finds sites on a terrain, each facing the stage. */
export function groundFinder(
  site: Site,
  heightAt: (point: Vector3) => number
): (bearing: number, radius: number, scale?: number) => Site {
  return (bearing, radius, scale) =>
    site.around(bearing, radius, heightAt(vector(polar(bearing, radius))), scale)
}

/** A boulder about a metre in radius. */
export function boulder(site: Site, colour: Paint): void {
  const scale: Point = [site.random(0.9, 1.3), site.random(0.6, 0.85), 1]
  site
    .posed({ turn: site.random(0, 360), scale })
    .faceted.add(colour, new IcosahedronGeometry().rotateX(site.random(0, 3)))
}
