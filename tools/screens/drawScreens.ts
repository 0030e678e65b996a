import type { Locale } from '@config/types/locale'
import { test } from '@test/e2e/support/app'
import { createGuide } from '@test/e2e/tour/guide'
import { WALKS } from '@test/e2e/tour/walks'

/** The last is the size at which the walk goes on. */
const SIZES = [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
]
const SHARE_ABOVE_KEYBOARD = 0.52
const SETTLE_MS = 400

for (const [walkName, walk] of Object.entries(WALKS)) {
  test(walkName, ({ page, baseURL, locale }) =>
    walk(
      createGuide(page, baseURL!, locale as Locale, async (name, options) => {
        for (const { width, height } of SIZES) {
          await page.setViewportSize({ width, height })
          if (options?.isTyping) {
            await page.waitForTimeout(SETTLE_MS)
            await page.setViewportSize({ width, height: Math.round(height * SHARE_ABOVE_KEYBOARD) })
          }
          await page.waitForTimeout(SETTLE_MS)
          await page.screenshot({ path: `out/screens/${locale}-${width}/${name}.jpg` })
          await page.setViewportSize({ width, height })
        }
      })
    )
  )
}
