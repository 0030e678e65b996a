import { seededRandom } from '@modules/math/noise'
import { backupPath } from '@modules/storage/paths'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { button, controlsOn, expect, passGate, test } from './support/app'
import { untilSecond } from './support/performing'
import { dragByMouse } from './support/pointers'
import { openStoragePage, storeScenes } from './support/storagePage'
import { storedFiles, storedRecords, storedTakes } from './support/stored'

const STEPS_FROM_EACH_START = 25
const STARTS = [[], ['Settings'], ['Packs'], ['Duel'], ['Duel', 'Play'], ['Duel', 'Record']]

/** The monkey may have changed the language. */
async function relaunchInEnglish(page, baseURL) {
  await openStoragePage(page, baseURL)
  await page.evaluate(async () => {
    const records = storage.createRecords()
    await records.multiRemove(
      (await records.getAllKeys()).filter((key) => key.endsWith('settings'))
    )
  })
  await page.goto('/')
  await expect(button(page, 'New scene')).toBeVisible()
}

async function startAt(page, baseURL, id, taps) {
  const { scene } = takeOf({
    id,
    title: `${id} Duel`,
    placements: DUELLISTS,
    updatedAt: new Date().toISOString(),
  })
  await storeScenes(page, baseURL, [{ scene, movies: [] }])
  await relaunchInEnglish(page, baseURL)
  for (const name of taps) await button(page, name === 'Duel' ? scene.title : name).click()
}

test('random taps and drags on every screen end with no error and no orphan file', async ({
  page,
  baseURL,
}) => {
  test.slow()
  const random = seededRandom(Number(process.env.MONKEY_SEED ?? 1))
  const anywhere = () => ({ x: random() * 390, y: random() * 844 })

  for (const [index, taps] of STARTS.entries()) {
    await startAt(page, baseURL, String(index), taps)
    for (let step = 0; step < STEPS_FROM_EACH_START; step++) {
      if (await page.getByText(/\d+ × \d/).count()) await passGate(page)
      const boxes = await controlsOn(page).evaluateAll((all) =>
        all.map((each) => each.getBoundingClientRect().toJSON())
      )
      const box = boxes[Math.floor(random() * boxes.length)]
      if (box && random() < 0.75)
        await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, {
          clickCount: random() < 0.2 ? 2 : 1,
        })
      else await dragByMouse(page, anywhere(), anywhere())
    }
  }

  await relaunchInEnglish(page, baseURL)
  const orphans = async () => {
    const records = await storedRecords(page)
    const named = JSON.stringify([records, records.map(({ scene }) => backupPath(scene.id))])
    return (await storedFiles(page)).filter((path) => !named.includes(path))
  }
  await expect.poll(orphans).toEqual([])
})

test('turning the phone during a recording loses nothing', async ({ page, baseURL }) => {
  await startAt(page, baseURL, 'turned', ['Duel', 'Record', 'Swing'])
  await page.setViewportSize({ width: 844, height: 390 })
  await untilSecond(page, 1)
  await button(page, 'Fall').click()
  await button(page, 'Stop').click()
  await expect
    .poll(() => storedTakes(page))
    .toMatchObject([{ performance: { figures: { hero: [{ kind: 'swing' }, { kind: 'fall' }] } } }])
})
