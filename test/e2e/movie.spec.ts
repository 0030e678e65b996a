import { createEngine } from '@modules/performance/engine'
import { frameTimeMs } from '@modules/rendering/plan'
import { DUELLISTS, filmCue, mark, takeOf } from '@test/fixtures/takes'
import { button, expect, test } from './support/app'
import { decodeMovie, frameDifference, openUnmadeMovie, SOUND_RATE } from './support/movies'

const shortTake = (durationMs = 2000) => takeOf({ placements: DUELLISTS }, { durationMs })
const BLACK = new Uint8Array(160 * 90 * 4).map((_, index) => (index % 4 === 3 ? 255 : 0))

test('sound and picture agree within a frame, on the drawing path of a graphics chip', async ({
  page,
  baseURL,
}) => {
  const take = takeOf(
    { placements: [...DUELLISTS.slice(0, 2), mark('gun', 'zapper', { holderId: 'hero' })] },
    { durationMs: 2000, figures: { hero: [{ at: 900, kind: 'fire' }] } }
  )
  const shotMs = createEngine(take).momentsBetween(0, 2000)[0].at
  take.performance.cuts = [{ at: Math.floor(shotMs), slot: 2 }]
  await page.addInitScript(() => {
    const { getExtension } = WebGL2RenderingContext.prototype
    WebGL2RenderingContext.prototype.getExtension = function (name) {
      return name === 'WEBGL_debug_renderer_info' ? null : getExtension.call(this, name)
    }
  })
  await openUnmadeMovie(page, baseURL, take)
  await button(page, 'Retry').click()

  const times = Array.from({ length: 16 }, (_, index) => frameTimeMs(25 + index))
  const movie = await decodeMovie(page, times)
  const cutMs =
    times[movie.frames.findIndex((frame) => frameDifference(frame, movie.frames[0]) > 20)]
  const bangMs = (movie.left.findIndex((sample) => Math.abs(sample) > 0.03) * 1000) / SOUND_RATE
  expect(movie).toMatchObject({ frameCount: 60, durationMs: 2000, isFullRange: false })
  expect(Math.abs(bangMs - shotMs)).toBeLessThan(8)
  expect(Math.abs(bangMs - cutMs)).toBeLessThan(frameTimeMs(1))
})

test.describe(() => {
  test.use({ expectedProblem: /CONTEXT_LOST_WEBGL/ })

  test('a lost GL context fails the movie, and Retry makes all of it with its captions', async ({
    page,
    baseURL,
  }) => {
    await page.addInitScript(() => {
      const { readPixels } = WebGL2RenderingContext.prototype
      WebGL2RenderingContext.prototype.readPixels = function (...area) {
        window.top.framesRead = (window.top.framesRead ?? 0) + 1
        if (window.top.framesRead === 10) this.getExtension('WEBGL_lose_context').loseContext()
        readPixels.apply(this, area)
      }
    })
    const scene = {
      placements: DUELLISTS,
      cues: [filmCue(0, 'hero', 'tavi-1')],
      captionsEnabled: true,
    }
    const captions = { 'cue-0': 'Верни звезду, Морва! Give back the star! ⭐' }
    await openUnmadeMovie(page, baseURL, { ...takeOf(scene, { durationMs: 2000 }), captions })
    await button(page, 'Retry').click()
    await expect(page.getByText('The picture went dark')).toBeVisible({ timeout: 120_000 })
    await expect(page.locator('video')).toHaveCount(0)

    await button(page, 'Retry').click()
    const { frameCount, frames } = await decodeMovie(page, [0, 300, 700, 1200, 1600])
    expect(frameCount).toBe(60)
    for (const frame of frames) expect(frameDifference(frame, BLACK)).toBeGreaterThan(60)
    const [first, , silent, speaking] = frames.map((frame) =>
      frame.subarray(160 * 4 * 78, 160 * 4 * 85)
    )
    expect(frameDifference(first, silent)).toBeLessThan(4)
    expect(frameDifference(first, speaking)).toBeGreaterThan(15)
  })
})

test('a device with no H.264 encoder says so, and keeps the take', async ({ page, baseURL }) => {
  await page.addInitScript(() => {
    if (!window.top.isUpdated) delete window.VideoEncoder
  })
  await openUnmadeMovie(page, baseURL, shortTake())
  await button(page, 'Retry').click()
  await expect(page.getByText('This device can’t make movies yet')).toBeVisible()

  await page.evaluate(() => (window.isUpdated = true))
  await button(page, 'Retry').click()
  expect((await decodeMovie(page)).frameCount).toBe(60)
})

test('a render needs no timers, outlasts a turn of the screen, and stops at Cancel', async ({
  page,
  baseURL,
}) => {
  // As in a hidden tab, only more so.
  await page.addInitScript(() => {
    if (window !== window.top)
      window.requestAnimationFrame = window.setTimeout = window.setInterval = () => 0
  })
  await openUnmadeMovie(page, baseURL, shortTake(60_000))
  await button(page, 'Retry').click()
  const percent = async () =>
    Number(
      await page
        .getByRole('progressbar', { name: 'Making your movie' })
        .getAttribute('aria-valuenow')
    )
  await expect.poll(percent, { timeout: 120_000 }).toBeGreaterThan(0)
  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(percent, { timeout: 120_000 }).toBeGreaterThan((await percent()) + 1)

  await button(page, 'Cancel').click()
  await expect(page.getByText('You stopped this movie')).toBeVisible()
  await expect(page.locator('iframe')).toHaveCount(0)
})
