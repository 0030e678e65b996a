import { CAMERA_VOLUME } from '@config/limits'
import { SHOTS } from '@config/types/scene'
import { distance } from '@modules/math/vector'
import { createEngine } from '@modules/performance/engine'
import { DUELLISTS, duelTake, seededTake, takeOf } from '@test/fixtures/takes'
import { slotAt } from '../cuts'
import { presetCamera } from '../presets'
import { screenPosition } from '../projection'

const withCamera = (take, camera) => ({
  ...take,
  scene: {
    ...take.scene,
    cameras: take.scene.cameras.map((each) =>
      each.slot === camera.slot ? { ...each, ...camera } : each
    ),
  },
})
const middle = (figure, isShip) => ({ ...figure, y: figure.y + (isShip ? 0 : figure.scale) })
const isInPicture = ({ x, y, depth }) => depth > 0 && Math.abs(x) < 1 && Math.abs(y) < 1

test('a point to the right of and above the view lands right of and above the middle', () => {
  const camera = { position: { x: 0, y: 1, z: 5 }, target: { x: 0, y: 1, z: 0 }, fov: 90 }
  expect(screenPosition(camera, { x: 40 / 9, y: 6, z: 0 })).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(1),
    depth: 5,
  })
})

describe.each(SHOTS)('a %s camera', (shot) => {
  test.each([
    ['a character', 0],
    ['a ship', 3],
  ])('never loses %s, enters the scenery or jumps', (_, index) => {
    for (const seed of [1, 2, 3, 4]) {
      const busy = seededTake({ seed, figures: 4, durationMs: 20_000 })
      const engine = createEngine(
        withCamera(busy, { slot: 2, shot, targetPlacementId: `figure-${index}` })
      )
      const faults = []
      for (let ms = 40; ms < 20_000; ms += 40) {
        const camera = engine.cameraAt(ms, 2)
        const { x, y, z } = camera.position
        const radius = Math.hypot(x, z)
        const target = middle(engine.frameAt(ms).figures[index], index === 3)
        if (!isInPicture(screenPosition(camera, target))) faults.push(`lost at ${ms}`)
        if (radius > CAMERA_VOLUME.radius + 1e-6) faults.push(`outside at ${ms}`)
        if (radius > CAMERA_VOLUME.rimRadius + 0.1 && y < CAMERA_VOLUME.rimHeight - 0.01)
          faults.push(`in the rim at ${ms}`)
        if (distance(camera.position, engine.cameraAt(ms - 40, 2).position) > 0.7)
          faults.push(`jumped at ${ms}`)
      }
      expect(faults).toEqual([])
    }
  })

  test('preset shows the hero', () => {
    const take = duelTake()
    const engine = createEngine(withCamera(take, presetCamera(take.scene, 2, shot)))
    expect(
      isInPicture(screenPosition(engine.cameraAt(0, 2), middle(engine.frameAt(0).figures[0])))
    ).toBe(true)
  })
})

test('the three cameras of a new scene each hold both duellists', () => {
  const engine = createEngine(duelTake())
  for (const slot of [1, 2, 3]) {
    for (const figure of engine.frameAt(0).figures) {
      expect(isInPicture(screenPosition(engine.cameraAt(0, slot), middle(figure)))).toBe(true)
    }
  }
})

test('the wide camera keeps perfectly still while everyone stays in its picture', () => {
  const engine = createEngine(
    takeOf({ placements: DUELLISTS }, { figures: { hero: [{ at: 0, kind: 'go', x: -2, z: -2 }] } })
  )
  expect(engine.cameraAt(1210, 1)).toEqual(engine.cameraAt(0, 1))
})

test('a cut takes effect at its own millisecond, unless its camera is off', () => {
  const take = duelTake()
  expect([slotAt(take, 1999), slotAt(take, 2000)]).toEqual([1, 2])
  expect(slotAt(withCamera(take, { slot: 2, enabled: false }), 2000)).toBe(1)
})
