import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `G4:4 Eb4:3 F4:1 G4:2 Bb4:4 G4:2 | C5:6 Eb5:2 Bb4:8 | Ab4:4 C5:3 Ab4:1 F4:2 Bb4:4 Ab4:2 |
  G4:3 F4:1 Eb4:4 F4:8 | G4:4 Eb4:3 F4:1 G4:2 C5:4 D5:2 | Eb5:6 C5:2 Bb4:4 G4`
const QUESTION = `${THEME} | A4:4 C5:3 D5:1 Eb5:4 C5 | D5:3 C5:1 Bb4:8 r:4`
const ANSWER = `${THEME} | Ab4:2 C5 F5:4 F5:3 Eb5:1 D5:4 | Eb5:12 r:4`
const THEME_CHORDS = 'Eb | Ab Eb/G | Fm7 Bb7 | Eb Bb | Cm | Ab Eb/G'
const ANSWER_CHORDS = `${THEME_CHORDS} | Fm7 Bb7 | Eb`
const COMPANION = `Eb4:8 Bb3 | Ab3:4 C4 Eb4:2 F4 G4:4 | F4:4 Eb4 D4:8 | Bb3:8 D4:2 C4 Bb3:4 |
  C4:8 Eb4 | C4:4 Eb4 G4 Eb4 | F4:4 Ab4 Bb4 Ab4 | G4:4 Bb3:3 Eb4:1 G4:4 r`
const TRIO = `Eb4:8 C4:4 Eb4 | G4:12 Eb4:4 | F4:6 Eb4:2 Db4:4 F4 | Eb4:12 C4:4 |
  Db4:8 F4:4 Bb4 | Bb4:6 Ab4:2 Gb4:4 Db4 | Eb4:4 Ab4 C5:6 Bb4:2 | Bb4:16`
const SNARE = drum('snare', 'x:4! x:3 x:1 x:4 x:1 x x x | x:4! x:3 x:1 x:2 x x:1 x x:2')
const TREAD = [
  backing('tuba', 'b:4 r b r', { hold: 0.8 }),
  backing('basses', 'b:4 f b f', { hold: 0.7 }),
  backing('violas', 'r:2 c r c r c c:1 c c:2', { hold: 0.7 }),
  SNARE,
]

/** E flat major: a fanfare, a striding theme, and a singing trio in A flat. */
export const HEROES_MARCH: Score = {
  quartersPerMinute: 116,
  metre: [4, 4],
  sections: [
    {
      chords: 'Eb Db | Ab/C Bb',
      level: [96, 104],
      parts: [
        tune('trumpet', 'Bb4:3 Bb4:1 G4:2 Bb4 Db5:3 Db5:1 Ab4:2 Db5 | Eb5:3 Eb5:1 C5:2 Eb5 F5:8', {
          hold: 0.88,
        }),
        backing('trombones', 'c:6 r:2 c:6 r:2'),
        backing('tremolo', 'c:8 c', { octave: 1, louder: -10 }),
        backing('tuba', 'b:8 b'),
        backing('timpani', 'b:8! b | b:8 b:1 b b b b b b! b!'),
        drum('cymbals', 'x:16! | R1'),
      ],
    },
    {
      chords: `${THEME_CHORDS} | F7 | Bb`,
      level: [82, 88],
      parts: [
        tune('horns', QUESTION, { hold: 0.92 }),
        tune('cellos', QUESTION, { octave: -1, louder: -14 }),
        ...TREAD,
      ],
    },
    {
      chords: ANSWER_CHORDS,
      level: [88, 96],
      parts: [
        tune('trumpet', ANSWER, { hold: 0.9 }),
        tune('flute', ANSWER, { octave: 1, louder: -14 }),
        counter('horns', COMPANION),
        drum('bassDrum', 'x:8 x'),
        ...TREAD,
      ],
    },
    {
      chords: 'Ab | Cm | Db | Ab/C | Bbm | Gb | Ab | Bbsus Bb',
      level: [64, 78],
      parts: [
        tune('cellos', TRIO, { hold: 1.02 }),
        tune('clarinet', TRIO, { louder: -20 }),
        counter(
          'flute',
          `R1 | r:4 C5:3 Eb5:1 G5:8 | Ab5:16 | r:4 Ab5:3 Bb5:1 C6:8 |
        Bb5:8 F5 | Gb5:8 Bb5 | C6:8 Ab5 | F5:8 D5`
        ),
        backing('harp', '1:2 2 3 4 5 4 3 2', { hold: 2 }),
        backing('violas', 'c:8 c', { louder: -8 }),
        backing('basses', 'b:16'),
        drum('triangle', 'x:16 | R1'),
      ],
    },
    {
      chords: 'Cm | Ab | Db | Bb',
      level: [68, 102],
      parts: [
        tune('horns', 'G4:4 Eb4:3 F4:1 G4:8 | R1 | Ab4:4 F4:3 G4:1 Ab4:8 | Bb4:16'),
        tune('trumpet', 'R1 | C5:4 Ab4:3 Bb4:1 C5:8 | R1 | D5:4 Bb4:3 D5:1 F5:8'),
        backing('tremolo', 'c:16'),
        backing('basses', 'b:4 b b b', { hold: 0.7 }),
        backing('timpani', 'b:16 | b:16 | b:8 b | b:2 b b b b:1 b b b b b b b'),
        SNARE,
      ],
    },
    {
      chords: ANSWER_CHORDS,
      level: [98, 106],
      parts: [
        tune('trumpet', ANSWER, { hold: 0.92 }),
        tune('violins', ANSWER, { octave: 1 }),
        tune('glockenspiel', ANSWER, { octave: 1, louder: -35 }),
        counter('horns', COMPANION, { louder: 8 }),
        backing('trombones', 'c:6 c:2 c:4 r', { hold: 0.8 }),
        backing('timpani', 'b:8! b:4 f'),
        drum('cymbals', 'x:16! | R3'),
        drum('bassDrum', 'x:8 x'),
        ...TREAD,
      ],
    },
  ],
}
