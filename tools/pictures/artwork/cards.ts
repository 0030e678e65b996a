import sharp from 'sharp'
import { MODELS } from '@config/catalog/models'
import { PACKS } from '@config/catalog/packs'
import { WORLDS } from '@config/catalog/worlds'
import type { Model, Pack } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { type PictureJob, savePicture } from '../studio/darkroom'
import { camera, figure, still, WAVING } from '../studio/posed'

/** The hero and the villain stand in the middle, and the rest fan out behind them. */
const LINE_UP = [
  { x: -0.62, z: 1.3 },
  { x: 0.72, z: 0.8 },
  { x: -1.85, z: 1.5 },
  { x: 1.9, z: 1 },
  { x: -2.95, z: 0.9 },
  { x: 2.85, z: 1.2 },
]

/** A pack's characters, who are listed hero first and villain second. The hero has its first blade. */
function castOf(pack: Pack): FigureFrame[] {
  const models: Model[] = pack.modelIds.map(MODELS.get)
  const blade = models.find((model) => model.kind === 'weapon' && model.style === 'blade')
  return models
    .filter(({ kind }) => kind === 'character')
    .map(({ id }, index) =>
      figure(
        id,
        index === 0
          ? { ...WAVING, weaponModelId: blade?.id ?? null }
          : { seed: index, mouth: index === 1 ? 0 : 0.6 }
      )
    )
}

/** Screens crop these from square to 2:1, so the figure stays in the middle half. */
export const drawWorldCards: PictureJob = async (photograph) => {
  for (const { id, packId, picturePath } of WORLDS.all) {
    const pack = PACKS.get(packId)
    const host = { ...castOf(pack)[pack.worldIds.indexOf(id)], ...WAVING, x: -0.2, z: 1.6 }
    const frame = still([host], camera([0, 1.9, 8.2], [0.3, 1.75, 0], 44), id)
    await savePicture(
      `assets/${picturePath}`,
      sharp(await photograph({ frame, width: 800, height: 640 }))
    )
  }
}

/** Screens crop these from square to 5:2, so the faces stay in the middle band. */
export const drawPackCards: PictureJob = async (photograph) => {
  for (const pack of PACKS.all) {
    const cast = castOf(pack).slice(0, LINE_UP.length)
    const figures = cast.map((member, index) => ({
      ...member,
      ...LINE_UP[index],
      rotY: LINE_UP[index].x * -0.12,
    }))
    const ship = pack.modelIds.filter((id) => MODELS.get(id).kind === 'ship').slice(0, 1)
    figures.push(...ship.map((id) => figure(id, { x: -2.6, y: 3.7, z: -2, rotY: 0.9 })))
    const frame = still(
      figures,
      camera([0, 1.5, cast.length > 4 ? 7.3 : 6.2], [0, 1.4, 0], 50),
      pack.worldIds[0]
    )
    await savePicture(
      `assets/${pack.picturePath}`,
      sharp(await photograph({ frame, width: 1200, height: 940 }))
    )
  }
}
