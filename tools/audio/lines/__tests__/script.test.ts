import { FILM_LINES } from '@config/catalog/filmLines'
import { toSentences } from '../script'
import { VOICES } from '../voices'

describe('toSentences', () => {
  it.each([
    ['en', 'Hello! Am I late?', [false, true]],
    ['en', 'And who will stop me? You?', [false, true]],
    ['ru', 'Уже утро? А где очки?', [true, false]],
  ])('raises only the yes-or-no questions of the %s "%s"', (locale, line, rising) => {
    expect(toSentences(line, locale).map(({ rise }) => rise > 0)).toEqual(rising)
  })

  it('marks stresses, and drops the dashes that silence the Russian voice', () => {
    expect(toSentences('Холодно — бегу!', 'ru')[0].text).toBe('х+олодно, бег+у!')
  })
})

it('gives every speaking character a voice', () => {
  const speakers = new Set(FILM_LINES.all.map((line) => line.modelId))
  expect(new Set(Object.keys(VOICES))).toEqual(speakers)
})
