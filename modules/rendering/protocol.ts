import { z } from 'zod'
import { RENDER_FAILURES, type RenderFailure } from '@config/types/movie'
import { VOICE_FILTERS } from '@config/types/scene'
import { takeSchema } from '@modules/storage/takeSchema'

export class RenderError extends Error {
  override name = 'RenderError'
  readonly failure: RenderFailure

  constructor(failure: RenderFailure, detail: string = failure) {
    super(detail)
    this.failure = failure
  }
}

/** How edges are smoothed. A job that names neither leaves the choice to the page. */
const smoothing = z.enum(['multisample', 'fxaa'])
export type Smoothing = z.infer<typeof smoothing>

const count = z.int().nonnegative()
// A WebView's bridge carries only text. Checking each letter would be slow without a JIT.
const base64 = z.string().refine((text) => text.length % 4 === 0)

const source = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('asset'), path: z.string() }),
  z.object({ kind: z.literal('clip'), path: z.string(), filter: z.enum(VOICE_FILTERS) }),
])
export type Source = z.infer<typeof source>

/** A message with an `id` waits for the host's answer with the same one. */
const pageMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('need'), id: count, source }),
  z.object({ type: z.literal('progress'), doneMs: z.number().nonnegative() }),
  z.object({ type: z.literal('chunk'), id: count, position: count, bytes: base64 }),
  z.object({ type: z.literal('done'), poster: base64 }),
  z.object({ type: z.literal('failure'), failure: z.enum(RENDER_FAILURES), detail: z.string() }),
])
export type PageMessage = z.infer<typeof pageMessage>

const hostMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('job'), take: takeSchema, smoothing: smoothing.optional() }),
  z.object({ type: z.literal('asset'), id: count, bytes: base64.nullable() }),
  z.object({ type: z.literal('written'), id: count }),
  z.object({ type: z.literal('cancel') }),
])
export type HostMessage = z.infer<typeof hostMessage>

function read<Message>(schema: z.ZodType<Message>, text: unknown): Message | null {
  try {
    return schema.parse(JSON.parse(z.string().parse(text)))
  } catch {
    return null
  }
}

/** Null for anything that isn't a whole message. */
export const readPageMessage = (text: unknown): PageMessage | null => read(pageMessage, text)
export const readHostMessage = (text: unknown): HostMessage | null => read(hostMessage, text)
