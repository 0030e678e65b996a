import type { ReactElement, WheelEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { findPlacement } from '@modules/scene/placements'
import type { ViewPoint } from '@stage/types'
import { useEditor } from '../EditorContext'
import { moving } from './figureDrags'
import { useStage } from './StageContext'
import { type Drag, useStageDrag } from './useStageDrag'

const ORBIT_PER_PIXEL = { yaw: 0.008, pitch: 0.005 }
const ZOOM_PER_WHEEL_PIXEL = 0.0015
const TAP_SLOP = 12

/** A tap selects, a drag moves a figure or else orbits, and a pinch or the wheel zooms. */
export function StageGestures(): ReactElement {
  const { scene, readOnly, select } = useEditor()
  const { view, staging, toViewPoint } = useStage()

  function orbiting(origin: ViewPoint): Drag {
    const { yaw, pitch } = staging.orbit()
    return ({ x, y }) => {
      staging.setOrbit({
        ...staging.orbit(),
        yaw: yaw - (x - origin.x) * ORBIT_PER_PIXEL.yaw,
        pitch: pitch + (y - origin.y) * ORBIT_PER_PIXEL.pitch,
      })
      return null
    }
  }

  function zoom(times: number): void {
    const orbit = staging.orbit()
    if (times > 0) staging.setOrbit({ ...orbit, distance: orbit.distance / times })
  }

  const { pan } = useStageDrag('stage', (origin) => {
    const mark = findPlacement(scene, view?.pick(origin) ?? null)
    return view && mark && !readOnly ? moving(view, scene, mark, origin) : orbiting(origin)
  })
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom(scaleChange))
  const tap = Gesture.Tap()
    .withTestId('stage-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(60_000)
    .onStart((touch) => select(view?.pick(toViewPoint(touch)) ?? null))
  const mouse = {
    onWheel: ({ deltaY }: WheelEvent) => zoom(Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL)),
  }

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...mouse} />
    </GestureDetector>
  )
}
