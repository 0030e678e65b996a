import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `F#5:6 E5:2 D5 E5 F#5:4 D5:2 A4:6 | B4:4 D5:2 G5:6 F#5:12 |
  G5:6 F#5:2 E5 D5 C#5:4 E5:2 A4:6 | D5:4 E5:2 F#5:6 E5:12 |
  F#5:6 E5:2 D5 E5 F#5:4 A5:2 C#5:6 | B4:2 D5 G5 B5:6 A5 F#5 |
  G5:4 E5:2 B4:6 C#5:2 E5 A5 G5:4 E5:2 | D5:18 r:6`
const THEME_CHORDS = 'D | G D | Em A | D/F# A | Bm F#m | G D/F# | Em A7 | D'
const CHEER = `A3:12 D4:6 F#4 | G4:6 D4 D4:2 F#4 G4 A4:6 | B4:6 G4 E4:12 | F#4:6 D4 C#4:2 D4 E4 A4:6 |
  D4:12 C#4:6 A4 | G4:12 F#4:6 A4 | B4:6 G4 E4 C#4 | D4:2 F#4 G4 A4:6 F#4 r`
const HYMN = `D5:12 F5:6 D5 | C5:18 A4:6 | Bb4:12 D5:6 G5 | G5:12 F5 |
  Eb5:12 G5:6 Eb5 | D5:12 Bb4:6 D5 | F5:12 G5 | A5:24`
const DANCE = [
  backing('violas', 'c:4 c:2 c:4 c:2 c:4 c:2 c c c', { hold: 0.65 }),
  backing('basses', 'b:6 f b b', { hold: 0.7 }),
  drum('tambourine', 'x:6! x:4 x:2 x:6! x:2 x x'),
]
const POMP = [
  backing('trombones', 'c:10 c:2 c:12', { hold: 0.85, louder: -8 }),
  backing('tuba', 'b:12 b', { hold: 0.8 }),
  backing('timpani', 'b:12! b:6 f:2 f f'),
]

/** D major: pealing bells and a dance for the whole town, around a hymn of thanks in B flat. */
export const BRIGHT_DAWN: Score = {
  quartersPerMinute: 162,
  metre: [12, 8],
  sections: [
    {
      chords: 'D C | G/B A',
      level: [96, 102],
      parts: [
        tune('trumpet', 'F#5:4 D5:2 A4:6 G5:4 E5:2 C5:6 | B4:2 D5 G5 D5:4 G5:2 A5:12', {
          hold: 0.9,
        }),
        backing('bells', 'D5:6 A4 C5 G4 | B4 G4 A4:12', { hold: 2 }),
        backing('violins', 'c:12 c', { octave: 1, louder: -10 }),
        drum('cymbals', 'x:24! | R1'),
        ...POMP,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [76, 82],
      parts: [
        tune('flute', THEME, { hold: 0.9 }),
        tune('clarinet', THEME, { octave: -1, hold: 0.9, louder: -10 }),
        ...DANCE,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [86, 94],
      parts: [
        tune('violins', THEME),
        tune('flute', THEME, { louder: -12 }),
        counter('horns', CHEER),
        backing('glockenspiel', 'R1 | r:12 1:2 2 3 4:6'),
        drum('bassDrum', 'x:12 x'),
        ...DANCE,
      ],
    },
    {
      chords: 'Bb | F/A | Gm | Eb Bb/D | Cm | Gm | Bb C | Asus A',
      level: [60, 92],
      slowing: 0.18,
      parts: [
        tune('horns', HYMN, { octave: -1 }),
        tune('violins', HYMN, { hold: 1.02, louder: -16 }),
        backing('choir', 'c:12 c'),
        backing('harp', '1:2 2 3 4 3 2 1 2 3 4 5 6', { hold: 3 }),
        backing('basses', 'b:12 b'),
        drum('snare', 'R7 | x:2 x x x x x x:1 x x x x x x x x! x! x! x!'),
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [98, 106],
      parts: [
        tune('trumpet', THEME, { hold: 0.92 }),
        tune('violins', THEME),
        tune('flute', THEME, { octave: 1, louder: -22 }),
        counter('horns', CHEER, { louder: 8 }),
        backing('bells', 'b:12 b', { louder: -8 }),
        drum('cymbals', 'x:24! | R3'),
        drum('snare', 'x:4! x:2 x:4 x:2 x:4! x:2 x x x'),
        ...POMP,
        ...DANCE,
      ],
    },
    {
      chords: 'G Em | Asus A',
      level: [86, 98],
      parts: [
        tune('horns', 'B4:6 A4:2 G4 A4 B4:4 G4:2 E4:6 | A4:24'),
        backing('violins', '1:2 2 3 2 3 4 2 3 4 3 4 5'),
        ...DANCE,
      ],
    },
  ],
}
