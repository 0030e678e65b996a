import type { Services } from '../services'
import type { LoadedSound, Playback, PlayOptions, Speaker } from '../speaker'

const DECODE_RATE = 48_000
/** Volume changes and stops glide for about this long, so that they don't click. */
const GLIDE_SECONDS = 0.01

export function createSpeaker({ assets }: Pick<Services, 'assets' | 'files'>): Speaker {
  // Made for the first sound: a browser lets none start before the first tap.
  let output: AudioContext | undefined

  function play(buffer: AudioBuffer, { volume, offsetMs, loop }: PlayOptions): Playback {
    const context = (output ??= new AudioContext())
    if (context.state !== 'running') void context.resume()
    const source = new AudioBufferSourceNode(context, { buffer, loop })
    const level = new GainNode(context, { gain: volume })
    source.connect(level).connect(context.destination)
    source.onended = () => level.disconnect()
    source.start(0, offsetMs / 1000)

    const setVolume = (next: number): void => {
      level.gain.setTargetAtTime(next, context.currentTime, GLIDE_SECONDS)
    }
    return {
      setVolume,
      stop() {
        setVolume(0)
        source.stop(context.currentTime + 5 * GLIDE_SECONDS)
      },
    }
  }

  async function decode(bytes: Uint8Array): Promise<LoadedSound> {
    // Decoding takes the buffer away from its owner, so it gets a copy.
    const buffer = await new OfflineAudioContext(1, 1, DECODE_RATE).decodeAudioData(
      bytes.slice().buffer
    )
    return { play: (options) => play(buffer, options), release() {} }
  }

  return {
    loadAsset: async (path) => decode(await assets.read(path)),
    loadWav: decode,
    rest() {
      void output?.close()
      output = undefined
    },
    watchMuted: () => () => {},
  }
}
