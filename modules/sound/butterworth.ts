import { TAU } from '@modules/math/scalar'
import { inSlices, type Sliced } from './slices'

type Pass = 'low' | 'high'

function* section(samples: Float32Array, pass: Pass, angle: number, damping: number): Sliced<void> {
  const cosine = Math.cos(angle)
  const alpha = Math.sin(angle) * damping
  const middle = (pass === 'low' ? 1 - cosine : -1 - cosine) / (1 + alpha)
  const weights = [
    Math.abs(middle) / 2,
    middle,
    (-2 * cosine) / (1 + alpha),
    (1 - alpha) / (1 + alpha),
  ]
  let memory = [0, 0]
  yield* inSlices(samples.length, (from, to) => {
    const [b0, b1, a1, a2] = weights
    let [first, second] = memory
    for (let index = from; index < to; index++) {
      const input = samples[index]
      const output = b0 * input + first
      first = b1 * input - a1 * output + second
      second = b0 * input - a2 * output
      samples[index] = output
    }
    memory = [first, second]
  })
}

/** Filters in place. Beyond `hz` the sound falls by 6 dB an octave for each `order`, which is even. */
export function* butterworth(
  samples: Float32Array,
  sampleRate: number,
  { pass, hz, order }: { pass: Pass; hz: number; order: number }
): Sliced<void> {
  for (let pole = 1; pole < order; pole += 2) {
    yield* section(samples, pass, (TAU * hz) / sampleRate, Math.cos((pole * Math.PI) / (2 * order)))
  }
}
