import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

interface SafeAreaProps extends ViewProps {
  gutter?: number
}

/** Fills its parent, keeps its children clear of notches, and lets touches through its gaps. */
export function SafeArea({ gutter = SPACE.m, style, ...props }: SafeAreaProps): ReactElement {
  const { top, right, bottom, left } = useLayout().insets
  const padding = {
    paddingTop: Math.max(top, gutter),
    paddingRight: Math.max(right, gutter),
    paddingBottom: Math.max(bottom, gutter),
    paddingLeft: Math.max(left, gutter),
  }
  return <View style={[styles.area, padding, style]} {...props} />
}

const styles = StyleSheet.create({ area: { flex: 1, pointerEvents: 'box-none' } })
