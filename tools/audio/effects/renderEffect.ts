import type { SoundEffect, SoundEffectId } from '@config/catalog/soundEffects'
import { smoothstep } from '@modules/math/scalar'
import { normalise, samplesIn } from '@modules/sound/samples'
import { runWhole } from '@modules/sound/slices'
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
  const length = samplesIn(durationMs, EFFECT_RATE)
  const samples = Float32Array.from(
    { length },
    (_, n) => source(n / EFFECT_RATE) * smoothstep(1, 1 - FADE_SHARE, n / length)
  )
  runWhole(normalise(samples, PEAK, Infinity))
  return samples
}
