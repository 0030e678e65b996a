import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme'

/** Counts what a person sees as one character: an emoji family or an accented letter is one. */
export function countLetters(text: string): number {
  return countGraphemes(text)
}

/** Keeps the first `limit` letters, and never splits one. */
export function limitLetters(text: string, limit: number): string {
  if (text.length <= limit) return text
  let count = 0
  for (const { index } of graphemeSegments(text)) {
    if (count++ === limit) return text.slice(0, index)
  }
  return text
}
