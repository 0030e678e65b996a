import { noise } from '@modules/math/noise'
import { TAU } from '@modules/math/scalar'
import { butterworth } from './butterworth'
import { rootMeanSquare } from './envelope'
import { samplesIn } from './samples'
import { inSlices, type Sliced } from './slices'

/** In, then out. Each is a band of noise with a level as RMS. */
const BREATHS = [
  { ms: 900, lowHz: 700, highHz: 1900, level: 0.028 },
  { ms: 1200, lowHz: 250, highHz: 900, level: 0.036 },
]
const BREATH_UNDER_SPEECH = { stepMs: 20, speechLevel: 0.03, gain: 0.2, recovery: 0.12 }

// No two delays share a factor, so the helmet rings at no one pitch.
const HELMET_ECHOES_MS = [11, 17, 23]
const HELMET = { decayMs: 260, share: 0.13 }

const CLICK_MS = 45

function hiss(length: number, seed: number): Float32Array {
  return new Float32Array(length).map((_, index) => noise(seed, index) * 2 - 1)
}

function* breathCycle(sampleRate: number): Sliced<Float32Array> {
  const lengths = BREATHS.map(({ ms }) => samplesIn(ms, sampleRate))
  const cycle = new Float32Array(lengths[0] + lengths[1])
  for (const [turn, { lowHz, highHz, level }] of BREATHS.entries()) {
    const breath = cycle.subarray(turn * lengths[0]).subarray(0, lengths[turn])
    yield* inSlices(breath.length, (from, to) => breath.set(hiss(to - from, from + turn), from))
    yield* butterworth(breath, sampleRate, { pass: 'high', hz: lowHz, order: 2 })
    yield* butterworth(breath, sampleRate, { pass: 'low', hz: highHz, order: 4 })
    const gain = level / rootMeanSquare(breath)
    yield* inSlices(breath.length, (from, to) => {
      for (let index = from; index < to; index++) {
        const share = index / breath.length
        breath[index] *= gain * 4 * share * (1 - share)
      }
    })
  }
  return cycle
}

/** Adds breathing through a mask, in place. It sinks under words and swells in the pauses. */
export function* addBreathing(samples: Float32Array, sampleRate: number): Sliced<void> {
  const { stepMs, speechLevel, gain: underSpeech, recovery } = BREATH_UNDER_SPEECH
  const cycle = yield* breathCycle(sampleRate)
  const stepLength = samplesIn(stepMs, sampleRate)
  const breatheOver = (from: number, gain: number): number => {
    const step = samples.subarray(from, from + stepLength)
    const { length } = step
    const wanted = rootMeanSquare(step) > speechLevel ? underSpeech : Math.min(1, gain + recovery)
    const goal = from + length < samples.length ? wanted : 0
    const slope = (goal - gain) / length
    for (let index = 0, period = cycle.length; index < length; index++) {
      step[index] += cycle[(from + index) % period] * (gain + slope * index)
    }
    return goal
  }
  for (let from = 0, gain = 0; from < samples.length; from += stepLength) {
    gain = breatheOver(from, gain)
    yield
  }
}

/** Rounds off the peaks in place, as an overdriven radio does. */
export function* distort(samples: Float32Array, drive: number): Sliced<void> {
  yield* inSlices(samples.length, (from, to) => {
    for (let index = from; index < to; index++) {
      const driven = samples[index] * drive
      samples[index] = driven / (driven < 0 ? 1 - driven : 1 + driven)
    }
  })
}

/** Adds the short reverb of a helmet, in place. */
export function* addReverb(samples: Float32Array, sampleRate: number): Sliced<void> {
  const dry = samples.slice()
  const { decayMs, share } = HELMET
  for (const delayMs of HELMET_ECHOES_MS) {
    const delay = samplesIn(delayMs, sampleRate)
    const echoes = new Float32Array(delay)
    const feedback = 0.001 ** (delayMs / decayMs)
    yield* inSlices(samples.length, (from, to) => {
      for (let index = from; index < to; index++) {
        const slot = index % delay
        const echo = echoes[slot]
        echoes[slot] = dry[index] + echo * feedback
        samples[index] += echo * share
      }
    })
  }
}

/** Ends the sound with a radio switching off: a tick and a puff of static. */
export function addClick(samples: Float32Array, sampleRate: number): void {
  const click = samples.subarray(-samplesIn(CLICK_MS, sampleRate))
  hiss(click.length, 0).forEach((crackle, index) => {
    const seconds = index / sampleRate
    const tick = Math.sin(TAU * 1700 * seconds) * Math.exp(-seconds / 0.003)
    click[index] += 0.55 * tick + 0.2 * crackle * (1 - index / click.length) ** 2
  })
}
