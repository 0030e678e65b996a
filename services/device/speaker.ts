import { ASSET_MODULES } from '@assets/registry'
import type { Services } from '../services'
import type { LoadedSound, Speaker } from '../speaker'
import { enterPlaybackMode, restorePlaybackMode } from './audioMode'
import { createEffectPool, playAlone, type PlayerSource } from './audioPlayers'
import { createMuteWatcher } from './muteSwitch'

/** expo-audio plays only files, so a filtered voice lies here for as long as it is loaded. */
const VOICES_FOLDER = 'playing'

export function createSpeaker({ files }: Pick<Services, 'assets' | 'files'>): Speaker {
  const effects = createEffectPool()
  // The volume manager resets the iOS audio session as it loads, so it goes first.
  const watchMuted = createMuteWatcher()
  const ready = Promise.allSettled([enterPlaybackMode(), files.remove(VOICES_FOLDER)])
  let voiceCount = 0

  function playerOf(source: PlayerSource): LoadedSound['play'] {
    return (options) =>
      options.bus === 'effects' ? effects.play(source, options) : playAlone(source, options)
  }

  return {
    async loadAsset(path) {
      await ready
      return { play: playerOf(ASSET_MODULES[path]), release() {} }
    },
    async loadWav(bytes) {
      await ready
      const path = `${VOICES_FOLDER}/${voiceCount++}.wav`
      await files.write(path, bytes)
      const file = await files.uri(path)
      return {
        play: playerOf(file.uri),
        release() {
          file.release()
          // What can't be removed now goes at the next launch.
          files.remove(path).catch(() => {})
        },
      }
    },
    rest() {
      effects.empty()
      // It fails only while a call has the audio, and the next rest tries again.
      restorePlaybackMode().catch(() => {})
    },
    watchMuted,
  }
}
