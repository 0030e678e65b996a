import { lerp, TAU } from '@modules/math/scalar'
import { weld } from '../../kit/geometry'
import { mix } from '../../kit/paint'
import { type Point, spline, through, times, valueAlong } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { rising } from '../../scenery/colours'
import { crystal } from '../../scenery/crystals'
import type { Site } from '../../scenery/site'
import { AMBER, BONE, HOLLOW, OLD_BONE } from './palette'

const BACKBONE = through(
  [-6.4, 7.7, 0.9],
  [-4.9, 7.3, 0.4],
  [-3.7, 5.4, 0],
  [-1.6, 4.7, 0],
  [1.5, 5.5, 0],
  [4.6, 4.7, 0],
  [7.4, 2.9, 0.6],
  [10, 2.7, 1.8],
  [11.2, 4.2, 2.8]
)
const BACKBONE_RADII = [0.36, 0.46, 0.54, 0.54, 0.44, 0.32, 0.16]
const VERTEBRAE = 30

/** A coiled shell that faces +Z, about 1.3 m in radius, with its mouth at the bottom. */
export function ammonite(site: Site, groove: string, rib: string, ribs: number): void {
  const sides = site.detail(8, 5)
  const shell = sheet(sides, ribs * 2, (round, along) => {
    const turns = 2.7 * along ** 1.35
    const size = 2.3 ** -turns
    const girth = size * (Math.round(along * ribs * 2) % 2 ? 0.46 : 0.41)
    const reach = size + Math.cos(round * TAU) * girth
    return [
      -Math.sin(turns * TAU - 0.9) * reach,
      -Math.cos(turns * TAU - 0.9) * reach,
      Math.sin(round * TAU) * girth,
    ]
  })
  site.add(
    (_position, _normal, index) => (Math.floor(index / (sides + 1)) % 2 ? rib : groove),
    shell
  )
  site.ball(groove, [0.78, -0.62, 0], 0.41)
  site.ball(groove, [0, 0, 0], [0.16, 0.16, 0.05])
}

/** A row of rib arches along X, a metre tall in the middle. */
export function ribcage(site: Site, arches: number): void {
  const crests = times(arches, (arch): Point => [
    (arch - (arches - 1) / 2) * 0.3,
    0.55 + 0.45 * Math.sin(((arch + 0.8) / (arches + 0.2)) * Math.PI),
    0,
  ])
  for (const [x, height] of crests) {
    const rib = sheet(site.sides(0.05), site.detail(12, 6), (round, along) => {
      const angle = lerp(-0.55, Math.PI + 0.55, along)
      const girth = 0.025 + 0.04 * Math.sin(along * Math.PI)
      const out = Math.cos(round * TAU) * girth
      return [
        x + Math.sin(round * TAU) * girth + 0.15 * (1 - Math.sin(angle)),
        height * 0.28 + Math.sin(angle) * (height * 0.72 + out),
        Math.cos(angle) * (height * 0.55 + out),
      ]
    })
    site.add(rising(OLD_BONE, BONE, 0, 0.6), weld(rib))
    site.fine.tube(BONE, [0.075, 0.01], [x, height, 0], [x + 0.05, height + 0.22, 0])
  }
  site.tube(BONE, [0.055], ...crests)
}

export function longBone(site: Site, from: Point, to: Point, girth: number): void {
  site.tube(BONE, [girth, girth * 0.65, girth], from, to)
  for (const [x, y, z] of [from, to]) {
    for (const side of [-0.6, 0.6]) site.ball(BONE, [x + side * girth, y, z], girth * 1.05)
  }
}

function skull(site: Site): void {
  site.ball(BONE, [0, 0.2, 0], [0.95, 0.95, 1])
  site.ball(BONE, [0, -0.1, 1.05], [0.85, 0.55, 1.05])
  const jaw = site.at([0, -0.55, 0], { pitch: 17 })
  jaw.ball(BONE, [0, -0.05, 0.85], [0.72, 0.26, 1.05])
  jaw.ball(HOLLOW, [0, 0.12, 0.7], [0.6, 0.2, 0.95])
  for (const side of [-1, 1]) {
    const eye = site.at([side * 0.68, 0.5, 0.45], { turn: side * 56, pitch: -18 })
    eye.ball(HOLLOW, [0, 0, 0], [0.36, 0.4, 0.17])
    eye.glowing.ball('#fff0c0', [-0.08, 0.12, 0.15], 0.11)
    site.ball(HOLLOW, [side * 0.28, 0.25, 1.7], 0.11)
    for (const turn of [13, 40]) {
      site
        .at([0, -0.45, 1.15], { turn: side * turn })
        .ball('#ffffff', [0, 0, 0.76 - turn * 0.001], [0.15, 0.17, 0.1])
    }
  }
  crystal(site.at([0, 1, -0.2], { pitch: -20 }), AMBER, 0.22, 0.8)
}

/** A long-necked giant, with plates of amber down its back. */
export function gentleGiant(site: Site): void {
  const backbone = spline(BACKBONE)
  site.tube(
    OLD_BONE,
    BACKBONE_RADII.map((radius) => radius * 0.55),
    ...BACKBONE
  )
  for (let index = 0; index <= VERTEBRAE; index++) {
    const share = index / VERTEBRAE
    const { x, y, z } = backbone.getPointAt(share)
    const heading = backbone.getTangentAt(share)
    const radius = valueAlong(BACKBONE_RADII, share)
    const joint = site.at([x, y, z], { roll: Math.atan2(heading.y, heading.x) * 57.3 })
    joint.ball(BONE, [0, 0, 0], [0.34, radius, radius])
    if (index % 2 === 0 && index > 1)
      crystal(joint.at([0, radius * 0.7, 0]), AMBER, radius * 0.75, radius * radius * 4.4 + 0.35)
    if (x < -1.7 || x > 4.6) continue
    const drop = 2.2 + 1.3 * Math.sin(((x + 1.7) / 6.3) * Math.PI)
    for (const side of [-1, 1]) {
      const rib = through(
        [x, y, 0],
        [x + 0.1, y - drop * 0.25, side * drop * 0.45],
        [x + 0.25, y - drop * 0.7, side * drop * 0.52],
        [x + 0.3, y - drop, side * drop * 0.25]
      )
      site.tube(mix(BONE, OLD_BONE, -side * 0.7), [0.2, 0.22, 0.18, 0.04], ...rib)
    }
  }
  for (const hip of [-2, 5]) {
    site.ball(BONE, [hip, 4.3, 0], [0.8, 0.65, 1.5])
    for (const side of [-1, 1]) {
      const knee: Point = [hip - 0.4 - side * 0.45, 2.2, side * 1.6]
      const foot = site.at([hip - side * 0.6, 0, side * 1.6])
      longBone(site, [hip, 3.9, side * 1.3], knee, 0.36)
      site.tube(BONE, [0.36, 0.25, 0.45], knee, [hip - side * 0.6, 0.2, side * 1.6])
      for (const toe of [-0.45, 0, 0.45]) foot.fine.ball(BONE, [toe, 0.15, 0.3], [0.27, 0.3, 0.5])
    }
  }
  skull(site.at([-7, 7.8, 1.2], { turn: -48, pitch: 8, scale: 1.2 }).smooth)
  for (const x of [-8, -3, 1.5, 6]) site.lamp('#fff0c8', [x, 4 - x * 0.3, 6], 9, 10)
}
