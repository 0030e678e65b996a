import { LatheGeometry, Vector2 } from 'three'
import { TAU } from '@modules/math/scalar'
import { weld } from '../../kit/geometry'
import { mix } from '../../kit/paint'
import { type FlatPoint, through } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { bearings, polar, radiusOf } from '../../scenery/compass'
import { banner, fronds, porthole } from '../../scenery/fittings'
import { annulus, boulder } from '../../scenery/landforms'
import type { Site } from '../../scenery/site'
import { ammonite } from './fossils'
import { BONE, CACTUS, CORAL, GOLD, INDIGO, SANDSTONE, TIMBER, TURQUOISE } from './palette'
import { bunting, jars } from './props'

const HOODOO = through(
  [0.6, -0.15],
  [0.36, 0.16],
  [0.3, 0.32],
  [0.17, 0.44],
  [0.1, 0.56],
  [0.3, 0.68],
  [0.36, 0.8],
  [0.3, 0.88],
  [0, 0.9]
)
const MESA = through(
  [1.5, -0.2],
  [0.95, 0.3],
  [0.9, 0.5],
  [0.8, 0.55],
  [0.78, 0.78],
  [0.83, 0.82],
  [0.78, 0.98],
  [0, 1]
)

/** Cloth sewn from panels of two colours. */
function stripedCanvas(site: Site, stripe: string, ...profile: FlatPoint[]): void {
  const outline = profile.map((point) => new Vector2(...point))
  bearings(12).forEach((turn, panel) => {
    site
      .posed({ turn })
      .add(panel % 2 ? BONE : stripe, new LatheGeometry(outline, site.detail(2, 1), 0, TAU / 12))
  })
}

/** Layered rock a metre tall, worn unevenly by the wind. */
export function rockTower(site: Site, form: 'hoodoo' | 'mesa'): void {
  const tower = site.posed({ turn: site.random(0, 360), roll: site.random(-7, 7) })
  const beds = (form === 'hoodoo' ? HOODOO : MESA).map(([radius, height]) => ({
    radius: radius + tower.random(-0.04, 0.04),
    height,
    shift: tower.random(-0.06, 0.06),
  }))
  beds.slice(1).forEach((top, layer) => {
    const face = sheet(site.detail(9, 6), 1, (round, up) => {
      const { radius, height, shift } = up ? top : beds[layer]
      const [x, y, z] = polar(-round * 360, radius, height)
      return [x + shift, y, z]
    })
    tower.add(tone(SANDSTONE, layer % 2 ? 0.8 : 0.48), weld(face))
  })
}

export function balloon(site: Site, stripe: string): void {
  stripedCanvas(
    site,
    stripe,
    [0.35, 1.2],
    [1.15, 2.1],
    [1.55, 3],
    [1.45, 3.8],
    [0.85, 4.45],
    [0, 4.65]
  )
  site.lathe(TIMBER, [0, 0], [0.35, 0], [0.45, 0.5])
  site.glowing.ball(GOLD, [0, 1.05, 0], 0.2)
  for (const bearing of bearings(4, 45))
    site.tube(TIMBER, [0.03], polar(bearing, 0.42, 0.5), polar(bearing, 0.4, 1.3))
}

export function scaffold(site: Site): void {
  for (const x of [-0.9, 0.9]) {
    for (const z of [-0.6, 0.6]) site.tube(TIMBER, [0.08], [x * 1.15, -0.3, z], [x, 4.3, z])
    site.tube(TIMBER, [0.05], [x, 0.3, 0.6], [-x, 2.7, 0.6])
  }
  site.block('#c88858', [0, 2.8, 0], [2.3, 0.16, 1.6])
  stripedCanvas(site, TURQUOISE, [1.5, 4.05], [1.5, 4.3], [0, 5])
  site.lathe(TURQUOISE, [0, 4.8], [1.48, 4.1])
}

/** The diggers live in the biggest shell that they ever found. */
export function shellHouse(site: Site): void {
  ammonite(site.at([0, 3.4, 0], { scale: 3 }), '#1490a0', '#a8f4dc', site.detail(46, 30))
  porthole(site.at([0.3, 0.9, 1.3], { scale: [1, 1.35, 1] }), 0.65, CORAL)
  porthole(site.at([-1.9, 2.2, 1.08]), 0.42, CORAL)
  porthole(site.at([-1.5, 4.6, 0.92]), 0.4, CORAL)
  site.tube(CORAL, [0.22], [0.9, 5, 0], [1.6, 5.7, 0], [1.7, 6.7, 0])
  site.at([1.7, 6.7, 0]).lathe(GOLD, [0, 0], [0.5, 0], [0, 0.5])
  site.lamp('#ffb050', [0.3, 1, 2.4], 2, 4)
  jars(site.fine.at([-1.6, 0, 2.2]))
}

