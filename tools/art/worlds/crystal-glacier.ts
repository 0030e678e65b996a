import type { Vector3 } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { type FlatPoint, type Point, through } from '../kit/points'
import { lathe, sheet } from '../kit/shapes'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate } from '../scenery/climate'
import { rising } from '../scenery/colours'
import { bearings, isNear, polar, radiusOf } from '../scenery/compass'
import { crystalCluster } from '../scenery/crystals'
import { type Inlay, layFloor } from '../scenery/inlay'
import { annulus, groundFinder, ridges, swell, terrain } from '../scenery/landforms'
import { circle, mirrored, paving, spoke, swung, trimmedToBand } from '../scenery/outlines'
import type { Site } from '../scenery/site'
import type { Sky } from '../scenery/sky'
import { aurora } from './crystal-glacier/aurora'
import {
  crystalGate,
  frozenFalls,
  frozenRocket,
  iceShelf,
  observatory,
  palace,
} from './crystal-glacier/landmarks'
import { AMETHYST, ICE, JADE, MINT, SNOW } from './crystal-glacier/palette'
import { fir, frostLamp, puffling, sledge, snowAlien, snowdrift } from './crystal-glacier/props'

const LAKE_LEVEL = -1.2
const MOONRISE = -6
const CRYSTALS = [ICE, JADE, ICE, AMETHYST]

const climate: Climate = {
  brightSky: [
    [-0.3, '#143878'],
    [-0.04, '#3898b8'],
    [0.02, '#78e8d8'],
    [0.08, '#2488b0'],
    [0.18, '#16448c'],
    [0.4, '#121c60'],
    [1, '#0c1040'],
  ],
  darkSky: [
    [-0.3, '#143878'],
    [-0.04, '#5868c0'],
    [0.02, '#a890e0'],
    [0.09, '#4850b0'],
    [0.2, '#202c80'],
    [0.4, '#141858'],
    [1, '#0c1040'],
  ],
  glare: { bearing: MOONRISE, rise: 0.02, colour: '#c0fff0' },
  sun: { rise: 0.42, colour: '#b0fff0', power: 0.62 },
  lightFromAbove: '#98a8f4',
  lightFromBelow: '#7888d8',
  fog: { bright: '#2878b0', dark: '#3848a8', depth: 75 },
}

function shoreHeight(point: Vector3): number {
  const radius = radiusOf(point)
  return (
    LAKE_LEVEL -
    1 +
    smoothstep(24, 33, radius) * (2.4 + swell(point, 11) * 1.3) +
    smoothstep(35, 110, radius) * (1 + swell(point, 31)) * 3
  )
}

function snowflake(): Inlay[] {
  const arm = mirrored(
    [0, 0.42],
    [0.07, 0.5],
    [0.07, 0.85],
    [0.42, 1.08],
    [0.42, 1.24],
    [0.07, 1.04],
    [0.07, 1.38],
    [0.3, 1.55],
    [0.3, 1.7],
    [0.07, 1.56],
    [0.12, 1.9],
    [0, 2.12]
  )
  return [
    {
      outline: circle(0.36, 6),
      colour: '#58a8c8',
      holds: [{ outline: circle(0.2, 6), colour: '#24407c' }],
    },
    ...bearings(6).flatMap((bearing) => [
      { outline: swung(arm, bearing), colour: '#58a8c8' },
      {
        outline: swung(mirrored([0, 0.42], [0.1, 0.68], [0, 0.92]), bearing + 30),
        colour: '#6870c8',
      },
      {
        outline: swung(mirrored([0, 1.55], [0.13, 1.75], [0, 1.95]), bearing + 30),
        colour: '#6870c8',
      },
    ]),
  ]
}

function floor(site: Site): void {
  // Seeds on a few rings crack the ice into long shards that point at the centre.
  const seeds = [3.2, 4.9, 6.6].flatMap((radius) =>
    bearings(Math.round(radius * 5)).map((bearing): FlatPoint =>
      spoke(bearing + site.random(-4, 4), radius + site.random(-0.55, 0.55))
    )
  )
  const shards = trimmedToBand(paving(seeds, 0.035), 2.62, 7.4, site.detail(0.45, 1.2)).map(
    (outline): Inlay => {
      const depth = site.random()
      return {
        outline,
        colour: mix('#48709c', '#5888b0', depth),
        heart: mix('#2c4480', '#38608c', depth),
      }
    }
  )
  const pane = { outline: circle(2.4, 6), colour: '#24407c', holds: snowflake() }
  const frame = { outline: circle(2.49, 6), colour: MINT, glows: true, holds: [pane] }
  const emblem = { outline: circle(2.57), colour: '#34588c', holds: [frame] }
  layFloor(site, { outline: circle(7.6), colour: '#90d0e8', holds: [emblem, ...shards] })
}

