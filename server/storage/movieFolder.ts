import { access, constants, open, readdir, rm } from 'node:fs/promises'
import path from 'node:path'
import type { Readable } from 'node:stream'
import { Refusal } from '../refusal'
import { HEAD_BYTES, inspectMovie } from './inspectMovie'

const MOVIE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.mp4$/

export class MovieFolder {
  constructor(private readonly folder: string) {}

  pathOf(fileId: string): string {
    return path.join(this.folder, `${fileId}.mp4`)
  }

  /** Streams a movie to disk, and refuses a wrong one as soon as its head has arrived. */
  async write(fileId: string, body: Readable, totalBytes: number): Promise<void> {
    const headBytes = Math.min(HEAD_BYTES, totalBytes)
    const file = await open(this.pathOf(fileId), 'wx+', 0o640)
    try {
      let received = 0
      // Destroying the body would close the connection before a refusal could be sent.
      for await (const chunk of body.iterator({ destroyOnReturn: false })) {
        await file.appendFile(chunk)
        const completesHead = received < headBytes && received + chunk.length >= headBytes
        received += chunk.length
        if (completesHead) await inspectMovie(file, totalBytes)
      }
      await file.datasync()
    } catch (error) {
      throw body.readableAborted ? new Refusal('cut-short') : error
    } finally {
      await file.close()
    }
  }

  remove(fileId: string): Promise<void> {
    return rm(this.pathOf(fileId), { force: true })
  }

  /** Leaves out any file that the server didn't name. */
  async fileIds(): Promise<string[]> {
    return (await readdir(this.folder)).flatMap((name) => MOVIE_NAME.exec(name)?.[1] ?? [])
  }

  check(): Promise<void> {
    return access(this.folder, constants.W_OK)
  }
}
