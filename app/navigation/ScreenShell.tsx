import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, type ReactNode, Suspense } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native'
import { Screen } from '@components/ui/Screen'
import { COLORS } from '@constants/theme'

/** A browser detaches a screen by taking its size away, and its lists would then draw every row. */
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web'

/** Waits for a screen's code, and hides a covered screen that stays attached. */
export function ScreenShell({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const isHidden = !useIsFocused() && !DETACHES_COVERED_SCREENS
  const loading = (
    <Screen style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={COLORS.brass} />
    </Screen>
  )
  return (
    <View style={[styles.shell, isHidden && styles.hidden]}>
      <Suspense fallback={loading}>{children}</Suspense>
    </View>
  )
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
  hidden: { visibility: 'hidden' },
  loading: { justifyContent: 'center' },
})
