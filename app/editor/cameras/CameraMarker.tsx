import MoveVertical from 'lucide-react-native/icons/move-vertical'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Camera } from '@config/types/scene'
import { COLORS, OUTLINE, TARGET } from '@constants/theme'
import { halfHeight, PICTURE_ASPECT } from '@modules/cameras/projection'
import { clamp } from '@modules/math/scalar'
import { bearing, directionTo, pointAlong } from '@modules/math/vector'
import { activateCamera, moveCamera } from '@modules/scene/cameras'
import type { StageQueries, ViewPoint } from '@stage/types'
import { useEditor } from '../EditorContext'
import { Handle } from '../stage/Handle'
import { HANDLE, nextStop } from '../stage/handlePlace'
import { type Pin, Pinned } from '../stage/Pinned'
import { useStage } from '../stage/StageContext'
import type { Drag } from '../stage/useStageDrag'
import { useEdit } from '../useEdit'

const HEIGHT_STOPS = [0.6, 1.5, 2.5, 4, 6]
const METRES_PER_PIXEL = 0.03
const SIGHT_METRES = 3
const HALF = TARGET / 2

interface CameraMarkerProps {
  camera: Camera
}

/** A camera on the stage, with the edges of what it sees. One that is out of view waits at the border. */
export function CameraMarker({ camera: { slot, x, y, z } }: CameraMarkerProps): ReactElement {
  const { t } = useTranslation()
  const isActive = useEditor().scene.activeCamera === slot
  const { view, staging, layout } = useStage()
  const edit = useEdit()
  const { left, top, width, height } = layout.stage

  function centreIn(drawn: StageQueries): ViewPoint {
    const seen = drawn.project(staging.marks().cameraAt(0, slot).position)
    const down = clamp(seen?.y ?? Infinity, top + HALF, top + height - HANDLE.height - HALF)
    // The top right corner belongs to the Height handle.
    const right = left + width - (down < top + HANDLE.height + HALF ? HANDLE.width : 0)
    const across = seen?.x ?? left + (slot * width) / 4
    return { x: clamp(across, left + HANDLE.width / 2, right - HANDLE.width / 2), y: down }
  }

  function markerPin(drawn: StageQueries): Pin {
    const centre = centreIn(drawn)
    return { x: centre.x - HALF, y: centre.y - HALF }
  }

  function sightLine(drawn: StageQueries, side: number): Pin | null {
    const { position, target, fov } = staging.marks().cameraAt(0, slot)
    const heading = bearing(position, target) + side * Math.atan(halfHeight(fov) * PICTURE_ASPECT)
    const rise = directionTo(position, target).y * SIGHT_METRES
    const from = drawn.project(position)
    const to = drawn.project(pointAlong(position, heading, SIGHT_METRES, rise))
    if (!from || !to) return null
    const [across, down] = [to.x - from.x, to.y - from.y]
    return {
      ...centreIn(drawn),
      turn: Math.atan2(down, across),
      stretch: Math.hypot(across, down) / TARGET,
    }
  }

  function handleDrag(origin: ViewPoint): Drag | null {
    if (!view) return null
    const from = centreIn(view)
    return (point) => {
      const to = view.pointOnLevel(
        { x: from.x + point.x - origin.x, y: from.y + point.y - origin.y },
        y
      )
      return { edit: (scene) => moveCamera(activateCamera(scene, slot), slot, to) }
    }
  }

  function handleLift(origin: ViewPoint): Drag {
    return (point) => ({
      edit: (scene) =>
        moveCamera(scene, slot, { x, y: y + (origin.y - point.y) * METRES_PER_PIXEL, z }),
    })
  }

  return (
    <>
      {[-1, 1].map((side) => (
        <Pinned
          key={side}
          locate={(drawn) => sightLine(drawn, side)}
          style={[styles.sight, !isActive && styles.faint]}
        />
      ))}
      <Pinned locate={markerPin} style={isActive && styles.above}>
        <Handle
          label={t('editor.cameras.move', { slot })}
          caption={isActive ? t('editor.cameras.dragMe') : null}
          icon={Video}
          numeral={slot}
          look={isActive ? 'lit' : 'plain'}
          onPress={() => edit((scene) => activateCamera(scene, slot))}
          onDrag={handleDrag}
        />
      </Pinned>
      {isActive && (
        <Pinned locate={() => ({ x: left + width - HANDLE.width / 2 - HALF, y: top })}>
          <Handle
            label={t('editor.handles.height')}
            icon={MoveVertical}
            onPress={() =>
              edit((scene) => moveCamera(scene, slot, { x, y: nextStop(HEIGHT_STOPS, y), z }))
            }
            onDrag={handleLift}
          />
        </Pinned>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  sight: { width: TARGET, height: OUTLINE, backgroundColor: COLORS.white, pointerEvents: 'none' },
  faint: { opacity: 0.35 },
  above: { zIndex: 1 },
})
