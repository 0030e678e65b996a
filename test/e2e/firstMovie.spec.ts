import { SWING_CONTACT_MS } from '@config/motion'
import { screenPosition } from '@modules/cameras/projection'
import { createEngine } from '@modules/performance/engine'
import { takeOf } from '@test/fixtures/takes'
import { button, centreOf, expect, test } from './support/app'
import { figure } from './support/editor'
import { decodeMovie, frameDifference, loudnessBetween, waitForMovie } from './support/movies'
import { choice, untilSecond } from './support/performing'
import { storedScenes, storedTakes } from './support/stored'
import { dragByFingers, dragByMouse } from './support/pointers'

const HANDS = {
  mouse: { tap: (target) => target.click(), drag: dragByMouse },
  touch: {
    tap: (target) => target.tap(),
    drag: (page, from, to) => dragByFingers(page, [from, to]),
  },
}

/** For each figure, a drag from its chest towards the edge of the picture and down. */
async function outwardDrags(page, scene) {
  const box = await page.getByRole('img', { name: 'Drag a figure' }).boundingBox()
  const { camera, figures } = createEngine(takeOf(scene)).frameAt(0)
  return figures.map((each) => {
    const seen = screenPosition(camera, { ...each, y: 1 })
    const from = {
      x: box.x + ((1 + seen.x) * box.width) / 2,
      y: box.y + ((1 - seen.y) * box.height) / 2,
    }
    return [from, { x: from.x + Math.sign(seen.x) * 14, y: from.y + 8 }]
  })
}

for (const [hand, { tap, drag }] of Object.entries(HANDS)) {
  test.describe(() => {
    test.use({ hasTouch: hand === 'touch' })

    test(`a first movie is staged, performed and kept, by ${hand}`, async ({ page }) => {
      test.slow()
      await page.goto('/')
      await tap(button(page, 'New scene'))
      await tap(page.getByRole('button', { name: 'Tree-top Command' }))
      await expect(page.locator('canvas')).toBeVisible()
      await expect(page.getByRole('progressbar')).toHaveCount(0)
      await drag(page, await centreOf(button(page, 'Tavi')), { x: 110, y: 420 })
      await drag(page, await centreOf(button(page, 'Morva')), { x: 280, y: 420 })
      await tap(page.getByRole('tab', { name: 'Props' }))
      for (const [blade, holder] of [
        ['Leaf Blade', 'Tavi'],
        ['Moon Blade', 'Morva'],
      ]) {
        await drag(page, await centreOf(button(page, blade)), await centreOf(figure(page, holder)))
      }
      const held = async () =>
        (await storedScenes(page))[0].placements.filter(({ holderId }) => holderId)
      await expect.poll(held).toHaveLength(2)
      const [scene] = await storedScenes(page)

      await tap(button(page, 'Record'))
      await expect(button(page, 'Stop')).toBeVisible()
      await untilSecond(page, 1)
      await tap(button(page, 'Swing'))
      const drags = await outwardDrags(page, scene)
      if (hand === 'touch') await dragByFingers(page, ...drags)
      else for (const [from, to] of drags) await dragByMouse(page, from, to)
      await tap(choice(page, 'Camera 2'))
      await tap(button(page, 'Fire'))
      await tap(choice(page, 'Camera 3'))
      await tap(button(page, 'Stop'))

      await waitForMovie(page)
      const [{ performance }] = await storedTakes(page)
      const tracks = Object.values(performance.figures)
      expect(tracks.map((track) => track.some(({ kind }) => kind === 'go'))).toEqual([true, true])
      expect(
        tracks
          .flat()
          .filter(({ kind }) => kind !== 'go')
          .map(({ kind }) => kind)
          .sort()
      ).toEqual(['fire', 'swing'])
      expect(performance.cuts.map(({ slot }) => slot)).toEqual([2, 3])

      const swingAt = tracks.flat().find(({ kind }) => kind === 'swing').at
      const cutAt = performance.cuts[0].at
      const movie = await decodeMovie(page, [cutAt - 70, cutAt - 5, cutAt + 34])
      expect(Math.abs(movie.frameCount - performance.durationMs * 0.03)).toBeLessThanOrEqual(1)
      expect(Math.abs(movie.durationMs - performance.durationMs)).toBeLessThan(100)
      expect(loudnessBetween(movie.left, swingAt - 800, swingAt - 50)).toBeLessThan(0.001)
      expect(loudnessBetween(movie.left, swingAt, swingAt + SWING_CONTACT_MS)).toBeGreaterThan(0.01)
      expect(frameDifference(movie.frames[0], movie.frames[1])).toBeLessThan(8)
      expect(frameDifference(movie.frames[1], movie.frames[2])).toBeGreaterThan(20)

      await page.reload()
      await expect(page.getByText('1 scene', { exact: true })).toBeVisible()
      await tap(page.getByRole('button', { name: /^Movie, .*My Scene 1/ }))
      expect((await decodeMovie(page)).sizeBytes).toBe(movie.sizeBytes)
    })
  })
}
