import { tone } from '@test/fixtures/signals'
import { loudnessAt, loudnessEnvelope } from '../envelope'

test.each([0.05, 0.9])(
  'a voice at level %d opens the mouth fully, and a pause shuts it',
  (level) => {
    expect(loudnessEnvelope(tone(200, 0.3, 44_100, level).fill(0, 4410, 8820), 44_100)).toBe(
      '990099'
    )
  }
)

test('silence keeps the mouth shut', () => {
  expect(loudnessEnvelope(new Float32Array(2400), 24_000)).toBe('00')
  expect(loudnessEnvelope(new Float32Array(0), 24_000)).toBe('')
})

test.each([
  [-10, 0],
  [0, 0],
  [25, 1],
  [50, 0.5],
  [75, 0],
  [125, 1],
  [150, 0],
  [900, 0],
])('loudness at %i ms is %d', (ms, loudness) => {
  expect(loudnessAt('909', ms)).toBeCloseTo(loudness)
})
