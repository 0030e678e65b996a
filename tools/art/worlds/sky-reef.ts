import { RingGeometry } from 'three'
import { mix } from '../kit/paint'
import { times } from '../kit/points'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate } from '../scenery/climate'
import { rising } from '../scenery/colours'
import { bearings, isNear } from '../scenery/compass'
import { type Inlay, layFloor } from '../scenery/inlay'
import { circle, mirrored, moved, spoke, swung } from '../scenery/outlines'
import type { Site } from '../scenery/site'
import { type Sky, SKY_DISTANCE } from '../scenery/sky'
import { coralFan, floatingRock, garden, kelp, sponges, staghorn } from './sky-reef/corals'
import { jellyfish, jellyLamp, shoal, skyTurtle, skyWhale } from './sky-reef/creatures'
import {
  clam,
  cloudPuff,
  conchLight,
  coralTree,
  hangingFalls,
  pearlBed,
  starfish,
} from './sky-reef/landmarks'
import { CORALS, LAGOON, LILAC, MANGO, ROCK, ROSE, SAND } from './sky-reef/palette'

const SCALES_IN_A_ROW = 26
const RAINBOW = ['#a878f8', '#a878f8', '#58c8ff', '#88f8a8', '#fff080', '#ff7890', '#ff7890']

const climate: Climate = {
  brightSky: [
    [-0.6, '#5878d0'],
    [-0.2, '#b098e0'],
    [-0.04, '#ffc0c0'],
    [0.02, '#ffe0a8'],
    [0.08, '#ffac90'],
    [0.16, '#e890c0'],
    [0.29, '#6888e8'],
    [1, '#4870d0'],
  ],
  darkSky: [
    [-0.6, '#5878d0'],
    [-0.2, '#9890e0'],
    [-0.04, '#e8b0e0'],
    [0.02, '#ffc8c8'],
    [0.09, '#c8a0e8'],
    [0.22, '#5898e8'],
    [1, '#4870d0'],
  ],
  glare: { bearing: 0, rise: 0.05, colour: '#fff4c8' },
  sun: { rise: 0.4, colour: '#ffd8b0', power: 0.7 },
  lightFromAbove: '#c8d0ff',
  lightFromBelow: '#f0c0d8',
  fog: { bright: '#e890b8', dark: '#9090e0', depth: 105 },
}

/** A row of fish scales, whose points fit between the round ends of the row inside it. */
function scaleRow(site: Site, row: number): Inlay[] {
  const width = 360 / SCALES_IN_A_ROW
  const steps = site.detail(8, 4)
  const edge = (ring: number, bearing: number): number =>
    ring < 0
      ? 2.5
      : 2.8 * 1.19 ** ring * (1 + 0.1 * Math.abs(Math.sin((bearing / width - ring / 2) * Math.PI)))
  return bearings(SCALES_IN_A_ROW, (row * width) / 2).map((start) => {
    const along = times(steps + 1, (step) => start + 0.2 + ((width - 0.4) * step) / steps)
    const sheen = site.random(0, 0.3) + row * 0.08
    return {
      outline: [
        ...along.map((bearing) => spoke(bearing, edge(row, bearing))),
        ...along.map((bearing) => spoke(bearing, edge(row - 1, bearing) + 0.05)).reverse(),
      ],
      colour: (_position, _normal, corner) =>
        mix('#185878', '#38a0a0', sheen + (corner > steps ? -0.2 : 0.25)),
    }
  })
}

function floor(site: Site): void {
  const scallop = times(9, (rib): Inlay => {
    const length = 3 - Math.abs(rib - 4) ** 2 * 0.058
    const outline = mirrored(
      [0, 0.2],
      [length * 0.095, length - 0.25],
      [length * 0.06, length - 0.07],
      [0, length]
    )
    return {
      outline: moved(swung(outline, (rib - 4) * 13.5), [0, -1.3]),
      colour: ({ z }) => mix('#486898', rib % 2 ? '#a87898' : '#c090a0', 0.75 - z / 2.5),
    }
  })
  const pearls = bearings(30).map((bearing) => ({
    outline: moved(circle(0.095, site.detail(10, 6)), spoke(bearing, 2.24)),
    colour: '#ffc0e4',
    glows: true,
  }))
  const hinge = { outline: mirrored([0, -1.25], [0.42, -1.1], [0.62, -1.6]), colour: '#786c98' }
  const emblem = { outline: circle(2.48), colour: '#1c4870', holds: [hinge, ...scallop, ...pearls] }
  layFloor(site, {
    outline: circle(7.6),
    colour: '#48a0a8',
    holds: [emblem, ...times(6, (row) => scaleRow(site, row)).flat()],
  })
}

