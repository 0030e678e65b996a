import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler'
import { useViewPoint } from '@hooks/useViewPoint'
import type { FloorPoint } from '@modules/math/vector'
import { type Grip, gripAt, pulledTo } from '@modules/directing/grip'
import type { ViewPoint } from '@stage/types'
import type { LiveSet } from './useSet'

/** A finger that has moved less than this has only selected its figure. */
const SLOP = 8

interface Finger {
  placementId: string
  start: ViewPoint
  grip: Grip
  goal: FloorPoint | null
}

interface FigureDragsProps {
  set: LiveSet
}

/** Covers the picture. Each finger leads the figure that it lands on. */
export function FigureDrags({ set: { director, stage, select } }: FigureDragsProps): ReactElement {
  const { t } = useTranslation()
  const view = useRef<View>(null)
  const pointOf = useViewPoint(view)
  const [height, setHeight] = useState(1)
  const [fingers] = useState(() => new Map<number, Finger>())

  function handleDown({ changedTouches }: GestureTouchEvent): void {
    const { figures, camera } = director.frame()
    for (const touch of changedTouches) {
      const start = pointOf(touch)
      const pickedId = stage.current?.pick(start)
      const figure = figures.find(({ id }) => id === pickedId)
      if (!figure || [...fingers.values()].some(({ placementId }) => placementId === pickedId))
        continue
      fingers.set(touch.id, {
        placementId: figure.id,
        start,
        grip: gripAt(camera, figure),
        goal: null,
      })
      select(figure.id)
    }
  }

  function handleMove({ allTouches }: GestureTouchEvent): void {
    for (const touch of allTouches) {
      const finger = fingers.get(touch.id)
      if (!finger) continue
      const { x, y } = pointOf(touch)
      const [right, down] = [x - finger.start.x, y - finger.start.y]
      if (!finger.goal && Math.hypot(right, down) < SLOP) continue
      const goal = pulledTo(finger.grip, right / height, down / height)
      fingers.set(touch.id, { ...finger, goal })
      director.drag(finger.placementId, goal, false)
    }
  }

  function handleUp({ changedTouches }: GestureTouchEvent): void {
    for (const { id } of changedTouches) {
      const finger = fingers.get(id)
      if (finger?.goal) director.drag(finger.placementId, finger.goal, true)
      fingers.delete(id)
    }
  }

  const drags = Gesture.Pan()
    .withTestId('figure-drags')
    .minDistance(0)
    .runOnJS(true)
    .onTouchesDown(handleDown)
    .onTouchesMove(handleMove)
    .onTouchesUp(handleUp)
    .onTouchesCancelled(handleUp)

  return (
    <GestureDetector gesture={drags}>
      <View
        ref={view}
        role="img"
        aria-label={t('perform.picture')}
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  )
}
