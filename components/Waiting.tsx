import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import { COLORS } from '@constants/theme'

const FADING_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 200,
}

/** A spinner in the middle of its parent. It fades in, so that a short wait doesn't blink. */
export function Waiting(): ReactElement {
  const { t } = useTranslation()
  return (
    <Animated.View style={[StyleSheet.absoluteFill, FADING_IN]}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={COLORS.brass}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  )
}
