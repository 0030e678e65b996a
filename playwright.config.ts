import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './tools/chromium'

const APP = 'http://localhost:8090'
const LINK_PORT = '8788'
const LINK_SERVER = `http://127.0.0.1:${LINK_PORT}`
/** Set E2E_URL to test an app that is already running, such as that of `npm run dev`. */
const running = process.env.E2E_URL

export default defineConfig({
  testDir: 'test/e2e',
  // Software GL takes every core that there is.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: running ?? APP,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: running
    ? []
    : [
        {
          command: 'npm run export -w dev && npx sirv dev/dist --port 8090 --quiet',
          url: APP,
          env: { EXPO_PUBLIC_LINK_SERVER: LINK_SERVER },
          timeout: 600_000,
        },
        {
          command: 'npx tsx dev/linkServer.ts',
          url: `${LINK_SERVER}/health`,
          env: { PORT: LINK_PORT },
        },
      ],
})
