import { type ReactElement, useState } from 'react'
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native'
import { COLORS, glow, OUTLINE, RADIUS, SPACE, TARGET, TYPE } from '@constants/theme'
import { countLetters } from '@modules/text/letters'
import { limitEdit } from '@modules/text/limitEdit'
import { Text } from './Text'

interface FieldProps extends Omit<TextInputProps, 'style' | 'onChangeText'> {
  label: string
  value: string
  /** In letters as a person sees them. */
  limit: number
  onChangeText(text: string): void
  /** For table rows: no label is drawn, and the counter only while typing or at the limit. */
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

export function Field({
  label,
  value,
  limit,
  onChangeText,
  compact,
  multiline,
  onFocus,
  onBlur,
  style,
  ...props
}: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false)
  const count = countLetters(value)
  const counter = (
    <Text
      type={compact ? 'tiny' : 'note'}
      color={count >= limit ? 'brass' : 'soft'}
      style={compact && styles.innerCounter}
    >
      {count}/{limit}
    </Text>
  )
  return (
    <View style={[styles.field, style]}>
      {!compact && (
        <View style={styles.header}>
          <Text type="small">{label}</Text>
          {counter}
        </View>
      )}
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={COLORS.quiet}
        selectionColor={COLORS.sky}
        onChangeText={(typed) => onChangeText(limitEdit(value, typed, limit))}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          compact && styles.compact,
          isFocused && styles.focused,
        ]}
        {...props}
      />
      {compact && (isFocused || count >= limit) && counter}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
  input: {
    fontFamily: TYPE.prose.fontFamily,
    fontSize: TYPE.prose.fontSize,
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    color: COLORS.white,
    backgroundColor: COLORS.ink,
    borderWidth: OUTLINE,
    borderColor: COLORS.quiet,
    borderRadius: RADIUS.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { flexGrow: 1, height: 96, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  compact: { paddingHorizontal: SPACE.s },
  focused: { borderColor: COLORS.sky, boxShadow: glow(COLORS.sky) },
  innerCounter: {
    position: 'absolute',
    right: SPACE.s,
    bottom: -5,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: COLORS.ink,
    pointerEvents: 'none',
  },
})
