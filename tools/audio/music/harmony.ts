export interface Chord {
  /** In sixteenths from the start of the section. */
  start: number
  /** Pitch classes: root, third, fifth, then any seventh. */
  tones: number[]
  bass: number
}

const LETTERS = 'C.D.EF.G.A.B'
const QUALITIES: Record<string, number[]> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  dim: [0, 3, 6],
  aug: [0, 4, 8],
  sus: [0, 5, 7],
  '7': [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
}
const CHORD = /^([A-G][#b]?)(\w*)(?:\/([A-G][#b]?))?$/
const PITCH = /^([A-G][#b]?)(\d)$/

function semitonesAboveC([letter, accidental]: string): number {
  return LETTERS.indexOf(letter) + (accidental === '#' ? 1 : accidental === 'b' ? -1 : 0)
}

function atOrAbove(floor: number, tone: number): number {
  return tone + 12 * Math.ceil((floor - tone) / 12)
}

function readChord(name: string, start: number): Chord {
  const [, root, quality, bass = root] = CHORD.exec(name) ?? []
  if (!QUALITIES[quality]) throw new Error(`"${name}" is not a chord`)
  const tones = QUALITIES[quality].map((step) => atOrAbove(0, semitonesAboveC(root) + step))
  return { start, tones, bass: atOrAbove(0, semitonesAboveC(bass)) }
}

export function readChords(text: string, barLength: number): { chords: Chord[]; length: number } {
  const bars = text.split('|').map((bar) => bar.trim().split(/\s+/))
  const chords = bars.flatMap((names, bar) =>
    names.map((name, n) => readChord(name, (bar + n / names.length) * barLength))
  )
  return { chords, length: bars.length * barLength }
}

export function chordAt(chords: Chord[], position: number): Chord {
  return chords.reduce((found, chord) => (chord.start <= position ? chord : found))
}

/**
 * The MIDI notes for a pitch or a figure: `b` is the bass, `o` its octave, `f` the other note of
 * an oom-pah, `c` the chord and `1` to `9` its notes upwards. Chords fill the octave above `home`,
 * so shared notes stay where they are and the other voices move by the smallest step.
 */
export function pitchesOf(symbol: string, chord: Chord, home: number): number[] {
  const pitch = PITCH.exec(symbol)
  if (pitch) return [semitonesAboveC(pitch[1]) + 12 * (Number(pitch[2]) + 1)]

  const [root, , fifth] = chord.tones
  if (symbol === 'b') return [atOrAbove(home, chord.bass)]
  if (symbol === 'o') return [atOrAbove(home + 12, chord.bass)]
  if (symbol === 'f') return [atOrAbove(home, chord.bass === root ? fifth : root)]

  const voices = chord.tones.map((tone) => atOrAbove(home, tone)).sort((low, high) => low - high)
  if (symbol === 'c') return voices
  if (!/^[1-9]$/.test(symbol)) throw new Error(`"${symbol}" is neither a pitch nor a figure`)
  const rung = Number(symbol) - 1
  return [voices[rung % voices.length] + 12 * Math.floor(rung / voices.length)]
}
