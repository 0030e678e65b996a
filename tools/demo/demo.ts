import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { storyTake } from '@test/fixtures/stories'
import { renderTake } from './renderTake'

async function demo(name: string | undefined): Promise<void> {
  if (!name?.endsWith('.mp4')) throw new Error('Name the movie: npm run demo -- OUT.mp4')
  // npm runs scripts in the project's root, wherever it was called from.
  const outFile = path.resolve(process.env.INIT_CWD ?? '', name)
  await mkdir(path.dirname(outFile), { recursive: true })
  console.info('Making the movie. With no graphics chip, this takes a minute or two.')
  const { scene, ...take } = storyTake('star-thief')
  const untitled = { ...scene, crawl: { ...scene.crawl, enabled: false }, creditsEnabled: false }
  await renderTake({ ...take, scene: untitled }, outFile, { smoothing: 'multisample' })
  console.info(outFile)
}

demo(process.argv[2]).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
