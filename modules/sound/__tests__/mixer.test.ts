import { createEngine } from '@modules/performance/engine'
import { movieTiming } from '@modules/titles/timing'
import { speaking, voiceClip } from '@test/fixtures/clips'
import { depthAt, peak, tone } from '@test/fixtures/signals'
import { DUELLISTS, seededTake, takeOf } from '@test/fixtures/takes'
import { movieSources, soundCues } from '../cues'
import { MIX_RATE, mixMovie } from '../mixer'
import { MUSIC_GAIN, sourceKey } from '../sources'

const TITLES = {
  crawl: { enabled: true, episode: '', heading: 'A', body: '' },
  creditsEnabled: true,
  credits: [{ role: 'Director', name: 'Comet' }],
}
const steady = (level, seconds = 1) => ({
  channels: [new Float32Array(MIX_RATE * seconds).fill(level)],
  sampleRate: MIX_RATE,
})
const at = (ms) => (ms * MIX_RATE) / 1000

function mix(take, soundOf) {
  const engine = createEngine(take)
  const sounds = new Map(movieSources(engine).map((source) => [sourceKey(source), soundOf(source)]))
  const [left, right] = [0, 1].map(() => new Float32Array(at(movieTiming(take).totalMs)).fill(NaN))
  for (const block of mixMovie(engine, sounds)) {
    expect(block.left.length).toBeLessThanOrEqual(MIX_RATE)
    left.set(block.left, at(block.startMs))
    right.set(block.right, at(block.startMs))
  }
  return { left, right }
}

function talk(scene, lines, durationMs = 5000) {
  const clips = speaking(voiceClip('a'), voiceClip('b', { placementId: 'villain' }))
  return takeOf(
    { placements: DUELLISTS, cueMode: 'manual', ...clips, ...scene },
    { durationMs, lines }
  )
}

test('a line starts on the very sample of its moment, after the crawl', () => {
  const take = talk(TITLES, [{ at: 1234, cueId: 'cue-0' }], 2500)
  const { left } = mix(take, () => steady(0.5))
  expect(left.findIndex((sample) => sample !== 0)).toBe(at(movieTiming(take).crawlMs + 1234))
})

test('each voice comes from its speaker’s side, and the next line cuts it off', () => {
  const take = talk(
    {},
    [
      { at: 0, cueId: 'cue-0' },
      { at: 500, cueId: 'cue-1' },
    ],
    2000
  )
  const { left, right } = mix(take, () => steady(0.25))
  expect([left[at(250)], right[at(750)]]).toEqual([0.25, 0.25])
  expect(right[at(250)]).toBeLessThan(0.22)
  expect(left[at(750)]).toBeLessThan(0.22)
})

test('music loops under the titles, dips from a line’s start and fades at the end', () => {
  const take = talk({ ...TITLES, trackId: 'heroes-march' }, [{ at: 510, cueId: 'cue-0' }], 3000)
  const { crawlMs, totalMs } = movieTiming(take)
  const { left } = mix(take, ({ kind }) => (kind === 'asset' ? steady(0.5) : undefined))
  const full = Math.fround(0.5 * MUSIC_GAIN)
  expect(left.findIndex((sample) => sample !== full)).toBeGreaterThan(at(crawlMs + 510))
  expect(left[at(crawlMs + 700)]).toBeLessThan(full / 2)
  expect(left[at(totalMs - 2100)]).toBe(full)
  expect(left[at(totalMs - 1000)]).toBeCloseTo(full / 2, 1)
  expect(left.at(-1)).toBeLessThan(0.001)
})

test('a sound at another rate keeps its pitch, with no seam between blocks', () => {
  const take = talk({}, [{ at: 500, cueId: 'cue-0' }], 2000)
  const { left } = mix(take, () => ({ channels: [tone(1000, 1, 22_050)], sampleRate: 22_050 }))
  const wanted = tone(1000, 0.8, MIX_RATE)
  expect(peak(wanted.map((sample, index) => sample - left[at(600) + index]))).toBeLessThan(0.001)
})

test('the limiter turns a loud sound down without distorting it', () => {
  const take = talk({}, [{ at: 500, cueId: 'cue-0' }], 2000)
  const { left } = mix(take, () => ({
    channels: [tone(1000, 1, MIX_RATE, 3)],
    sampleRate: MIX_RATE,
  }))
  expect(peak(left)).toBeCloseTo(0.89)
  expect(depthAt(left.subarray(at(600), at(1400)), MIX_RATE, 3000)).toBeGreaterThan(50)
})

describe('a battle of twelve', () => {
  const take = seededTake({ seed: 3, figures: 12, durationMs: 3000 })
  const effectsIn = (engine, from, to) =>
    soundCues(engine, from, to)
      .filter(({ bus }) => bus === 'effects')
      .map(({ source, startMs }) => `${source.path}@${startMs}`)

  test('never clips', () => {
    const { left, right } = mix(take, () => steady(0.9))
    expect(Math.max(peak(left), peak(right))).toBeLessThan(0.9)
  })

  test('has the same varied effects frame by frame as all at once', () => {
    const engine = createEngine(take)
    const byFrame = Array.from({ length: 200 }, (_, frame) =>
      effectsIn(engine, frame * 17, (frame + 1) * 17)
    ).flat()
    expect(byFrame).toEqual(effectsIn(createEngine(take), 0, Infinity))
    expect(movieSources(engine).filter(({ path }) => path.includes('step')).length).toBeGreaterThan(
      2
    )
  })
})
