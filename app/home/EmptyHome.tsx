import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Package from 'lucide-react-native/icons/package'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Panel } from '@components/ui/Panel'
import { Screen } from '@components/ui/Screen'
import { Text } from '@components/ui/Text'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import type { Destinations } from './destinations'
import { HomeArt } from './HomeArt'
import { SetAsideNotice } from './SetAsideNotice'
import { Wordmark } from './Wordmark'

export function EmptyHome({ onNewScene, onPacks, onSettings }: Destinations): ReactElement {
  const { t } = useTranslation()
  const { width, height, isLandscape } = useLayout()
  const columnWidth = Math.min(isLandscape ? width * 0.47 : width, 440)

  return (
    <Screen backdrop={<HomeArt />}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.column, isLandscape && styles.right, { width: columnWidth }]}
        contentContainerStyle={styles.content}
      >
        <Wordmark
          size={Math.min(columnWidth * 0.15, 58)}
          style={!isLandscape && { marginTop: height * 0.05, marginBottom: 'auto' }}
        />
        <SetAsideNotice />
        <Panel style={styles.invitation}>
          <Text type="title" centered style={styles.words}>
            {t('home.empty').replace('– ', '–\n')}
          </Text>
          <Button
            label={t('home.newScene')}
            icon={Clapperboard}
            tone="crimson"
            size="large"
            onPress={onNewScene}
          />
        </Panel>
        <View style={styles.others}>
          <Button label={t('home.packs')} icon={Package} onPress={onPacks} style={styles.other} />
          <Button
            label={t('home.settings')}
            icon={Settings}
            onPress={onSettings}
            style={styles.other}
          />
        </View>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', margin: -SPACE.m },
  right: { alignSelf: 'flex-end' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.l,
    padding: SPACE.m,
    paddingBottom: SPACE.l,
  },
  invitation: { padding: SPACE.l, gap: SPACE.l },
  words: { maxWidth: 290, alignSelf: 'center' },
  others: { flexDirection: 'row', gap: SPACE.m },
  other: { flex: 1 },
})
