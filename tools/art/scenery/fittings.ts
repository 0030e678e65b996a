import type { Paint } from '../kit/paint'
import { sheet } from '../kit/shapes'
import { type Palette, rising, tone } from './colours'
import { bearings } from './compass'
import type { Site } from './site'

type Pane = readonly [bottom: string, top: string]

const LAMPLIT: Pane = ['#fff0b0', '#ff9a3c']

/** A round, lit window facing +Z. Stretch its site to make a door. */
export function porthole(site: Site, radius: number, frame: string, pane = LAMPLIT): void {
  site.glowing.disc(rising(...pane, -radius, radius), [0, 0, 0.05], radius)
  const surround = radius < 0.4 ? site.fine : site
  surround.posed({ scale: [1, 1, 1.8] }).frame(frame, [0, 0, 0], radius * 1.08, radius * 0.19)
}

/** A pointed flag that hangs from the origin. */
export function banner(site: Site, colour: Paint, width: number, drop: number): void {
  const cloth = sheet(2, site.detail(5, 2), (across, down) => [
    (across - 0.5) * width,
    -down * drop * (1 - 0.4 * Math.abs(across - 0.5)),
    0.1 * width * Math.sin(down * 5 + across * 2),
  ])
  site.addBothSides(colour, cloth)
}

/** A rosette of arching leaves about a metre long. `lift` is how steeply they start, in degrees. */
export function fronds(site: Site, palette: Palette, lift = 46): void {
  bearings(8, site.random(0, 360)).forEach((turn, index) => {
    const leaf = sheet(2, site.detail(4, 2), (across, along) => {
      const halfWidth = Math.sin(Math.PI * along ** 0.8) * 0.24
      return [
        (1 - across * 2) * halfWidth,
        Math.abs(across - 0.5) * halfWidth * 0.7 - 0.45 * along ** 2,
        along,
      ]
    })
    site
      .posed({ turn, pitch: -lift - (index % 2) * 26, scale: site.random(0.8, 1.15) })
      .addBothSides((position) => tone(palette, 0.2 + position.length() * 0.7), leaf)
  })
}
