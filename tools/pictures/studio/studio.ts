import { readFile } from 'node:fs/promises'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { build } from 'esbuild'
import type { StudioShot } from './shot'

/** Draws a shot with the real stage, and gives its premultiplied RGBA pixels from the bottom up. */
export type Shoot = (shot: StudioShot) => Promise<Uint8Array>

declare const shoot: Shoot

export const PROJECT_ROOT = path.join(__dirname, '../../..')

/** Bundles a script and runs it in a blank page, where a global `readAsset` reads assets/. */
export async function runWithAssets(page: Page, entry: string): Promise<void> {
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false })
  await page.exposeFunction(
    'readAsset',
    async (file: string) => new Uint8Array(await readFile(path.join(PROJECT_ROOT, 'assets', file)))
  )
  await page.addScriptTag({ content: outputFiles[0].text })
}

export async function openStudio(page: Page): Promise<Shoot> {
  await runWithAssets(page, path.join(__dirname, 'page.ts'))
  return (shot) => page.evaluate((sent) => shoot(sent), shot)
}
