import { samplesIn } from './samples'
import { inSlices, type Sliced } from './slices'

const HOP_MS = 30
const OVERLAP_MS = 10
/** Either way. Together they span one period of a 70 Hz voice. */
const SEARCH_MS = 7
const COARSE_RATE = 4000

function thinInto(coarse: Float32Array, samples: Float32Array, stride: number): void {
  const half = stride >> 1
  for (let index = 0, at = 0, length = coarse.length; index < length; index++, at += stride) {
    coarse[index] = samples[at] + samples[at + half]
  }
}

/** The start, from `first` to `last`, of the stretch that is most like the one at `model`. */
function bestMatch(
  samples: Float32Array,
  model: number,
  first: number,
  last: number,
  length: number,
  stride: number
): number {
  let best = first
  let bestScore = -Infinity
  for (let start = first; start <= last; start++) {
    const shift = model - start
    let likeness = 0
    let energy = 1e-9
    for (let at = start, end = start + length; at < end; at += stride) {
      const sample = samples[at]
      likeness += sample * samples[at + shift]
      energy += sample * sample
    }
    const score = likeness / Math.sqrt(energy)
    if (score > bestScore) {
      bestScore = score
      best = start
    }
  }
  return best
}

/** Fills `grain` from `start` at `ratio` speed, fading in over what its first samples hold. */
function writeGrain(
  grain: Float32Array,
  input: Float32Array,
  start: number,
  ratio: number,
  overlap: number
): void {
  for (
    let index = 0, length = grain.length, position = start;
    index < length;
    index++, position += ratio
  ) {
    const whole = position | 0
    const before = input[whole]
    const sample = before + (input[whole + 1] - before) * (position - whole)
    grain[index] =
      index < overlap ? grain[index] + ((sample - grain[index]) * index) / overlap : sample
  }
}

/**
 * Lowers the pitch by `ratio` and keeps the length (WSOLA). Each grain is read slowly, from the spot
 * near its own time where the wave lines up with the end of the grain before.
 */
export function* lowerPitch(
  samples: Float32Array,
  sampleRate: number,
  ratio: number
): Sliced<Float32Array> {
  const hop = samplesIn(HOP_MS, sampleRate)
  const overlap = samplesIn(OVERLAP_MS, sampleRate)
  const search = samplesIn(SEARCH_MS, sampleRate)
  const compared = Math.round(overlap * ratio)
  const stride = Math.round(sampleRate / COARSE_RATE)
  const halfStride = Math.ceil(stride / 2)
  const thin = (count: number): number => Math.round(count / stride)

  const input = new Float32Array(samples.length + 2 * (hop + search))
  input.set(samples)
  const coarse = new Float32Array(Math.floor(input.length / stride))
  yield* inSlices(coarse.length, (from, to) =>
    thinInto(coarse.subarray(from, to), input.subarray(from * stride), stride)
  )
  const output = new Float32Array(samples.length)

  let start = 0
  for (let at = 0; at < output.length; at += hop) {
    if (at > 0) {
      const onward = start + hop * ratio
      const model = Math.floor(onward)
      const match = bestMatch(
        coarse,
        thin(model),
        thin(at - search),
        thin(at + search),
        thin(compared),
        2
      )
      const near = model + (match - thin(model)) * stride
      start =
        bestMatch(input, model, near - halfStride, near + halfStride, compared, stride) +
        onward -
        model
    }
    writeGrain(output.subarray(at, at + hop + overlap), input, start, ratio, at > 0 ? overlap : 0)
    yield
  }
  return output
}
