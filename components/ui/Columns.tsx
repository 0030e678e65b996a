import { Children, type ReactElement, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

interface ColumnsProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Stacks its children in portrait, and sets them side by side in landscape. Turning remounts none. */
export function Columns({ style, children }: ColumnsProps): ReactElement {
  const { isLandscape } = useLayout()
  return (
    <View style={[styles.parts, isLandscape && styles.row, style]}>
      {Children.map(children, (child) =>
        child ? <View style={isLandscape && styles.column}>{child}</View> : null
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.m },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
})
