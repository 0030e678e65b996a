import { STORIES } from '@config/catalog/stories'
import { WORLDS } from '@config/catalog/worlds'
import { prominence } from '@modules/cameras/autoCamera'
import { screenPosition } from '@modules/cameras/projection'
import { createEngine } from '@modules/performance/engine'
import { brokenRule } from '@modules/scene/rules'
import { takeSchema } from '@modules/storage/takeSchema'
import { largestJump } from '@test/fixtures/jumps'
import { storyTake } from '@test/fixtures/stories'
import { takeOf } from '@test/fixtures/takes'
import { tellStory } from '../tellStory'

test('every world has two stories, and no two share a cast or a mark', () => {
  expect(STORIES.all.map(({ worldId }) => worldId)).toEqual(
    WORLDS.all.flatMap(({ id }) => [id, id])
  )
  const casts = STORIES.all.map(({ cast }) => Object.keys(cast).sort().join())
  const marks = STORIES.all.flatMap(({ cast }) =>
    Object.values(cast).map(({ x, z }) => `${x} ${z}`)
  )
  expect([...new Set(casts)]).toEqual(casts)
  expect([...new Set(marks)]).toEqual(marks)
})

test('a crawl that the child has written is kept', () => {
  const crawl = { enabled: true, episode: '', heading: 'Mine', body: '' }
  let count = 0
  const teller = { locale: 'en', translate: (key) => key, newId: () => String(count++) }
  expect(tellStory(STORIES.all[0], takeOf({ crawl }).scene, teller).scene.crawl).toEqual(crawl)
})

describe.each(
  STORIES.all.flatMap(({ id }) => [
    [id, 'en'],
    [id, 'ru'],
  ])
)('%s in %s', (id, locale) => {
  const take = storyTake(id, locale)
  const engine = createEngine(take)

  test('is a whole, smooth scene from its own pack and the free one', () => {
    expect(takeSchema.safeParse(take).error).toBeUndefined()
    expect(
      brokenRule(take.scene, ['first-flight', WORLDS.get(take.scene.worldId).packId])
    ).toBeFalsy()
    expect(take.scene.crawl.heading + take.scene.crawl.body).not.toContain('stories.')
    expect(engine.lines().length).toBeGreaterThanOrEqual(4)
    expect(engine.lines().at(-1).endMs).toBeLessThanOrEqual(20_000)
    expect(largestJump(take)).toBeLessThan(1)
  })

  test('opens wide, cuts at least four times and holds each shot', () => {
    const edges = [0, ...take.performance.cuts.map(({ at }) => at), 20_000]
    expect(engine.frameAt(0).cameraSlot).toBe(1)
    expect(take.performance.cuts.length).toBeGreaterThanOrEqual(4)
    expect(
      Math.min(...edges.slice(1).map((at, index) => at - edges[index]))
    ).toBeGreaterThanOrEqual(1500)
  })

  test('has the speaker in the picture, mostly on the camera that shows them largest', () => {
    const samples = []
    for (let ms = 0; ms < 20_000; ms += 50) {
      const { speech, figures, camera } = engine.frameAt(ms)
      const speaker = figures.find((figure) => figure.id === speech?.placementId)
      if (!speaker) continue
      const { x, y, depth } = screenPosition(camera, { ...speaker, y: speaker.y + speaker.scale })
      const largest = Math.max(
        ...[1, 2, 3].map((slot) => prominence(engine.cameraAt(ms, slot), speaker))
      )
      samples.push({
        isSeen: speaker.presence > 0.5 && depth > 0 && Math.abs(x) < 1 && Math.abs(y) < 1,
        isLargest: prominence(camera, speaker) > largest * 0.9,
      })
    }
    expect(samples.filter(({ isSeen }) => isSeen).length / samples.length).toBeGreaterThanOrEqual(
      0.95
    )
    expect(samples.filter(({ isLargest }) => isLargest).length / samples.length).toBeGreaterThan(
      0.75
    )
  })
})
