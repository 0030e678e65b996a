/** What `toI420` writes: the limited-range BT.709 that every player expects of HD video. */
export const I420_COLOR_SPACE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
}

// The weights are in 65,536ths. Each offset includes a half, for rounding.
const LUMA_OFFSET = 16.5 * 2 ** 16
const CHROMA_OFFSET = 128.5 * 2 ** 18

function luma(pixel: number): number {
  return (
    (11966 * (pixel & 255) +
      40254 * ((pixel >> 8) & 255) +
      4064 * ((pixel >> 16) & 255) +
      LUMA_OFFSET) >>
    16
  )
}

/** Fills `planes` from RGBA pixels whose rows run from the bottom up, as GL gives them. */
export function toI420(rgba: Uint8Array, width: number, height: number, planes: Uint8Array): void {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height)
  let blueAt = width * height
  let redAt = blueAt + (blueAt >> 2)
  for (let row = 0; row < height; row += 2) {
    let from = (height - 1 - row) * width
    let to = row * width
    for (const end = to + width; to < end; from += 2, to += 2) {
      const a = pixels[from]
      const b = pixels[from + 1]
      const c = pixels[from - width]
      const d = pixels[from - width + 1]
      planes[to] = luma(a)
      planes[to + 1] = luma(b)
      planes[to + width] = luma(c)
      planes[to + width + 1] = luma(d)

      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff)
      const red = redAndBlue & 0xffff
      const blue = redAndBlue >> 16
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8
      planes[blueAt++] = (28784 * blue - 6596 * red - 22188 * green + CHROMA_OFFSET) >> 18
      planes[redAt++] = (28784 * red - 26145 * green - 2639 * blue + CHROMA_OFFSET) >> 18
    }
  }
}
