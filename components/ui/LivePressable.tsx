import { type ReactElement, useEffect, useState } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

/** A lifted finger's own press arrives within this long. */
const ECHO_MS = 400

export type TouchMoment = 'down' | 'up'

interface LivePressableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  actsOn: TouchMoment
  onPress(): void
  style(state: { pressed: boolean }): StyleProp<ViewStyle>
}

/**
 * A plain Pressable hears nothing while another finger drags, so fingers are read as a gesture.
 * Its own press is left to keyboards and screen readers.
 */
export function LivePressable({
  actsOn,
  onPress,
  style,
  disabled,
  ...props
}: LivePressableProps): ReactElement {
  const [finger, setFinger] = useState<'down' | 'lifted' | null>(null)

  useEffect(() => {
    if (finger !== 'lifted') return
    const timer = setTimeout(() => setFinger(null), ECHO_MS)
    return () => clearTimeout(timer)
  }, [finger])

  const touch = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(60_000)
    .onBegin(() => {
      setFinger('down')
      if (actsOn === 'down') onPress()
    })
    .onEnd((_, isTap) => {
      if (actsOn === 'up' && isTap) onPress()
    })
    .onFinalize(() => setFinger('lifted'))

  return (
    <GestureDetector gesture={touch} touchAction="pan-x">
      <Pressable
        {...props}
        disabled={disabled}
        onPress={() => finger ?? onPress()}
        style={({ pressed }) => style({ pressed: pressed || finger === 'down' })}
      />
    </GestureDetector>
  )
}
