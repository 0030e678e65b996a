import { Color } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { times } from '../kit/points'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate } from '../scenery/climate'
import { bearings, isNear, polar } from '../scenery/compass'
import { type Inlay, layFloor } from '../scenery/inlay'
import { ridges } from '../scenery/landforms'
import { arc, circle, petal, swung } from '../scenery/outlines'
import type { Site } from '../scenery/site'
import type { Sky } from '../scenery/sky'
import {
  blossomLodge,
  distantHut,
  headquarters,
  landingPad,
  lookout,
  starMap,
} from './treetop-command/landmarks'
import { BARK, BLUE, CREAM, CYAN, GREEN, PINK, TEAL } from './treetop-command/palette'
import { crates, desk, lampPost, pottedFern } from './treetop-command/props'
import { canopy, tree } from './treetop-command/trees'
import { bridge, railing } from './treetop-command/walkways'

const BRIDGES = [18, 126, 222, 306]
const SUNSET = -27

const climate: Climate = {
  brightSky: [
    [-0.5, '#20286a'],
    [-0.12, '#6c4ca8'],
    [-0.04, '#e070a4'],
    [0.01, '#ffb070'],
    [0.055, '#ff8c70'],
    [0.125, '#c85894'],
    [0.24, '#54389c'],
    [0.45, '#24246c'],
    [1, '#141650'],
  ],
  darkSky: [
    [-0.5, '#20286a'],
    [-0.12, '#5450a8'],
    [0, '#e08cb8'],
    [0.08, '#8c6cc4'],
    [0.2, '#4044a0'],
    [0.45, '#1e246c'],
    [1, '#141650'],
  ],
  nebula: ['#3858b0', '#7844ac'],
  glare: { bearing: SUNSET, rise: 0.045, colour: '#ffe6a0' },
  sun: { rise: 0.3, colour: '#ffc080', power: 1.15 },
  lightFromAbove: '#8498ff',
  lightFromBelow: '#a891b7',
  fog: { bright: '#7a48a8', dark: '#3446a0', depth: 58 },
}

function plankRing(site: Site, radius: number): Inlay[] {
  const count = Math.round(radius * 2.6)
  const steps = site.detail(7, radius < 4.5 ? 5 : 3)
  const gap = 0.8 / radius
  return bearings(count, site.random(0, 90)).map((start) => {
    const [from, to] = [start + gap, start + 360 / count - gap]
    const grain = site.random(0, 0.7)
    return {
      outline: [
        ...arc(radius + site.detail(0.014, 0.024), from, to, steps),
        ...arc(radius + 0.486, to, from, steps),
      ],
      colour: (_position, _normal, corner) =>
        mix('#8c6848', '#bc9058', grain + 0.3 * (1 - Math.abs(corner - steps - 0.5) / steps))
          .multiplyScalar(corner > steps ? 0.84 : 1.12)
          .lerp(new Color('#5c4458'), smoothstep(3.5, 7.5, radius) * 0.5),
    }
  })
}

function floor(site: Site): void {
  const compassRose = bearings(8).flatMap((bearing, index): Inlay[] => [
    index % 2
      ? { outline: swung(petal(0.45, 1.42, 0.19), bearing), colour: '#3a7c9c' }
      : { outline: swung(petal(0.3, 1.95, 0.3), bearing), colour: '#4a9cb0' },
    ...(index % 2
      ? [
          {
            outline: swung([...arc(1.52, -32, 32, 8), ...arc(1.6, 32, -32, 8)], bearing),
            colour: '#3a7c9c',
          },
        ]
      : []),
  ])
  const field = { outline: circle(2.2), colour: '#27587c', holds: compassRose }
  const lightStrip = { outline: circle(2.28), colour: CYAN, glows: true, holds: [field] }
  const emblem = { outline: circle(2.58), colour: '#39406c', holds: [lightStrip] }
  const planks = times(9, (ring) => plankRing(site, 2.6 + ring * 0.5)).flat()
  layFloor(site, {
    outline: circle(7.3),
    colour: '#4c3048',
    glows: true,
    holds: [emblem, ...planks],
  })
}

function rim(site: Site): void {
  site.lathe(TEAL, [7.3, -0.6], [7.7, -0.45], [7.75, 0], [7.62, 0.1], [7.2, 0.1], [7.04, -0.02])
  railing(site.at([0, 0.08, 0]), 7.4, 30, BRIDGES, 5)
  for (const bearing of [-42, 36, 96, 144, 200, 256]) lampPost(site.cutaway(bearing, 7.4))
  for (const bearing of [-28, 56, 69, 167, 180, 270]) desk(site.cutaway(bearing, 6.55, 0.85))
  for (const bearing of [-44, 104, 240]) crates(site.cutaway(bearing, 6.5))
  for (const bearing of [31, 155]) pottedFern(site.cutaway(bearing, 6.7), CREAM, GREEN)
  for (const bearing of [82, 282]) pottedFern(site.cutaway(bearing, 6.7), '#d8683c', GREEN)
  for (const bearing of [138, 210]) pottedFern(site.cutaway(bearing, 6.7), '#d8683c', PINK)
}

