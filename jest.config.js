const { compilerOptions } = require('./tsconfig.json')

const aliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('./', '<rootDir>/').replace('*', '$1'),
  ])
)

const transform = {
  '\\.[cm]?[jt]sx?$': [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ],
}

/** Packages that publish only ES modules, Flow or JSX. Each entry is a prefix. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'three',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify/flash-list',
  'lucide-react-native',
  'meshoptimizer',
  'property-graph',
]
const transformIgnorePatterns = [`/node_modules/(?!(${UNCOMPILED.join('|')}))`]

const testsIn = (folders) => folders.map((folder) => `<rootDir>/${folder}/**/*.test.{ts,tsx}`)

const PHONE_FOLDERS = ['app', 'components', 'context', 'hooks', 'services', 'state']
// These hold no platform code, so one phone preset covers them.
const PURE_FOLDERS = ['config', 'modules', 'stage']

const phone = (platform, folders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: testsIn(folders),
  setupFiles: ['<rootDir>/test/setup/hermes.js', '<rootDir>/test/setup/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/afterEnvironment.js'],
  transform: { ...transform, '\\.(glb|html)$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns,
  moduleNameMapper: { ...aliases, '^@react-three/fiber$': '@react-three/fiber/native' },
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    phone('ios', [...PHONE_FOLDERS, ...PURE_FOLDERS]),
    phone('android', PHONE_FOLDERS),
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: testsIn(['dev', 'renderer', 'server', 'tools']),
      transform,
      transformIgnorePatterns,
      moduleNameMapper: aliases,
    },
  ],
}
