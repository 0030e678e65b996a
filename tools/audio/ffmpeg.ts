import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { runProgram } from './programs'

export interface Sound {
  /** Interleaved, when there are two channels. */
  samples: Float32Array
  sampleRate: number
  channels: 1 | 2
}

type Format = Omit<Sound, 'samples'>

/** Leaves room for the peaks that AAC adds. */
const CEILING = 0.72
const LOUDNESS_TOLERANCE = 0.3
const MOST_PASSES = 6

function rawFormat({ sampleRate, channels }: Format): (string | number)[] {
  return ['-f', 'f32le', '-ar', sampleRate, '-ac', channels]
}

export function readSound(file: string, format: Format): Sound {
  const { stdout } = runProgram('ffmpeg', ['-i', file, ...rawFormat(format), '-'])
  return { ...format, samples: toSamples(stdout) }
}

function toSamples(bytes: Buffer): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer)
}

function filterAndMeasure(sound: Sound, filters: string[]): { result: Sound; lufs: number } {
  const chain = [...filters, 'ebur128=framelog=verbose'].join()
  const args = [...rawFormat(sound), '-i', '-', '-af', chain, ...rawFormat(sound), '-']
  const { stdout, stderr } = runProgram('ffmpeg', args, sound.samples)
  const lufs = Number([...stderr.matchAll(/I:\s+(\S+) LUFS/g)].at(-1)?.[1])
  return { result: { ...sound, samples: toSamples(stdout) }, lufs }
}

/** Runs ffmpeg's filters, then brings the result to a loudness, with its peaks limited. */
export function master(sound: Sound, filters: string[], targetLufs: number): Sound {
  const filtered = filterAndMeasure(sound, filters)
  let gainDb = targetLufs - filtered.lufs
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const limiter = `alimiter=limit=${CEILING}:level=false:latency=true`
    const { result, lufs } = filterAndMeasure(filtered.result, [`volume=${gainDb}dB`, limiter])
    if (Math.abs(targetLufs - lufs) <= LOUDNESS_TOLERANCE) return result
    gainDb += targetLufs - lufs
  }
  throw new Error(`The sound is silent, or too peaky to reach ${targetLufs} LUFS`)
}

export function writeAac(file: string, sound: Sound, kilobits: number): void {
  mkdirSync(path.dirname(file), { recursive: true })
  // The default coder adds bursts to speech, some loud enough to clip.
  const coding = [
    '-c:a',
    'aac',
    '-aac_coder',
    'fast',
    '-b:a',
    `${kilobits}k`,
    '-movflags',
    '+faststart',
    '-bitexact',
  ]
  runProgram('ffmpeg', ['-y', ...rawFormat(sound), '-i', '-', ...coding, file], sound.samples)
}
