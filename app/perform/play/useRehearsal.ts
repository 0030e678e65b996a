import { useCallback, useRef, useState } from 'react'
import type { Performance, Take } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import type { Block } from '@modules/directing/blocks'
import { withoutBlock } from '@modules/directing/keptMoves'
import { hasEvents } from '@modules/performance/performance'
import { removeCue } from '@modules/scene/dialogue'
import { selectIsReadOnly } from '@state/selectors'
import { undoEdit } from '@state/workflows/editing'
import { keepMoves } from '@state/workflows/moves'
import { type LiveSet, useSet } from '../live/useSet'
import { useKeptTake } from '../useKeptTake'

export interface Rehearsal {
  set: LiveSet
  isReadOnly: boolean
  /** Only steps of this visit: earlier ones would change things that can't be seen from here. */
  canUndo: boolean
  undo(): void
  startOver(): void
  deleteBlock(block: Block): void
  /** Pauses, and resolves with the take once every pass is saved. */
  finish(): Promise<Take>
}

/** Play's set, with each pass and each edit of the moves kept as one step of Undo. */
export function useRehearsal(firstTake: Take, earlierSteps: number): Rehearsal {
  const sceneId = firstTake.scene.id
  const dispatch = useAppDispatch()
  const loadKeptTake = useKeptTake(sceneId)
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, sceneId))
  const [start, setStart] = useState<{ take: Take; pausedAtMs?: number }>({ take: firstTake })
  const [steps, setSteps] = useState(earlierSteps)
  // The queue's own count, which is right even when a render hasn't caught up.
  const savedSteps = useRef(earlierSteps)
  const queue = useRef(Promise.resolve())

  const keep = useCallback(
    (moves: Performance | null, alsoEdit?: (scene: Scene) => Scene) => {
      if (isReadOnly) return
      queue.current = queue.current.then(async () => {
        const isKept = await dispatch(
          keepMoves(sceneId, moves && hasEvents(moves) ? moves : null, alsoEdit)
        )
        if (isKept) setSteps(++savedSteps.current)
      })
    },
    [dispatch, sceneId, isReadOnly]
  )
  const set = useSet({ ...start, mode: 'play', onPerformed: keep })
  const { director } = set

  function pause(): Take {
    director.send({ type: 'stop' })
    return { ...start.take, performance: director.pass.performance }
  }

  function reload(first?: () => void): void {
    queue.current = queue.current.then(async () => {
      first?.()
      const take = await loadKeptTake()
      if (take)
        setStart({ take, pausedAtMs: hasEvents(take.performance) ? director.actionMs() : 0 })
    })
  }

  return {
    set,
    isReadOnly,
    canUndo: steps > 0,
    undo() {
      pause()
      reload(() => {
        if (savedSteps.current === 0) return
        setSteps(--savedSteps.current)
        dispatch(undoEdit(sceneId))
      })
    },
    startOver() {
      pause()
      keep(null)
      reload()
    },
    deleteBlock(block) {
      const take = pause()
      // A line that plays by itself has no event to remove, so its cue goes.
      if (block.row === 'lines' && block.events.length === 0) {
        keep(take.performance, (scene) => removeCue(scene, block.cueId))
      } else keep(withoutBlock(take, block))
      reload()
    },
    async finish() {
      const take = pause()
      await queue.current
      return take
    },
  }
}
