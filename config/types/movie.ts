export const RENDER_FAILURES = [
  'cancelled',
  'interrupted',
  'noEncoder',
  'contextLost',
  'stalled',
  'storageFull',
  'missingFile',
  'unknown',
] as const
export type RenderFailure = (typeof RENDER_FAILURES)[number]

export interface Movie {
  id: string
  sceneId: string
  filePath: string
  takePath: string
  /** A frame of the movie, written together with it. */
  posterPath: string
  durationMs: number
  /** Known once it is ready. A file of any other size has been damaged. */
  sizeBytes?: number
  state: 'rendering' | 'ready' | 'failed'
  failure: RenderFailure | null
  /** The secret that deletes the upload. */
  shareId: string | null
  shareUrl: string | null
  shareExpiresAt: string | null
  createdAt: string
}
