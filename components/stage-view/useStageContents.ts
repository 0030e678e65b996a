import { useEffect, useState } from 'react'
import type { Scene } from '@config/types/scene'
import { contentsOf, type Detail } from '@stage/contents'
import type { LiveStage } from './liveStage'

type LoadStatus = 'loading' | 'ready' | 'adding' | 'failed'

interface Outcome {
  attempt: number
  contentsJson: string
  status: LoadStatus
}

/**
 * Keeps a stage stocked with what a scene uses, and loads again when `attempt` changes. It is
 * `adding`, and can still be drawn, while a newly placed model loads.
 */
export function useStageContents(
  live: LiveStage,
  scene: Scene,
  detail: Detail,
  attempt: number
): LoadStatus {
  const [outcome, setOutcome] = useState<Outcome>()
  const contentsJson = JSON.stringify(contentsOf(scene))

  useEffect(() => {
    let isNewest = true
    const report = (status: LoadStatus) => (): void => {
      if (isNewest) setOutcome({ attempt, contentsJson, status })
    }
    live.load(JSON.parse(contentsJson), detail).then(report('ready'), report('failed'))
    return () => {
      isNewest = false
    }
  }, [live, contentsJson, detail, attempt])

  if (outcome?.attempt !== attempt) return 'loading'
  return outcome.status === 'ready' && outcome.contentsJson !== contentsJson
    ? 'adding'
    : outcome.status
}
