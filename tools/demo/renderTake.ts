import { open, readFile, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import type { Page } from '@playwright/test'
import type { Take } from '@config/types/performance'
import {
  createRenderHost,
  type MovieWriter,
  type RenderJob,
  WATCH_MS,
} from '@modules/rendering/host'
import { launchChromium } from '../chromium'
import { bundleRendererPage } from '../rendererPage'

const ASSETS = path.join(__dirname, '../../assets')
/** WebCodecs needs a secure address. The request for it is answered here, and never sent. */
const ADDRESS = 'https://localhost/'

/** As large as Review shows the page on a phone. */
export const PREVIEW_SIZE = { width: 384, height: 216 }

export type RenderOptions = Pick<RenderJob, 'smoothing' | 'onProgress'>

let bundled: Promise<string> | undefined

async function openWriter(outFile: string): Promise<MovieWriter> {
  const draft = `${outFile}.part`
  const file = await open(draft, 'w')
  return {
    write: async (bytes, position) => void (await file.write(bytes, 0, bytes.length, position)),
    finish: () => file.close().then(() => rename(draft, outFile)),
    abort: () => file.close().then(() => rm(draft, { force: true })),
  }
}

/** Hosts the renderer in a fresh tab, over the same bridge that a phone's WebView has. */
export async function renderTakeIn(
  page: Page,
  take: Take,
  outFile: string,
  options: RenderOptions = {}
): Promise<void> {
  const body = await (bundled ??= bundleRendererPage())
  const host = createRenderHost({
    ...options,
    take,
    send: (text) =>
      void page
        .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), text)
        .catch(() => host.stop('interrupted')),
    read: (source) => readFile(path.join(ASSETS, source.path)),
    openWriter: () => openWriter(outFile),
  })
  await page.exposeFunction('tellHost', host.receive)
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => tellHost(text) }')
  await page.route(ADDRESS, (route) => route.fulfill({ contentType: 'text/html', body }))
  const watching = setInterval(host.watch, WATCH_MS)
  await Promise.all([host.result, page.goto(ADDRESS)]).finally(() => clearInterval(watching))
}

/** Makes an MP4 of a take that has no recorded voices. */
export async function renderTake(
  take: Take,
  outFile: string,
  options?: RenderOptions
): Promise<void> {
  const browser = await launchChromium()
  try {
    await renderTakeIn(await browser.newPage({ viewport: PREVIEW_SIZE }), take, outFile, options)
  } finally {
    await browser.close()
  }
}
