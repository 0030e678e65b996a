import { fullSceneRecords } from '@test/fixtures/fullScenes'
import { takeOf } from '@test/fixtures/takes'
import { button, expect, test } from './support/app'
import { waitForMovie } from './support/movies'
import { choice } from './support/performing'
import { storeScenes } from './support/storagePage'
import { storedTakes } from './support/stored'

test('menus, dialogs and settings work by keyboard alone', async ({ page, baseURL }) => {
  async function press(...keys) {
    for (const key of keys) await page.keyboard.press(key)
  }
  await storeScenes(page, baseURL, [{ scene: takeOf({}).scene, movies: [] }])
  await page.goto('/')
  const more = button(page, 'More: Duel')
  await button(page, 'Duel').press('Tab')
  await expect(more).toHaveCSS('outline-style', 'solid')

  await press('Enter', 'Shift+Tab')
  await expect(button(page, 'Delete')).toBeFocused()
  await press('Tab')
  await expect(button(page, 'Close')).toBeFocused()
  await press('Tab', 'Space')
  await expect(page.getByRole('textbox')).toBeFocused()
  await press('Escape')
  await expect(more).toBeFocused()

  await press('Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Enter')
  await choice(page, 'English').press('ArrowRight')
  await expect(choice(page, 'Русский')).toBeFocused()
  await press('Space')
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru')
  await press('ArrowLeft', 'Space')
  const music = page.getByRole('slider', { name: 'Music volume' })
  await music.press('ArrowLeft')
  await expect(music).toHaveAttribute('aria-valuenow', '65')
  await press('Tab', 'Tab', 'Space')
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked()
  await button(page, 'Back').press('Enter')
  await expect(button(page, 'Settings')).toBeFocused()
})

test('a movie is staged, filmed and saved by keyboard alone', async ({ page }) => {
  async function use(...controls) {
    for (const control of controls) {
      await expect(control).toBeEnabled()
      await control.press('Space')
    }
  }
  await page.goto('/')
  await use(...['New scene', 'Tree-top Command', 'Tavi'].map((name) => button(page, name)))
  await use(page.getByRole('tab', { name: 'Music' }), choice(page, 'Heroes’ March'))
  await use(button(page, 'Record'))
  await button(page, 'Stop').waitFor()
  await use(button(page, 'Swing'), choice(page, 'Camera 2'), button(page, 'Stop'))
  await waitForMovie(page)
  await use(button(page, 'Save'))
  await expect(page.getByText('1 movie', { exact: true })).toBeVisible()

  const [{ scene, performance }] = await storedTakes(page)
  expect(scene.trackId).toBe('heroes-march')
  expect(Object.values(performance.figures)).toMatchObject([[{ kind: 'swing' }]])
  expect(performance.cuts).toMatchObject([{ slot: 2 }])
})

test('Tab visits every scene in order, though their cards are recycled', async ({
  page,
  baseURL,
}) => {
  const records = fullSceneRecords(30).reverse()
  await storeScenes(page, baseURL, records)
  await page.goto('/')
  await button(page, records[0].scene.title).focus()
  for (const { scene } of records) {
    await expect(button(page, scene.title)).toBeFocused()
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))
    )
    for (const key of ['Tab', 'Tab']) await page.keyboard.press(key)
  }
})
