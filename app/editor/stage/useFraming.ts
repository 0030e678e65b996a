import { useEffect, useEffectEvent } from 'react'
import type { FigureFrame } from '@config/types/frame'
import type { Placement } from '@config/types/scene'
import { CAMERA_ORBIT, orbitShowing, STAGING_ORBIT, type Subject } from '@modules/cameras/orbit'
import { turnBetween } from '@modules/math/scalar'
import { pointAlong } from '@modules/math/vector'
import { figureBounds } from '@modules/posing/bounds'
import { type EditorLayout, isPaletteTab, type TabName } from '../editorLayout'
import { HANDLE } from './handlePlace'
import type { Staging } from './staging'

function cornersOf(figure: FigureFrame, yaw: number, margin: number): Subject[] {
  const { top, bottom, radius } = figureBounds(figure)
  return [top, bottom].flatMap((y) =>
    [-radius, radius].map((reach) => ({
      ...pointAlong({ ...figure, y }, yaw + Math.PI / 2, reach),
      margin,
    }))
  )
}

interface Framing {
  placements: Placement[]
  selectedId: string | null
  layout: EditorLayout
  tab: TabName
}

/** Keeps the cast in view, or after a zoom by hand the selected figure, and rises to show the cameras. */
export function useFraming(
  staging: Staging,
  { placements, selectedId, layout: { aspect, stage }, tab }: Framing
): void {
  const showsCameras = tab === 'Cameras'
  const handleRoom = isPaletteTab(tab) ? HANDLE.width / stage.width : 0

  useEffect(() => {
    if (!showsCameras) return undefined
    const before = staging.orbit()
    staging.setOrbit({
      ...CAMERA_ORBIT,
      yaw: before.yaw + turnBetween(before.yaw, CAMERA_ORBIT.yaw),
    })
    return () => staging.setOrbit(before)
  }, [staging, showsCameras])

  const frame = useEffectEvent(() => {
    const orbit = staging.orbit()
    const isZoomedByHand = orbit.distance !== STAGING_ORBIT.distance
    const { focus, span } = isZoomedByHand ? orbit : STAGING_ORBIT
    const { figures } = staging.marks().frameAt(0)
    const corners = figures
      .filter(({ id }) => !isZoomedByHand || id === selectedId)
      .flatMap((figure) => cornersOf(figure, orbit.yaw, figure.id === selectedId ? handleRoom : 0))
    staging.setOrbit(orbitShowing({ ...orbit, focus, span }, corners, aspect))
  })

  useEffect(() => {
    if (!showsCameras) frame()
  }, [placements, selectedId, aspect, handleRoom, showsCameras])
}
