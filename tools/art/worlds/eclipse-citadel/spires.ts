import { TAU } from '@modules/math/scalar'
import { weld } from '../../kit/geometry'
import { gem } from '../../kit/ornaments'
import { mix } from '../../kit/paint'
import type { Point } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { cutout } from '../../scenery/landforms'
import { arc, mirrored, moved, spoke } from '../../scenery/outlines'
import type { Site } from '../../scenery/site'
import { GOLD, MOONLIGHT, ROOF, STONE, WINDOW } from './palette'

const LANCET = mirrored([0.5, 0], [0.5, 1.1], [0.32, 1.55], [0, 1.85])
const FOOT = -16

/** A golden crescent a metre in radius, facing +Z with its horns up. */
export function crescent(site: Site): void {
  const shape = sheet(4, site.sides(0.7, 6), (round, along) => {
    const girth = 0.27 * Math.sin(along * Math.PI)
    const [x, y] = spoke(38 + along * 284, 1 - girth + Math.cos(round * TAU) * girth)
    return [x, y, Math.sin(round * TAU) * girth * 0.6]
  })
  site.glowing.add(
    (_position, { x, y }) => tone(['#d87838', GOLD, MOONLIGHT], 0.5 + y * 0.4 - x * 0.2),
    weld(shape)
  )
}

/** A pointed, lit window a metre wide, standing on the origin. */
export function lancet(site: Site): void {
  site.glowing.add(rising(...WINDOW, 0, 1.6), cutout(LANCET, 0.4))
  site.fine.at([0, -0.15, 0], { scale: [1.4, 1.22, 1] }).add(STONE[0], cutout(LANCET, 0.2))
}

/** A roof a metre in radius that curls over like a magician's hat, with a light at its tip. */
export function curledRoof(site: Site): void {
  const slates = rising(ROOF[1], ROOF[2], 0.3, 2.8)
  const tip: Point = [1.25, 2.35, 0]
  site.lathe(slates, [1.1, 0], [1.45, 0.05], [0.8, 0.42])
  site.tube(
    slates,
    [0.9, 0.56, 0.32, 0.15, 0.02],
    [0, 0.25, 0],
    [-0.08, 1.3, 0],
    [0.15, 2.3, 0],
    [0.75, 2.7, 0],
    tip
  )
  site.fine.lathe(GOLD, [0.96, 0.3], [0.84, 0.6], [0.6, 0.64])
  site
    .at(tip)
    .glowing.add(rising(GOLD, MOONLIGHT, -0.4, 0.1), gem([0.2, 0.28, 0.2]).translate(0, -0.24, 0))
}

/** A tower that rises from the mist to its eaves at `height`. */
export function spire(
  site: Site,
  radius: number,
  height: number,
  curl = site.oneOf([0, 180])
): void {
  const top = site.at([0, height, 0], { scale: radius })
  const wall = rising(STONE[0], STONE[2], height - radius * 8, height)
  site.lathe(
    wall,
    [radius * 1.3, FOOT],
    [radius, height - radius * 5],
    [radius * 0.88, height - radius * 2.4],
    [radius * 0.88, height - radius * 0.5],
    [radius * 1.2, height]
  )
  curledRoof(top.posed({ turn: curl }))
  lancet(top.at([0, -1.7, 0.84], { scale: 0.5 }))
  lancet(top.fine.posed({ turn: site.random(-45, 45) }).at([0, -3.6, 0.89], { scale: 0.42 }))
}

/** A round terrace at y = 0 on a column. */
export function terrace(site: Site, radius: number): void {
  site.lathe(
    rising(STONE[0], STONE[1], -5, 0),
    [radius * 0.6, FOOT],
    [radius * 0.55, -3.5],
    [radius * 0.7, -1.5],
    [radius, -0.55],
    [radius, 0]
  )
  site.lathe(STONE[1], [radius, 0], [radius * 0.9, 0.03], [radius / 2, 0], [0, 0])
  site.glowing.lathe(WINDOW[1], [radius + 0.06, -0.36], [radius + 0.06, -0.26])
}

/** A causeway along X at y = 0, on arches three metres wide. */
export function arcade(site: Site, arches: number): void {
  const bay = mirrored(
    [1.5, 0],
    [1.5, -9],
    [1.1, -9],
    ...moved(arc(1.1, 90, 0, site.detail(4, 2)), [0, -1.7])
  )
  for (let arch = 0; arch < arches; arch++) {
    site
      .at([(arch - (arches - 1) / 2) * 3, 0, 0])
      .add(({ y }) => mix(STONE[1], STONE[0], -y / 6), cutout(bay, 1.5))
  }
}
