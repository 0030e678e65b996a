const POSTER_QUALITY = 0.85

/** The page's one visible canvas: the picture at half its size, so that showing it costs little. */
export interface Preview {
  /** Takes RGBA from the bottom row up. */
  update(pixels: Uint8Array): void
  /** As base64. */
  toJpeg(): string
}

function halveInto({ data, width, height }: ImageData, pixels: Uint8Array): void {
  const rowBytes = width * 8
  for (let row = 0, to = 0; row < height; row++) {
    const start = (height - 1 - row) * 2 * rowBytes
    for (let from = start; from < start + rowBytes; from += 8) {
      for (let at = from; at < from + 3; at++) {
        const above = at + rowBytes
        data[to++] = (pixels[at] + pixels[at + 4] + pixels[above] + pixels[above + 4] + 2) >> 2
      }
      data[to++] = 255
    }
  }
}

export function createPreview(): Preview {
  const canvas = document.querySelector('canvas')!
  const pen = canvas.getContext('2d')!
  const image = pen.createImageData(canvas.width, canvas.height)
  return {
    // Not `drawImage`: Chromium keeps some 500 MB of the frames that it has drawn.
    update(pixels) {
      halveInto(image, pixels)
      pen.putImageData(image, 0, 0)
    },
    toJpeg: () => canvas.toDataURL('image/jpeg', POSTER_QUALITY).split(',')[1],
  }
}
