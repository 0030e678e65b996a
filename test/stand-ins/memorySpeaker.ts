import type { LoadedSound, PlayOptions, Speaker } from '@services/speaker'

export interface PlayedSound extends PlayOptions {
  /** An asset's path, or a voice's WAV. */
  sound: string | Uint8Array
  stopped: boolean
}

/** A speaker that keeps a list of what it was asked to play. */
export function createMemorySpeaker() {
  const played: PlayedSound[] = []
  const listeners = new Set<(muted: boolean) => void>()
  let muted: boolean | null = null

  const load = async (sound: string | Uint8Array): Promise<LoadedSound> => ({
    play(options) {
      const entry = { ...options, sound, stopped: false }
      played.push(entry)
      return {
        setVolume: (volume) => void (entry.volume = volume),
        stop: () => void (entry.stopped = true),
      }
    },
    release() {},
  })

  const speaker: Speaker = {
    loadAsset: load,
    loadWav: load,
    rest() {},
    watchMuted(listener) {
      listeners.add(listener)
      if (muted !== null) listener(muted)
      return () => void listeners.delete(listener)
    },
  }

  return {
    ...speaker,
    played,
    /** Until this is called it can't tell, like a browser. */
    setMuted(next: boolean) {
      muted = next
      listeners.forEach((listener) => listener(next))
    },
  }
}
