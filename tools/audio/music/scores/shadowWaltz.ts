import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `C4:6 D4:2 Eb4:4 | G4:4 F#4:2 G4:6 | Ab4:6 F4:2 Db4:4 | B3:8 G3:4 |
  C4:6 D4:2 Eb4:4 | G4:4 B4:2 C5:6 | C5:6 Ab4:2 F4:4 | G4:12 |
  Eb5:6 C5:2 Ab4:4 | C5:4 B4:2 C5:6 | Db5:6 Ab4:2 F4:4 | Ab4:4 G4:2 F4:6 |
  Eb4:4 G4 C5 | B4:6 F4:2 D4:4 | C4:12 | ~:4 r:8`
const THEME_CHORDS = `Cm | Cm/G | Db/F | G7 | Cm | Cm/Eb | Fm | G |
  Ab | Fm | Db | Ddim | Cm/G | G7 | Cm | Cm`
const TRAIN = `G4:12 | Eb4 | F4 | ~:4 Eb4 D4 | Eb4:12 | ~:8 G4:4 | Ab4:12 | D4:4 B3 D4 |
  C4:8 Eb4:4 | F4:8 Ab4:4 | F4:12 | D4 | C4:8 Eb4:4 | D4:8 B3:4 | Eb4:4 G4 F#4:2 G4 | C5:4 r:8`
const MIRROR = `C5:8 Eb5:4 | E5:8 C5:4 | F5:4 Ab5 F5 | E5:12 |
  Eb5:4 C5 Ab4 | A4:4 C5 Eb5 | Db5:6 C5:2 Bb4:4 | G4:8 Bb4:4`
const TEMPER = `C5:8 Eb5:4 | E5:8 G5:4 | Ab5:4 C6 Ab5 | F5:12 |
  G5:4 Eb5 C5 | F#5:4 A5 C6 | B5:12 | G5:2 F5 Eb5 D5 C5 B4`
const SWAY = [backing('pluckedBass', 'b:8! r:4'), backing('pizzicato', 'r:4 c c')]
const SWEEP = [backing('basses', 'b:6! r'), backing('violas', 'r:4 c c', { hold: 0.6 })]

/** C minor: a queen's slinking waltz, with a music-box glance in the mirror in A flat. */
export const SHADOW_WALTZ: Score = {
  quartersPerMinute: 138,
  metre: [3, 4],
  sections: [
    {
      chords: 'Cm | Db/C | Cm | G7',
      level: [96, 74],
      parts: [
        tune('trombones', 'G3:12 | Ab3 | G3:4 F#3:2 G3:6 | G2:8 r:4'),
        drum('cymbals', 'x:12 | R3'),
        backing('timpani', 'b:12!'),
        ...SWEEP,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [74, 84],
      parts: [
        tune('cellos', THEME, { octave: -1 }),
        tune('clarinet', THEME, { louder: -14 }),
        counter(
          'celesta',
          `R3 | r:4 G5:2 B5 D6 F6 | R3 | r:2 G6 D6 B5 G5 D5 |
        R6 | r:4 G5:2 C6 Eb6 F#6 | G6:12`
        ),
        drum('bassDrum', 'x:12 | R1'),
        ...SWAY,
      ],
    },
    {
      chords: 'Ab | Abaug | Db | Dbm | Ab/Eb | F7 | Bbm | Eb7',
      level: [62, 68],
      parts: [
        tune('oboe', MIRROR),
        tune('celesta', MIRROR, { octave: 1, louder: -16 }),
        backing('harp', '1:2 2 3 4 3 2', { hold: 2 }),
        backing('pluckedBass', 'b:12'),
        drum('triangle', 'r:4 x:8 | R1'),
      ],
    },
    {
      chords: 'Ab | C7/G | Fm | Db | Cm/G | D7/A | G | G7',
      level: [68, 100],
      slowing: 0.25,
      parts: [
        tune('violins', TEMPER),
        counter('cellos', 'Ab3:12 | Bb3 | C4 | Db4:4 C4 Db4 | Eb4:12 | D4 | D4:4 B3 G3 | F3:12'),
        backing('horns', 'c:12'),
        backing('timpani', 'R6 | b:2 b b b b b | b:1 b b b b b b b b b b b'),
        ...SWEEP,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [96, 104],
      parts: [
        tune('violins', THEME, { octave: 1 }),
        tune('trombones', THEME, { octave: -1, louder: -6 }),
        counter('horns', TRAIN),
        backing('choir', 'c:12'),
        backing('timpani', 'b:12! | r:8 b:2 b'),
        drum('castanets', 'r:4 x:1 x x:2 x:4'),
        drum('cymbals', 'x:12! | R7'),
        ...SWEEP,
      ],
    },
    {
      chords: 'Ab | Db | G7 | G7',
      level: [72, 62],
      parts: [
        tune('clarinet', 'Eb4:4 D4:2 Eb4:6 | F4:4 E4:2 F4:6 | D4:6 B3:2 G3:4 | ~:12'),
        ...SWAY,
      ],
    },
  ],
}
