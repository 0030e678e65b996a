import { CircleGeometry } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { type FlatPoint, through, times } from '../kit/points'
import { lathe, sheet } from '../kit/shapes'
import type { WorldPlan } from '../scenery/bakeWorld'
import type { Climate, SkySpot } from '../scenery/climate'
import { rising, tone } from '../scenery/colours'
import { bearings, DEGREE, isNear, polar, radiusOf } from '../scenery/compass'
import { crystalCluster } from '../scenery/crystals'
import { type Inlay, layFloor } from '../scenery/inlay'
import { ridges, swell, terrain } from '../scenery/landforms'
import {
  circle,
  mirrored,
  moved,
  paving,
  petal,
  sunflower,
  swung,
  trimmedToBand,
} from '../scenery/outlines'
import type { Site } from '../scenery/site'
import { type Sky, SKY_DISTANCE } from '../scenery/sky'
import {
  caughtComet,
  coolingRack,
  crucible,
  greatFurnace,
  smoke,
  starHammer,
} from './comet-forge/landmarks'
import { anvil, basalt, boiler, brazier, gear, oreCart } from './comet-forge/machinery'
import { BRASS, COMET, COPPER, FIRE, IRON, STEEL } from './comet-forge/palette'

const LAVA_LEVEL = -1.7
const PLATE_RADIUS = 0.66
const VOLCANOES = [-24, 68, 152, 198, 296]

const climate: Climate = {
  brightSky: [
    [-0.3, '#e04830'],
    [-0.04, '#e85850'],
    [0.015, '#ff8858'],
    [0.07, '#c83c68'],
    [0.16, '#70246c'],
    [0.32, '#381858'],
    [1, '#1c1040'],
  ],
  darkSky: [
    [-0.3, '#e04830'],
    [-0.04, '#b03868'],
    [0.015, '#d85070'],
    [0.08, '#842878'],
    [0.18, '#481c68'],
    [0.35, '#28144c'],
    [1, '#1c1040'],
  ],
  nebula: ['#2c4898', '#782c88'],
  glare: { bearing: 2, rise: 0.01, colour: '#ffb868' },
  sun: { rise: 0.55, colour: '#a8d0ff', power: 0.7 },
  lightFromAbove: '#9498cc',
  lightFromBelow: '#ffa078',
  fog: { bright: '#983068', dark: '#602870', depth: 66 },
}

/** A comet inside the teeth of a gear. */
function makersMark(): Inlay[] {
  const head = { outline: moved(circle(0.52, 24), [-0.75, -0.5]), colour: '#f0a860' }
  const tail = [-24, 0, 24].map((spread) => ({
    outline: moved(
      swung(petal(0.6, 2.55 - Math.abs(spread) * 0.02, 0.22), 56 + spread),
      [-0.75, -0.5]
    ),
    colour: spread ? '#c86050' : '#e88850',
  }))
  const teeth = bearings(16).map((bearing) => ({
    outline: swung(mirrored([0.13, 1.9], [0.24, 2.24]), bearing),
    colour: '#845c60',
  }))
  return [head, ...tail, ...teeth]
}

function floor(site: Site): void {
  const centres = times(17 * 17, (cell): FlatPoint => {
    const [column, row] = [(cell % 17) - 8, Math.floor(cell / 17) - 8]
    return [(column + (row & 1) / 2) * PLATE_RADIUS * Math.sqrt(3), row * PLATE_RADIUS * 1.5]
  })
  const hexagons = centres.map((centre) => moved(circle(PLATE_RADIUS - 0.025, 6), centre))
  const plates = trimmedToBand(hexagons, 2.66, 7.2, site.detail(0.35, 1)).map((outline): Inlay => {
    const wear = site.random()
    return {
      outline,
      colour: mix('#343c64', '#404c78', wear),
      heart: mix('#444e7c', '#54608c', wear),
    }
  })
  const field = { outline: circle(2.28), colour: '#403868', holds: makersMark() }
  const channel = { outline: circle(2.37), colour: '#ffa038', glows: true, holds: [field] }
  const emblem = { outline: circle(2.61), colour: '#845c60', holds: [channel] }
  layFloor(site, {
    outline: circle(7.4),
    colour: (point) =>
      mix('#281c40', '#ff6828', smoothstep(4, 7.5, radiusOf(point) + swell(point, 2.3) * 2.2) ** 2),
    glows: true,
    holds: [emblem, ...plates],
  })
}

