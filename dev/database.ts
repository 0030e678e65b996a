import { Client, type DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg'
import { reasonOf } from '@server/runUntilSignal'

/** The default signs in as the role that role.sql makes. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://scenonaut:scenonaut@127.0.0.1:5432/scenonaut'

const NO_SUCH_DATABASE = '3D000'
const CREATED_MEANWHILE = ['42P04', '23505']

/** The address of another database on the same server. `URL` can't parse a socket's address. */
export function siblingDatabase(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)
}

export async function queryOnce(url: string, sql: string): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return (await client.query(sql)).rows
  } finally {
    await client.end()
  }
}

async function createDatabase(url: string): Promise<void> {
  const sql = `CREATE DATABASE ${escapeIdentifier(new Client(url).database ?? '')}`
  await queryOnce(siblingDatabase(url, 'postgres'), sql).catch((error: DatabaseError) => {
    if (!CREATED_MEANWHILE.includes(error.code ?? '')) throw error
  })
}

/** Creates the database if it is missing. A failure is one line that says what to do. */
export async function ensureDatabase(url: string): Promise<void> {
  await queryOnce(url, 'SELECT')
    .catch((error: DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error
      return createDatabase(url)
    })
    .catch((error: Error) => {
      throw new Error(
        `PostgreSQL can't be reached (${reasonOf(error)}): start it and run dev/role.sql once, or set DATABASE_URL.`
      )
    })
}
