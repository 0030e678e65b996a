import { seededRandom } from '@modules/math/noise'
import {
  CAMERA_ORBIT,
  clampOrbit,
  orbitCamera,
  orbitLeaning,
  orbitShowing,
  STAGING_ORBIT,
} from '../orbit'
import { PICTURE_ASPECT, screenPosition } from '../projection'

test('however it is dragged, the view stays where the worlds are complete', () => {
  const random = seededRandom(5)
  const within = (reach) => (random() * 2 - 1) * reach
  for (let trial = 0; trial < 500; trial++) {
    const wild = { ...CAMERA_ORBIT, yaw: within(9), pitch: within(3), distance: within(30) }
    const mark = { x: within(5), y: random() * 5, z: within(5) }
    const { x, y, z } = orbitCamera(
      clampOrbit(trial % 2 ? wild : orbitLeaning(wild, mark)),
      1
    ).position
    expect(Math.hypot(x, z)).toBeLessThan(13.001)
    expect(y).toBeGreaterThanOrEqual(0.5)
    expect(y).toBeLessThan(10.001)
  }
})

test('the view backs away only for what it would miss, and only as far as it must', () => {
  expect(orbitShowing(STAGING_ORBIT, [{ x: 1, y: 1, z: 0 }], 1)).toBe(STAGING_ORBIT)
  const outsider = { x: 3.5, y: 1, z: 0 }
  const camera = orbitCamera(orbitShowing(STAGING_ORBIT, [outsider], 1), 1)
  const across = screenPosition(camera, outsider).x * PICTURE_ASPECT
  expect(across).toBeLessThanOrEqual(1)
  expect(across).toBeGreaterThan(0.95)
})
