import { createHash } from 'node:crypto'
import { callbackify } from 'node:util'
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit'
import type { Pool } from 'pg'

interface Rate {
  current: number
  ttl: number
}

/** 24 bits tell visitors apart, and are too few to lead back to one address. */
const bucketOf = (address: string): number =>
  createHash('sha256').update(address).digest().readUIntBE(0, 3)

async function countAttempt(pool: Pool, address: string, windowMs: number): Promise<Rate> {
  const { rows } = await pool.query<Rate>(
    `INSERT INTO upload_rates AS rate VALUES ($1, 1, now() + $2 * interval '1 ms')
     ON CONFLICT (bucket) DO UPDATE SET
       attempts = CASE WHEN rate.expires_at > now() THEN rate.attempts + 1 ELSE 1 END,
       expires_at = CASE WHEN rate.expires_at > now() THEN rate.expires_at
                         ELSE excluded.expires_at END
     RETURNING attempts AS current, (extract(epoch FROM expires_at - now()) * 1000)::integer AS ttl`,
    [bucketOf(address), windowMs]
  )
  return rows[0]
}

/** Counts in the database, so that all instances share one limit. */
export function sharedRateStore(pool: Pool): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (address, done, windowMs) =>
      callbackify(countAttempt)(pool, address, windowMs, done)

    child(): FastifyRateLimitStore {
      return this
    }
  }
}

export async function sweepRates(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM upload_rates WHERE expires_at <= now()')
}
