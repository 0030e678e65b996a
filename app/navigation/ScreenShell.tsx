import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, type ReactNode, Suspense } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Screen } from '@components/ui/Screen'
import { Waiting } from '@components/Waiting'

/** A browser detaches a screen by taking its size away, and its lists would then draw every row. */
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web'

/** Waits for a screen's code, and hides a covered screen that stays attached. */
export function ScreenShell({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && !DETACHES_COVERED_SCREENS
  const loading = (
    <Screen>
      <Waiting />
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
})
