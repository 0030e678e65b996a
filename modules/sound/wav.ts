import { clamp } from '@modules/math/scalar'

/** Mono sound, from -1 to 1. */
export interface Recording {
  samples: Float32Array
  sampleRate: number
}

export class DamagedWavError extends Error {
  override name = 'DamagedWavError'
}

const HEADER_BYTES = 44
const FORMAT_BYTES = 16
const PCM = 1
const FULL_SCALE = 32_767
const RATES = { min: 8_000, max: 192_000 }

/** Writes mono 16-bit PCM. */
export function encodeWav({ samples, sampleRate }: Recording): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * 2)
  const view = new DataView(bytes.buffer)
  const setText = (at: number, text: string): void =>
    [...text].forEach((letter, index) => view.setUint8(at + index, letter.charCodeAt(0)))

  setText(0, 'RIFF')
  view.setUint32(4, bytes.length - 8, true)
  setText(8, 'WAVEfmt ')
  view.setUint32(16, FORMAT_BYTES, true)
  view.setUint16(20, PCM, true)
  view.setUint16(22, 1, true)
  view.setUint32(24, sampleRate, true)
  view.setUint32(28, sampleRate * 2, true)
  view.setUint16(32, 2, true)
  view.setUint16(34, 16, true)
  setText(36, 'data')
  view.setUint32(40, samples.length * 2, true)

  // Every device we run on is little-endian, and Hermes fills a typed array far faster than a view.
  const pcm = new Int16Array(bytes.buffer, HEADER_BYTES)
  for (let index = 0; index < pcm.length; index++) {
    pcm[index] = clamp(samples[index], -1, 1) * FULL_SCALE
  }
  return bytes
}

function textAt(bytes: Uint8Array, at: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + 4))
}

function findChunk(bytes: Uint8Array, name: string): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let at = 12
  while (at + 8 <= bytes.length) {
    const size = view.getUint32(at + 4, true)
    if (at + 8 + size > bytes.length) break
    if (textAt(bytes, at) === name)
      return new DataView(bytes.buffer, bytes.byteOffset + at + 8, size)
    at += 8 + size + (size % 2)
  }
  throw new DamagedWavError(`The WAV file's "${name}" chunk is missing or cut off.`)
}

/** Reads mono 16-bit PCM. Anything else throws a `DamagedWavError`. */
export function decodeWav(bytes: Uint8Array): Recording {
  if (textAt(bytes, 0) !== 'RIFF' || textAt(bytes, 8) !== 'WAVE') {
    throw new DamagedWavError('This is not a WAV file.')
  }
  const format = findChunk(bytes, 'fmt ')
  const isMono16 =
    format.byteLength >= FORMAT_BYTES &&
    format.getUint16(0, true) === PCM &&
    format.getUint16(2, true) === 1 &&
    format.getUint16(14, true) === 16
  if (!isMono16) throw new DamagedWavError('The WAV file is not mono 16-bit PCM.')
  const sampleRate = format.getUint32(4, true)
  if (sampleRate < RATES.min || sampleRate > RATES.max) {
    throw new DamagedWavError(`The WAV file claims ${sampleRate} samples a second.`)
  }

  const data = findChunk(bytes, 'data')
  const pcm = new Int16Array(data.byteLength >> 1)
  new Uint8Array(pcm.buffer).set(new Uint8Array(data.buffer, data.byteOffset, pcm.byteLength))
  const samples = new Float32Array(pcm.length)
  for (let index = 0; index < pcm.length; index++) samples[index] = pcm[index] / (FULL_SCALE + 1)
  return { samples, sampleRate }
}
