import { createPreview } from '../preview'

test('the preview is upright and opaque, and each of its pixels is the mean of four', () => {
  let shown
  const pen = {
    createImageData: (width, height) => ({ width, height, data: Array(width * height * 4) }),
    putImageData: ({ data }) => (shown = data),
  }
  globalThis.document = { querySelector: () => ({ width: 2, height: 2, getContext: () => pen }) }
  const redsFromBottom = [
    [0, 4, 20, 20],
    [8, 12, 40, 40],
    [100, 100, 255, 255],
    [100, 104, 255, 255],
  ]
  createPreview().update(Uint8Array.from(redsFromBottom.flat().flatMap((red) => [red, 1, 2, 0])))
  expect(shown).toEqual([101, 255, 6, 30].flatMap((red) => [red, 1, 2, 255]))
})
