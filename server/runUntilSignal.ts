import type { RunningServer } from './startServer'

/** A failed connection to a name with several addresses has a code and no message. */
export const reasonOf = (error: NodeJS.ErrnoException): string => error.message || `${error.code}`

/** Keeps listening after the first signal, because a terminal and npm each send one. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve())
  })
}

/** Makes a server the work of this process: a signal stops it cleanly, a failed start ends it. */
export async function runUntilSignal(start: () => Promise<RunningServer>): Promise<void> {
  try {
    const server = await start()
    await stopSignal()
    await server.stop()
  } catch (error) {
    console.error(`The link server can't run.\n${reasonOf(error as Error)}`)
    process.exitCode = 1
  }
}
