import { Platform } from 'react-native'
import { TRACKS } from '@config/catalog/tracks'
import { createEngine } from '@modules/performance/engine'
import { clipSource, MUSIC_GAIN, trackSource } from '@modules/sound/sources'
import { encodeWav } from '@modules/sound/wav'
import { createSpeaker } from '@services/device/speaker'
import { phone } from '@test/doubles/expoAudio'
import { speaking, voiceClip } from '@test/fixtures/clips'
import { tone } from '@test/fixtures/signals'
import { DUELLISTS, mark, takeOf } from '@test/fixtures/takes'
import { createMemoryFiles } from '@test/stand-ins/memoryFiles'
import { createLiveSound } from '../liveSound'
import { startPreview } from '../preview'
import { createSoundDesk } from '../soundDesk'

jest.mock('expo-audio', () => jest.requireActual('@test/doubles/expoAudio'))

const FRAME_MS = 20
const WAV = encodeWav({ samples: tone(300, 1, 24_000), sampleRate: 24_000 })
const CLIP = voiceClip('a')
const TALK = { placements: DUELLISTS, trackId: 'heroes-march', ...speaking(CLIP) }

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)
const music = () => phone.sounding().find(({ loop }) => loop)
const isVoice = ({ source }) => typeof source === 'string'
const voicesHeard = () => phone.heard.filter(isVoice)

let files, desk
beforeEach(() => {
  jest.useFakeTimers()
  phone.reset()
  files = createMemoryFiles(new Map([[CLIP.filePath, WAV]]))
  desk = createSoundDesk({ files, speaker: createSpeaker({ files }) })
})

async function rehearse(scene, performance = {}) {
  const take = takeOf(scene, { durationMs: 170_000, ...performance })
  const engine = createEngine(take)
  const live = createLiveSound(desk)
  await live.prepare(take)
  async function play(fromMs, toMs) {
    for (let ms = fromMs; ms < toMs; ms += FRAME_MS) {
      live.playTo(engine, ms)
      await wait(FRAME_MS)
    }
  }
  return { live, engine, play }
}

test('neither a line nor leaving the app switches a phone call to the loudspeaker', async () => {
  const { play } = await rehearse(TALK)
  phone.isSpeakerphoneOn = false
  await play(0, 3000)
  desk.setForeground(false)
  await wait()
  expect(voicesHeard()).toHaveLength(1)
  expect(phone.isSpeakerphoneOn).toBe(false)
})

test('after 300 shots the players are still few, and the music and the last line sound', async () => {
  const shooters = [-4, -2, 0, 2, 4].map((x, index) =>
    mark(index ? `zip-${index}` : 'hero', 'zip', { x })
  )
  const volley = (delay) =>
    Array.from({ length: 60 }, (_, shot) => ({ at: shot * 700 + delay, kind: 'fire' }))
  const { engine, play } = await rehearse(
    { ...TALK, placements: shooters, cueMode: 'manual' },
    {
      figures: Object.fromEntries(shooters.map(({ id }, index) => [id, volley(index * 30)])),
      lines: [{ at: 41_000, cueId: 'cue-0' }],
    }
  )
  await play(0, 41_900)

  expect(engine.momentsBetween(0, 41_900).filter(({ kind }) => kind === 'shot')).toHaveLength(300)
  expect(phone.heard.length).toBeGreaterThan(300)
  expect(phone.players.size).toBeLessThanOrEqual(10)
  expect(music()).toBeDefined()
  expect(phone.sounding().filter(isVoice)).toHaveLength(1)
})

test('a line plays once from its start, over dipped music', async () => {
  const { play } = await rehearse(TALK)
  await play(0, 800)
  expect(music().volume).toBe(MUSIC_GAIN)
  await play(800, 1200)
  expect(music().volume).toBeLessThan(MUSIC_GAIN / 2)
  await play(1200, 4000)
  expect(music().volume).toBe(MUSIC_GAIN)
  expect(voicesHeard()).toMatchObject([{ fromSeconds: 0, volume: 1 }])
})

test('Next line sounds even if it is logged just before the last frame', async () => {
  const { engine, play } = await rehearse({ ...TALK, cueMode: 'manual' })
  await play(0, 500)
  engine.setPerformance({ ...engine.take.performance, lines: [{ at: 479, cueId: 'cue-0' }] })
  await play(500, 600)
  expect(voicesHeard()).toHaveLength(1)
})

