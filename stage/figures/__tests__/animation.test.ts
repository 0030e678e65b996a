import { Matrix4, Ray, Vector3 } from 'three'
import { CLASH_POINT, FIRE_RELEASE_MS, MUZZLE_POINT, SWING_CONTACT_MS } from '@config/motion'
import { BODY_PIVOTS } from '@config/skeleton'
import { createEngine } from '@modules/performance/engine'
import { poseCharacter } from '@modules/posing/character'
import { gripOf } from '@modules/posing/grip'
import { createPose } from '@modules/posing/pose'
import { DUELLISTS, filmCue, mark, seededTake, takeOf } from '@test/fixtures/takes'
import { Body } from '../body'

const ANKLE_HEIGHT = 0.11

function solve(figure, timeMs) {
  const pose = createPose()
  const body = new Body()
  poseCharacter(pose, figure, 'hero', timeMs)
  body.poseWhole(pose, gripOf(figure.weaponModelId))
  const toWorld = new Matrix4()
    .makeRotationY(figure.rotY)
    .scale(new Vector3().setScalar(figure.scale))
    .setPosition(figure.x, figure.y, figure.z)
  return { figure, pose, body, toWorld }
}

function performer(placements, events, scene = {}) {
  const engine = createEngine(takeOf({ placements, ...scene }, { figures: { hero: events } }))
  return (timeMs, index = 0) => solve(engine.frameAt(timeMs).figures[index], timeMs)
}

const lineOf = ({ body }, axis) =>
  new Ray(body.right.fist.clone(), new Vector3().setFromMatrixColumn(body.weapon, axis))
const range = (from, to, step) =>
  Array.from({ length: (to - from) / step }, (_, index) => from + index * step)
const DASH = { at: 0, kind: 'go', x: 5, z: 0 }

describe('feet', () => {
  it.each([
    ['a walk', 1, [{ at: 0, kind: 'walk' }], 320, 720],
    ['a run', 1, [DASH], 500, 1500],
    ['a giant’s run', 2, [DASH], 500, 1400],
    [
      'a swing and a shot on the run',
      1,
      [DASH, { at: 500, kind: 'swing' }, { at: 1000, kind: 'fire' }],
      500,
      1500,
    ],
  ])('stay where they are planted in %s', (_, scale, events, fromMs, toMs) => {
    const at = performer([mark('hero', 'tavi', { x: -4, rotY: Math.PI / 2, scale })], events)
    for (const side of ['left', 'right']) {
      const ankles = range(fromMs, toMs, 5).map((timeMs) => {
        const { body, toWorld } = at(timeMs)
        return body[side].ankle.applyMatrix4(toWorld).divideScalar(scale)
      })
      const isDown = (index) => ankles[index]?.y < ANKLE_HEIGHT + 0.002
      const slips = ankles.flatMap((ankle, index) =>
        isDown(index) && isDown(index + 1) ? ankle.distanceTo(ankles[index + 1]) : []
      )
      expect(slips.length).toBeGreaterThan(ankles.length * 0.18)
      expect(slips.reduce((sum, slip) => sum + slip)).toBeLessThan(0.015)
      expect(Math.min(...ankles.map(({ y }) => y))).toBeGreaterThan(ANKLE_HEIGHT - 0.002)
    }
  })
})

