import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `F#5:6 D5:2 E5 C#5 | D5:4 B4:2 F#5:6 | G5:3 F#5:1 E5:2 B4:4 E5:2 | C#5:10 r:2 |
  D5:3 E5:1 F#5:2 A5:4 F#5:2 | B5:6 G5:2 F#5 D5 | E5:4 G5:2 C#5:4 A#4:2 | B4:10 r:2`
const THEME_CHORDS = 'Bm | Gmaj7 | Em | F#sus F# | Bm D/A | G | Em F#7 | Bm'
const COMFORT = `D4:6 B3 | B3:6 D4:2 C#4 B3 | B3:6 G3 | B3:6 A#3 |
  B3:6 D4:4 A3:2 | G3:2 B3 D4:8 | G3:6 F#3:4 E3:2 | D3:12`
const SNOWFALL = backing('harp', '1:2 3 4 5 4 3', { hold: 2.5 })
const GROUND = backing('basses', 'b:12 | b | b | b | b:6 b | b:12 | b:6 b | b:12')

/** B minor: a slow cradle song for the oboe, which the strings lift towards D major. */
export const FROZEN_STARS: Score = {
  quartersPerMinute: 69,
  metre: [6, 8],
  sections: [
    {
      chords: 'Bm | Em/B',
      level: [58, 60],
      parts: [
        tune('celesta', 'F#6:6 D6:2 E6 C#6 | B5:4 G5:2 E6:6', { hold: 1.5, louder: 50 }),
        backing('cellos', 'b:12'),
        SNOWFALL,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [62, 68],
      slowing: 0.12,
      parts: [
        tune('oboe', THEME),
        backing('violas', 'c:12 | c | c | c:6 c | c c | c:12 | c:6 c | c:12', { louder: -8 }),
        GROUND,
        SNOWFALL,
      ],
    },
    {
      chords: 'G | A/G | F#m | Bm | Em | C | G/B | F#sus F#',
      level: [62, 90],
      slowing: 0.2,
      parts: [
        tune(
          'violins',
          `B4:4 D5:2 G5:6 | E5:4 C#5:2 A5:6 | A5:4 F#5:2 C#5:4 E5:2 | D5:12 |
        E5:4 G5:2 B5:6 | C6:6 G5:2 A5 C6 | D6:6 B5:4 G5:2 | F#5:12`,
          { hold: 1.03 }
        ),
        counter(
          'horns',
          `D4:12 | E4 | C#4 | B3:4 D4:2 F#4:6 |
        G4:12 | E4 | G4:6 D4 | B3:6 A#3`
        ),
        backing('violas', 'c:6 c'),
        backing('cellos', 'b:12'),
        backing('basses', 'b:12'),
        backing('timpani', 'R7 | b:4 b:1 b b:0.5 b b b b b b b b b b b', { louder: -24 }),
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [86, 62],
      slowing: 0.2,
      parts: [
        tune('violins', THEME, { hold: 1.03 }),
        tune('flute', THEME, { louder: -22 }),
        counter('cellos', COMFORT),
        backing('choir', 'c:6 c'),
        drum('bassDrum', 'x:12 | R3'),
        GROUND,
        SNOWFALL,
      ],
    },
    {
      chords: 'Gmaj7 | F#sus F#',
      level: [58, 52],
      slowing: 0.15,
      parts: [
        tune('clarinet', 'D4:4 B3:2 F#4:6 | C#4:12'),
        backing('cellos', 'b:12'),
        drum('triangle', 'x:12 | R1'),
        SNOWFALL,
      ],
    },
  ],
}
