const POSTER_QUALITY = 0.85

/** The page's one visible canvas: a small copy of the picture, so that showing it costs little. */
export interface Preview {
  update(picture: CanvasImageSource): void
  /** As base64. */
  toJpeg(): string
}

export function createPreview(): Preview {
  const canvas = document.querySelector('canvas')!
  const pen = canvas.getContext('2d')!
  return {
    update: (picture) => pen.drawImage(picture, 0, 0, canvas.width, canvas.height),
    toJpeg: () => canvas.toDataURL('image/jpeg', POSTER_QUALITY).split(',')[1],
  }
}
