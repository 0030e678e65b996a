import { hasLiveLink } from '@modules/storage/repairs'
import type { UploadOptions } from '@services/links'
import { selectMovie } from '../selectors'
import type { AppThunk } from '../store'
import { keepLink } from './movies'
import { deleteUploads } from './uploadDeletes'

export const UPLOAD_TIMEOUT_MS = 60_000

export type LinkResult =
  { url: string } | { failure: 'cancelled' | 'timedOut' | 'refused' | 'notSaved' }

/** Uploads a movie, unless it has a live link. After a failure nothing is saved as shared. */
export const createLink =
  (movieId: string, { signal, onProgress }: UploadOptions): AppThunk<Promise<LinkResult>> =>
  async (dispatch, getState, { links }) => {
    const movie = selectMovie(getState(), movieId)
    if (!movie || !links) return { failure: 'refused' }
    if (movie.shareUrl && hasLiveLink(movie, Date.now())) return { url: movie.shareUrl }

    const upload = new AbortController()
    const timer = setTimeout(() => upload.abort(), UPLOAD_TIMEOUT_MS)
    signal.addEventListener('abort', () => upload.abort())
    const link = await links
      .upload(movie.filePath, { signal: upload.signal, onProgress })
      .catch(() => null)
    clearTimeout(timer)

    if (upload.signal.aborted) {
      if (link) await dispatch(deleteUploads([{ shareId: link.id }]))
      return { failure: signal.aborted ? 'cancelled' : 'timedOut' }
    }
    if (!link) return { failure: 'refused' }
    return (await dispatch(keepLink(movieId, link))) ? { url: link.url } : { failure: 'notSaved' }
  }
