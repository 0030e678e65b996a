import { countGraphemes } from 'unicode-segmenter/grapheme'
import { MAX_MOVIE_MS, TEXT_LIMITS } from '@config/limits'
import type { Take } from '@config/types/performance'
import type { Crawl, Credit, Scene } from '@config/types/scene'
import { clamp, lerp } from '@modules/math/scalar'

const CRAWL_MS = { min: 6_000, max: 40_000 }
const FULL_CRAWL_LETTERS = TEXT_LIMITS.episode + TEXT_LIMITS.heading + TEXT_LIMITS.body
const CREDITS_MS = { base: 3_000, perRow: 1_000 }

export type Titles = Pick<Scene, 'crawl' | 'credits' | 'creditsEnabled'>

/** A movie is its crawl, its action and its credits, in that order. */
export interface MovieTiming {
  crawlMs: number
  actionMs: number
  creditsMs: number
  totalMs: number
}

/** Zero when the crawl is off or has no words. Tenths of a second, so it ends on a whole frame. */
export function crawlDurationMs({ enabled, episode, heading, body }: Crawl): number {
  const letters = enabled ? countGraphemes(episode.trim() + heading.trim() + body.trim()) : 0
  if (letters === 0) return 0
  const share = clamp(letters / FULL_CRAWL_LETTERS, 0, 1)
  return Math.round(lerp(CRAWL_MS.min, CRAWL_MS.max, share) / 100) * 100
}

export function shownCredits({ credits, creditsEnabled }: Omit<Titles, 'crawl'>): Credit[] {
  return creditsEnabled ? credits.filter(({ role, name }) => role.trim() || name.trim()) : []
}

export function creditsDurationMs(titles: Omit<Titles, 'crawl'>): number {
  const rows = shownCredits(titles).length
  return rows === 0 ? 0 : CREDITS_MS.base + rows * CREDITS_MS.perRow
}

export function maxActionMs(titles: Titles): number {
  return MAX_MOVIE_MS - crawlDurationMs(titles.crawl) - creditsDurationMs(titles)
}

export function movieTiming({ scene, performance }: Take): MovieTiming {
  const crawlMs = crawlDurationMs(scene.crawl)
  const creditsMs = creditsDurationMs(scene)
  const actionMs = Math.min(performance.durationMs, MAX_MOVIE_MS - crawlMs - creditsMs)
  return { crawlMs, actionMs, creditsMs, totalMs: crawlMs + actionMs + creditsMs }
}
