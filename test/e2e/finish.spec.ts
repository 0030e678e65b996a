import AxeBuilder from '@axe-core/playwright'
import { TARGET } from '@constants/theme'
import { controlsOn, expect, test } from './support/app'
import { createGuide } from './tour/guide'
import { WALKS } from './tour/walks'

const PORTRAIT = { width: 360, height: 640 }

test.use({ viewport: PORTRAIT })

async function smallTargetsAt(page, size) {
  await page.setViewportSize(size)
  await page.evaluate(() => new Promise(requestAnimationFrame))
  return controlsOn(page).evaluateAll(
    (all, least) =>
      all
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least)
        .map((each) => `small at ${innerWidth}: ${each.ariaLabel}`),
    TARGET
  )
}

async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze()
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`)
    ),
    ...(await smallTargetsAt(page, { width: 844, height: 390 })),
    ...(await smallTargetsAt(page, PORTRAIT)),
  ]
}

for (const [walkName, walk] of Object.entries(WALKS)) {
  test(`${walkName}: every state passes axe, and has no target under 48 px`, ({ page, baseURL }) =>
    walk(
      createGuide(page, baseURL, 'en', async (name) =>
        expect.soft(await faultsOn(page), name).toEqual([])
      )
    ))
}
