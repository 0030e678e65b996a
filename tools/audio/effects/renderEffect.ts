import type { SoundEffect, SoundEffectId } from '@config/catalog/soundEffects'
import { smoothstep } from '@modules/math/scalar'
import { BATTLE } from './battle'
import { CONTROLS } from './controls'
import { MOVEMENT } from './movement'
import type { Recipe } from './recipe'
import { EFFECT_RATE } from './synth'

const RECIPES: Record<SoundEffectId, Recipe> = { ...BATTLE, ...MOVEMENT, ...CONTROLS }
const VARIATION_PITCHES = [1, 1.11, 0.9, 1.2]
const PEAK = 0.89
const FADE_SHARE = 0.12

export function renderEffect({ id, durationMs }: SoundEffect, variation: number): Float32Array {
  const source = RECIPES[id](VARIATION_PITCHES[variation], 10 * variation + 1)
  const length = (durationMs * EFFECT_RATE) / 1000
  const samples = Float32Array.from(
    { length },
    (_, n) => source(n / EFFECT_RATE) * smoothstep(1, 1 - FADE_SHARE, n / length)
  )
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
  return samples.map((sample) => (sample * PEAK) / peak)
}
