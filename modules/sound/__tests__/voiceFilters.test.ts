import { VOICE_FILTERS } from '@config/types/scene'
import { TAU } from '@modules/math/scalar'
import {
  depthAt,
  levelAt,
  peak,
  signal,
  strongestHz,
  tone,
  whiteNoise,
} from '@test/fixtures/signals'
import { rootMeanSquare } from '../envelope'
import { runWhole } from '../slices'
import { filterVoice } from '../voiceFilters'

const applyVoiceFilter = (...job) => runWhole(filterVoice(...job))

describe.each([16_000, 24_000, 44_100, 48_000])('at %i Hz', (rate) => {
  const between = (samples, from, to) =>
    samples.subarray(Math.round(from * rate), Math.round(to * rate))
  const hiss = whiteNoise(2, rate, 0.9)

  test.each([110, 260, 410])(
    'the villain lowers a %i Hz voice by four semitones and keeps its length',
    (hz) => {
      const vowel = signal(0.5, rate, (time) =>
        [1, 2, 3, 4].reduce((sum, n) => sum + (0.4 / n) * Math.sin(TAU * hz * n * time), 0)
      )
      const villain = applyVoiceFilter(vowel, rate, 'villain')
      expect(villain).toHaveLength(vowel.length)
      const heard = strongestHz(villain, rate, Math.round(hz * 0.75), Math.round(hz * 0.85))
      expect(Math.abs(heard / hz / 0.794 - 1)).toBeLessThan(0.01)
      expect(levelAt(villain, rate, heard)).toBeGreaterThan(levelAt(vowel, rate, hz) - 1)
    }
  )

  test('the villain is muffled', () => {
    expect(depthAt(applyVoiceFilter(hiss, rate, 'villain'), rate, 6000)).toBeGreaterThan(25)
  })

  test('the villain breathes in a pause, well under the words', () => {
    const speech = tone(220, 2, rate).fill(0, rate / 2, 1.5 * rate)
    const villain = applyVoiceFilter(speech, rate, 'villain')
    const pause = rootMeanSquare(between(villain, 0.6, 1.4))
    expect(pause).toBeGreaterThan(0.01)
    expect(pause).toBeLessThan(rootMeanSquare(between(villain, 0, 0.4)) / 5)
  })

  test.each(['pilot', 'trooper'])('the %s keeps only the band of a radio', (filter) => {
    const voice = applyVoiceFilter(hiss, rate, filter)
    expect(depthAt(voice, rate, 100)).toBeGreaterThan(30)
    expect(depthAt(voice, rate, 6000)).toBeGreaterThan(24)
    expect(Math.abs(depthAt(voice, rate, 500))).toBeLessThan(8)
    expect(Math.abs(depthAt(voice, rate, 2000))).toBeLessThan(8)
  })

  test('the pilot is distorted, but lightly', () => {
    const third = depthAt(applyVoiceFilter(tone(1000, 0.5, rate), rate, 'pilot'), rate, 3000)
    expect(third).toBeGreaterThan(15)
    expect(third).toBeLessThan(35)
  })

  test('the trooper has a short tail, then a click', () => {
    const trooper = applyVoiceFilter(between(hiss, 0, 1), rate, 'trooper')
    const tail = rootMeanSquare(between(trooper, 1.02, 1.06))
    expect(tail).toBeGreaterThan(0.01)
    expect(rootMeanSquare(between(trooper, 1.12, 1.15))).toBeLessThan(tail / 5)
    expect(peak(between(trooper, 1.15, 1.2))).toBeGreaterThan(0.25)
  })

  describe.each(VOICE_FILTERS)('%s', (filter) => {
    test.each([
      ['silence', new Float32Array(rate)],
      ['a full-scale square wave', tone(330, 1, rate).map(Math.sign)],
      ['half a second of full-scale noise', whiteNoise(0.5, rate, 1)],
      ['nothing', new Float32Array(0)],
    ])('never clips %s, and leaves the raw sound alone', (_, raw) => {
      const before = raw.slice()
      const voice = applyVoiceFilter(raw, rate, filter)
      expect(peak(voice)).toBeLessThanOrEqual(filter === 'none' ? 1 : 0.91)
      expect(voice.length).toBe(raw.length + (filter === 'trooper' ? rate / 5 : 0))
      expect(raw.every((sample, index) => sample === before[index])).toBe(true)
    })
  })
})

test.each(['villain', 'pilot', 'trooper'])(
  'the %s filter pauses many times in a long clip',
  (filter) => {
    expect([...filterVoice(whiteNoise(15, 24_000), 24_000, filter)].length).toBeGreaterThan(300)
  }
)
