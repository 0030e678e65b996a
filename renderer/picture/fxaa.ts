/** A slope of brightness below this is no edge. Most pixels have none, and cost almost nothing. */
const FAINTEST_EDGE = 12
/** How far along its edge a pixel is blurred each way, in pixels. */
const REACH = 0.45
/** A little of each neighbour softens the edge across its direction too. */
const SOFTNESS = 1 / 32

/**
 * The short form of FXAA, which blurs each edge along its own direction. It smooths a plane of
 * brightness in place. Colour needs none, as video keeps only its mean over four pixels.
 */
export function createFxaa(luma: Uint8Array, width: number): () => void {
  const jagged = new Uint8Array(luma.length)

  function blur(at: number): number {
    const own = jagged[at]
    const rising = jagged[at + width + 1] - jagged[at - width - 1]
    const falling = jagged[at - width + 1] - jagged[at + width - 1]
    const slopeX = 2 * (jagged[at + 1] - jagged[at - 1]) + rising + falling
    const slopeY = 2 * (jagged[at + width] - jagged[at - width]) + rising - falling
    const scale = REACH / (Math.sqrt(slopeX * slopeX + slopeY * slopeY) + FAINTEST_EDGE)
    const x = Math.abs(slopeY) * scale
    const y = Math.abs(slopeX) * scale
    const diagonal = slopeX * slopeY < 0 ? width + 1 : width - 1
    const pull =
      pullOn(at, 1) * ((x * (1 - y)) / 2 + SOFTNESS) +
      pullOn(at, width) * ((y * (1 - x)) / 2 + SOFTNESS) +
      pullOn(at, diagonal) * ((x * y) / 2)
    return own + pull + 0.5
  }

  /** How much brighter than a pixel its two neighbours are, a step each way. */
  function pullOn(at: number, step: number): number {
    return jagged[at - step] + jagged[at + step] - 2 * jagged[at]
  }

  return () => {
    jagged.set(luma)
    for (let row = width; row < jagged.length - width; row += width) {
      for (let at = row + 1, end = row + width - 1; at < end; at++) {
        const slope =
          Math.abs(jagged[at + 1] - jagged[at - 1]) +
          Math.abs(jagged[at + width] - jagged[at - width])
        if (slope >= FAINTEST_EDGE) luma[at] = blur(at)
      }
    }
  }
}
