import { execSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { dependencies } from '../../package.json'

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' })
)
const { ios, android } = config._internal.modResults

test('iOS asks only for the microphone, and plays nothing in the background', () => {
  const { infoPlist } = ios
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSMicrophoneUsageDescription',
  ])
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([])
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
})

test('an iOS backup holds the scenes’ records as well as their files', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})

test('Android, with every library’s manifest merged in, gets only the microphone, vibration and the network', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $)
  const removed = own
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name'])
  const fromLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?name="(.*?)"/g),
    ])
    .map(([, name]) => name)
  const granted = [...new Set([...own.map((entry) => entry['android:name']), ...fromLibraries])]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
  expect(granted.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ])
})
