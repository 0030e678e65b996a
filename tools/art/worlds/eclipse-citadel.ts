import { CircleGeometry, RingGeometry } from 'three'
import { cushion, star } from '../kit/ornaments'
import { mix } from '../kit/paint'
import { times } from '../kit/points'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate } from '../scenery/climate'
import { rising } from '../scenery/colours'
import { bearings, isNear } from '../scenery/compass'
import { type Inlay, layFloor } from '../scenery/inlay'
import { ridges } from '../scenery/landforms'
import { circle, mirrored, moved, spoke, swung, trimmedToBand } from '../scenery/outlines'
import type { Site } from '../scenery/site'
import { type Sky, SKY_DISTANCE } from '../scenery/sky'
import {
  floatingStair,
  hatFountain,
  hourglass,
  keep,
  moonGate,
  orrery,
} from './eclipse-citadel/landmarks'
import { GOLD, MAGENTA, STONE } from './eclipse-citadel/palette'
import { crystalBall, moonLamp, spellBooks, standard, topiary } from './eclipse-citadel/props'
import { arcade, spire } from './eclipse-citadel/spires'

const BRONZE = '#e0a068'
const CAUSEWAYS = [-23, 38, 128, 222]
const ECLIPSE = { bearing: 8, rise: 0.19 }
/** The corona, from the moon's edge outwards. */
const CORONA = [
  { colour: '#ffffff', cover: 1 },
  { colour: '#ffe890', cover: 0.75 },
  { colour: '#a0f8a0', cover: 0.3 },
  { colour: '#40e0a8', cover: 0.12 },
  { colour: '#40e0a8', cover: 0 },
]

const climate: Climate = {
  brightSky: [
    [-0.6, '#0c2c50'],
    [-0.18, '#146870'],
    [-0.04, '#38b090'],
    [0.015, '#b0f0a0'],
    [0.07, '#30a888'],
    [0.16, '#106068'],
    [0.34, '#0c3050'],
    [1, '#0a1434'],
  ],
  darkSky: [
    [-0.6, '#0c2c50'],
    [-0.18, '#145068'],
    [-0.04, '#248888'],
    [0.015, '#58d0a0'],
    [0.08, '#187878'],
    [0.2, '#0e405c'],
    [0.4, '#0c2448'],
    [1, '#0a1434'],
  ],
  nebula: ['#146878', '#50308c'],
  glare: { ...ECLIPSE, colour: '#30b890' },
  sun: { rise: 0.5, colour: '#b8ffd0', power: 0.65 },
  lightFromAbove: '#98acdc',
  lightFromBelow: '#c098d0',
  fog: { bright: '#187078', dark: '#185070', depth: 58 },
}

function eclipseEmblem(): Inlay {
  const moon = { outline: moved(circle(1.02, 40), [0.13, 0.06]), colour: '#242858' }
  const night = {
    outline: circle(1.36, 40),
    colour: '#242858',
    holds: [{ outline: circle(1.23, 40), colour: BRONZE, holds: [moon] }],
  }
  const rays = bearings(16).map((bearing, index) => ({
    outline: swung(mirrored([0.22, 1.52], [0, index % 2 ? 2.05 : 2.42]), bearing),
    colour: index % 2 ? '#785898' : BRONZE,
  }))
  return {
    outline: circle(2.52),
    colour: '#343868',
    holds: [{ outline: circle(1.43, 40), colour: MAGENTA, glows: true, holds: [night] }, ...rays],
  }
}

function floor(site: Site): void {
  const diamonds = times(9, (row) => {
    const radiusAt = (offset: number): number => 2.58 * 1.14 ** (row + offset)
    const outlines = bearings(24, row * 7.5).map((bearing) => [
      spoke(bearing, radiusAt(-0.95)),
      spoke(bearing - 7.15, radiusAt(0)),
      spoke(bearing, radiusAt(0.95)),
      spoke(bearing + 7.15, radiusAt(0)),
    ])
    return trimmedToBand(outlines, 2.6, 7.25, site.detail(0.45, 2)).map((outline): Inlay => ({
      outline,
      colour: mix(row % 2 ? '#647498' : '#465078', '#587888', site.random(0, 0.3)),
    }))
  })
  layFloor(site, {
    outline: circle(7.45),
    colour: '#807078',
    holds: [eclipseEmblem(), ...diamonds.flat()],
  })
}

