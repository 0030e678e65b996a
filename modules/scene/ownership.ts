import { FILM_LINES } from '@config/catalog/filmLines'
import { MODELS } from '@config/catalog/models'
import { TRACKS } from '@config/catalog/tracks'
import { WORLDS } from '@config/catalog/worlds'
import type { Scene } from '@config/types/scene'

/** The packs that a scene's world, models, film lines and track need, and that aren't owned. */
export function missingPackIds(scene: Scene, ownedPackIds: readonly string[]): string[] {
  const used = new Set([WORLDS.get(scene.worldId).packId])
  if (scene.trackId) used.add(TRACKS.get(scene.trackId).packId)
  for (const { modelId } of scene.placements) used.add(MODELS.get(modelId).packId)
  for (const { filmLineId } of scene.cues) {
    if (filmLineId) used.add(MODELS.get(FILM_LINES.get(filmLineId).modelId).packId)
  }
  return [...used].filter((packId) => !ownedPackIds.includes(packId))
}
