import { depthAt, peak, strongestHz, tone } from '@test/fixtures/signals'
import { assembleClip, durationOf } from '../clip'
import { runWhole } from '../slices'

const piece = (sampleRate, seconds, level = 0.2) => ({
  samples: tone(440, seconds, sampleRate, level),
  sampleRate,
})
const assemble = (...pieces) => runWhole(assembleClip(pieces))

test('pieces of any rate keep their pitch and length', () => {
  const clip = assemble(piece(44_100, 0.5), piece(16_000, 0.5), piece(24_000, 0.5))
  expect(clip.sampleRate).toBe(24_000)
  expect(durationOf(clip)).toBe(1500)
  for (const from of [0, 12_000, 24_000]) {
    expect(strongestHz(clip.samples.subarray(from, from + 12_000), 24_000, 430, 450)).toBe(440)
  }
})

test('a whistle above the clip’s range does not fold down into it', () => {
  const whistle = tone(20_000, 0.5, 48_000)
  const samples = tone(1000, 0.5, 48_000).map((sample, index) => sample + whistle[index])
  expect(depthAt(assemble({ samples, sampleRate: 48_000 }).samples, 24_000, 4000)).toBeGreaterThan(
    60
  )
})

test('a clip is cut off at 15 seconds', () => {
  expect(durationOf(assemble(piece(24_000, 15.1)))).toBe(15_000)
})

test('a quiet voice is brought up, and near-silence is not', () => {
  expect(peak(assemble(piece(24_000, 0.5, 0.1)).samples)).toBeCloseTo(0.9)
  expect(peak(assemble(piece(24_000, 0.5, 0.001)).samples)).toBeLessThan(0.02)
})
