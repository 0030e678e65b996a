import { inSlices, type Sliced } from './slices'

export function samplesIn(ms: number, sampleRate: number): number {
  return Math.round((ms * sampleRate) / 1000)
}

export function* peakOf(samples: Float32Array): Sliced<number> {
  let peak = 0
  yield* inSlices(samples.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const sample = samples[index]
      if (sample > peak) peak = sample
      else if (-sample > peak) peak = -sample
    }
  })
  return peak
}

/** Scales in place to a peak, but by no more than `maxGain`, so that silence stays silent. */
export function* normalise(samples: Float32Array, peak: number, maxGain: number): Sliced<void> {
  const loudest = yield* peakOf(samples)
  const gain = loudest * maxGain > peak ? peak / loudest : maxGain
  yield* inSlices(samples.length, (from, to) => {
    for (let index = from; index < to; index++) samples[index] *= gain
  })
}

/** Reads between samples along a cubic curve. Outside the sound there is silence. */
export function sampleAt(samples: Float32Array, position: number): number {
  const index = Math.floor(position)
  const share = position - index
  const from = samples[index] ?? 0
  if (share === 0) return from
  const before = samples[index - 1] ?? 0
  const to = samples[index + 1] ?? 0
  const after = samples[index + 2] ?? 0
  const bend = 2 * before - 5 * from + 4 * to - after
  const twist = 3 * (from - to) + after - before
  return from + 0.5 * share * (to - before + share * (bend + share * twist))
}
