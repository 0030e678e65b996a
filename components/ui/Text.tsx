import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { type ColorName, COLORS, TYPE, type TypeName } from '@constants/theme'

const LARGEST_TEXT_SCALE = 1.2

export interface TextProps extends NativeTextProps {
  type?: TypeName
  color?: ColorName
  centered?: boolean
}

export function Text({
  type = 'label',
  color = 'white',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[TYPE[type], { color: COLORS[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}
