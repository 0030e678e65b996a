/** A slope of brightness below this is no edge. Most pixels have none, and cost almost nothing. */
const FAINTEST_EDGE = 14
/** How far along its edge a pixel is blurred each way, in pixels. */
const REACH = 0.45
/** A little of each neighbour, in 256ths, softens the edge across its direction too. */
const SOFTNESS = 8
const MASKS = [0xff00ff, 0xff00]
const HALVES = 0x808080
const OPAQUE = 0xff << 24

/** The short form of FXAA, which blurs each edge along its own direction. It works in place. */
export function createFxaa(rgba: Uint8Array, width: number): () => void {
  const pixels = new Int32Array(rgba.buffer)
  const jagged = new Int32Array(pixels.length)
  const light = new Uint8Array(pixels.length)

  function blur(at: number): number {
    const rising = light[at + width + 1] - light[at - width - 1]
    const falling = light[at - width + 1] - light[at + width - 1]
    const slopeX = 2 * (light[at + 1] - light[at - 1]) + rising + falling
    const slopeY = 2 * (light[at + width] - light[at - width]) + rising - falling
    const scale = REACH / (Math.sqrt(slopeX * slopeX + slopeY * slopeY) + FAINTEST_EDGE)
    const x = Math.abs(slopeY) * scale
    const y = Math.abs(slopeX) * scale
    const diagonal = slopeX * slopeY < 0 ? width + 1 : width - 1

    // Weights in 256ths, so that red and blue can be mixed together in one number.
    const side = (x * (1 - y) * 128 + SOFTNESS) | 0
    const upright = (y * (1 - x) * 128 + SOFTNESS) | 0
    const corner = (x * y * 128) | 0
    const own = 256 - 2 * (side + upright + corner)
    let blurred = OPAQUE
    for (const mask of MASKS) {
      const sum =
        (jagged[at] & mask) * own +
        pair(at, 1, mask) * side +
        pair(at, width, mask) * upright +
        pair(at, diagonal, mask) * corner
      blurred |= ((sum + (HALVES & mask)) >>> 8) & mask
    }
    return blurred
  }

  function pair(at: number, step: number, mask: number): number {
    return (jagged[at - step] & mask) + (jagged[at + step] & mask)
  }

  return () => {
    jagged.set(pixels)
    for (let at = 0; at < jagged.length; at++) {
      const pixel = jagged[at]
      light[at] =
        (54 * (pixel & 255) + 183 * ((pixel >> 8) & 255) + 19 * ((pixel >> 16) & 255)) >> 8
    }
    for (let row = width; row < light.length - width; row += width) {
      for (let at = row + 1, end = row + width - 1; at < end; at++) {
        const slope =
          Math.abs(light[at + 1] - light[at - 1]) + Math.abs(light[at + width] - light[at - width])
        if (slope >= FAINTEST_EDGE) pixels[at] = blur(at)
      }
    }
  }
}
