const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const i18next = require('eslint-plugin-i18next')
const globals = require('globals')

const LINE = ['app', 'components', 'hooks', 'context', 'state', 'services', 'modules', 'config']
const GROUND = ['constants', 'assets']
const below = (folder) => [...LINE.slice(LINE.indexOf(folder) + 1), ...GROUND]

/** What each shipped folder may import. Nothing lists dev/, test/ or tools/. */
const MAY_IMPORT = {
  ...Object.fromEntries(LINE.map((folder) => [folder, below(folder)])),
  app: [...below('app'), 'stage'],
  components: [...below('components'), 'stage'],
  hooks: [...below('hooks'), 'stage'],
  renderer: [...below('services'), 'stage'],
  stage: below('services'),
  server: below('state'),
  constants: [],
  assets: [],
}
const UNSHIPPED = ['dev', 'test', 'tools']
const FOLDERS = [...Object.keys(MAY_IMPORT), ...UNSHIPPED]

const zones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: [
      ...FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
      ...(target === 'services' ? [] : ['services/device']),
    ],
    message: 'Imports run down only: see docs/architecture.md.',
  })),
  { target: 'services/*.ts', from: 'services/device' },
  { target: 'index.ts', from: UNSHIPPED },
]

const TESTS = ['**/__tests__/**', '**/__fixtures__/**', 'test/**']

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'out/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro knows an asset by its require call.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(glb|html|jpg|json|m4a|png|wav)$'] },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['{app,components,context}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'message', 'hint', 'placeholder', 'aria-label', '.*Label'],
          },
        },
      ],
    },
  },
  {
    files: ['{modules,stage}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'performance', 'setTimeout'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
  {
    files: ['{dev,server,tools}/**', '*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': ['error', { allow: ['info', 'error', 'table'] }] },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
])
