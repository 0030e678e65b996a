import type { BufferGeometry } from 'three'
import { star } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import { type FlatPoint, through, times } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { crystal, crystalCluster } from '../../scenery/crystals'
import { banner, porthole } from '../../scenery/fittings'
import { cutout } from '../../scenery/landforms'
import type { Site } from '../../scenery/site'
import { AMETHYST, BERRY, BRASS, HEARTH, ICE, JADE, MINT, SLATE, SNOW } from './palette'
import { fir, icicles, puffling } from './props'

/** A slab of ice under snow that stands in the lake, with its top at y = 0. */
export function iceShelf(site: Site, radius: number, depth: number): void {
  const corners = radius < 2 ? 6 : 13
  const reach = times(corners, () => radius * site.random(0.88, 1.1))
  const ring = (...profile: FlatPoint[]): BufferGeometry =>
    sheet(corners, profile.length - 1, (round, up) => {
      const [share, height] = profile[Math.round(up * (profile.length - 1))]
      return polar(-round * 360, reach[Math.round(round * corners) % corners] * share, height)
    })
  const cap = Math.min(0.5, depth * 0.3)
  site.glowing.faceted.add(
    ({ y }, { x }) => tone(ICE, 0.5 + (0.36 * y) / depth - x * 0.2),
    ring([0.9, -depth], [0.98, -cap])
  )
  site.add(SNOW, ring([0.98, -cap], [1, -cap / 3], [0.88, 0], [0.5, 0], [0, 0]))
}

export function palace(site: Site): void {
  iceShelf(site, 6, 2.2)
  crystal(site, ICE, 1.9, 8.2)
  for (const side of [-1, 1]) {
    crystal(site.at([side * 1.7, 0, -1.2], { roll: -side * 7 }), AMETHYST, 1, 7.2)
    const tower = site.at([side * 2.9, 0, 0.5], { roll: -side * 7 })
    crystal(tower, ICE, 1.1, 5.6 + side * 0.4)
    porthole(tower.at([0, 3, 1.08], { scale: [1, 1.6, 1] }), 0.3, SNOW)
    crystal(site.at([side * 4, 0, 0.4], { roll: -side * 22 }), JADE, 0.7, 4)
    crystalCluster(site.at([side * 2.6, 0, 3], { scale: 1.9 }), AMETHYST)
    fir(site.at([side * 4.4, 0, 2.5], { scale: 2.2 }))
  }
  porthole(site.at([0, 1.1, 1.75], { scale: [1, 1.55, 1] }), 0.85, SNOW)
  site.lamp(HEARTH, [0, 1.2, 3.2], 7, 6)
  const balcony = site.at([0, 3.3, 0])
  balcony.lathe(SNOW, [1.6, -0.15], [2.25, 0], [2.3, 0.25], [1.6, 0.4])
  icicles(balcony, 2.15, 22)
  porthole(site.at([0, 4.6, 1.9]), 0.5, SNOW)
  const beacon = site.at([0, 8.9, 0])
  beacon.glowing.add('#fff8d0', cutout(star([0, 0], 0.75, 8, 0.4), 0.15))
  beacon.halo(MINT, [0, 0, -0.3], 1.5)
}

/** A ship that landed here long ago, and froze to the spot. */
export function frozenRocket(site: Site): void {
  iceShelf(site, 4.2, 1.6)
  const hull = site.at([0.4, 0.3, 0], { roll: -15 })
  hull.lathe('#fff0e0', [0.8, 0], [1.25, 1.2], [1.4, 2.6], [1.25, 3.8], [1, 4.6])
  hull.lathe(BERRY, [1.06, 4.5], [0.6, 5.5], [0, 6.3])
  hull.hoop(BRASS, 1.05, 0.09, 4.5)
  hull.hoop(BERRY, 1.3, 0.12, 1.6)
  icicles(hull.at([0, 4.45, 0]), 1.22, 12)
  porthole(hull.at([0, 3, 1.38]), 0.52, BRASS)
  for (const turn of bearings(4, 20))
    hull
      .posed({ turn })
      .add(BERRY, cutout(through([1, 0.6], [1.8, 0], [2.2, -0.9], [2.4, 0.8], [1.3, 2.4]), 0.22))
  site.lamp('#ffd0a0', [0.8, 4.2, 4.2], 13, 9)
  for (const bearing of bearings(5, 10))
    crystalCluster(site.at(polar(bearing, 2.4), { scale: site.random(1.6, 2.6) }), ICE, 3)
}

