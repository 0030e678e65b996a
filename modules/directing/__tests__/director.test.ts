import { MAX_MOVIE_MS, MIN_ACTION_MS } from '@config/limits'
import { castOf } from '@modules/performance/cast'
import { createEngine } from '@modules/performance/engine'
import { movieTiming } from '@modules/titles/timing'
import { DUELLISTS, duelTake, filmCue, takeOf } from '@test/fixtures/takes'
import { cutBlocks, figureBlocks } from '../blocks'
import { Director } from '../director'
import { asKeptMoves, withoutBlock } from '../keptMoves'

const TITLES = {
  crawl: { enabled: true, episode: '', heading: 'A', body: '' },
  credits: [{ role: 'Director', name: 'Comet' }],
  creditsEnabled: true,
}

function direct(mode, take = takeOf({ placements: DUELLISTS })) {
  let now = 5000
  const performed = []
  const director = new Director({
    take,
    mode,
    clock: () => now,
    onPerformed: (each) => performed.push(each),
  })
  const wait = (ms) => {
    now += ms
    director.send({ type: 'tick' })
    return director.shoot.phase
  }
  director.send({ type: 'start' })
  return { director, performed, wait, take }
}

test('after a far seek the picture holds while the action winds forward, but it goes back at once', () => {
  const take = takeOf(
    { placements: DUELLISTS },
    { durationMs: 10_000, figures: { hero: [{ at: 7000, kind: 'exit' }] } }
  )
  let now = 0
  const director = new Director({ take, mode: 'play', clock: () => (now += 20), onPerformed() {} })
  const look = () => [director.frame().timeMs, director.isWinding, director.isOnstage('hero')]
  director.send({ type: 'seek', ms: 9000 })
  expect([look(), look(), look()]).toEqual([
    [4000, true, true],
    [4000, true, false],
    [9000, false, false],
  ])
  director.send({ type: 'seek', ms: 500 })
  expect(look()).toEqual([500, false, true])
})

describe('Record', () => {
  const titled = takeOf({ placements: DUELLISTS, ...TITLES })
  const { crawlMs } = movieTiming(titled)

  test('runs the countdown, the crawl, the action and the credits', () => {
    const { director, performed, wait } = direct('record', titled)
    expect([wait(2999), wait(1), wait(crawlMs), wait(5000)]).toEqual([
      'countdown',
      'crawl',
      'action',
      'action',
    ])
    director.send({ type: 'stop' })
    expect(performed).toMatchObject([{ durationMs: 5000 }])
    expect([wait(3999), wait(1)]).toEqual(['credits', 'wrapped'])
    expect(performed).toHaveLength(1)
  })

  test('stops by itself so that the movie, titles included, lasts three minutes', () => {
    const { performed, wait } = direct('record', titled)
    expect(wait(600_000)).toBe('wrapped')
    expect(movieTiming({ ...titled, performance: performed[0] }).totalMs).toBe(MAX_MOVIE_MS)
  })

  test('skipping the crawl starts the action at zero', () => {
    const { director, wait } = direct('record', titled)
    wait(4000)
    director.send({ type: 'skip' })
    wait(250)
    expect([director.actionMs(), director.movieMs()]).toEqual([250, crawlMs + 250])
  })

  test('backgrounding keeps the part so far', () => {
    const { director, performed, wait } = direct('record')
    wait(3000 + 2500)
    director.act('hero', 'swing')
    wait(500)
    director.send({ type: 'background' })
    expect(director.shoot.phase).toBe('wrapped')
    expect(performed).toMatchObject([
      { durationMs: 3000, figures: { hero: [{ at: 2500, kind: 'swing' }] } },
    ])
  })

  test('an early Stop still gives the shortest action, and one in the countdown gives nothing', () => {
    const early = direct('record')
    early.wait(3100)
    early.director.send({ type: 'stop' })
    expect(early.performed).toMatchObject([{ durationMs: MIN_ACTION_MS }])

    const cancelled = direct('record')
    cancelled.director.send({ type: 'stop' })
    expect([cancelled.wait(9000), cancelled.performed]).toEqual(['abandoned', []])
  })

  test('a camera picked in the countdown opens the movie, and an action there is ignored', () => {
    const { director } = direct('record')
    director.cut(2)
    director.cut(3)
    director.act('hero', 'fall')
    expect(director.pass.performance).toMatchObject({ cuts: [{ at: 0, slot: 3 }] })
    expect(director.pass.performance.figures).toEqual({})
  })

  test('the movie shows the frames that were seen live', () => {
    const { director, performed, wait, take } = direct('record')
    wait(3000)
    const seen = Array.from({ length: 150 }, (_, frame) => {
      wait(9)
      if (frame < 100) director.drag('hero', { x: -1 - frame / 40, z: frame / 50 }, frame === 99)
      if (frame === 70) director.act('villain', 'fire')
      wait(8)
      return director.engine.frameAt(director.actionMs())
    })
    director.send({ type: 'stop' })
    const movie = createEngine({ ...take, performance: JSON.parse(JSON.stringify(performed[0])) })
    expect(seen.map(({ timeMs }) => movie.frameAt(timeMs))).toEqual(seen)
    expect(performed[0].figures.hero.length).toBeLessThan(20)
  })

  test('kept moves that nobody joins in with end the recording where they end', () => {
    const { performed, wait, take } = direct('record', duelTake())
    expect(wait(3000 + 4000)).toBe('wrapped')
    expect(performed).toEqual([take.performance])
  })
})

