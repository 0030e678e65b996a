import type { Scene } from '@config/types/scene'

/** Light assets have fewer triangles, for slow devices. */
export type Detail = 'full' | 'light'

/** What a stage has to load before it can draw a scene. */
export interface StageContents {
  worldId: string
  modelIds: readonly string[]
}

export function contentsOf({
  worldId,
  placements,
}: Pick<Scene, 'worldId' | 'placements'>): StageContents {
  return { worldId, modelIds: [...new Set(placements.map(({ modelId }) => modelId))].sort() }
}
