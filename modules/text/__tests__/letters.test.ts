import { countLetters, limitLetters } from '../letters'

describe.each([
  ['a Latin letter', 'a'],
  ['a Cyrillic letter typed in two parts', 'и\u0306'],
  ['an emoji with a skin tone', '👋🏽'],
  ['a family', '👨‍👩‍👧‍👦'],
  ['a flag', '🇫🇷'],
])('%s', (_, letter) => {
  it('counts as one, and is never split', () => {
    expect(countLetters(letter.repeat(3))).toBe(3)
    expect(limitLetters(letter.repeat(41), 40)).toBe(letter.repeat(40))
    expect(limitLetters(letter.repeat(40), 40)).toBe(letter.repeat(40))
  })
})
