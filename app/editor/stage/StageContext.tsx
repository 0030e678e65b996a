import { createContext, useContext } from 'react'
import type { WindowPoint } from '@hooks/useViewPoint'
import type { StageHandle, ViewPoint } from '@stage/types'
import type { EditorLayout } from '../editorLayout'
import type { Staging } from './staging'

/** What the Editor's parts need in order to work on its stage. */
export interface StageAccess {
  view: StageHandle | null
  staging: Staging
  layout: EditorLayout
  toViewPoint(touch: WindowPoint): ViewPoint
  /** Loads a model that is not placed yet, so that it can be seen while it is dragged in. */
  preload(modelId: string): void
}

export const StageContext = createContext<StageAccess | null>(null)

export function useStage(): StageAccess {
  const stage = useContext(StageContext)
  if (!stage) throw new Error('useStage works only inside the Editor.')
  return stage
}
