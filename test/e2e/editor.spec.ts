import { filmCue, mark, takeOf } from '@test/fixtures/takes'
import { button, centreOf, expect, openNewScene, test } from './support/app'
import { figure, openStoredScene, openTab, placeModels } from './support/editor'
import { choice } from './support/performing'
import { dragByFingers, dragByMouse } from './support/pointers'

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true })

/** Where something that is pinned to the stage is, once the view has stopped gliding. */
async function restingPlace(locator) {
  await expect(locator).toBeInViewport()
  await (await locator.elementHandle()).waitForElementState('stable')
  return centreOf(locator)
}

async function openDrawnScene(page) {
  await openNewScene(page)
  await expect(page.getByTestId('stage-view').getByRole('status')).toBeHidden()
  await restingPlace(button(page, 'Tavi'))
}

test('acceptance 2: two characters are dragged in, and the scene is on Home with a thumbnail', async ({
  page,
}) => {
  await openDrawnScene(page)
  await dragByMouse(page, await centreOf(button(page, 'Tavi')), { x: 110, y: 270 })
  await expect(figure(page, 'Tavi')).toBeInViewport()
  await dragByFingers(page, [await centreOf(button(page, 'Morva')), { x: 230, y: 270 }])
  await expect(figure(page, 'Morva')).toBeInViewport()
  await expect(page.getByText('2/12')).toBeVisible()

  await button(page, 'Back').click()
  const thumbnail = page.locator('img[src^="blob:"]')
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480)
  await expect(page.getByTestId('stage-view')).toHaveCount(0)
  await page.reload()
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480)
  const colours = await thumbnail.evaluate((image) => {
    const context = new OffscreenCanvas(32, 18).getContext('2d')
    context.drawImage(image, 0, 0, 32, 18)
    return new Set(new Uint32Array(context.getImageData(0, 0, 32, 18).data.buffer)).size
  })
  expect(colours).toBeGreaterThan(200)

  await page.getByRole('button', { name: /^My Scene 1/ }).click()
  const tavi = await restingPlace(figure(page, 'Tavi'))
  expect((await restingPlace(figure(page, 'Morva'))).x).toBeGreaterThan(tavi.x + 50)
})

test('acceptance 7: the last camera stays on, with a hint', async ({ page }) => {
  await openNewScene(page)
  await openTab(page, 'Cameras')
  const camera = (slot) => page.getByRole('switch', { name: `Camera ${slot}` })
  for (const slot of [3, 2, 1]) await camera(slot).click()
  await expect(page.getByText('Keep one camera on')).toBeVisible()
  await expect(camera(1)).toBeChecked()
  await expect(camera(2)).not.toBeChecked()
  await expect(camera(3)).not.toBeChecked()
})

const DRAGS = { mouse: dragByMouse, touch: (page, from, to) => dragByFingers(page, [from, to]) }
const ZOOMS_OUT = {
  mouse: (page) => page.mouse.wheel(0, 400),
  touch: (page) =>
    dragByFingers(
      page,
      [
        { x: 20, y: 140 },
        { x: 150, y: 140 },
      ],
      [
        { x: 340, y: 140 },
        { x: 210, y: 140 },
      ]
    ),
}

for (const [pointer, drag] of Object.entries(DRAGS)) {
  test(`by ${pointer}, a drag is one step of Undo, and the view orbits and zooms`, async ({
    page,
  }) => {
    await openDrawnScene(page)
    await placeModels(page, 'Tavi', 'Morva')
    const morva = () => restingPlace(figure(page, 'Morva'))
    const gap = async () => (await morva()).x - (await centreOf(figure(page, 'Tavi'))).x

    for (const grip of [figure(page, 'Morva'), button(page, 'Move')]) {
      const from = await restingPlace(grip)
      await drag(page, from, { x: from.x - 180, y: from.y })
      await expect.poll(gap).toBeLessThan(0)
      await button(page, 'Undo').click()
      await expect.poll(gap).toBeGreaterThan(100)
    }

    const before = await gap()
    await page.touchscreen.tap(20, 140)
    await expect(button(page, 'Move')).toBeHidden()
    await drag(page, { x: 10, y: 130 }, { x: 350, y: 130 })
    await expect.poll(gap).toBeLessThan(-before / 2)
    const fromBehind = await gap()
    await ZOOMS_OUT[pointer](page)
    await expect.poll(gap).toBeGreaterThan(fromBehind * 0.85)
  })
}

test.describe('in a window that is drawn half as large again', () => {
  test.use({ viewport: { width: 1266, height: 640 } })

  test('lines are put in order by mouse, finger and keyboard', async ({ page, baseURL }) => {
    const cues = [1, 2, 3, 4].map((line, order) => filmCue(order, 'hero', `tavi-${line}`))
    await openStoredScene(page, baseURL, takeOf({ placements: [mark('hero', 'tavi')], cues }).scene)
    await openTab(page, 'Dialogue')
    await choice(page, 'In scene 4/30').click()
    const names = await page
      .getByRole('slider')
      .evaluateAll((all) => all.map((one) => one.ariaLabel))
    const [first, second, third] = names.map((name) => page.getByRole('slider', { name }))

    for (const [drag, line, target] of [
      [DRAGS.mouse, first, third],
      [DRAGS.touch, second, first],
    ]) {
      const to = await restingPlace(target)
      await drag(page, await restingPlace(line), to)
      await expect(line).toHaveAttribute('aria-valuetext', '3 of 4')
    }
    await second.press('ArrowDown')
    await expect(second).toHaveAttribute('aria-valuetext', '4 of 4')
  })
})
