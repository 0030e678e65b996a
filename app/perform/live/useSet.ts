import { type RefObject, useMemo, useRef, useState } from 'react'
import { type CameraStills, useCameraStills } from '@hooks/useCameraStills'
import type { Director } from '@modules/directing/director'
import { type CastMember, castOf } from '@modules/performance/cast'
import type { StageHandle } from '@stage/types'
import { type DirectingOptions, useDirector } from './useDirector'

/** What the live controls of Play and Record share. */
export interface LiveSet {
  director: Director
  stage: RefObject<StageHandle | null>
  stills: CameraStills
  cast: CastMember[]
  /** Whom the action discs command. */
  star: CastMember | undefined
  select(placementId: string): void
  isStageReady: boolean
  onStageReady(): void
}

export function useSet(options: Omit<DirectingOptions, 'isStageReady'>): LiveSet {
  const stage = useRef<StageHandle>(null)
  const [isStageReady, setStageReady] = useState(false)
  const [selectedId, select] = useState<string>()
  const director = useDirector({ ...options, isStageReady })
  const cast = useMemo(() => castOf(options.take.scene), [options.take.scene])
  return {
    director,
    stage,
    stills: useCameraStills(stage, isStageReady ? director.engine : null),
    cast,
    star: cast.find(({ mark }) => mark.id === selectedId) ?? cast[0],
    select,
    isStageReady,
    onStageReady: () => setStageReady(true),
  }
}