describe('Play', () => {
  test('an action replaces the rest of that figure’s track and leaves the others', () => {
    const { director, performed, wait, take } = direct('play', duelTake())
    wait(2500)
    director.act('villain', 'fall')
    wait(100)
    director.act('villain', 'walk')
    director.send({ type: 'stop' })
    expect(performed).toHaveLength(1)
    expect(performed[0].figures).toEqual({
      hero: take.performance.figures.hero,
      villain: [
        { at: 2500, kind: 'fall' },
        { at: 2600, kind: 'walk' },
      ],
    })
    expect(performed[0].cuts).toEqual(take.performance.cuts)
  })

  test('a shorter take of the last move shortens the moves, and any other keeps their length', () => {
    const figures = { hero: [{ at: 50_000, kind: 'swing' }] }
    const take = takeOf({ placements: DUELLISTS }, { durationMs: 60_000, figures })
    const { director, performed } = direct('play', take)
    for (const who of ['villain', 'hero']) {
      director.send({ type: 'seek', ms: 3000 })
      director.act(who, 'exit')
    }
    director.send({ type: 'stop' })
    expect(performed).toMatchObject([{ durationMs: 60_000 }, { durationMs: 4700 }])
  })

  test.each([
    ['a recording keeps its length', 30_000, 30_000],
    ['so does one that stopped just after a cut', 21_000, 21_000],
    ['moves that ended with their last shot still do', 21_500, 6500],
  ])('when the cameras are cut again, %s', (_, durationMs, expectedMs) => {
    const cuts = [{ at: 20_000, slot: 3 }]
    const figures = { hero: [{ at: 3000, kind: 'swing' }] }
    const take = takeOf({ placements: DUELLISTS }, { durationMs, figures, cuts })
    const { director, performed } = direct('play', take)
    director.send({ type: 'seek', ms: 5000 })
    director.cut(2)
    director.send({ type: 'stop' })
    expect(performed).toMatchObject([{ durationMs: expectedMs, cuts: [{ at: 5000, slot: 2 }] }])
  })

  test('watching keeps nothing, pauses at the end, and plays again from the start', () => {
    const { director, performed, wait } = direct('play', duelTake())
    expect([wait(9000), director.actionMs(), performed]).toEqual(['paused', 4000, []])
    director.send({ type: 'start' })
    expect([wait(100), director.actionMs()]).toEqual(['action', 100])
  })

  test('scrubbing ends the pass, and performing carries on from the playhead', () => {
    const { director, performed, wait } = direct('play', duelTake())
    director.act('hero', 'fly')
    director.send({ type: 'seek', ms: 1500 })
    expect(performed).toHaveLength(1)
    director.cut(3)
    expect([wait(200), director.actionMs()]).toEqual(['action', 1700])
    director.send({ type: 'stop' })
    expect(performed[1].cuts).toEqual([{ at: 1500, slot: 3 }])
  })

  test('Next line retimes the lines from that moment on', () => {
    const cues = [filmCue(0, 'hero', 'tavi-1'), filmCue(1, 'villain', 'morva-1')]
    const lines = [
      { at: 500, cueId: 'cue-0' },
      { at: 7000, cueId: 'cue-1' },
    ]
    const { director, wait } = direct(
      'play',
      takeOf({ placements: DUELLISTS, cues, cueMode: 'manual' }, { durationMs: 9000, lines })
    )
    wait(4000)
    director.nextLine()
    director.nextLine()
    expect(director.pass.performance.lines).toEqual([lines[0], { at: 4000, cueId: 'cue-1' }])
  })

  test('the auto camera writes ordinary cuts, also for the part after a pause', () => {
    const swings = [2000, 3000, 12_000].map((at) => ({ at, kind: 'swing' }))
    const { director, performed, wait } = direct(
      'play',
      takeOf(
        { placements: DUELLISTS, activeCamera: 2 },
        { durationMs: 15_000, figures: { hero: swings } }
      )
    )
    director.toggleAutoCamera()
    for (let step = 0; step < 40; step++) wait(100)
    director.send({ type: 'stop' })
    const { cuts } = performed[0]
    expect(cuts[0]).toEqual({ at: 0, slot: 1 })
    expect(cuts[1].at).toBe(2000)
    expect(cuts.at(-1).at).toBeGreaterThan(4000)
    expect(
      Math.min(...cuts.slice(1).map(({ at }, index) => at - cuts[index].at))
    ).toBeGreaterThanOrEqual(1500)
  })
})

