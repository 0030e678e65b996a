import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { COLORS, RADIUS } from '@constants/theme'
import { Fill } from './Fill'
import { Icon, type IconShape } from './Icon'
import { Press } from './Press'
import { Text } from './Text'

interface SegmentedProps<Value> {
  label: string
  options: readonly { value: Value; label: string; icon?: IconShape }[]
  value: Value
  onChange(value: Value): void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Press
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isChosen && <Fill tone="blue" radius={RADIUS.button} />}
            {option.icon && (
              <Icon shape={option.icon} size={20} color={isChosen ? 'white' : 'soft'} />
            )}
            <Text type="small" color={isChosen ? 'white' : 'soft'} centered style={styles.label}>
              {option.label}
            </Text>
          </Press>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.button, backgroundColor: COLORS.ink },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
})
