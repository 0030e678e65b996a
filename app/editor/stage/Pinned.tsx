import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import type { Frame } from '@config/types/frame'
import type { StageQueries, ViewPoint } from '@stage/types'
import { useStage } from './StageContext'

/** Where the top left corner goes. A line also turns and stretches from there. */
export interface Pin extends ViewPoint {
  turn?: number
  stretch?: number
}

const OUT_OF_SIGHT: Pin = { x: -10_000, y: 0 }

interface PinnedProps {
  /** Asked after each drawn frame, with the scene on its marks. Null hides it. */
  locate(view: StageQueries, marks: Frame): Pin | null
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Keeps its children over a place on the stage, with no render as the stage moves. */
export function Pinned({ locate, style, children }: PinnedProps): ReactElement {
  const { view, staging } = useStage()
  const pin = useSharedValue(OUT_OF_SIGHT)
  const pinFor = useEffectEvent((marks: Frame) => (view && locate(view, marks)) ?? OUT_OF_SIGHT)

  useEffect(() => {
    let last = OUT_OF_SIGHT
    return staging.watch((marks) => {
      const next = pinFor(marks)
      const isStill = next.x === last.x && next.y === last.y && next.stretch === last.stretch
      if (!isStill) pin.set((last = next))
    })
  }, [staging, pin])

  const placed = useAnimatedStyle(() => {
    const { x, y, turn = 0, stretch = 1 } = pin.get()
    return {
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${turn}rad` },
        { scaleX: stretch },
      ],
    }
  })

  return <Animated.View style={[styles.pinned, style, placed]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left center' },
})
