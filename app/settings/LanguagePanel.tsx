import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Languages from 'lucide-react-native/icons/languages'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Panel } from '@components/ui/Panel'
import { LOCALES } from '@config/types/locale'
import { SPACE } from '@constants/theme'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectSettings } from '@state/selectors'
import { settingsChanged } from '@state/slices/settingsSlice'
import { SettingRow } from './SettingRow'

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const chosen = useAppSelector(selectSettings).locale
  return (
    <Panel>
      <SettingRow label={t('settings.language')} icon={Languages} tone="fly" />
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.languages}>
        {LOCALES.map((locale) => (
          <Button
            key={locale}
            label={t('settings.languageName', { lng: locale })}
            role="radio"
            aria-checked={locale === chosen}
            icon={locale === chosen ? CircleCheck : Circle}
            tone={locale === chosen ? 'blue' : 'raised'}
            onPress={() => dispatch(settingsChanged({ locale }))}
            style={styles.language}
          />
        ))}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  language: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.s },
})
