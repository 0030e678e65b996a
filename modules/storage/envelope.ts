import { z } from 'zod'

const FORMAT = 1

export type Unreadable = 'damaged' | 'newer'
export type Opened<Data> = { data: Data; problem?: never } | { data?: never; problem: Unreadable }

const envelopeSchema = z.object({ format: z.int().positive(), data: z.unknown().optional() })

/** Everything that is stored says which format it is in. */
export function seal(data: unknown): string {
  return JSON.stringify({ format: FORMAT, data })
}

/** Never throws, whatever the text holds. */
export function unseal<Data>(text: string, schema: z.ZodType<Data>): Opened<Data> {
  try {
    const { format, data } = envelopeSchema.parse(JSON.parse(text))
    return format > FORMAT ? { problem: 'newer' } : { data: schema.parse(data) }
  } catch {
    return { problem: 'damaged' }
  }
}
