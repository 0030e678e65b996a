import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, glow, OUTLINE, RADIUS } from '@constants/theme'
import type { Accent } from './Panel'
import { Press, type PressProps } from './Press'

interface CardProps extends PressProps {
  accent?: Accent
  radius?: number
  selected?: boolean
}

/** A pressable outlined tile that clips its picture. */
export function Card({
  accent = 'quiet',
  radius = RADIUS.button,
  selected,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const color = COLORS[accent]
  return (
    <Press
      style={[
        styles.card,
        { borderColor: color, borderRadius: radius },
        accent !== 'quiet' && { boxShadow: glow(color) },
        selected && styles.selected,
        style,
      ]}
      {...props}
    >
      <View style={[styles.inside, { borderRadius: radius - OUTLINE }]}>{children}</View>
    </Press>
  )
}

export const SELECTED_RING = {
  borderColor: COLORS.white,
  boxShadow: `0 0 0 2px ${COLORS.sky}, 0 0 12px 2px ${COLORS.sky}99`,
} as const

const styles = StyleSheet.create({
  card: { borderWidth: OUTLINE, backgroundColor: COLORS.raised },
  selected: { ...SELECTED_RING, backgroundColor: COLORS.blue },
  inside: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
})
