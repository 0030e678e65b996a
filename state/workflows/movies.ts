import { MIN_FREE_BYTES } from '@config/limits'
import type { Movie, RenderFailure } from '@config/types/movie'
import type { Take } from '@config/types/performance'
import type { Opened } from '@modules/storage/envelope'
import { sharedCopyFolder } from '@modules/storage/paths'
import { NO_LINK } from '@modules/storage/repairs'
import { takeSchema } from '@modules/storage/takeSchema'
import { movieTiming } from '@modules/titles/timing'
import type { Link } from '@services/links'
import { readSealed, sealedBytes } from '../persistence/sealedFiles'
import { selectMovie, selectScene } from '../selectors'
import { movieAdded, movieChanged, movieRemoved } from '../slices/sceneSlice'
import type { AppThunk } from '../store'
import { openForEditing } from './editing'
import { confirmSaved, flushSaves, newFilePath, removeDeleted, saveSceneFile } from './saving'
import { deleteUploads } from './uploadDeletes'

/** Changes the store at once, and resolves when that is saved. A deleted movie stays deleted. */
const changeMovie =
  (movieId: string, changes: Partial<Movie>): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const movie = selectMovie(getState(), movieId)
    if (movie) dispatch(movieChanged({ ...movie, ...changes }))
    return dispatch(flushSaves())
  }

/** A device that can't tell its free space is given the benefit of the doubt. */
export const hasRoomToRecord =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { files }) =>
    (await files.freeBytes().catch(() => Infinity)) >= MIN_FREE_BYTES

/** Saves a take as a movie that is yet to be rendered. Null, with a notice, if it can't. */
export const createMovie =
  (take: Take): AppThunk<Promise<string | null>> =>
  async (dispatch, getState, { system }) => {
    const sceneId = take.scene.id
    if (!dispatch(openForEditing(sceneId))) return null
    const takePath = await dispatch(saveSceneFile(sceneId, 'take', sealedBytes(take)))
    if (!takePath || !selectScene(getState(), sceneId)) return null
    const id = system.newId()
    dispatch(
      movieAdded({
        id,
        sceneId,
        takePath,
        filePath: dispatch(newFilePath(sceneId, 'movie', id)),
        posterPath: dispatch(newFilePath(sceneId, 'poster', id)),
        durationMs: movieTiming(take).totalMs,
        state: 'rendering',
        failure: null,
        ...NO_LINK,
        createdAt: new Date().toISOString(),
      })
    )
    if (await dispatch(confirmSaved(sceneId))) return id
    await dispatch(discardMovie(id))
    return null
  }

/** A movie's take, or why it can't be read. */
export const openTake =
  (movieId: string): AppThunk<Promise<Opened<Take>>> =>
  async (_dispatch, getState, { files }) => {
    const movie = selectMovie(getState(), movieId)
    return movie ? readSealed(files, movie.takePath, takeSchema) : { problem: 'damaged' }
  }

/** Null if the movie is gone, or its take is missing, damaged or from a newer version. */
export const loadTake =
  (movieId: string): AppThunk<Promise<Take | null>> =>
  async (dispatch) =>
    (await dispatch(openTake(movieId))).data ?? null

export const finishMovie = (movieId: string, sizeBytes?: number): AppThunk<Promise<void>> =>
  changeMovie(movieId, { state: 'ready', failure: null, sizeBytes })

export const failMovie = (movieId: string, failure: RenderFailure): AppThunk<Promise<void>> =>
  changeMovie(movieId, { state: 'failed', failure })

export const retryMovie = (movieId: string): AppThunk<Promise<void>> =>
  changeMovie(movieId, { state: 'rendering', failure: null })

/** Stores a new link. If that fails, or the movie is gone, deletes the upload and gives false. */
export const keepLink =
  (movieId: string, { id, url, expiresAt }: Link): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const movie = selectMovie(getState(), movieId)
    await dispatch(changeMovie(movieId, { shareId: id, shareUrl: url, shareExpiresAt: expiresAt }))
    const isKept = movie !== undefined && (await dispatch(confirmSaved(movie.sceneId)))
    if (!isKept) await dispatch(deleteUploads([{ shareId: id }]))
    // Nothing names the upload that this one replaces.
    if (movie) await dispatch(deleteUploads([movie]))
    return isKept
  }

/** Deletes a movie's upload, now or at a later launch. False, with a notice, if neither can be. */
export const withdrawLink =
  (movieId: string): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const movie = selectMovie(getState(), movieId)
    return dispatch(deleteUploads(movie ? [movie] : []))
  }

/** Deletes a movie with its take, poster and upload. */
export const discardMovie =
  (movieId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(withdrawLink(movieId)))) return false
    const movie = selectMovie(getState(), movieId)
    if (!movie) return true
    dispatch(movieRemoved(movie))
    await dispatch(
      removeDeleted([
        movie.filePath,
        movie.posterPath,
        movie.takePath,
        sharedCopyFolder(movie.filePath),
      ])
    )
    return true
  }
