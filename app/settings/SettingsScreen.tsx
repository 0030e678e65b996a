import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Columns } from '@components/ui/Columns'
import { Confirm } from '@components/ui/Confirm'
import { Screen, ScreenHeader } from '@components/ui/Screen'
import { ScreenScroll } from '@components/ui/ScreenScroll'
import { SPACE } from '@constants/theme'
import { useGate } from '@context/GateContext'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch } from '@hooks/useStore'
import { noticeShown } from '@state/slices/noticeSlice'
import { deleteAllData } from '@state/workflows/deleteAllData'
import type { ScreenProps } from '../navigation/routes'
import { LanguagePanel } from './LanguagePanel'
import { SoundPanel } from './SoundPanel'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const askGrownUp = useGate()
  const { isLandscape } = useLayout()
  const [deletion, setDeletion] = useState<'asking' | 'busy' | null>(null)

  async function handleDelete(): Promise<void> {
    setDeletion('busy')
    if (await dispatch(deleteAllData())) dispatch(noticeShown({ key: 'settings.deleted' }))
    setDeletion(null)
  }

  const links = (
    <View style={styles.row}>
      <Button
        label={t('settings.privacy')}
        icon={ShieldCheck}
        onPress={() => navigation.navigate('Privacy')}
        style={styles.link}
      />
      <Button
        label={t('settings.licences')}
        icon={ScrollText}
        onPress={() => navigation.navigate('Licences')}
        style={styles.link}
      />
    </View>
  )
  const header = <ScreenHeader title={t('settings.title')} />
  return (
    <Screen>
      {!isLandscape && header}
      <ScreenScroll>
        <Columns style={isLandscape && styles.filling}>
          <View style={[styles.stack, styles.filling]}>
            {isLandscape && header}
            <LanguagePanel />
            {isLandscape && links}
          </View>
          <View style={[styles.stack, styles.filling]}>
            <SoundPanel />
            {!isLandscape && links}
            <Button
              label={t('settings.deleteAll')}
              icon={Trash2}
              tone="danger"
              onPress={() => askGrownUp(() => setDeletion('asking'))}
            />
          </View>
        </Columns>
      </ScreenScroll>
      {deletion && (
        <Confirm
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
          confirmLabel={t('settings.deleteConfirm')}
          icon={Trash2}
          destructive
          busy={deletion === 'busy'}
          onConfirm={() => void handleDelete()}
          onClose={() => setDeletion(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  stack: { gap: SPACE.m },
  row: { flexDirection: 'row', gap: SPACE.m },
  link: { flexGrow: 1, flexShrink: 1 },
})
