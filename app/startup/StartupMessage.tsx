import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@components/ui/Button'
import { Face } from '@components/ui/Face'
import { Panel } from '@components/ui/Panel'
import { Screen } from '@components/ui/Screen'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'

interface StartupMessageProps {
  kind: 'alreadyOpen' | 'failed'
  onRetry?(): void
}

export function StartupMessage({ kind, onRetry }: StartupMessageProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen style={styles.screen}>
      <Panel style={styles.panel}>
        <Face modelId="zip" size={104} />
        <Text role="heading" type="title" centered>
          {t(`startup.${kind}`)}
        </Text>
        <Text type="prose" color="soft" centered>
          {t(`startup.${kind}Hint`)}
        </Text>
        {onRetry && (
          <Button
            label={t('common.retry')}
            icon={RotateCw}
            tone="crimson"
            size="medium"
            onPress={onRetry}
            style={styles.retry}
          />
        )}
      </Panel>
    </Screen>
  )
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center' },
  panel: { maxWidth: 420, alignItems: 'center', padding: SPACE.xl },
  retry: { alignSelf: 'stretch' },
})
