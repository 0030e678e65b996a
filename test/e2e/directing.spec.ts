import { screenPosition } from '@modules/cameras/projection'
import { createEngine } from '@modules/performance/engine'
import { DUELLISTS, mark, takeOf } from '@test/fixtures/takes'
import { button, centreOf, expect, test } from './support/app'
import { openStoredScene } from './support/editor'
import { decodeMovie, frameDifference, loudnessBetween, waitForMovie } from './support/movies'
import { choice } from './support/performing'
import { storedTakes } from './support/stored'
import { dragByMouse } from './support/pointers'

/** Moves the playhead by keyboard, and taps something there. */
async function performAt(page, second, control) {
  const timeline = page.getByRole('slider', { name: 'Timeline' })
  const { x, y } = await centreOf(timeline)
  await dragByMouse(page, { x, y }, { x: 1, y })
  await expect(timeline).toHaveAttribute('aria-valuenow', '0')
  for (let step = 0; step < second; step++) await timeline.press('ArrowRight')
  await control.click()
}

/** The columns of a small movie frame that show a figure. */
function around(frame, camera, figure) {
  const column = 80 * (1 + screenPosition(camera, figure).x)
  return frame.filter((_, index) => Math.abs(((index >> 2) % 160) - column) < 7)
}

test('a duel is built in three passes, mended in a fourth, and cut again', async ({
  page,
  baseURL,
}) => {
  test.slow()
  const placements = [...DUELLISTS, mark('ship', 'swift', { x: -4, y: 4, z: -2, rotY: -2 })]
  await openStoredScene(page, baseURL, takeOf({ placements }).scene)
  await button(page, 'Play').click()
  await expect(button(page, 'Beam out')).toBeEnabled()
  for (const [who, second, action] of [
    ['Tavi', 1, 'Fly'],
    ['Morva', 1, 'Fall'],
    ['Morva', 2, 'Walk'],
    ['Swift', 1, 'Fire'],
  ]) {
    await choice(page, who).click()
    await performAt(page, second, button(page, action))
  }
  await performAt(page, 1, choice(page, 'Camera 2'))

  await page.getByRole('slider', { name: 'Timeline' }).press('PageUp')
  await expect(choice(page, 'Morva')).toBeChecked()
  await performAt(page, 2, button(page, 'Fire'))
  await performAt(page, 2, choice(page, 'Camera 3'))
  await page.getByTestId('timeline-row').last().getByTestId('timeline-block').nth(1).click()
  await button(page, 'Delete').click()
  await expect(page.getByTestId('timeline-row').last().getByTestId('timeline-block')).toHaveCount(2)
  await button(page, 'Make the movie').click()

  const movie = await decodeMovie(page, [1050, 1500, 1960, 2040])
  const [take] = await storedTakes(page)
  expect(take.performance.cuts).toEqual([{ at: 2000, slot: 3 }])
  expect(take.performance.figures).toEqual({
    hero: [{ at: 1000, kind: 'fly' }],
    villain: [
      { at: 1000, kind: 'fall' },
      { at: 2000, kind: 'fire' },
    ],
    ship: [{ at: 1000, kind: 'fire' }],
  })
  const { camera, figures } = createEngine(take).frameAt(1050)
  const [hero, villain, nobody] = [figures[0], figures[1], { x: 4, y: 0, z: 1 }].map((figure) =>
    frameDifference(
      around(movie.frames[0], camera, figure),
      around(movie.frames[1], camera, figure)
    )
  )
  expect(Math.min(hero, villain)).toBeGreaterThan(nobody + 8)
  expect(frameDifference(movie.frames[2], movie.frames[3])).toBeGreaterThan(20)
})

test('six taps lead from a fresh install to a movie with lines and music', async ({ page }) => {
  test.slow()
  await page.goto('/')
  const taps = [
    'New scene',
    'Tree-top Command',
    'Give me a story',
    'The Star Thief',
    'Play',
    'Make the movie',
  ]
  for (const name of taps) await button(page, name).click()

  await waitForMovie(page)
  const [take] = await storedTakes(page)
  const { left, durationMs } = await decodeMovie(page)
  const crawlMs = durationMs - take.performance.durationMs
  const [{ startMs, endMs }] = createEngine(take).lines()
  const music = loudnessBetween(left, 1000, crawlMs)
  expect(music).toBeGreaterThan(0.02)
  expect(loudnessBetween(left, crawlMs + startMs, crawlMs + endMs)).toBeGreaterThan(music)
})
