import { parseMidi } from 'midi-file'
import { TRACKS } from '@config/catalog/tracks'
import { ORCHESTRA } from '../orchestra'
import { performScore } from '../performScore'
import { SCORES } from '../scores'
import { toMidi } from '../toMidi'

const soundingMs = (notes) => notes.reduce((sum, note) => sum + note.endMs - note.startMs, 0)

describe.each(TRACKS.all)('the score of $id', (track) => {
  const { notes, durationMs } = performScore(SCORES[track.id])

  it('is as long as the baked track', () => {
    expect(durationMs).toBe(track.durationMs)
  })

  it('keeps every instrument in its range', () => {
    const unplayable = notes.filter(({ instrument, pitch }) => {
      const [lowest, highest] = ORCHESTRA[instrument].range
      return pitch < lowest || pitch > highest
    })
    expect(unplayable).toEqual([])
  })

  it.each(['tune', 'counter'])('rests its %s on the harmony', (role) => {
    const melody = notes.filter((note) => note.role === role)
    const consonant = melody.filter(({ chord, pitch }) => chord.tones.includes(pitch % 12))
    expect(soundingMs(consonant) / soundingMs(melody)).toBeGreaterThan(0.85)
  })

  it('releases every key before striking it again', () => {
    const events = parseMidi(toMidi({ notes, durationMs })).tracks.flat()
    const held = new Set()
    let struck = 0
    for (const { type, channel, noteNumber } of events) {
      const key = `${channel}:${noteNumber}`
      if (type === 'noteOff') held.delete(key)
      if (type === 'noteOn' && !held.has(key)) {
        held.add(key)
        struck++
      }
    }
    expect({ struck, held: held.size }).toEqual({ struck: notes.length, held: 0 })
  })
})

it('gives every track its own metre and tempo', () => {
  const scores = Object.values(SCORES)
  expect(new Set(scores.map((score) => score.metre.join())).size).toBe(TRACKS.all.length)
  expect(new Set(scores.map((score) => score.quartersPerMinute)).size).toBe(TRACKS.all.length)
})
