import { useEffect, useState } from 'react'
import type { Scene } from '@config/types/scene'
import { contentsOf, type Detail } from '@stage/contents'
import type { LiveStage } from './liveStage'

type LoadStatus = 'loading' | 'ready' | 'adding' | 'failed'

/** A shorter wait needs no sign, which would only blink. */
const UNNOTICED_MS = 100

/**
 * Keeps a stage stocked with what a scene uses, and loads again when `attempt` changes. It is
 * `adding`, and can still be drawn, while a newly placed model is slow to load.
 */
export function useStageContents(
  live: LiveStage,
  scene: Scene,
  detail: Detail,
  attempt: number
): LoadStatus {
  const [outcome, setOutcome] = useState<{ attempt: number; status: LoadStatus }>()
  const contentsJson = JSON.stringify(contentsOf(scene))

  useEffect(() => {
    let isNewest = true
    const slow = setTimeout(
      () => setOutcome((last) => (last?.status === 'ready' ? { ...last, status: 'adding' } : last)),
      UNNOTICED_MS
    )
    const report = (status: LoadStatus) => (): void => {
      clearTimeout(slow)
      if (isNewest) setOutcome({ attempt, status })
    }
    live.load(JSON.parse(contentsJson), detail).then(report('ready'), report('failed'))
    return () => {
      isNewest = false
      clearTimeout(slow)
    }
  }, [live, contentsJson, detail, attempt])

  return outcome?.attempt === attempt ? outcome.status : 'loading'
}
