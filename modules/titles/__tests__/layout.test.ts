import fc from 'fast-check'
import { MOVIE_SIZE } from '@config/movieFormat'
import { layOutCaption } from '../caption'
import { textWidth } from '../lettering'
import { layOutRoll, ROLL_WIDTH } from '../roll'

const crawlOf = (fields) =>
  layOutRoll(
    {
      crawl: { enabled: true, episode: '', heading: '', body: '', ...fields },
      credits: [],
      creditsEnabled: false,
    },
    'crawl'
  )
const texts = ({ lines }) => lines.map(({ text }) => text)
const inked = (text) => text.replace(/\s/g, '')
const FAMILY = '👨‍👩‍👧‍👦'
const EM = { font: 'label', size: 1000 }

test.each([
  ['Cyrillic', 'Королева Морва похитила ярчайшую звезду. '.repeat(14)],
  ['emoji', FAMILY.repeat(200)],
  ['accents', 'Déjà vu, Señor Größe! '.normalize('NFD').repeat(20)],
  ['one long word', 'W'.repeat(600)],
  ['markup', '<b>{{x}}</b> $t(x) </script> &amp;'],
])('a crawl of %s keeps every letter, inside the picture', (_name, body) => {
  const roll = crawlOf({ body })
  expect(inked(texts(roll).join(''))).toBe(inked(body))
  for (const { text, lettering } of roll.lines)
    expect(textWidth(text, lettering)).toBeLessThanOrEqual(ROLL_WIDTH)
})

test('an emoji is never split between lines', () => {
  for (const text of texts(crawlOf({ body: FAMILY.repeat(50) })))
    expect(text.replaceAll(FAMILY, '')).toBe('')
})

test('an unknown letter is 1.3 em wide, and an accent is as wide however it was typed', () => {
  expect(textWidth('龍', EM)).toBe(1300)
  expect(textWidth('e\u0301', EM)).toBe(textWidth('\u00e9', EM))
  expect(textWidth('я', EM)).toBeLessThan(700)
})

test('CRLF and runs of blank lines lay out as clean text does', () => {
  const clean = crawlOf({ body: 'One\nTwo\n\nThree' })
  expect(
    crawlOf({ body: `\r\n\r\n One \r\nTwo${'\r\n \t'.repeat(90)}Three\r\n\r\n` }).lines
  ).toEqual(clean.lines)
  const [one, two, three] = clean.lines.map(({ top }) => top)
  expect(three - two).toBeGreaterThan(two - one)
})

test('a heading that needs two lines shares its words between them', () => {
  expect(texts(crawlOf({ heading: 'The Return of the Star' }))).toEqual([
    'The Return',
    'of the Star',
  ])
})

test('the last line of the longest crawl comes well into the picture', () => {
  const { lines, travel } = crawlOf({ heading: 'W'.repeat(40), body: 'W'.repeat(600) })
  expect(travel.to - lines.at(-1).top).toBeGreaterThan(MOVIE_SIZE.height)
})

test('credits leave out blank rows and blank halves', () => {
  const credits = [
    { role: 'Director', name: 'Comet' },
    { role: ' ', name: '' },
    { role: '', name: 'Дедушка' },
  ]
  expect(texts(layOutRoll({ credits, creditsEnabled: true }, 'credits'))).toEqual([
    'Director',
    'Comet',
    'Дедушка',
  ])
})

test('any caption lies inside the picture, and a blank one shows nothing', () => {
  expect(layOutCaption(' \r\n')).toBeNull()
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 79, size: 'max' }), (text) => {
      const { plate } = layOutCaption(`a${text}`)
      expect(Math.min(plate.left, plate.top)).toBeGreaterThan(0)
    }),
    { seed: 1 }
  )
})
