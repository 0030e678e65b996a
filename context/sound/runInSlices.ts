import type { Sliced } from '@modules/sound/slices'

/** A phone's timers fire once a frame, so a shorter turn would mostly wait. */
const TURN_MS = 12

/** Does the work a little at a time, and lets the screen draw and take taps in between. */
export async function runInSlices<Result>(work: Sliced<Result>): Promise<Result> {
  let turnEndsAt = performance.now() + TURN_MS
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
    if (performance.now() >= turnEndsAt) {
      await new Promise((resolve) => setTimeout(resolve, 0))
      turnEndsAt = performance.now() + TURN_MS
    }
  }
}
