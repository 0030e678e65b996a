import { type MidiEvent, writeMidi } from 'midi-file'
import { type InstrumentName, ORCHESTRA } from './orchestra'
import type { PlayedNote, Rendition } from './performScore'

type TimedEvent = [ms: number, event: MidiEvent]

const CONTROL = { bank: 0, volume: 7, pan: 10, expression: 11, reverb: 91 }
const DRUM_CHANNEL = 9
const PITCHED_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 15]
/** At MIDI's default tempo, this makes a tick one millisecond. */
const TICKS_PER_BEAT = 500
const TAIL_MS = 6000
const REVERB_SEND = 80
const LONG_NOTE_MS = 700
const RESTING_EXPRESSION = 112
const SWELL_STEPS = 24

function control(ms: number, channel: number, controllerType: number, value: number): TimedEvent {
  return [
    ms,
    { deltaTime: 0, type: 'controller', channel, controllerType, value: Math.round(value) },
  ]
}

/** A long note grows and eases again, as a player's would. */
function swell({ startMs, endMs }: PlayedNote, channel: number): TimedEvent[] {
  return Array.from({ length: SWELL_STEPS + 1 }, (_, step) => {
    const share = step / SWELL_STEPS
    const value = RESTING_EXPRESSION + (127 - RESTING_EXPRESSION) * Math.sin(Math.PI * share)
    return control(startMs + share * (endMs - startMs), channel, CONTROL.expression, value)
  })
}

function eventsFor(name: InstrumentName, notes: PlayedNote[], channel: number): TimedEvent[] {
  const { preset, pan, trimDb, swells } = ORCHESTRA[name]
  return [
    control(0, channel, CONTROL.bank, preset[0]),
    [0, { deltaTime: 0, type: 'programChange', channel, programNumber: preset[1] }],
    control(0, channel, CONTROL.volume, 127 * 10 ** (trimDb / 40)),
    control(0, channel, CONTROL.pan, 64 + 63 * pan),
    control(0, channel, CONTROL.expression, RESTING_EXPRESSION),
    control(0, channel, CONTROL.reverb, REVERB_SEND),
    ...notes.flatMap((note): TimedEvent[] => {
      const key = { deltaTime: 0, channel, noteNumber: note.pitch, velocity: note.velocity }
      // A ringing note has to end before its key is struck again, or it would cut that one short.
      const repeats = notes.filter(
        (next) => next.pitch === note.pitch && next.startMs > note.startMs
      )
      const endMs = Math.min(note.endMs, ...repeats.map((next) => next.startMs - 0.001))
      return [
        [note.startMs, { ...key, type: 'noteOn' }],
        [endMs, { ...key, type: 'noteOff' }],
        ...(swells && endMs - note.startMs > LONG_NOTE_MS ? swell(note, channel) : []),
      ]
    }),
  ]
}

function toTrack(events: TimedEvent[], endMs: number): MidiEvent[] {
  const ending: TimedEvent = [endMs, { deltaTime: 0, type: 'endOfTrack', meta: true }]
  return [...events, ending]
    .sort(([early], [late]) => early - late)
    .map(([ms, event], n, all) => ({
      ...event,
      deltaTime: Math.round(ms) - Math.round(all[n - 1]?.[0] ?? 0),
    }))
}

export function toMidi({ notes, durationMs }: Rendition): Uint8Array {
  const freeChannels = [...PITCHED_CHANNELS]
  const tracks = [...new Set(notes.map((note) => note.instrument))].map((name) => {
    const channel = name === 'percussion' ? DRUM_CHANNEL : freeChannels.shift()
    if (channel === undefined) throw new Error(`No MIDI channel is left for the ${name}`)
    const own = notes.filter((note) => note.instrument === name)
    return toTrack(eventsFor(name, own, channel), durationMs + TAIL_MS)
  })
  const header = { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT } as const
  return Uint8Array.from(writeMidi({ header, tracks }))
}