function rim(site: Site): void {
  site.lathe(
    rising(STONE[0], STONE[1], -4, 0),
    [6.6, -14],
    [6.6, -2.5],
    [7.95, -0.9],
    [7.95, 0.12],
    [7.3, 0.14],
    [7.2, -0.02]
  )
  for (const bearing of bearings(36, 2).filter((each) => !isNear(each, CAUSEWAYS, 7))) {
    const wall = site.around(bearing, 7.65)
    wall.box(STONE[1], [0, 0.25, 0], [1.36, 0.36, 0.36])
    wall.block(STONE[2], [0, 0.5, 0], [0.7, 0.75, 0.48])
    wall.glowing.add(GOLD, new CircleGeometry(0.11, 4).translate(0, 0.58, 0.27))
  }
  for (const bearing of [-58, 62, 106, 154, 250]) moonLamp(site.cutaway(bearing, 6.9))
  for (const bearing of [92, 196, 268]) standard(site.cutaway(bearing, 7.1))
  for (const bearing of [76, 141, 236]) topiary(site.cutaway(bearing, 6.8))
  for (const bearing of [-48, 116, 166]) crystalBall(site.cutaway(bearing, 6.6))
  for (const bearing of [-34, 53, 184, 284]) spellBooks(site.cutaway(bearing, 6.6, 0.85))
}

function near(site: Site): void {
  for (const bearing of CAUSEWAYS) arcade(site.around(bearing, 12.2, -0.05).posed({ turn: 90 }), 3)
  keep(site.around(-23, 20.5, 0.4))
  orrery(site.around(38, 19, 0.5, 1.3))
  moonGate(site.around(128, 19, 0.3))
  hourglass(site.around(222, 18.5, 0.3, 1.2))
  hatFountain(site.around(284, 17.5, 0.8, 1.25))
  floatingStair(site.around(176, 21, 0, 1.2))
  floatingStair(site.around(82, 22, -1))
  bearings(18, 8).forEach((bearing, index) => {
    if (isNear(bearing, CAUSEWAYS, 12)) return
    spire(
      site.around(bearing, site.random(11.5, 14)).thinned(index),
      site.random(0.9, 1.2),
      site.random(-3.8, -2.4)
    )
  })
}

function far(site: Site): void {
  bearings(15, 4).forEach((bearing, index) => {
    const ward = site.around(bearing, site.random(38, 50))
    const height = isNear(bearing, [ECLIPSE.bearing], 16) ? 1.5 : site.random(4, 9)
    spire(ward, 1.6, height)
    spire(ward.at([2.8, 0, 1]).thinned(index), 1.1, height - 3)
    arcade(ward.at([-7, -0.5, 0], { scale: 1.2 }).thinned(index), 4)
    spire(ward.fine.at([-14, 0, 0]), 1.2, 1.6)
  })
  bearings(20, 12).forEach((bearing, index) => {
    spire(
      site.around(bearing, site.random(75, 110)).thinned(index),
      2.4,
      isNear(bearing, [ECLIPSE.bearing], 14) ? -1 : site.random(3, 13)
    )
  })
  ridges(site, '#184868', ECLIPSE.bearing)
}

function eclipse(night: Sky): void {
  const rays = 48
  night.hang(
    new RingGeometry(25, 54, rays, CORONA.length - 1),
    ECLIPSE,
    SKY_DISTANCE.sun,
    (_position, _normal, index) => {
      const ring = Math.floor(index / (rays + 1))
      const isBetweenRays = ring > 0 && (index % (rays + 1)) % 3 > 0
      return [CORONA[ring].colour, CORONA[ring].cover * (isBetweenRays ? 0.35 : 1)]
    }
  )
  night.hang(
    new CircleGeometry(24, rays),
    ECLIPSE,
    SKY_DISTANCE.planets,
    (_position, _normal, index) => [index ? '#141840' : '#302868', 1]
  )
  const lastRay = cushion(star([-14.5, 14.5], 10, 4, 0.2), 0.1, 2)
  night.hang(lastRay, ECLIPSE, SKY_DISTANCE.clouds, () => ['#ffffff', 1])
}

function sky(night: Sky): void {
  night.stars(520, 0.12)
  eclipse(night)
  night.planet({
    bearing: 112,
    rise: 0.31,
    radius: 24,
    bands: ['#ffc0f0', '#c878e8'],
    rings: '#ffd8f8',
  })
  night.planet({ bearing: 200, rise: 0.27, radius: 28, bands: ['#c0ffe0', '#68c8c8'] })
  night.clouds(bearings(13, ECLIPSE.bearing).slice(1), '#48b8a8', '#a0f0c0')
}

/** The magician's towers above the mist, under the sun that he hid. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
