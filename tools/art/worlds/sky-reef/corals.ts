import type { BufferGeometry, Color, Vector3 } from 'three'
import { weld } from '../../kit/geometry'
import { type FlatPoint, through } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { type Palette, rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { spoke } from '../../scenery/outlines'
import type { Site } from '../../scenery/site'
import { CORALS, LAGOON, ROCK, SAND } from './palette'

/** A pleated fan a metre tall, cupped towards +Z. */
export function coralFan(site: Site, palette: Palette, cup = 0.2): void {
  const columns = 2 * Math.min(11, site.sides(0.28, 4))
  const rows = site.detail(3, 2)
  const fan = sheet(columns, rows, (across, out) => {
    const pleat = Math.round(across * columns) % 2
    const reach = out * (0.62 + 0.33 * Math.sin(across * Math.PI) + pleat * 0.05)
    const [x, y] = spoke((across - 0.5) * (70 + 70 * out), reach)
    return [x, y, cup * (out * out * 2 - out) + pleat * 0.05 * out]
  })
  const shade = (point: Vector3): Color => tone(palette, point.length() * 0.85)
  site.add(
    (point, _normal, index) =>
      shade(point).multiplyScalar((index % (columns + 1)) % 2 ? 1.1 : 0.68),
    fan.clone()
  )
  site.add(shade, weld(fan.scale(-1, 1, 1)))
}

function antler(site: Site, palette: Palette, forks: number): void {
  const colour = rising(
    tone(palette, 0.68 - forks * 0.25),
    tone(palette, 0.93 - forks * 0.25),
    0,
    0.45
  )
  if (forks === 0) return site.lathe(colour, [0.08, -0.04], [0.1, 0.36], [0, 0.47])
  site.tube(colour, [0.09, 0.07], [0, -0.04, 0], [0, 0.43, 0])
  for (const side of [-1, 1]) {
    antler(
      site.at([0, 0.4, 0], {
        roll: side * site.random(22, 42),
        turn: site.random(-35, 35),
        scale: site.random(0.72, 0.92),
      }),
      palette,
      forks - 1
    )
  }
}

export function staghorn(site: Site, palette: Palette): void {
  antler(site, palette, site.sides(0.09) > 6 ? 3 : 2)
}

export function sponges(site: Site, palette: Palette): void {
  bearings(4, site.random(0, 90)).forEach((turn, index) => {
    const height = 1 - index * 0.17
    const tube = site
      .thinned(index, 3)
      .posed({ turn })
      .at([0, 0, 0.13], { pitch: 5 + index * 6 })
    tube.lathe(
      ({ y }) => tone(palette, 0.15 + (0.8 * y) / height),
      [0.07, 0],
      [0.17, height * 0.6],
      [0.16, height * 0.95],
      [0.11, height]
    )
    tube.lathe(palette[0], [0.11, height], [0, height - 0.15])
  })
}

export function kelp(site: Site, palette: Palette = LAGOON): void {
  for (const roll of [-16, 0, 18]) {
    const blade = sheet(1, site.detail(8, 4), (across, up) => [
      Math.sin(up * 9 + roll) * 0.06 +
        (across - 0.5) * 0.2 * Math.sin((0.15 + up * 0.85) * Math.PI),
      up,
      0,
    ])
    site
      .posed({ roll, turn: site.random(-40, 40), scale: roll ? 1.1 : 1.45 })
      .addBothSides(({ y }) => tone(palette, 0.2 + y * 0.7), blade)
  }
}

/** A sandy top at y = 0, on a rock that tapers to nothing below. */
export function floatingRock(site: Site, radius: number): void {
  const phase = site.random(0, 6)
  const lumpy = (sides: number, profile: FlatPoint[]): BufferGeometry =>
    sheet(sides, profile.length - 1, (round, up) => {
      const [reach, height] = profile[Math.round(up * (profile.length - 1))]
      return polar(
        -round * 360,
        radius * reach * (1 + 0.07 * Math.sin(round * Math.PI * 6 + phase)),
        radius * height
      )
    })
  const root = lumpy(
    site.detail(9, 6),
    through([0, -1.25], [0.38, -0.85], [0.8, -0.5], [0.97, -0.1])
  )
  site.faceted.add(({ y }) => tone(ROCK, 0.9 + y / radius / 2), root)
  site.add(
    rising(LAGOON[1], SAND, -0.06 * radius, 0.02 * radius),
    weld(
      lumpy(
        site.sides(radius * 0.6, 6),
        through([0.8, -0.17], [1.03, -0.1], [0.9, 0], [0.45, 0.01], [0, 0.02])
      )
    )
  )
}

/** Corals round the back and sides of a circle, tallest at the back. */
export function garden(site: Site, radius: number, count: number, size: number): void {
  const kinds = [coralFan, staghorn, sponges, coralFan, kelp]
  const firstColour = Math.floor(site.random(0, CORALS.length))
  for (let index = 0; index < count; index++) {
    const bearing = Math.ceil(index / 2) * (index % 2 ? 1 : -1) * (290 / count)
    const spot = (index < 3 ? site : site.fine).at(polar(bearing, radius), {
      turn: site.random(-25, 25),
      roll: -bearing * 0.07,
      scale: size * (1 - Math.abs(bearing) / 230),
    })
    kinds[index % kinds.length](spot, CORALS[(firstColour + index) % CORALS.length])
  }
}
