import type { Movie } from '@config/types/movie'
import { NO_LINK } from '@modules/storage/repairs'
import { selectMovies } from '../selectors'
import { movieChanged } from '../slices/sceneSlice'
import { uploadDeletesDropped, uploadDeletesQueued } from '../slices/uploadDeleteSlice'
import type { AppThunk } from '../store'
import { flushSaves } from './saving'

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

const forgetLinks =
  (shareIds: readonly string[]): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    for (const movie of selectMovies(getState())) {
      if (shareIds.includes(movie.shareId ?? '')) dispatch(movieChanged({ ...movie, ...NO_LINK }))
    }
    return dispatch(flushSaves())
  }

/**
 * Takes the links off these movies and deletes their uploads. A secret is forgotten only once it is
 * stored in the queue or its upload is gone, so this waits for the server only if the queue can't be
 * stored. Resolves to false if a link had to stay.
 */
export const deleteUploads =
  (movies: readonly Pick<Movie, 'shareId'>[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { autosave }) => {
    const shareIds = movies.flatMap(({ shareId }) => shareId ?? [])
    if (shareIds.length === 0) return true
    dispatch(uploadDeletesQueued(shareIds))
    if (await autosave.confirm('uploadDeletes')) {
      await dispatch(forgetLinks(shareIds))
      void dispatch(sendUploadDeletes(shareIds))
      return true
    }
    await dispatch(sendUploadDeletes(shareIds))
    const unsent = shareIds.filter((shareId) => getState().uploadDeletes.includes(shareId))
    dispatch(uploadDeletesDropped(unsent))
    await dispatch(forgetLinks(shareIds.filter((shareId) => !unsent.includes(shareId))))
    return unsent.length === 0
  }
