import type { Movie } from '@config/types/movie'

export const NO_LINK = { shareId: null, shareUrl: null, shareExpiresAt: null } as const

export function hasLiveLink({ shareUrl, shareExpiresAt }: Movie, nowMs: number): boolean {
  return shareUrl !== null && Date.parse(shareExpiresAt ?? '') > nowMs
}

/** What must change in a movie that an earlier run left behind, or null if nothing. */
export function movieRepair(movie: Movie, uploadDeletes: readonly string[]): Partial<Movie> | null {
  const wasCutOff = movie.state === 'rendering'
  const linkIsGone = movie.shareId !== null && uploadDeletes.includes(movie.shareId)
  if (!wasCutOff && !linkIsGone) return null
  return {
    ...(wasCutOff && { state: 'failed', failure: 'interrupted' }),
    ...(linkIsGone && NO_LINK),
  }
}
