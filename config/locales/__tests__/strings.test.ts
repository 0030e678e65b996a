import 'intl-pluralrules'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { LOCALES } from '@config/types/locale'
import { STRINGS } from '..'

const ROOT = path.join(__dirname, '../../..')
const FOLDERS = ['app', 'components', 'config', 'context', 'hooks', 'modules', 'services', 'state']
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`)
  )

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join()

function faultsOf(locale, strings, english) {
  const forms = new Intl.PluralRules(locale).resolvedOptions().pluralCategories
  const wanted = new Map(
    entriesOf(english).flatMap(([key, text]) =>
      forms.map((form) => [key.replace(PLURAL_SUFFIX, `_${form}`), text])
    )
  )
  const given = new Map(entriesOf(strings))
  return [...new Set([...wanted.keys(), ...given.keys()])].flatMap((key) => {
    if (!given.has(key)) return `missing: ${key}`
    if (!wanted.has(key)) return `extra: ${key}`
    if (!given.get(key).trim()) return `empty: ${key}`
    const agrees = placeholdersOf(given.get(key)) === placeholdersOf(wanted.get(key))
    return agrees ? [] : `placeholders: ${key}`
  })
}

describe('the translations', () => {
  it.each(LOCALES)('are complete in %s', (locale) => {
    expect(faultsOf(locale, STRINGS[locale], STRINGS.en)).toEqual([])
  })

  const english = { home: { hi: 'Hi, {{name}}', day_one: 'day', day_other: 'days' } }
  const spanish = { hi: 'Hola, {{name}}', day_one: 'día', day_many: 'de días', day_other: 'días' }
  const without = (key) =>
    Object.fromEntries(Object.entries(spanish).filter(([name]) => name !== key))

  it.each([
    ['missing: home.hi', without('hi')],
    ['missing: home.day_many', without('day_many')],
    ['extra: home.bye', { ...spanish, bye: 'Adiós' }],
    ['extra: home.day_few', { ...spanish, day_few: 'días' }],
    ['empty: home.day_one', { ...spanish, day_one: ' ' }],
    ['placeholders: home.hi', { ...spanish, hi: 'Hola, {{nombre}}' }],
    ['placeholders: home.day_one', { ...spanish, day_one: '{{count}} día' }],
  ])('are checked for "%s"', (fault, home) => {
    expect(faultsOf('es', { home }, english)).toEqual([fault])
  })
})

describe('the keys written out in the source', () => {
  const known = new Set(entriesOf(STRINGS.en).map(([key]) => key.replace(PLURAL_SUFFIX, '')))
  // One quoted key, or a choice between two.
  const USE = /(?:\bt\(|\bkey:)(?:[^(),?]*\?)?\s*'(\w+\.[\w.-]+)'(?:\s*:\s*'(\w+\.[\w.-]+)')?/g
  const keysIn = (source) =>
    [...source.matchAll(USE)].flatMap((use) => use.slice(1).filter(Boolean))
  const isUnknown = (key) => !known.has(key)

  it('all have an English string', () => {
    const keys = FOLDERS.flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true })
        .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
        .flatMap((file) => keysIn(readFileSync(path.join(ROOT, folder, file), 'utf8')))
    )
    expect(keys).toContain('home.newScene')
    expect(keys.filter(isUnknown)).toEqual([])
  })

  it('are found in calls, choices and notices', () => {
    const source = `
      t('common.back'); t('home.sceneCount', { count }); import('not.text')
      t('no.call'); t(isOn ? 'no.first' : 'no.second'); noticeShown({ key: 'no.notice' })`
    expect(keysIn(source).filter(isUnknown)).toEqual([
      'no.call',
      'no.first',
      'no.second',
      'no.notice',
    ])
  })
})
