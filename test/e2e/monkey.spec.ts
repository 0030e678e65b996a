import { seededRandom } from '@modules/math/noise'
import { backupPath } from '@modules/storage/paths'
import { SHORT_MOVIE } from '@server/__fixtures__/movies'
import { DUELLISTS, duelTake, takeOf } from '@test/fixtures/takes'
import { chromiumOptions } from '@tools/chromium'
import { button, centreOf, controlsOn, expect, passGate, test } from './support/app'
import { untilSecond } from './support/performing'
import { dragByMouse } from './support/pointers'
import { openStoragePage, storeScenes, storeTake, unmadeMovie } from './support/storagePage'
import { storedFiles, storedRecords, storedTakes } from './support/stored'

const STEPS_FROM_EACH_START = 10
/** Words that show a screen is open, and the taps that lead there from Home. */
const STARTS = {
  // First, while the monkey has bought nothing.
  'Restore purchases': ['Packs', /^Eclipse/],
  Movies: [],
  'Pick a world': ['New scene'],
  'Check audio': ['Settings'],
  'All packs': ['Duel'],
  'Show the crawl': ['Duel', 'Titles'],
  'Hold to talk': ['Duel', 'Dialogue', 'Record a line'],
  Rehearsal: ['Duel', 'Play'],
  'Mic is off': ['Duel', 'Record'],
  'Change it': [/^Movie,/],
  'Create link': [/^Movie,/, 'Share'],
}

test.use({
  permissions: ['microphone'],
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']),
})

/** From the storage page. The monkey may have changed the language. */
async function launchInEnglish(page) {
  await page.evaluate(async () => {
    const records = storage.createRecords()
    await records.multiRemove(
      (await records.getAllKeys()).filter((key) => key.endsWith('settings'))
    )
  })
  await page.goto('/')
  await expect(button(page, 'New scene')).toBeVisible()
}

async function passAnyGate(page) {
  if (await page.getByText(/\d+ × \d/).count()) await passGate(page)
}

/** Adds a scene and its movie, which are the newest and so come first on Home. */
async function startAt(page, baseURL, id, taps) {
  const updatedAt = new Date().toISOString()
  const take = takeOf({ id, placements: DUELLISTS, updatedAt }, duelTake().performance)
  const movie = { ...unmadeMovie(take), state: 'ready', failure: null }
  await storeScenes(page, baseURL, [{ scene: take.scene, movies: [movie] }])
  await storeTake(page, take)
  await page.evaluate(
    ([file, bytes]) => storage.createFiles().write(file, bytes),
    [movie.filePath, new Uint8Array(SHORT_MOVIE)]
  )
  await launchInEnglish(page)
  for (const name of taps) {
    await button(page, name).or(page.getByRole('tab', { name })).first().click()
    await passAnyGate(page)
  }
}

test('random taps and drags on every screen end with no error and no orphan file', async ({
  page,
  baseURL,
}) => {
  test.slow()
  const random = seededRandom(Number(process.env.MONKEY_SEED ?? 1))
  const anywhere = () => ({ x: random() * 390, y: random() * 844 })

  for (const [index, [words, taps]] of Object.entries(STARTS).entries()) {
    await startAt(page, baseURL, String(index), taps)
    await expect(page.getByText(words, { exact: true }).filter({ visible: true })).toHaveCount(1)
    for (let step = 0; step < STEPS_FROM_EACH_START; step++) {
      await passAnyGate(page)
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

  await openStoragePage(page, baseURL)
  await launchInEnglish(page)
  const orphans = async () => {
    const records = await storedRecords(page)
    const named = JSON.stringify([records, records.map(({ scene }) => backupPath(scene.id))])
    return (await storedFiles(page)).filter((path) => !named.includes(path))
  }
  await expect.poll(orphans).toEqual([])
})

async function tapWhileDragging(page, dragged, tapped) {
  const devtools = await page.context().newCDPSession(page)
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  const first = { id: 0, ...(await centreOf(dragged)) }
  const second = { id: 1, ...(await centreOf(tapped)) }
  await touch('touchStart', { ...first, x: first.x - 40 })
  await touch('touchMove', first)
  await touch('touchStart', first, second)
  await touch('touchEnd', second)
}

test('turning the phone loses nothing of a recording, and a second finger stops it', async ({
  page,
  baseURL,
}) => {
  await startAt(page, baseURL, 'turned', ['Duel', 'Record', 'Swing'])
  await page.setViewportSize({ width: 844, height: 390 })
  await untilSecond(page, 1)
  await button(page, 'Fall').click()
  await tapWhileDragging(page, page.getByRole('img', { name: 'The stage.' }), button(page, 'Stop'))
  const herosMoves = async () =>
    (await storedTakes(page)).map(({ performance }) =>
      performance.figures.hero.map(({ kind }) => kind)
    )
  await expect.poll(herosMoves).toContainEqual(['swing', 'fall'])
})
