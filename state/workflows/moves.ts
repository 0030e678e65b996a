import type { Performance } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { EMPTY_PERFORMANCE } from '@modules/performance/performance'
import type { Opened } from '@modules/storage/envelope'
import { performanceSchema } from '@modules/storage/takeSchema'
import { readSealed, sealedBytes } from '../persistence/sealedFiles'
import { selectScene } from '../selectors'
import { noticeShown } from '../slices/noticeSlice'
import type { AppThunk } from '../store'
import { editScene } from './editing'
import { removeOnceSaved, saveSceneFile } from './saving'

const openKeptMoves =
  (sceneId: string): AppThunk<Promise<Opened<Performance>>> =>
  async (_dispatch, getState, { files }) => {
    const path = selectScene(getState(), sceneId)?.performancePath
    return path ? readSealed(files, path, performanceSchema) : { data: EMPTY_PERFORMANCE }
  }

/** `EMPTY_PERFORMANCE` if the scene has no moves, or if they can't be read, which it says. */
export const loadKeptMoves =
  (sceneId: string): AppThunk<Promise<Performance>> =>
  async (dispatch) => {
    const { data, problem } = await dispatch(openKeptMoves(sceneId))
    if (data) return data
    dispatch(
      noticeShown({ key: problem === 'newer' ? 'storage.movesNewer' : 'storage.movesUnreadable' })
    )
    return EMPTY_PERFORMANCE
  }

/**
 * Keeps a performance, or clears the moves with null. With `alsoEdit`, it is still one Undo step.
 * Moves from a newer version stay, since an update will open them.
 */
export const keepMoves =
  (
    sceneId: string,
    performance: Performance | null,
    alsoEdit: (scene: Scene) => Scene = (scene) => scene
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { newPaths }) => {
    const oldPath = selectScene(getState(), sceneId)?.performancePath
    const isFromEarlierLaunch = oldPath && !newPaths.has(oldPath)
    if (isFromEarlierLaunch && (await dispatch(openKeptMoves(sceneId))).problem === 'newer') {
      dispatch(noticeShown({ key: 'storage.movesNewer' }))
      return false
    }
    const path =
      performance && (await dispatch(saveSceneFile(sceneId, 'moves', sealedBytes(performance))))
    if (performance && !path) return false
    const isKept = dispatch(
      editScene(sceneId, (scene) => ({ ...alsoEdit(scene), performancePath: path }))
    )
    if (!isKept && path) await dispatch(removeOnceSaved(sceneId, [path]))
    return isKept
  }
