import { FLOOR_RADIUS } from '@config/limits'
import { SWING_CONTACT_MS } from '@config/motion'
import { floorDistance } from '@modules/math/vector'
import { DUELLISTS, mark, takeOf } from '@test/fixtures/takes'
import { createEngine } from '../engine'

const play = (placements, figures, scene = {}, more = {}) =>
  createEngine(takeOf({ placements, ...scene }, { durationMs: 10_000, figures, ...more }))
const figure = (engine, id, ms) => engine.frameAt(ms).figures.find((each) => each.id === id)
const gestures = (engine, id, ms) => figure(engine, id, ms).gestures.map(({ kind }) => kind)
const heard = (engine) => engine.momentsBetween(0, 10_000).map(({ kind }) => kind)
const everyTenth = (toMs) => Array.from({ length: toMs / 100 }, (_, index) => index * 100)

describe('moving', () => {
  test('a dragged figure walks to the finger, facing its way', () => {
    const engine = play([mark('a', 'tavi')], { a: [{ at: 0, kind: 'go', x: 3, z: 0 }] })
    expect(figure(engine, 'a', 700).rotY).toBeCloseTo(Math.PI / 2, 0)
    expect(floorDistance(figure(engine, 'a', 3000), { x: 3, z: 0 })).toBeLessThan(0.1)
    expect(figure(engine, 'a', 3000).speed).toBe(0)
    expect(heard(engine)).toContain('step')
  })

  test('a drag off the floor ends on its edge', () => {
    const engine = play([mark('a', 'tavi')], { a: [{ at: 0, kind: 'go', x: 40, z: 0 }] })
    expect(figure(engine, 'a', 6000).x).toBeCloseTo(FLOOR_RADIUS, 0)
  })

  test('a walker goes round someone in the way, who stays put', () => {
    const engine = play([mark('a', 'tavi', { x: -3, rotY: Math.PI / 2 }), mark('b', 'morva')], {
      a: [{ at: 0, kind: 'go', x: 3, z: 0 }],
    })
    const gaps = everyTenth(5000).map((ms) =>
      floorDistance(figure(engine, 'a', ms), { x: 0, z: 0 })
    )
    expect(Math.min(...gaps)).toBeGreaterThan(0.75)
    expect(figure(engine, 'a', 5000).x).toBeCloseTo(3, 0)
    expect(figure(engine, 'b', 5000)).toMatchObject({ x: 0, z: 0 })
  })

  test.each([
    ['in the open', {}],
    ['at the edge, facing out', { z: FLOOR_RADIUS }],
  ])('Walk moves a figure %s', (_, fields) => {
    const start = mark('a', 'tavi', fields)
    const engine = play([start], { a: [{ at: 0, kind: 'walk' }] })
    expect(floorDistance(start, figure(engine, 'a', 3000))).toBeGreaterThan(0.7)
  })

  test('Fly takes off, and Fly again lands', () => {
    const engine = play([mark('a', 'tavi')], {
      a: [
        { at: 0, kind: 'fly' },
        { at: 2000, kind: 'fly' },
      ],
    })
    expect(figure(engine, 'a', 1900).y).toBeGreaterThan(1)
    expect(figure(engine, 'a', 3500)).toMatchObject({ y: 0, flight: 0 })
    expect(heard(engine)).toEqual(['take-off', 'land'])
  })

  test('a fallen figure stays down until its next move, which it makes once it is up', () => {
    const engine = play([mark('a', 'tavi')], {
      a: [
        { at: 0, kind: 'fall' },
        { at: 5000, kind: 'swing' },
      ],
    })
    expect(figure(engine, 'a', 4999).fallen).toBe(1)
    expect(figure(engine, 'a', 5300)).toMatchObject({ rising: true, gestures: [] })
    expect(gestures(engine, 'a', 5800)).toEqual(['swing'])
  })
})

