import en from '@config/locales/en.json'
import ru from '@config/locales/ru.json'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { button, centreOf, expect, openNewScene, passGate, test } from './support/app'
import { openTab } from './support/editor'
import { openUnmadeMovie, waitForMovie } from './support/movies'
import { choice } from './support/performing'
import { dragByMouse } from './support/pointers'
import { storedFiles, storedScenes } from './support/stored'
import { storeScenes } from './support/storagePage'

async function makeShortMovie(page, baseURL) {
  await openUnmadeMovie(page, baseURL, takeOf({ placements: DUELLISTS }, { durationMs: 2000 }))
  await button(page, 'Retry').click()
  await waitForMovie(page)
}

test('acceptance 3: a locked character opens Pack detail and is placed only once it is bought', async ({
  page,
}) => {
  await openNewScene(page)
  await choice(page, 'All packs').click()
  await button(page, 'Nima, locked').click()
  await expect(page.getByRole('heading', { name: 'Fire and Frost' })).toBeVisible()
  await button(page, 'Buy').click()
  await passGate(page)
  await expect(page.getByText(en.packs.yours)).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByText('0/12')).toBeVisible()
  await button(page, 'Nima').click()
  await expect(page.getByText('1/12')).toBeVisible()
})

test('acceptance 10: offline, only file sharing is offered', async ({ page, context, baseURL }) => {
  await makeShortMovie(page, baseURL)
  await context.setOffline(true)
  await button(page, 'Share').click()
  await passGate(page)
  await expect(page.getByText('Link sharing needs internet')).toBeVisible()
  await expect(button(page, 'Create link')).toHaveCount(0)
  const download = page.waitForEvent('download')
  await button(page, 'Share file').click()
  expect((await download).suggestedFilename()).toBe('Duel.mp4')
})

test('acceptance 11: a link plays for a friend, until its scene is deleted with every file', async ({
  page,
  context,
  browser,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await makeShortMovie(page, baseURL)
  await button(page, 'Share').click()
  await passGate(page)
  await button(page, 'Create link').click()
  await expect(page.getByText('Link copied!')).toBeVisible()
  const link = await page.evaluate(() => navigator.clipboard.readText())

  const friend = await browser.newPage()
  await friend.goto(link)
  const video = friend.locator('video')
  await video.evaluate((player) => Object.assign(player, { muted: true }).play())
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(1)

  await button(page, 'Close').click()
  await button(page, 'Save').click()
  await button(page, 'More: Duel').click()
  await button(page, 'Delete').click()
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE')
  await page
    .getByRole('dialog', { name: en.home.deleteTitle })
    .getByRole('button', { name: 'Delete' })
    .click()
  expect((await deletion).ok()).toBe(true)
  expect((await friend.reload()).status()).toBe(404)
  await expect.poll(() => storedScenes(page)).toEqual([])
  await expect.poll(() => storedFiles(page)).toEqual([])
  await friend.close()
})

test('acceptance 12: in Russian every screen is Russian, and scenes are counted rightly', async ({
  page,
  baseURL,
}) => {
  const scenes = (count) =>
    Array.from({ length: count }, (_, index) => ({
      scene: takeOf({ id: `scene-${index}`, title: 'Дуэль', placements: DUELLISTS }).scene,
      movies: [],
    }))
  const expectRussian = async () => {
    const names = (await page.getByRole('main').ariaSnapshot()).replace(
      /^\s*- '?[a-z]+|\[.*?\]/gm,
      ''
    )
    expect(names).toMatch(/[а-я]/)
    expect(names.replace(/English|Español|Deutsch|Français/g, '')).not.toMatch(/[a-z]/i)
  }
  const visit = async (...labels) => {
    for (const label of labels) {
      await page
        .getByRole('button', { name: new RegExp(`^${label}`) })
        .first()
        .click()
      await expect(expectRussian).toPass({ timeout: 30_000 })
    }
  }
  const { back } = ru.common

  await storeScenes(page, baseURL, scenes(1))
  await page.goto('/')
  await button(page, 'Settings').click()
  await choice(page, 'Русский').click()
  await visit(ru.settings.privacy, back, ru.settings.deleteAll, ru.common.close, back)
  await visit(ru.home.packs, ru.packNames.eclipse, back, back, ru.home.newScene, back, 'Дуэль')
  for (const tab of Object.values(ru.editor.tabs)) {
    await openTab(page, tab)
    await expectRussian()
  }
  await visit(back, ru.editor.play, ru.perform.pause)

  for (const words of ['1 сцена', '2 сцены', '5 сцен', '11 сцен', '21 сцена']) {
    await storeScenes(page, baseURL, scenes(parseInt(words, 10)))
    await page.goto('/')
    await expect(page.getByText(words, { exact: true })).toBeVisible()
  }
})

test('Settings keeps its question when turned, and a slider follows a drag on a large window', async ({
  page,
}) => {
  await page.goto('/')
  await button(page, 'Settings').click()
  await button(page, 'Check audio').click()
  await page.setViewportSize({ width: 1280, height: 800 })
  const music = page.getByRole('slider', { name: 'Music volume' })
  await expect.poll(async () => (await music.boundingBox()).x).toBeGreaterThan(640)
  await expect(page.getByText(en.settings.heard)).toBeVisible()

  const middle = await centreOf(music)
  await dragByMouse(page, { ...middle, x: middle.x + 150 }, middle)
  await expect(music).toHaveAttribute('aria-valuenow', '50')
})
