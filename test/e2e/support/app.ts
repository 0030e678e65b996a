import { test as base, expect, type Locator, type Page } from '@playwright/test'

const LOCAL = /^(blob:|data:|about:|https?:\/\/(localhost|127\.0\.0\.1)[:/])/
/** Chromium's software GL says this of any read-back. */
const DRIVER_CHATTER = /GL Driver Message|GPU stall due to ReadPixels/

/** Every test also fails on a console error or warning, and on a request that leaves this machine. */
export const test = base.extend<{ expectedProblem: RegExp | null; watchdog: void }>({
  expectedProblem: [null, { option: true }],
  watchdog: [
    async ({ context, expectedProblem }, run) => {
      const problems: string[] = []
      context.on('weberror', (error) => problems.push(error.error().stack || String(error.error())))
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text())
      })
      context.on('request', (request) => {
        if (!LOCAL.test(request.url())) problems.push(`Requested ${request.url()}`)
      })
      // A dev server would reload the page whenever a file is saved.
      if (process.env.E2E_URL) await context.routeWebSocket(/./, () => {})
      await run()
      expect(
        problems.filter((text) => !DRIVER_CHATTER.test(text) && !expectedProblem?.test(text))
      ).toEqual([])
    },
    { auto: true },
  ],
})

export { expect }

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

/** Everything on show that can be pressed, dragged or typed in. */
export const controlsOn = (page: Page) =>
  (['button', 'radio', 'switch', 'tab', 'slider', 'textbox'] as const)
    .map((role) => page.getByRole(role))
    .reduce((all, more) => all.or(more))

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** From a fresh Home into the Editor. */
export async function openNewScene(page: Page, world = 'Tree-top Command') {
  await page.goto('/')
  await button(page, 'New scene').click()
  await page.getByRole('button', { name: world }).click()
  await expect(button(page, 'Record')).toBeVisible()
}

/** Answers the open gate by keyboard. */
export async function passGate(page: Page) {
  const [left, right] = (await page.getByText(/\d+ × \d/).innerText()).match(/\d+/g)!.map(Number)
  await page.keyboard.type(`${left * right}\n`)
}
