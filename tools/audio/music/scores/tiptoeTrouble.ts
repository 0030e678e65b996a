import { backing, counter, drum, type Score, tune } from '../score'

const THEME = `F3:2 r A3 r | C4:1 B3 C4:2 A3 r | Bb3:2 r G3 r | E3:1 F3 G3:2 C3 r |
  F3:2 r A3 r | C#4:1 D4 E4:2 A3 r | D4:2 A3 F3 D3 | B3:2 G3 C4 r |
  F3:2 r A3 r | Eb4:1 D4 Eb4:2 C4 r | D4:2 r F4 r | Db4:8! |
  C4:2 A3:1 G#3 A3:2 F3 | Ab3:2 F3:1 E3 F3:2 Db3 | D3:2 G3 E3 C3 | F3:2 r F3! r`
const THEME_CHORDS = `F | F | Gm | C7 | F | A7 | Dm | G7 C7 |
  F | F7 | Bb | Bbm | F/C | Db7 | G7 C7 | F`
const SCAMPER = `D5:1 E5 F5 G5 A5:2 F5 | G5:2 E5 C#5 A4 | D5:1 E5 F5 G5 A5:2 D6 | C6:2 A5 F#5:4 |
  G5:1 A5 Bb5 A5 G5:2 D5 | F5:1 G5 A5 G5 F5:2 D5 | E5:2 G#5 B5 D6 | C#6:2 A5 A4 r`
const SCAMPER_CHORDS = 'Dm | A7 | Dm | D7 | Gm | Dm | E7 | A7'
const TIPTOE = [backing('pluckedBass', 'b:4 f'), backing('pizzicato', 'r:2 c r c')]
const CLOCK = [drum('highBlock', 'r:2 x:6'), drum('lowBlock', 'r:6 x:2')]

/** F major: a bassoon sneaks in, is chased through D minor, freezes, and gets away with it. */
export const TIPTOE_TROUBLE: Score = {
  quartersPerMinute: 104,
  metre: [2, 4],
  sections: [
    {
      chords: 'F | Db7 C7',
      level: [76, 72],
      parts: [
        tune('xylophone', 'r:4 B5:1 C6 r:2 | Ab5:2 r G5 r', { louder: 30 }),
        ...TIPTOE,
        ...CLOCK,
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [72, 78],
      parts: [
        tune('bassoon', THEME, { hold: 0.65, louder: 22 }),
        counter('flute', 'R3 | r:6 B5:1 C6 | R3 | r:6 E6:1 G6 | R3 | r:4 F6:1 Db6 Bb5 F5 | R4', {
          hold: 0.7,
        }),
        drum('triangle', 'R7 | r:4 x'),
        ...TIPTOE,
      ],
    },
    {
      chords: SCAMPER_CHORDS,
      level: [76, 84],
      parts: [
        tune('clarinet', SCAMPER, { hold: 0.75 }),
        counter('bassoon', 'D3:4 F3 | E3 G3 | F3 A3 | F#3 D3 | Bb3 G3 | A3 F3 | G#3 E3 | A3 A2', {
          hold: 0.6,
        }),
        ...TIPTOE,
        ...CLOCK,
      ],
    },
    {
      chords: SCAMPER_CHORDS,
      level: [86, 98],
      parts: [
        tune('xylophone', SCAMPER),
        tune('flute', SCAMPER, { hold: 0.75 }),
        counter(
          'mutedTrumpet',
          'A4:6 F4:2 | E4:6 G4:2 | F4:8 | F#4:4 A4 | Bb4:8 | A4 | G#4 | G4:4 r'
        ),
        backing('tuba', 'b:4 f', { hold: 0.45 }),
        drum('snare', 'r:2 x:1 x r:2 x'),
        ...TIPTOE,
      ],
    },
    {
      chords: 'Bbm | Bdim | C7 | C7',
      level: [70, 60],
      slowing: 0.3,
      parts: [
        tune('mutedTrumpet', 'Db5:2! r:6 | D5:2! r:6 | E5:2! r:6 | R1'),
        tune('bassoon', 'r:6 F3:2 | r:6 F3:2 | R1 | C3:2 D3 Eb3 E3', { hold: 0.6 }),
        backing('tremolo', 'c:8 | c | c | r'),
        backing('pluckedBass', 'b:8!'),
        drum('triangle', 'R2 | r:4 x | R1'),
      ],
    },
    {
      chords: THEME_CHORDS,
      level: [82, 92],
      parts: [
        tune('mutedTrumpet', THEME, { octave: 1, hold: 0.7 }),
        tune('clarinet', THEME, { octave: 1, hold: 0.65, louder: -8 }),
        tune('glockenspiel', THEME, { octave: 2, louder: -35 }),
        counter(
          'cellos',
          `A3:4 C4 | F4:8 | D4:4 Bb3 | C4:4 Bb3 | A3:8 | G3:4 C#4 | D4:8 | F4:4 E4 |
        F4:4 C4 | A3:8 | Bb3:4 D4 | F4:8 | F4:4 C4 | B3:8 | B3:4 Bb3 | A3:2 r:6`,
          { louder: -14 }
        ),
        backing('tuba', 'b:2 r:6'),
        ...TIPTOE,
        ...CLOCK,
      ],
    },
  ],
}
