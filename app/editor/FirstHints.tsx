import { type ReactElement, useEffect } from 'react'
import { HAND_SIZE, type HandMotion, PointingHand } from '@components/PointingHand'
import type { Hint } from '@config/types/settings'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import type { ViewPoint } from '@stage/types'
import { selectSettings } from '@state/selectors'
import { hintSeen } from '@state/slices/settingsSlice'
import { useEditor } from './EditorContext'
import { isPaletteTab, type TabName } from './editorLayout'
import { useStage } from './stage/StageContext'

const SHOWN_MS = 9000
const FIRST_CARD = { x: 52, y: 100 }
const RECORD_DISC_RADIUS = 36

interface Pointing extends ViewPoint {
  hint: Hint
  motion: HandMotion
}

function ShownOnce({ hint, motion, x, y }: Pointing): ReactElement {
  const dispatch = useAppDispatch()

  useEffect(() => {
    const finish = (): void => void dispatch(hintSeen(hint))
    const timer = setTimeout(finish, SHOWN_MS)
    return () => {
      clearTimeout(timer)
      finish()
    }
  }, [dispatch, hint])

  return (
    <PointingHand
      testID={`hint-${hint}`}
      motion={motion}
      style={{ left: x - HAND_SIZE / 2, top: y }}
    />
  )
}

/** A hand that shows a newcomer to drag a figure in, to make it act, and to tap Record. */
export function FirstHints({ tab }: { tab: TabName }): ReactElement | null {
  const { scene, selectedId, readOnly } = useEditor()
  const { dock, shelf, hud } = useStage().layout
  const { isLandscape } = useLayout()
  const { hintsSeen } = useAppSelector(selectSettings)
  const isEmpty = scene.placements.length === 0
  const steps: [isDue: boolean, Pointing][] = [
    [
      isEmpty,
      {
        hint: 'drag',
        motion: isLandscape ? 'dragLeft' : 'dragUp',
        x: dock.left + FIRST_CARD.x,
        y: dock.top + FIRST_CARD.y,
      },
    ],
    [
      selectedId !== null,
      {
        hint: 'act',
        motion: isLandscape ? 'tapBelow' : 'tapAbove',
        x: shelf.left + shelf.width / 2,
        y: shelf.top + (isLandscape ? -HAND_SIZE : shelf.height),
      },
    ],
    [
      scene.placements.length > 1,
      {
        hint: 'record',
        motion: 'tapAbove',
        x: hud.left + hud.width - RECORD_DISC_RADIUS,
        y: hud.top + hud.height + HAND_SIZE / 4,
      },
    ],
  ]
  const due = steps.find(([isDue, { hint }]) => isDue && !hintsSeen.includes(hint))?.[1]
  return due && !readOnly && isPaletteTab(tab) ? <ShownOnce key={due.hint} {...due} /> : null
}
