import { z } from 'zod'
import { ACTIONS } from '@config/types/content'
import { LOCALES } from '@config/types/locale'
import type { Performance, Take } from '@config/types/performance'
import { sceneSchema, slotSchema } from './sceneSchema'

const at = z.number()

const figureEvent = z.discriminatedUnion('kind', [
  z.object({ at, kind: z.literal('go'), x: z.number(), z: z.number(), y: z.number().optional() }),
  z.object({ at, kind: z.enum([...ACTIONS, 'enter', 'exit']) }),
])

export const performanceSchema: z.ZodType<Performance> = z.object({
  durationMs: z.number().nonnegative(),
  figures: z.record(z.string(), z.array(figureEvent)),
  lines: z.array(z.object({ at, cueId: z.string() })),
  cuts: z.array(z.object({ at, slot: slotSchema })),
})

export const takeSchema: z.ZodType<Take> = z.object({
  scene: sceneSchema,
  performance: performanceSchema,
  locale: z.enum(LOCALES),
  seed: z.number(),
  captions: z.record(z.string(), z.string()),
})
