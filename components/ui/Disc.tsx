import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { COLORS, RADIUS, type ToneName, TONES } from '@constants/theme'
import { Fill } from './Fill'
import { FittedText } from './FittedText'
import { Icon, type IconShape } from './Icon'
import { Press, type PressProps } from './Press'
import { Text } from './Text'

const BIG = 84

interface DiscProps extends PressProps {
  icon: IconShape
  filledIcon?: boolean
  tone?: ToneName
  size?: number
  /** The HUD's main disc: a white ring in a dark collar, with a glow. */
  crowned?: boolean
}

export function Disc({
  label,
  icon,
  filledIcon,
  tone = 'raised',
  size = 60,
  crowned,
  style,
  ...props
}: DiscProps): ReactElement {
  const { text, fill } = TONES[tone]
  const isBig = size >= BIG
  const collar = { boxShadow: `0 0 0 4px ${COLORS.ink}, 0 2px 22px 6px ${fill[0]}80` }
  return (
    <Press
      label={label}
      style={[styles.disc, { width: size, height: size }, crowned && collar, style]}
      {...props}
    >
      <Fill tone={tone} radius={size / 2} lip={!crowned} outlined={!crowned} />
      {crowned && <View style={styles.ring} />}
      <Icon shape={icon} size={Math.round(size * 0.35)} color={text} filled={filledIcon} />
      {isBig && label.includes(' ') ? (
        <Text color={text} centered style={styles.twoLines}>
          {label}
        </Text>
      ) : (
        <FittedText type={isBig ? 'heading' : 'tiny'} color={text}>
          {label}
        </FittedText>
      )}
    </Press>
  )
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingBottom: 3,
    borderRadius: RADIUS.round,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: COLORS.white,
  },
  twoLines: { maxWidth: '82%', lineHeight: 18 },
})
