import { cushion, star } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import { times } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { polar } from '../../scenery/compass'
import { porthole } from '../../scenery/fittings'
import type { Site } from '../../scenery/site'
import { coralFan, floatingRock, garden, kelp, sponges, staghorn } from './corals'
import { BLUSH, LAGOON, LILAC, MANGO, PEARL, ROSE } from './palette'

export function starfish(site: Site, colour: string): void {
  site
    .posed({ pitch: -65, roll: site.random(0, 72) })
    .add(colour, cushion(star([0, 0], 1, 5, 0.45), 0.3, 2))
}

/** A lighthouse in a spiral shell. */
export function conchLight(site: Site): void {
  floatingRock(site, 4.8)
  const whorl = (share: number): number => 2 - share * 1.35
  site.lathe(PEARL, [1.8, 0], [2.05, 0.9], [whorl(0.35), 2.2], [whorl(0.7), 4.3], [whorl(1), 6])
  const ridge = times(28, (step) =>
    polar(step * 40 + 120, whorl(0.3 + step / 39), 2 + step * 0.145)
  )
  site.tube(rising(ROSE[1], MANGO[1], 2, 7), [0.5, 0.24], ...ridge)
  site.ball(ROSE[1], ridge[0], 0.5)
  porthole(site.at([0, 0.7, 2.03], { scale: [1, 1.35, 1] }), 0.6, LAGOON[1])
  for (const turn of [-48, 48]) porthole(site.posed({ turn }).at([0, 1, 2.05]), 0.4, LAGOON[1])
  const lantern = site.at([0, 6, 0])
  lantern.lathe(LAGOON[1], [0.6, -0.2], [1.25, 0.15], [1.2, 0.35], [0, 0.35])
  lantern.glowing.ball(rising('#ffd070', '#fffce8', 0.4, 1.2), [0, 1, 0], 0.72)
  lantern.lathe(LAGOON[1], [0, 1.45], [1, 1.45], [0.35, 1.95], [0, 2.7])
  lantern.halo('#ffd890', [0, 1, 0], 2, 0.35)
  site.lamp(PEARL, [0.5, 3, 5], 7, 9)
  coralFan(site.at([-2.6, 0, -1.2], { roll: 16, scale: 4.3 }), LILAC)
  staghorn(site.at([3.2, 0, 0], { roll: -10, scale: 3.8 }), MANGO)
  sponges(site.at([-3.1, 0, 2], { scale: 1.8 }), LAGOON)
  coralFan(site.at([3, 0, 2.4], { roll: -14, scale: 1.7 }), ROSE)
}

export function clam(site: Site): void {
  coralFan(site.at([0, 0.1, -0.45], { pitch: -14, scale: 1.15 }), LILAC, 0.3)
  coralFan(site.at([0, 0.12, -0.45], { pitch: -90, turn: 180, scale: 1.15 }), LILAC, 0.2)
  site.smooth.glowing.ball(
    (_position, { x, y }) => mix('#f890d0', '#ffffff', 0.5 + (x * 0.6 + y) * 0.55),
    [0, 0.42, 0.1],
    0.26
  )
  site.halo(BLUSH, [0, 0.42, 0.1], 0.5, 0.35)
}

export function pearlBed(site: Site): void {
  floatingRock(site, 3.7)
  clam(site.at([0, 0.1, 0], { scale: 3.6, pitch: 8, turn: -10 }))
  site.lamp('#ffc0e0', [0, 2.4, 0.8], 6, 6)
  for (const side of [-1, 1]) kelp(site.at([side * 3, 0, -0.6], { scale: 2.2, roll: -side * 8 }))
}

export function cloudPuff(site: Site): void {
  for (const x of [0, -0.95, 0.9]) {
    const billow = site.at([x, 0, site.random(-0.4, 0.4)], {
      scale: x ? site.random(0.55, 0.75) : 1,
    })
    billow.glowing.lathe(
      ({ y }, normal) => tone(['#8c80dc', '#e8a8dc', '#ffe8dc'], 0.15 + y * 0.85 + normal.y * 0.1),
      [0.75, -0.35],
      [1, 0],
      [0.88, 0.38],
      [0.52, 0.68],
      [0, 0.8]
    )
  }
}

function waterfall(site: Site, drop: number): void {
  const water = sheet(6, site.detail(6, 3), (across, down) => [
    (0.5 - across) * (1.3 + down * 0.5),
    0.12 - drop * down ** 3,
    down * 2.2 - 0.9,
  ])
  site.glowing.add(
    ({ y }, _normal, index) => mix((index % 7) % 2 ? '#38c8e8' : '#90f0f8', '#ffffff', -y / drop),
    water
  )
  cloudPuff(site.at([0, -drop, 1.3], { scale: 0.9 }))
}

/** Islands in steps, each pouring into the next. */
export function hangingFalls(site: Site): void {
  floatingRock(site, 4.6)
  garden(site, 3.6, 7, 3.2)
  waterfall(site.at([0.6, 0, 4.4]), 6)
  const upper = site.at([0.4, 5.2, -1.4])
  floatingRock(upper, 2.7)
  garden(upper, 1.6, 5, 3)
  waterfall(upper.at([0, 0, 2.6]), 5.1)
}

export function coralTree(site: Site): void {
  floatingRock(site, 3.6)
  staghorn(site.posed({ scale: 5.6 }), ROSE)
  garden(site, 2.6, 6, 2.6)
}
