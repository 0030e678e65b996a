import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { COLORS, glow, RADIUS, SPACE } from '@constants/theme'
import { Icon, type IconShape } from './Icon'
import { Text } from './Text'

interface BubbleProps extends ViewProps {
  message: string
  icon?: IconShape
}

export function Bubble({ message, icon, style, ...props }: BubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, style]} {...props}>
      {icon && <Icon shape={icon} color="blue" />}
      <Text role="status" color="ink" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.panel,
    backgroundColor: COLORS.white,
    boxShadow: glow(COLORS.ink),
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
})
