import { CylinderGeometry } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { cushion, star } from '../../kit/ornaments'
import { mix, type Paint } from '../../kit/paint'
import { type FlatPoint, through } from '../../kit/points'
import { lathe } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { bearings } from '../../scenery/compass'
import { crystalCluster } from '../../scenery/crystals'
import { porthole } from '../../scenery/fittings'
import { cutout } from '../../scenery/landforms'
import { spoke, sunflower } from '../../scenery/outlines'
import type { Site } from '../../scenery/site'
import { BASALT, BRASS, COMET, COPPER, EMBER, FIRE, IRON, STEEL, VERDIGRIS } from './palette'

const TOOTH = through([-0.3, 0], [-0.16, 1], [0.16, 1], [0.3, 0])
const ANVIL = through(
  [-0.42, 0],
  [0.42, 0],
  [0.38, 0.12],
  [0.17, 0.24],
  [0.2, 0.42],
  [0.55, 0.52],
  [0.55, 0.72],
  [-0.88, 0.72],
  [-0.6, 0.52],
  [-0.2, 0.42],
  [-0.17, 0.24],
  [-0.38, 0.12]
)

/** A toothed wheel that faces +Z. */
export function gear(parent: Site, colour: string, radius: number, teeth = 10): void {
  const site = parent.posed({ roll: parent.random(0, 90), scale: radius })
  const outline = bearings(teeth).flatMap((bearing) =>
    TOOTH.map(([along, out]): FlatPoint => spoke(bearing + (along * 360) / teeth, 0.8 + out * 0.2))
  )
  site.add(colour, cutout(outline, 0.2))
  site.disc(mix(colour, IRON, 0.75), [0, 0, 0.13], 0.6)
  for (const roll of [0, 60, 120])
    site.fine.posed({ roll }).box(colour, [0, 0, 0.13], [1.24, 0.14, 0.08])
  site.ball(colour, [0, 0, 0.15], [0.24, 0.24, 0.14])
}

/** Six-sided columns packed into a mound, whose feet glow from the lava. */
export function basalt(
  site: Site,
  count: number,
  radius: number,
  tallest: number,
  lowest = tallest * 0.3
): void {
  const girth = (radius / Math.sqrt(count)) * 1.3
  for (const [x, z] of sunflower(count, radius)) {
    const height =
      lowest +
      (tallest - lowest) *
        smoothstep(radius * 1.05, radius * 0.3, Math.hypot(x, z)) *
        site.random(0.8, 1)
    const stone = tone(BASALT, site.random(0.3, 0.8))
    const column = lathe(
      through(
        [girth, -0.2],
        [girth, Math.min(height * 0.6, girth * 2.4)],
        [girth, height],
        [0, height]
      ),
      site.detail(6, 4)
    )
    site
      .at([x, 0, z])
      .faceted.add(
        ({ y }, normal) => (y < 0 ? '#ff6030' : mix(stone, BASALT[2], normal.y * 0.6)),
        column
      )
  }
}

export function flame(site: Site): void {
  const heat: Paint = ({ y }) => tone(FIRE, 1.05 - y * 0.8)
  site.glowing.tube(
    heat,
    [0.2, 0.3, 0.14, 0],
    [0, 0, 0],
    [0.05, 0.3, 0],
    [-0.06, 0.62, 0],
    [0.08, 0.95, 0]
  )
  for (const side of [-1, 1])
    site.fine.glowing.tube(
      FIRE[1],
      [0.12, 0.13, 0],
      [side * 0.15, 0, 0],
      [side * 0.3, 0.25, 0],
      [side * 0.28, 0.55, 0]
    )
}

export function brazier(site: Site): void {
  site.lathe(IRON, [0.38, 0], [0.3, 0.25], [0.12, 0.4], [0.12, 1.45])
  site.fine.hoop(BRASS, 0.14, 0.06, 0.9)
  site.lathe(COPPER, [0.12, 1.4], [0.42, 1.6], [0.5, 1.9], [0.4, 1.9], [0, 1.75])
  flame(site.at([0, 1.8, 0]))
  site.lamp('#ff9040', [0, 2.2, 0.7], 7, 5.5)
  site.halo(EMBER, [0, 2.2, 0], 0.85)
}

/** A star, still hot from the anvil. */
export function newStar(site: Site): void {
  site.glowing.faceted.add(
    (_position, { x, y }) => tone(FIRE, 0.82 + (y - x) * 0.25),
    cushion(star([0, 0], 1), 0.32, 2)
  )
  site.halo('#ffb030', [0, 0, 0], 1.7, 0.4)
}

export function anvil(site: Site): void {
  site.faceted.add(BASALT[1], new CylinderGeometry(0.5, 0.58, 0.3, 6).translate(0, 0.15, 0))
  site.at([0, 0.3, 0]).add(rising(IRON, STEEL, 0, 0.7), cutout(ANVIL, 0.42))
  newStar(site.at([0, 1.27, 0], { roll: 12, scale: 0.3 }))
}

export function boiler(site: Site): void {
  site.lathe(VERDIGRIS, [0.4, 0], [0.5, 0.2], [0.5, 1], [0.36, 1.28], [0, 1.38])
  site.fine.hoop(BRASS, 0.5, 0.05, 0.82)
  porthole(site.at([0, 0.46, 0.48]), 0.22, IRON)
  site.tube(COPPER, [0.1], [0, 1.3, 0], [0.15, 1.65, 0], [0.7, 1.55, 0], [0.8, 0, 0])
  gear(site.fine.at([0, 1.1, 0.5]), BRASS, 0.2, 6)
  site.lamp(EMBER, [0, 0.5, 1], 1.6, 2.5)
}

export function oreCart(site: Site): void {
  const tub = lathe(through([0.55, 0.2], [0.72, 0.75], [0.62, 0.75], [0, 0.6]), 4)
  site.faceted.add(VERDIGRIS, tub.rotateY(Math.PI / 4).scale(1.25, 1, 0.75))
  for (const x of [-0.32, 0.32]) {
    site.frame(STEEL, [x, 0.19, 0.36], 0.13, 0.07)
    crystalCluster(site.at([x * 0.8, 0.6, 0], { scale: 0.7 + x * 0.4 }), COMET, 3)
  }
  site.lamp(COMET[1], [0, 1.2, 0.7], 1.5, 3)
}