describe('a duel', () => {
  const at = performer(
    DUELLISTS,
    [0, 1000, 2000].map((ms) => ({ at: ms, kind: 'swing' }))
  )

  it.each([0, 1, 2])('crosses the blades at the clash point in swing %i', (swing) => {
    const [hero, villain] = [0, 1].map((index) => at(swing * 1000 + SWING_CONTACT_MS, index))
    const [attack, guard] = [hero, villain].map((one) => lineOf(one, 1).applyMatrix4(one.toWorld))
    const crossing = new Vector3()
    const gap = Math.sqrt(
      attack.distanceSqToSegment(guard.origin, guard.at(1.1, new Vector3()), crossing)
    )
    expect(gap).toBeLessThan(0.1)
    expect(
      crossing.distanceTo(
        new Vector3(0, CLASH_POINT.height, CLASH_POINT.ahead).applyMatrix4(hero.toWorld)
      )
    ).toBeLessThan(0.25)
    expect(attack.direction.angleTo(guard.direction)).toBeGreaterThan(1)
  })

  it('closes the gap in a leap, without starting to walk', () => {
    const { figure } = at(SWING_CONTACT_MS)
    expect(figure.x).toBeGreaterThan(at(0).figure.x + 0.2)
    expect(Math.hypot(figure.wake.x, figure.wake.z)).toBe(0)
  })

  it('winds each of the three swings up differently, away from the blow', () => {
    const windUps = [0, 1000, 2000].map((ms) => lineOf(at(ms + 170), 1).direction)
    windUps.forEach((windUp, swing) => {
      expect(windUp.angleTo(windUps[(swing + 1) % 3])).toBeGreaterThan(1)
      expect(windUp.angleTo(lineOf(at(SWING_CONTACT_MS), 1).direction)).toBeGreaterThan(1)
    })
  })
})

it('points a gun at the muzzle point as the bolt leaves, and then kicks it up', () => {
  const at = performer(
    [mark('hero', 'tavi'), mark('gun', 'zapper', { holderId: 'hero' })],
    [{ at: 0, kind: 'fire' }]
  )
  expect(
    lineOf(at(FIRE_RELEASE_MS), 2).distanceToPoint(
      new Vector3(0, MUZZLE_POINT.height, MUZZLE_POINT.ahead)
    )
  ).toBeLessThan(0.15)
  expect(lineOf(at(FIRE_RELEASE_MS + 100), 2).direction.y).toBeGreaterThan(0.5)
})

it('blinks now and then, but never in a still', () => {
  const at = performer([mark('hero', 'tavi')], [])
  const closed = range(0, 10_000, 20).filter((timeMs) => at(timeMs).pose.squint > 0.5)
  expect(closed.length).toBeGreaterThanOrEqual(12)
  expect(closed.length).toBeLessThanOrEqual(18)
  expect(closed[0]).toBeGreaterThan(400)
})

it('has a speaker talk and gesture while the listener turns', () => {
  const placements = [mark('hero', 'tavi'), mark('listener', 'zip', { x: 2 })]
  const silent = performer(placements, [])
  const talking = performer(placements, [], { cues: [filmCue(0, 'hero', 'tavi-1')] })
  const times = range(1200, 2400, 100)
  expect(Math.max(...times.map((ms) => talking(ms).pose.mouth))).toBeGreaterThan(0.5)
  expect(talking(2000).body.left.fist.y).toBeGreaterThan(silent(2000).body.left.fist.y + 0.15)
  expect(talking(2000, 1).pose.head.y).toBeLessThan(-0.4)
})

it('never pops, whatever interrupts whatever', () => {
  const engine = createEngine(seededTake({ seed: 5, figures: 3, durationMs: 24_000 }))
  let worst = 0
  let before
  for (const timeMs of range(0, 24_000, 4)) {
    const points = engine.frameAt(timeMs).figures.flatMap((figure) => {
      const solved = solve(figure, timeMs)
      const { body, pose } = solved
      const lean = new Vector3(pose.tumble.x, pose.stretch, pose.tumble.z)
      const elbow = new Vector3(...BODY_PIVOTS.fore).applyMatrix4(body.left.arm)
      const knee = new Vector3(...BODY_PIVOTS.shin).applyMatrix4(body.left.leg)
      return [
        elbow,
        knee,
        body.left.fist,
        body.right.fist,
        body.left.ankle,
        body.right.ankle,
        lineOf(solved, 1).at(0.2, new Vector3()),
        new Vector3().copy(pose.shift),
        lean,
      ]
    })
    if (before)
      worst = Math.max(worst, ...points.map((point, index) => point.distanceTo(before[index])))
    before = points
  }

  expect(worst).toBeLessThan(0.1)
})
