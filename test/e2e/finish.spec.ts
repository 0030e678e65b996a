import AxeBuilder from '@axe-core/playwright'
import { STRINGS } from '@config/locales'
import { TARGET } from '@constants/theme'
import { DUELLISTS, filmCue, takeOf } from '@test/fixtures/takes'
import { button, controlsOn, expect, passGate, test } from './support/app'
import { openTab } from './support/editor'
import { waitForMovie } from './support/movies'
import { storeScenes } from './support/storagePage'

/** With TOUR_PICTURES=de, the tour runs in that language and saves each stop in out/screens/. */
const pictured = process.env.TOUR_PICTURES
const locale = pictured ?? 'en'
const SIZES = [
  [360, 640],
  [844, 390],
  [1280, 800],
  [390, 844],
]

test.use({ locale, viewport: { width: 360, height: 640 }, permissions: [] })

async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze()
  const small = await controlsOn(page).evaluateAll(
    (all, least) =>
      all
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least)
        .map((each) => `small: ${each.ariaLabel}`),
    TARGET
  )
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`)
    ),
    ...small,
  ]
}

test('every screen passes axe, and has no target under 48 px', async ({ page, baseURL }) => {
  test.slow()
  const text = STRINGS[locale]
  const faults = []
  const tap = (label) =>
    page
      .getByRole('button', { name: new RegExp(`^${label}`) })
      .first()
      .click()
  const inspect = async (name) => {
    if (!pictured) return faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`))
    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height })
      await page.waitForTimeout(400)
      await page.screenshot({ path: `out/screens/${locale}-${width}/${name}.jpg` })
    }
  }
  const visit = async (name, label, leave = text.common.back) => {
    await tap(label)
    await inspect(name)
    if (leave) await tap(leave)
  }

  const { scene } = takeOf({
    placements: DUELLISTS,
    cues: [filmCue(0, 'hero', 'tavi-1')],
    cueMode: 'manual',
  })
  await storeScenes(page, baseURL, [{ scene, movies: [] }])
  await page.goto('/')
  await visit('worlds', text.home.newScene)
  await visit('packs', text.home.packs, null)
  await visit('pack', text.packNames.eclipse)
  await tap(text.common.back)
  await visit('settings', text.home.settings, null)
  await visit('privacy', text.settings.privacy)
  await visit('licences', text.settings.licences)
  await visit('gate', text.settings.deleteAll, text.common.close)
  await tap(text.common.back)

  await tap('Duel')
  for (const [name, label] of Object.entries(text.editor.tabs)) {
    await openTab(page, label)
    await inspect(`editor-${name}`)
  }
  await tap(text.common.back)
  await button(page, text.editor.play).click()
  await button(page, text.perform.nextLine).waitFor()
  await tap(text.actions.swing)
  await visit('play', text.perform.pause, null)
  await button(page, text.perform.record).click()
  await inspect('record-question')
  await visit('record', text.perform.withMoves, null)
  await waitForMovie(page)
  await inspect('review')
  await tap(text.review.ready.share)
  await passGate(page)
  await inspect('share')
  await page.keyboard.press('Escape')
  await visit('home', text.common.save, null)
  expect(faults).toEqual([])
})
