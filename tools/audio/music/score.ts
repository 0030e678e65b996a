import type { DrumName, InstrumentName } from './orchestra'

interface Playing {
  octave?: number
  /** In per cent of the section's level. */
  louder?: number
  /** The share of its written length that each note is held for. */
  hold?: number
}

export type Part = Playing & { notation: string } & (
    | { role: 'tune' | 'counter' | 'backing'; instrument: InstrumentName }
    | { role: 'drum'; instrument: 'percussion'; drum: DrumName }
  )

export interface Section {
  /** Bars are split by `|`. The chords of one bar share it equally. */
  chords: string
  /** MIDI velocity at the start and at the end. */
  level: readonly [number, number]
  /** How much longer the last bar takes, as a share of a bar. */
  slowing?: number
  /** A part that is shorter than the section repeats. */
  parts: readonly Part[]
}

export interface Score {
  quartersPerMinute: number
  metre: readonly [beats: number, unit: number]
  sections: readonly Section[]
}

function pitched(role: 'tune' | 'counter' | 'backing') {
  return (instrument: InstrumentName, notation: string, playing: Playing = {}): Part => ({
    role,
    instrument,
    notation,
    ...playing,
  })
}

export const tune = pitched('tune')
export const counter = pitched('counter')
export const backing = pitched('backing')

export function drum(name: DrumName, notation: string, playing: Playing = {}): Part {
  return { role: 'drum', instrument: 'percussion', drum: name, notation, ...playing }
}
