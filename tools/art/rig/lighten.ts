import { type BufferGeometry, Triangle, Vector3 } from 'three'
import { boundsOf, indicesOf, triangleCount } from '../kit/geometry'
import { SELF_LIT } from '../kit/paint'
import { simplify } from '../kit/simplify'
import { isSticker } from '../kit/stickers'

const FEWEST_TRIANGLES = 12
const LARGEST_ERROR = 0.3
const SEARCH_STEPS = 10
/** Parts thinner than this, in metres, are allowed less than the full error. */
const STURDY = 0.045

/** Twice the volume over the area, which is the radius of a wire. */
function thickness(part: BufferGeometry): number {
  const { position } = part.attributes
  const centre = boundsOf(part).getCenter(new Vector3())
  const indices = indicesOf(part)
  const face = new Triangle()
  let volume = 0
  let area = 0
  for (let corner = 0; corner < indices.length; corner += 3) {
    face.setFromAttributeAndIndices(
      position,
      indices[corner],
      indices[corner + 1],
      indices[corner + 2]
    )
    area += face.getArea()
    volume += (face.getArea() * face.getNormal(new Vector3()).dot(face.a.clone().sub(centre))) / 3
  }
  return (2 * Math.abs(volume)) / area
}

/** Spectacles and trim would vanish at the error that suits a head, and lights draw the eye. */
function tolerance(part: BufferGeometry): number {
  const isLight = part.attributes.color.getW(0) < SELF_LIT
  return Math.min(isLight ? 0.4 : 1, Math.max(0.3, thickness(part) / STURDY))
}

/** Fits parts into a budget, with the least error that does it. Stickers stay whole. */
export function lighten(parts: BufferGeometry[], triangles: number): BufferGeometry[] {
  const tolerances = parts.map(tolerance)
  const within = (error: number): BufferGeometry[] =>
    parts.map((part, index) =>
      isSticker(part)
        ? part
        : simplify(part, FEWEST_TRIANGLES, { maxError: error * tolerances[index], weight: 0.1 })
    )
  let tooFine = 0
  let fitting = LARGEST_ERROR
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const error = (tooFine + fitting) / 2
    const total = within(error).reduce((sum, part) => sum + triangleCount(part), 0)
    if (total > triangles) tooFine = error
    else fitting = error
  }
  return within(fitting)
}
