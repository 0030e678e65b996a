import { useEffect, useState } from 'react'
import type { Scene } from '@config/types/scene'
import { contentsOf, type Detail, type StageContents } from '@stage/contents'
import type { LiveStage } from './liveStage'

type LoadStatus = 'loading' | 'ready' | 'adding' | 'failed'

interface Outcome {
  attempt: number
  modelIds: readonly string[]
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
  const contents = contentsOf(scene)
  const contentsJson = JSON.stringify(contents)

  useEffect(() => {
    const wanted: StageContents = JSON.parse(contentsJson)
    let isNewest = true
    const report = (status: LoadStatus) => (): void => {
      if (isNewest) setOutcome({ attempt, modelIds: wanted.modelIds, status })
    }
    live.load(wanted, detail).then(report('ready'), report('failed'))
    return () => {
      isNewest = false
    }
  }, [live, contentsJson, detail, attempt])

  if (outcome?.attempt !== attempt) return 'loading'
  const lacksModel = contents.modelIds.some((id) => !outcome.modelIds.includes(id))
  return outcome.status === 'ready' && lacksModel ? 'adding' : outcome.status
}
