import type { Envelope } from '@config/types/content'
import { ENVELOPE_STEP_MS } from '@constants/timing'
import { clamp, lerp } from '@modules/math/scalar'

const LOUDEST_DIGIT = 9
/** Below this share of the loudest step, or below this level, the mouth is shut. */
const SHUT = { share: 0.06, level: 0.004 }
// Under 1, so that soft syllables still open the mouth.
const CURVE = 0.7

export function rootMeanSquare(samples: Float32Array): number {
  let sum = 0
  for (let index = 0; index < samples.length; index++) sum += samples[index] * samples[index]
  return samples.length === 0 ? 0 : Math.sqrt(sum / samples.length)
}

/** Relative to the sound's loudest step, so that a quiet voice moves a mouth as far as a loud one. */
export function loudnessEnvelope(samples: Float32Array, sampleRate: number): Envelope {
  const step = (sampleRate * ENVELOPE_STEP_MS) / 1000
  const levels = Array.from({ length: Math.ceil(samples.length / step) }, (_, index) =>
    rootMeanSquare(samples.subarray(Math.round(index * step), Math.round((index + 1) * step)))
  )
  const loudest = Math.max(...levels)
  const shut = Math.max(loudest * SHUT.share, SHUT.level)
  return levels
    .map((level) => (level <= shut ? 0 : ((level - shut) / (loudest - shut)) ** CURVE))
    .map((openness) => Math.round(openness * LOUDEST_DIGIT))
    .join('')
}

/** From 0 to 1, and 0 outside the sound. Each digit holds for the middle of its step. */
export function loudnessAt(envelope: Envelope, ms: number): number {
  const steps = ms / ENVELOPE_STEP_MS
  if (!(steps > 0 && steps < envelope.length)) return 0
  const position = clamp(steps - 0.5, 0, envelope.length - 1)
  const before = Math.floor(position)
  const digit = lerp(+envelope[before], +envelope[Math.ceil(position)], position - before)
  const edgeFade = Math.min(1, 2 * steps, 2 * (envelope.length - steps))
  return (digit / LOUDEST_DIGIT) * edgeFade
}
