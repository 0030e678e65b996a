import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { type DerivedValue, interpolate, useAnimatedStyle } from 'react-native-reanimated'
import type { Roll, RollLine } from '@modules/titles/roll'
import { TitleLine } from './TitleLine'

interface RollTrackProps {
  roll: Roll
  /** How far the head of the roll is along the track. */
  head: DerivedValue<number>
  scale: number
}

/** At 45° the horizon is as high as the eye is far, and a stretch sets how fast things shrink. */
function tiltStyle({ tilt }: Roll, scale: number): ViewStyle | null {
  return (
    tilt && {
      transform: [
        { perspective: tilt.horizon * scale },
        { rotateX: '45deg' },
        { scaleY: (Math.SQRT2 * tilt.horizon) / tilt.halfSizeAt },
      ],
    }
  )
}

function FadingLine({
  roll,
  head,
  scale,
  line,
}: RollTrackProps & { line: RollLine }): ReactElement {
  const { from, to } = roll.fade
  const { top } = line
  const fading = useAnimatedStyle(() => ({
    opacity: interpolate(head.get() - top, [from, to], [1, 0], 'clamp'),
  }))
  return (
    <Animated.View style={[styles.across, { top: top * scale }, fading]}>
      <TitleLine line={line} scale={scale} />
    </Animated.View>
  )
}

export function RollTrack({ roll, head, scale }: RollTrackProps): ReactElement {
  const length = roll.fade.to
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: (length - head.get()) * scale }],
  }))
  return (
    <View style={[styles.across, styles.hinge, tiltStyle(roll, scale)]}>
      <View style={[styles.across, styles.track, { height: length * scale }]}>
        <Animated.View style={[{ height: roll.travel.to * scale }, sliding]}>
          {roll.lines.map((line, index) => (
            <FadingLine key={index} roll={roll} head={head} scale={scale} line={line} />
          ))}
        </Animated.View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  across: { position: 'absolute', left: 0, right: 0 },
  // A view turns about its middle, so this one is a sliver on the picture's bottom edge.
  hinge: { bottom: -1, height: 2 },
  track: { bottom: 1, overflow: 'hidden' },
})
