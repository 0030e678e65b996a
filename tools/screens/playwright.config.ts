import path from 'node:path'
import { defineConfig } from '@playwright/test'
import tests from '../../playwright.config'

const LANGUAGES = ['en', 'ru', 'de']

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'drawScreens.ts',
  timeout: 0,
  projects: LANGUAGES.map((locale) => ({ name: locale, use: { locale } })),
  webServer: [tests.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.join(__dirname, '../..') })),
})
