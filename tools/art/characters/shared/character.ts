import { boundsOf, merge } from '../../kit/geometry'
import type { Point } from '../../kit/points'
import type { Blueprint } from '../../rig/blueprint'
import { listParts, type Parts } from '../../rig/parts'
import { skeleton } from '../../rig/skeleton'
import { BROW_RISE, type Face, nearEye } from './face'
import { onFront } from './head'

/** Puts bound parts on the shared skeleton, with this face's pivots. */
export function character(face: Face, hairPivot: Point, body: Parts): Blueprint {
  const { surface, eye, mouthY } = face
  const bounds = boundsOf(merge(listParts(body)))
  return {
    body,
    joints: skeleton({
      mouth: onFront(surface, [0, mouthY]),
      eye: onFront(surface, eye),
      brow: onFront(surface, nearEye(face, [0, BROW_RISE])[0]),
      hair: hairPivot,
    }),
    extras: { height: Number(bounds.max.y.toFixed(2)) },
  }
}
