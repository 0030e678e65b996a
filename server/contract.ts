import { z } from 'zod'

export const MOVIES_PATH = '/movies'
export const MOVIE_TYPE = 'video/mp4'
export const LINK_LIFETIME_MS = 7 * 24 * 60 * 60_000

export const linkSchema = z.object({
  id: z.string().regex(/^[0-9a-f]{32}$/),
  url: z.url({ protocol: /^https?$/ }),
  expiresAt: z.iso.datetime(),
})

export const refusalSchema = z.object({ code: z.string(), message: z.string() })
