import { CAMERA_VOLUME } from '@config/limits'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { activateCamera, chooseShot, followWith, moveCamera, switchCamera } from '../cameras'

const DUEL = takeOf({ placements: DUELLISTS }, {}).scene

test('turning the active camera off picks the lowest that is on', () => {
  const scene = switchCamera(activateCamera(DUEL, 3), 1, false)
  expect(scene.activeCamera).toBe(3)
  expect(switchCamera(scene, 3, false).activeCamera).toBe(2)
})

test('choosing a camera switches it on, and choosing it again is no edit', () => {
  const scene = activateCamera(switchCamera(DUEL, 2, false), 2)
  expect(scene.cameras[1].enabled).toBe(true)
  expect(activateCamera(scene, 2)).toBe(scene)
})

test('a camera over a shoulder goes with its target, until it is dragged away', () => {
  const behindHero = chooseShot(followWith(DUEL, 2, 'hero'), 2, 'shoulder')
  expect(behindHero.cameras[1].x).toBeLessThan(DUELLISTS[0].x)
  expect(followWith(behindHero, 2, 'villain').cameras[1].x).toBeGreaterThan(DUELLISTS[1].x)
  expect(moveCamera(behindHero, 2, { x: 40, y: 0, z: 0 }).cameras[1]).toMatchObject({
    x: expect.closeTo(CAMERA_VOLUME.radius),
    y: expect.closeTo(CAMERA_VOLUME.rimHeight),
    shot: 'close',
  })
})
