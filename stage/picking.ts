import { MODELS } from '@config/catalog/models'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp, smoothstep } from '@modules/math/scalar'
import { pointAlong, pointBetween } from '@modules/math/vector'
import { figureBounds } from '@modules/posing/bounds'
import type { Lens } from './lens'
import type { ViewPoint } from './types'

const SMALLEST_TOUCH_RADIUS = 24
/** Bounds are generous. This share of them is sure to be the figure itself. */
const SOLID_SHARE = 0.7

/** The ends of the capsule that stands for a figure. A fallen character's lies back from its mark. */
function spineOf(figure: FigureFrame): { foot: Vec3; head: Vec3; radius: number } {
  const { bottom, top, radius } = figureBounds(figure)
  const inset = Math.min(radius * SOLID_SHARE, (top - bottom) / 2)
  const foot = { x: figure.x, y: bottom + inset, z: figure.z }
  const upright = { ...foot, y: top - inset }
  const isCharacter = MODELS.get(figure.modelId).kind === 'character'
  const lying = pointAlong(foot, figure.rotY, isCharacter ? foot.y - upright.y : 0)
  return { foot, head: pointBetween(upright, lying, smoothstep(0.2, 0.6, figure.fallen)), radius }
}

function distanceToSegment(point: ViewPoint, from: ViewPoint, to: ViewPoint): number {
  const x = to.x - from.x
  const y = to.y - from.y
  const share = clamp(
    ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y || 1),
    0,
    1
  )
  return Math.hypot(point.x - from.x - x * share, point.y - from.y - y * share)
}

/** The frontmost figure that is squarely under a finger, or else the one that it misses least. */
export function pickFigure(
  lens: Lens,
  figures: readonly FigureFrame[],
  point: ViewPoint
): string | null {
  const touched = figures.flatMap((figure) => {
    const { foot, head, radius } = spineOf(figure)
    const from = lens.project(foot)
    const to = lens.project(head)
    if (figure.presence === 0 || !from || !to) return []
    const nearness = lens.pixelsPerMetre(pointBetween(foot, head, 0.5))
    const distance = distanceToSegment(point, from, to)
    if (distance > Math.max(SMALLEST_TOUCH_RADIUS, radius * nearness)) return []
    return {
      id: figure.id,
      nearness,
      miss: Math.max(0, distance - radius * nearness * SOLID_SHARE),
    }
  })
  touched.sort((one, other) => one.miss - other.miss || other.nearness - one.nearness)
  return touched[0]?.id ?? null
}
