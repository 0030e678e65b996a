import type { Page } from '@playwright/test'
import { expect } from './app'

export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })

/** Waits until Record's clock, or Play's playhead, has reached a second of the action. */
export async function untilSecond(page: Page, second: number) {
  const reading = async () => {
    const timeline = page.getByRole('slider', { name: 'Timeline' })
    if (await timeline.count()) return Number(await timeline.getAttribute('aria-valuenow'))
    const [minutes, seconds] = (
      await page.getByRole('timer', { name: 'Filmed' }).innerText()
    ).split(':')
    return Number(minutes) * 60 + Number(seconds)
  }
  await expect.poll(reading, { intervals: [100] }).toBeGreaterThanOrEqual(second)
}
