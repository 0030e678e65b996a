import { type ReactElement, useEffect } from 'react'
import { HAND_SIZE, PointingHand } from '@components/PointingHand'
import type { Hint } from '@config/types/settings'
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
}

function ShownOnce({ hint, x, y }: Pointing): ReactElement {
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
      motion={hint === 'drag' ? 'drag' : 'tap'}
      style={{ left: x - HAND_SIZE / 2, top: y }}
    />
  )
}

/** A hand that shows a newcomer to drag a figure in, to make it act, and to tap Record. */
export function FirstHints({ tab }: { tab: TabName }): ReactElement | null {
  const { scene, selectedId, readOnly } = useEditor()
  const { dock, shelf, hud } = useStage().layout
  const { hintsSeen } = useAppSelector(selectSettings)
  const isEmpty = scene.placements.length === 0
  const steps: [isDue: boolean, Pointing][] = [
    [isEmpty, { hint: 'drag', x: dock.left + FIRST_CARD.x, y: dock.top + FIRST_CARD.y }],
    [
      selectedId !== null,
      { hint: 'act', x: shelf.left + shelf.width / 2, y: shelf.top + shelf.height - HAND_SIZE / 2 },
    ],
    [
      scene.placements.length > 1,
      {
        hint: 'record',
        x: hud.left + hud.width - RECORD_DISC_RADIUS,
        y: hud.top + hud.height + HAND_SIZE / 4,
      },
    ],
  ]
  const due = steps.find(([isDue, { hint }]) => isDue && !hintsSeen.includes(hint))?.[1]
  return due && !readOnly && isPaletteTab(tab) ? <ShownOnce key={due.hint} {...due} /> : null
}
