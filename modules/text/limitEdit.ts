import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { limitLetters } from './letters'

/** Stops an edit at the limit by shortening what it adds, so typing mid-text never eats the end. */
export function limitEdit(before: string, after: string, limit: number): string {
  if (limitLetters(after, limit) === after) return after
  const letters = [...splitGraphemes(before)]
  let head = ''
  let first = 0
  while (first < letters.length && after.startsWith(head + letters[first])) head += letters[first++]
  let tail = ''
  let last = letters.length
  while (last > first && after.endsWith(letters[last - 1] + tail)) tail = letters[--last] + tail
  const room = Math.max(0, limit - (letters.length - last))
  return limitLetters(after.slice(0, after.length - tail.length), room) + tail
}
