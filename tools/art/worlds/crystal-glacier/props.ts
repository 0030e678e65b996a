import { weld } from '../../kit/geometry'
import { gem } from '../../kit/ornaments'
import { sheet } from '../../kit/shapes'
import { rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import type { Site } from '../../scenery/site'
import { BERRY, BRASS, HEARTH, ICE, JADE, MINT, SLATE, SNOW } from './palette'

/** A gem that floats over a stem of ice. */
export function frostLamp(site: Site): void {
  site.faceted.lathe(
    rising(ICE[1], SNOW, 0, 1.8),
    [0.34, 0],
    [0.13, 0.45],
    [0.08, 1.6],
    [0.26, 1.85],
    [0, 1.9]
  )
  const light = site.at([0, 2.4, 0])
  light.glowing.faceted.add(
    ({ y }, { x }) => tone(JADE, 0.8 + y * 0.5 - x * 0.3),
    gem([0.22, 0.38, 0.22])
  )
  light.posed({ roll: 18, pitch: 15 }).glowing.hoop(MINT, 0.38, 0.018)
  light.lamp('#70ffd0', [0, 0, 0.3], 3.2, 5)
  light.halo('#40f0c0', [0, 0, 0], 0.72)
}

/** A snowman, as built by someone with three eyes. */
export function snowAlien(site: Site): void {
  site.ball(SNOW, [0, 0.36, 0], [0.5, 0.44, 0.5])
  site.ball(SNOW, [0, 1, 0], [0.38, 0.33, 0.35])
  site.hoop(BERRY, 0.28, 0.08, 0.75)
  site.tube(BERRY, [0.07, 0.09], [0.15, 0.75, 0.3], [0.27, 0.4, 0.46])
  site.tube('#ff8828', [0.055, 0.005], [0, 0.97, 0.3], [0, 0.95, 0.6])
  for (const x of [-0.15, 0, 0.15])
    site.ball('#202050', [x, 1.15 - Math.abs(x) * 0.45, 0.31], 0.045)
  for (const side of [-1, 1]) {
    site.tube(SLATE, [0.02], [side * 0.14, 1.25, 0], [side * 0.28, 1.58, 0])
    site.glowing.ball(BRASS, [side * 0.28, 1.6, 0], 0.07)
    site.tube('#8c5c50', [0.03], [side * 0.4, 0.55, 0], [side * 0.75, 0.75 + side * 0.15, 0.1])
    site.ball(BERRY, [side * 0.77, 0.77 + side * 0.15, 0.1], 0.09)
  }
  site.lamp('#ffd8b0', [0, 1.3, 1.2], 1.2, 2.5)
}

export function sledge(site: Site): void {
  for (const z of [-0.3, 0.3])
    site.tube(BRASS, [0.04], [-0.8, 0.04, z], [0.5, 0.04, z], [0.88, 0.2, z], [0.75, 0.48, z])
  site.block(BERRY, [-0.05, 0.2, 0], [1.4, 0.2, 0.7])
  site.block('#c88050', [-0.35, 0.56, 0], [0.65, 0.55, 0.55])
  site.fine.block(SNOW, [-0.35, 0.86, 0], [0.7, 0.14, 0.6])
  const lantern = site.at([0.32, 0.3, 0.05])
  lantern.glowing.lathe(rising('#fff4c0', HEARTH, 0, 0.4), [0.12, 0], [0.18, 0.18], [0.13, 0.38])
  lantern.lathe(SLATE, [0.2, 0.36], [0, 0.54])
  lantern.lamp(HEARTH, [0, 0.6, 0.4], 3, 3.5)
  lantern.halo(HEARTH, [0, 0.2, 0], 0.5)
}

/** A fir a metre tall, with snow on every tier. */
export function fir(site: Site): void {
  const sides = Math.min(14, 2 * site.sides(0.07))
  for (let tier = 0; tier < 3; tier++) {
    const [radius, foot] = [0.38 - tier * 0.095, 0.06 + tier * 0.26]
    const cap = sheet(sides, 1, (round, up) => {
      const hem = Math.round(round * sides) % 2 ? 0.18 : 0.42
      return polar(-round * 360, up ? 0 : radius * (1.14 - hem), foot + 0.46 * (up ? 1.04 : hem))
    })
    site.lathe('#14787c', [radius * 0.92, foot], [0, foot + 0.4])
    site.add(SNOW, weld(cap))
  }
}

export function snowdrift(site: Site): void {
  site
    .posed({ scale: [1.5, site.random(0.7, 1.3), 1] })
    .lathe(rising('#a8c8f8', SNOW, 0, 0.3), [0.6, -0.25], [0.66, 0.05], [0.45, 0.3], [0, 0.42])
}

/** A round little bird of the ice. */
export function puffling(site: Site): void {
  site.ball('#4050b0', [0, 0.45, 0], [0.38, 0.5, 0.36])
  site.ball(SNOW, [0, 0.4, 0.13], [0.29, 0.36, 0.27])
  site.tube(BRASS, [0.08, 0.005], [0, 0.68, 0.26], [0, 0.65, 0.5])
  for (const side of [-1, 1]) {
    site.glowing.ball(SNOW, [side * 0.12, 0.77, 0.24], 0.05)
    site.tube('#4050b0', [0.12, 0.02], [side * 0.3, 0.55, 0], [side * 0.6, 0.35, 0])
    site.fine.ball(BRASS, [side * 0.15, 0.03, 0.2], [0.11, 0.05, 0.17])
  }
}

export function icicles(site: Site, radius: number, count: number): void {
  for (const bearing of bearings(count)) {
    site.fine.glowing.tube(
      rising(ICE[2], ICE[1], -0.8, 0),
      [0.12, 0.005],
      polar(bearing, radius),
      polar(bearing, radius, -site.random(0.4, 1))
    )
  }
}
