import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Panel } from '@components/ui/Panel'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { WORLDS } from '@config/catalog/worlds'
import { COLORS, SPACE } from '@constants/theme'

export function StageLoading({ worldId }: { worldId: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <Picture path={WORLDS.get(worldId).picturePath} style={StyleSheet.absoluteFill}>
      <View style={styles.scrim}>
        <ActivityIndicator aria-hidden size="large" color={COLORS.brass} />
        <Text role="status">{t('stageView.loading')}</Text>
      </View>
    </Picture>
  )
}

export function StageFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Panel style={styles.failure}>
      <Text role="alert" centered>
        {t('stageView.failed')}
      </Text>
      <Button tone="blue" label={t('common.retry')} onPress={onRetry} />
    </Panel>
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
  failure: { width: 240 },
})
