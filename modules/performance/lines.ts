import { FILM_LINES, filmLineAudio } from '@config/catalog/filmLines'
import type { Envelope } from '@config/types/content'
import type { SpokenLine } from '@config/types/frame'
import type { Locale } from '@config/types/locale'
import type { Take } from '@config/types/performance'
import type { DialogueCue, Scene, VoiceClip } from '@config/types/scene'
import type { Line } from '@modules/scene/dialogue'

const FIRST_LINE_MS = 800
const PAUSE_BETWEEN_LINES_MS = 450

export interface CueSound {
  durationMs: number
  envelope: Envelope
}

export interface ScheduledLine extends SpokenLine {
  envelope: Envelope
}

const SILENCE: CueSound = { durationMs: 0, envelope: '' }

export function clipOf(scene: Scene, cue: Line): VoiceClip | undefined {
  return scene.clips.find(({ id }) => id === cue.voiceClipId)
}

export function cueSound(scene: Scene, cue: Line, locale: Locale): CueSound {
  return cue.filmLineId ? filmLineAudio(cue.filmLineId, locale) : (clipOf(scene, cue) ?? SILENCE)
}

/** A film line's words, or what was typed for a recording. */
export function cueWords(scene: Scene, cue: Line, translate: (key: string) => string): string {
  if (cue.filmLineId) return translate(FILM_LINES.get(cue.filmLineId).textKey)
  return clipOf(scene, cue)?.caption ?? ''
}

/** When each line is spoken. Lines never overlap. */
export function scheduleLines({ scene, performance, locale }: Take): ScheduledLine[] {
  const lines: ScheduledLine[] = []
  const speak = (cue: DialogueCue, startMs: number): void => {
    const { durationMs, envelope } = cueSound(scene, cue, locale)
    const previous = lines.at(-1)
    if (previous) previous.endMs = Math.min(previous.endMs, startMs)
    lines.push({
      cueId: cue.id,
      placementId: cue.placementId,
      startMs,
      endMs: startMs + durationMs,
      envelope,
    })
  }

  if (scene.cueMode === 'manual') {
    for (const { at, cueId } of performance.lines) {
      const cue = scene.cues.find(({ id }) => id === cueId)
      if (cue) speak(cue, at)
    }
  } else {
    for (const cue of scene.cues) {
      const previous = lines.at(-1)
      const freeAt = previous ? previous.endMs + PAUSE_BETWEEN_LINES_MS : FIRST_LINE_MS
      speak(cue, Math.max(freeAt, cue.notBeforeMs))
    }
  }
  return lines
}

export function lineAt<Spoken extends SpokenLine>(
  lines: readonly Spoken[],
  ms: number
): Spoken | undefined {
  return lines.find(({ startMs, endMs }) => startMs <= ms && ms < endMs)
}
