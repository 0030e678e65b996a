import { type SceneFileKind, sceneFilePath, sceneFolder } from '@modules/storage/paths'
import type { FilePath } from '@services/files'
import { sceneRecordName } from '../persistence/archive'
import { saveFailed } from '../persistence/saveFailed'
import { selectScene } from '../selectors'
import type { AppThunk } from '../store'

/** Writes every change now, and tries again those that failed. Never rejects. */
export const flushSaves =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { autosave, backups }) => {
    await autosave.flush()
    await backups.settled()
  }

/** Writes every change now. False, with a notice, if this scene's record isn't stored. */
export const confirmSaved =
  (sceneId: string): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { autosave }) =>
    autosave.confirm(sceneRecordName(sceneId))

/** Every new file gets its path here, which keeps the sweep away from it. */
export const newFilePath =
  (sceneId: string, kind: SceneFileKind, fileId?: string): AppThunk<FilePath> =>
  (_dispatch, _getState, { newPaths, system }) => {
    const path = sceneFilePath(sceneId, kind, fileId ?? system.newId())
    newPaths.add(path)
    return path
  }

/** Resolves to the new file's path, or to null if the write failed (it says so) or the scene is gone. */
export const saveSceneFile =
  (sceneId: string, kind: SceneFileKind, bytes: Uint8Array): AppThunk<Promise<FilePath | null>> =>
  async (dispatch, getState, { files }) => {
    if (!selectScene(getState(), sceneId)) return null
    const path = dispatch(newFilePath(sceneId, kind))
    try {
      await files.write(path, bytes)
    } catch (error) {
      dispatch(saveFailed(error))
      return null
    }
    if (selectScene(getState(), sceneId)) return path
    await dispatch(removeOnceSaved(sceneId, [sceneFolder(sceneId)]))
    return null
  }

/**
 * Removes files once the stored record no longer names them, so a kill can't leave it pointing at
 * nothing. Whatever stays behind is swept at the next launch.
 */
export const removeOnceSaved =
  (sceneId: string, paths: FilePath[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files }) => {
    if (!(await dispatch(confirmSaved(sceneId)))) return
    await Promise.allSettled(paths.map((path) => files.remove(path)))
  }

/**
 * Removes the files of something that a person deleted. The record goes first, but a full disk may
 * refuse even that, so the files go either way and every waiting save is tried again in their room.
 */
export const removeDeleted =
  (paths: FilePath[]): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { autosave, files }) => {
    await autosave.flush()
    await Promise.allSettled(paths.map((path) => files.remove(path)))
    await autosave.flush()
  }
