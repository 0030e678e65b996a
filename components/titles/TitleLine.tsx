import type { ReactElement } from 'react'
import { StyleSheet, Text } from 'react-native'
import { FONTS } from '@constants/theme'
import type { RollLine } from '@modules/titles/roll'

interface TitleLineProps {
  line: RollLine
  scale: number
}

/** It is part of a picture, so the system's text size leaves it alone. */
export function TitleLine({ line, scale }: TitleLineProps): ReactElement {
  const { font, size, lineHeight, color } = line.lettering
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.line,
        { fontFamily: FONTS[font], fontSize: size * scale, lineHeight: lineHeight * scale, color },
      ]}
    >
      {line.text}
    </Text>
  )
}

const styles = StyleSheet.create({
  line: { textAlign: 'center', includeFontPadding: false },
})
