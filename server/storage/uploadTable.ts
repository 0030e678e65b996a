import { createHash } from 'node:crypto'
import type { Pool } from 'pg'
import { LINK_LIFETIME_MS } from '../contract'
import { RESERVATION_MS } from '../limits'

export interface Upload {
  /** Names the file. It opens and deletes nothing, so a path in a log gives nothing away. */
  fileId: string
  /** The public part of the link. */
  slug: string
  secret: string
  bytes: number
}

export interface LiveUpload {
  fileId: string
  expiresAt: Date
}

const QUOTA_LOCK = 1

const hashed = (secret: string): Buffer => createHash('sha256').update(secret).digest()

/** Every time is read from the database's clock, so all instances agree. */
export class UploadTable {
  constructor(private readonly pool: Pool) {}

  /** Takes the upload's share of the quota, or returns false if it doesn't fit. */
  async reserve({ fileId, slug, secret, bytes }: Upload, quotaBytes: number): Promise<boolean> {
    const client = await this.pool.connect()
    try {
      await client.query(`BEGIN; SELECT pg_advisory_xact_lock(${QUOTA_LOCK})`)
      const { rowCount } = await client.query(
        `INSERT INTO uploads (file_id, slug, secret_hash, bytes, expires_at)
         SELECT $1, $2, $3, $4::integer, now() + $5 * interval '1 ms'
         WHERE (SELECT coalesce(sum(bytes), 0) FROM uploads) + $4::integer <= $6`,
        [fileId, slug, hashed(secret), bytes, RESERVATION_MS, quotaBytes]
      )
      await client.query('COMMIT')
      client.release()
      return rowCount === 1
    } catch (error) {
      // Closing the connection rolls back, and works when the database no longer answers.
      client.release(true)
      throw error
    }
  }

  /** Makes the link work, and returns when it expires. */
  async publish(fileId: string): Promise<Date> {
    const { rows } = await this.pool.query<{ expiresAt: Date }>(
      `UPDATE uploads SET published = true, expires_at = now() + $2 * interval '1 ms'
       WHERE file_id = $1 RETURNING expires_at AS "expiresAt"`,
      [fileId, LINK_LIFETIME_MS]
    )
    if (rows.length === 0) throw new Error('The upload outlasted its reservation.')
    return rows[0].expiresAt
  }

  async findLive(slug: string): Promise<LiveUpload | undefined> {
    const { rows } = await this.pool.query<LiveUpload>(
      `SELECT file_id AS "fileId", expires_at AS "expiresAt" FROM uploads
       WHERE slug = $1 AND published AND expires_at > now()`,
      [slug]
    )
    return rows.at(0)
  }

  /** Returns the id of the file that the row named, if there was one. */
  async remove(secret: string): Promise<string | undefined> {
    const { rows } = await this.pool.query<{ fileId: string }>(
      'DELETE FROM uploads WHERE secret_hash = $1 RETURNING file_id AS "fileId"',
      [hashed(secret)]
    )
    return rows.at(0)?.fileId
  }

  async removeExpired(): Promise<void> {
    await this.pool.query('DELETE FROM uploads WHERE expires_at <= now()')
  }

  async withoutRow(fileIds: string[]): Promise<string[]> {
    const { rows } = await this.pool.query<{ fileId: string }>(
      'SELECT unnest($1::uuid[]) AS "fileId" EXCEPT SELECT file_id FROM uploads',
      [fileIds]
    )
    return rows.map((row) => row.fileId)
  }

  async check(): Promise<void> {
    await this.pool.query('SELECT FROM uploads LIMIT 1')
  }
}
