import bakedAudio from '@config/baked/lineAudio.json'
import type { FilmLine, LineAudio } from '@config/types/content'
import type { Locale, VoicedLocale } from '@config/types/locale'
import { defineCatalog } from './defineCatalog'
import { MODELS } from './models'

type Measured = Omit<LineAudio, 'audioPath'>

const MEASURED: Record<VoicedLocale, Partial<Record<string, Measured>>> = bakedAudio
// Holds until the line is baked, which the catalog check reports.
const UNBAKED: Measured = { durationMs: 0, envelope: '' }

function audio(id: string, locale: VoicedLocale): LineAudio {
  return { audioPath: `lines/${locale}/${id}.m4a`, ...(MEASURED[locale][id] ?? UNBAKED) }
}

export const FILM_LINES = defineCatalog<FilmLine>(
  'film line',
  MODELS.all.flatMap((model) =>
    model.filmLineIds.map((id) => ({
      id,
      modelId: model.id,
      textKey: `lines.${id}`,
      audio: { en: audio(id, 'en'), ru: audio(id, 'ru') },
    }))
  )
)

export function filmLineAudio(id: string, locale: Locale): LineAudio {
  return FILM_LINES.get(id).audio[locale === 'ru' ? 'ru' : 'en']
}
