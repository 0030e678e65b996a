import { type BufferGeometry, MathUtils, type PerspectiveCamera, Vector3 } from 'three'
import { TAU, turnBetween } from '@modules/math/scalar'

/**
 * Scenery that surrounds the stage. Its triangles are listed slice by slice round the circle, so a
 * camera draws a run of them and skips what is behind it. Those that fit no slice come last.
 */
export interface Ring {
  /** No slice reaches nearer to the stage's centre. */
  radius: number
  /** Where each slice begins in the index, and where the last one ends. */
  starts: number[]
}

/** The headings between which a camera sees. */
type Arc = [from: number, to: number]

export const SLICES = 72
export const SLICE_ANGLE = TAU / SLICES
/** A triangle is listed under the first slice that it touches, and may cross this many more. */
export const SLICE_OVERHANG = 2

const CORNERS = [-1, 1].flatMap((x) => [-1, 1].map((y) => new Vector3(x, y, 0)))
const sight = new Vector3()

export function headingOf({ x, z }: Vector3): number {
  return Math.atan2(x, z)
}

/** Null for a camera that looks so steeply up or down that it sees all round. */
export function arcSeenBy(camera: PerspectiveCamera): Arc | null {
  const ahead = headingOf(camera.getWorldDirection(sight))
  const turns = CORNERS.map((corner) =>
    turnBetween(ahead, headingOf(sight.copy(corner).unproject(camera).sub(camera.position)))
  )
  const [from, to] = [Math.min(...turns), Math.max(...turns)]
  return Math.max(-from, to) < Math.PI / 2 ? [ahead + from, ahead + to] : null
}

/** Leaves in the geometry's groups only the slices that can be seen from `eye`: two runs at most. */
export function cullRing(
  geometry: BufferGeometry,
  { radius, starts }: Ring,
  eye: Vector3,
  arc: Arc | null
): void {
  geometry.clearGroups()
  if (!arc || Math.hypot(eye.x, eye.z) >= radius) return geometry.addGroup(0, Infinity)

  // Seen from the centre, a line of sight meets the ring this far from where it ends up.
  const skewOf = (heading: number): number =>
    Math.asin((eye.x * Math.cos(heading) - eye.z * Math.sin(heading)) / radius)
  const [from, to] = arc
  const first = Math.floor((from + Math.min(0, skewOf(from))) / SLICE_ANGLE) - SLICE_OVERHANG
  const count = Math.ceil((to + Math.max(0, skewOf(to))) / SLICE_ANGLE) - first
  const start = MathUtils.euclideanModulo(first, SLICES)
  const end = start + Math.min(count, SLICES)
  if (end > SLICES) {
    geometry.addGroup(0, starts[end - SLICES])
    geometry.addGroup(starts[start], Infinity)
  } else {
    geometry.addGroup(starts[start], starts[end] - starts[start])
    geometry.addGroup(starts[SLICES], Infinity)
  }
}
