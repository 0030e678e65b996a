import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Icon, type IconShape } from '@components/ui/Icon'
import { Pill } from '@components/ui/Pill'
import { Press, type PressProps } from '@components/ui/Press'
import { Text } from '@components/ui/Text'
import { COLORS, glow, OUTLINE, RADIUS, TARGET } from '@constants/theme'
import type { ViewPoint } from '@stage/types'
import { type Drag, useStageDrag } from './useStageDrag'

const LOOKS = {
  plain: { backgroundColor: COLORS.white, borderColor: COLORS.sky, ink: 'blue' },
  danger: { backgroundColor: COLORS.white, borderColor: COLORS.danger, ink: 'crimson' },
  lit: { backgroundColor: COLORS.blue, borderColor: COLORS.white, ink: 'white' },
} as const

interface HandleProps extends Omit<PressProps, 'style'> {
  icon: IconShape
  look?: keyof typeof LOOKS
  /** The words under it, if they are not its label. */
  caption?: string | null
  numeral?: number
  onPress(): void
  onDrag?(origin: ViewPoint): Drag | null
}

export function Handle({
  label,
  icon,
  look = 'plain',
  caption = label,
  numeral,
  onPress,
  onDrag,
  ...props
}: HandleProps): ReactElement {
  const { pan, unlessDragged } = useStageDrag(
    `handle-${label}`,
    (origin) => onDrag?.(origin) ?? null
  )
  const { ink, ...colors } = LOOKS[look]
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Press label={label} onPress={unlessDragged(onPress)} style={styles.target} {...props}>
          <View style={[styles.disc, colors]}>
            <Icon shape={icon} color={ink} size={numeral ? 18 : 24} />
            {numeral ? (
              <Text type="heading" color={ink} style={styles.numeral}>
                {numeral}
              </Text>
            ) : null}
          </View>
          <View style={styles.caption}>{caption ? <Pill label={caption} small /> : null}</View>
        </Press>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, alignItems: 'center', borderRadius: RADIUS.round },
  disc: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: OUTLINE,
    boxShadow: glow(COLORS.ink),
  },
  numeral: { lineHeight: 18 },
  caption: { width: 140, marginTop: -5, alignItems: 'center', pointerEvents: 'none' },
})
