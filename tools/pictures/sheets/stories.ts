import { STORIES, STORY_MS } from '@config/catalog/stories'
import { createEngine } from '@modules/performance/engine'
import { storyTake } from '@test/fixtures/stories'
import { grid, photographAll, type PictureJob, savePicture } from '../studio/darkroom'

const FRAMES = 16

/** Each story starter as a strip of evenly spaced frames, cut as its movie would be. */
export const drawStories: PictureJob = async (photograph) => {
  for (const { id } of STORIES.all) {
    const engine = createEngine(storyTake(id))
    const shots = Array.from({ length: FRAMES }, (_, index) => ({
      width: 256,
      height: 144,
      frame: engine.frameAt(((index + 0.7) * STORY_MS) / FRAMES),
    }))
    await savePicture(
      `out/sheets/story-${id}.jpg`,
      grid(await photographAll(photograph, shots), FRAMES / 2)
    )
  }
}
