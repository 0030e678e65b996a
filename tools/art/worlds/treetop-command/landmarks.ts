import { weld } from '../../kit/geometry'
import { mix } from '../../kit/paint'
import { type FlatPoint, through, times } from '../../kit/points'
import { lathe, sheet } from '../../kit/shapes'
import { rising } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { porthole } from '../../scenery/fittings'
import { annulus } from '../../scenery/landforms'
import type { Site } from '../../scenery/site'
import { AMBER, BARK, BLUE, CREAM, CYAN, GREEN, NAVY, ORANGE, PINK, TEAL, WOOD } from './palette'
import { lantern } from './props'
import { tree } from './trees'
import { platform, railing } from './walkways'

function scallopedRoof(site: Site, colour: string): void {
  const tiers = [2.45, 1.85, 1.15]
  tiers.forEach((radius, tier) => {
    const shape = sheet(site.detail(48, 12), 3, (round, up) => {
      const scallop = Math.abs(Math.sin(round * Math.PI * 12 + (tier * Math.PI) / 2))
      const profile = through(
        [radius * 0.6, 0.1],
        [radius + scallop * 0.1, -scallop * 0.12],
        [radius * 0.86, 0.33],
        [tier === 2 ? 0 : radius * 0.55, 0.75]
      )
      const [reach, height] = profile[Math.round(up * 3)]
      return polar(-round * 360, reach, 1.8 + tier * 0.45 + height)
    })
    site.add(mix(colour, '#ffe0a0', tier * 0.09), weld(shape))
  })
}

function hut(site: Site, roof: string): void {
  site.lathe(CREAM, [1.5, 0], [1.75, 0.35], [1.85, 0.9], [1.8, 1.5], [1.65, 2])
  scallopedRoof(site, roof)
  site.fine.hoop(TEAL, 1.72, 0.09, 0.25)
  porthole(site.at([0, 0.8, 1.84], { scale: [1, 1.6, 1] }), 0.46, NAVY)
  site.lamp('#ff9c40', [0, 1, 2.5], 2.5, 4)
  for (const turn of bearings(6).slice(1))
    porthole(site.posed({ turn }).at([0, 1.05, 1.84]), 0.36, NAVY)
}

export function distantHut(site: Site): void {
  site.lathe(WOOD, [1, -1.2], [2.8, -0.1], [1.5, 0])
  site.lathe(CREAM, [1.6, 0], [1.8, 0.9], [1.65, 2])
  site.lathe(ORANGE, [2.4, 1.8], [1.7, 2.7], [0, 3.4])
  for (const turn of [-60, 0, 60])
    site.posed({ turn }).glowing.disc('#ffc870', [0, 1.05, 1.95], 0.36)
}

function dish(site: Site): void {
  site.lathe(NAVY, [0.4, 0], [0.2, 0.4], [0.13, 1.3])
  const bowl = site.at([0, 1.4, 0], { pitch: 54, turn: -57 })
  bowl.lathe(CREAM, [0, -0.1], [0.7, 0.02], [1.3, 0.44], [1.2, 0.48], [0.65, 0.14], [0, 0.05])
  bowl.hoop(ORANGE, 1.28, 0.07, 0.47)
  bowl.lathe(NAVY, [0.1, 0], [0.03, 1.1])
  bowl.glowing.ball('#ff6080', [0, 1.15, 0], 0.13)
}

function controlRoom(site: Site): void {
  site.lathe(CREAM, [2.2, 0], [2.3, 0.8], [2.2, 1.6], [2.7, 2], [3.3, 2.25], [3.4, 2.5])
  site.hoop(ORANGE, 3.4, 0.13, 2.45)
  site.glowing.lathe(rising('#ffe9a0', '#ff9038', 2.5, 3.5), [3.3, 2.5], [3.55, 3.5])
  for (const bearing of bearings(14, 13)) {
    site.tube(NAVY, [0.08], polar(bearing, 3.32, 2.5), polar(bearing, 3.58, 3.5))
    site.fine.glowing.ball(CYAN, polar(bearing - 13, 3.98, 3.58), 0.08)
  }
  site.lathe(TEAL, [3.4, 3.45], [3.9, 3.42], [3.98, 3.6], [3.75, 3.82])
  const roof = times(5, (step): FlatPoint => [
    3.8 * Math.cos(step * 0.325),
    3.75 + 1.25 * Math.sin(step * 0.325),
  ])
  site.lathe(CREAM, ...roof)
  for (const bearing of bearings(6, 30))
    site.tube(ORANGE, [0.15], ...roof.map((point) => polar(bearing, ...point)))
  porthole(site.at([0, 0.8, 2.3], { scale: [1, 1.2, 1] }), 0.7, NAVY, ['#c8ffff', '#28a8f0'])
  site.lamp('#50d0ff', [0, 1, 3.4], 3, 4)
  for (const side of [-1, 1]) {
    site.lamp('#ffb860', [side * 1.6, 6, 2.8], 5, 5.5)
    site.lamp('#ffa848', [side * 3, 1.4, 3.4], 3, 4)
    const beacon = site.at([side * 3.5, 5.5 - side * 0.2, 1.4])
    beacon.tube(NAVY, [0.08, 0.025], [0, -1.8, 0], [0, 0, 0])
    beacon.glowing.ball('#ffb0c0', [0, 0, 0], 0.1)
    beacon.fine.halo('#ff4070', [0, 0, 0], 0.4)
  }
}

