import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { buildSync } from 'esbuild'
import type { Movie } from '@config/types/movie'
import type { Take } from '@config/types/performance'
import { seal } from '@modules/storage/envelope'
import { sceneFilePath } from '@modules/storage/paths'
import { NO_LINK } from '@modules/storage/repairs'
import type { SceneRecord } from '@modules/storage/sceneSchema'
import { movieTiming } from '@modules/titles/timing'

export const STORAGE_ORIGIN = 'http://localhost'

const PICTURE = path.join(__dirname, '../../../assets/pictures/worlds/treetop-command.jpg')

declare global {
  const storage: typeof import('./storageCode')
}

let script: string | undefined

/** Opens an empty page, served by Playwright itself, with the browser's storage code as `storage`. */
export async function openStoragePage(page: Page, origin = STORAGE_ORIGIN) {
  script ??= buildSync({
    entryPoints: [path.join(__dirname, 'storageCode.ts')],
    define: { 'process.env.NODE_ENV': '"production"' },
    globalName: 'storage',
    bundle: true,
    write: false,
  }).outputFiles[0].text
  const body = `<script>${script}</script>`
  await page.route(`${origin}/storage`, (route) =>
    route.fulfill({ contentType: 'text/html', body })
  )
  await page.goto(`${origin}/storage`)
}

/** Stores scenes where the app at `origin` will find them, with a picture for each that it shows. */
export async function storeScenes(page: Page, origin: string, records: SceneRecord[]) {
  const rows = records.map((record) => [`scenonaut/scene/${record.scene.id}`, seal(record)])
  const paths = records.flatMap(({ scene, movies }) => [
    ...(scene.thumbnailPath ? [scene.thumbnailPath] : []),
    ...movies.flatMap((movie) => [movie.filePath, movie.posterPath]),
  ])
  await openStoragePage(page, origin)
  await page.evaluate(
    async ({ rows, paths, picture }) => {
      const [records, files] = [storage.createRecords(), storage.createFiles()]
      const bytes = Uint8Array.from(picture, (letter) => letter.charCodeAt(0))
      for (const [key, value] of rows) await records.setItem(key, value)
      for (const path of paths) await files.write(path, bytes)
      await records.getAllKeys()
    },
    { rows, paths, picture: readFileSync(PICTURE, 'latin1') }
  )
}

/** A movie that Retry makes, once its take is stored. */
export function unmadeMovie(take: Take): Movie {
  const { id: sceneId, updatedAt } = take.scene
  const id = `${sceneId}-movie`
  return {
    id,
    sceneId,
    filePath: sceneFilePath(sceneId, 'movie', id),
    takePath: sceneFilePath(sceneId, 'take', id),
    posterPath: sceneFilePath(sceneId, 'poster', id),
    durationMs: movieTiming(take).totalMs,
    state: 'failed',
    failure: 'interrupted',
    ...NO_LINK,
    createdAt: updatedAt,
  }
}

/** Call it after `storeScenes`. */
export async function storeTake(page: Page, take: Take) {
  await page.evaluate(
    ([file, text]) => storage.createFiles().write(file, new TextEncoder().encode(text)),
    [unmadeMovie(take).takePath, seal(take)]
  )
}
