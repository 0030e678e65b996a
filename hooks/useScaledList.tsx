import type { FlashListProps } from '@shopify/flash-list'
import { type ReactElement, useMemo, useState } from 'react'
import { Platform, View, type ViewProps } from 'react-native'
import { useLayout } from './useLayout'

/** FlashList's own draw distance. */
const STEP = 250

type ListProps = Pick<
  FlashListProps<unknown>,
  'CellRendererComponent' | 'drawDistance' | 'onScroll'
>

function cellOf(columns: number): ListProps['CellRendererComponent'] {
  const share = 100 / columns
  return function Cell({ index, style, ...props }: ViewProps & { index: number }): ReactElement {
    const column = { width: `${share}%`, left: `${(index % columns) * share}%` } as const
    // Recycled cells are out of order in the page, and Tab would skip some.
    return <View {...props} style={[style, column, { readingOrder: `${index}` }]} />
  }
}

/**
 * In a browser FlashList measures itself after the app is scaled up, so it takes its width and its
 * scroll offset for more than they are. These props size cells by share, and draw further ahead
 * the further it is scrolled.
 */
export function useScaledList(columns = 1): ListProps {
  const { scale } = useLayout()
  const excess = Platform.OS === 'web' ? scale - 1 : 0
  const CellRendererComponent = useMemo(() => cellOf(columns), [columns])
  const [stepsOff, setStepsOff] = useState(0)
  return {
    CellRendererComponent,
    drawDistance: STEP * (1 + 2 * stepsOff),
    onScroll({ nativeEvent: { contentOffset } }) {
      setStepsOff(Math.ceil((Math.hypot(contentOffset.x, contentOffset.y) * excess) / STEP))
    },
  }
}
