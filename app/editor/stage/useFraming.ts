import { useEffect, useEffectEvent, useRef } from 'react'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import type { Placement } from '@config/types/scene'
import { CAMERA_ORBIT, orbitLeaning, orbitShowing, STAGING_ORBIT } from '@modules/cameras/orbit'
import { turnBetween } from '@modules/math/scalar'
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

/** Keeps the cast in view, or after a zoom by hand the selected figure, and rises to show the cameras. */
export function useFraming(
  staging: Staging,
  { placements, selected, aspect, showsCameras }: Framing
): void {
  const fitted = useRef(STAGING_ORBIT.distance)

  const frame = useEffectEvent(() => {
    if (showsCameras) return
    const orbit = selected ? orbitLeaning(staging.orbit(), selected) : staging.orbit()
    const isZoomedByHand = orbit.distance !== fitted.current
    const { figures } = staging.marks().frameAt(0)
    const corners = figures
      .filter(({ id }) => !isZoomedByHand || id === selected?.id)
      .flatMap((figure) => cornersOf(figure, orbit.yaw))
    const { distance } = isZoomedByHand ? orbit : STAGING_ORBIT
    staging.setOrbit(orbitShowing({ ...orbit, distance }, corners, aspect))
    if (!isZoomedByHand) fitted.current = staging.orbit().distance
  })

  useEffect(() => frame(), [placements, selected, aspect])

  useEffect(() => {
    if (!showsCameras) return undefined
    const before = staging.orbit()
    staging.setOrbit({
      ...CAMERA_ORBIT,
      yaw: before.yaw + turnBetween(before.yaw, CAMERA_ORBIT.yaw),
    })
    return () => staging.setOrbit(before)
  }, [staging, showsCameras])
}
