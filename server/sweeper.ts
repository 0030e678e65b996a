const SWEEP_EVERY_MS = 60_000

/** Sweeps now and every minute, one sweep at a time. The returned function stops it. */
export function startSweeper(
  sweep: () => Promise<unknown>,
  onError: (error: unknown) => void
): () => Promise<void> {
  let running: Promise<unknown> | undefined
  const run = (): void => {
    running ??= sweep()
      .catch(onError)
      .finally(() => (running = undefined))
  }
  const timer = setInterval(run, SWEEP_EVERY_MS)
  run()

  return async () => {
    clearInterval(timer)
    await running
  }
}
