import { sequelTitle, tidyTitle } from '../sceneTitle'

it.each([
  ['\u00a0 Дуэль\t', 'Дуэль'],
  ['One\r\nTwo\r\n', 'One Two'],
  [' \u200b\u3164 ', ''],
  ['<b>{{x}} $t(x)', '<b>{{x}} $t(x)'],
  [`   ${'🚀'.repeat(41)}`, '🚀'.repeat(40)],
])('tidies %j', (typed, title) => {
  expect(tidyTitle(typed)).toBe(title)
})

it.each([
  ['The Duel', [], 'The Duel 2'],
  ['The Duel', ['The Duel 2'], 'The Duel 3'],
  ['The Duel 9', [], 'The Duel 10'],
  ['Year 3000', [], 'Year 3000 2'],
  ['🚀'.repeat(40), [], `${'🚀'.repeat(38)} 2`],
])('names a copy of %j beside %j', (title, others, sequel) => {
  expect(sequelTitle(title, others)).toBe(sequel)
})
