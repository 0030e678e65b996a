import type { AssetPath } from '@config/types/content'
import type { Bus } from '@modules/sound/sources'

export interface PlayOptions {
  /** An effect may be dropped or cut short when many sound at once. Music and speech never are. */
  bus: Bus
  volume: number
  offsetMs: number
  /** How long it will sound, unless it is stopped. */
  durationMs: number
  loop: boolean
}

export interface Playback {
  setVolume(volume: number): void
  /** Music and speech hold a player until this is called, even after their last sample. */
  stop(): void
}

export interface LoadedSound {
  /** Never throws: where the device won't play, during a call for one, nothing is heard. */
  play(options: PlayOptions): Playback
  release(): void
}

/** The device's sound output. Only the sound desk plays through it. */
export interface Speaker {
  loadAsset(path: AssetPath): Promise<LoadedSound>
  loadWav(bytes: Uint8Array): Promise<LoadedSound>
  /** Gives back what it holds of the device, until the next sound, and resets the audio mode. */
  rest(): void
  /**
   * Says whether the device is muted, soon and on each change, until the returned function is
   * called. It never calls back where it can't tell, as in a browser.
   */
  watchMuted(listener: (muted: boolean) => void): () => void
}
