require('react-native-gesture-handler/jestSetup')

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)

jest.mock('expo-gl', () => require('../doubles/expoGl'))
jest.mock('expo-video', () => require('../doubles/expoVideo'))
jest.mock('react-native-webview', () => require('../doubles/webView'))

require('react-native-reanimated').setUpTests()