function rim(site: Site): void {
  site.glowing.faceted.add(
    rising(ICE[0], ICE[1], -1.4, 0.4),
    lathe(through([7.6, -1.4], [8, -0.1], [7.5, -0.06]), 28)
  )
  bearings(30).forEach((bearing, index) => {
    snowdrift(site.around(bearing + site.random(-2, 2), site.random(7.45, 7.7)))
    if (index % 2)
      crystalCluster(
        site.around(bearing + 6, 7.7, 0.1, site.random(0.8, 1.5)),
        site.oneOf(CRYSTALS)
      )
  })
  for (const bearing of [-68, -26, 54, 100, 152, 200, 252]) frostLamp(site.cutaway(bearing, 7))
  for (const bearing of [-82, 110, 238]) snowAlien(site.cutaway(bearing, 6.6))
  for (const bearing of [42, 176, 304]) sledge(site.cutaway(bearing, 6.5))
  for (const bearing of [88, 142, 190]) fir(site.cutaway(bearing, 6.9, site.random(1.5, 2)))
}

function near(site: Site): void {
  const water = annulus(7, 33, site.detail(56, 24), site.detail(12, 4)).translate(0, LAKE_LEVEL, 0)
  site.glowing.add(
    (point) =>
      mix(
        '#102c70',
        '#1890a8',
        0.25 + swell(point, 5.3) * 0.4 + smoothstep(11, 7, radiusOf(point)) * 0.5
      ),
    water
  )
  palace(site.around(21, 20, 0.7))
  frozenRocket(site.around(-41, 18.5, 0.3, 1.15))
  observatory(site.around(128, 19, 0.6))
  frozenFalls(site.around(218, 20))
  crystalGate(site.around(74, 20, 0.2))
  for (const bearing of [172, 268]) {
    const island = site.around(bearing, 19, 0.2)
    iceShelf(island, 4, 1.6)
    crystalCluster(island.posed({ scale: 6.5 }), bearing < 200 ? JADE : AMETHYST, 6)
    for (const x of [-2.6, 2.7]) fir(island.at([x, 0, 1.4], { scale: island.random(2.2, 3) }))
  }
  bearings(30).forEach((bearing, index) => {
    const floe = site
      .around(
        bearing + site.random(-3, 3),
        index % 2 ? site.random(12.4, 14) : site.random(9.8, 11),
        LAKE_LEVEL + 0.4
      )
      .thinned(index)
    iceShelf(floe, floe.random(0.8, 1.4), 0.5)
    if (index % 6 === 0) puffling(floe.posed({ turn: floe.random(-40, 40) }))
    if (index % 6 === 3) crystalCluster(floe.posed({ scale: 2.2 }), floe.oneOf(CRYSTALS))
  })
}

function peak(site: Site): void {
  const mountain = site.posed({ turn: site.random(0, 72), roll: site.random(-8, 8) }).glowing
    .faceted
  const slope = (round: number, height: number): Point =>
    polar(-round * 360, (1 - height) * (Math.round(round * 10) % 2 ? 1 : 0.72), height)
  const snowline = (round: number): number => (Math.round(round * 10) % 2 ? 0.6 : 0.42)
  mountain.add(
    (_position, { x }) => mix('#243c90', '#3864b8', x + 0.5),
    sheet(10, 1, (round, up) => slope(round, up ? snowline(round) : -0.15))
  )
  mountain.add(
    (_position, { x }) => mix('#6888d8', '#b0dcf8', x + 0.5),
    sheet(10, 1, (round, up) => slope(round, up ? 1 : snowline(round)))
  )
}

function far(site: Site): void {
  const onSnow = groundFinder(site, shoreHeight)
  site.add(SNOW, terrain(site, 24, shoreHeight))
  bearings(44).forEach((bearing, index) =>
    fir(
      onSnow(bearing + site.random(-4, 4), site.random(31, 42), site.random(2.8, 5)).thinned(index)
    )
  )
  bearings(15, 3).forEach((bearing, index) => {
    const isLow = isNear(bearing, [MOONRISE], 20)
    crystalCluster(
      onSnow(bearing, site.random(42, 58), isLow ? 6.5 : site.random(8, 14)),
      CRYSTALS[index % CRYSTALS.length]
    )
    if (isNear(bearing + 12, [MOONRISE], 12)) return
    peak(onSnow(bearing + 12, site.random(85, 110), site.random(13, 20)))
    crystalCluster(onSnow(bearing + 4, 135, site.random(20, 32)).fine, ICE, 2)
  })
  ridges(site, '#88b0f0', MOONRISE)
}

function sky(night: Sky): void {
  night.stars(460, 0.12)
  aurora(night, { from: -75, to: 40, hem: [8, 12.5], height: 13 })
  aurora(night, { from: 44, to: 160, hem: [13, 9], height: 14 })
  aurora(night, { from: 165, to: 280, hem: [9, 13], height: 13 })
  night.planet({
    bearing: MOONRISE,
    rise: 0.09,
    radius: 17,
    bands: ['#ffffff', '#d8ecff'],
  })
  night.planet({ bearing: 163, rise: 0.27, radius: 22, bands: ['#ffd8f0', '#e0b0ff'] })
}

/** A frozen lake among giant crystals, under the aurora. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
