import type { Page } from '@playwright/test'
import sharp from 'sharp'
import { button, expect, openNewScene, test } from './support/app'
import { placeModels } from './support/editor'

test.use({ viewport: { width: 360, height: 640 } })

const stageCanvas = (page: Page) => page.getByTestId('stage-view').locator('canvas')

/** How varied the canvas's pixels are, in bits, with everything over it hidden. A blank one has none. */
async function varietyOfStage(page: Page) {
  const style =
    'body * { visibility: hidden !important } body canvas { visibility: visible !important }'
  return (await sharp(await page.screenshot({ style })).stats()).entropy
}

test('the Editor draws its stage again after the GL context is lost', async ({ page }) => {
  await openNewScene(page)
  await expect.poll(() => varietyOfStage(page)).toBeGreaterThan(5)

  const lost = await stageCanvas(page).last().elementHandle()
  await lost.evaluate((canvas) =>
    canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext()
  )
  await expect.poll(() => lost.evaluate((canvas) => canvas.isConnected)).toBe(false)
  await expect.poll(() => varietyOfStage(page)).toBeGreaterThan(5)
})

const multisampling = (page: Page) =>
  stageCanvas(page)
    .filter({ visible: true })
    .evaluateAll((canvases) =>
      canvases.map(
        (canvas) =>
          canvas.dataset.engine && canvas.getContext('webgl2').getContextAttributes().antialias
      )
    )

const nameGraphics = (page: Page, name: string) =>
  page.addInitScript((renderer) => {
    const UNMASKED_RENDERER = 0x9246
    const { getParameter } = WebGL2RenderingContext.prototype
    WebGL2RenderingContext.prototype.getParameter = function (asked) {
      return asked === UNMASKED_RENDERER ? renderer : getParameter.call(this, asked)
    }
  }, name)

async function firstMeshOfNewScene(page: Page) {
  const [request] = await Promise.all([page.waitForRequest(/\.glb/), openNewScene(page)])
  return decodeURIComponent(request.url())
}

test('without a graphics chip, the stage opens at light detail', async ({ page }) => {
  await nameGraphics(page, 'SwiftShader Device')
  expect(await firstMeshOfNewScene(page)).toContain('/light/')
  await expect.poll(() => multisampling(page)).toEqual([false])
})

test('a slow stage goes on in one canvas with no multisampling, and Play opens so', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { requestAnimationFrame } = window
    window.requestAnimationFrame = (draw) => setTimeout(requestAnimationFrame, 50, draw)
    window.cancelAnimationFrame = clearTimeout
  })
  await nameGraphics(page, 'A slow chip')
  expect(await firstMeshOfNewScene(page)).not.toContain('/light/')
  await expect.poll(() => multisampling(page)).toEqual([false])
  await expect.poll(() => varietyOfStage(page)).toBeGreaterThan(5)

  await placeModels(page, 'Tavi')
  await button(page, 'Play').click()
  await expect(page.locator('canvas[data-engine]')).toHaveCount(2)
  expect(await multisampling(page)).toEqual([false])
})

test.describe('on a device that refuses a GL context', () => {
  test.use({ expectedProblem: /Error creating WebGL context/ })

  test('the Editor says so, and draws on Retry', async ({ page }) => {
    await page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype
      HTMLCanvasElement.prototype.getContext = function (kind, options) {
        return kind === 'webgl2' && !globalThis.hasGl ? null : getContext.call(this, kind, options)
      }
    })
    await openNewScene(page)
    await expect(page.getByText('The stage didn’t open. Your scene is safe.')).toBeVisible()
    await page.evaluate('globalThis.hasGl = true')
    await button(page, 'Retry').click()
    await expect.poll(() => varietyOfStage(page)).toBeGreaterThan(5)
  })
})
