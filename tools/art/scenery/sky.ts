import {
  type BufferGeometry,
  CircleGeometry,
  Color,
  type ColorRepresentation,
  Matrix4,
  RingGeometry,
  SphereGeometry,
  Vector3,
} from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { sheet } from '../kit/shapes'
import { brightnessAt, type Climate, directionOf, skyAt, type SkySpot } from './climate'
import { polar } from './compass'
import type { Site } from './site'

/** Far enough apart for a 16-bit depth buffer to keep them in order. */
export const SKY_DISTANCE = {
  dome: 420,
  veil: 400,
  stars: 380,
  sun: 360,
  planets: 325,
  clouds: 270,
}
const PLANET_TILT = 0.35
/** Each hump of a cloud: how far along it stands, and its height. */
const CLOUD_HUMPS = [0.14, 0.3, 0.48, 0.67, 0.85].map((along, hump) => ({
  along,
  height: [6, 12, 17, 11, 5][hump],
}))

/** A colour, and how much of the sky behind it it covers. */
type Tint = (position: Vector3, normal: Vector3, index: number) => [ColorRepresentation, number]

interface Planet extends SkySpot {
  radius: number
  bands: readonly [string, string]
  rings?: string
}

/** Paints the sky. All of it is solid geometry, which looks see-through by taking the sky's colour. */
export class Sky {
  constructor(
    readonly site: Site,
    private readonly climate: Climate
  ) {}

  add(shape: BufferGeometry, tint: Tint): void {
    this.site.add((position, normal, index) => {
      const [colour, cover] = tint(position, normal, index)
      return skyAt(this.climate, position).lerp(new Color(colour), cover)
    }, shape)
  }

  /** Hangs a shape in the sky with its +Z towards the stage. */
  hang(shape: BufferGeometry, spot: SkySpot, distance: number, tint: Tint): void {
    const direction = directionOf(spot)
    const facing = new Matrix4().lookAt(new Vector3(), direction, new Vector3(0, 1, 0))
    this.add(shape.applyMatrix4(facing.setPosition(direction.multiplyScalar(distance))), tint)
  }

  dome(): void {
    const shape = sheet(this.site.detail(48, 26), this.site.detail(36, 20), (round, up) => {
      // Rows crowd at the horizon, where the colour changes fastest.
      const latitude = up * 2 - 1
      const elevation = (Math.sign(latitude) * Math.abs(latitude) ** 1.9 * Math.PI) / 2
      return polar(
        round * 360,
        Math.cos(elevation) * SKY_DISTANCE.dome,
        Math.sin(elevation) * SKY_DISTANCE.dome
      )
    })
    this.site.add((position) => skyAt(this.climate, position), shape)
  }

  /** A disc in the middle of the glare. */
  sun(colour: string, radius: number): void {
    this.hang(new CircleGeometry(radius, 40), this.climate.glare, SKY_DISTANCE.sun, () => [
      colour,
      1,
    ])
  }

  stars(count: number, lowest = 0.17): void {
    const { site } = this
    const scatter = site.posed({})
    for (let star = 0; star < count * site.detail(1, 0.4); star++) {
      const height = lowest + (0.99 - lowest) * scatter.random() ** 1.6
      const spot = { bearing: scatter.random(0, 360), rise: Math.tan(Math.asin(height)) }
      const cover = smoothstep(lowest - 0.08, lowest + 0.2, height) * scatter.random(0.4, 1)
      this.hang(new CircleGeometry(scatter.random(0.45, 1.05), 4), spot, SKY_DISTANCE.stars, () => [
        '#ffffff',
        cover,
      ])
    }
  }

  planet({ radius, bands, rings, ...spot }: Planet): void {
    const sides = radius < 8 ? 14 : this.site.detail(40, 20)
    const rows = radius < 8 ? 8 : this.site.detail(22, 14)
    const towardsLight = directionOf(this.climate.glare)
      .addScaledVector(directionOf(spot), -1.05)
      .normalize()
    const globe = new SphereGeometry(radius, sides, rows).rotateZ(PLANET_TILT)
    this.hang(globe, spot, SKY_DISTANCE.planets, (_position, normal, index) => [
      mix(...bands, 0.5 + 0.5 * Math.sin((Math.floor(index / (sides + 1)) / rows) * 28)),
      0.1 + 0.85 * smoothstep(-0.35, 0.6, normal.dot(towardsLight)),
    ])
    if (!rings) return
    for (const { inner, outer } of [
      { inner: 1.3, outer: 1.6 },
      { inner: 1.66, outer: 1.85 },
    ]) {
      const ring = new RingGeometry(radius * inner, radius * outer, this.site.detail(56, 28))
      this.hang(ring.rotateX(-1.3).rotateZ(PLANET_TILT), spot, SKY_DISTANCE.planets, () => [
        rings,
        0.55,
      ])
    }
  }

  /** Flat, scalloped clouds, one at each bearing, that fade into the sky at their feet. `lift` raises them. */
  clouds(at: readonly number[], dark: string, bright: string, lift = 0): void {
    const { site, climate } = this
    at.forEach((bearing, index) => {
      const width = site.random(15, 22)
      const foot = lift + (index % 2 ? site.random(26, 34) : site.random(14, 20))
      const humps = CLOUD_HUMPS.map(({ along, height }) => ({
        along,
        height: height * site.random(0.75, 1.15),
        reach: site.random(0.12, 0.15),
      }))
      const top = (share: number): number =>
        Math.max(
          0.01,
          ...humps.map(
            ({ along, height, reach }) =>
              height * Math.sqrt(Math.max(0, 1 - ((share - along) / reach) ** 2))
          )
        )
      const card = sheet(site.detail(48, 20), 1, (along, up) =>
        polar(bearing + (along - 0.5) * width, SKY_DISTANCE.clouds, foot + up * top(along))
      )
      this.add(card, (position) => [
        mix(dark, bright, brightnessAt(climate, position.clone().normalize())),
        0.03 + Math.min(0.9, (position.y - foot) / 17),
      ])
    })
  }
}
