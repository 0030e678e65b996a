import type { CutEvent, Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { countUntil } from '@modules/performance/track'

/** A cut changes the whole picture, so drumming on the camera buttons would make a strobe. */
const CUT_GAP_MS = 400

const paced = new WeakMap<readonly CutEvent[], CutEvent[]>()

/** Each cut at the time that it shows. One that comes too soon waits, and the last to wait wins. */
export function pacedCuts(cuts: readonly CutEvent[]): readonly CutEvent[] {
  let shown = paced.get(cuts)
  if (!shown) {
    let shownAt = -Infinity
    shown = cuts.map(({ at, slot }) => {
      if (at > shownAt) shownAt = Math.max(at, shownAt + CUT_GAP_MS)
      return { at: shownAt, slot }
    })
    paced.set(cuts, shown)
  }
  return shown
}

/** The camera in use. A cut to one that has since been switched off is passed over. */
export function slotAt(
  { scene, performance }: Pick<Take, 'scene' | 'performance'>,
  ms: number
): CameraSlot {
  const cuts = pacedCuts(performance.cuts)
  for (let index = countUntil(cuts, ms) - 1; index >= 0; index--) {
    const { slot } = cuts[index]
    if (scene.cameras[slot - 1].enabled) return slot
  }
  return scene.activeCamera
}
