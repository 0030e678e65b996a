import type { Scene } from '@config/types/scene'
import type { TitlePart } from '@modules/titles/roll'
import type { Titles } from '@modules/titles/timing'

function trimmed({ crawl, credits, creditsEnabled }: Titles): Titles {
  return {
    crawl: {
      enabled: crawl.enabled,
      episode: crawl.episode.trim(),
      heading: crawl.heading.trim(),
      body: crawl.body.trim(),
    },
    credits: credits
      .map(({ role, name }) => ({ role: role.trim(), name: name.trim() }))
      .filter(({ role, name }) => role || name),
    creditsEnabled,
  }
}

/** The scene with these titles, trimmed and without empty rows. The same scene if that is no change. */
export function withTitles(scene: Scene, typed: Titles): Scene {
  const titles = trimmed(typed)
  return JSON.stringify(titles) === JSON.stringify(trimmed(scene)) ? scene : { ...scene, ...titles }
}

export function hasWords(typed: Titles, part: TitlePart): boolean {
  const { crawl, credits } = trimmed(typed)
  return part === 'crawl'
    ? Boolean(crawl.episode || crawl.heading || crawl.body)
    : credits.length > 0
}

export function isShown({ crawl, creditsEnabled }: Titles, part: TitlePart): boolean {
  return part === 'crawl' ? crawl.enabled : creditsEnabled
}

export function withShown<Typed extends Titles>(
  titles: Typed,
  part: TitlePart,
  enabled: boolean
): Typed {
  return part === 'crawl'
    ? { ...titles, crawl: { ...titles.crawl, enabled } }
    : { ...titles, creditsEnabled: enabled }
}
