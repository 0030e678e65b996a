import closeWithGrace from 'close-with-grace'
import type { RunningServer } from './startServer'

/** A failed connection to a name with several addresses has a code and no message. */
export const reasonOf = (error: NodeJS.ErrnoException): string => error.message || `${error.code}`

/** Makes a server the work of this process: a signal stops it cleanly, a failed start ends it. */
export function runUntilSignal(start: () => Promise<RunningServer>): void {
  Promise.resolve()
    .then(start)
    .then((server) =>
      closeWithGrace({ delay: 30_000 }, async ({ err }) => {
        if (err) console.error(err)
        await server.stop()
      })
    )
    .catch((error: Error) => {
      console.error(`The link server could not start.\n${reasonOf(error)}`)
      process.exitCode = 1
    })
}
