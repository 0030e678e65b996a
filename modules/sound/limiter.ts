/** Leaves room for the overshoot of AAC. */
const CEILING = 0.89

const ATTACK_SECONDS = 0.004
const RELEASE_SECONDS = 0.15

export interface Limiter {
  /** How many samples past a block the limiter must see. */
  lookAhead: number
  /** Limits in place all but the last `lookAhead` samples, with which the next block begins. */
  limit(left: Float32Array, right: Float32Array): void
}

/** Turns both channels down just before a peak. It reads ahead instead of delaying the sound. */
export function createLimiter(sampleRate: number): Limiter {
  const lookAhead = Math.round(ATTACK_SECONDS * sampleRate)
  const recovery = 1 / (RELEASE_SECONDS * sampleRate)
  let gain = 1
  return {
    lookAhead,
    limit(left, right) {
      const allowed = new Float32Array(left.length)
      for (let index = left.length - 1, next = 1; index >= 0; index--) {
        const peak = Math.max(Math.abs(left[index]), Math.abs(right[index]), CEILING)
        next = Math.min(CEILING / peak, next + 1 / lookAhead)
        allowed[index] = next
      }
      for (let index = 0; index < left.length - lookAhead; index++) {
        gain = Math.min(allowed[index], gain + (1 - gain) * recovery)
        left[index] *= gain
        right[index] *= gain
      }
    },
  }
}
