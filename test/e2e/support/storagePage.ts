import type { Page } from '@playwright/test'
import { buildSync } from 'esbuild'

export const STORAGE_ORIGIN = 'http://localhost'

const EXPORTS = `
  export { createFiles } from '@services/device/files.web'
  export { createRecords } from '@services/device/records.web'
  export { createStore } from '@state/store'
  export { editScene } from '@state/workflows/editing'
  export { launch } from '@state/workflows/launch'
  export { flushSaves } from '@state/workflows/saving'
  export { FILES_CONTRACT } from '@test/contracts/files'
`

let script: string | undefined

/** Opens an empty page, served by Playwright itself, with the browser's storage code as `storage`. */
export async function openStoragePage(page: Page, origin = STORAGE_ORIGIN) {
  script ??= buildSync({
    stdin: { contents: EXPORTS, resolveDir: __dirname },
    resolveExtensions: ['.ts', '.js', '.json'],
    define: { 'process.env.NODE_ENV': '"production"' },
    globalName: 'storage',
    bundle: true,
    write: false,
  }).outputFiles[0].text
  const body = `<script>${script}</script>`
  await page.route(`${origin}/storage`, (route) =>
    route.fulfill({ contentType: 'text/html', body })
  )
  await page.goto(`${origin}/storage`)
}
