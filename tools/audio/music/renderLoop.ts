import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { master, readSound, type Sound } from '../ffmpeg'
import { inScratchFolder, runProgram } from '../programs'
import type { Rendition } from './performScore'
import { toMidi } from './toMidi'

const SOUNDFONT = '/usr/share/sounds/sf3/MuseScore_General_Full.sf3'
const FORMAT = { sampleRate: 48_000, channels: 2 } as const
const SAMPLES_PER_SECOND = FORMAT.sampleRate * FORMAT.channels
const LUFS = -18
const SYNTH = {
  'dynamic-sample-loading': 1,
  polyphony: 512,
  'chorus.active': 0,
  'reverb.room-size': 0.78,
  'reverb.damp': 0.35,
  'reverb.width': 1,
  'reverb.level': 0.6,
}
/** Most movies end before the climax, so the compressor brings the quieter opening closer to it. */
const TONE = [
  'highpass=f=38',
  'treble=g=2:f=4000',
  'acompressor=threshold=0.004:ratio=1.6:attack=200:release=600',
]

function synthesise(rendition: Rendition): Sound {
  return inScratchFolder((folder) => {
    const [midi, wav] = [path.join(folder, 'score.mid'), path.join(folder, 'score.wav')]
    writeFileSync(midi, toMidi(rendition))
    const settings = Object.entries(SYNTH).flatMap(([key, value]) => [
      '-o',
      `synth.${key}=${value}`,
    ])
    const output = ['-r', FORMAT.sampleRate, '-O', 'float', '-F', wav]
    runProgram('fluidsynth', ['-ni', ...settings, ...output, SOUNDFONT, midi])
    return readSound(wav, FORMAT)
  })
}

export function renderLoop(rendition: Rendition): Sound {
  const loop = new Float32Array((rendition.durationMs * SAMPLES_PER_SECOND) / 1000)
  // What rings on after the last bar belongs under the first one.
  synthesise(rendition).samples.forEach((sample, n) => (loop[n % loop.length] += sample))

  // A second of the loop on either side lets the filters and the limiter run through the seam.
  const margin = SAMPLES_PER_SECOND
  const samples = new Float32Array(loop.length + 2 * margin).map(
    (_, n) => loop[(n - margin + loop.length) % loop.length]
  )
  const mastered = master({ ...FORMAT, samples }, TONE, LUFS)
  return { ...FORMAT, samples: mastered.samples.slice(margin, margin + loop.length) }
}