function igloo(site: Site): void {
  const courses = times(6, (course): FlatPoint => [
    2 * Math.cos(course * 0.314),
    2 * Math.sin(course * 0.314),
  ])
  courses
    .slice(1)
    .forEach((top, course) =>
      site.lathe(rising('#a8ccf8', SNOW, courses[course][1], top[1]), courses[course], top)
    )
  site.tube(SNOW, [0.95], [0, 0.3, 1], [0, 0.3, 2.4])
  porthole(site.at([0, 0.3, 2.4]), 0.78, SNOW)
  site.lamp(HEARTH, [0, 0.9, 3.4], 4, 4.5)
}

export function observatory(site: Site): void {
  iceShelf(site, 6.2, 2)
  site.lathe(BERRY, [2.2, 0], [1.9, 1.5], [1.9, 3])
  site.lathe(SNOW, [1.9, 2.9], [2.5, 3.1], [2.1, 3.4], [1.9, 4.3], [1.1, 5.1], [0, 5.4])
  icicles(site.at([0, 3.05, 0]), 2.35, 20)
  for (const turn of [-45, 0, 45]) porthole(site.posed({ turn }).at([0, 1.6, 1.93]), 0.42, SNOW)
  const telescope = site.at([0, 4.1, 0.3], { roll: 52, turn: 25 })
  telescope.lathe(BRASS, [0.45, 0], [0.5, 2.8], [0.68, 2.85], [0.75, 4.2])
  telescope.hoop(SLATE, 0.75, 0.12, 4.2)
  telescope.glowing.ball(MINT, [0, 4.2, 0], [0.7, 0.25, 0.7])
  site.lamp('#ffd0a0', [-1, 5, 4], 9, 8)
  igloo(site.at([-3.9, 0, 1], { scale: 0.85, turn: 20 }))
  igloo(site.at([3.9, 0, 1.2], { scale: 0.75, turn: -25 }))
  site.tube(SLATE, [0.05], [3.9, 1.4, 1.2], [3.9, 3.6, 1.2])
  banner(site.at([3.9, 3.3, 1.2], { roll: 90 }), BRASS, 0.55, 1.2)
}

export function frozenFalls(site: Site): void {
  const ledges = through([0, 6.5, -2], [-4.6, 4.4, -0.5], [4.6, 3.4, -0.2])
  for (const top of ledges) {
    const ledge = site.at(top)
    iceShelf(ledge, 3.2, top[1] + 1.4)
    icicles(ledge.at([0, -0.4, 0]), 3.15, 22)
    for (const x of [-1.7, 1.5]) fir(ledge.at([x, 0, 0.8], { scale: ledge.random(1.8, 2.8) }))
  }
  for (let strand = -3; strand <= 3; strand++) {
    const x = strand * 0.4
    const water = rising(SNOW, mix(ICE[1], '#38d8e8', site.random()), site.random(-2, 1), 6)
    site.glowing.tube(
      water,
      [0.25, site.random(0.24, 0.4), 0.3, site.random(0.4, 0.6)],
      [x * 0.8, 6.4, 0],
      [x, site.random(5.7, 6.2), 1.5],
      [x * 1.1, 3, site.random(1.9, 2.4)],
      [x * 1.3, -1.2, 2.3]
    )
    site.ball(SNOW, [x * 1.8, -0.7, 2.9], site.random(0.6, 1))
  }
  site.lamp(MINT, [0, 1.5, 4.5], 6, 7)
}

/** Two giant prisms that lean together over a colony of birds. */
export function crystalGate(site: Site): void {
  iceShelf(site, 4.6, 1.6)
  for (const side of [-1, 1]) {
    crystal(site.at([side * 3.2, 0, side * 0.5], { roll: side * 27 }), AMETHYST, 0.85, 7.6)
    crystalCluster(site.at([side * 3.3, 0, 1], { scale: 2.6 }), JADE)
    puffling(site.at([side * 1, 0, 2], { turn: -side * 20, scale: 1.9 + side * 0.4 }))
  }
  site.lamp('#f0b0ff', [0, 2, 3.5], 5, 6)
}
