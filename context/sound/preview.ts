import type { SoundSource } from '@modules/sound/sources'
import type { SoundDesk } from './soundDesk'

export interface PreviewSound {
  source: SoundSource
  bus: 'music' | 'speech'
  gain: number
  durationMs: number
}

interface PreviewListener {
  onStart(): void
  onUnreadable(): void
  /** Called once, however it ends. */
  onEnd(): void
}

/** Covers a filter's tail and the time that a phone's player takes to start. */
const RING_OUT_MS = 400

/** Loads a sound, plays it once and unloads it. The returned function stops it at any point. */
export function startPreview(
  desk: SoundDesk,
  { source, ...options }: PreviewSound,
  listener: PreviewListener
): () => void {
  const cleanUps = [listener.onEnd]
  const end = (): void => cleanUps.splice(0).forEach((cleanUp) => cleanUp())

  void desk.load(source).then((sound) => {
    const wasStopped = cleanUps.length === 0
    if (wasStopped) return sound?.release()
    if (!sound) {
      listener.onUnreadable()
      return end()
    }
    cleanUps.push(sound.release)
    const sounding = desk.start(sound, { ...options, offsetMs: 0, loop: false, onStop: end })
    if (!sounding) return end()
    const timer = setTimeout(end, options.durationMs + RING_OUT_MS)
    cleanUps.unshift(sounding.stop, () => clearTimeout(timer))
    listener.onStart()
  })
  return end
}
