import NativeSlider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { type ColorName, COLORS, TARGET } from '@constants/theme'
import { Adjustable } from './Adjustable'

interface SliderProps {
  label: string
  /** From 0 to 1. */
  value: number
  onChange(value: number): void
  /** When the finger lifts, or after a step by keyboard. */
  onRelease?(value: number): void
  color?: ColorName
  style?: StyleProp<ViewStyle>
}

export function Slider({
  label,
  value,
  onChange,
  onRelease,
  color = 'sky',
  style,
}: SliderProps): ReactElement {
  function handleStep(percent: number): void {
    onChange(percent / 100)
    onRelease?.(percent / 100)
  }

  return (
    <Adjustable
      label={label}
      value={Math.round(value * 100)}
      max={100}
      step={5}
      onChange={handleStep}
      style={style}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          onValueChange={onChange}
          onSlidingComplete={onRelease}
          tapToSeek
          thumbSize={28}
          thumbTintColor={COLORS.white}
          minimumTrackTintColor={COLORS[color]}
          maximumTrackTintColor={COLORS.track}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  )
}

const styles = StyleSheet.create({ slider: { height: TARGET } })
