import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { type ComponentType, type ReactElement, Suspense } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Platform, StyleSheet } from 'react-native'
import { OverlayHost } from '@components/ui/OverlayHost'
import { Screen } from '@components/ui/Screen'
import { COLORS } from '@constants/theme'
import { GateProvider } from '../gate/GateProvider'
import { ignoreCoveredScreens } from './ignoreCoveredScreens'
import type { Routes } from './routes'
import { SCREENS } from './screens'

const Stack = createStackNavigator<Routes>()
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.night } }
/** Elsewhere a swipe from the edge is a drag, or would interrupt work. */
const SWIPE_BACK: string[] = ['WorldPicker', 'Packs', 'PackDetail', 'Privacy', 'Licences']

export function Navigator(): ReactElement {
  const { t } = useTranslation()
  const loading = (
    <Screen style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={COLORS.brass} />
    </Screen>
  )
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
      <OverlayHost>
        <GateProvider>
          <Stack.Navigator
            initialRouteName="Home"
            UNSTABLE_router={ignoreCoveredScreens}
            screenLayout={({ children }) => <Suspense fallback={loading}>{children}</Suspense>}
            screenOptions={({ route }) => ({
              headerShown: false,
              cardStyle: styles.card,
              gestureEnabled: Platform.OS === 'ios' && SWIPE_BACK.includes(route.name),
            })}
          >
            {Object.entries(SCREENS).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as keyof Routes}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </GateProvider>
      </OverlayHost>
    </NavigationContainer>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  loading: { justifyContent: 'center' },
})
