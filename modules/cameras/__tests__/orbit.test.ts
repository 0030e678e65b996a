import { seededRandom } from '@modules/math/noise'
import { CAMERA_ORBIT, clampOrbit, orbitCamera, orbitShowing, STAGING_ORBIT } from '../orbit'
import { PICTURE_ASPECT, screenPosition } from '../projection'

test('however it is dragged, the view stays where the worlds are complete', () => {
  const random = seededRandom(5)
  const within = (reach) => (random() * 2 - 1) * reach
  for (let trial = 0; trial < 500; trial++) {
    const wild = { ...CAMERA_ORBIT, yaw: within(9), pitch: within(3), distance: within(30) }
    const mark = { x: within(5), y: random() * 5, z: within(5), margin: 0 }
    const { x, y, z } = orbitCamera(
      clampOrbit(trial % 2 ? wild : orbitShowing(clampOrbit(wild), [mark], 1)),
      1
    ).position
    expect(Math.hypot(x, z)).toBeLessThan(13.001)
    expect(y).toBeGreaterThanOrEqual(0.5)
    expect(y).toBeLessThan(10.001)
  }
})

test('the view stays as it is while it misses nothing', () => {
  expect(orbitShowing(STAGING_ORBIT, [{ x: 1, y: 1, z: 0, margin: 0 }], 1)).toBe(STAGING_ORBIT)
})

test.each([
  ['a figure at the side', [{ x: 5, y: 1, z: 0, margin: 0.2 }]],
  [
    'a ship over a figure',
    [
      { x: 0, y: 5.5, z: -2, margin: 0 },
      { x: 0, y: 0, z: 1, margin: 0.2 },
    ],
  ],
  [
    'both sides at once',
    [
      { x: -4.5, y: 1, z: 0, margin: 0 },
      { x: 4.5, y: 1, z: 0, margin: 0.2 },
    ],
  ],
])('%s comes into view with its margin, and the eye stays over the stage', (_, subjects) => {
  const camera = orbitCamera(orbitShowing(STAGING_ORBIT, subjects, 1), 1)
  for (const subject of subjects) {
    const { x, y } = screenPosition(camera, subject)
    expect(Math.abs(x) * PICTURE_ASPECT).toBeLessThanOrEqual(1 - 2 * subject.margin)
    expect(Math.abs(y)).toBeLessThanOrEqual(1)
  }
  expect(camera.position.z).toBeLessThan(8)
})
