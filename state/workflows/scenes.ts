import { MAX_SCENES } from '@config/limits'
import { STRINGS } from '@config/locales'
import type { Scene } from '@config/types/scene'
import { EMPTY_PERFORMANCE } from '@modules/performance/performance'
import { copyScene, type SceneCopy } from '@modules/scene/duplicate'
import { newScene } from '@modules/scene/newScene'
import { numberedTitle, sequelTitle, tidyTitle } from '@modules/scene/sceneTitle'
import { sceneFolder } from '@modules/storage/paths'
import { saveFailed } from '../persistence/saveFailed'
import { sealedBytes } from '../persistence/sealedFiles'
import { selectScene, selectScenes } from '../selectors'
import { noticeShown } from '../slices/noticeSlice'
import { sceneAdded, sceneChanged, sceneRemoved } from '../slices/sceneSlice'
import type { AppThunk, RootState } from '../store'
import { checkRules, commitEdit } from './editing'
import { loadKeptMoves } from './moves'
import { flushSaves, newFilePath, removeDeleted, removeOnceSaved, saveSceneFile } from './saving'
import { deleteUploads } from './uploadDeletes'

function titlesOfOthers(state: RootState, sceneId: string): string[] {
  return selectScenes(state).flatMap(({ id, title }) => (id === sceneId ? [] : title))
}

function defaultTitle(state: RootState, sceneId: string): string {
  const { storage } = STRINGS[state.settings.locale]
  return numberedTitle(storage.defaultTitle, titlesOfOthers(state, sceneId))
}

/** At the limit, a notice says so. */
export const checkRoomForScene = (): AppThunk<boolean> => (dispatch, getState) => {
  const hasRoom = selectScenes(getState()).length < MAX_SCENES
  if (!hasRoom) dispatch(noticeShown({ key: 'rules.scenes', values: { limit: MAX_SCENES } }))
  return hasRoom
}

/** Gives the new scene's id, or null with a notice. */
export const createScene =
  (worldId: string): AppThunk<string | null> =>
  (dispatch, getState, { system }) => {
    const id = system.newId()
    const title = defaultTitle(getState(), id)
    const scene = newScene({ id, title, worldId, now: new Date().toISOString() })
    if (!dispatch(checkRoomForScene()) || !dispatch(checkRules(scene))) return null
    dispatch(sceneAdded({ sceneId: id, scene }))
    return id
  }

/** Works on a read-only scene too. An empty title becomes "My Scene N". */
export const renameScene =
  (sceneId: string, typed: string): AppThunk =>
  (dispatch, getState) => {
    const scene = selectScene(getState(), sceneId)
    const title = tidyTitle(typed) || defaultTitle(getState(), sceneId)
    if (scene && title !== scene.title) dispatch(commitEdit(scene, { ...scene, title }))
  }

const writeFilesOf =
  ({ scene, performance, files: copies }: SceneCopy): AppThunk<Promise<Scene | null>> =>
  async (dispatch, _getState, { files, newPaths }) => {
    try {
      for (const { from, to } of copies) {
        newPaths.add(to)
        // A file that the original has lost is no reason to refuse the rest.
        if ((await files.size(from)) !== null) await files.copy(from, to)
      }
      if (!performance) return scene
      const performancePath = dispatch(newFilePath(scene.id, 'moves'))
      await files.write(performancePath, sealedBytes(performance))
      return { ...scene, performancePath }
    } catch (error) {
      dispatch(saveFailed(error))
      return null
    }
  }

/** The copy appears only once all its files exist. Gives its id, or null if there is none. */
export const duplicateScene =
  (sceneId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { system }) => {
    const original = selectScene(getState(), sceneId)
    if (!original || !dispatch(checkRoomForScene())) return null
    const moves = await dispatch(loadKeptMoves(sceneId))
    const copy = copyScene(original, moves === EMPTY_PERFORMANCE ? null : moves, system.newId)
    const { id } = copy.scene
    const written = await dispatch(writeFilesOf(copy))
    if (!written || !selectScene(getState(), sceneId) || !dispatch(checkRoomForScene())) {
      await dispatch(removeDeleted([sceneFolder(id)]))
      return null
    }
    const now = new Date().toISOString()
    const title = sequelTitle(original.title, titlesOfOthers(getState(), id))
    dispatch(
      sceneAdded({ sceneId: id, scene: { ...written, title, createdAt: now, updatedAt: now } })
    )
    await dispatch(flushSaves())
    return id
  }

/** Deletes a scene with its movies, files and uploads. False, with a notice, if it had to stay. */
export const deleteScene =
  (sceneId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const movies = getState().scenes[sceneId]?.movies
    if (!movies) return true
    // It starts over after the wait, in which another upload may have finished.
    if (movies.some(({ shareId }) => shareId)) {
      return (await dispatch(deleteUploads(movies))) && dispatch(deleteScene(sceneId))
    }
    dispatch(sceneRemoved({ sceneId }))
    await dispatch(removeDeleted([sceneFolder(sceneId)]))
    return true
  }

/** No edit: it makes no Undo step and leaves the date. A new path each time beats image caches. */
export const saveThumbnail =
  (sceneId: string, jpegBytes: Uint8Array): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const thumbnailPath = await dispatch(saveSceneFile(sceneId, 'thumbnail', jpegBytes))
    const scene = selectScene(getState(), sceneId)
    if (!thumbnailPath || !scene) return
    dispatch(sceneChanged({ sceneId, scene: { ...scene, thumbnailPath } }))
    await dispatch(removeOnceSaved(sceneId, scene.thumbnailPath ? [scene.thumbnailPath] : []))
  }
