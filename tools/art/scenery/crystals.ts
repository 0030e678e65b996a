import { through } from '../kit/points'
import { lathe } from '../kit/shapes'
import { type Palette, tone } from './colours'
import { bearings, polar } from './compass'
import type { Site } from './site'

/** A pointed prism, lit from within: brighter towards its tip, and each face a little different. */
export function crystal(site: Site, palette: Palette, radius: number, height: number): void {
  const profile = through(
    [radius * 0.72, -0.1 * height],
    [radius, height - radius * 1.5],
    [0, height]
  )
  site.glowing.faceted.add(
    ({ y }, normal) =>
      tone(
        palette,
        0.12 + (0.55 * y) / height - normal.x * 0.24 + normal.z * 0.06 + normal.y * 0.4
      ),
    lathe(profile, site.detail(6, 5)).rotateY(site.random(0, 1))
  )
}

/** A crystal a metre tall, with smaller ones leaning out round its foot. */
export function crystalCluster(site: Site, palette: Palette, shards = 4): void {
  crystal(site.posed({ roll: site.random(-14, 14), pitch: site.random(-8, 4) }), palette, 0.15, 1)
  bearings(shards, site.random(50, 130)).forEach((bearing, index) => {
    const [towardsX, , towardsZ] = polar(bearing, site.random(22, 42))
    const shard = site
      .thinned(Math.max(0, index - 1), shards)
      .at(polar(bearing, 0.13), { roll: -towardsX, pitch: towardsZ })
    crystal(shard, palette, site.random(0.08, 0.12), site.random(0.42, 0.7))
  })
}
