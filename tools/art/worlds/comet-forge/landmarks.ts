import { IcosahedronGeometry } from 'three'
import { mix, type Paint } from '../../kit/paint'
import { through } from '../../kit/points'
import { rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { crystal } from '../../scenery/crystals'
import { porthole } from '../../scenery/fittings'
import type { Site } from '../../scenery/site'
import { anvil, basalt, flame, gear, newStar } from './machinery'
import { BRASS, COMET, COPPER, EMBER, FIRE, IRON, STEEL, VERDIGRIS } from './palette'

/** Raises an island of columns from the lava, and returns the site on top of it. */
function onIsland(site: Site, radius: number): Site {
  basalt(site.posed({}), site.detail(34, 14), radius, 2.3, 1.3)
  for (const x of [-1, 1]) site.lamp(EMBER, [x * radius * 0.75, 2.8, radius + 0.8], 9, 9)
  return site.at([0, 2, 0])
}

export function smoke(site: Site): void {
  for (let step = 0; step < 3; step++) {
    const puff = site.at([step ** 1.6 * 0.55, 0.35 + step * (0.7 + step * 0.15), 0], {
      scale: 0.42 + step * 0.17,
      roll: site.random(-25, 25),
    }).glowing
    const underlit: Paint = (_position, { y }) =>
      mix(mix('#ffb080', '#e06890', step / 2), '#884898', y * 0.6 + 0.55)
    puff.ball(underlit, [0, 0, 0], 1)
    for (const side of [-1, 1]) puff.ball(underlit, [side * 0.9, -0.25, 0], 0.68)
  }
}

function chimney(site: Site, height: number): void {
  site.lathe(IRON, [0.7, 0], [0.5, height / 2], [0.45, height - 0.6])
  site.lathe(BRASS, [0.45, height - 0.7], [0.75, height - 0.2], [0.7, height], [0, height - 0.1])
  site.glowing.hoop(FIRE[1], 0.5, 0.07, height - 1.2)
  smoke(site.at([0, height, 0]))
}

export function greatFurnace(shore: Site): void {
  const site = onIsland(shore, 5.4)
  site.lathe(COPPER, [2.9, 0], [3.15, 1.2], [3.05, 2.6], [2.6, 3.8])
  site.lathe(VERDIGRIS, [2.7, 3.8], [2.2, 4.7], [1.3, 5.3], [0.7, 5.5])
  site.hoop(BRASS, 2.7, 0.2, 3.8)
  site.hoop(IRON, 3, 0.3, 0.3)
  for (const bearing of bearings(20)) site.fine.ball(BRASS, polar(bearing, 2.84, 3.25), 0.11)
  const mouth = site.at([0, 1.7, 3.15])
  porthole(mouth, 1.25, IRON, ['#ff7020', '#901838'])
  flame(mouth.at([0, -1.15, 0.1], { scale: [2.4, 2.2, 0.8] }))
  mouth.halo(EMBER, [0, 0, 0], 2.3, 0.3)
  mouth.lamp('#ffb060', [0, 3, 2.2], 9, 8)
  chimney(site.at([0, 5, 0], { scale: 1.2 }), 1.9)
  for (const side of [-1, 1]) {
    chimney(site.at([side * 4, 0, 1]), 5 + side * 0.7)
    site.tube(STEEL, [0.28], [side * 2.4, 2.6, 1], [side * 3.3, 2.6, 2], [side * 3.5, 0, 2.6])
    porthole(site.posed({ turn: side * 44 }).at([0, 1.8, 3.13]), 0.42, BRASS)
  }
  gear(site.at([-3.6, 4.4, -1.6]), BRASS, 2.9, 14)
  gear(site.at([5.4, 2.2, -0.8]), STEEL, 2.4, 12)
}

/** The forge's ore: a comet, held in a claw. */
export function caughtComet(shore: Site): void {
  const site = onIsland(shore, 3.4)
  site.lathe(IRON, [2.1, 0], [1.8, 0.6], [0.8, 0.9], [0.7, 1.5], [1.3, 1.8], [0, 1.9])
  site.glowing.hoop(COMET[1], 1.85, 0.08, 0.6)
  for (const turn of bearings(4, 40)) {
    const finger = site.posed({ turn })
    finger.tube(
      BRASS,
      [0.3, 0.3, 0.22, 0.04],
      [0.6, 1.4, 0],
      [2.1, 2.5, 0],
      [2.3, 3.9, 0],
      [1.7, 4.9, 0]
    )
    finger.ball(COPPER, [2.1, 2.5, 0], 0.42)
  }
  const comet = site.at([0, 3.9, 0], { roll: -38 })
  comet.glowing.faceted.add(
    (_position, { x, y, z }) => tone(COMET, 0.5 + y * 0.2 + z * 0.2 + Math.sin(x * 9) * 0.14),
    new IcosahedronGeometry(1.55, 1)
  )
  crystal(comet.at([0, 1, 0]), COMET, 0.55, 2.9)
  for (const bearing of bearings(5))
    crystal(
      comet.around(bearing, 0.9, 0.7).posed({ pitch: -9 }),
      COMET,
      0.36,
      comet.random(1.6, 2.5)
    )
  comet.halo('#40b0ff', [0, 0.2, 0], 3.1, 0.45)
  comet.lamp(COMET[1], [0, 0, 0], 12, 8)
}

export function starHammer(shore: Site): void {
  const site = onIsland(shore, 5.2)
  anvil(site.at([-1.4, 0, 1], { scale: 2.7 }))
  site.lamp('#ffc060', [-1.4, 3.8, 3], 12, 8)
  const pivot = site.at([3.6, 4.4, 0.6])
  site.at([3.6, 0, 0]).lathe(VERDIGRIS, [1.3, -0.4], [0.8, 1], [0.6, 4.4], [0, 4.9])
  gear(pivot.at([0, 0, 0.5]), BRASS, 1.5)
  gear(pivot.at([0.7, -2.25, 0.5]), COPPER, 1.05, 8)
  const arm = pivot.posed({ roll: -22 })
  arm.tube(COPPER, [0.3, 0.24], [1.9, 0, 0], [-5, 0, 0])
  arm.ball(IRON, [2.1, 0, 0], 0.7)
  arm.block(STEEL, [-5, 0, 0], [1.6, 2.2, 1.5])
  for (const y of [-1, 1]) arm.block(BRASS, [-5, y, 0], [1.85, 0.45, 1.75])
}

export function crucible(shore: Site): void {
  const site = onIsland(shore, 5)
  site.tube(
    VERDIGRIS,
    [0.55, 0.36, 0.55],
    [-3.8, -0.5, 0],
    [-3.3, 5, 0],
    [0, 7.2, 0],
    [3.3, 5, 0],
    [3.8, -0.5, 0]
  )
  for (let link = 0; link < 4; link++)
    site.at([-0.7, 6.6 - link * 0.48, 0], { turn: link * 80 }).frame(STEEL, [0, 0, 0], 0.26, 0.08)
  const pot = site.at([-0.7, 4.2, 0.2], { roll: -48, turn: -25 })
  pot.lathe(COPPER, [0, -1.4], [1, -1.15], [1.5, -0.2], [1.3, 0.8])
  pot.hoop(BRASS, 1.35, 0.18, 0.8)
  pot.glowing.ball(FIRE[2], [0, 0.8, 0], [1.25, 0.15, 1.25])
  site.glowing.tube(
    rising(FIRE[1], FIRE[2], 0.5, 4),
    [0.45, 0.26, 0.24, 0.45],
    [0.5, 4.1, 0.8],
    [1.3, 3.3, 1.2],
    [1.5, 0.8, 1.4]
  )
  const mould = site.at([1.5, 0, 1.4])
  mould.lathe(STEEL, [1.1, 0], [1.6, 1], [1.35, 1])
  mould.glowing.ball(FIRE[1], [0, 0.95, 0], [1.4, 0.2, 1.4])
  mould.halo(EMBER, [0, 1.3, 0], 1.8)
  mould.lamp('#ffb060', [-1, 3, 2], 12, 8)
  gear(site.at([-3.5, 2.4, 0.7]), BRASS, 1.3)
}

/** Finished stars, hung up to cool. */
export function coolingRack(shore: Site): void {
  const site = onIsland(shore, 2.6)
  site.lathe(VERDIGRIS, [0.9, 0], [0.35, 0.8], [0.25, 5.4])
  site.tube(COPPER, [0.1, 0.22, 0.1], [-3.3, 5.4, 0], [0, 5, 0], [3.3, 5.4, 0])
  gear(site.at([0, 5.1, 0.35]), BRASS, 0.8, 8)
  for (const [x, y, scale] of through(
    [-2.9, 3.7, 0.7],
    [-1.4, 2.6, 0.85],
    [1.4, 3.5, 0.6],
    [2.8, 2.7, 0.9]
  )) {
    site.tube(STEEL, [0.035], [x, 5.2, 0], [x, y, 0])
    newStar(site.at([x, y, 0], { scale }))
  }
  site.lamp('#ffc060', [0, 3.4, 1.5], 6, 6)
}
