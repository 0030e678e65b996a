import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { COLORS, RADIUS, SPACE, type ToneName, TONES } from '@constants/theme'
import { Fill } from './Fill'
import { FittedText } from './FittedText'
import { Icon, type IconShape } from './Icon'
import { Press, type PressProps } from './Press'
import { Text } from './Text'

const SIZES = {
  regular: { minHeight: 52, radius: RADIUS.button, type: 'label', icon: 22 },
  medium: { minHeight: 60, radius: RADIUS.large, type: 'heading', icon: 24 },
  large: { minHeight: 72, radius: RADIUS.large, type: 'title', icon: 28 },
} as const

interface ButtonProps extends PressProps {
  tone?: ToneName
  size?: keyof typeof SIZES
  icon?: IconShape
  filledIcon?: boolean
  /** A second, smaller line. */
  hint?: string
  /** Puts the icon above the label, for narrow buttons. */
  stacked?: boolean
  /** Shows progress in place of the icon, and takes no presses. */
  busy?: boolean
}

export function Button({
  label,
  tone = 'raised',
  size = 'regular',
  icon,
  filledIcon,
  hint,
  stacked,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { minHeight, radius, type, icon: iconSize } = SIZES[size]
  const color = TONES[tone].text
  return (
    <Press
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, stacked && styles.stacked, { minHeight, borderRadius: radius }, style]}
      {...props}
    >
      <Fill tone={tone} radius={radius} lip glowing={tone !== 'raised' && tone !== 'danger'} />
      {busy ? (
        <ActivityIndicator aria-hidden color={COLORS[color]} />
      ) : (
        icon && <Icon shape={icon} size={iconSize} color={color} filled={filledIcon} />
      )}
      {stacked ? (
        <FittedText color={color}>{label}</FittedText>
      ) : (
        <View style={styles.words}>
          <Text type={type} color={color} centered={!hint}>
            {label}
          </Text>
          {hint ? (
            <Text type="small" color={color}>
              {hint}
            </Text>
          ) : null}
        </View>
      )}
    </Press>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  stacked: {
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.s,
  },
  words: { flexShrink: 1 },
})
