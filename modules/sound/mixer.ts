import { lerp } from '@modules/math/scalar'
import type { Engine } from '@modules/performance/engine'
import { movieTiming } from '@modules/titles/timing'
import { type SoundCue, soundCues } from './cues'
import { createLimiter } from './limiter'
import { sampleAt, samplesIn } from './samples'
import { sourceKey } from './sources'

export const MIX_RATE = 48_000

/** One channel or two, at any rate. */
export interface DecodedSound {
  channels: readonly Float32Array[]
  sampleRate: number
}

export interface MixBlock {
  startMs: number
  left: Float32Array<ArrayBuffer>
  right: Float32Array<ArrayBuffer>
}

const BLOCK_MS = 1000
/** Gain and pan are read this often, and glide in between. */
const CONTROL_STEP = samplesIn(20, MIX_RATE)
/** A sound that is cut off fades over this long, so that it doesn't click. */
const CUT_FADE = samplesIn(10, MIX_RATE)

const msAt = (sample: number): number => (sample * 1000) / MIX_RATE

/** The far side gets quieter and the near side no louder, so a centred sound plays as it does live. */
function sideGains(cue: SoundCue, ms: number): number[] {
  const gain = cue.gainAt(ms)
  const pan = cue.panAt(ms)
  return [gain * Math.min(1, 1 - pan), gain * Math.min(1, 1 + pan)]
}

function addCue(
  sides: Float32Array[],
  blockStart: number,
  cue: SoundCue,
  sound: DecodedSound
): void {
  const start = samplesIn(cue.startMs, MIX_RATE)
  const length = samplesIn(cue.endMs, MIX_RATE) - start
  const shift = start - blockStart
  const first = Math.max(0, -shift)
  const last = Math.min(length, sides[0].length - shift)
  const speed = sound.sampleRate / MIX_RATE

  // Each step glides to the value at its own start, so no change is heard before its time.
  let step = first - (first % CONTROL_STEP)
  let from = sideGains(cue, msAt(start + Math.max(0, step - CONTROL_STEP)))
  for (; step < last; step += CONTROL_STEP) {
    const to = sideGains(cue, msAt(start + step))
    const stepEnd = Math.min(last, step + CONTROL_STEP)
    for (const [side, output] of sides.entries()) {
      const input = sound.channels[side] ?? sound.channels[0]
      for (let age = Math.max(first, step); age < stepEnd; age++) {
        const position = cue.loop ? (age * speed) % input.length : age * speed
        const gain = lerp(from[side], to[side], (age - step) / CONTROL_STEP)
        output[age + shift] +=
          sampleAt(input, position) * gain * Math.min(1, (length - age) / CUT_FADE)
      }
    }
    from = to
  }
}

/**
 * The movie's sound, a second at a time, so that memory doesn't grow with its length. `sounds` are
 * by `sourceKey`, and one that is missing is left out.
 */
export function* mixMovie(
  engine: Engine,
  sounds: ReadonlyMap<string, DecodedSound>
): Generator<MixBlock, void> {
  const { totalMs } = movieTiming(engine.take)
  const limiter = createLimiter(MIX_RATE)
  let sounding: SoundCue[] = []
  let cuedToMs = 0

  for (let startMs = 0; startMs < totalMs; startMs += BLOCK_MS) {
    const length = samplesIn(Math.min(BLOCK_MS, totalMs - startMs), MIX_RATE)
    const left = new Float32Array(length + limiter.lookAhead)
    const right = new Float32Array(left.length)
    const toMs = startMs + msAt(left.length)
    sounding = [
      ...sounding.filter((cue) => cue.endMs > startMs),
      ...soundCues(engine, cuedToMs, toMs).filter((cue) => cue.startMs >= cuedToMs),
    ]
    cuedToMs = toMs

    for (const cue of sounding) {
      const sound = sounds.get(sourceKey(cue.source))
      if (sound) addCue([left, right], samplesIn(startMs, MIX_RATE), cue, sound)
    }
    limiter.limit(left, right)
    yield { startMs, left: left.subarray(0, length), right: right.subarray(0, length) }
  }
}
