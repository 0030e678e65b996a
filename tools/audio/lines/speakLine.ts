import path from 'node:path'
import type { VoicedLocale } from '@config/types/locale'
import { peakOf } from '@modules/sound/samples'
import { runWhole } from '@modules/sound/slices'
import { master, readSound, type Sound } from '../ffmpeg'
import { inScratchFolder, runProgram } from '../programs'
import { type Sentence, toSentences } from './script'
import type { Speaker, Voice } from './voices'

interface Reader extends Pick<Voice, 'pitchHz' | 'formants' | 'pace' | 'melody'> {
  /** Evens out their microphones: `slt` is dull and `nsh` hisses. */
  trebleDb: number
  read(text: string, file: string): void
}

const flite =
  (name: string): Reader['read'] =>
  (text, file) =>
    runProgram('flite', ['-voice', name, '-t', text, '-o', file])
const festival =
  (name: string): Reader['read'] =>
  (text, file) =>
    runProgram('text2wave', ['-eval', `(voice_${name})`, '-o', file], text)

/** How each speaker sounds untouched, in a voice's terms. */
const READERS: Record<Speaker, Reader> = {
  slt: {
    pitchHz: 175,
    formants: 1.17,
    pace: 1,
    melody: 0.7,
    trebleDb: 6,
    read: festival('cmu_us_slt_arctic_hts'),
  },
  rms: { pitchHz: 100, formants: 1, pace: 0.95, melody: 0.9, trebleDb: 3, read: flite('rms') },
  awb: { pitchHz: 130, formants: 1, pace: 1.05, melody: 1, trebleDb: 3, read: flite('awb') },
  nsh: {
    pitchHz: 125,
    formants: 1,
    pace: 0.95,
    melody: 1.5,
    trebleDb: -2,
    read: festival('msu_ru_nsh_clunits'),
  },
}

const FORMAT = { sampleRate: 24_000, channels: 1 } as const
const LUFS = -16
const PAUSE_SECONDS = 0.2
const SILENCE_SHARE = 0.015
const EDGE_SAMPLES = 240
const CLARITY = ['highpass=f=70', 'acompressor=threshold=0.05:ratio=2.5:attack=4:release=70']

function trimmed(samples: Float32Array): Float32Array {
  const peak = runWhole(peakOf(samples))
  const isHeard = (sample: number): boolean => Math.abs(sample) > peak * SILENCE_SHARE
  const start = Math.max(0, samples.findIndex(isHeard) - EDGE_SAMPLES)
  return samples
    .slice(start, samples.findLastIndex(isHeard) + 2 * EDGE_SAMPLES)
    .map((sample, n, kept) => sample * Math.min(1, Math.min(n, kept.length - n) / EDGE_SAMPLES))
}

function speakSentence({ text, lift, rise }: Sentence, reader: Reader, voice: Voice): Float32Array {
  return inScratchFolder((folder) => {
    const file = path.join(folder, 'sentence.wav')
    reader.read(text, file)
    runProgram('praat_nogui', [
      '--run',
      path.join(__dirname, 'recast.praat'),
      file,
      reader.pitchHz,
      voice.pitchHz * 2 ** (lift / 12),
      voice.formants / reader.formants,
      voice.pace / reader.pace,
      voice.melody / reader.melody,
      rise * Math.min(1, voice.melody),
    ])
    return trimmed(readSound(file, FORMAT).samples)
  })
}

export function speakLine(line: string, locale: VoicedLocale, voice: Voice): Sound {
  const reader = READERS[locale === 'ru' ? 'nsh' : voice.english]
  const pause = new Float32Array(Math.round((PAUSE_SECONDS * FORMAT.sampleRate) / voice.pace))
  const samples = toSentences(line, locale).flatMap((sentence, n) => [
    ...(n > 0 ? pause : []),
    ...speakSentence(sentence, reader, voice),
  ])
  return master(
    { ...FORMAT, samples: Float32Array.from(samples) },
    [`treble=g=${reader.trebleDb}:f=2500`, ...CLARITY, ...voice.effects],
    LUFS
  )
}
