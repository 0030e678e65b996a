import { takeOf } from '@test/fixtures/takes'
import { button, expect, test } from './support/app'
import { choice } from './support/performing'
import { storeScenes } from './support/storagePage'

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
