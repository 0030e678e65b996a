import { WORLDS } from '@config/catalog/worlds'
import { CAMERA_SLOTS, type Scene } from '@config/types/scene'

interface SceneStart {
  id: string
  title: string
  worldId: string
  /** ISO 8601. */
  now: string
}

export function newScene({ id, title, worldId, now }: SceneStart): Scene {
  const { cameraDefaults } = WORLDS.get(worldId)
  return {
    id,
    title,
    worldId,
    trackId: null,
    crawl: { enabled: false, episode: '', heading: '', body: '' },
    credits: [],
    creditsEnabled: false,
    captionsEnabled: true,
    placements: [],
    clips: [],
    cues: [],
    cueMode: 'auto',
    cameras: CAMERA_SLOTS.map((slot, index) => ({
      ...cameraDefaults[index],
      slot,
      enabled: true,
      targetPlacementId: null,
      shot: slot === 1 ? 'wide' : 'close',
    })),
    activeCamera: 1,
    performancePath: null,
    thumbnailPath: null,
    createdAt: now,
    updatedAt: now,
  }
}
