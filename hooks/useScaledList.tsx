import type { FlashListProps } from '@shopify/flash-list'
import { type ReactElement, useMemo } from 'react'
import { View, type ViewProps } from 'react-native'
import { useLayout } from './useLayout'

const LONGEST_ITEM = 200

type ListProps = Pick<FlashListProps<unknown>, 'CellRendererComponent' | 'drawDistance'>

function cellOf(columns: number): ListProps['CellRendererComponent'] {
  const share = 100 / columns
  return function Cell({ index, style, ...props }: ViewProps & { index: number }): ReactElement {
    const column = { width: `${share}%`, left: `${(index % columns) * share}%` } as const
    return <View {...props} style={[style, column]} />
  }
}

/**
 * In a browser FlashList measures itself after the app is scaled up, so it takes its width and its
 * scroll offset for more than they are. These props size cells by share, and then draw every one.
 */
export function useScaledList(count: number, columns = 1): ListProps {
  const { scale } = useLayout()
  const CellRendererComponent = useMemo(() => cellOf(columns), [columns])
  return { CellRendererComponent, drawDistance: scale > 1 ? count * LONGEST_ITEM : undefined }
}
