import Pointer from 'lucide-react-native/icons/pointer'
import { type ReactElement, useEffect } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { COLORS, glow, RADIUS } from '@constants/theme'
import { Icon } from './ui/Icon'

export const HAND_SIZE = 52

const MOTIONS = {
  dragUp: { x: 110, y: -230, durationMs: 1300, comesBack: false },
  dragLeft: { x: -230, y: 30, durationMs: 1300, comesBack: false },
  tapAbove: { x: 0, y: -14, durationMs: 380, comesBack: true },
  tapBelow: { x: 0, y: 14, durationMs: 380, comesBack: true },
}

export type HandMotion = keyof typeof MOTIONS

interface PointingHandProps {
  motion: HandMotion
  testID: string
  style: StyleProp<ViewStyle>
}

/** Shows a gesture without words. It takes no touches, and keeps still under reduced motion. */
export function PointingHand({ motion, testID, style }: PointingHandProps): ReactElement {
  const { x, y, durationMs, comesBack } = MOTIONS[motion]
  const isStill = useReducedMotion()
  const progress = useSharedValue(0)
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x * progress.get() }, { translateY: y * progress.get() }],
  }))

  useEffect(() => {
    if (isStill) return
    progress.set(withDelay(400, withRepeat(withTiming(1, { duration: durationMs }), -1, comesBack)))
    return () => cancelAnimation(progress)
  }, [isStill, progress, durationMs, comesBack])

  return (
    <Animated.View testID={testID} aria-hidden style={[styles.hand, style, moved]}>
      <View style={motion === 'tapBelow' && styles.upsideDown}>
        <Icon shape={Pointer} size={32} color="ink" />
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    zIndex: 1,
    width: HAND_SIZE,
    height: HAND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: COLORS.brass,
    backgroundColor: COLORS.white,
    boxShadow: glow(COLORS.ink),
    pointerEvents: 'none',
  },
  upsideDown: { transform: [{ rotate: '180deg' }] },
})
