import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { peak, tone } from '@test/fixtures/signals'
import { DamagedWavError, decodeWav, encodeWav } from '../wav'

const whole = encodeWav({ samples: tone(440, 0.005, 24_000), sampleRate: 24_000 })

test('what is written reads back, also from an odd place in a buffer', () => {
  fc.assert(
    fc.property(
      fc.float32Array({ min: -1, max: 1, noNaN: true }),
      fc.integer({ min: 8000, max: 96_000 }),
      (samples, sampleRate) => {
        const read = decodeWav(Uint8Array.of(0, ...encodeWav({ samples, sampleRate })).subarray(1))
        expect(read.sampleRate).toBe(sampleRate)
        expect(read.samples).toHaveLength(samples.length)
        samples.forEach((sample, index) => expect(read.samples[index]).toBeCloseTo(sample, 3))
      }
    )
  )
})

test('samples beyond full scale are held at it', () => {
  const { samples } = decodeWav(encodeWav({ samples: Float32Array.of(3, -3), sampleRate: 8000 }))
  expect([...samples].map(Math.round)).toEqual([1, -1])
})

test('it reads a file that another program wrote', () => {
  const { samples, sampleRate } = decodeWav(readFileSync('assets/effects/go-1.wav'))
  expect(sampleRate).toBe(32_000)
  expect(peak(samples)).toBeGreaterThan(0.5)
})

test('a file that is cut off anywhere is reported', () => {
  for (let length = 0; length < whole.length; length++) {
    expect(() => decodeWav(whole.subarray(0, length))).toThrow(DamagedWavError)
  }
})

test('damaged bytes give sound within range, or a DamagedWavError', () => {
  const patched = fc.array(fc.tuple(fc.nat(47), fc.nat(255)), { maxLength: 4 }).map((patches) => {
    const bytes = whole.slice()
    for (const [at, value] of patches) bytes[at] = value
    return bytes
  })
  fc.assert(
    fc.property(fc.oneof(patched, fc.uint8Array()), (bytes) => {
      try {
        const { samples, sampleRate } = decodeWav(bytes)
        return peak(samples) <= 1 && sampleRate >= 8000
      } catch (error) {
        return error instanceof DamagedWavError
      }
    }),
    { numRuns: 2000 }
  )
})