export function headquarters(site: Site): void {
  platform(site, 4.4)
  railing(site, 4.25, 18, [180], 12)
  controlRoom(site)
  tree(site.at([0, 0, -0.6]), { height: 9.3, girth: 1.35, spread: 5.2, palette: GREEN })
  site.tube(WOOD, [0.8, 0.5, 0.4], [0, -3, 0], [4.5, -1.2, 0], [6.2, 1.4, 0])
  const perch = site.at([6.2, 2, 0])
  platform(perch, 1.3)
  dish(perch.posed({ scale: 1.25 }))
  perch.lamp('#ffb890', [-1.2, 2.6, 1.2], 3, 4)
}

function airship(site: Site): void {
  const envelope = site.posed({ roll: -90 })
  envelope.lathe(CREAM, [0, -3], [0.8, -2], [1.35, -0.5], [1.4, 0.6], [1.1, 1.7])
  envelope.lathe(ORANGE, [1.1, 1.7], [0.65, 2.3], [0, 2.6])
  envelope.hoop(TEAL, 1.36, 0.09, -0.5)
  for (const turn of bearings(4))
    envelope.posed({ turn }).ball(ORANGE, [0.9, -2.4, 0], [0.65, 0.5, 0.08])
  site.block(TEAL, [0.2, -1.65, 0], [1.9, 0.75, 0.9])
  for (const x of [-0.35, 0.2, 0.75]) porthole(site.at([x, -1.68, 0.47]), 0.17, NAVY)
  site.lamp('#ffb890', [1, 0.5, 3.6], 7, 7)
}

export function landingPad(site: Site): void {
  platform(site, 3.2, '#46508c')
  site.glowing.add(AMBER, annulus(2.4, 2.6, 28).translate(0, 0.05, 0))
  site.tube(BARK, [1.8, 1.1, 1.2], [1, -20, 0], [-0.5, -8, 0], [0, -1, 0])
  site.lamp('#ffb060', [0, 1, 0], 1.5, 4)
  site.at([-1.6, 0, -2.2]).lathe(NAVY, [0.45, 0], [0.16, 0.8], [0.08, 5])
  site.glowing.ball(AMBER, [-1.6, 5, -2.2], 0.2)
  airship(site.at([-4.9, 4.65, -2.2], { scale: 1.28, roll: 4 }))
  site.lamp('#ffe0b0', [-4.4, 5.4, 1.6], 10, 7)
}

export function blossomLodge(site: Site): void {
  platform(site, 3.3)
  railing(site.fine, 3.15, 15, [180], 14)
  hut(site.posed({ scale: 1.1 }), TEAL)
  lantern(site.at([1.4, 1.6, 2.3]))
  tree(site, { height: 8.5, girth: 1, spread: 4.4, palette: PINK })
}

export function lookout(site: Site): void {
  platform(site, 3.3)
  railing(site.fine, 3.15, 15, [180], 14)
  hut(site.posed({ scale: 1.1 }), '#e0507c')
  const loft = site.at([0, 4.8, 0], { turn: 30, scale: 0.75 })
  platform(loft, 2.8)
  hut(loft, ORANGE)
  lantern(site.at([-1.4, 1.6, 2.3]))
  tree(site, { height: 11.5, girth: 1, spread: 4.6, palette: BLUE })
}

export function starMap(site: Site): void {
  platform(site, 1.9)
  site.tube(WOOD, [0.9, 0.6, 0.55], [0, -5, 6], [0, -3.5, 1.5], [0, -1, 0])
  site.lathe(CREAM, [1.1, 0], [0.7, 0.3], [0.8, 0.7], [1.35, 0.95], [1.35, 1.1], [1.05, 1.16])
  site.glowing.add(CYAN, annulus(0, 1.16, 18).translate(0, 1.13, 0))
  site.haze('#20b8ff', lathe(through([0.95, 1.14], [1.45, 2.7])), ({ y }) => (y < 2 ? 0.8 : 0))
  const hologram = site.at([0, 2.6, 0]).glowing
  hologram.lamp('#20b8ff', [0, 0, 0], 4, 6)
  hologram.halo('#20b8ff', [0, 0, 0], 1.25)
  hologram.ball(
    (_position, { y }) => mix('#28a8f0', '#c8ffff', 0.45 + 0.4 * y + 0.25 * Math.sin(y * 9)),
    [0, 0, 0],
    0.62
  )
  for (const { radius, roll } of [
    { radius: 1, roll: 20 },
    { radius: 1.35, roll: -14 },
  ]) {
    const orbit = hologram.posed({ roll, pitch: 17 })
    orbit.hoop(CYAN, radius, 0.024)
    orbit.ball('#fff0b0', polar(roll * -6, radius), 0.11)
  }
}
