import type { VoiceFilter } from '@config/types/scene'
import { butterworth } from './butterworth'
import { lowerPitch } from './pitchShift'
import { normalise, samplesIn } from './samples'
import type { Sliced } from './slices'
import { addBreathing, addClick, addReverb, distort } from './voiceEffects'

/** Four semitones down. */
export const VILLAIN_PITCH = 2 ** (-4 / 12)
/** The trooper's reverb and click follow the recording. No other filter changes the length. */
export const TROOPER_TAIL_MS = 200

const PEAK = 0.9
const RADIO_LOW_CUT = { pass: 'high', hz: 300, order: 4 } as const
// A child's vowels reach 4 kHz, and consonants lie above them. A steep cut can be this high.
const HIGH_CUT = { pass: 'low', hz: 4600, order: 12 } as const

type Recipe = (samples: Float32Array, sampleRate: number) => Sliced<Float32Array>

const RECIPES: Record<VoiceFilter, Recipe> = {
  *none(samples) {
    return samples.slice()
  },

  *villain(samples, sampleRate) {
    const voice = yield* lowerPitch(samples, sampleRate, VILLAIN_PITCH)
    yield* butterworth(voice, sampleRate, HIGH_CUT)
    yield* addBreathing(voice, sampleRate)
    yield* normalise(voice, PEAK, 1.1)
    return voice
  },

  *pilot(samples, sampleRate) {
    const voice = samples.slice()
    yield* butterworth(voice, sampleRate, { pass: 'high', hz: 200, order: 2 })
    yield* distort(voice, 0.7)
    // Distortion makes new tones above and below the band, so the band is cut after it.
    yield* butterworth(voice, sampleRate, RADIO_LOW_CUT)
    yield* butterworth(voice, sampleRate, { pass: 'low', hz: 3000, order: 2 })
    yield* butterworth(voice, sampleRate, HIGH_CUT)
    yield* normalise(voice, PEAK, 2.4)
    return voice
  },

  *trooper(samples, sampleRate) {
    const voice = new Float32Array(samples.length + samplesIn(TROOPER_TAIL_MS, sampleRate))
    voice.set(samples)
    yield* addReverb(voice, sampleRate)
    addClick(voice, sampleRate)
    yield* butterworth(voice, sampleRate, RADIO_LOW_CUT)
    yield* butterworth(voice, sampleRate, HIGH_CUT)
    yield* normalise(voice, PEAK, 1.3)
    return voice
  },
}

/** Returns new samples, and leaves the raw ones as they are. */
export function filterVoice(
  samples: Float32Array,
  sampleRate: number,
  filter: VoiceFilter
): Sliced<Float32Array> {
  return RECIPES[filter](samples, sampleRate)
}
