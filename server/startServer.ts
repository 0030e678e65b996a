import { mkdir } from 'node:fs/promises'
import type { LogLevel } from 'fastify'
import { createHttpApp } from './httpApp'
import { movieRoutes } from './routes/movieRoutes'
import { viewerRoutes } from './routes/viewerRoutes'
import type { Settings } from './settings'
import { openDatabase } from './storage/database'
import { MovieFolder } from './storage/movieFolder'
import { MovieStore } from './storage/movieStore'
import { sharedRateStore, sweepRates } from './storage/uploadRates'
import { UploadTable } from './storage/uploadTable'
import { startSweeper } from './sweeper'

/** Less than the ten seconds after which container runtimes kill a process. */
const SHUTDOWN_GRACE_MS = 8_000
const IDLE_CHECK_MS = 100

export interface RunningServer {
  address: string
  /** Lets running requests finish, then cuts off the rest and cleans up after them. */
  stop(): Promise<void>
}

export async function startServer(settings: Settings, logLevel: LogLevel): Promise<RunningServer> {
  await mkdir(settings.moviesDir, { recursive: true })
  const app = await createHttpApp(settings.trustedProxies, logLevel)
  const pool = await openDatabase(settings.databaseUrl, app.log)
  const folder = new MovieFolder(settings.moviesDir)
  const movies = new MovieStore(new UploadTable(pool), folder, settings.quotaBytes)

  app.register(movieRoutes, { movies, settings, rateStore: sharedRateStore(pool) })
  app.register(viewerRoutes, { movies, settings })
  app.get('/health', { logLevel: 'warn' }, async () => {
    await movies.check()
    return { status: 'ok' }
  })
  await app.listen({
    host: settings.host,
    port: settings.port,
    listenTextResolver: () => `listening on port ${settings.port}`,
  })

  const stopSweeper = startSweeper(
    () => sweepRates(pool).then(() => movies.sweep()),
    (err) => app.log.error({ err }, 'sweep failed')
  )

  return {
    address: settings.publicUrl,
    async stop() {
      // Node would keep a connection that falls idle after close() open until its keep-alive ends.
      const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS)
      const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS)
      await Promise.all([app.close(), stopSweeper()])
      clearInterval(idleCheck)
      clearTimeout(cutOff)
      await movies.settle()
      await pool.end()
    },
  }
}
