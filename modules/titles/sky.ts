import { MOVIE_SIZE } from '@config/movieFormat'
import { seededRandom } from '@modules/math/noise'

/** An SVG path in the movie's pixels, filled with a gradient that runs down between two heights. */
export interface SkyShape {
  path: string
  top: { y: number; color: string }
  bottom: { y: number; color: string }
  opacity: number
}

const { width, height } = MOVIE_SIZE

type Outline = (x: number, y: number, radius: number) => string

const disc: Outline = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`

const sparkle: Outline = (x, y, r) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`

function plain(path: string, color: string, opacity: number): SkyShape {
  return { path, top: { y: 0, color }, bottom: { y: height, color }, opacity }
}

function scatter(seed: number, count: number, radius: number): string {
  const random = seededRandom(seed)
  const spot = (length: number): number => Math.round(random() * length)
  return Array.from({ length: count }, () => disc(spot(width), spot(height), radius)).join('')
}

const PLANET = { x: 1290, y: 790, radius: 210 }
const HALO_RINGS = [12, 30, 56, 92]
/** Clear of the middle, where they would read as punctuation. */
const SPARKLES = [
  [64, 330, 13],
  [300, 62, 10],
  [150, 560, 9],
  [1010, 84, 11],
  [1176, 190, 18],
  [1226, 420, 10],
]

/** Behind the crawl and the credits, in painting order. */
export const SKY: readonly SkyShape[] = [
  {
    path: `M0 0H${width}V${height}H0z`,
    top: { y: 0, color: '#120C4A' },
    bottom: { y: height, color: '#43209A' },
    opacity: 1,
  },
  plain(scatter(1, 130, 1.3), '#C8D1FA', 0.5),
  plain(scatter(2, 40, 2), '#FFFFFF', 0.6),
  plain(SPARKLES.map(([x, y, radius]) => sparkle(x, y, radius)).join(''), '#FFE08A', 0.95),
  {
    path: disc(150, 130, 40),
    top: { y: 90, color: '#AEF4F7' },
    bottom: { y: 170, color: '#5A55D8' },
    opacity: 1,
  },
  plain(
    'M111 126C40 166 84 178 158 150C232 122 250 84 182 104C222 100 208 120 154 141C100 162 76 156 111 126z',
    '#DCCBFF',
    0.9
  ),
  ...HALO_RINGS.map((reach) =>
    plain(disc(PLANET.x, PLANET.y, PLANET.radius + reach), '#FF7CBF', 0.06)
  ),
  {
    path: disc(PLANET.x, PLANET.y, PLANET.radius),
    top: { y: PLANET.y - PLANET.radius, color: '#F5B08F' },
    bottom: { y: height, color: '#B8489A' },
    opacity: 1,
  },
]
