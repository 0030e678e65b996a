import path from 'node:path'
import { buildSync } from 'esbuild'
import sharp from 'sharp'
import { rootMeanSquare } from '@modules/sound/envelope'
import { samplesIn } from '@modules/sound/samples'
import { button, expect } from './app'
import { storeScenes, storeTake, unmadeMovie } from './storagePage'

export const SOUND_RATE = 48_000
const FRAME_SIZE = { width: 160, height: 90 }
const LONGEST_RENDER_MS = 480_000

/** Waits for Review to finish making its movie. */
export async function waitForMovie(page) {
  const video = page.locator('video[src]')
  await video.or(button(page, 'Retry')).waitFor({ timeout: LONGEST_RENDER_MS })
  await expect(video).toBeVisible()
  return video
}

/** Decodes the movie that Review shows. `frames` are small RGBA pictures, one for each time. */
export async function decodeMovie(page, timesMs = []) {
  const uri = await (await waitForMovie(page)).getAttribute('src')
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'movieCode.ts')],
    globalName: 'movieCode',
    bundle: true,
    write: false,
  })
  if (!(await page.evaluate(() => 'movieCode' in window)))
    await page.addScriptTag({ content: outputFiles[0].text })
  return page.evaluate((request) => window.movieCode.decode(request), {
    uri,
    timesMs,
    size: FRAME_SIZE,
    sampleRate: SOUND_RATE,
  })
}

/** A 16:9 screenshot, as a frame like those of `decodeMovie`. */
export function frameOf(screenshot) {
  return sharp(screenshot)
    .resize({ ...FRAME_SIZE, fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer()
}

/** The mean difference of two frames' colours, from 0 to 255. */
export function frameDifference(one, other) {
  return (
    one.reduce((sum, value, index) => sum + Math.abs(value - other[index]), 0) / (one.length * 0.75)
  )
}

export function loudnessBetween(samples, fromMs, toMs) {
  return rootMeanSquare(
    samples.subarray(samplesIn(fromMs, SOUND_RATE), samplesIn(toMs, SOUND_RATE))
  )
}

/** Opens Review on a take whose movie is yet to be made. Retry makes it. */
export async function openUnmadeMovie(page, origin, take) {
  const { scene } = take
  await storeScenes(page, origin, [{ scene, movies: [unmadeMovie(take)] }])
  await storeTake(page, take)
  await page.goto('/')
  await page.getByRole('button', { name: new RegExp(`(movie|фильм): ${scene.title}`) }).click()
  await expect(button(page, 'Retry')).toBeVisible()
}
