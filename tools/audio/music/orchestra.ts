export interface Instrument {
  /** Bank and program in the MuseScore General soundfont. */
  preset: readonly [number, number]
  /** The MIDI notes that a player can reach. */
  range: readonly [number, number]
  /** The lowest note of its chords and bass lines. */
  home: number
  /** From -1 on the left to 1 on the right. */
  pan: number
  /** Evens out the presets, so that one velocity is about as loud on all of them. */
  trimDb: number
  /** Bowed, blown or sung, so a long note can swell. */
  swells?: boolean
  /** It speaks late, so it starts this much ahead of the beat. */
  earlyMs?: number
}

// prettier-ignore
const INSTRUMENTS = {
  flute:        { preset: [0, 73],  range: [60, 96],  home: 72, pan: -0.15, trimDb: -6, swells: true },
  oboe:         { preset: [0, 68],  range: [58, 89],  home: 65, pan: 0.1, trimDb: -5, swells: true },
  corAnglais:   { preset: [0, 69],  range: [52, 81],  home: 58, pan: 0.15, trimDb: 0, swells: true },
  clarinet:     { preset: [0, 71],  range: [50, 89],  home: 58, pan: -0.2, trimDb: -3, swells: true },
  bassoon:      { preset: [0, 70],  range: [34, 72],  home: 41, pan: 0.2, trimDb: -6, swells: true },
  horns:        { preset: [0, 60],  range: [41, 77],  home: 53, pan: -0.3, trimDb: -6, swells: true },
  trumpet:      { preset: [0, 56],  range: [54, 84],  home: 62, pan: 0.15, trimDb: -3, swells: true },
  mutedTrumpet: { preset: [0, 59],  range: [54, 82],  home: 60, pan: 0.3, trimDb: -4, swells: true },
  trombones:    { preset: [0, 57],  range: [40, 72],  home: 48, pan: 0.35, trimDb: -8, swells: true },
  tuba:         { preset: [0, 58],  range: [28, 58],  home: 33, pan: 0.25, trimDb: -7, swells: true },
  choir:        { preset: [0, 52],  range: [43, 81],  home: 57, pan: 0, trimDb: -1, swells: true, earlyMs: 35 },
  violins:      { preset: [20, 48], range: [55, 96],  home: 64, pan: -0.45, trimDb: 0, swells: true, earlyMs: 35 },
  violas:       { preset: [30, 48], range: [48, 81],  home: 53, pan: 0.2, trimDb: -2, swells: true, earlyMs: 35 },
  cellos:       { preset: [40, 48], range: [36, 76],  home: 43, pan: 0.4, trimDb: 0, swells: true, earlyMs: 35 },
  basses:       { preset: [50, 48], range: [28, 60],  home: 31, pan: 0.3, trimDb: -1, swells: true, earlyMs: 35 },
  tremolo:      { preset: [0, 44],  range: [36, 96],  home: 57, pan: -0.25, trimDb: -2, swells: true },
  pizzicato:    { preset: [0, 45],  range: [36, 88],  home: 55, pan: -0.3, trimDb: 0 },
  pluckedBass:  { preset: [50, 45], range: [28, 60],  home: 34, pan: 0.25, trimDb: -1 },
  harp:         { preset: [0, 46],  range: [24, 103], home: 50, pan: -0.5, trimDb: -5 },
  celesta:      { preset: [0, 8],   range: [60, 108], home: 72, pan: 0.4, trimDb: 0 },
  glockenspiel: { preset: [0, 9],   range: [72, 108], home: 79, pan: 0.3, trimDb: -2 },
  xylophone:    { preset: [0, 13],  range: [65, 108], home: 72, pan: 0.3, trimDb: 0 },
  bells:        { preset: [0, 14],  range: [60, 77],  home: 60, pan: -0.35, trimDb: -2 },
  timpani:      { preset: [0, 47],  range: [38, 57],  home: 40, pan: -0.1, trimDb: -2 },
  percussion:   { preset: [0, 48],  range: [27, 87],  home: 0, pan: 0, trimDb: -4 },
} satisfies Record<string, Instrument>

export type InstrumentName = keyof typeof INSTRUMENTS
export const ORCHESTRA: Record<InstrumentName, Instrument> = INSTRUMENTS

/** Keys of the orchestral kit. */
export const DRUMS = {
  bassDrum: 36,
  snare: 38,
  castanets: 39,
  tambourine: 54,
  cymbals: 57,
  highBlock: 76,
  lowBlock: 77,
  triangle: 81,
}
export type DrumName = keyof typeof DRUMS
