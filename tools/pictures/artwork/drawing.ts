import sharp from 'sharp'

export function svg(width: number, height: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`
  )
}

/** A square that is lightest just above its middle, where a face goes. */
export function glowingSquare(size: number, colors: readonly string[], extra = ''): Buffer {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`
  )
  return svg(
    size,
    size,
    `<radialGradient id="glow" cy=".4" r=".75">${stops.join('')}</radialGradient><rect width="100%" height="100%" fill="url(#glow)"/>${extra}`
  )
}

/** Crops a cut-out to what it shows, and centres that in a clear box. */
export function fitInto(cutOut: Buffer, width: number, height: number): Promise<Buffer> {
  return sharp(cutOut)
    .trim({ threshold: 8 })
    .resize(width, height, { fit: 'contain', background: 'transparent' })
    .toBuffer()
}
