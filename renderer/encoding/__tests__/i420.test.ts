import { toI420 } from '../i420'

function converted(...pixels) {
  const planes = new Uint8Array(6)
  toI420(Uint8Array.from(pixels.flatMap((rgb) => [...rgb, 255])), 2, 2, planes)
  return [...planes]
}

test.each([
  ['red', [255, 0, 0], [63, 102, 240]],
  ['green', [0, 255, 0], [173, 42, 26]],
  ['blue', [0, 0, 255], [32, 240, 118]],
])('%s gets its BT.709 values', (_name, rgb, [y, u, v]) => {
  expect(converted(rgb, rgb, rgb, rgb)).toEqual([y, y, y, y, u, v])
})

test('black and white keep to the limited range, with the rows turned over', () => {
  const [black, white] = [0, 255].map((value) => [value, value, value])
  expect(converted(black, black, white, black)).toEqual([235, 16, 16, 16, 128, 128])
})
