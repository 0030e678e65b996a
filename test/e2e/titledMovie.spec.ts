import sharp from 'sharp'
import { createEngine } from '@modules/performance/engine'
import { SKY } from '@modules/titles/sky'
import { movieTiming } from '@modules/titles/timing'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { openStudio } from '@tools/pictures/studio/studio'
import { button, expect, test } from './support/app'
import { decodeMovie, frameDifference, frameOf } from './support/movies'
import { storeScenes } from './support/storagePage'

// A crawl's story is white and a credit's name is brass, which tells their frames apart.
const TAKE = takeOf({
  placements: DUELLISTS,
  activeCamera: 2,
  crawl: { enabled: true, episode: '', heading: '', body: 'Morva took the star' },
  credits: [{ role: '', name: 'Captain Comet' }],
  creditsEnabled: true,
})

/** How many pixels down the middle of a frame are white, and how many are brass. */
function lettersIn(frame) {
  const letters = { white: 0, brass: 0 }
  for (let at = 0; at < frame.length; at += 4) {
    const [red, green, blue] = frame.subarray(at, at + 3)
    if (Math.abs(((at / 4) % 160) - 80) > 36 || green < 150) continue
    letters[blue < red - 30 ? 'brass' : 'white']++
  }
  return letters
}

function starrySky() {
  const shapes = SKY.map(
    ({ path, top, bottom, opacity }, id) => `
      <linearGradient id="g${id}" gradientUnits="userSpaceOnUse" x2="0" y1="${top.y}" y2="${bottom.y}">
        <stop stop-color="${top.color}" /><stop offset="1" stop-color="${bottom.color}" />
      </linearGradient>
      <path d="${path}" fill="url(#g${id})" opacity="${opacity}" />`
  )
  return frameOf(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1280 720">${shapes.join('')}</svg>`
    )
  )
}

async function cameraViews(context, ms) {
  const page = await context.newPage()
  const shoot = await openStudio(page)
  const engine = createEngine(TAKE)
  const size = { width: 640, height: 360 }
  const views = []
  for (const slot of [1, 2]) {
    const pixels = await shoot({
      ...size,
      frame: { ...engine.frameAt(ms), camera: engine.cameraAt(ms, slot) },
    })
    views.push(
      await frameOf(
        await sharp(pixels, { raw: { ...size, channels: 4 } })
          .flip()
          .png()
          .toBuffer()
      )
    )
  }
  await page.close()
  return views
}

test('acceptance 9: the movie starts with the crawl, uses camera 2 and ends with the credits', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow()
  await storeScenes(page, baseURL, [{ scene: TAKE.scene, movies: [] }])
  await page.goto('/')
  await page.getByRole('button', { name: /^Duel/ }).click()
  await button(page, 'Record').click()
  await page.getByRole('timer', { name: /Filmed: 0:[2-5]/ }).waitFor({ timeout: 90_000 })
  await button(page, 'Stop').click()

  const { crawlMs, creditsMs } = movieTiming(TAKE)
  const { durationMs, frameCount } = await decodeMovie(page)
  expect(durationMs - crawlMs - creditsMs).toBeGreaterThanOrEqual(20_000)
  expect(frameCount).toBe(Math.round(durationMs * 0.03))
  const actionTimes = [100, 10_000, 19_900].map((ms) => crawlMs + ms)
  const [crawl, credits, ...action] = (
    await decodeMovie(page, [500, durationMs - 1000, ...actionTimes])
  ).frames

  const sky = await starrySky()
  expect(frameDifference(crawl, sky)).toBeLessThan(12)
  expect(lettersIn(crawl).white).toBeGreaterThan(40)
  expect(lettersIn(crawl).brass).toBe(0)
  expect(frameDifference(credits, sky)).toBeLessThan(12)
  expect(lettersIn(credits).brass).toBeGreaterThan(40)
  expect(lettersIn(credits).white).toBeLessThan(5)
  const [first, second] = await cameraViews(context, 10_000)
  for (const frame of action) {
    expect(frameDifference(frame, second)).toBeLessThan(18)
    expect(frameDifference(frame, first)).toBeGreaterThan(25)
  }
})
