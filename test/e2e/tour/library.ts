import { readFileSync } from 'node:fs'
import path from 'node:path'
import { WORLDS } from '@config/catalog/worlds'
import { MAX_CREDIT_ROWS, TEXT_LIMITS } from '@config/limits'
import type { Movie } from '@config/types/movie'
import type { Take } from '@config/types/performance'
import { DUELLISTS, filmCue, takeOf } from '@test/fixtures/takes'
import { storeScenes, storeTake, unmadeMovie } from '../support/storagePage'
import type { Guide } from './guide'

const DAY_MS = 86_400_000

/** Each is older than the one before. The second has the longest title allowed. */
function takeAt({ text }: Guide, index: number): Take {
  const crawls = Object.values(text.titleIdeas.crawls)
  const credits = Object.values(text.titleIdeas.credits)
  const crawl = crawls[index % crawls.length]
  return takeOf(
    {
      id: `scene-${index}`,
      title: index === 1 ? crawl.body.slice(0, TEXT_LIMITS.title).trim() : crawl.heading,
      worldId: WORLDS.all[index % 3].id,
      updatedAt: new Date(Date.now() - index ** 2 * DAY_MS).toISOString(),
      placements: DUELLISTS,
      cues: [filmCue(0, 'hero', 'tavi-1')],
      cueMode: 'manual',
      crawl: { enabled: true, ...crawl },
      credits: Array.from({ length: MAX_CREDIT_ROWS }, (_, row) => credits[row % credits.length]),
      creditsEnabled: true,
    },
    { durationMs: 30_000 }
  )
}

/** One still frame plays as well as a movie, and costs no 3D drawing. */
async function storeStill({ file, jpeg }: { file: string; jpeg: string }) {
  const picture = Object.assign(new Image(), { src: `data:image/jpeg;base64,${jpeg}` })
  await picture.decode()
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 450 })
  const recorder = new MediaRecorder(canvas.captureStream())
  const video = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data)
  })
  recorder.onstart = () => recorder.stop()
  recorder.start()
  const drawing = setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, -130), 50)
  const bytes = new Uint8Array(await (await video).arrayBuffer())
  clearInterval(drawing)
  await storage.createFiles().write(file, bytes)
}

/** Stores scenes, and returns the newest one's title. It has a movie, and the next three an unmade one. */
export async function storeLibrary(guide: Guide, count: number): Promise<string> {
  const { page, origin } = guide
  const takes = Array.from({ length: count }, (_, index) => takeAt(guide, index))
  const [first, ...unmade] = takes.slice(0, 4).map(unmadeMovie)
  const movies: Movie[] = [{ ...first, state: 'ready', failure: null }, ...unmade]
  await storeScenes(
    page,
    origin,
    takes.map(({ scene }, index) => ({ scene, movies: movies.slice(index, index + 1) }))
  )
  for (const take of takes.slice(0, movies.length)) await storeTake(page, take)
  const picture = path.join(__dirname, '../../../assets', WORLDS.all[0].picturePath)
  await page.evaluate(storeStill, { file: first.filePath, jpeg: readFileSync(picture, 'base64') })
  return takes[0].scene.title
}
