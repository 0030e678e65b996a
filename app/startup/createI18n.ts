// Hermes has no Intl.PluralRules, and i18next would get Russian counts wrong without a word.
import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import { STRINGS } from '@config/locales'
import type { Locale } from '@config/types/locale'
import { selectSettings } from '@state/selectors'
import type { AppStore } from '@state/store'

/** Translations that follow the language in Settings, and are in `firstLocale` until those are read. */
export function createI18n(store: AppStore, firstLocale: Locale): i18n {
  const locale = (): string => selectSettings(store.getState()).locale
  const instance = createInstance()
  void instance.init({
    lng: firstLocale,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(STRINGS).map(([language, translation]) => [language, { translation }])
    ),
    // React draws every string as text, so escaping would only show entities.
    interpolation: { escapeValue: false },
  })
  store.subscribe(() => {
    if (instance.language !== locale()) void instance.changeLanguage(locale())
  })
  return instance
}
