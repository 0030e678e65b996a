import { z } from 'zod'
import { FILM_LINES } from '@config/catalog/filmLines'
import { MODELS } from '@config/catalog/models'
import { TRACKS } from '@config/catalog/tracks'
import { WORLDS } from '@config/catalog/worlds'
import { type Movie, RENDER_FAILURES } from '@config/types/movie'
import { CAMERA_SLOTS, type Scene, SHOTS, VOICE_FILTERS } from '@config/types/scene'

/** A scene is stored with its movies, so that one write changes both or neither. */
export interface SceneRecord {
  scene: Scene
  movies: Movie[]
}

const id = z.string()
const path = z.string()
const point = { x: z.number(), y: z.number(), z: z.number() }
export const dateSchema = z.iso.datetime({ offset: true })
export const slotSchema = z.literal(CAMERA_SLOTS)

const placement = z.object({
  ...point,
  id,
  modelId: id,
  rotY: z.number(),
  scale: z.number().positive(),
  holderId: id.nullable(),
  startsOffstage: z.boolean(),
})

const clip = z.object({
  id,
  placementId: id.nullable(),
  filePath: path,
  filter: z.enum(VOICE_FILTERS),
  durationMs: z.number().nonnegative(),
  envelope: z.string().regex(/^\d*$/),
  caption: z.string(),
  createdAt: dateSchema,
})

const cue = z.object({
  id,
  placementId: id,
  source: z.enum(['film', 'voice']),
  filmLineId: id.nullable(),
  voiceClipId: id.nullable(),
  order: z.number(),
  notBeforeMs: z.number(),
})

const camera = z.object({
  ...point,
  slot: slotSchema,
  enabled: z.boolean(),
  targetPlacementId: id.nullable(),
  shot: z.enum(SHOTS),
})

/** Every id names something in the scene or the catalog, so the rest of the app needn't check. */
function referencesHold(scene: Scene): boolean {
  const placed = new Set<string | null>(scene.placements.map(({ id }) => id)).add(null)
  const recorded = new Set<string | null>(scene.clips.map(({ id }) => id))
  return (
    WORLDS.has(scene.worldId) &&
    (scene.trackId === null || TRACKS.has(scene.trackId)) &&
    scene.placements.every(
      ({ modelId, holderId }) => MODELS.has(modelId) && placed.has(holderId)
    ) &&
    scene.clips.every(({ placementId }) => placed.has(placementId)) &&
    scene.cues.every(
      ({ placementId, source, filmLineId, voiceClipId }) =>
        placed.has(placementId) &&
        (source === 'film'
          ? FILM_LINES.has(filmLineId ?? '')
          : filmLineId === null && recorded.has(voiceClipId))
    ) &&
    scene.cameras.every(
      ({ slot, targetPlacementId }, index) =>
        slot === CAMERA_SLOTS[index] && placed.has(targetPlacementId)
    )
  )
}

export const sceneSchema: z.ZodType<Scene> = z
  .object({
    id,
    title: z.string(),
    worldId: id,
    trackId: id.nullable(),
    crawl: z.object({
      enabled: z.boolean(),
      episode: z.string(),
      heading: z.string(),
      body: z.string(),
    }),
    credits: z.array(z.object({ role: z.string(), name: z.string() })),
    creditsEnabled: z.boolean(),
    captionsEnabled: z.boolean(),
    placements: z.array(placement),
    clips: z.array(clip),
    cues: z.array(cue),
    cueMode: z.enum(['auto', 'manual']),
    cameras: z.array(camera).length(CAMERA_SLOTS.length),
    activeCamera: slotSchema,
    performancePath: path.nullable(),
    thumbnailPath: path.nullable(),
    createdAt: dateSchema,
    updatedAt: dateSchema,
  })
  .refine(referencesHold)

const movie = z.object({
  id,
  sceneId: id,
  filePath: path,
  takePath: path,
  posterPath: path,
  sizeBytes: z.number().optional(),
  durationMs: z.number().nonnegative(),
  state: z.enum(['rendering', 'ready', 'failed']),
  failure: z.enum(RENDER_FAILURES).nullable(),
  shareId: z.string().nullable(),
  shareUrl: z.string().nullable(),
  // A server wrote this date, and an odd one must not cost a child the scene.
  shareExpiresAt: z.string().nullable(),
  createdAt: dateSchema,
})

export const sceneRecordSchema: z.ZodType<SceneRecord> = z
  .object({ scene: sceneSchema, movies: z.array(movie) })
  .refine(({ scene, movies }) => movies.every(({ sceneId }) => sceneId === scene.id))
