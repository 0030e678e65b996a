import { WORLDS } from '@config/catalog/worlds'
import { CAMERA_VOLUME } from '@config/limits'
import { SWING_CONTACT_MS } from '@config/motion'
import type { Frame } from '@config/types/frame'
import { TAU } from '@modules/math/scalar'
import { createEngine } from '@modules/performance/engine'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { grid, photographAll, type PictureJob, savePicture } from '../studio/darkroom'
import { camera } from '../studio/posed'

const DIRECTIONS = 8

function clashIn(worldId: string): Frame {
  const take = takeOf(
    { worldId, placements: DUELLISTS },
    { figures: { hero: [{ at: 0, kind: 'swing' }] } }
  )
  return createEngine(take).frameAt(SWING_CONTACT_MS + 20)
}

/** Each world from eight directions, by turns from the edge of the camera volume and from the floor. */
export const drawWorldRings: PictureJob = async (photograph) => {
  for (const { id } of WORLDS.all) {
    const frame = clashIn(id)
    const shots = Array.from({ length: DIRECTIONS }, (_, index) => {
      const angle = (index / DIRECTIONS) * TAU
      const [radius, height] =
        index % 2 === 0
          ? [CAMERA_VOLUME.radius, CAMERA_VOLUME.rimHeight]
          : [CAMERA_VOLUME.rimRadius, 1.1]
      const view = camera(
        [Math.sin(angle) * radius, height, Math.cos(angle) * radius],
        [0, 1.6, 0],
        46
      )
      return { width: 520, height: 300, frame: { ...frame, camera: view } }
    })
    await savePicture(`out/sheets/${id}.jpg`, grid(await photographAll(photograph, shots), 3))
  }
}

export const drawWorlds: PictureJob = async (photograph) => {
  const view = camera([-0.2, 2.3, 7.9], [0.2, 2.1, 0], 48)
  const shots = WORLDS.all.map(({ id }) => ({
    width: 640,
    height: 360,
    frame: { ...clashIn(id), camera: view },
  }))
  await savePicture('docs/images/worlds.jpg', grid(await photographAll(photograph, shots), 2))
}
