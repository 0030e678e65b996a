import { NavigationBar } from 'expo-navigation-bar'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ComponentType, ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { ServicesContext } from '@context/ServicesContext'
import { SoundProvider } from '@context/SoundContext'
import type { Services } from '@services/services'
import { type AppStore, createStore } from '@state/store'
import { deviceLocale } from '@state/workflows/launch'
import { BrowserPage } from './browser/BrowserPage'
import { Navigator } from './navigation/Navigator'
import { Notices } from './Notices'
import { ScaledRoot } from './ScaledRoot'
import { createI18n } from './startup/createI18n'
import { StartupMessage } from './startup/StartupMessage'
import { useStartup } from './startup/useStartup'

function Content(): ReactElement | null {
  const { status, retry } = useStartup()
  if (status === 'starting') return null
  if (status === 'openElsewhere') return <StartupMessage kind="alreadyOpen" />
  if (status === 'failed') return <StartupMessage kind="failed" onRetry={retry} />
  // The store lives above this, so a screen that throws costs no work.
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <StartupMessage kind="failed" onRetry={resetErrorBoundary} />
      )}
    >
      <Navigator />
      <Notices />
    </ErrorBoundary>
  )
}

export function createApp(
  services: Services,
  store: AppStore = createStore(services)
): ComponentType {
  void preventAutoHideAsync()
  const i18n = createI18n(store, deviceLocale(services.system))
  return function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SoundProvider>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <StatusBar hidden style="light" />
                  <NavigationBar hidden />
                  <BrowserPage />
                  <ScaledRoot>
                    <Content />
                  </ScaledRoot>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </SoundProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    )
  }
}
