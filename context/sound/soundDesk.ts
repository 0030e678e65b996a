import { SOUND_EFFECTS, type SoundEffectId } from '@config/catalog/soundEffects'
import type { AssetPath } from '@config/types/content'
import type { Settings } from '@config/types/settings'
import { assetSource, type Bus, type SoundSource } from '@modules/sound/sources'
import type { Services } from '@services/services'
import type { LoadedSound, Playback, PlayOptions } from '@services/speaker'
import { createVoiceCache } from './voiceCache'

interface StartOptions extends Omit<PlayOptions, 'volume'> {
  /** Before the Settings sliders. */
  gain: number
  /** Called once, whoever stops it. */
  onStop?(): void
}

export interface Sounding {
  setGain(gain: number): void
  stop(): void
}

/** The one owner of playback. It keeps to one track and one voice at a time. */
export interface SoundDesk {
  playEffect(id: SoundEffectId): void
  /** An asset's bytes, or a clip as a WAV with its filter applied. Rejects if it can't be read. */
  readSource(source: SoundSource): Promise<Uint8Array>
  /** Null if it is missing or damaged. The caller releases it. */
  load(source: SoundSource): Promise<LoadedSound | null>
  /** Effects are small and often needed, so they stay loaded. */
  loadEffect(path: AssetPath): Promise<LoadedSound | null>
  /** Null in the background. */
  start(sound: LoadedSound, options: StartOptions): Sounding | null
  setVolumes(volumes: Pick<Settings, 'musicVol' | 'sfxVol'>): void
  setForeground(isForeground: boolean): void
}

interface Channel {
  bus: Bus
  gain: number
  endsAt: number
  playback: Playback
  stop(): void
}

/** A tap's sound that took longer than this to load would only confuse. */
const STALE_EFFECT_MS = 400

export function createSoundDesk({
  speaker,
  files,
  assets,
}: Pick<Services, 'speaker' | 'files' | 'assets'>): SoundDesk {
  const filteredVoice = createVoiceCache(files)
  const effects = new Map<AssetPath, Promise<LoadedSound | null>>()
  const channels = new Set<Channel>()
  const volumes: Record<Bus, number> = { music: 1, effects: 1, speech: 1 }
  let isAudible = true
  let effectCount = 0

  function load(source: SoundSource): Promise<LoadedSound | null> {
    const loading =
      source.kind === 'asset'
        ? speaker.loadAsset(source.path)
        : filteredVoice(source).then(speaker.loadWav)
    return loading.catch(() => null)
  }

  async function loadEffect(path: AssetPath): Promise<LoadedSound | null> {
    const loading = effects.get(path) ?? load(assetSource(path))
    effects.set(path, loading)
    const sound = await loading
    if (!sound) effects.delete(path)
    return sound
  }

  function start(sound: LoadedSound, { gain, onStop, ...options }: StartOptions): Sounding | null {
    if (!isAudible) return null
    const { bus } = options
    const now = performance.now()
    for (const other of channels) {
      if (other.bus !== bus) continue
      if (bus !== 'effects') other.stop()
      else if (other.endsAt < now) channels.delete(other)
    }

    const playback = sound.play({ ...options, volume: gain * volumes[bus] })
    const channel: Channel = {
      bus,
      gain,
      playback,
      endsAt: now + options.durationMs,
      stop() {
        if (!channels.delete(channel)) return
        playback.stop()
        onStop?.()
      },
    }
    channels.add(channel)
    return {
      stop: channel.stop,
      setGain(next) {
        if (next !== channel.gain) playback.setVolume(next * volumes[bus])
        channel.gain = next
      },
    }
  }

  return {
    load,
    loadEffect,
    start,
    readSource: (source) =>
      source.kind === 'asset' ? assets.read(source.path) : filteredVoice(source),
    playEffect(id) {
      const { audioPaths, durationMs, gain } = SOUND_EFFECTS.get(id)
      const staleAt = performance.now() + STALE_EFFECT_MS
      void loadEffect(audioPaths[effectCount++ % audioPaths.length]).then((sound) => {
        if (!sound || performance.now() > staleAt) return
        start(sound, { bus: 'effects', gain, durationMs, offsetMs: 0, loop: false })
      })
    },
    setVolumes({ musicVol, sfxVol }) {
      volumes.music = musicVol
      volumes.effects = sfxVol
      channels.forEach(({ bus, gain, playback }) => playback.setVolume(gain * volumes[bus]))
    },
    setForeground(isForeground) {
      isAudible = isForeground
      if (isForeground) return
      channels.forEach((channel) => channel.stop())
      speaker.rest()
    },
  }
}