test('after a pause or a jump, the line and the looping music go on from the right place', async () => {
  const { live, play } = await rehearse(TALK)
  await play(0, 1300)
  live.stop()
  expect(phone.sounding()).toEqual([])
  await play(1300, 1400)
  expect(phone.heard.slice(-2).map(({ fromSeconds }) => fromSeconds)).toEqual([1.3, 0.5])

  const secondLap = TRACKS.get('heroes-march').durationMs + 2000
  await play(secondLap, secondLap + 100)
  expect(phone.heard.at(-1).fromSeconds).toBe(2)
  expect(phone.players.size).toBe(1)
})

test('missing and cut-off clips are silent, and the rest plays', async () => {
  const [missing, cutOff] = [voiceClip('missing'), voiceClip('cut-off')]
  files.contents.set(cutOff.filePath, WAV.subarray(0, 999))
  const { play } = await rehearse({ ...TALK, ...speaking(missing, cutOff, CLIP) })
  await play(0, 4000)
  expect(voicesHeard()).toHaveLength(1)
})

test('the sliders act on what is already sounding', async () => {
  await (await rehearse(TALK)).play(0, 100)
  desk.playEffect('success')
  await wait()
  desk.setVolumes({ musicVol: 0.5, sfxVol: 0 })
  expect(phone.sounding().map(({ volume }) => volume)).toEqual([MUSIC_GAIN / 2, 0])
})

test('nothing sounds in the background, and nothing starts by itself on return', async () => {
  const { play } = await rehearse(TALK)
  desk.playEffect('success')
  await play(0, 1000)
  const comeBack = phone.leaveApp()
  desk.setForeground(false)
  desk.playEffect('tap')
  await play(1000, 1100)
  comeBack()
  desk.setForeground(true)
  expect(phone.sounding()).toEqual([])
})

test('an effect that has finished plays again on the same player', async () => {
  desk.playEffect('go')
  await wait(1000)
  phone.sounding()[0].finish()
  desk.playEffect('go')
  await wait()
  expect([phone.heard.length, phone.players.size]).toEqual([2, 1])
})

test('the silent switch quiets an iPhone, but vibrate does not quiet Android', async () => {
  phone.isRingerOff = true
  desk.playEffect('go')
  await wait()
  expect(phone.heard).toHaveLength(Platform.OS === 'ios' ? 0 : 1)
})

test('a call does not break Play, and the line after it sounds', async () => {
  const { play } = await rehearse(TALK)
  phone.isOnCall = true
  await play(0, 500)
  phone.isOnCall = false
  await play(500, 1000)
  expect(voicesHeard()).toHaveLength(1)
})

test('leaving Play leaves no player and no copy of a voice behind', async () => {
  const { live, play } = await rehearse(TALK)
  await play(0, 1000)
  live.release()
  await wait()
  expect(phone.players.size).toBe(0)
  expect([...files.contents.keys()]).toEqual([CLIP.filePath])
})

test('a clip is filtered once for each filter', async () => {
  const read = jest.spyOn(files, 'read')
  for (const filter of ['pilot', 'villain', 'pilot'])
    await desk.readSource(clipSource({ ...CLIP, filter }))
  expect(read).toHaveBeenCalledTimes(2)
})

describe('a preview', () => {
  function preview(source, bus) {
    const listener = { onStart: jest.fn(), onUnreadable: jest.fn(), onEnd: jest.fn() }
    return {
      ...listener,
      stop: startPreview(desk, { source, bus, gain: 1, durationMs: 1000 }, listener),
    }
  }

  test('that is stopped while it loads never sounds', async () => {
    preview(clipSource(CLIP), 'speech').stop()
    await wait(100)
    expect(phone.heard).toEqual([])
    expect([...files.contents.keys()]).toEqual([CLIP.filePath])
  })

  test('gives way to the next one, which ends by itself', async () => {
    const first = preview(trackSource('heroes-march'), 'music')
    await wait(100)
    const second = preview(trackSource('comet-chase'), 'music')
    await wait(100)
    expect(phone.sounding()).toHaveLength(1)
    await wait(2000)
    expect(first.onEnd).toHaveBeenCalledTimes(1)
    expect(second.onEnd).toHaveBeenCalledTimes(1)
    expect(phone.players.size).toBe(0)
  })
})
