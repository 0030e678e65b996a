import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import type { ComponentType, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { OverlayHost } from '@components/ui/OverlayHost'
import { COLORS } from '@constants/theme'
import { GateProvider } from '../gate/GateProvider'
import { ignoreCoveredScreens } from './ignoreCoveredScreens'
import type { Routes } from './routes'
import { SCREENS } from './screens'
import { DETACHES_COVERED_SCREENS, ScreenShell } from './ScreenShell'

const Stack = createStackNavigator<Routes>()
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.night } }
/** Elsewhere a swipe from the edge is a drag, or would interrupt work. */
const SWIPE_BACK: string[] = ['WorldPicker', 'Packs', 'PackDetail', 'Privacy', 'Licences']

export function Navigator(): ReactElement {
  const { t } = useTranslation()
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
      <OverlayHost>
        <GateProvider>
          <Stack.Navigator
            initialRouteName="Home"
            UNSTABLE_router={ignoreCoveredScreens}
            screenLayout={({ children }) => <ScreenShell>{children}</ScreenShell>}
            screenOptions={({ route }) => ({
              headerShown: false,
              cardStyle: styles.card,
              detachPreviousScreen: DETACHES_COVERED_SCREENS,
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
})
