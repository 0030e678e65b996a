import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { type ColorName, RADIUS, SPACE, type ToneName } from '@constants/theme'
import { Fill } from './Fill'
import { FittedText } from './FittedText'
import { Icon, type IconShape } from './Icon'
import { Press, type PressProps } from './Press'
import { Text } from './Text'

interface ToolProps extends PressProps {
  icon: IconShape
  filledIcon?: boolean
  color?: ColorName
  iconColor?: ColorName
  /** Gives it a tile to stand on. */
  tone?: ToneName
  /** For a tool whose width is set from outside: the label shrinks to fit. */
  fitted?: boolean
}

/** An icon above a label. */
export function Tool({
  label,
  icon,
  filledIcon,
  color = 'white',
  iconColor = color,
  tone,
  fitted,
  style,
  ...props
}: ToolProps): ReactElement {
  const Label = fitted ? FittedText : Text
  return (
    <Press label={label} style={[styles.tool, tone && !fitted && styles.tile, style]} {...props}>
      {tone && <Fill tone={tone} radius={RADIUS.button} glowing={tone === 'blue'} />}
      <Icon shape={icon} color={iconColor} filled={filledIcon} />
      <Label type="tiny" color={color}>
        {label}
      </Label>
    </Press>
  )
}

const styles = StyleSheet.create({
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: RADIUS.button,
  },
  tile: { minWidth: 62, minHeight: 52, paddingHorizontal: SPACE.s },
})
