import type { Vector3 } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { type FlatPoint, times } from '../kit/points'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate } from '../scenery/climate'
import { tone } from '../scenery/colours'
import { bearings, isNear, radiusOf } from '../scenery/compass'
import { fronds } from '../scenery/fittings'
import { type Inlay, layFloor } from '../scenery/inlay'
import { boulder, groundFinder, ridges, swell, terrain } from '../scenery/landforms'
import { circle, paving, spoke, sunflower, trimmedToBand } from '../scenery/outlines'
import type { Site } from '../scenery/site'
import type { Sky } from '../scenery/sky'
import { gentleGiant, ribcage } from './fossil-dunes/fossils'
import {
  balloon,
  camp,
  nest,
  oasis,
  rockTower,
  scaffold,
  shellHouse,
} from './fossil-dunes/landmarks'
import { CACTUS, CORAL, GOLD, SAND, SANDSTONE, TURQUOISE } from './fossil-dunes/palette'
import {
  amberOutcrop,
  boneBarrow,
  cactus,
  jars,
  mountedShell,
  tuskLamp,
} from './fossil-dunes/props'

const SUN = 72

const climate: Climate = {
  brightSky: [
    [-0.3, '#d88880'],
    [-0.04, '#ffc0a0'],
    [0.02, '#ffe8b0'],
    [0.1, '#b0ecd0'],
    [0.22, '#40c4d0'],
    [0.45, '#1888c0'],
    [1, '#1858a8'],
  ],
  darkSky: [
    [-0.3, '#d88880'],
    [-0.04, '#f0b0b0'],
    [0.02, '#ffd8c0'],
    [0.09, '#88e0d8'],
    [0.2, '#28b0cc'],
    [0.42, '#1478b8'],
    [1, '#1858a8'],
  ],
  glare: { bearing: SUN, rise: 0.22, colour: '#fff4c8' },
  sun: { rise: 0.5, colour: '#ffe4b8', power: 0.88 },
  lightFromAbove: '#a8a4e0',
  lightFromBelow: '#dcb0c8',
  fog: { bright: '#d888a8', dark: '#9878c8', depth: 72 },
}

function sandHeight(point: Vector3): number {
  const radius = radiusOf(point)
  const crests = 1 - Math.abs(Math.sin(radius ** 0.6 * 1.1 + swell(point, 23) * 2.4))
  const hummocks = (swell(point, 4.3) + 0.3) * 0.35 * smoothstep(7.8, 11, radius)
  return hummocks + crests * smoothstep(19, 42, radius) * (2.2 + radius * 0.035) - 0.06
}

/** The chambers of a coiled shell, from its mouth inwards. */
function shellChambers(): Inlay[] {
  const wall = (bearing: number): number => 2.25 * 2 ** (-bearing / 360)
  return times(44, (chamber) => {
    const [from, to] = [chamber * 22.5 + 1.4, (chamber + 1) * 22.5 - 1.4]
    const corner = (bearing: number, share: number): FlatPoint => {
      const [x, y] = spoke(bearing + 120, wall(bearing) * share)
      return [x, y + 0.26]
    }
    return {
      outline: [
        corner(from, 0.97),
        corner((from + to) / 2, 0.99),
        corner(to, 0.97),
        corner(to + 6, 0.76),
        corner(to, 0.53),
        corner(from, 0.53),
        corner(from + 6, 0.76),
      ],
      colour: mix('#2c7c8c', '#c09078', chamber / 40).multiplyScalar(chamber % 2 ? 1 : 0.8),
    }
  })
}

function floor(site: Site): void {
  const seeds = sunflower(170, 8.4).map(([x, y]): FlatPoint => [
    x + site.random(-0.3, 0.3),
    y + site.random(-0.3, 0.3),
  ])
  const flagstones = trimmedToBand(paving(seeds, 0.06), 2.72, 7.5, site.detail(0.45, 1.5)).map(
    (outline): Inlay => {
      const stone = mix('#8c5c68', '#a87874', site.random())
      return {
        outline,
        colour: (point) =>
          mix(stone, SAND[1], smoothstep(5, 7.8, radiusOf(point) + swell(point, 1.7) * 1.4)),
      }
    }
  )
  const bed = { outline: circle(2.36), colour: '#583458', holds: shellChambers() }
  const band = { outline: circle(2.44), colour: GOLD, glows: true, holds: [bed] }
  const emblem = { outline: circle(2.66), colour: '#784460', holds: [band] }
  layFloor(site, {
    outline: circle(7.7),
    colour: (point) => mix('#683854', SAND[1], smoothstep(4.5, 7.6, radiusOf(point))),
    holds: [emblem, ...flagstones],
  })
}

