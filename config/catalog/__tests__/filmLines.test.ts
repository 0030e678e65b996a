import { filmLineAudio } from '../filmLines'

describe('filmLineAudio', () => {
  it.each([
    ['en', 'en'],
    ['ru', 'ru'],
    ['es', 'en'],
    ['de', 'en'],
    ['fr', 'en'],
  ])('plays the %s interface the %s recording', (locale, voiced) => {
    expect(filmLineAudio('tavi-1', locale).audioPath).toBe(`lines/${voiced}/tavi-1.m4a`)
  })
})