function near(site: Site): void {
  site.fine.at([0, -20, 0]).lathe(BARK, [3.6, 0], [2.4, 12], [2.8, 16.5], [5, 18.6], [7.4, 19.45])
  bridge(site, 18, 14.2, 0.9)
  headquarters(site.around(18, 18.5, 0.9))
  bridge(site, 306, 11.4, 0.2)
  landingPad(site.around(306, 14.5, 0.2))
  bridge(site, 126, 13.8, 1.2)
  blossomLodge(site.around(126, 17, 1.2))
  bridge(site, 222, 14.8, 0.4)
  lookout(site.around(222, 18, 0.4))
  starMap(site.around(-26, 11.2, 0.1))
  tree(site.around(72, 19), { height: 6, girth: 0.8, spread: 3.8, palette: PINK })
  tree(site.around(174, 21), { height: 6.5, girth: 0.9, spread: 4.2, palette: GREEN })
  tree(site.around(258, 21), { height: 7.5, girth: 0.9, spread: 4, palette: GREEN })
  bearings(15).forEach((bearing, index) => {
    const height = isNear(bearing, [...BRIDGES, -26], 16) ? -2.6 : site.random(-1.1, -0.3)
    const palette = index % 5 === 2 ? PINK : index % 3 ? GREEN : BLUE
    canopy(
      site,
      polar(bearing, site.random(9.4, 10.2), height),
      site.random(1.9, 2.4),
      palette,
      height < -2 ? 'sparse' : 'leafy'
    )
  })
  bearings(18).forEach((bearing, index) => {
    const centre = polar(bearing + site.random(-6, 6), site.random(14, 22), site.random(-6, -3.8))
    canopy(site.thinned(index), centre, site.random(3.6, 5), index % 3 ? BLUE : GREEN, 'sparse')
  })
}

function far(site: Site): void {
  for (const [index, bearing] of [-47, 60, -3, 110, 44, 162, 92, 243, 146, 285, 195].entries()) {
    const village = site.around(bearing, site.random(38, 50)).thinned(index)
    const height = bearing === -3 ? 1 : site.random(4, 12)
    const palette = site.oneOf([PINK, BLUE, BLUE, BLUE])
    tree(village, { height, girth: 1.2, spread: site.random(4.6, 6), palette, foliage: 'sparse' })
    distantHut(village.at([0, height - 9.5, 0], { scale: 1.15 }))
  }
  bearings(24).forEach((bearing, index) => {
    const height = isNear(bearing, [SUNSET], 14) ? site.random(-4, -2) : site.random(0, 13)
    const spot = site.thinned(index).around(bearing + site.random(-5, 5), site.random(75, 115))
    tree(spot, { height, girth: 1.5, spread: site.random(6, 9), palette: BLUE, foliage: 'plain' })
  })
  for (let index = 0; index < 44; index++) {
    const isClose = index < 10
    const centre = polar(
      index * 47,
      isClose ? site.random(27, 36) : site.random(42, 75),
      site.random(-11, -7)
    )
    canopy(site.thinned(index, 3), centre, site.random(5, 8), BLUE, isClose ? 'sparse' : 'plain')
  }
  ridges(site, '#504898', SUNSET)
}

function sky(dusk: Sky): void {
  dusk.sun('#fff8d8', 15.5)
  dusk.stars(300)
  dusk.planet({
    bearing: -13.5,
    rise: 0.18,
    radius: 20,
    bands: ['#ffd8b0', '#ff9ca0'],
    rings: '#ffe0d0',
  })
  dusk.planet({ bearing: 98, rise: 0.3, radius: 33, bands: ['#b8f0f0', '#88b8f0'] })
  dusk.planet({
    bearing: 192,
    rise: 0.3,
    radius: 19,
    bands: ['#ffd0e8', '#d8a0f0'],
    rings: '#ffe0d0',
  })
  dusk.planet({ bearing: -6, rise: 0.27, radius: 4, bands: ['#fff0e0', '#ffe0d8'] })
  dusk.clouds(
    times(14, (cloud) => cloud * 23.5),
    '#e0a0d8',
    '#ffc8b0'
  )
}

/** The rebels' base in the crowns of giant trees, at dusk. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
