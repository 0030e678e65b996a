import type { Movie } from '@config/types/movie'
import { uploadDeletesDropped, uploadDeletesQueued } from '../slices/uploadDeleteSlice'
import type { AppThunk } from '../store'

/** Asks the server to delete uploads that are queued. Those that fail stay for the next launch. */
export const sendUploadDeletes =
  (shareIds: readonly string[]): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { links }) => {
    if (!links) return
    await Promise.allSettled(
      shareIds.map(async (shareId) => {
        await links.remove(shareId)
        dispatch(uploadDeletesDropped([shareId]))
      })
    )
  }

/**
 * Resolves to true once the secrets of these uploads may be forgotten, because each is stored in
 * the queue or its upload is gone. It waits for the server only if the queue can't be stored.
 */
export const deleteUploads =
  (movies: readonly Pick<Movie, 'shareId'>[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { autosave }) => {
    const shareIds = movies.flatMap(({ shareId }) => shareId ?? [])
    if (shareIds.length === 0) return true
    dispatch(uploadDeletesQueued(shareIds))
    const isStored = await autosave.confirm('uploadDeletes')
    const sending = dispatch(sendUploadDeletes(shareIds))
    if (isStored) return true
    await sending
    const unsent = shareIds.filter((shareId) => getState().uploadDeletes.includes(shareId))
    dispatch(uploadDeletesDropped(unsent))
    return unsent.length === 0
  }
