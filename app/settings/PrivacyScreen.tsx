import Link from 'lucide-react-native/icons/link'
import Mic from 'lucide-react-native/icons/mic'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Panel } from '@components/ui/Panel'
import { Screen } from '@components/ui/Screen'
import { ScreenScroll } from '@components/ui/ScreenScroll'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'
import { SettingRow } from './SettingRow'

const TOPICS = [
  { id: 'device', icon: Smartphone, tone: 'walk' },
  { id: 'microphone', icon: Mic, tone: 'swing' },
  { id: 'links', icon: Link, tone: 'fire' },
  { id: 'deleting', icon: Trash2, tone: 'fall' },
] as const

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.privacy')}>
      <ScreenScroll tabIndex={0} contentContainerStyle={styles.topics}>
        {TOPICS.map(({ id, icon, tone }) => (
          <Panel key={id} style={styles.topic}>
            <SettingRow label={t(`privacy.${id}.title`)} icon={icon} tone={tone} />
            <Text type="prose" color="soft">
              {t(`privacy.${id}.body`)}
            </Text>
          </Panel>
        ))}
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  topic: { flexGrow: 1, flexBasis: 300, gap: SPACE.s },
})
