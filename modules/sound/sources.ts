import { filmLineAudio } from '@config/catalog/filmLines'
import { TRACKS } from '@config/catalog/tracks'
import type { AssetPath } from '@config/types/content'
import type { Locale } from '@config/types/locale'
import type { Scene, VoiceClip, VoiceFilter } from '@config/types/scene'
import { clipOf } from '@modules/performance/lines'
import type { Line } from '@modules/scene/dialogue'
import type { Recording } from './wav'

export type Bus = 'music' | 'speech' | 'effects'

/** Sets a track against speech, which plays at 1. */
export const MUSIC_GAIN = 0.8

export interface ClipSource {
  kind: 'clip'
  path: string
  filter: VoiceFilter
  /** The raw sound, while it isn't saved at `path` yet. */
  unsaved?: Recording
}

export type SoundSource = { kind: 'asset'; path: AssetPath } | ClipSource

/** The same for any two sources that sound the same. */
export function sourceKey(source: SoundSource): string {
  return source.kind === 'clip' ? `${source.path}#${source.filter}` : source.path
}

export function assetSource(path: AssetPath): SoundSource {
  return { kind: 'asset', path }
}

export function trackSource(trackId: string): SoundSource {
  return assetSource(TRACKS.get(trackId).audioPath)
}

export function clipSource({
  filePath,
  filter,
}: Pick<VoiceClip, 'filePath' | 'filter'>): ClipSource {
  return { kind: 'clip', path: filePath, filter }
}

export function lineSource(scene: Scene, cue: Line, locale: Locale): SoundSource | null {
  if (cue.filmLineId) return assetSource(filmLineAudio(cue.filmLineId, locale).audioPath)
  const clip = clipOf(scene, cue)
  return clip ? clipSource(clip) : null
}