function tent(site: Site, stripe: string): void {
  site.lathe(BONE, [2.1, -0.3], [1.9, 1.7])
  stripedCanvas(site, stripe, [2.3, 1.45], [2.3, 1.8], [1, 2.6], [0, 3.9])
  site.tube(TIMBER, [0.05], [0, 3.7, 0], [0, 4.9, 0])
  banner(site.at([0, 4.6, 0], { roll: 90 }), GOLD, 0.5, 1.1)
  porthole(site.at([0, 0.4, 2.08], { scale: [1, 1.6, 1] }), 0.6, stripe)
}

export function camp(site: Site): void {
  tent(site.at([-3, 0, 0], { scale: 1.35, turn: 15 }), CORAL)
  tent(site.at([3.4, 0, 0], { scale: 1.15, turn: -20 }), TURQUOISE)
  tent(site.fine.at([0.5, 0, -4]), INDIGO)
  bunting(site.at([0.2, 5, 0], { roll: -6 }), 6.4)
  jars(site.fine.at([0.4, 0, 2]))
  for (const x of [-3, 3]) site.lamp('#ffe0b0', [x, 3.5, 6], 10, 9)
  balloon(site.at([6.5, 4, -6], { scale: 1.2 }), INDIGO)
}

function palm(site: Site, height: number, lean: number): void {
  site.tube(
    rising(TIMBER, '#d89860', 0, height),
    [0.36, 0.22, 0.17],
    [0, -0.3, 0],
    [lean * 0.7, height / 2, 0],
    [lean, height, 0]
  )
  const crown = site.at([lean, height, 0])
  fronds(crown.posed({ scale: 2.6 }), CACTUS, 8)
  fronds(crown.fine.posed({ scale: 1.9 }), CACTUS, 38)
  for (const bearing of bearings(3)) crown.fine.glowing.ball(GOLD, polar(bearing, 0.32, -0.3), 0.22)
}

export function oasis(site: Site): void {
  site.glowing.add(
    (point) => mix('#0888b8', '#70f0e0', radiusOf(point) / 4),
    annulus(0, 4, 18, 2).translate(0, 0.3, 0)
  )
  for (const bearing of bearings(15))
    boulder(
      site.around(bearing, 4.1, 0.1, site.random(0.65, 0.95)),
      tone(SANDSTONE, site.random(0.3, 0.9))
    )
  const spring = site.at([0, 0, -1]).glowing
  for (const turn of bearings(7)) {
    const jet = spring.posed({ turn, scale: site.random(0.7, 1.15) })
    jet.tube(
      rising('#30c8e0', '#f0ffff', 0.5, 3.6),
      [0.1, 0.14, 0.2, 0.02],
      [0, 0, 0],
      [0.35, 2.9, 0],
      [1.2, 3.6, 0],
      [1.9, 2.4, 0]
    )
  }
  palm(site.at([-4.4, 0, -1]), 5.6, 1.2)
  palm(site.at([-5.2, 0, 0.8]), 3.6, -1)
  palm(site.at([4, 0, -2]), 6.2, -0.9)
  palm(site.at([5, 0, 0.5]), 4.2, 1.1)
}

/** Stone eggs that never hatched. */
export function nest(site: Site): void {
  for (const bearing of bearings(10)) boulder(site.around(bearing, 2.3, 0.2, 0.75), SANDSTONE[1])
  const shells = ['#88e0d8', '#ffd880', '#c8a8f0']
  shells.forEach((shell, index) => {
    const egg = site.around(index * 120, 1.15, 1.4, 1.25 - index * 0.16).posed({ pitch: -12 })
    egg.ball(shell, [0, 0, 0], [1, 1.4, 1])
    for (const turn of bearings(7)) {
      const spot = egg.posed({ scale: [1, 1.4, 1] }).posed({ turn, pitch: egg.random(-55, 5) })
      spot.fine.ball(BONE, [0, 0, 0.95], [0.24, 0.18, 0.08])
    }
  })
}
