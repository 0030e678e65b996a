import { fullSceneRecords } from '@test/fixtures/fullScenes'
import { button, expect, test } from './support/app'
import { openStoragePage, storeScenes } from './support/storagePage'

async function openHomeWith(page, origin, titles: string[]) {
  const records = fullSceneRecords(titles.length)
  records.forEach(({ scene }, index) =>
    Object.assign(scene, { title: titles[index], performancePath: null })
  )
  await storeScenes(page, origin, records)
  await page.goto('/')
  return records
}

test('acceptance 1: a fresh install is empty, and only the free pack’s worlds are unlocked', async ({
  page,
}) => {
  await page.goto('/')
  await expect(page.getByText('No scenes yet – make your first one!')).toBeVisible()
  await button(page, 'New scene').click()
  for (const name of [
    'Tree-top Command',
    'Fossil Dunes',
    'Crystal Glacier, locked, in the Fire and Frost pack',
    'Comet Forge, locked, in the Fire and Frost pack',
    'Sky Reef, locked, in the Eclipse pack',
    'Eclipse Citadel, locked, in the Eclipse pack',
  ]) {
    await expect(button(page, name)).toBeVisible()
  }
})

test('a scene is renamed, duplicated and deleted, and a reload right after loses nothing', async ({
  page,
  baseURL,
}) => {
  const [{ scene }] = await openHomeWith(page, baseURL, ['The Duel'])
  const title = '<b>{{x}} $t(home.more) $& Дуэль 🚀'

  await button(page, 'The Duel').hover()
  await page.mouse.down()
  await expect(button(page, 'Rename')).toBeVisible()
  await page.mouse.up()
  await button(page, 'Rename').click()
  await expect(page.getByRole('textbox', { name: 'Scene name' })).toBeFocused()
  await page.keyboard.insertText(`  ${title} `)
  await page.keyboard.press('Enter')
  await page.reload()

  await button(page, `More: ${title}`).click()
  await button(page, 'Duplicate').click()
  await expect(page.getByText('2 scenes')).toBeVisible()

  await button(page, `More: ${title}`).click()
  await button(page, 'Delete').click()
  await expect(page.getByText(`“${title}” will be gone for good. 3 movies`)).toBeVisible()
  await button(page, 'Yes, delete it').click()
  await page.reload()
  await expect(page.getByText('1 scene', { exact: true })).toBeVisible()
  await expect(button(page, `${title} 2`).locator('img')).toHaveAttribute('src', /^blob:/)

  const inspector = await page.context().newPage()
  await openStoragePage(inspector, baseURL)
  await expect
    .poll(() => inspector.evaluate((id) => storage.createFiles().list(`scenes/${id}`), scene.id))
    .toEqual([])
})

test('a second tab waits, touches nothing, and takes over when the first closes', async ({
  page,
  context,
  baseURL,
}) => {
  await openHomeWith(page, baseURL, ['The Duel'])
  await expect(button(page, 'The Duel')).toBeVisible()
  // A launch would sweep this file, as it would a clip that the first tab has just recorded.
  const inspector = await context.newPage()
  await openStoragePage(inspector, baseURL)
  await inspector.evaluate(() =>
    storage.createFiles().write('scenes/new/clip.wav', new Uint8Array(1))
  )
  const straySize = () =>
    inspector.evaluate(() => storage.createFiles().size('scenes/new/clip.wav'))

  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByRole('heading', { name: /already open/ })).toBeVisible()
  await button(page, 'More: The Duel').click()
  await button(page, 'Duplicate').click()
  await expect(page.getByText('2 scenes')).toBeVisible()
  expect(await straySize()).toBe(1)

  await page.close()
  await expect(button(second, 'The Duel 2')).toBeVisible()
  await expect.poll(straySize).toBeNull()
})

test('Home loads no 3D code and no models', async ({ page, baseURL }) => {
  const requested = []
  page.on('request', (request) => requested.push(request.url()))
  await openHomeWith(page, baseURL, ['The Duel'])
  await expect(button(page, 'The Duel').locator('img')).toBeAttached()
  const hasThree = () => page.evaluate(() => '__THREE__' in globalThis)
  expect([await hasThree(), requested.filter((url) => url.includes('.glb'))]).toEqual([false, []])

  await button(page, 'The Duel').click()
  await expect.poll(hasThree).toBe(true)
})

test('under another screen, Home still holds only the cards that it showed', async ({
  page,
  baseURL,
}) => {
  await storeScenes(page, baseURL, fullSceneRecords(30))
  await page.goto('/')
  await button(page, 'Settings').click()
  await button(page, 'Privacy').click()
  const cards = await page.locator('[aria-label^="Movie, "]').count()
  expect(cards).toBeGreaterThan(0)
  expect(cards).toBeLessThan(20)
})
