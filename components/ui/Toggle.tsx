import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, OUTLINE, RADIUS } from '@constants/theme'
import { Icon } from './Icon'
import { Press } from './Press'

interface ToggleProps {
  label: string
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Press
      label={label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]}>
          <Icon shape={value ? Check : X} size={16} color={value ? 'white' : 'ink'} />
        </View>
      </View>
    </Press>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: {
    width: 58,
    padding: 2,
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE,
    borderColor: COLORS.quiet,
    backgroundColor: COLORS.ink,
  },
  trackOn: { alignItems: 'flex-end', borderColor: COLORS.paleMint, backgroundColor: COLORS.mint },
  knob: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.soft,
  },
  knobOn: { backgroundColor: COLORS.ink },
})
