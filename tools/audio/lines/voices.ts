export type Speaker = 'slt' | 'rms' | 'awb' | 'nsh'

export interface Voice {
  /** Who reads the English. The Russian has one speaker. */
  english: Exclude<Speaker, 'nsh'>
  pitchHz: number
  /** Formants against a grown man's: higher is a smaller body. */
  formants: number
  pace: number
  /** How far the pitch moves, against the speaker's own reading. */
  melody: number
  /** ffmpeg filters. */
  effects: string[]
}

const MASK = ['aecho=0.9:0.9:9|70|115:0.22|0.1|0.05']
const HELMET = ['highpass=f=260', 'lowpass=f=5200', 'equalizer=f=1900:g=4', 'aecho=0.9:0.9:6:0.2']
const CLOCKWORK = ['aecho=0.9:0.9:4|8:0.3|0.15']
const TIN = ['tremolo=f=42:d=0.3', 'aecho=0.9:0.9:7:0.3']
const BUBBLES = ['vibrato=f=9:d=0.2']
const QUAVER = ['vibrato=f=6:d=0.35']
const GROWL = ['tremolo=f=48:d=0.3', 'bass=g=2']
const THEATRE = ['aecho=0.9:0.9:55|130:0.12|0.07']
const SHELL = ['aecho=0.9:0.9:13:0.22']

// prettier-ignore
export const VOICES: Record<string, Voice> = {
  tavi:   { english: 'slt', pitchHz: 235, formants: 1.21, pace: 1.02, melody: 1.5,  effects: [] },
  morva:  { english: 'slt', pitchHz: 165, formants: 1.11, pace: 0.9,  melody: 1.8,  effects: MASK },
  zip:    { english: 'rms', pitchHz: 150, formants: 1.08, pace: 1.12, melody: 1.2,  effects: HELMET },
  oli:    { english: 'rms', pitchHz: 200, formants: 1.2,  pace: 1.08, melody: 1.5,  effects: [] },
  bloop:  { english: 'rms', pitchHz: 240, formants: 1.25, pace: 1,    melody: 1.5,  effects: BUBBLES },
  tock:   { english: 'awb', pitchHz: 160, formants: 1.08, pace: 0.96, melody: 0.3,  effects: CLOCKWORK },
  nima:   { english: 'slt', pitchHz: 195, formants: 1.15, pace: 0.94, melody: 0.9,  effects: [] },
  cinder: { english: 'rms', pitchHz: 100, formants: 0.93, pace: 1.03, melody: 1.7,  effects: GROWL },
  flurry: { english: 'slt', pitchHz: 178, formants: 1.2,  pace: 0.96, melody: 0.35, effects: HELMET },
  juno:   { english: 'slt', pitchHz: 220, formants: 1.14, pace: 1.02, melody: 1.6,  effects: QUAVER },
  grumbo: { english: 'rms', pitchHz: 82,  formants: 0.95, pace: 0.9,  melody: 1.2,  effects: [] },
  rivet:  { english: 'rms', pitchHz: 128, formants: 1.03, pace: 1.08, melody: 1.6,  effects: TIN },
  kito:   { english: 'awb', pitchHz: 180, formants: 1.12, pace: 0.94, melody: 1.1,  effects: [] },
  umbra:  { english: 'awb', pitchHz: 118, formants: 0.97, pace: 0.9,  melody: 1.9,  effects: THEATRE },
  fern:   { english: 'slt', pitchHz: 270, formants: 1.2,  pace: 0.92, melody: 1.5,  effects: [] },
  moss:   { english: 'awb', pitchHz: 92,  formants: 0.94, pace: 0.82, melody: 0.7,  effects: SHELL },
}
