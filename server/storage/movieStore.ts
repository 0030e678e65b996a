import { randomBytes, randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'
import { Refusal } from '../refusal'
import type { MovieFolder } from './movieFolder'
import type { Upload, UploadTable } from './uploadTable'

type PublishedUpload = Upload & { expiresAt: Date }

export interface HostedMovie {
  path: string
  expiresAt: Date
}

/** Hexadecimal, because messengers cut a trailing dash or underscore off a link. */
const randomToken = (): string => randomBytes(16).toString('hex')

/**
 * Keeps rows and files in step. A row comes before its file and goes before it, so a file with no
 * row is always safe to delete, whichever instance wrote it and whenever that one died.
 */
export class MovieStore {
  private readonly arriving = new Set<Promise<unknown>>()

  constructor(
    private readonly table: UploadTable,
    private readonly folder: MovieFolder,
    private readonly quotaBytes: number
  ) {}

  add(body: Readable, bytes: number): Promise<PublishedUpload> {
    const upload = { fileId: randomUUID(), slug: randomToken(), secret: randomToken(), bytes }
    const arrival = this.receive(upload, body)
    this.arriving.add(arrival)
    return arrival.finally(() => this.arriving.delete(arrival))
  }

  async find(slug: string): Promise<HostedMovie | undefined> {
    const upload = await this.table.findLive(slug)
    return upload && { path: this.folder.pathOf(upload.fileId), expiresAt: upload.expiresAt }
  }

  async remove(secret: string): Promise<void> {
    const fileId = await this.table.remove(secret)
    if (fileId) await this.folder.remove(fileId)
  }

  async sweep(): Promise<void> {
    await this.table.removeExpired()
    const orphans = await this.table.withoutRow(await this.folder.fileIds())
    await Promise.all(orphans.map((fileId) => this.folder.remove(fileId)))
  }

  /** Rejects unless the database answers and the folder can be written. */
  async check(): Promise<void> {
    await Promise.all([this.table.check(), this.folder.check()])
  }

  /** Resolves once every running upload is published or cleaned up. */
  async settle(): Promise<void> {
    await Promise.allSettled(this.arriving)
  }

  private async receive(upload: Upload, body: Readable): Promise<PublishedUpload> {
    if (!(await this.table.reserve(upload, this.quotaBytes))) throw new Refusal('full')
    try {
      await this.folder.write(upload.fileId, body, upload.bytes)
      return { ...upload, expiresAt: await this.table.publish(upload.fileId) }
    } catch (error) {
      // The file goes even if the database is down. The sweeper takes whatever stays.
      await Promise.allSettled([
        this.table.remove(upload.secret),
        this.folder.remove(upload.fileId),
      ])
      throw error
    }
  }
}
