import { MODELS } from '@config/catalog/models'
import type { ModelKind } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'

/** An upright cylinder round a figure's axis, in metres. */
export interface FigureBounds {
  bottom: number
  top: number
  radius: number
}

const BOUNDS_AT_SCALE_1: Readonly<Record<ModelKind, FigureBounds>> = {
  character: { bottom: 0, top: 1.9, radius: 0.5 },
  weapon: { bottom: 0, top: 1.6, radius: 0.35 },
  ship: { bottom: -0.6, top: 0.7, radius: 1.4 },
}

export function figureBounds({ modelId, y, scale }: FigureFrame): FigureBounds {
  const { bottom, top, radius } = BOUNDS_AT_SCALE_1[MODELS.get(modelId).kind]
  return { bottom: y + bottom * scale, top: y + top * scale, radius: radius * scale }
}
