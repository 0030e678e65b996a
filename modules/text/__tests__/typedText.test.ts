import { limitEdit } from '../limitEdit'
import { movieFileName } from '../movieFileName'

test.each([
  ['under the limit', 'ab', 'abc', 'abc'],
  ['a long paste', '', 'abcdefg', 'abcd'],
  ['typing at the end of a full field', 'abcd', 'abcde', 'abcd'],
  ['typing in the middle of a full field', 'abcd', 'abXcd', 'abcd'],
  ['a paste in the middle', 'ad', 'aXYZd', 'aXYd'],
  ['a repeated letter', 'aaaa', 'aaaaa', 'aaaa'],
  ['emoji and accents', 'é', 'é👨‍👩‍👧🇫🇷👍🏽x', 'é👨‍👩‍👧🇫🇷👍🏽'],
])('a limit of four holds for %s', (_, before, after, kept) => {
  expect(limitEdit(before, after, 4)).toBe(kept)
})

test.each([
  ['Большая дуэль 🚀', 'Большая дуэль 🚀.mp4'],
  ['../a/b: <c>?', 'a b c.mp4'],
  ['???', 'Scenonaut.mp4'],
])('the movie of "%s" is shared as "%s"', (title, name) => {
  expect(movieFileName(title)).toBe(name)
})
