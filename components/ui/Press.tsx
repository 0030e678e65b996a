import type { ReactElement, ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { DISABLED_OPACITY, TARGET } from '@constants/theme'
import { useSound } from '@context/SoundContext'
import { useHaptics } from '@hooks/useHaptics'
import { LivePressable, type TouchMoment } from './LivePressable'

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string
  onPress?(): void
  /** For controls whose result has its own sound. */
  silent?: boolean
  /**
   * For performing: it also acts while another finger drags. A control that opens a screen takes
   * `up`, or the lifting finger would press whatever had appeared under it.
   */
  live?: TouchMoment
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** What every control is made of: a named target that sinks, clicks and vibrates. */
export function Press({
  label,
  onPress,
  silent,
  live,
  disabled,
  role = 'button',
  style,
  ...props
}: PressProps): ReactElement {
  const sound = useSound()
  const vibrate = useHaptics()

  function handlePress(): void {
    if (!silent) sound.playEffect('tap')
    vibrate('tap')
    onPress?.()
  }

  const target = {
    role,
    'aria-label': label,
    disabled,
    onPress: handlePress,
    style: ({ pressed }: { pressed: boolean }): StyleProp<ViewStyle> => [
      styles.target,
      style,
      pressed && styles.sunk,
      disabled && styles.disabled,
    ],
    ...props,
  }
  return live ? <LivePressable {...target} actsOn={live} /> : <Pressable {...target} />
}

const styles = StyleSheet.create({
  // Android's gestures pass through a view with no background drawable, and any radius gives it one.
  target: { minWidth: TARGET, minHeight: TARGET, borderRadius: 0, userSelect: 'none' },
  sunk: { transform: [{ translateY: 3 }] },
  disabled: { opacity: DISABLED_OPACITY },
})
