import { cushion, star } from '../../kit/ornaments'
import { mix } from '../../kit/paint'

import { rising } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { banner } from '../../scenery/fittings'
import type { Site } from '../../scenery/site'
import { EMERALD, GOLD, HEDGE, MAGENTA, MOONLIGHT, ROOF, STONE, WINDOW } from './palette'
import { crescent } from './spires'

export function sparkle(site: Site, colour: string): void {
  site.glowing.add(colour, cushion(star([0, 0], 0.85), 0.2, 2))
}

export function moonLamp(site: Site): void {
  site.lathe(rising(STONE[0], STONE[2], 0, 2), [0.34, 0], [0.3, 0.35], [0.15, 0.55], [0.07, 2.1])
  const light = site.at([0, 2.5, 0])
  crescent(light.posed({ scale: 0.46 }))
  light.glowing.ball(rising(WINDOW[1], WINDOW[0], -0.15, 0.2), [0, 0.1, 0], 0.2)
  light.halo(MAGENTA, [0, 0.1, 0], 0.75)
  light.lamp('#ff78d0', [0, 0, 0.7], 6, 5.5)
}

export function standard(site: Site): void {
  site.tube(GOLD, [0.045], [0, 0, 0], [0, 2.8, 0])
  site.tube(GOLD, [0.035], [-0.45, 2.6, 0.08], [0.45, 2.6, 0.08])
  banner(site.at([0, 2.58, 0.13]), rising(ROOF[1], ROOF[2], 1, 2.6), 0.75, 1.6)
  site.at([0, 1.95, 0.13], { scale: [1, 1, 3] }).glowing.frame(GOLD, [0, 0, 0], 0.2, 0.04)
  site.ball(GOLD, [0, 2.85, 0], 0.1)
}

export function topiary(site: Site): void {
  site.lathe(STONE[2], [0.3, 0], [0.18, 0.12], [0.36, 0.42], [0, 0.42])
  site.tube(ROOF[0], [0.05], [0, 0.4, 0], [0, 1.5, 0])
  site.ball(rising(HEDGE[1], HEDGE[2], 0.7, 1.3), [0, 0.85, 0], [0.42, 0.33, 0.42])
  site.ball(rising(HEDGE[1], HEDGE[2], 1.3, 1.8), [0, 1.5, 0], [0.27, 0.23, 0.27])
  bearings(7).forEach((bearing, index) =>
    site.fine.glowing.ball(GOLD, polar(bearing, 0.4, 0.8 + (index % 2) * 0.17), 0.05)
  )
}

export function crystalBall(site: Site): void {
  site.lathe(ROOF[1], [0.42, 0], [0.16, 0.25], [0.14, 0.6], [0.3, 0.75])
  site.hoop(GOLD, 0.28, 0.06, 0.77)
  site.glowing.ball(
    (_position, { x, y }) => mix('#10a088', '#e0ffe8', 0.4 + (y - x) * 0.45),
    [0, 1.05, 0],
    0.34
  )
  site.halo(EMERALD, [0, 1.05, 0], 0.7, 0.4)
  site.lamp(EMERALD, [0, 1.1, 0.4], 2, 3.2)
}

export function spellBooks(site: Site): void {
  const covers = [ROOF[2], HEDGE[1], GOLD]
  covers.forEach((cover, index) => {
    const book = site.at([0, 0.14 + index * 0.27, 0], {
      turn: site.random(-25, 25),
      scale: [1 - index * 0.12, 1, 1 - index * 0.1],
    })
    book.box(cover, [0, 0, 0], [1, 0.27, 0.7])
    book.box(MOONLIGHT, [0.06, 0, 0], [0.92, 0.16, 0.74])
  })
  site.tube(MOONLIGHT, [0.08], [0, 0.8, 0], [0, 1.1, 0])
  site.glowing.lathe('#ffe080', [0.08, 1.1], [0, 1.12], [0.07, 1.2], [0, 1.4])
  site.halo(GOLD, [0, 1.22, 0], 0.35)
  site.lamp(GOLD, [0, 1.3, 0.7], 1.8, 3)
}
