import { TARGET } from '@constants/theme'
import { clamp } from '@modules/math/scalar'
import type { ViewPoint } from '@stage/types'
import type { EditorLayout } from '../editorLayout'
import type { FigureOutline } from './figureOutline'

/** Left or right of the figure, and above, beside or below its middle. */
export type Seat = [side: -1 | 1, row: -1 | 0 | 1]

/** The room that a handle and its caption take. */
export const HANDLE = { width: 76, height: 65 }
const CLEARANCE = 42
const BULGE = 12

/** The top left of a handle in the ring round a figure. The ring stays whole and on the stage. */
export function handlePlace(
  { x, top, bottom, halfWidth }: FigureOutline,
  [side, row]: Seat,
  { stage, shelf }: EditorLayout
): ViewPoint {
  const lowest = shelf.top - HANDLE.height
  const rowGap = Math.min(
    Math.max(HANDLE.height, (bottom - top) / 2 + BULGE),
    (lowest - stage.top) / 2
  )
  const middle = clamp((top + bottom - TARGET) / 2, stage.top + rowGap, lowest - rowGap)
  const leftmost = stage.left + HANDLE.width / 2 + (side > 0 ? HANDLE.width : 0)
  const reach = halfWidth + CLEARANCE + (row === 0 ? BULGE : 0)
  const centre = clamp(x + side * reach, leftmost, leftmost + stage.width - 2 * HANDLE.width)
  return { x: centre - TARGET / 2, y: middle + row * rowGap }
}

/** What a tap on a handle steps to: the next stop up, and from the last back to the first. */
export function nextStop(stops: readonly number[], value: number): number {
  return stops.find((stop) => stop > value + 0.05) ?? stops[0]
}
