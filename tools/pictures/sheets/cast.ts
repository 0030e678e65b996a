import sharp from 'sharp'
import { MODELS } from '@config/catalog/models'
import { WORLDS } from '@config/catalog/worlds'
import type { ModelKind } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { grid, photographAll, type PictureJob, savePicture } from '../studio/darkroom'
import { camera, figure, still, WAVING } from '../studio/posed'

const idsOf = (kind: ModelKind): string[] =>
  MODELS.all.filter((model) => model.kind === kind).map(({ id }) => id)
const CHARACTERS = idsOf('character')
const HALVES = [CHARACTERS.slice(0, CHARACTERS.length / 2), CHARACTERS.slice(CHARACTERS.length / 2)]

function row(ids: readonly string[], width: number, fields: Partial<FigureFrame>): FigureFrame[] {
  return ids.map((id, index) =>
    figure(id, { x: ((index + 0.5) / ids.length - 0.5) * width, seed: index, ...fields })
  )
}

export const drawCast: PictureJob = async (photograph) => {
  const figures = [
    ...row(idsOf('ship'), 12.6, { y: 8.6, rotY: 0.7, scale: 0.55 }),
    ...row(idsOf('weapon'), 12.6, { y: 5.6, rotY: 0.7 }),
    ...row(HALVES[0], 12.6, { y: 3 }),
    ...row(HALVES[1], 12.6, {}),
  ]
  const frame = still(figures, camera([0, 6, 40], [0, 4.6, 0], 14.2))
  const picture = await photograph({ frame, width: 1600, height: 1200, cutOut: true })
  await savePicture('docs/images/cast.jpg', sharp(picture).flatten({ background: '#2b3890' }))
}

export const drawSilhouettes: PictureJob = async (photograph) => {
  const view = camera([0, 1.25, 20], [0, 1.25, 0], 7.4)
  const shots = CHARACTERS.map((id) => ({
    width: 64,
    height: 64,
    cutOut: true,
    frame: still([figure(id, { scale: 1 })], view),
  }))
  const pictures = await photographAll(photograph, shots)
  const shapes = await Promise.all(
    pictures.map((picture) => sharp(picture).linear(0, 0).toBuffer())
  )
  await savePicture('out/sheets/silhouettes.png', grid(shapes, 8, '#ffffff'))
}

export const drawFaces: PictureJob = async (photograph) => {
  const view = camera([0.08, 1.5, 4.5], [0.08, 1.4, 0], 22)
  const shots = CHARACTERS.map((id) => ({
    width: 360,
    height: 400,
    cutOut: true,
    frame: still([figure(id, { ...WAVING, scale: 1, rotY: -0.3 })], view),
  }))
  await savePicture('out/sheets/faces.jpg', grid(await photographAll(photograph, shots), 6))
}

/** The whole cast in a line in each world, to show that nobody sinks into a background. */
export const drawLineUps: PictureJob = async (photograph) => {
  const view = camera([0, 2.2, 8.6], [0, 1.2, 0], 26)
  const shots = WORLDS.all.flatMap(({ id }) =>
    HALVES.map((half) => ({ width: 800, height: 290, frame: still(row(half, 10, {}), view, id) }))
  )
  await savePicture('out/sheets/line-ups.jpg', grid(await photographAll(photograph, shots), 2))
}
