import { randomBytes } from 'node:crypto'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { QueryResultRow } from 'pg'
import { DEV_DATABASE_URL, ensureDatabase, queryOnce, siblingDatabase } from '@dev/database'
import { freePort, runScript, type Script } from './processes'

export type Instance = Script & { url: string }

/** A scratch database and folder, with any number of real server processes on them. */
export interface Site {
  databaseUrl: string
  folder: string
  start(variables?: Record<string, string>): Promise<Instance>
  query(sql: string): Promise<QueryResultRow[]>
  countFiles(): Promise<number>
  held(): Promise<{ rows: number; files: number }>
  /** Down ends the database's connections and refuses new ones. */
  setDatabase(state: 'up' | 'down'): Promise<void>
  empty(): Promise<void>
  close(): Promise<void>
}

export async function createSite(): Promise<Site> {
  const name = `scenonaut_test_${randomBytes(6).toString('hex')}`
  const databaseUrl = siblingDatabase(DEV_DATABASE_URL, name)
  await ensureDatabase(databaseUrl)
  const folder = await mkdtemp(path.join(tmpdir(), '.scenonaut movies-'))
  const scripts: Script[] = []

  const administer = (sql: string) => queryOnce(siblingDatabase(databaseUrl, 'postgres'), sql)
  const query = (sql: string) => queryOnce(databaseUrl, sql)
  const countFiles = async () => (await readdir(folder)).length

  return {
    databaseUrl,
    folder,
    query,
    countFiles,
    async start(variables) {
      const port = await freePort()
      const url = `http://127.0.0.1:${port}`
      const script = runScript('server/main.ts', {
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: `${port}`,
        PUBLIC_URL: url,
        MOVIES_DIR: folder,
        UPLOADS_PER_HOUR: '1000',
        ...variables,
      })
      scripts.push(script)
      await script.waitForOutput('listening')
      return { ...script, url }
    },
    async held() {
      return { rows: (await query('SELECT FROM uploads')).length, files: await countFiles() }
    },
    async setDatabase(state) {
      await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${state === 'up'}`)
      await administer(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`
      )
    },
    async empty() {
      await query('DELETE FROM uploads; DELETE FROM upload_rates')
      for (const file of await readdir(folder)) await rm(path.join(folder, file), { force: true })
    },
    async close() {
      await Promise.all(scripts.map((script) => script.stop('SIGKILL')))
      await administer(`DROP DATABASE ${name}`)
      await rm(folder, { recursive: true })
    },
  }
}
