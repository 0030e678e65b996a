const { readdirSync } = require('node:fs')
const path = require('node:path')
const { version } = require('./package.json')

const NIGHT = '#141456'
const LOCALES = path.join(__dirname, 'config/locales')

const strings = Object.fromEntries(
  readdirSync(LOCALES)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [path.parse(file).name, require(path.join(LOCALES, file))])
)

const locales = Object.fromEntries(
  Object.entries(strings).map(([language, { common, startup }]) => [
    language,
    {
      ios: {
        CFBundleDisplayName: common.appName,
        NSMicrophoneUsageDescription: startup.microphonePrompt,
      },
      android: { app_name: common.appName },
    },
  ])
)

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Scenonaut',
  slug: 'scenonaut',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: NIGHT,
  icon: './assets/brand/icon.png',
  locales,
  ios: {
    bundleIdentifier: 'app.scenonaut',
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Or a restored phone would lose its settings, its packs and the deletes that are waiting.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: 'app.scenonaut',
    adaptiveIcon: { foregroundImage: './assets/brand/adaptive-icon.png', backgroundColor: NIGHT },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/brand/favicon.png', themeColor: NIGHT },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: strings.en.startup.microphonePrompt,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(strings) }],
    ['expo-navigation-bar', { hidden: true }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: NIGHT },
    ],
    './tools/plugins/withRecordRoom',
  ],
}
