import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { type ColorName, COLORS, TYPE, type TypeName } from '@constants/theme'
import { useAnnouncement } from './useAnnouncement'

const LARGEST_TEXT_SCALE = 1.2

export interface TextProps extends NativeTextProps {
  type?: TypeName
  color?: ColorName
  centered?: boolean
}

/** With the role of a status or an alert, screen readers say it when it appears or changes. */
export function Text({
  type = 'label',
  color = 'white',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const isNews = props.role === 'status' || props.role === 'alert'
  useAnnouncement(isNews && typeof props.children === 'string' ? props.children : null)
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[TYPE[type], { color: COLORS[color] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  )
}
