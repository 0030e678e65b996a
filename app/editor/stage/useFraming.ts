import { useEffect, useEffectEvent } from 'react'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import type { Placement } from '@config/types/scene'
import { CAMERA_ORBIT, orbitLeaning, orbitShowing } from '@modules/cameras/orbit'
import { pointAlong } from '@modules/math/vector'
import { figureBounds } from '@modules/posing/bounds'
import type { Staging } from './staging'

function cornersOf(figure: FigureFrame, yaw: number): Vec3[] {
  const { top, bottom, radius } = figureBounds(figure)
  return [top, bottom].flatMap((y) =>
    [-radius, radius].map((reach) => pointAlong({ ...figure, y }, yaw + Math.PI / 2, reach))
  )
}

interface Framing {
  placements: Placement[]
  selected: Placement | undefined
  aspect: number
  showsCameras: boolean
}

/** Backs the view away when an edit leaves someone out of sight, and lifts it to show the cameras. */
export function useFraming(
  staging: Staging,
  { placements, selected, aspect, showsCameras }: Framing
): void {
  const showEveryone = useEffectEvent(() => {
    if (showsCameras) return
    const orbit = selected ? orbitLeaning(staging.orbit(), selected) : staging.orbit()
    const { figures } = staging.marks().frameAt(0)
    const corners = figures.flatMap((figure) => cornersOf(figure, orbit.yaw))
    staging.setOrbit(orbitShowing(orbit, corners, aspect))
  })

  useEffect(() => showEveryone(), [placements, selected])

  useEffect(() => {
    if (!showsCameras) return undefined
    const before = staging.orbit()
    staging.setOrbit({ ...CAMERA_ORBIT, yaw: before.yaw })
    return () => staging.setOrbit(before)
  }, [staging, showsCameras])
}
