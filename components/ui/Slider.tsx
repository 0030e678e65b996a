import { type ReactElement, useRef, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { type ColorName, COLORS, RADIUS, TARGET } from '@constants/theme'
import { useViewPoint, type WindowPoint } from '@hooks/useViewPoint'
import { clamp } from '@modules/math/scalar'
import { Adjustable } from './Adjustable'

const KNOB = 30
const TRACK = 12
/** Less than a scroll view waits for, so a sideways drag is the slider's. */
const SLOP = 4

interface SliderProps {
  label: string
  /** From 0 to 1. */
  value: number
  onChange(value: number): void
  /** When the finger lifts, or after a step by keyboard. */
  onRelease?(): void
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
  const track = useRef<View>(null)
  const pointOf = useViewPoint(track)
  const [width, setWidth] = useState(0)
  const travel = Math.max(1, width - KNOB)
  const valueAt = (touch: WindowPoint): number =>
    clamp((pointOf(touch).x - KNOB / 2) / travel, 0, 1)

  function jumpTo(next: number): void {
    onChange(next)
    onRelease?.()
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .onUpdate((touch) => onChange(valueAt(touch)))
    .onEnd(() => onRelease?.())
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => jumpTo(valueAt(touch)))

  return (
    <Adjustable
      label={label}
      value={Math.round(value * 100)}
      max={100}
      step={5}
      onChange={(percent) => jumpTo(percent / 100)}
      style={[styles.slider, style]}
    >
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View collapsable={false} style={styles.reach}>
          <View
            ref={track}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.track}
          >
            <View
              style={[
                styles.filled,
                { width: KNOB + value * travel, backgroundColor: COLORS[color] },
              ]}
            >
              <View style={[styles.knob, { boxShadow: `0 0 10px ${COLORS[color]}99` }]} />
            </View>
          </View>
        </View>
      </GestureDetector>
    </Adjustable>
  )
}

const styles = StyleSheet.create({
  slider: { borderRadius: RADIUS.field, cursor: 'pointer' },
  reach: { height: TARGET, justifyContent: 'center' },
  track: { borderRadius: RADIUS.round, backgroundColor: COLORS.track },
  filled: { height: TRACK, borderRadius: RADIUS.round },
  knob: {
    position: 'absolute',
    top: (TRACK - KNOB) / 2,
    right: 0,
    width: KNOB,
    height: KNOB,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.white,
  },
})
