import { MOVIE_SIZE } from '@config/movieFormat'
import { COLORS } from '@constants/theme'
import { type Lettering, textWidth, wrapEvenly } from './lettering'
import type { RollLine } from './roll'

/** Centred lines on a dark plate near the bottom of the picture, in the movie's pixels. */
export interface CaptionLayout {
  /** Each line's `top` is from the top of the picture. */
  lines: RollLine[]
  plate: { left: number; top: number; width: number; height: number }
}

export const CAPTION_PLATE = { color: `${COLORS.ink}CC`, radius: 20 }

const WORDS: Lettering = { font: 'label', size: 42, lineHeight: 56, color: COLORS.white }
const MAX_WIDTH = 1080
const PADDING = { across: 28, down: 10 }
const BOTTOM_MARGIN = 32

/** Null if there is nothing to read. */
export function layOutCaption(text: string): CaptionLayout | null {
  const texts = wrapEvenly(text, WORDS, MAX_WIDTH)
  if (texts.length === 0) return null
  const width = Math.max(...texts.map((line) => textWidth(line, WORDS))) + 2 * PADDING.across
  const height = texts.length * WORDS.lineHeight + 2 * PADDING.down
  const top = MOVIE_SIZE.height - BOTTOM_MARGIN - height
  return {
    lines: texts.map((line, index) => ({
      text: line,
      lettering: WORDS,
      top: top + PADDING.down + index * WORDS.lineHeight,
    })),
    plate: { left: (MOVIE_SIZE.width - width) / 2, top, width, height },
  }
}
