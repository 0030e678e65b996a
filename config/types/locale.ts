export const LOCALES = ['en', 'ru', 'es', 'de', 'fr'] as const
export type Locale = (typeof LOCALES)[number]

/** Languages with their own film-line audio. The others show their text over the English audio. */
export const VOICED_LOCALES = ['en', 'ru'] as const
export type VoicedLocale = (typeof VOICED_LOCALES)[number]
