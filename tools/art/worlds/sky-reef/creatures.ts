import type { Color } from 'three'
import { weld } from '../../kit/geometry'
import { cushion } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import { through, times } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { type Palette, rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { sunflower } from '../../scenery/outlines'
import type { Site } from '../../scenery/site'
import { garden } from './corals'
import { BLUSH, INK, LAGOON, PEARL, SAND } from './palette'

const BELL = through([0, 0.08], [0.4, 0], [0.39, 0.18], [0.26, 0.37], [0, 0.45])
const FISH_BODY = through(
  [-0.5, 0],
  [-0.25, -0.24],
  [0.1, -0.26],
  [0.42, 0],
  [0.1, 0.28],
  [-0.25, 0.25]
)
const FISH_TAIL = through([0.3, 0], [0.7, -0.26], [0.62, 0], [0.7, 0.26])

export function jellyfish(site: Site, palette: Palette): void {
  const sides = site.detail(16, 8)
  const bell = sheet(sides, BELL.length - 1, (round, up) => {
    const [radius, height] = BELL[Math.round(up * (BELL.length - 1))]
    return polar(-round * 360, radius, height || (Math.round(round * sides) % 2) * -0.06)
  })
  site.glowing.add(({ y }) => tone(palette, 0.38 + y * 1.3), weld(bell))
  bearings(5).forEach((bearing, index) => {
    const strand = times(5, (step) =>
      polar(
        bearing + step * 12,
        0.2 + Math.sin(step * 1.9 + index) * 0.05,
        0.05 - step * (0.15 + (index % 2) * 0.05)
      )
    )
    site.thinned(index).glowing.tube(rising(PEARL, palette[1], -0.8, 0), [0.04, 0.012], ...strand)
  })
}

export function jellyLamp(site: Site, palette: Palette): void {
  const jelly = site.at([0, site.random(2.3, 2.7), 0], { roll: site.random(-14, 14) })
  jellyfish(jelly, palette)
  jelly.halo(BLUSH, [0, 0.15, 0], 0.85, 0.25)
  jelly.lamp(BLUSH, [0, 0, 0.4], 3, 5)
}

export function shoal(site: Site, palette: Palette, count: number): void {
  sunflower(count, Math.sqrt(count) * 0.5).forEach(([x, y], index) => {
    const fish = site.thinned(index).at([x * 1.9, y * 0.8 - x * 0.3, site.random(-1, 1)], {
      roll: -10,
      scale: site.random(0.6, 0.85),
    }).glowing
    fish.add(rising(palette[2], palette[1], -0.25, 0.05), cushion(FISH_BODY, 0.12, 2))
    fish.add(palette[0], cushion(FISH_TAIL, 0.03, 2))
    fish.disc(INK, [-0.27, 0.06, 0.12], 0.05)
  })
}

/** A smiling face on a round head of radius 1 that looks along +Z. */
function smile(site: Site): void {
  for (const side of [-1, 1]) {
    const eye = site.posed({ turn: side * 32, pitch: -16 })
    eye.ball(INK, [0, 0, 0.95], [0.17, 0.22, 0.1])
    eye.glowing.ball(PEARL, [-0.05, 0.08, 1.04], 0.06)
    site.fine.posed({ turn: side * 50, pitch: 8 }).ball(BLUSH, [0, 0, 0.96], [0.18, 0.12, 0.06])
  }
  site.tube(INK, [0.035], [-0.38, -0.14, 0.92], [0, -0.32, 0.96], [0.38, -0.14, 0.92])
}

/** It swims through the air towards -X, with a reef on its back. */
export function skyTurtle(site: Site): void {
  const skin = rising('#d8f8b8', '#58d0a8', -0.8, 0.8)
  const shell = site.posed({ scale: [1.25, 1, 1] })
  shell.lathe(SAND, [0, -0.9], [1.8, -0.6], [2.5, 0])
  shell.lathe(LAGOON[0], [2.5, 0], [2.15, 0.9], [1.3, 1.5], [0, 1.7])
  shell.hoop('#ffb860', 2.5, 0.22)
  for (const bearing of bearings(9))
    shell
      .at(polar(bearing, 2.12, 0.78), { turn: 180 - bearing, pitch: -34 })
      .ball(LAGOON[1], [0, 0, 0], [0.66, 0.58, 0.2])
  site.tube(skin, [0.8, 0.65], [-2.4, -0.2, 0], [-3.4, 0, 0.2], [-3.9, 0.6, 0.4])
  const head = site.at([-4.1, 0.9, 0.5], { turn: -22, scale: 1.2 }).smooth
  head.ball(skin, [0, 0, 0], 1)
  smile(head)
  for (const side of [-1, 1]) {
    site
      .at([-1.4, -0.4, side * 2], { roll: -38, turn: -side * 35 })
      .ball(skin, [1.4, 0, 0], [1.8, 0.65, 0.25])
    site
      .at([2.4, -0.3, side * 1.2], { roll: -18, turn: -side * 20 })
      .ball(skin, [0.9, 0, 0], [1.1, 0.45, 0.2])
  }
  garden(site.at([0, 1.35, 0.3]), 1.3, 5, 2.4)
  site.lamp(PEARL, [-3, 1.5, 5], 7, 8)
  site.lamp(PEARL, [0.5, 3, 4], 7, 8)
}

export function skyWhale(site: Site): void {
  const skin = (upwards: number): Color => mix(PEARL, '#1c48a8', upwards * 2.5 + 1.6)
  site
    .posed({ roll: 90 })
    .lathe((_position, { x }) => skin(x), [0.72, -1], [1, 0], [1, 0.7], [0.7, 1.35], [0, 1.65])
  site.tube(
    (_position, { y }) => skin(y),
    [0.78, 0.45, 0.14],
    [0.8, 0, 0],
    [1.9, 0.1, 0],
    [2.7, 0.8, 0]
  )
  for (const roll of [5, 95])
    site.at([2.65, 0.75, 0], { roll }).ball('#1c48a8', [0.5, 0, 0], [0.65, 0.27, 0.1])
  site.at([0, -0.4, 0.9], { roll: -40 }).ball('#1c48a8', [0.5, 0, 0], [0.7, 0.27, 0.12])
  site.glowing.ball(INK, [-0.9, 0, 0.92], 0.09)
}
