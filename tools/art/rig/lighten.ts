import type { BufferGeometry } from 'three'
import { triangleCount } from '../kit/geometry'
import { simplify } from '../kit/simplify'
import { isSticker } from '../kit/stickers'

const FEWEST_TRIANGLES = 12
const LARGEST_ERROR = 0.3
const SEARCH_STEPS = 12

function lightenPart(part: BufferGeometry, maxError: number): BufferGeometry {
  return isSticker(part)
    ? part.clone()
    : simplify(part, FEWEST_TRIANGLES, { maxError, weight: 0.1 })
}

/** Fits parts into a budget by allowing each the same error. Stickers stay whole. */
export function lighten(parts: BufferGeometry[], triangles: number): BufferGeometry[] {
  let tooFine = 0
  let fitting = LARGEST_ERROR
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const error = (tooFine + fitting) / 2
    const total = parts.reduce((sum, part) => sum + triangleCount(lightenPart(part, error)), 0)
    if (total > triangles) tooFine = error
    else fitting = error
  }
  return parts.map((part) => lightenPart(part, fitting))
}
