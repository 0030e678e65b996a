import { type Locale, LOCALES } from '@config/types/locale'
import { movieRepair } from '@modules/storage/repairs'
import type { System } from '@services/system'
import { dataLoaded } from '../lifecycle'
import { selectMovies } from '../selectors'
import { movieChanged } from '../slices/sceneSlice'
import type { AppThunk } from '../store'
import { flushSaves } from './saving'
import { sweep } from './sweep'
import { sendUploadDeletes } from './uploadDeletes'

export function deviceLocale(system: System): Locale {
  const spoken = system.languages().flatMap((code) => LOCALES.filter((locale) => locale === code))
  return spoken[0] ?? 'en'
}

/**
 * Resolves once the store holds all that was saved, and rejects, having changed nothing, if the
 * storage can't be opened. The sweep and the queued deletes go on behind Home until `tidied`.
 */
export const launch =
  (): AppThunk<Promise<{ tidied: Promise<unknown> }>> =>
  async (dispatch, getState, { archive, system }) => {
    const stored = await archive.load()
    dispatch(dataLoaded({ ...stored, deviceLocale: deviceLocale(system) }))

    const { uploadDeletes } = getState()
    for (const movie of selectMovies(getState())) {
      const repair = movieRepair(movie, Date.now(), uploadDeletes)
      if (repair) dispatch(movieChanged({ ...movie, ...repair }))
    }

    const tidied = Promise.allSettled([
      dispatch(sweep(stored)),
      dispatch(flushSaves()).then(() => dispatch(sendUploadDeletes(uploadDeletes))),
    ])
    return { tidied }
  }
