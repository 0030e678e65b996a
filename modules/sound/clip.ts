import { MAX_CLIP_MS } from '@config/limits'
import { butterworth } from './butterworth'
import { normalise, sampleAt, samplesIn } from './samples'
import { inSlices, type Sliced } from './slices'
import type { Recording } from './wav'

export const CLIP_RATE = 24_000

const PEAK = 0.9
// iOS records with no gain control, so a voice at arm's length is faint. More would lift the hiss.
const MAX_GAIN = 16
const EDGE_FADE_MS = 8

export function durationOf({ samples, sampleRate }: Recording): number {
  return (samples.length * 1000) / sampleRate
}

/** Joins neighbours of one rate. The rate can change midway, when a headset is plugged in. */
function joinByRate(pieces: readonly Recording[]): Recording[] {
  const runs: Recording[][] = []
  for (const piece of pieces) {
    const run = runs.at(-1)
    if (run?.[0].sampleRate === piece.sampleRate) run.push(piece)
    else runs.push([piece])
  }
  return runs.map((run) => {
    const samples = new Float32Array(run.reduce((sum, piece) => sum + piece.samples.length, 0))
    let at = 0
    for (const piece of run) {
      samples.set(piece.samples, at)
      at += piece.samples.length
    }
    return { samples, sampleRate: run[0].sampleRate }
  })
}

function* atClipRate({ samples, sampleRate }: Recording): Sliced<Recording> {
  if (sampleRate === CLIP_RATE) return { samples, sampleRate }
  if (sampleRate > CLIP_RATE) {
    yield* butterworth(samples, sampleRate, { pass: 'low', hz: CLIP_RATE * 0.4, order: 8 })
  }
  const step = sampleRate / CLIP_RATE
  const resampled = new Float32Array(Math.round(samples.length / step))
  yield* inSlices(resampled.length, (from, to) => {
    for (let index = from; index < to; index++) resampled[index] = sampleAt(samples, index * step)
  })
  return { samples: resampled, sampleRate: CLIP_RATE }
}

/** Makes the raw clip from what the microphone gave: one rate, no rumble, a steady level. */
export function* assembleClip(pieces: readonly Recording[]): Sliced<Recording> {
  const runs: Recording[] = []
  for (const run of joinByRate(pieces)) runs.push(yield* atClipRate(run))
  const samples = joinByRate(runs)[0].samples.subarray(0, samplesIn(MAX_CLIP_MS, CLIP_RATE))
  yield* butterworth(samples, CLIP_RATE, { pass: 'high', hz: 50, order: 2 })
  const fade = samplesIn(EDGE_FADE_MS, CLIP_RATE)
  for (let index = 0; index < fade; index++) {
    samples[index] *= index / fade
    samples[samples.length - 1 - index] *= index / fade
  }
  yield* normalise(samples, PEAK, MAX_GAIN)
  return { samples, sampleRate: CLIP_RATE }
}
