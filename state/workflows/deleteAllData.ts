import { SCENES_FOLDER } from '@modules/storage/paths'
import { dataErased } from '../lifecycle'
import { selectMovies } from '../selectors'
import { noticeShown } from '../slices/noticeSlice'
import type { AppThunk } from '../store'
import { deviceLocale } from './launch'
import { flushSaves } from './saving'
import { deleteUploads } from './uploadDeletes'

/**
 * Keeps only purchases, the gate's lock and deletes that are still queued. Resolves to false, with
 * a notice, if anything else had to stay.
 */
export const deleteAllData =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { archive, autosave, files, system }) => {
    // Scenes may still be on their way back from their backups.
    await dispatch(flushSaves())
    const movies = selectMovies(getState())
    if (movies.some(({ shareId }) => shareId)) {
      return (await dispatch(deleteUploads(movies))) && dispatch(deleteAllData())
    }
    dispatch(dataErased({ deviceLocale: deviceLocale(system) }))
    try {
      await autosave.flush()
      await files.remove(SCENES_FOLDER)
      await archive.removeAllScenes()
      return await autosave.confirm('settings')
    } catch {
      dispatch(noticeShown({ key: 'storage.notDeleted' }))
      return false
    }
  }
