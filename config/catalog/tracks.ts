import bakedDurations from '@config/baked/trackDurations.json'
import type { Mood, Track } from '@config/types/content'
import { defineCatalog } from './defineCatalog'

const DURATIONS: Partial<Record<string, number>> = bakedDurations

function track(id: string, packId: string, mood: Mood): Track {
  return {
    id,
    packId,
    mood,
    titleKey: `tracks.${id}`,
    audioPath: `music/${id}.m4a`,
    // Zero until the track is baked, which the catalog check reports.
    durationMs: DURATIONS[id] ?? 0,
  }
}

export const TRACKS = defineCatalog<Track>('track', [
  track('heroes-march', 'first-flight', 'march'),
  track('shadow-waltz', 'first-flight', 'menace'),
  track('comet-chase', 'first-flight', 'chase'),
  track('crossed-blades', 'fire-and-frost', 'duel'),
  track('frozen-stars', 'fire-and-frost', 'sorrow'),
  track('tiptoe-trouble', 'fire-and-frost', 'mischief'),
  track('dark-sun', 'eclipse', 'mystery'),
  track('coral-drift', 'eclipse', 'wonder'),
  track('bright-dawn', 'eclipse', 'victory'),
])
