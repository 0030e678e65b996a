import { lerp } from '@modules/math/scalar'
import { sheet } from '../../kit/shapes'
import { DEGREE, polar } from '../../scenery/compass'
import { type Sky, SKY_DISTANCE } from '../../scenery/sky'

/** A curtain from its hem upwards. */
const ROWS = [
  { height: -0.12, colour: '#30e8b0', cover: 0 },
  { height: 0, colour: '#98ffd0', cover: 0.85 },
  { height: 0.2, colour: '#20e0b0', cover: 0.5 },
  { height: 0.55, colour: '#8060f0', cover: 0.3 },
  { height: 1, colour: '#e050e0', cover: 0 },
]

/** All in degrees: the bearings and elevations of its two ends, and its height. */
interface Curtain {
  from: number
  to: number
  hem: readonly [number, number]
  height: number
}

/** Curtains hide what is behind them, so they must not overlap. */
export function aurora(sky: Sky, { from, to, hem, height }: Curtain): void {
  const columns = Math.round((to - from) / sky.site.detail(1, 3))
  const shape = sheet(columns, ROWS.length - 1, (along, up) => {
    const bearing = lerp(from, to, along)
    const lift = ROWS[Math.round(up * (ROWS.length - 1))].height * height
    const elevation =
      (lerp(...hem, along) + 2 * Math.sin(bearing * 0.15) + 0.7 * Math.sin(bearing * 0.37) + lift) *
      DEGREE
    return polar(
      bearing + lift * 0.3,
      Math.cos(elevation) * SKY_DISTANCE.veil,
      Math.sin(elevation) * SKY_DISTANCE.veil
    )
  })
  sky.add(shape, (_position, _normal, index) => {
    const column = index % (columns + 1)
    const { colour, cover } = ROWS[Math.floor(index / (columns + 1))]
    const pleat = 0.78 + 0.22 * Math.sin(column * 2.1) * Math.sin(column * 0.6)
    return [colour, cover * pleat * Math.sin((column / columns) * Math.PI) ** 0.8]
  })
}
