import Play from 'lucide-react-native/icons/play'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Fill } from '@components/ui/Fill'
import { Icon } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { COLORS, RADIUS } from '@constants/theme'

// A logo, so it is spelled the same in every language. The play button is its "o".
const START = { text: 'Scen', color: 'white' } as const
const END = { text: 'naut', color: 'brass' } as const

interface WordmarkProps {
  size: number
  style?: StyleProp<ViewStyle>
}

export function Wordmark({ size, style }: WordmarkProps): ReactElement {
  const { t } = useTranslation()
  const depth = size / 14
  const disc = size * 0.66
  const letters = { fontSize: size, lineHeight: size * 1.2, paddingHorizontal: size / 30 }

  const word = ({ text, color }: typeof START | typeof END): ReactElement => (
    <View aria-hidden>
      <Text
        type="display"
        color="ink"
        allowFontScaling={false}
        style={[letters, styles.shadow, { top: depth }]}
      >
        {text}
      </Text>
      <Text type="display" color={color} allowFontScaling={false} style={letters}>
        {text}
      </Text>
    </View>
  )

  return (
    <View accessible role="heading" aria-label={t('common.appName')} style={[styles.mark, style]}>
      {word(START)}
      <View
        style={[
          styles.disc,
          {
            width: disc,
            height: disc,
            marginTop: size / 6,
            boxShadow: `0 ${depth}px 0 ${COLORS.ink}`,
          },
        ]}
      >
        <Fill tone="crimson" radius={disc / 2} outlined={false} />
        <Icon shape={Play} size={disc * 0.42} filled />
      </View>
      {word(END)}
    </View>
  )
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  shadow: { position: 'absolute' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: COLORS.white,
  },
})
