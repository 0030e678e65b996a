import type { Frame } from '@config/types/frame'
import type { Detail, StageContents } from '@stage/contents'
import type { StagePicture, ViewSize } from '@stage/types'

export interface StudioShot extends StagePicture, ViewSize {
  detail?: Detail
  pixelRatio?: number
  /** Only the figures, on nothing. */
  cutOut?: boolean
}

export function contentsOfFrame({ worldId, figures }: Frame): StageContents {
  const modelIds = figures.flatMap(({ modelId, weaponModelId }) => [
    modelId,
    weaponModelId ?? modelId,
  ])
  return { worldId, modelIds: [...new Set(modelIds)] }
}