describe('fighting', () => {
  test('a blade parries a swing, and they clash as it lands', () => {
    const engine = play(DUELLISTS, { hero: [{ at: 1000, kind: 'swing' }] })
    expect(gestures(engine, 'villain', 1000)).toEqual(['parry'])
    expect(engine.momentsBetween(0, 3000)).toMatchObject([
      { kind: 'swing', at: 1000 },
      { kind: 'clash', at: 1000 + SWING_CONTACT_MS },
    ])
  })

  test('a bolt goes to the nearest figure ahead, who flinches and does not fall', () => {
    const cast = [
      mark('a', 'zip'),
      mark('behind', 'oli', { z: -1.5 }),
      mark('near', 'tavi', { z: 3 }),
      mark('far', 'morva', { x: 2, z: 4 }),
    ]
    const engine = play(cast, { a: [{ at: 0, kind: 'fire' }] })
    const flinchers = cast.filter(({ id }) =>
      everyTenth(2000).some((ms) => gestures(engine, id, ms).includes('flinch'))
    )
    expect(flinchers.map(({ id }) => id)).toEqual(['near'])
    expect(figure(engine, 'near', 2000).fallen).toBe(0)
  })

  test('a figure fires while it walks', () => {
    const engine = play([mark('a', 'zip')], {
      a: [
        { at: 0, kind: 'go', x: 0, z: 5 },
        { at: 500, kind: 'fire' },
      ],
    })
    expect(gestures(engine, 'a', 700)).toEqual(['fire'])
    expect(figure(engine, 'a', 700).speed).toBeGreaterThan(1)
  })

  test('a hammered Fire button shoots fewer than three times a second', () => {
    const engine = play([mark('a', 'zip')], {
      a: everyTenth(10_000).map((at) => ({ at, kind: 'fire' })),
    })
    const shots = heard(engine).filter((kind) => kind === 'shot').length
    expect(shots).toBeGreaterThan(20)
    expect(shots).toBeLessThan(30)
  })
})

describe('ships', () => {
  const berth = { x: 2, y: 3, z: -1 }

  test('a fly-by crosses the stage and comes home', () => {
    const engine = play([mark('s', 'swift', berth)], { s: [{ at: 0, kind: 'fly' }] })
    const path = everyTenth(9000).map((ms) => figure(engine, 's', ms))
    expect(Math.min(...path.map(({ x }) => x))).toBeLessThan(-2.5)
    expect(Math.max(...path.map(({ x, z }) => Math.hypot(x, z)))).toBeLessThan(FLOOR_RADIUS + 0.5)
    expect(floorDistance(path.at(-1), berth)).toBeLessThan(0.3)
  })

  test('a fall ends on the floor with an explosion, and the next move lifts it again', () => {
    const engine = play([mark('s', 'swift', berth)], {
      s: [
        { at: 0, kind: 'fall' },
        { at: 3000, kind: 'fire' },
      ],
    })
    expect(figure(engine, 's', 2500).y).toBeLessThan(0.5)
    expect(heard(engine)).toContain('explosion')
    expect(figure(engine, 's', 7000).y).toBeCloseTo(3, 1)
  })

  test('it arrives from far away, and leaves again', () => {
    const engine = play([mark('s', 'swift', { ...berth, startsOffstage: true })], {
      s: [
        { at: 1000, kind: 'enter' },
        { at: 6000, kind: 'exit' },
      ],
    })
    expect(figure(engine, 's', 900).presence).toBe(0)
    expect(floorDistance(figure(engine, 's', 1300), berth)).toBeGreaterThan(15)
    expect(floorDistance(figure(engine, 's', 5900), berth)).toBeLessThan(0.3)
    expect(figure(engine, 's', 10_000).presence).toBe(0)
  })
})

test('a figure beams in and out', () => {
  const engine = play([mark('a', 'tavi', { startsOffstage: true })], {
    a: [
      { at: 1000, kind: 'enter' },
      { at: 3000, kind: 'exit' },
    ],
  })
  const presence = [999, 1350, 2500, 4000].map((ms) => figure(engine, 'a', ms).presence)
  expect(presence).toEqual([0, expect.closeTo(0.5), 1, 0])
})

describe('lines', () => {
  const clips = [{ id: 'clip', durationMs: 1000, envelope: '9'.repeat(20), caption: '' }]
  const cues = ['hero', 'villain'].map((placementId, order) => ({
    id: placementId,
    placementId,
    source: 'voice',
    filmLineId: null,
    voiceClipId: 'clip',
    order,
    notBeforeMs: 0,
  }))

  test('play by themselves in order, moving only the speaker’s mouth', () => {
    const engine = play(DUELLISTS, {}, { clips, cues })
    const [first, second] = engine.lines()
    expect(second.startMs).toBeGreaterThan(first.endMs)
    const [hero, villain] = engine.frameAt(first.startMs + 600).figures
    expect([hero.mouth, villain.mouth]).toEqual([1, 0])
    expect(villain.lookYaw).toBeLessThan(figure(engine, 'villain', first.startMs).lookYaw - 0.2)
  })

  test('wait for Next line when told to, and a new line cuts the last one off', () => {
    const lines = [
      { at: 3000, cueId: 'hero' },
      { at: 3400, cueId: 'villain' },
      { at: 3500, cueId: 'deleted' },
    ]
    const engine = play(DUELLISTS, {}, { clips, cues, cueMode: 'manual' }, { lines })
    expect(engine.lines()).toMatchObject([
      { startMs: 3000, endMs: 3400 },
      { startMs: 3400, endMs: 4400 },
    ])
  })
})
