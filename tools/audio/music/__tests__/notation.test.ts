import { chordAt, pitchesOf, readChords } from '../harmony'
import { readNotation } from '../notation'

describe('readNotation', () => {
  it('reads carried lengths, rests, accents, ties and silent bars', () => {
    expect(readNotation('G4:2 r A4:4! | ~ B4 | R2', 8)).toEqual({
      length: 32,
      notes: [
        { symbol: 'G4', start: 0, length: 2, isAccented: false },
        { symbol: 'A4', start: 4, length: 8, isAccented: true },
        { symbol: 'B4', start: 12, length: 4, isAccented: false },
      ],
    })
  })

  it("names a bar that doesn't add up", () => {
    expect(() => readNotation('C4:8 | D4:4 E4:2', 8)).toThrow('"D4:4 E4:2" has 6 sixteenths, not 8')
  })
})

describe('harmony', () => {
  const { chords } = readChords('C Fm/Ab | G7', 16)

  it.each([
    ['Bb3', 0, [58]],
    ['c', 0, [48, 52, 55]],
    ['c', 8, [48, 53, 56]],
    ['c', 16, [50, 53, 55, 59]],
    ['b', 8, [56]],
    ['o', 8, [68]],
    ['f', 0, [55]],
    ['f', 8, [53]],
    ['5', 7, [64]],
  ])('plays %s at sixteenth %d as %j', (symbol, position, pitches) => {
    expect(pitchesOf(symbol, chordAt(chords, position), 48)).toEqual(pitches)
  })

  it('refuses an unknown chord or pitch', () => {
    expect(() => readChords('C | Cwow', 16)).toThrow('"Cwow" is not a chord')
    expect(() => pitchesOf('H4', chords[0], 48)).toThrow('"H4" is neither')
  })
})
