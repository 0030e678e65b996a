import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { Icon } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { COLORS, RADIUS } from '@constants/theme'
import type { Director } from '@modules/directing/director'
import { HEAD_WIDTH } from './TimelineRow'

const WIDTH = 64

interface PlayheadProps {
  director: Director
  clock: string
  pixelsPerMs: number
}

export function Playhead({ director, clock, pixelsPerMs }: PlayheadProps): ReactElement {
  const offset = useSharedValue(0)
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    const follow = (): void => offset.set(director.actionMs() * pixelsPerMs)
    follow()
    return director.subscribe(follow)
  }, [director, offset, pixelsPerMs])

  return (
    <Animated.View style={[styles.playhead, moved]}>
      <View style={styles.grip}>
        <Icon shape={ChevronLeft} size={12} color="ink" />
        <Text type="small" color="ink">
          {clock}
        </Text>
        <Icon shape={ChevronRight} size={12} color="ink" />
      </View>
      <View style={styles.line} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: HEAD_WIDTH - WIDTH / 2,
    width: WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  grip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.white,
  },
  line: { flex: 1, width: 3, backgroundColor: COLORS.white },
})
