import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { COLORS } from '@constants/theme'

/** A spinner in the middle of its parent. */
export function Waiting(): ReactElement {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={COLORS.brass}
      style={StyleSheet.absoluteFill}
    />
  )
}
