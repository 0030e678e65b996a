import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `C#5:4 E5:2 A5:6 G#5:2 F#5 E5 | F#5:12 D#5:6 | E5:4 G#5:2 C#6:6 B5:2 A5 G#5 |
  A5:12 F#5:6 | C#6:6 A5:4 F#5:2 A5 B5 C#6 | D#6:6 B5 F#5 | A5:4 F#5:2 C#6:6 A5:4 F#5:2 | E5:16 r:2`
const THEME_CHORDS = 'A | B/A | C#m | Dmaj7 | F#m | B | Dmaj7 | Esus'
const UNDERTOW = `E4:12 C#4:6 | B3:4 D#4:2 F#4:6 B4 | G#4:12 E4:6 | D4:4 F#4:2 A4:6 C#5 |
  A4:18 | F#4:6 D#4 B3 | D4:6 F#4 A4 | B4:6 A4 E4`
const DEEP_WATER = `A3:6 C4 F4:4 E4:2 | D4:12 B3:6 | G3:6 B3 E4:4 D4:2 | C4:18 |
  D4:6 F4 Bb4:4 A4:2 | G4:12 E4:6 | F4:6 A4 D4 | E4:6 G#4 B4`
const RIPPLES = backing('harp', '1:2 2 3 4 5 6 5 4 3', { hold: 3 })
const WAVES = backing('harp', '1:1 2 3 4 5 6 7 8 9 8 7 6 5 4 3 2 3 2', { hold: 4, louder: -6 })
const STILL_WATER = [backing('violas', 'c:18', { louder: -6 }), backing('basses', 'b:18')]

/** A Lydian in a lilting nine: a flute floats on the harp, and something huge passes below in F. */
export const CORAL_DRIFT: Score = {
  quartersPerMinute: 108,
  metre: [9, 8],
  sections: [
    {
      chords: 'A | B/A',
      level: [62, 66],
      parts: [
        tune('celesta', 'E6:6 C#6:4 E6:2 A6:6 | F#6:6 D#6:4 F#6:2 B6:6', { hold: 1.5, louder: 50 }),
        WAVES,
        ...STILL_WATER,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [66, 74],
      parts: [
        tune('flute', THEME),
        counter('celesta', 'R1 | r:6 2:2 3 4 5:6', { hold: 2 }),
        drum('triangle', 'x:18 | R3'),
        RIPPLES,
        ...STILL_WATER,
      ],
    },
    {
      chords: 'F | G/F | Em | Am | Bb | C | Dm | E',
      level: [64, 90],
      slowing: 0.15,
      parts: [
        tune('cellos', DEEP_WATER, { hold: 1.03 }),
        tune('horns', DEEP_WATER, { louder: -22 }),
        counter(
          'oboe',
          `R1 | r:6 B4:4 D5:2 G5:6 | ~:12 r:6 | r:6 C5:4 E5:2 A5:6 |
        F5:18 | E5:6 G5 C6 | A5:12 F5:6 | G#5:12 E5:6`
        ),
        backing('pizzicato', 'r:2 1 3 r 2 4 r 3 5'),
        backing('choir', 'c:18', { louder: -6 }),
        backing('basses', 'b:18'),
        backing('timpani', 'R7 | b:6 b:1 b b b b b b b b b b b', { louder: -16 }),
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [92, 80],
      parts: [
        tune('violins', THEME, { hold: 1.03 }),
        tune('flute', THEME, { louder: -16 }),
        tune('glockenspiel', THEME, { louder: -42 }),
        counter('horns', UNDERTOW),
        backing('cellos', 'b:12 f:6'),
        drum('cymbals', 'x:18 | R7', { louder: -12 }),
        WAVES,
        ...STILL_WATER,
      ],
    },
    {
      chords: 'F#m | Dmaj7 | Dm | Esus',
      level: [72, 58],
      slowing: 0.12,
      parts: [
        tune('clarinet', 'A4:4 C#5:2 F#5:6 E5:2 D5 C#5 | C#5:12 A4:6 | F4:4 A4:2 D5:6 A4 | B4:18'),
        RIPPLES,
        ...STILL_WATER,
      ],
    },
  ],
}
