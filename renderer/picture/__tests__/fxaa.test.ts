import { createFxaa } from '../fxaa'

const SIDE = 8

function smoothed(brightnessAt) {
  const before = Uint8Array.from({ length: SIDE * SIDE }, (_, at) =>
    brightnessAt(at % SIDE, Math.floor(at / SIDE))
  )
  const after = before.slice()
  createFxaa(after, SIDE)()
  return { before, after, at: (x, y) => after[y * SIDE + x] }
}

test('faint texture is left as it is', () => {
  const { before, after } = smoothed((x, y) => 100 + ((x * y) % 5))
  expect(after).toEqual(before)
})

test('the step in a jagged edge is softened more than its straight run', () => {
  const { at } = smoothed((x, y) => (y >= (x < 4 ? 4 : 3) ? 200 : 40))
  expect(at(1, 1)).toBe(40)
  expect(at(1, 3)).toBeLessThan(50)
  expect(at(3, 3)).toBeGreaterThan(70)
  expect(at(4, 3)).toBeLessThan(170)
})
