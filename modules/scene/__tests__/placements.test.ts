import { FLOOR_RADIUS, MAX_PLACEMENTS } from '@config/limits'
import { floorDistance } from '@modules/math/vector'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { chooseShot, followWith } from '../cameras'
import { addCue, filmLine } from '../dialogue'
import {
  addPlacement,
  changeMark,
  findPlacement,
  freeHand,
  handWeapon,
  putWeaponDown,
  removePlacement,
  weaponOf,
} from '../placements'

const EMPTY = takeOf({ placements: [] }, {}).scene
const DUEL = { ...EMPTY, placements: DUELLISTS }
const tapped = (...modelIds) =>
  modelIds.reduce((scene, modelId, index) => addPlacement(scene, `p${index}`, modelId), EMPTY)

test('the first two characters stand a duel apart, turned to each other and the audience', () => {
  const [left, right] = tapped('tavi', 'morva').placements
  expect(right.x - left.x).toBeCloseTo(2.6)
  expect(Math.sin(left.rotY)).toBeGreaterThan(0.7)
  expect(Math.sin(right.rotY)).toBeLessThan(-0.7)
  expect(Math.min(Math.cos(left.rotY), Math.cos(right.rotY))).toBeGreaterThan(0.4)
})

test.each(['tavi', 'zapper', 'swift'])('a stage full of %s has room round each', (modelId) => {
  const { placements } = tapped(...Array(MAX_PLACEMENTS).fill(modelId))
  const gaps = placements.flatMap((one, index) =>
    placements.slice(index + 1).map((other) => floorDistance(one, other))
  )
  expect(Math.min(...gaps)).toBeGreaterThan(1.2)
})

test('a drop off the floor lands on its edge, turned to the nearest partner', () => {
  const dropped = addPlacement(DUEL, 'late', 'zip', { x: 30, z: 0 }).placements.at(-1)
  expect(dropped.x).toBeCloseTo(FLOOR_RADIUS)
  expect(dropped.rotY).toBeLessThan(-0.5)
})

test.each([
  ['tavi', { scale: 9, y: 2 }, { scale: 2, y: 0 }],
  ['swift', { scale: 0, y: 99 }, { scale: 0.5, y: 5 }],
  ['swift', { y: -1 }, { y: 0.8 }],
])('%s given %j stops at %j, and then changes no more', (modelId, change, limit) => {
  const scene = changeMark(tapped(modelId), 'p0', change)
  expect(scene.placements[0]).toMatchObject(limit)
  expect(changeMark(scene, 'p0', change)).toBe(scene)
})

test('a tapped weapon is for the chosen character, or else the first with a free hand', () => {
  expect(freeHand(tapped('swift', 'tavi', 'morva'), 'p2')).toBe('p2')
  expect(freeHand(tapped('swift', 'tavi', 'morva'), 'p0')).toBe('p1')
  expect(freeHand(putWeaponDown(DUEL, 'villain'), 'hero')).toBe('villain')
  expect(freeHand(DUEL, 'hero')).toBeNull()
})

test('a second weapon takes the place of the first, and brings its camera along', () => {
  const loose = followWith(addPlacement(DUEL, 'gun', 'zapper'), 2, 'gun')
  const scene = handWeapon(loose, 'gun', 'hero')
  expect(weaponOf(scene, 'hero').id).toBe('gun')
  expect(findPlacement(scene, 'hero-blade').holderId).toBeNull()
  expect(scene.cameras[1].targetPlacementId).toBe('hero')
})

test('deleting takes the cues, drops the weapon, frees the camera and keeps the clips', () => {
  let scene = { ...DUEL, clips: [{ id: 'clip', placementId: 'hero' }] }
  scene = addCue(scene, 'first', 'hero', filmLine('tavi-1'))
  scene = addCue(scene, 'second', 'villain', filmLine('morva-1'))
  scene = removePlacement(chooseShot(followWith(scene, 2, 'hero'), 2, 'shoulder'), 'hero')
  expect(findPlacement(scene, 'hero')).toBeUndefined()
  expect(scene.cues).toMatchObject([{ id: 'second', order: 0 }])
  expect(scene.clips).toEqual([{ id: 'clip', placementId: null }])
  expect(scene.cameras[1]).toMatchObject({ targetPlacementId: null, shot: 'wide' })
  expect(findPlacement(scene, 'hero-blade').holderId).toBeNull()
  expect(floorDistance(findPlacement(scene, 'hero-blade'), DUELLISTS[0])).toBeCloseTo(1.1)
})
