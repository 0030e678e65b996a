import { backing, counter, drum, type Score, tune } from '../score'

const LUNGE = 'G4:2 G4 D4:4 F4:2 G4 A4'
const THEME = `${LUNGE} | Bb4:4 G4 D5:6 | Eb5:2 Eb5 Bb4:4 G4:2 Bb4 C5 | A4:8 F4:6 |
  ${LUNGE} | Bb4:4 D5 F5:6 | Eb5:2 Eb5 C5:4 Ab4:2 Bb4 C5 | A4:4 F#4 D4:6`
const THEME_CHORDS = 'Gm | Gm | Eb | F | Gm | Bb | Ab | D'
const RIPOSTE = `D5:14 | G5:8 Bb5:2 A5 G5 | G5:14 | F5:2 F5 C5:4 F5:2 A5 C6 |
  Bb5:14 | F5:8 Bb5:2 C6 D6 | C6:8 Eb6:6 | D6:2 D6 A5:4 F#5:2 G5 A5`
const FOOTWORK = [
  backing('cellos', 'b:2! b o b f! b o', { hold: 0.7 }),
  backing('basses', 'b:4 b b:6!', { hold: 0.7 }),
  backing('timpani', 'b:8! f:4 f:2'),
]
const BLOWS = [
  backing('trombones', 'c:4! r c:6', { hold: 0.55 }),
  drum('snare', 'x:2! x:1 x x:2 x x! x:1 x x:2'),
  drum('bassDrum', 'x:8 x:6'),
]

/** G minor, counted 2 + 2 + 3: high and low brass trade blows, then circle in E flat minor. */
export const CROSSED_BLADES: Score = {
  quartersPerMinute: 152,
  metre: [7, 8],
  sections: [
    {
      chords: 'Gm | Ab/G | Gm | D',
      level: [94, 86],
      parts: [
        tune('trumpet', 'D5:2! D5 r:10 | Eb5:2! Eb5 r:10 | D5:2! D5 r:4 G5:6 | F#5:4! r:10'),
        drum('cymbals', 'x:14! | R3'),
        ...BLOWS,
        ...FOOTWORK,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [80, 86],
      parts: [
        tune('horns', THEME, { hold: 0.9 }),
        tune('violas', THEME, { hold: 0.9, louder: -8 }),
        ...FOOTWORK,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [88, 96],
      parts: [
        tune('trumpet', THEME, { hold: 0.88 }),
        tune('horns', THEME, { octave: -1, louder: -10 }),
        counter('violins', RIPOSTE, { louder: -10 }),
        backing('violas', 'c:2! c c c c! c c', { hold: 0.6 }),
        drum('tambourine', 'x:4 x x:2! x x'),
        ...FOOTWORK,
      ],
    },
    {
      chords: 'Ebm | B | Ebm | Bb | Gb | Abm | Bb | D7/A',
      level: [62, 74],
      parts: [
        tune(
          'corAnglais',
          `Gb4:8 Bb4:6 | B4:8 F#4:6 | Gb4:6 F4:2 Eb4:6 | F4:14 |
        Bb4:8 Db5:6 | Eb5:8 B4:6 | Bb4:6 C5:2 D5:6 | D5:8 C5:6`,
          { louder: 32 }
        ),
        backing('tremolo', 'c:14', { louder: -6 }),
        backing('harp', '1:2 3 2 4 5 4 3', { hold: 2 }),
        backing('basses', 'b:14'),
        drum('bassDrum', 'x:2 x:12'),
      ],
    },
    {
      chords: 'Gm | Gm | Bbm | Bbm | C#m | A | Eb | D',
      level: [76, 104],
      parts: [
        tune(
          'trombones',
          `G3:2 G3 D3:4 G3:6 | R1 | Bb3:2 Bb3 F3:4 Bb3:6 | R1 |
        C#4:2 C#4 G#3:4 r:6 | C#4:2 C#4 A3:4 r:6 | Eb4:2 r Bb3 r G3:6 | A3:14`,
          { hold: 0.85 }
        ),
        tune(
          'trumpet',
          `R1 | D5:2 D5 Bb4:4 D5:6 | R1 | F5:2 F5 Db5:4 F5:6 |
        r:8 E5:2 C#5 E5 | r:8 E5:2 C#5 E5 | r:2 G5 r G5 Eb5:6 | F#5:14`,
          { hold: 0.85 }
        ),
        backing('tremolo', 'c:14'),
        drum('snare', 'R1 | r:8 x:1 x x x x x'),
        ...FOOTWORK,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [100, 106],
      parts: [
        tune('trumpet', THEME, { hold: 0.9 }),
        tune('horns', THEME),
        counter('violins', RIPOSTE, { louder: -6 }),
        counter('flute', RIPOSTE, { louder: -10 }),
        backing('violas', 'c:14'),
        backing('tuba', 'b:8 b:6', { hold: 0.7 }),
        drum('cymbals', 'x:14! | R3'),
        ...BLOWS,
        ...FOOTWORK,
      ],
    },
    {
      chords: 'Eb | Cm | Ab | D',
      level: [92, 80],
      parts: [
        tune(
          'violins',
          `Bb5:2 Bb5 G5:4 Eb5:2 F5 G5 | G5:2 G5 Eb5:4 C5:2 D5 Eb5 |
        Eb5:2 Eb5 C5:4 Ab4:2 Bb4 C5 | A4:14`
        ),
        backing('horns', 'c:14'),
        ...FOOTWORK,
      ],
    },
  ],
}
