import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { COLORS, SPACE } from '@constants/theme'
import type { WindowPoint } from '@hooks/useViewPoint'
import { TimelineBlocks, type TimelineBlocksProps } from './TimelineBlocks'

export const ROW_HEIGHT = 30
export const HEAD_WIDTH = 34

interface TimelineRowProps extends TimelineBlocksProps {
  id: string
  head: ReactNode
  /** The row that was tapped or selected last. */
  isCurrent: boolean
  onTap(touch: WindowPoint): void
}

export function TimelineRow({
  id,
  head,
  isCurrent,
  onTap,
  ...blocks
}: TimelineRowProps): ReactElement {
  return (
    <GestureDetector
      gesture={Gesture.Tap().withTestId(`tap-${id}`).runOnJS(true).onStart(onTap)}
      touchAction="pan-y"
    >
      <View testID="timeline-row" collapsable={false} style={styles.row}>
        <View style={styles.head}>{head}</View>
        <View style={[styles.track, isCurrent && styles.current]}>
          <TimelineBlocks {...blocks} />
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', paddingVertical: 1 },
  head: { width: HEAD_WIDTH, justifyContent: 'center' },
  track: { flex: 1, overflow: 'hidden', borderRadius: SPACE.s, backgroundColor: COLORS.ink },
  current: { backgroundColor: COLORS.raised },
})
