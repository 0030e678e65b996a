import { gem } from '../../kit/ornaments'
import { type Point, through, times } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { crystalCluster } from '../../scenery/crystals'
import { boulder } from '../../scenery/landforms'
import type { Site } from '../../scenery/site'
import { ammonite, longBone } from './fossils'
import {
  AMBER,
  BONE,
  CACTUS,
  CORAL,
  GOLD,
  HOLLOW,
  INDIGO,
  OLD_BONE,
  SANDSTONE,
  TIMBER,
  TURQUOISE,
} from './palette'

const PENNANTS = [TURQUOISE, GOLD, CORAL, BONE]

export function tuskLamp(site: Site): void {
  site.lathe(TURQUOISE, [0.36, 0], [0.3, 0.35], [0.2, 0.42])
  site.tube(
    rising(OLD_BONE, BONE, 0, 1.5),
    [0.2, 0.19, 0.13, 0.02],
    [0, 0, 0],
    [0.25, 1.3, 0],
    [0, 2.5, 0.1],
    [-0.8, 3.05, 0.3]
  )
  site.at([0.25, 1.3, 0]).hoop(GOLD, 0.19, 0.05)
  const light = site.at([-0.62, 2.3, 0.25])
  light.tube(TIMBER, [0.018], [0, 0.2, 0], [0, 0.68, 0])
  light.glowing.faceted.add(
    ({ y }, { x }) => tone(AMBER, 0.75 + y + x * 0.3),
    gem([0.22, 0.32, 0.22])
  )
  light.lamp('#ffb040', [0, 0, 0], 2.2, 4.5)
  light.halo('#ffb030', [0, 0, 0], 0.6)
}

/** A sagging line of pennants along X. */
export function bunting(site: Site, length: number): void {
  const along = (share: number, drop = 0): Point => [
    (share - 0.5) * length,
    -Math.sin(share * Math.PI) * length * 0.1 - drop,
    0,
  ]
  site.fine.tube(TIMBER, [0.02], ...times(5, (step) => along(step / 4)))
  const count = Math.round(length * 2)
  for (let index = 0; index < count; index++) {
    const pennant = sheet(1, 1, (across, down) =>
      along((index + 0.5 + (across - 0.5) * 0.8 * (1 - down)) / count, down * 0.45)
    )
    site.glowing.addBothSides(PENNANTS[index % PENNANTS.length], pennant)
  }
}

function jar(site: Site, glaze: string): void {
  site.lathe(glaze, [0.18, 0], [0.38, 0.35], [0.36, 0.62], [0.16, 0.84], [0.24, 1])
  site.lathe(HOLLOW, [0.24, 1], [0, 0.9])
  site.fine.hoop(BONE, 0.375, 0.04, 0.5)
}

export function jars(site: Site): void {
  jar(site.posed({ scale: 1.1 }), TURQUOISE)
  jar(site.at([0.66, 0, 0.15], { scale: 0.7 }), INDIGO)
  jar(site.fine.at([-0.55, 0, 0.25], { scale: 0.55 }), GOLD)
}

export function cactus(site: Site): void {
  const skin = rising(CACTUS[0], CACTUS[1], -0.2, 0.8)
  const pads = through([0, 0, 0], [0.14, 0.68, -32], [-0.16, 0.6, 42])
  pads.forEach(([x, y, roll], index) => {
    const pad = site.at([x, y, 0], { roll, turn: site.random(-25, 25), scale: 1 - index * 0.22 })
    pad.ball(skin, [0, 0.38, 0], [0.32, 0.44, 0.2])
    if (index > 0)
      pad.lathe(rising('#e83888', '#ffa0c8', 0.75, 1), [0.03, 0.76], [0.2, 1], [0, 0.93])
  })
}

export function mountedShell(site: Site): void {
  site.block(SANDSTONE[0], [0, 0.18, 0], [1.1, 0.36, 0.65])
  ammonite(site.at([0, 0.92, 0], { scale: 0.45 }), '#108898', '#70e8d8', 22)
}

export function boneBarrow(site: Site): void {
  site
    .at([0, 0.35, 0], { scale: [1.35, 1, 0.9] })
    .lathe(INDIGO, [0, 0], [0.36, 0], [0.52, 0.42], [0.45, 0.42], [0, 0.3])
  site.frame(GOLD, [0.6, 0.22, 0], 0.16, 0.07)
  for (const z of [-0.3, 0.3]) {
    site.tube(TIMBER, [0.04], [0.6, 0.22, z / 3], [-1.1, 0.62, z])
    site.tube(TIMBER, [0.04], [-0.4, 0.45, z * 0.8], [-0.5, 0, z])
  }
  longBone(site.at([0, 0.55, 0], { roll: 28 }), [0, 0, 0], [0, 0.7, 0], 0.09)
  crystalCluster(site.at([0.25, 0.62, 0.05], { scale: 0.55 }), AMBER, 3)
}

export function amberOutcrop(site: Site): void {
  boulder(site.posed({ scale: 0.42 }), rising(SANDSTONE[0], SANDSTONE[1], -0.5, 1))
  crystalCluster(site.at([0, 0.12, 0]), AMBER)
}
