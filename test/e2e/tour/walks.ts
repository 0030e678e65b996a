import type { Route } from '@playwright/test'
import { MAX_SCENES } from '@config/limits'
import { button, passGate } from '../support/app'
import { EDITOR_WALKS } from './editorWalks'
import type { Guide } from './guide'
import { storeLibrary } from './library'

const LINK_ID = '0123456789abcdef'.repeat(2)
const LINK = {
  id: LINK_ID,
  url: `http://localhost/m/${LINK_ID}`,
  expiresAt: '2099-09-28T12:00:00Z',
}

async function packs({ page, text, stop, tap, visit }: Guide) {
  const { back } = text.common
  await page.goto('/')
  await button(page, text.home.newScene).waitFor()
  await stop('home-empty')
  await visit('worlds', text.home.newScene, back)
  await visit('packs', text.home.packs)
  await visit('pack-owned', text.packNames['first-flight'], back)
  await visit('pack-locked', text.packNames.eclipse)
  await page.evaluate('billing.nextOutcome = "time-out"')
  await tap(text.packs.buy)
  await passGate(page)
  await stop('pack-purchasing')

  await page.addInitScript('globalThis.withoutStore = true')
  await page.reload()
  await visit('packs-no-store', text.home.packs)
  await visit('pack-no-store', text.packNames['fire-and-frost'])
}

async function settings({ page, text, stop, tap, visit }: Guide) {
  const { back, cancel, close } = text.common
  await page.goto('/')
  await visit('settings', text.home.settings)
  await visit('settings-check-audio', text.settings.checkAudio)
  await visit('settings-muted', `${text.settings.no}$`)
  await visit('privacy', text.settings.privacy, back)
  await tap(text.settings.licences)
  await visit('licence', 'FFmpeg', close)
  await stop('licences')
  await tap(back)
  await visit('gate', text.settings.deleteAll)
  await passGate(page)
  await stop('settings-delete')
  await tap(cancel, text.settings.deleteAll)
  await page.keyboard.type('1\n42')
  await stop('gate-wrong')
  await page.keyboard.type('9\n1\n')
  await stop('gate-locked')
}

async function home(guide: Guide) {
  const { page, text, stop, tap, visit } = guide
  await storeLibrary(guide, MAX_SCENES)
  await page.evaluate(() => storage.createRecords().setItem('scenonaut/scene/damaged', '{'))
  await page.goto('/')
  await page.getByRole('alert').waitFor()
  await stop('home-set-aside')
  await visit('home', text.common.ok)
  const more = page.getByRole('button', { name: text.home.more }).nth(1)
  await more.click()
  await stop('home-menu')
  await visit('home-delete', text.common.delete, text.common.cancel)
  await more.click()
  await tap(text.home.rename)
  await stop('home-rename', { isTyping: true })
  await tap(text.common.close)
  await visit('home-limit', text.home.newScene)
}

async function review(guide: Guide) {
  const { page, text, stop, tap, visit } = guide
  await storeLibrary(guide, 2)
  await page.goto('/')
  await visit('review-failed', text.home.unfinishedMovie, text.common.back)
  await visit('review', text.home.movie)
  await visit('review-discard', text.review.discard.button, text.common.cancel)
  await tap(text.review.ready.share)
  await passGate(page)
  await stop('share')
  await page.context().setOffline(true)
  await page.getByText(text.share.offline).waitFor()
  await stop('share-offline')
  await page.context().setOffline(false)

  let hold: (route: Route) => void
  const upload = new Promise<Route>((resolve) => (hold = resolve))
  await page.route('**/movies', (route) => hold(route), { times: 1 })
  await visit('share-uploading', text.share.link)
  // As a Wi-Fi sign-in page would answer.
  await (await upload).fulfill({ status: 200 })
  await page.getByText(text.share.refused).waitFor()
  await stop('share-failed')
  await page.route('**/movies', (route) => route.fulfill({ status: 201, json: LINK }))
  await tap(text.share.link)
  await button(page, text.share.copy).waitFor()
  await stop('share-link')
}

async function rendering(guide: Guide) {
  const { page, text, stop, tap } = guide
  await storeLibrary(guide, 2)
  await page.goto('/')
  await tap(text.home.unfinishedMovie, text.review.failed.retry)
  await page.getByText(text.review.parts.action, { exact: true }).waitFor()
  await stop('review-rendering')
}

async function startup({ page, text, stop }: Guide) {
  const first = await page.context().newPage()
  await first.goto('/')
  await button(first, text.home.newScene).waitFor()
  await page.goto('/')
  await page.getByText(text.startup.alreadyOpen).waitFor()
  await stop('startup-already-open')
  await page.addInitScript('navigator.locks.request = () => Promise.reject(new Error())')
  await page.reload()
  await page.getByText(text.startup.failed).waitFor()
  await stop('startup-failed')
}

/** Every screen and state, for the accessibility test and for `npm run screens`. Each walk starts afresh. */
export const WALKS = { packs, settings, home, review, rendering, startup, ...EDITOR_WALKS }
