import sharp from 'sharp'
import { noise } from '@modules/math/noise'
import { type Photograph, type PictureJob, savePicture } from '../studio/darkroom'
import { camera, figure, still } from '../studio/posed'
import { glowingSquare, svg } from './drawing'

const SIZE = 1024
const DUSK = ['#ffd9a0', '#ff9a78', '#c0489c', '#4a2aa8', '#1c1468']

const STARS = Array.from({ length: 26 }, (_, star) => {
  const [x, y, size] = [0, 1, 2].map((part) => noise(star, part))
  return `<path transform="translate(${x * SIZE} ${y * SIZE * 0.8}) scale(${6 + size * size * 24})" d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1" fill="#fff"/>`
}).join('')

function playDisc(x: number, y: number, radius: number): Buffer {
  const disc = '<circle r="1" fill="#db1f48" stroke="#fff" stroke-width=".14"/>'
  const arrow =
    '<path d="M-.24-.38L.42 0L-.24.38Z" fill="#fff" stroke="#fff" stroke-width=".16" stroke-linejoin="round"/>'
  return svg(SIZE, SIZE, `<g transform="translate(${x} ${y}) scale(${radius})">${disc}${arrow}</g>`)
}

/** The hero and a play button. All that matters lies within the middle `share` of the square. */
async function emblem(photograph: Photograph, share: number): Promise<Buffer> {
  const hero = figure('tavi', { weaponModelId: 'leaf-blade', mouth: 0.85, rotY: 0.14 })
  const frame = still([hero], camera([0, 1.45, 6], [-0.06, 1.36, 0], 15.6 / share))
  const corner = SIZE * (0.5 + 0.29 * share)
  const layers = [
    await photograph({ frame, width: SIZE, height: SIZE, cutOut: true }),
    playDisc(corner, corner, 132 * share),
  ]
  return sharp(glowingSquare(SIZE, DUSK, STARS))
    .composite(layers.map((input) => ({ input })))
    .toBuffer()
}

function inCircle(picture: Buffer): Promise<Buffer> {
  const circle = (paint: string): Buffer =>
    svg(SIZE, SIZE, `<circle cx="50%" cy="50%" r="48.5%" ${paint}/>`)
  return sharp(picture)
    .composite([
      { input: circle(''), blend: 'dest-in' },
      { input: circle('fill="none" stroke="#ffd25e" stroke-width="28"') },
    ])
    .toBuffer()
}

export const drawBrand: PictureJob = async (photograph) => {
  // The App Store refuses an icon with an alpha channel, and Android shows only the middle two thirds.
  await savePicture('assets/brand/icon.png', sharp(await emblem(photograph, 1)).removeAlpha())
  await savePicture('assets/brand/adaptive-icon.png', sharp(await emblem(photograph, 0.58)))
  const badge = await inCircle(await emblem(photograph, 0.86))
  await savePicture('assets/brand/splash.png', sharp(badge))
  await savePicture('assets/brand/favicon.png', sharp(badge).resize(96))
}
