import { MAX_CUES } from '@config/limits'
import { VOICE_FILTERS } from '@config/types/scene'
import { type ClipSource, sourceKey } from '@modules/sound/sources'
import { filterVoice } from '@modules/sound/voiceFilters'
import { decodeWav, encodeWav } from '@modules/sound/wav'
import type { Files } from '@services/files'
import { runInSlices } from './runInSlices'

/** A full scene, and one more recording tried in every voice. At most 25 MB. */
const KEPT_VOICES = MAX_CUES + VOICE_FILTERS.length

/** Gives a clip as a WAV with its filter applied, and remembers the ones last asked for. */
export function createVoiceCache(files: Files): (clip: ClipSource) => Promise<Uint8Array> {
  const voices = new Map<string, Promise<Uint8Array>>()

  async function render({ path, filter, unsaved }: ClipSource): Promise<Uint8Array> {
    const { samples, sampleRate } = unsaved ?? decodeWav(await files.read(path))
    const filtered = await runInSlices(filterVoice(samples, sampleRate, filter))
    return encodeWav({ samples: filtered, sampleRate })
  }

  return (clip) => {
    const key = sourceKey(clip)
    const voice = voices.get(key) ?? render(clip)
    voices.delete(key)
    voices.set(key, voice)
    voice.catch(() => voices.delete(key))
    const [oldest] = voices.keys()
    if (voices.size > KEPT_VOICES) voices.delete(oldest)
    return voice
  }
}
