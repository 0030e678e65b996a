import { useEffect, useState } from 'react'
import type { Scene } from '@config/types/scene'
import { contentsOf, type Detail } from '@stage/contents'
import type { LiveStage } from './liveStage'

type LoadStatus = 'loading' | 'ready' | 'failed'

/**
 * Keeps a stage stocked with what a scene uses, and loads again when `attempt` changes. It stays
 * ready while a newly placed model loads.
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
    const report = (status: LoadStatus) => (): void => {
      if (isNewest) setOutcome({ attempt, status })
    }
    live.load(JSON.parse(contentsJson), detail).then(report('ready'), report('failed'))
    return () => {
      isNewest = false
    }
  }, [live, contentsJson, detail, attempt])

  return outcome?.attempt === attempt ? outcome.status : 'loading'
}
