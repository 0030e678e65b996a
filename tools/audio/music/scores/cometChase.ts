import { backing, counter, drum, type Score, tune } from '../score'

const DASH = 'E5:2 r B4 E5 r F#5 G5 E5'
const THEME = `${DASH} | B5:6 G5 E5:4 | E5:2 r C5 E5 r F#5 G5 E5 | A5:6 F#5 D5:4 |
  ${DASH} | B5:6 D6 B5:4 | C6:2 B5 A5 E5 A5 G5 E5 C5 | B4:2 D#5 F#5 A5 B5:4! r`
const THEME_CHORDS = 'Em | Em | C | D | Em | G | Am | B7'
const PURSUER = `E4:16 | E4:2 r B3 E4 r F#4 G4 E4 | G4:6 E4 C4:4 | D4:2 r A3 D4 r E4 F#4 D4 |
  G4:6 E4 B3:4 | G4:2 r D4 G4 r A4 B4 G4 | E4:6 C4 E4:4 | F#4:6 D#4 B3:4`
const OPEN_SKY = `G4:12 E4:4 | A4:12 F#4:4 | B4:6 F#4 D4:4 | G4:16 |
  E4:6 A4 C5:4 | A4:12 D4:4 | G4:6 B4 D5:4 | B4:16`
const GALLOP = [
  backing('cellos', 'b:2! b o b! b o b! o', { hold: 0.7 }),
  backing('basses', 'b:6 b b:4', { hold: 0.6 }),
  drum('snare', 'x:2! x x x! x x x! x:1 x', { louder: -10 }),
]
const STABS = backing('trombones', 'c:6! c c:4', { hold: 0.4 })

/** E minor, counted 3 + 3 + 2: the horns chase the violins' theme one bar behind. */
export const COMET_CHASE: Score = {
  quartersPerMinute: 168,
  metre: [8, 8],
  sections: [
    {
      chords: 'Em | Em | F/E | B7',
      level: [84, 94],
      parts: [
        tune('trumpet', 'B4:2 r:4 B4:2 r:4 E5:4 | R1 | C5:2 r:4 C5:2 r:4 F5:4 | F#5:12 r:4'),
        backing('timpani', 'b:6! b b:4'),
        drum('cymbals', 'x:16 | R3'),
        STABS,
        ...GALLOP,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [82, 88],
      parts: [
        tune('violins', THEME),
        tune('xylophone', THEME, { louder: -20 }),
        backing('pizzicato', 'c:6 c c:4'),
        ...GALLOP,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [88, 96],
      parts: [
        tune('violins', THEME),
        tune('flute', THEME, { hold: 0.8, louder: -8 }),
        counter('horns', PURSUER, { louder: 8 }),
        backing('pizzicato', 'c:6 c c:4'),
        drum('bassDrum', 'x:6 x x:4'),
        ...GALLOP,
      ],
    },
    {
      chords: 'C | D/C | Bm | Em | Am | D | G | B7',
      level: [84, 96],
      parts: [
        tune('horns', OPEN_SKY),
        tune('violins', OPEN_SKY, { octave: 1, louder: -10 }),
        backing('flute', '1:2 2 3 4 3 2 4 3'),
        backing('violas', 'c:16'),
        backing('basses', 'b:16'),
        drum('tambourine', 'x:6 x x:4'),
        drum('cymbals', 'x:16 | R7'),
      ],
    },
    {
      chords: 'Am | Am | Bb | Bb | Cm | Cm | B | B7',
      level: [58, 96],
      parts: [
        tune(
          'clarinet',
          `A4:2 r E4 A4 r B4 C5 A4 | R1 | Bb4:2 r F4 Bb4 r C5 D5 Bb4 | R1 |
        C5:2 r G4 C5 r D5 Eb5 C5 | R1 | D#5:2 r B4 D#5 r E5 F#5 D#5 | A5:16`
        ),
        tune(
          'bassoon',
          `R1 | E3:6 C3 A2:4 | R1 | F3:6 D3 Bb2:4 |
        R1 | G3:6 Eb3 C3:4 | B2:6 D#3 F#3:4 | B3:16`,
          { hold: 0.7 }
        ),
        backing('tremolo', 'c:16'),
        backing('basses', 'b:2 r:4 b:2 r:4 b:2 r'),
        backing('timpani', 'R7 | b:2 b b b b:1 b b b b b b! b!'),
        drum('highBlock', 'x:2! x x x! x x x! x', { louder: -14 }),
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [98, 106],
      parts: [
        tune('violins', THEME),
        tune('trumpet', THEME, { octave: -1, hold: 0.85 }),
        tune('xylophone', THEME, { louder: -20 }),
        counter('horns', PURSUER, { louder: 8 }),
        backing('timpani', 'b:6! b f:4'),
        drum('cymbals', 'x:16! | R3'),
        STABS,
        ...GALLOP,
      ],
    },
    {
      chords: 'C | Am | F | B7',
      level: [100, 92],
      parts: [
        tune(
          'violins',
          `G5:2 E5 C5 G5 E5 C5 G5 C6 | A5:2 E5 C5 A5 E5 C5 A5 C6 |
        A5:2 F5 C5 A5 F5 C5 A5 C6 | B5:2 A5 G5 F#5 E5 D#5 C5 B4`
        ),
        counter('horns', 'E4:16 | E4 | F4 | F#4'),
        ...GALLOP,
      ],
    },
  ],
}