function rim(site: Site): void {
  site.lathe(rising(ROCK[0], ROCK[2], -5, 0), [4, -5], [7.4, -2], [8.2, -0.4])
  site.lathe(SAND, [8.1, -0.5], [8.45, -0.2], [8.1, 0.12], [7.3, 0.16], [6.8, -0.03])
  bearings(40).forEach((bearing, index) => {
    const spot = site.around(
      bearing + site.random(-2, 2),
      site.random(7.5, 8),
      0.1,
      site.random(0.7, 1.05)
    )
    const palette = site.oneOf(CORALS)
    if (index % 4 === 0) coralFan(spot, palette)
    else if (index % 4 === 2) kelp(spot.posed({ scale: 0.8 }).fine)
    else
      spot.lathe(
        rising(palette[1], palette[2], 0.1, 0.55),
        [0.35, -0.1],
        [0.48, 0.12],
        [0.33, 0.4],
        [0, 0.5]
      )
    if (index % 3 === 0) starfish(site.fine.around(bearing + 4, 7.1, 0.2, 0.27), palette[1])
  })
  const lamps = [-68, 62, 104, 156, 206, 250]
  lamps.forEach((bearing, index) =>
    jellyLamp(site.cutaway(bearing, 7.2), index % 3 === 2 ? LILAC : ROSE)
  )
  for (const bearing of [-46, 76, 168, 244])
    sponges(site.cutaway(bearing, 6.8, 1.3), bearing > 200 ? LAGOON : MANGO)
  for (const bearing of [-66, -4, 118, 220]) staghorn(site.cutaway(bearing, 7, 1.25), ROSE)
  for (const bearing of [62, 140, 190, 276]) clam(site.cutaway(bearing, 6.7, 0.85))
}

function near(site: Site): void {
  conchLight(site.around(-31, 19, 0.9))
  pearlBed(site.around(128, 16.5, 1))
  skyTurtle(site.around(33, 18, 4.6).posed({ roll: -6, pitch: 10 }))
  hangingFalls(site.around(222, 19, 0.8))
  coralTree(site.around(76, 19, 1))
  for (const bearing of [174, 272]) {
    const island = site.around(bearing, 20, 1.4)
    floatingRock(island, 3.6)
    garden(island, 2.3, 7, 5)
  }
  bearings(12, 8).forEach((bearing, index) => {
    const ledge = site
      .around(bearing, site.random(11, 12.5), site.random(-2.4, -1.2))
      .thinned(index)
    floatingRock(ledge, ledge.random(1.3, 1.8))
    garden(ledge, 0.8, 3, 1.5)
  })
}

function far(site: Site): void {
  bearings(14, 9).forEach((bearing, index) => {
    const island = site
      .around(bearing, site.random(42, 58), isNear(bearing, [5], 40) ? 0.5 : site.random(2, 10))
      .thinned(index + 1)
    floatingRock(island, island.random(3, 4.2))
    garden(island, 2, 3, 4.6)
    const speck = site.around(
      bearing + 13,
      site.random(90, 120),
      isNear(bearing, [-10], 20) ? -4 : site.random(4, 20)
    ).fine
    floatingRock(speck, 4.5)
    coralFan(speck.posed({ scale: 7 }), site.oneOf(CORALS))
  })
  for (let index = 0; index < 84; index++) {
    const radius = 14 * 1.031 ** index
    cloudPuff(
      site.around(index * 137.5, radius, -5.5 - radius * 0.02, 2 + radius * 0.083).thinned(index, 2)
    )
  }
  const shoals = [-6, 60, 92, 240]
  shoals.forEach((bearing, index) =>
    shoal(site.around(bearing, 20, 6.6), index % 2 ? LAGOON : MANGO, 9)
  )
  for (const bearing of [148, 204, 280])
    jellyfish(
      site.around(bearing, 32, site.random(7, 10), 4.5).posed({ roll: 12 }),
      site.oneOf([ROSE, LILAC])
    )
  skyWhale(site.around(-56, 34, 9.5, 2.5).posed({ roll: -6 }))
}

function sky(dawn: Sky): void {
  dawn.sun('#fffce8', 17)
  dawn.planet({
    bearing: 108,
    rise: 0.3,
    radius: 17,
    bands: ['#ffffff', '#c8e8ff'],
    rings: '#fff0f8',
  })
  dawn.planet({ bearing: 256, rise: 0.27, radius: 28, bands: ['#ffe8f0', '#ffc8d8'] })
  dawn.clouds([-14, 16, 50, 80, 130, 204, 230, 282], '#fff0f8', '#fff4e0', 58)
  const segments = dawn.site.detail(40, 18)
  const bow = new RingGeometry(92, 118, segments, RAINBOW.length - 1, 0, Math.PI)
  dawn.hang(bow, { bearing: 170, rise: 0 }, SKY_DISTANCE.sun, ({ y }, _normal, index) => {
    const band = Math.floor(index / (segments + 1))
    return [RAINBOW[band], band % (RAINBOW.length - 1) ? Math.min(0.7, y / 60) : 0]
  })
}

/** A coral reef that floats above the clouds, at dawn. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
