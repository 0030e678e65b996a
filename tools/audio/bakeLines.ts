import bakedAudio from '@config/baked/lineAudio.json'
import { FILM_LINES } from '@config/catalog/filmLines'
import en from '@config/locales/en.json'
import ru from '@config/locales/ru.json'
import { VOICED_LOCALES, type VoicedLocale } from '@config/types/locale'
import { loudnessEnvelope } from '@modules/sound/envelope'
import { chosenEntries, projectFile, saveMeasurements } from './bakeTargets'
import { writeAac } from './ffmpeg'
import { speakLine } from './lines/speakLine'
import { VOICES } from './lines/voices'

const KILOBITS = 48
const TEXTS: Record<VoicedLocale, Record<string, string>> = { en: en.lines, ru: ru.lines }

const measured: Record<VoicedLocale, Record<string, object>> = structuredClone(bakedAudio)

for (const { id, modelId, audio } of chosenEntries(FILM_LINES)) {
  for (const locale of VOICED_LOCALES) {
    const sound = speakLine(TEXTS[locale][id], locale, VOICES[modelId])
    const durationMs = Math.round((1000 * sound.samples.length) / sound.sampleRate)
    writeAac(projectFile('assets', audio[locale].audioPath), sound, KILOBITS)
    measured[locale][id] = {
      durationMs,
      envelope: loudnessEnvelope(sound.samples, sound.sampleRate),
    }
    console.info(`${audio[locale].audioPath}: ${durationMs} ms`)
  }
}
saveMeasurements('lineAudio.json', measured)
