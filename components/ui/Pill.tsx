import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { RADIUS, type ToneName, TONES } from '@constants/theme'
import { Fill } from './Fill'
import { Icon, type IconShape } from './Icon'
import { Text } from './Text'

interface PillProps {
  label: string
  tone?: ToneName
  icon?: IconShape
  filledIcon?: boolean
  small?: boolean
  style?: StyleProp<ViewStyle>
}

export function Pill({
  label,
  tone = 'dark',
  icon,
  filledIcon,
  small,
  style,
}: PillProps): ReactElement {
  const color = TONES[tone].text
  return (
    <View style={[styles.pill, small && styles.small, style]}>
      <Fill tone={tone} radius={small ? RADIUS.field : RADIUS.button} outlined={false} />
      {icon && <Icon shape={icon} size={small ? 13 : 16} color={color} filled={filledIcon} />}
      <Text type={small ? 'tiny' : 'small'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    pointerEvents: 'none',
  },
  small: { gap: 4, paddingHorizontal: 8, paddingVertical: 3 },
  label: { flexShrink: 1 },
})