function rim(site: Site): void {
  site.lathe(
    rising(FIRE[1], IRON, LAVA_LEVEL, -0.6),
    [7.5, LAVA_LEVEL],
    [7.8, -0.6],
    [7.8, 0.1],
    [7.25, 0.1],
    [7.12, -0.02]
  )
  for (const bearing of bearings(24)) {
    const tooth = site.around(bearing, 7.5)
    tooth.block('#c88848', [0, -0.28, -0.6], [1.05, 0.85, 1.1])
    if (isNear(bearing + 7.5, [-7.5, 82.5, 172.5, 262.5], 10)) continue
    const pipe = [0.8, 1.8, 7.5, 13.2, 14.2].map((along, bend) =>
      polar(bearing + along, 7.5, bend % 4 ? 0.56 : 0)
    )
    site.tube(STEEL, [0.075], ...pipe)
    site.fine.tube(BRASS, [0.11], polar(bearing + 6.5, 7.5, 0.56), polar(bearing + 8.5, 7.5, 0.56))
  }
  for (const bearing of [-74, -32, 33, 104, 156, 246]) brazier(site.cutaway(bearing, 6.9))
  for (const bearing of [-50, 118]) anvil(site.cutaway(bearing, 6.6, 0.9))
  for (const bearing of [64, 196]) boiler(site.cutaway(bearing, 6.6))
  for (const bearing of [-65, 50, 170]) oreCart(site.cutaway(bearing, 6.6, 0.9))
}

/** Rafts of cooling rock, between which the lava shows. */
function crust(site: Site): void {
  const seeds = sunflower(site.detail(520, 150), 36).map(([x, y]): FlatPoint => [
    x + site.random(-0.9, 0.9),
    y + site.random(-0.9, 0.9),
  ])
  paving(seeds, site.detail(0.5, 1), 2.8).forEach((outline, raft) => {
    const isAfloat = Math.hypot(...seeds[raft]) > 8 && site.random() < 0.58
    if (isAfloat) layFloor(site, { outline, colour: '#c83838', heart: '#802450', glows: true })
  })
}

function near(site: Site): void {
  crust(site.at([0, LAVA_LEVEL + 0.12, 0]))
  const lava = terrain(site, 7.3, () => LAVA_LEVEL)
  site.glowing.add(
    (point) =>
      tone(
        FIRE,
        0.7 - Math.abs(swell(point, 5.7)) * 0.5 - smoothstep(15, 70, radiusOf(point)) * 0.25
      ),
    lava
  )
  greatFurnace(site.around(1, 20, LAVA_LEVEL))
  greatFurnace(site.around(268, 21, LAVA_LEVEL, 0.85))
  caughtComet(site.around(-40, 18, LAVA_LEVEL))
  starHammer(site.around(44, 21, LAVA_LEVEL))
  crucible(site.around(222, 19.5, LAVA_LEVEL, 1.25))
  coolingRack(site.around(128, 17, LAVA_LEVEL, 1.25))
  for (const bearing of [88, 175]) {
    const mill = site.around(bearing, 21, LAVA_LEVEL)
    basalt(mill.posed({}), site.detail(22, 10), 3.6, 8)
    gear(mill.at([-1.6, 1.8, 4]), BRASS, 3, 14)
    gear(mill.at([2, 4.5, 3.2]), STEEL, 1.8)
    mill.lamp('#ffa060', [0, 3, 7], 10, 8)
  }
  bearings(20).forEach((bearing, index) => {
    const rock = site
      .around(bearing + site.random(-4, 4), site.random(10.4, 12.8), LAVA_LEVEL)
      .thinned(index)
    basalt(rock.posed({}), site.detail(7, 4), rock.random(0.8, 1.3), rock.random(1, 2))
    if (index % 4 === 2) crystalCluster(rock.at([0, 0.9, 0], { scale: 2 }), COMET)
  })
}

