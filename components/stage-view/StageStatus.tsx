import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Button, StyleSheet, Text, View } from 'react-native'

interface StageStatusProps {
  hasFailed: boolean
  onRetry: () => void
}

/** Stands in the stage's place until it can be drawn. */
export function StageStatus({ hasFailed, onRetry }: StageStatusProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.cover}>
      <Text>{t(hasFailed ? 'stageView.failed' : 'stageView.loading')}</Text>
      {hasFailed ? (
        <Button title={t('stageView.retry')} onPress={onRetry} />
      ) : (
        <ActivityIndicator />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
})
