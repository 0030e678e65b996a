import { type Locale, LOCALES } from '@config/types/locale'
import { hasLiveLink, movieRepair } from '@modules/storage/repairs'
import type { System } from '@services/system'
import { dataLoaded, scenesRestored, type StoredScenes } from '../lifecycle'
import { selectMovies } from '../selectors'
import { movieChanged } from '../slices/sceneSlice'
import type { AppThunk } from '../store'
import { flushSaves } from './saving'
import { sweep } from './sweep'
import { deleteUploads, sendUploadDeletes } from './uploadDeletes'

export function deviceLocale(system: System): Locale {
  const spoken = system.languages().flatMap((code) => LOCALES.filter((locale) => locale === code))
  return spoken[0] ?? 'en'
}

const repairMovies =
  ({ scenes }: StoredScenes): AppThunk =>
  (dispatch, getState) => {
    for (const movie of Object.values(scenes).flatMap(({ movies }) => movies)) {
      const repair = movieRepair(movie, getState().uploadDeletes)
      if (repair) dispatch(movieChanged({ ...movie, ...repair }))
    }
  }

const refreshBackups =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { backups }) => {
    for (const sceneId of Object.keys(getState().scenes)) {
      const record = getState().scenes[sceneId]
      if (record) await backups.refresh(record)
    }
  }

/** Lost scenes come back first: if that fails, the sweep would take their files for orphans. */
const tidy =
  (stored: StoredScenes): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backups }) => {
    const lost = await backups.findLost(stored)
    dispatch(scenesRestored(lost))
    dispatch(repairMovies(lost))

    // This clock may be ahead of the server's, so an expired link's upload is deleted too.
    const expired = selectMovies(getState()).filter((movie) => !hasLiveLink(movie, Date.now()))
    const scenes = { ...stored.scenes, ...lost.scenes }
    const setAside = { ...stored.setAside, ...lost.setAside }
    await Promise.allSettled([
      dispatch(deleteUploads(expired)),
      dispatch(sweep({ scenes, setAside })),
      dispatch(refreshBackups()),
    ])
  }

/**
 * Resolves once the store holds every record, and rejects, having changed nothing, if they can't be
 * opened. All work on files, and the queued deletes, go on behind Home until `tidied`.
 */
export const launch =
  (): AppThunk<Promise<{ tidied: Promise<unknown> }>> =>
  async (dispatch, getState, { archive, system }) => {
    const stored = await archive.load()
    dispatch(dataLoaded({ ...stored, deviceLocale: deviceLocale(system) }))
    dispatch(repairMovies(stored))

    const { uploadDeletes } = getState()
    const tidied = Promise.allSettled([
      dispatch(tidy(stored)),
      dispatch(flushSaves()).then(() => dispatch(sendUploadDeletes(uploadDeletes))),
    ])
    return { tidied }
  }
