import { seededRandom } from '@modules/math/noise'
import { clamp, lerp } from '@modules/math/scalar'
import { type Chord, chordAt, pitchesOf, readChords } from './harmony'
import { readNotation, type WrittenNote } from './notation'
import { DRUMS, type InstrumentName, ORCHESTRA } from './orchestra'
import type { Part, Score } from './score'

export interface PlayedNote {
  instrument: InstrumentName
  role: Part['role']
  chord: Chord
  pitch: number
  velocity: number
  startMs: number
  endMs: number
}

export interface Rendition {
  notes: PlayedNote[]
  durationMs: number
}

const ROLE_LEVEL = { tune: 14, counter: -6, backing: -30, drum: -20 }
const CHORD_LEVEL = -12
const ACCENT = 16
const DOWNBEAT = 4
const PHRASE_BARS = 4
const PHRASE_ARCH = 7
const LOOSENESS = { ms: 9, velocity: 6 }
/** Three AAC frames at 48 kHz. A loop that fills its frames has no padding to leave a gap. */
const LOOP_GRID_MS = 64

function repeatedOver(length: number, part: Part, barLength: number): WrittenNote[] {
  const written = readNotation(part.notation, barLength)
  if (length % written.length !== 0) {
    throw new Error(`"${part.notation}" doesn't fit a section of ${length / barLength} bars`)
  }
  return Array.from({ length: length / written.length }, (_, turn) =>
    written.notes.map((note) => ({ ...note, start: note.start + turn * written.length }))
  ).flat()
}

export function performScore({ metre, quartersPerMinute, sections }: Score): Rendition {
  const barLength = (16 * metre[0]) / metre[1]
  const passages = sections.map(({ slowing = 0, ...section }) => {
    const { chords, length } = readChords(section.chords, barLength)
    const stretched = (position: number): number =>
      position + slowing * barLength * clamp((position - length) / barLength + 1, 0, 1) ** 2
    return { ...section, chords, length, stretched }
  })
  const total = passages.reduce((sum, { length, stretched }) => sum + stretched(length), 0)
  const durationMs = LOOP_GRID_MS * Math.round((total * 15_000) / quartersPerMinute / LOOP_GRID_MS)

  const random = seededRandom(1)
  const notes: PlayedNote[] = []
  let elapsed = 0
  for (const { chords, length, level, parts, stretched } of passages) {
    const timeAt = (position: number): number =>
      ((elapsed + stretched(position)) / total) * durationMs
    for (const part of parts) {
      const { instrument, role, octave = 0, louder = 0, hold = 0.98 } = part
      const { home, earlyMs = 0 } = ORCHESTRA[instrument]
      for (const note of repeatedOver(length, part, barLength)) {
        const chord = chordAt(chords, note.start)
        const pitches =
          part.role === 'drum' ? [DRUMS[part.drum]] : pitchesOf(note.symbol, chord, home)
        const shaping =
          PHRASE_ARCH * Math.abs(Math.sin((Math.PI * note.start) / barLength / PHRASE_BARS)) +
          (note.isAccented ? ACCENT : 0) +
          (note.start % barLength === 0 ? DOWNBEAT : 0) +
          (pitches.length > 1 ? CHORD_LEVEL : 0)
        // Scaling keeps the balance between the parts the same in soft and loud passages.
        const velocity =
          lerp(...level, note.start / length) * (1 + (ROLE_LEVEL[role] + louder + shaping) / 100)
        for (const pitch of pitches) {
          notes.push({
            instrument,
            role,
            chord,
            pitch: pitch + 12 * octave,
            velocity: Math.round(clamp(velocity - random() * LOOSENESS.velocity, 1, 127)),
            startMs: Math.max(0, timeAt(note.start) - earlyMs) + random() * LOOSENESS.ms,
            endMs: timeAt(note.start + note.length * hold),
          })
        }
      }
    }
    elapsed += stretched(length)
  }
  return { notes, durationMs }
}
