import { seededRandom } from '@modules/math/noise'
import { clamp, smoothstep, TAU } from '@modules/math/scalar'

export const EFFECT_RATE = 32_000

/** A value over seconds. Sources keep state, so each is sampled once, in order. */
export type Signal = (seconds: number) => number
type Input = Signal | number

const signal = (input: Input): Signal => (typeof input === 'number' ? () => input : input)

export function sum(...layers: Signal[]): Signal {
  return (t) => layers.reduce((total, layer) => total + layer(t), 0)
}

export function product(...factors: Input[]): Signal {
  const signals = factors.map(signal)
  return (t) => signals.reduce((total, factor) => total * factor(t), 1)
}

export function after(seconds: number, source: Signal): Signal {
  return (t) => (t < seconds ? 0 : source(t - seconds))
}

/** Rises in a millisecond, then falls to a third in every `seconds`. */
export function struck(seconds: number): Signal {
  return (t) => Math.min(1, t / 0.001) * Math.exp(-t / seconds)
}

/** Is heard from the first instant, is loudest at `peak` and gone at `end`. */
export function swell(peak: number, end: number): Signal {
  return (t) =>
    Math.min(1, t / 0.004) * (0.2 + 0.8 * smoothstep(0, peak, t)) * smoothstep(end, peak, t) ** 2
}

export function glide(fromHz: number, toHz: number, seconds: number): Signal {
  return (t) => fromHz * (toHz / fromHz) ** clamp(t / seconds, 0, 1)
}

export function arch(lowHz: number, highHz: number, peak: number, end: number): Signal {
  return (t) => lowHz * (highHz / lowHz) ** (smoothstep(0, peak, t) * smoothstep(end, peak, t))
}

/** Swings around 1, for vibrato or tremolo. */
export function wobble(hz: Input, depth: number): Signal {
  const wave = tone(hz)
  return (t) => 1 + depth * wave(t)
}

/** A sine, brightened by frequency modulation. A `ratio` that isn't whole sounds like metal. */
export function tone(hz: Input, brightness: Input = 0, ratio = 1): Signal {
  const [pitch, index] = [signal(hz), signal(brightness)]
  let phase = 0
  return (t) => {
    phase += (TAU * pitch(t)) / EFFECT_RATE
    return Math.sin(phase + index(t) * Math.sin(phase * ratio))
  }
}

/** Noise in a band that may move, through a state-variable filter, about as loud at any width. */
export function air(hz: Input, sharpness: number, seed: number): Signal {
  const [centre, random] = [signal(hz), seededRandom(seed)]
  let [bandState, lowState] = [0, 0]
  return (t) => {
    const warp = Math.tan((Math.PI * centre(t)) / EFFECT_RATE)
    const white = random() * 2 - 1
    const band = (bandState + warp * (white - lowState)) / (1 + warp * (warp + 1 / sharpness))
    bandState = 2 * band - bandState
    lowState += 2 * warp * band
    return (0.7 * band) / Math.sqrt(warp * sharpness)
  }
}

/** An envelope of tiny random bursts, for sparks and gravel. */
export function crackle(perSecond: number, seed: number): Signal {
  const random = seededRandom(seed)
  let level = 1
  return () => (level = random() < perSecond / EFFECT_RATE ? 0.5 + random() : level * 0.99)
}

export function ring(hz: number, partials: number[], seconds: number): Signal {
  return sum(
    ...partials.map((ratio, n) =>
      product(tone(hz * ratio), struck(seconds / ratio ** 0.7), 1 / (1 + n * 0.7))
    )
  )
}

export function chime(hz: number, seconds: number): Signal {
  return product(tone(hz, product(struck(seconds / 4), 1.1), 4), struck(seconds))
}

export function run(pitches: number[], gap: number, voice: (hz: number) => Signal): Signal {
  return sum(...pitches.map((hz, n) => after(n * gap, voice(hz))))
}

/** Adds the overtones that let a phone's speaker suggest a bass it can't play. */
export function driven(amount: number, source: Signal): Signal {
  return (t) => Math.tanh(amount * source(t))
}

export function thump(fromHz: number, toHz: number, seconds: number): Signal {
  return driven(2.2, product(tone(glide(fromHz, toHz, seconds * 1.5)), struck(seconds)))
}

const REFLECTIONS = [0.0231, 0.0293, 0.0371, 0.0419, 0.0533, 0.0617]

export function roomy(share: number, source: Signal): Signal {
  const lines = REFLECTIONS.map((seconds) => new Float32Array(Math.round(seconds * EFFECT_RATE)))
  let position = 0
  return (t) => {
    const dry = source(t)
    let wet = 0
    for (const line of lines) {
      const echo = (line[position % line.length] + line[(position + 1) % line.length]) / 2
      line[position % line.length] = dry - 0.68 * echo
      wet += echo / lines.length
    }
    position++
    return dry + share * wet
  }
}
