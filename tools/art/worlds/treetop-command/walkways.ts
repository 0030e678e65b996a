import { lerp } from '@modules/math/scalar'
import { mix } from '../../kit/paint'
import type { Point } from '../../kit/points'
import { bearings, isNear, polar } from '../../scenery/compass'
import { annulus } from '../../scenery/landforms'
import type { Site } from '../../scenery/site'
import { AMBER, BARK, CREAM, ROPE, TEAL, WOOD } from './palette'

const DECK_EDGE = 7.6

/** Posts and ropes, open for `gapWidth` degrees on each side of the bearings in `gaps`. */
export function railing(
  site: Site,
  radius: number,
  posts: number,
  gaps: readonly number[],
  gapWidth: number
): void {
  const step = 360 / posts
  for (const bearing of bearings(posts)) {
    const isOpen = isNear(bearing + step / 2, gaps, gapWidth)
    if (isOpen && isNear(bearing - step / 2, gaps, gapWidth)) continue
    const post = site.at(polar(bearing, radius))
    post.tube(WOOD, site.detail([0.12, 0.085, 0.1], [0.11]), [0, 0, 0], [0, 0.72, 0])
    post.ball(CREAM, [0, 0.79, 0], 0.135)
    if (isOpen) continue
    for (const height of [0.34, 0.65]) {
      site.tube(
        ROPE,
        [site.detail(0.032, 0.045)],
        polar(bearing, radius, height),
        polar(bearing + step / 2, radius, height - site.detail(0.07, 0)),
        polar(bearing + step, radius, height)
      )
    }
  }
}

export function platform(site: Site, radius: number, colour = '#c08452'): void {
  site.add(colour, annulus(0, radius, site.sides(radius), site.detail(5, 2)))
  site.lathe(BARK, [radius * 0.3, -1.8], [radius * 0.75, -0.7], [radius, -0.3])
  site.lathe(
    TEAL,
    [radius - 0.05, -0.36],
    [radius + 0.12, -0.28],
    [radius + 0.12, 0],
    [radius - 0.12, 0.07]
  )
  for (const bearing of bearings(12))
    site.fine.glowing.ball(AMBER, polar(bearing, radius + 0.14, -0.14), 0.07)
}

/** A rope bridge from the deck, out along a bearing to `end` metres, where it is `rise` higher. */
export function bridge(centre: Site, bearing: number, end: number, rise: number): void {
  const site = centre.posed({ turn: -bearing })
  const along = (share: number, x = 0, lift = 0): Point => [
    x,
    rise * share - Math.sin(share * Math.PI) * 0.35 + lift,
    -lerp(DECK_EDGE, end, share),
  ]
  const planks = Math.round((end - DECK_EDGE) / site.detail(0.42, 0.7))
  for (let plank = 0; plank < planks; plank++) {
    site
      .at(along((plank + 0.5) / planks), { turn: site.random(-2.3, 2.3) })
      .box(
        mix('#b87444', '#e0a468', site.random()),
        [0, -0.04, 0],
        [site.random(1.45, 1.65), 0.1, site.detail(0.37, 0.62)]
      )
  }
  for (const x of [-0.8, 0.8]) {
    site.tube(ROPE, [0.04], ...[0, 0.25, 0.5, 0.75, 1].map((share) => along(share, x, 0.72)))
    for (let share = 0.12; share < 1; share += 0.19)
      site.fine.tube(ROPE, [0.025], along(share, x), along(share, x, 0.72))
  }
}
