import { SCENES_FOLDER, sceneFolder, sceneIdOfFile } from '@modules/storage/paths'
import type { SceneRecord } from '@modules/storage/sceneSchema'
import { takeSchema } from '@modules/storage/takeSchema'
import type { FilePath, Files } from '@services/files'
import type { StoredScenes } from '../lifecycle'
import { readSealed } from '../persistence/sealedFiles'
import type { AppThunk } from '../store'
import { failMovie } from './movies'

async function unnamedFiles(
  files: Files,
  { scene, movies }: SceneRecord,
  found: FilePath[]
): Promise<FilePath[]> {
  const named = new Set([
    scene.thumbnailPath,
    scene.performancePath,
    ...scene.clips.map((clip) => clip.filePath),
    ...movies.flatMap((movie) => [movie.filePath, movie.posterPath, movie.takePath]),
  ])
  // Takes are read only while some file is still unaccounted for.
  for (const movie of movies) {
    if (found.every((path) => named.has(path))) break
    const { data: take } = await readSealed(files, movie.takePath, takeSchema)
    // A take that can't be read may name any of them.
    if (!take) return []
    for (const clip of take.scene.clips) named.add(clip.filePath)
  }
  return found.filter((path) => !named.has(path))
}

/**
 * Holds the files against the records as they were at launch: removes what nothing names, and fails
 * a movie whose video is gone, so that Retry can make it again. It runs while the app is in use, so
 * it spares what was named at launch (Undo may want it) and what has been made since.
 */
export const sweep =
  ({ scenes, setAside }: StoredScenes): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files, newPaths }) => {
    const found = new Map<string, FilePath[]>()
    for (const path of await files.list(SCENES_FOLDER)) {
      const sceneId = sceneIdOfFile(path)
      if (!found.has(sceneId)) found.set(sceneId, [])
      found.get(sceneId)?.push(path)
    }

    for (const movie of Object.values(scenes).flatMap(({ movies }) => movies)) {
      const isLost = movie.state === 'ready' && !found.get(movie.sceneId)?.includes(movie.filePath)
      if (isLost) await dispatch(failMovie(movie.id, 'missingFile'))
    }

    for (const [sceneId, paths] of found) {
      if (sceneId in setAside) continue
      const old = paths.filter((path) => !newPaths.has(path))
      if (sceneId in scenes) {
        for (const path of await unnamedFiles(files, scenes[sceneId], old)) await files.remove(path)
      } else if (old.length === paths.length) {
        await files.remove(sceneFolder(sceneId))
      }
    }
  }
