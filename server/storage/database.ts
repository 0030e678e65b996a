import path from 'node:path'
import type { FastifyBaseLogger } from 'fastify'
import { runner } from 'node-pg-migrate'
import { Pool } from 'pg'

const TIMEOUT_MS = 10_000

/** Brings the schema up to date first. Instances that start together take turns. */
export async function openDatabase(url: string, log: FastifyBaseLogger): Promise<Pool> {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS }
  await runner({
    databaseUrl: connection,
    dir: path.join(__dirname, '../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  })
  const pool = new Pool({
    ...connection,
    query_timeout: TIMEOUT_MS,
    idle_in_transaction_session_timeout: TIMEOUT_MS,
  })
  // An error event with no listener ends the process, and the pool listens only to idle clients.
  pool.on('connect', (client) => client.on('error', (err) => log.error({ err }, 'database lost')))
  pool.on('error', () => {})
  return pool
}
