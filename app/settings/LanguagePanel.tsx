import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Languages from 'lucide-react-native/icons/languages'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { inRows } from '@components/ui/inRows'
import { Panel } from '@components/ui/Panel'
import { LOCALES } from '@config/types/locale'
import { ROOMY_HEIGHT, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectSettings } from '@state/selectors'
import { settingsChanged } from '@state/slices/settingsSlice'
import { SettingRow } from './SettingRow'

export function LanguagePanel(): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const chosen = useAppSelector(selectSettings).locale
  const { isLandscape, height } = useLayout()
  const columns = isLandscape && height >= ROOMY_HEIGHT ? 1 : 3
  return (
    <Panel style={styles.panel}>
      <SettingRow label={t('settings.language')} icon={Languages} tone="fly" />
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.languages}>
        {inRows(LOCALES, columns).map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((locale) => (
              <Button
                key={locale}
                label={t('settings.languageName', { lng: locale })}
                role="radio"
                aria-checked={locale === chosen}
                icon={locale === chosen ? CircleCheck : Circle}
                tone={locale === chosen ? 'blue' : 'raised'}
                onPress={() => dispatch(settingsChanged({ locale }))}
                style={[styles.language, columns === 1 && styles.listed]}
              />
            ))}
          </View>
        ))}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingBottom: SPACE.l },
  languages: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACE.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  language: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  listed: { justifyContent: 'flex-start', gap: SPACE.m, paddingHorizontal: SPACE.l },
})
