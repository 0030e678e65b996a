import type { VoicedLocale } from '@config/types/locale'

export interface Sentence {
  text: string
  /** Semitones above the character's usual pitch. */
  lift: number
  /** Semitones that the pitch climbs at the end. */
  rise: number
}

/** Words that the Russian voice gets wrong. A plus goes before the stressed vowel. */
const RESPELLED: Record<string, string> = {
  бегу: 'бег+у',
  бутерброд: 'бутэрбр+од',
  весело: 'в+есело',
  встречайте: 'встреч+айте',
  держитесь: 'держ+итесь',
  идёт: 'ид+ёт',
  ночник: 'ночьн+ик',
  ой: '+ой',
  пришла: 'пришл+а',
  спешил: 'спеш+ил',
  фору: 'ф+ору',
  холодно: 'х+олодно',
}

/** A question with one of these words falls at the end. The others rise. */
const OPEN_QUESTION: Record<VoicedLocale, RegExp> = {
  en: /^(and )?(who|what|where|why|how)\b/i,
  ru: /^([аи] )?(кто|кого|что|где|куда|почему|зачем) /i,
}

/** The voices read every sentence as a statement, so each is spoken alone and given its tune. */
export function toSentences(line: string, locale: VoicedLocale): Sentence[] {
  return line
    .replaceAll('’', "'")
    .replace(/\s*[–—]/g, ',')
    .split(/(?<=[.!?])\s+/)
    .map((text) => ({
      text: text.replace(/[а-яё]+/gi, (word) => RESPELLED[word.toLowerCase()] ?? word),
      lift: text.endsWith('!') ? 1.2 : text.endsWith('?') ? 0.6 : -0.4,
      rise: text.endsWith('?') && !OPEN_QUESTION[locale].test(text) ? 5 : 0,
    }))
}
