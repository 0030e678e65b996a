import type { Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { countUntil } from '@modules/performance/track'

/** The camera in use. A cut to one that has since been switched off is passed over. */
export function slotAt(
  { scene, performance }: Pick<Take, 'scene' | 'performance'>,
  ms: number
): CameraSlot {
  for (let index = countUntil(performance.cuts, ms) - 1; index >= 0; index--) {
    const { slot } = performance.cuts[index]
    if (scene.cameras[slot - 1].enabled) return slot
  }
  return scene.activeCamera
}
