import { createI18n } from '@app/startup/createI18n'
import { LOCALES } from '@config/types/locale'
import { settingsChanged } from '@state/slices/settingsSlice'
import { createStore } from '@state/store'
import { createMemoryServices } from '@test/stand-ins/memoryServices'

function translatorFor(locale) {
  const store = createStore(createMemoryServices())
  const i18n = createI18n(store)
  store.dispatch(settingsChanged({ locale }))
  return i18n.t
}

it.each([
  ['ru', 1, '1 сцена'],
  ['ru', 2, '2 сцены'],
  ['ru', 5, '5 сцен'],
  ['ru', 11, '11 сцен'],
  ['ru', 21, '21 сцена'],
  ['es', 0, '0 escenas'],
  ['de', 2, '2 Szenen'],
  ['fr', 0, '0 scène'],
])('counts scenes in %s: %d is "%s"', (locale, count, text) => {
  expect(translatorFor(locale)('home.sceneCount', { count })).toBe(text)
})

describe.each(LOCALES)('in %s', (locale) => {
  it.each(['{{x}}', '{{title}}', '{{length}}', '$t(common.back)', '$&', '$$', '<b>'])(
    'the title %s comes out as typed',
    (title) => {
      const t = translatorFor(locale)
      const [before, after] = t('home.movie', { title: 'TITLE', length: '0:12' }).split('TITLE')
      expect(t('home.movie', { title, length: '0:12' })).toBe(before + title + after)
    }
  )
})