/** What is left of a wall, with the desert coming in through its gaps. */
function ruinedWall(site: Site): void {
  for (const bearing of bearings(45).filter(
    (each) => !isNear(each, [4, 60, 128, 180, 228, 316], 11)
  )) {
    const stone = site
      .around(bearing, 7.7)
      .posed({ turn: site.random(-7, 7), roll: site.random(-3, 3) })
    stone.block(tone(SANDSTONE, site.random(0.35, 0.8)), [0, 0.15, 0], [1.02, 0.5, 0.65])
    if (stone.random() < 0.45)
      stone.block(tone(SANDSTONE, stone.random(0.6, 1)), [0.25, 0.57, 0], [0.8, 0.36, 0.55])
  }
}

function rim(site: Site): void {
  ruinedWall(site)
  for (const bearing of [-78, 66, 108, 160, 250]) tuskLamp(site.cutaway(bearing, 7.1))
  for (const bearing of [-22, 118, 238]) jars(site.cutaway(bearing, 6.8))
  for (const bearing of [50, 168, 268]) mountedShell(site.cutaway(bearing, 6.7))
  for (const bearing of [-50, 90, 204]) boneBarrow(site.cutaway(bearing, 6.6))
  for (const bearing of [-66, -8, 76, 146])
    cactus(site.cutaway(bearing, 6.9, site.random(0.95, 1.25)))
}

function near(site: Site): void {
  const onSand = groundFinder(site, sandHeight)
  site.add(
    (point, normal) => tone(SAND, 0.55 + swell(point, 6.1) * 0.2 + normal.x * 1.1),
    terrain(site, 7.5, sandHeight)
  )
  gentleGiant(onSand(21, 19))
  scaffold(onSand(1, 21))
  shellHouse(onSand(-36, 18))
  camp(onSand(130, 18))
  oasis(site.around(226, 16.5))
  nest(onSand(182, 16, 1.45))
  ribcage(onSand(84, 18, 5.6).posed({ turn: 55 }), 6)
  ribcage(onSand(278, 18, 6).posed({ turn: -60 }), 7)
  for (const bearing of [-55, 104, 160, 254])
    rockTower(onSand(bearing, site.random(24, 28), site.random(6, 9)), 'hoodoo')
  bearings(48).forEach((bearing, index) => {
    const spot = onSand(
      bearing + site.random(-3, 3),
      site.random(9.6, 12.5),
      site.random(0.9, 1.5)
    ).thinned(index % 3 === 0 ? 0 : 1)
    if (index % 4 === 0) amberOutcrop(spot)
    else if (index % 4 === 1) fronds(spot, CACTUS)
    else if (index % 8 === 2) cactus(spot)
    else boulder(spot.posed({ scale: 0.5 }), tone(SANDSTONE, spot.random(0.2, 0.7)))
  })
}

function far(site: Site): void {
  const onSand = groundFinder(site, sandHeight)
  for (const bearing of [-11, 112, 176, 246])
    ribcage(onSand(bearing, 52, 8).at([0, -0.15, 0], { turn: site.random(20, 45) }), 6)
  for (const bearing of [52, 150, 208, 298])
    ribcage(onSand(bearing, 100, 20).fine.at([0, -0.15, 0], { turn: -30 }), 5)
  bearings(13, 8).forEach((bearing, index) => {
    if (isNear(bearing, [SUN, 18], 14)) return
    rockTower(site.around(bearing, site.random(95, 140), 2, site.random(9, 16)), 'mesa')
    rockTower(
      site.thinned(index).around(bearing + 14, site.random(48, 75), 1, site.random(8, 13)),
      'hoodoo'
    )
  })
  balloon(site.around(-46, 48, 13, 1.3), CORAL)
  balloon(site.around(190, 50, 11, 1.5), TURQUOISE)
  ridges(site, '#b06890', SUN, 0.8)
}

function sky(day: Sky): void {
  day.sun('#fffce8', 14)
  day.planet({
    bearing: -13,
    rise: 0.17,
    radius: 40,
    bands: ['#f8f0ff', '#a098f0'],
  })
  day.planet({ bearing: 27, rise: 0.27, radius: 6, bands: ['#ffffff', '#e0f0ff'] })
  day.planet({
    bearing: 205,
    rise: 0.25,
    radius: 24,
    bands: ['#fff4e0', '#ffc0c0'],
    rings: '#fff8e8',
  })
  day.clouds([-44, 8, 46, 96, 122, 150, 176, 232, 260, 288], '#ffffff', '#fff8e0', 54)
}

/** A dig among the bones of giants, on a bright desert afternoon. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
