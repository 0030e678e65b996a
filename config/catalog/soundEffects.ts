import type { AssetPath } from '@config/types/content'
import { defineCatalog } from './defineCatalog'

const TUNING = {
  step: { variations: 4, durationMs: 160, gain: 0.22 },
  swing: { variations: 3, durationMs: 520, gain: 0.45 },
  punch: { variations: 3, durationMs: 320, gain: 0.4 },
  clash: { variations: 4, durationMs: 800, gain: 0.6 },
  shot: { variations: 4, durationMs: 380, gain: 0.4 },
  'ship-shot': { variations: 3, durationMs: 560, gain: 0.45 },
  hit: { variations: 3, durationMs: 380, gain: 0.5 },
  deflect: { variations: 3, durationMs: 520, gain: 0.4 },
  'take-off': { variations: 2, durationMs: 1000, gain: 0.4 },
  land: { variations: 2, durationMs: 420, gain: 0.4 },
  engine: { variations: 2, durationMs: 1000, gain: 0.2 },
  'fly-by': { variations: 2, durationMs: 2200, gain: 0.5 },
  fall: { variations: 2, durationMs: 620, gain: 0.25 },
  thud: { variations: 2, durationMs: 620, gain: 0.55 },
  'ship-fall': { variations: 1, durationMs: 1500, gain: 0.4 },
  explosion: { variations: 2, durationMs: 1700, gain: 0.7 },
  'beam-in': { variations: 1, durationMs: 1000, gain: 0.4 },
  'beam-out': { variations: 1, durationMs: 1000, gain: 0.4 },
  countdown: { variations: 1, durationMs: 400, gain: 0.5 },
  go: { variations: 1, durationMs: 800, gain: 0.55 },
  tap: { variations: 2, durationMs: 90, gain: 0.25 },
  place: { variations: 2, durationMs: 380, gain: 0.4 },
  remove: { variations: 1, durationMs: 320, gain: 0.35 },
  success: { variations: 1, durationMs: 1500, gain: 0.5 },
  'test-tone': { variations: 1, durationMs: 1800, gain: 0.6 },
} as const

export type SoundEffectId = keyof typeof TUNING

export interface SoundEffect {
  id: SoundEffectId
  /** One file for each variation. They all last `durationMs`. */
  audioPaths: readonly AssetPath[]
  durationMs: number
  /** Every file peaks at the same level. This sets it against speech, which plays at 1. */
  gain: number
}

export const SOUND_EFFECTS = defineCatalog<SoundEffect>(
  'sound effect',
  (Object.keys(TUNING) as SoundEffectId[]).map((id) => {
    const { variations, durationMs, gain } = TUNING[id]
    const audioPaths = Array.from({ length: variations }, (_, n) => `effects/${id}-${n + 1}.wav`)
    return { id, audioPaths, durationMs, gain }
  })
)
