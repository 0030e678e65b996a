import { fromByteArray, toByteArray } from 'base64-js'
import type { RenderFailure } from '@config/types/movie'
import type { Take } from '@config/types/performance'
import {
  type HostMessage,
  type PageMessage,
  readPageMessage,
  RenderError,
  type Smoothing,
  type Source,
} from './protocol'

/** Nothing appears at the movie's path until `finish`. */
export interface MovieWriter {
  write(bytes: Uint8Array, position: number): Promise<void>
  finish(): Promise<void>
  abort(): Promise<void>
}

export interface RenderJob {
  take: Take
  smoothing?: Smoothing
  send(text: string): void
  read(source: Source): Promise<Uint8Array>
  openWriter(): Promise<MovieWriter>
  savePoster?(jpeg: Uint8Array): Promise<void>
  onProgress?(doneMs: number): void
}

export interface RenderResult {
  sizeBytes: number
  /** A recording that can't be read leaves a silence, which is better than no movie. */
  lacksVoice: boolean
}

/** The app's side of one render. Whoever shows the page passes its messages and its death on. */
export interface RenderHost {
  /** By the time it rejects, nothing of the movie is left on disk. */
  readonly result: Promise<RenderResult>
  receive(text: unknown): void
  /**
   * Call it every `WATCH_MS` while the page is able to run. Silence is counted in these calls and
   * not by the clock, so time spent suspended never counts.
   */
  watch(): void
  stop(failure: RenderFailure): void
}

export const WATCH_MS = 1000
/** The page speaks at least once a frame on a slow device, so only a stuck one is quiet so long. */
export const STALL_MS = 60_000

export function createRenderHost(job: RenderJob): RenderHost {
  const made: RenderResult = { sizeBytes: 0, lacksVoice: false }
  let writer: MovieWriter | null = null
  let isOver = false
  let quietMs = 0
  let unanswered = 0
  // One step at a time, so that an abort never overtakes a write.
  let steps = Promise.resolve()
  let resolve: (result: RenderResult) => void
  let reject: (error: unknown) => void
  const result = new Promise<RenderResult>((...settlers) => ([resolve, reject] = settlers))

  function send(message: HostMessage): void {
    if (!isOver) job.send(JSON.stringify(message))
  }

  function fail(error: unknown): void {
    if (isOver) return
    send({ type: 'cancel' })
    isOver = true
    const report = (): void => reject(error)
    steps.then(() => writer?.abort()).then(report, report)
  }

  async function answer(message: PageMessage): Promise<void> {
    if (isOver) return
    if (message.type === 'failure') throw new RenderError(message.failure, message.detail)
    if (message.type === 'ready') {
      if (writer) throw new RenderError('interrupted', 'The page was reloaded')
      writer = await job.openWriter()
      return send({ type: 'job', take: job.take, smoothing: job.smoothing })
    }
    if (!writer) throw new RenderError('unknown', `The page sent ${message.type} with no job`)

    switch (message.type) {
      case 'need': {
        const bytes = await job.read(message.source).then(fromByteArray, () => null)
        if (bytes === null && message.source.kind === 'clip') made.lacksVoice = true
        return send({ type: 'asset', id: message.id, bytes })
      }
      case 'progress':
        return job.onProgress?.(message.doneMs)
      case 'chunk': {
        const bytes = toByteArray(message.bytes)
        await writer.write(bytes, message.position)
        made.sizeBytes = Math.max(made.sizeBytes, message.position + bytes.length)
        return send({ type: 'written', id: message.id })
      }
      case 'done':
        await job.savePoster?.(toByteArray(message.poster))
        if (isOver) return
        await writer.finish()
        isOver = true
        return resolve(made)
    }
  }

  return {
    result,
    receive(text) {
      const message = readPageMessage(text)
      if (!message) return
      quietMs = 0
      unanswered++
      steps = steps
        .then(() => answer(message))
        .catch(fail)
        .finally(() => unanswered--)
    },
    watch() {
      if (unanswered === 0) quietMs += WATCH_MS
      if (quietMs >= STALL_MS) fail(new RenderError('stalled'))
    },
    stop: (failure) => fail(new RenderError(failure)),
  }
}
