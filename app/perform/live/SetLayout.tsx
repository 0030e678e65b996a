import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Backdrop } from '@components/ui/Backdrop'
import { SafeArea } from '@components/ui/SafeArea'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { PICTURE_ASPECT } from '@modules/cameras/projection'

interface SetLayoutProps {
  above?: ReactNode
  left?: ReactNode
  picture: ReactNode
  right?: ReactNode
  /** Everything below the picture. */
  children: ReactNode
}

/** The picture keeps its place in the tree, so turning the phone never interrupts it. */
export function SetLayout({ above, left, picture, right, children }: SetLayoutProps): ReactElement {
  const { width, isLandscape } = useLayout()
  return (
    <View style={styles.screen}>
      <Backdrop />
      <SafeArea gutter={SPACE.s} style={styles.content}>
        <View collapsable={false} style={isLandscape ? styles.filling : styles.bleeding}>
          {above}
          <View
            style={[styles.row, isLandscape ? styles.filling : { height: width / PICTURE_ASPECT }]}
          >
            {left}
            {picture}
            {right}
          </View>
        </View>
        {children}
      </SafeArea>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { justifyContent: 'space-between', gap: SPACE.s },
  row: { flexShrink: 1, flexDirection: 'row', gap: SPACE.s },
  filling: { flex: 1 },
  bleeding: { flexShrink: 1, marginHorizontal: -SPACE.s },
})
