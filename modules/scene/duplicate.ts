import type { Performance } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { sceneFilePath } from '@modules/storage/paths'

export interface SceneCopy {
  /** Its `performancePath` is null until the performance is written. */
  scene: Scene
  performance: Performance | null
  /** The files that the copy names, and where to copy each from. */
  files: { from: string; to: string }[]
}

/** The same scene and moves under new ids, sharing no file with the original. */
export function copyScene(
  original: Scene,
  moves: Performance | null,
  newId: () => string
): SceneCopy {
  const ids = new Map<string, string>()
  const renew = (id: string): string => {
    const renewed = ids.get(id) ?? newId()
    ids.set(id, renewed)
    return renewed
  }
  const id = newId()
  const files: SceneCopy['files'] = []
  const copied = (from: string, kind: 'clip' | 'thumbnail'): string => {
    const to = sceneFilePath(id, kind, newId())
    files.push({ from, to })
    return to
  }

  const scene: Scene = {
    ...original,
    id,
    placements: original.placements.map((placement) => ({
      ...placement,
      id: renew(placement.id),
      holderId: placement.holderId && renew(placement.holderId),
    })),
    clips: original.clips.map((clip) => ({
      ...clip,
      id: renew(clip.id),
      placementId: clip.placementId && renew(clip.placementId),
      filePath: copied(clip.filePath, 'clip'),
    })),
    cues: original.cues.map((cue) => ({
      ...cue,
      id: renew(cue.id),
      placementId: renew(cue.placementId),
      voiceClipId: cue.voiceClipId && renew(cue.voiceClipId),
    })),
    cameras: original.cameras.map((camera) => ({
      ...camera,
      targetPlacementId: camera.targetPlacementId && renew(camera.targetPlacementId),
    })),
    performancePath: null,
    thumbnailPath: original.thumbnailPath && copied(original.thumbnailPath, 'thumbnail'),
  }
  const copiedMoves = moves && {
    ...moves,
    figures: Object.fromEntries(
      Object.entries(moves.figures).map(([placementId, track]) => [renew(placementId), track])
    ),
    lines: moves.lines.map((line) => ({ ...line, cueId: renew(line.cueId) })),
  }
  return { scene, performance: copiedMoves, files }
}
