import { MAX_CLIP_MS, MIN_CLIP_MS } from '@config/limits'
import { runInSlices } from '@context/sound/runInSlices'
import { assembleClip, durationOf } from '@modules/sound/clip'
import type { Recording } from '@modules/sound/wav'
import type { Microphone } from '@services/microphone'

/** Sound arrives late and children let go early, so the last word needs a moment more. */
const LINGER_MS = 150

export interface Capture {
  /** Resolves to the clip, or to null if it is too short. The microphone is closed by then. */
  run(onSound: (piece: Recording, elapsedMs: number) => void): Promise<Recording | null>
  /** The button was let go. */
  release(): void
  /** Ends it at once, and keeps what was said. */
  interrupt(): void
  isHeld(): boolean
}

/** One hold of the button. It can end before the microphone has opened. */
export function createCapture(microphone: Microphone): Capture {
  const pieces: Recording[] = []
  let elapsedMs = 0
  let isHeld = true
  let wake = (): void => {}

  function end(): void {
    isHeld = false
    wake()
  }

  return {
    async run(onSound) {
      if (!isHeld) return null
      const ended = new Promise<void>((resolve) => (wake = resolve))
      const open = await microphone.open({
        onInterrupted: end,
        onSound(piece) {
          if (!isHeld) return
          pieces.push(piece)
          elapsedMs = Math.min(MAX_CLIP_MS, elapsedMs + durationOf(piece))
          onSound(piece, elapsedMs)
          if (elapsedMs === MAX_CLIP_MS) end()
        },
      })
      await ended
      // A call can keep the phone from going back to playback. What was said is still good.
      await open.close().catch(() => {})
      return elapsedMs < MIN_CLIP_MS ? null : runInSlices(assembleClip(pieces))
    },
    release() {
      if (elapsedMs < MIN_CLIP_MS) end()
      else if (isHeld) setTimeout(end, LINGER_MS)
    },
    interrupt: end,
    isHeld: () => isHeld,
  }
}
