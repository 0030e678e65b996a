import type { Frame } from '@config/types/frame'
import { figureBounds } from '@modules/posing/bounds'
import type { StageQueries } from '@stage/types'

/** A figure's place in the view, in layout pixels. */
export interface FigureOutline {
  x: number
  top: number
  bottom: number
  halfWidth: number
}

export function figureOutline(
  view: StageQueries,
  { figures }: Frame,
  id: string
): FigureOutline | null {
  const figure = figures.find((one) => one.id === id)
  if (!figure) return null
  const { x, z } = figure
  const { top, bottom, radius } = figureBounds(figure)
  const head = view.project({ x, y: top, z })
  const foot = view.project({ x, y: bottom, z })
  if (!head || !foot) return null
  const halfWidth = ((foot.y - head.y) * radius) / (top - bottom)
  return { x: (head.x + foot.x) / 2, top: head.y, bottom: foot.y, halfWidth }
}