describe('kept moves', () => {
  const [hero, villain] = castOf({ placements: DUELLISTS })

  test('a drag is one block, and deleting it leaves the rest', () => {
    const drag = [0, 100, 200].map((at) => ({ at, kind: 'go', x: at / 100, z: 0 }))
    const take = takeOf(
      { placements: DUELLISTS },
      { durationMs: 9000, figures: { hero: [...drag, { at: 500, kind: 'fire' }] } }
    )
    const blocks = figureBlocks(take.performance, hero)
    expect(blocks).toMatchObject([
      { kind: 'walk', startMs: 0, endMs: 500 },
      { kind: 'fire', startMs: 500 },
    ])
    expect(withoutBlock(take, blocks[0])).toMatchObject({
      durationMs: 9000,
      figures: { hero: [{ kind: 'fire' }] },
    })
  })

  test('deleting the last block shortens them', () => {
    const take = duelTake()
    expect(withoutBlock(take, figureBlocks(take.performance, villain)[0]).durationMs).toBe(3500)
  })

  test('shots fill the camera row from end to end', () => {
    expect(cutBlocks(duelTake(), 4000)).toMatchObject([
      { slot: 1, startMs: 0, endMs: 2000 },
      { slot: 2, startMs: 2000, endMs: 4000 },
    ])
  })

  test('a deleted figure takes its track and its time with it', () => {
    const take = takeOf({ placements: [DUELLISTS[0]] }, duelTake().performance)
    expect(Object.keys(asKeptMoves(take).figures)).toEqual(['hero'])
    expect(asKeptMoves(take).durationMs).toBe(3500)
  })
})
