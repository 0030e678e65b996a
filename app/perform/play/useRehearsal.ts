import { useCallback, useRef, useState } from 'react'
import type { Performance, Take } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import type { Block } from '@modules/directing/blocks'
import { asKeptMoves, movesToStore, withoutBlock } from '@modules/directing/keptMoves'
import { EMPTY_PERFORMANCE, hasEvents } from '@modules/performance/performance'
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
  /** Pauses, and resolves once every step is saved, or the disk has refused one. */
  finish(): Promise<{ take: Take; isSaved: boolean }>
}

interface Step {
  /** What the step leads to. */
  take: Take
  alsoEdit?(scene: Scene): Scene
}

/**
 * Play's set, with each pass and each edit of the moves kept as one step of Undo. A step that the
 * disk refuses is tried again with the next, and by `finish`.
 */
export function useRehearsal(firstTake: Take, earlierSteps: number): Rehearsal {
  const sceneId = firstTake.scene.id
  const dispatch = useAppDispatch()
  const loadKeptTake = useKeptTake(sceneId)
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, sceneId))
  const [start, setStart] = useState<{ take: Take; pausedAtMs?: number }>({ take: firstTake })
  const [steps, setSteps] = useState(earlierSteps)
  // The queue's own count, which is right even when a render hasn't caught up.
  const queuedSteps = useRef(earlierSteps)
  const unsaved = useRef<Step[]>([])
  const queue = useRef(Promise.resolve())

  const keep = useCallback(
    (step?: Step) => {
      if (isReadOnly) return
      queue.current = queue.current.then(async () => {
        if (step) {
          unsaved.current.push(step)
          setSteps(++queuedSteps.current)
        }
        for (const { take, alsoEdit } of [...unsaved.current]) {
          if (!(await dispatch(keepMoves(sceneId, movesToStore(take), alsoEdit)))) return
          unsaved.current.shift()
        }
      })
    },
    [dispatch, sceneId, isReadOnly]
  )
  const onPerformed = useCallback(
    (performance: Performance) => keep({ take: { ...start.take, performance } }),
    [keep, start.take]
  )
  const set = useSet({ ...start, mode: 'play', onPerformed })
  const { director } = set

  function pause(): Take {
    director.send({ type: 'stop' })
    return { ...start.take, performance: director.pass.performance }
  }

  function reload(first?: () => void): void {
    queue.current = queue.current.then(async () => {
      first?.()
      const take = unsaved.current.at(-1)?.take ?? (await loadKeptTake())
      if (!take) return
      const pausedAtMs = hasEvents(take.performance) ? director.actionMs() : 0
      // A copy, since the set starts afresh only for a take that it hasn't seen.
      setStart({ take: { ...take }, pausedAtMs })
    })
  }

  const finish: Rehearsal['finish'] = async () => {
    const take = pause()
    keep()
    await queue.current
    return { take, isSaved: unsaved.current.length === 0 }
  }

  return {
    set,
    isReadOnly,
    canUndo: steps > 0,
    undo() {
      pause()
      reload(() => {
        if (queuedSteps.current === 0) return
        setSteps(--queuedSteps.current)
        if (!unsaved.current.pop()) dispatch(undoEdit(sceneId))
      })
    },
    startOver() {
      keep({ take: { ...pause(), performance: EMPTY_PERFORMANCE } })
      reload()
    },
    deleteBlock(block) {
      const before = pause()
      // A line that plays by itself has no event to remove, so its cue goes.
      if (block.row === 'lines' && block.events.length === 0) {
        const alsoEdit = (scene: Scene): Scene => removeCue(scene, block.cueId)
        const edited = { ...before, scene: alsoEdit(before.scene) }
        keep({ take: { ...edited, performance: asKeptMoves(edited, before) }, alsoEdit })
      } else keep({ take: { ...before, performance: withoutBlock(before, block) } })
      reload()
    },
    finish,
  }
}
