/** Long work that pauses often, so that a caller can let the screen draw in between. */
export type Sliced<Result> = Generator<void, Result>

// About two milliseconds of filtering without a JIT.
const SLICE_SAMPLES = 8192

/** The loop itself belongs in `work`: Hermes runs a plain function much faster than a generator. */
export function* inSlices(length: number, work: (from: number, to: number) => void): Sliced<void> {
  for (let from = 0; from < length; from += SLICE_SAMPLES) {
    work(from, Math.min(length, from + SLICE_SAMPLES))
    yield
  }
}

export function runWhole<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next()
    if (step.done) return step.value
  }
}
