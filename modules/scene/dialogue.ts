import type { DialogueCue, Scene, VoiceClip } from '@config/types/scene'

/** What a cue speaks. */
export type Line = Pick<DialogueCue, 'source' | 'filmLineId' | 'voiceClipId'>

export function filmLine(filmLineId: string): Line {
  return { source: 'film', filmLineId, voiceClipId: null }
}

export function voiceLine(voiceClipId: string): Line {
  return { source: 'voice', filmLineId: null, voiceClipId }
}

export function withCues(scene: Scene, cues: readonly DialogueCue[]): Scene {
  return { ...scene, cues: cues.map((cue, order) => ({ ...cue, order })) }
}

export function addCue(scene: Scene, id: string, placementId: string, line: Line): Scene {
  return withCues(scene, [...scene.cues, { ...line, id, placementId, order: 0, notBeforeMs: 0 }])
}

export function removeCue(scene: Scene, cueId: string): Scene {
  return withCues(
    scene,
    scene.cues.filter(({ id }) => id !== cueId)
  )
}

/** A story's timings fit only its own order, so moving a cue clears them all. */
export function moveCue(scene: Scene, from: number, to: number): Scene {
  if (from === to || !scene.cues[from] || !scene.cues[to]) return scene
  const cues = scene.cues.map((cue) => ({ ...cue, notBeforeMs: 0 }))
  cues.splice(to, 0, ...cues.splice(from, 1))
  return withCues(scene, cues)
}

export function addClip(scene: Scene, clip: VoiceClip): Scene {
  return { ...scene, clips: [...scene.clips, clip] }
}

export function changeClip(
  scene: Scene,
  clipId: string,
  change: Partial<Pick<VoiceClip, 'filter' | 'caption'>>
): Scene {
  return {
    ...scene,
    clips: scene.clips.map((clip) => (clip.id === clipId ? { ...clip, ...change } : clip)),
  }
}

/** Takes the cues that speak it too. Its file stays, for Undo. */
export function removeClip(scene: Scene, clipId: string): Scene {
  const clips = scene.clips.filter(({ id }) => id !== clipId)
  return withCues(
    { ...scene, clips },
    scene.cues.filter(({ voiceClipId }) => voiceClipId !== clipId)
  )
}
