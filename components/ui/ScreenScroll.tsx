import type { ReactElement } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

/** The rest of a Screen. It reaches past the gutter, so it clips no glow and scrolls to the very edge. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const floor = Math.max(useLayout().insets.bottom, SPACE.m)
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.frame, { marginBottom: -floor }]}
      contentContainerStyle={[styles.content, { paddingBottom: floor }, contentContainerStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACE.m, marginTop: -SPACE.s },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.m, paddingTop: SPACE.s },
})