function volcano(site: Site): void {
  const slope = through([1.5, 0], [0.75, 0.35], [0.4, 0.72], [0.26, 1])
  site.glowing.faceted.add(
    (_position, { x }) => mix('#24184c', '#583078', x + 0.5),
    lathe(slope, 9)
  )
  site.glowing.lathe(FIRE[1], [0.3, 0.94], [0.24, 1.03], [0, 1.04])
  for (const bearing of [150, 195]) {
    const flow = slope.map(([radius, height]) =>
      polar(bearing + site.random(-12, 12), radius, height)
    )
    site.glowing.tube(rising(FIRE[0], FIRE[1], 0, 1), [0.02, 0.045], ...flow)
  }
  smoke(site.fine.at([0, 1.05, 0], { scale: 0.25 }))
}

function far(site: Site): void {
  bearings(17, 5).forEach((bearing, index) => {
    const height = isNear(bearing, [0], 45) ? 4 : site.random(5, 10)
    const stack = site.around(bearing, site.random(36, 52), LAVA_LEVEL)
    basalt(stack.at([0, -0.6, 0], { roll: site.random(-13, 13) }), site.detail(16, 6), 4.2, height)
    if (index % 2 && !isNear(bearing, VOLCANOES, 14))
      gear(stack.at([1, height * 0.75, 3]).thinned(index - 1, 4), site.oneOf([BRASS, COPPER]), 3.2)
    const outcrop = site.fine.around(bearing + 10, site.random(70, 90), LAVA_LEVEL - 2)
    basalt(outcrop.posed({ roll: site.random(-20, 20) }), 12, 6, height * 1.6)
  })
  for (const bearing of VOLCANOES)
    volcano(site.around(bearing, 96, LAVA_LEVEL, bearing < 0 ? 13 : site.random(19, 23)))
  ridges(site, '#482060', 2)
}

/** `sweep` is the way that its tail points, in degrees anticlockwise from the right. */
function comet(sky: Sky, spot: SkySpot, size: number, sweep: number): void {
  const tail = sheet(10, 4, (along, across) => [
    along * 20,
    (across - 0.5) * (2.2 + along * 4) - along ** 2 * 2.5,
    0,
  ])
  sky.hang(
    tail.scale(size, size, 1).rotateZ(sweep * DEGREE),
    spot,
    SKY_DISTANCE.planets,
    (_position, _normal, index) => {
      const along = (index % 11) / 10
      const cover = [0, 0.55, 1, 0.55, 0][Math.floor(index / 11)]
      return [tone(COMET, (1 - along) * (0.5 + cover / 2)), cover * (1 - along) ** 1.5]
    }
  )
  sky.hang(new CircleGeometry(size * 0.7, 16), spot, SKY_DISTANCE.clouds, () => [COMET[2], 1])
}

function sky(night: Sky): void {
  night.stars(340)
  comet(night, { bearing: -16, rise: 0.25 }, 5, 33)
  comet(night, { bearing: 84, rise: 0.22 }, 4, 35)
  comet(night, { bearing: 184, rise: 0.22 }, 6, 28)
  comet(night, { bearing: 310, rise: 0.27 }, 5, 35)
  night.planet({ bearing: 110, rise: 0.27, radius: 24, bands: ['#ffc890', '#f07878'] })
  night.planet({
    bearing: 250,
    rise: 0.27,
    radius: 17,
    bands: ['#a0e0ff', '#8090f0'],
    rings: '#d0d8ff',
  })
}

/** A cog in a lake of lava, where comets are beaten into stars. */
export const plan: WorldPlan = { climate, floor, rim, near, far, sky }
