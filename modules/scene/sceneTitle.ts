import { TEXT_LIMITS } from '@config/limits'
import { limitLetters } from '@modules/text/letters'

const NOTHING_TO_SEE = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164]*$/

/** One trimmed line within the limit. Empty if there is nothing to see in it. */
export function tidyTitle(typed: string): string {
  const line = typed.replace(/[\r\n\t]+/g, ' ').trim()
  return NOTHING_TO_SEE.test(line) ? '' : limitLetters(line, TEXT_LIMITS.title).trimEnd()
}

/** `stem` and the lowest number from `first` up that no title uses. A long stem is shortened. */
export function numberedTitle(stem: string, titles: readonly string[], first = 1): string {
  const taken = new Set(titles)
  for (let number = first; ; number++) {
    const ending = ` ${number}`
    const title = limitLetters(stem, TEXT_LIMITS.title - ending.length).trimEnd() + ending
    if (!taken.has(title)) return title
  }
}

/** A copy is named like a sequel: "The Duel" gives "The Duel 2", and that gives "The Duel 3". */
export function sequelTitle(title: string, titles: readonly string[]): string {
  const [, stem = title, number = 1] = /^(.+) (\d{1,3})$/.exec(title) ?? []
  return numberedTitle(stem, titles, Number(number) + 1)
}
