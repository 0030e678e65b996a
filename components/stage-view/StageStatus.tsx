import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { WORLDS } from '@config/catalog/worlds'
import { COLORS, SPACE } from '@constants/theme'

interface StageStatusProps {
  worldId: string
  hasFailed: boolean
  onRetry: () => void
}

/** Stands in the stage's place until it can be drawn. */
export function StageStatus({ worldId, hasFailed, onRetry }: StageStatusProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Picture path={WORLDS.get(worldId).picturePath} style={StyleSheet.absoluteFill}>
      <View style={styles.scrim}>
        {!hasFailed && <ActivityIndicator aria-hidden size="large" color={COLORS.brass} />}
        <Text role={hasFailed ? 'alert' : 'status'} centered style={styles.message}>
          {t(hasFailed ? 'stageView.failed' : 'stageView.loading')}
        </Text>
        {hasFailed && (
          <Button tone="blue" label={t('common.retry')} onPress={onRetry} style={styles.retry} />
        )}
      </View>
    </Picture>
  )
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    backgroundColor: COLORS.scrim,
  },
  message: { maxWidth: 190 },
  retry: { width: 160 },
})
