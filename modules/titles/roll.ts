import { MOVIE_SIZE } from '@config/movieFormat'
import type { Crawl } from '@config/types/scene'
import { COLORS } from '@constants/theme'
import { type Lettering, wrapEvenly, wrapText } from './lettering'
import { crawlDurationMs, creditsDurationMs, shownCredits, type Titles } from './timing'

export type TitlePart = 'crawl' | 'credits'

export interface RollLine {
  text: string
  lettering: Lettering
  /** From the head of the roll. */
  top: number
}

/**
 * A strip of centred lines that slides up a track at a steady speed. Distances along the track are
 * in the movie's pixels, from the picture's bottom edge.
 */
export interface Roll {
  lines: RollLine[]
  durationMs: number
  /** Where the head of the roll starts and ends. */
  travel: { from: number; to: number }
  /** A line fades away as its top goes between these. The track ends there. */
  fade: { from: number; to: number }
  /**
   * A tilted track runs to a horizon this high above the bottom edge, and things on it are half
   * their size at the distance `halfSizeAt`.
   */
  tilt: { horizon: number; halfSizeAt: number } | null
}

export const ROLL_WIDTH = 1160

const EPISODE: Lettering = { font: 'label', size: 72, lineHeight: 100, color: COLORS.soft }
const HEADING: Lettering = { font: 'display', size: 128, lineHeight: 156, color: COLORS.brass }
const BODY: Lettering = { font: 'label', size: 78, lineHeight: 106, color: COLORS.white }
const ROLE: Lettering = { font: 'label', size: 44, lineHeight: 60, color: COLORS.soft }
const NAME: Lettering = { font: 'display', size: 76, lineHeight: 96, color: COLORS.brass }

/** Lines of one style, and the gap below them. */
type Block = [texts: string[], lettering: Lettering, gap: number]

function stack(blocks: Block[]): { lines: RollLine[]; height: number } {
  const lines: RollLine[] = []
  let top = 0
  let height = 0
  for (const [texts, lettering, gap] of blocks) {
    for (const text of texts) {
      lines.push({ text, lettering, top })
      top += lettering.lineHeight
      height = top
    }
    if (texts.length > 0) top += gap
  }
  return { lines, height }
}

/** A typed line break stays, and any run of blank lines is one gap. */
function paragraphsOf(body: string): string[][] {
  return body
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.split('\n').flatMap((typed) => wrapText(typed, BODY, ROLL_WIDTH)))
}

function layOutCrawl(crawl: Crawl): Roll {
  const { lines, height } = stack([
    [wrapEvenly(crawl.episode, EPISODE, ROLL_WIDTH), EPISODE, 8],
    [wrapEvenly(crawl.heading, HEADING, ROLL_WIDTH), HEADING, 36],
    ...paragraphsOf(crawl.body).map((texts): Block => [texts, BODY, 56]),
  ])
  return {
    lines: crawl.enabled ? lines : [],
    durationMs: crawlDurationMs(crawl),
    travel: { from: 110, to: height + 780 },
    fade: { from: 1150, to: 1900 },
    tilt: { horizon: 940, halfSizeAt: 800 },
  }
}

function layOutCredits(titles: Titles): Roll {
  const { lines, height } = stack(
    shownCredits(titles).flatMap(({ role, name }): Block[] => [
      [wrapEvenly(role, ROLE, ROLL_WIDTH), ROLE, name.trim() ? 0 : 44],
      [wrapEvenly(name, NAME, ROLL_WIDTH), NAME, 44],
    ])
  )
  return {
    lines,
    durationMs: creditsDurationMs(titles),
    travel: { from: 120, to: height + 340 },
    fade: { from: MOVIE_SIZE.height - 60, to: MOVIE_SIZE.height + 40 },
    tilt: null,
  }
}

export function layOutRoll(titles: Titles, part: TitlePart): Roll {
  return part === 'crawl' ? layOutCrawl(titles.crawl) : layOutCredits(titles)
}
