import { useEffect, useState } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import type { ViewPoint } from '@stage/types'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'
import { useStage } from './StageContext'
import type { Draft } from './staging'

/** Says what would happen if the finger lifted at a point. */
export type Drag = (point: ViewPoint) => Draft | null

/** A browser also clicks whatever a drag ends on, within this long. */
const CLICK_ECHO_MS = 50
const SLOP = 8

class Finger {
  origin: ViewPoint = { x: 0, y: 0 }
  drag: Drag | null = null
  hasDragged = false

  land(origin: ViewPoint): void {
    this.origin = origin
  }

  start(drag: Drag | null): void {
    this.drag = drag
    this.hasDragged = true
  }

  lift(): void {
    this.drag = null
    if (this.hasDragged) setTimeout(() => (this.hasDragged = this.drag !== null), CLICK_ECHO_MS)
  }
}

interface StageDrag {
  pan: PanGesture
  /** Guards the press handler of the control that is dragged. */
  unlessDragged(onPress: () => void): () => void
}

/** Shows a drag on the stage as it goes, and makes it one edit when the finger lifts. */
export function useStageDrag(name: string, begin: (origin: ViewPoint) => Drag | null): StageDrag {
  const { staging, toViewPoint } = useStage()
  const { scene, select } = useEditor()
  const edit = useEdit()
  const [finger] = useState(() => new Finger())

  useEffect(
    () => () => {
      if (finger.drag) staging.setDraft(null)
    },
    [finger, staging]
  )

  const pan = Gesture.Pan()
    .withTestId(name)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .activeOffsetY([-SLOP, SLOP])
    .onBegin((touch) => finger.land(toViewPoint(touch)))
    .onStart(() => finger.start(begin(finger.origin)))
    .onUpdate((touch) => {
      const draft = finger.drag?.(toViewPoint(touch))
      if (draft !== undefined && draft !== staging.draft()) staging.setDraft(draft)
    })
    .onEnd((touch, isComplete) => {
      const draft = isComplete ? finger.drag?.(toViewPoint(touch)) : null
      if (draft && edit(draft.edit, 'place')) {
        // The stage may draw before React has heard of the edit.
        staging.setScene(draft.edit(scene))
        if (draft.ringedId) select(draft.ringedId)
      }
      if (staging.draft()) staging.setDraft(null)
    })
    .onFinalize(() => finger.lift())

  return {
    pan,
    unlessDragged: (onPress) => () => {
      if (!finger.hasDragged) onPress()
    },
  }
}
