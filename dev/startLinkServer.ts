import path from 'node:path'
import { readSettings } from '@server/settings'
import { type RunningServer, startServer } from '@server/startServer'
import { DEV_DATABASE_URL, ensureDatabase } from './database'

/** The real server on the development database. The server's own variables override these. */
export async function startLinkServer(host = '127.0.0.1'): Promise<RunningServer> {
  const port = process.env.PORT?.trim() || '8787'
  const settings = readSettings({
    PUBLIC_URL: `http://${host}:${port}`,
    MOVIES_DIR: path.join(__dirname, '.data/movies'),
    UPLOADS_PER_HOUR: '1000',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    HOST: host,
    PORT: port,
  })
  await ensureDatabase(settings.databaseUrl)
  return startServer(settings, 'warn')
}
