import { PlaneGeometry, RingGeometry } from 'three'
import { gem } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import { type Palette, rising } from '../../scenery/colours'
import { banner, fronds } from '../../scenery/fittings'
import type { Site } from '../../scenery/site'
import { AMBER, CREAM, CYAN, NAVY, ORANGE, TEAL, WOOD } from './palette'

const BUTTONS = ['#ff6080', AMBER, CYAN, '#a0ff90']

export function lantern(site: Site): void {
  site.glowing.ball(
    ({ y }) => mix('#fff6c8', '#ffa040', Math.abs(y) * 4.5),
    [0, 0, 0],
    [0.19, 0.22, 0.19]
  )
  site.lathe(NAVY, [0.2, 0.13], [0.1, 0.25], [0, 0.3])
  site.lamp('#ffa848', [0, 0, 0], 6, 5.5)
  site.halo('#ffa848', [0, 0, 0], 0.6)
}

export function lampPost(site: Site): void {
  site.tube(
    WOOD,
    [0.13, 0.09, 0.07, 0.035],
    [0, 0, 0],
    [0, 1.6, -0.15],
    [0, 2.8, 0],
    [0, 3.1, 0.5],
    [0, 2.85, 0.85]
  )
  lantern(site.at([0, 2.58, 0.85]))
  site.tube(CREAM, [0.035], [0, 2.52, -0.1], [0.78, 2.52, -0.1])
  banner(site.at([0.41, 2.5, -0.1]), ORANGE, 0.55, 1.3)
  site.add(CREAM, gem([0.17, 0.25, 0.1]).translate(0.41, 1.95, -0.08))
}

export function desk(site: Site): void {
  site.block(CREAM, [0, 0.35, 0], [1.3, 0.7, 0.6])
  site.at([0, 0.74, 0.05], { pitch: 17 }).block(TEAL, [0, 0, 0], [1.42, 0.14, 0.75])
  site.block(NAVY, [0, 1.25, -0.22], [1.25, 0.8, 0.14])
  const { glowing } = site
  glowing.add(
    rising('#1890b8', '#10407c', 1, 1.5),
    new PlaneGeometry(1.02, 0.58).translate(0, 1.26, -0.13)
  )
  glowing.add(
    CYAN,
    new RingGeometry(0.14, 0.185, site.detail(14, 9)).translate(-0.25, 1.26, -0.105)
  )
  BUTTONS.forEach((colour, index) => {
    const bar = site.random(0.12, 0.42)
    glowing.add(
      CYAN,
      new PlaneGeometry(0.07, bar).translate(0.08 + index * 0.11, 1.04 + bar / 2, -0.105)
    )
    glowing.fine.ball(colour, [-0.42 + index * 0.28, 0.78, 0.2], 0.055)
  })
  site.lamp('#30c8ff', [0, 1.25, 0.4], 0.8, 2.5)
}

function crate(site: Site, colour: string): void {
  site.box(colour, [0, 0.4, 0], [0.72, 0.8, 0.8])
  for (const x of [-0.45, 0.45]) site.block('#a8b0d8', [x, 0.42, 0], [0.2, 0.88, 0.88])
  site.fine.box(NAVY, [0, 0.48, 0], [0.42, 0.2, 0.85])
  site.glowing.box(CYAN, [0, 0.48, 0], [0.3, 0.07, 0.9])
}

export function crates(site: Site): void {
  crate(site.posed({ turn: 10, scale: 0.85 }), ORANGE)
  crate(site.at([0.95, 0, 0.1], { turn: -25, scale: 0.62 }), TEAL)
  crate(site.at([0.08, 0.7, 0], { turn: 40, scale: 0.55 }), '#6a62c0')
}

export function pottedFern(site: Site, pot: string, leaves: Palette): void {
  site.lathe(pot, [0.22, 0], [0.38, 0.25], [0.36, 0.45], [0.28, 0.46], [0, 0.4])
  fronds(site.at([0, 0.4, 0]), leaves)
}
