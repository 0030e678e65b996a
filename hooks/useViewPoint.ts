import { type RefObject, useCallback } from 'react'
import type { View } from 'react-native'
import type { ViewPoint } from '@stage/types'
import { useLayout } from './useLayout'

export interface WindowPoint {
  absoluteX: number
  absoluteY: number
}

/** Turns a gesture's place in the window into layout pixels inside a view, at any screen scale. */
export function useViewPoint(viewRef: RefObject<View | null>): (touch: WindowPoint) => ViewPoint {
  const { scale } = useLayout()
  return useCallback(
    ({ absoluteX, absoluteY }) => {
      const { x, y } = viewRef.current?.getBoundingClientRect() ?? { x: 0, y: 0 }
      return { x: (absoluteX - x) / scale, y: (absoluteY - y) / scale }
    },
    [viewRef, scale]
  )
}
