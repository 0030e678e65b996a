import type { Opened } from '@modules/storage/envelope'
import type { SceneRecord } from '@modules/storage/sceneSchema'
import type { StoredScenes } from '../lifecycle'

/** Adds what was read under a scene's id to the scenes that opened, or to those set aside. */
export function addStoredScene(
  stored: StoredScenes,
  sceneId: string,
  { data, problem }: Opened<SceneRecord>
): void {
  // Immer doesn't look inside what is frozen, which spares a walk through every scene.
  if (data?.scene.id === sceneId) stored.scenes[sceneId] = Object.freeze(data)
  else stored.setAside[sceneId] = problem ?? 'damaged'
}
