import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `C#5:8 A4:4 G#4:2 A4 F#4:4 | G4:4 B4 D5:12 | C#5:8 F#5:4 E5:2 D5 C#5:4 |
  D5:4 F5 A4:12 | B4:6 D5:2 F#5:4 D5 B4 | G#4:8 F4 r:4`
const THEME_CHORDS = 'F#m | G/F# | F#m | Dm/F | Gmaj7 | C#'
const ORBIT = backing('harp', '1:2 3 4 3 5 3 2 4 6 4', { hold: 2.5 })
const DEPTHS = [
  backing('basses', 'b:20', { louder: -12 }),
  drum('bassDrum', 'x:12 x:8', { louder: -8 }),
]

/** F sharp Phrygian in five: a riddle over a held bass, and a procession through distant keys. */
export const DARK_SUN: Score = {
  quartersPerMinute: 88,
  metre: [5, 4],
  sections: [
    {
      chords: 'F#m | G/F#',
      level: [66, 64],
      parts: [
        tune('bells', 'F#4:12 C#4:8 | D4:20', { louder: 45 }),
        backing('tremolo', 'c:20', { octave: 1, louder: -10 }),
        ORBIT,
        ...DEPTHS,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [66, 72],
      parts: [
        tune('corAnglais', THEME, { louder: 14 }),
        counter('celesta', 'R1 | r:12 5:2 4 3 2', { hold: 2, louder: 16 }),
        backing('violas', 'c:20', { louder: -8 }),
        ORBIT,
        ...DEPTHS,
      ],
    },
    {
      chords: 'Bbm | Gb | Am | F | C#m | A | D | C#',
      level: [60, 96],
      slowing: 0.12,
      parts: [
        tune(
          'horns',
          `F4:12 Db4:4 F4 | Gb4:8 Bb4:12 | E4:12 C4:4 E4 | F4:8 A4:12 |
        G#4:12 E4:4 G#4 | A4:8 C#5:12 | D5:8 A4:4 F#4 A4 | G#4:20`
        ),
        counter(
          'tremolo',
          'Db5:20 | ~:12 Bb4:8 | C5:20 | ~:12 F5:8 | E5:20 | ~:12 A5:8 | F#5:20 | F5'
        ),
        backing('trombones', 'c:20', { louder: -10 }),
        backing('pizzicato', '1:4 3:2 1 2:4 3 2'),
        backing('timpani', 'b:16 b:1 b b b', { louder: -10 }),
        ...DEPTHS,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [88, 60],
      slowing: 0.1,
      parts: [
        tune('violins', THEME, { octave: 1, hold: 1.02 }),
        tune('corAnglais', THEME, { louder: 14 }),
        counter(
          'cellos',
          `A3:12 C#4:8 | B3:8 G3:4 B3 D4 | A3:12 F#3:8 |
        A3:8 D4:4 F4 D4 | D4:12 B3:8 | C#4:12 G#3:8`
        ),
        backing('choir', 'c:20'),
        backing('bells', 'b:20 | R1'),
        drum('cymbals', 'x:20 | R5', { louder: -16 }),
        ORBIT,
        ...DEPTHS,
      ],
    },
  ],
}
