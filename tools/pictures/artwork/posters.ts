import sharp from 'sharp'
import { MODELS } from '@config/catalog/models'
import { type PictureJob, savePicture } from '../studio/darkroom'
import { camera, figure, still, WAVING } from '../studio/posed'
import type { StudioShot } from '../studio/shot'
import { fitInto } from './drawing'
import { photographProp } from './portraits'

const TAVI = figure('tavi', { ...WAVING, weaponModelId: 'leaf-blade', x: 0.14, z: 1.6, rotY: 0.1 })
const ZIP = figure('zip', { x: -1.14, z: 1.2, rotY: 0.35, mouth: 0.6, seed: 2 })
const MORVA = figure('morva', { x: 1.2, z: -0.1, rotY: -0.25, seed: 1 })
const SWIFT = figure('swift', { x: -1.6, y: 3.9, z: -5, rotY: 0.9 })

/** Each leaves room where its screen puts the name and the controls. */
const POSTERS: Record<string, StudioShot> = {
  'home-portrait.jpg': {
    width: 960,
    height: 2000,
    frame: still([TAVI, ZIP, MORVA, SWIFT], camera([0, 1.4, 7.6], [0, 1.05, 0], 58)),
  },
  'home-landscape.jpg': {
    width: 2000,
    height: 1000,
    inset: { top: 0, right: 980, bottom: 0, left: 0 },
    frame: still([TAVI, ZIP, MORVA], camera([0, 1.4, 7.3], [0, 1.3, 0], 44)),
  },
  'home-banner.jpg': {
    width: 1400,
    height: 860,
    frame: still(
      [
        { ...TAVI, x: 0.7, rotY: -0.15 },
        { ...ZIP, x: 1.95, z: 1.1, rotY: -0.4 },
      ],
      camera([0, 1.4, 7], [0, 1.7, 0], 37)
    ),
  },
  'backdrop.jpg': {
    width: 1400,
    height: 1400,
    frame: still([], camera([2, 2.2, 6], [-0.4, 2, 0], 56)),
  },
  'cheer.png': {
    width: 900,
    height: 440,
    cutOut: true,
    frame: still(
      [
        { ...ZIP, ...WAVING, x: -1.2, z: 0 },
        { ...TAVI, weaponModelId: null, x: -0.05, z: 0.7 },
        { ...MORVA, x: 1.2, y: -0.2, z: 0, mouth: 0.6 },
      ],
      camera([0, 1.5, 8], [0, 1.55, 0], 13.8)
    ),
  },
}

export const drawPosters: PictureJob = async (photograph) => {
  for (const [name, shot] of Object.entries(POSTERS))
    await savePicture(`assets/pictures/${name}`, sharp(await photograph(shot)))
  const ship = await photographProp(photograph, MODELS.get(SWIFT.modelId))
  await savePicture('assets/pictures/ship.png', sharp(await fitInto(ship, 540, 360)))
}
