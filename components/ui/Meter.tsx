import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type ColorName, COLORS } from '@constants/theme'

interface MeterProps {
  label: string
  /** From 0 to 1. */
  value: number
  segments?: number
  color?: ColorName
  vertical?: boolean
  style?: StyleProp<ViewStyle>
}

export function Meter({
  label,
  value,
  segments = 14,
  color = 'brass',
  vertical,
  style,
}: MeterProps): ReactElement {
  const lit = Math.round(value * segments)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={[vertical ? styles.upright : styles.level, style]}
    >
      {Array.from({ length: segments }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < lit && { backgroundColor: COLORS[color] }]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', gap: 3, height: 20 },
  upright: { flexDirection: 'column-reverse', gap: 3, width: 36, height: 94 },
  segment: { flex: 1, borderRadius: 4, backgroundColor: COLORS.track },
})
