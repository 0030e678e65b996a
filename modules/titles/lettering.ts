import { splitGraphemes } from 'unicode-segmenter/grapheme'
import letterWidths from '@config/baked/letterWidths.json'

export type TitleFont = 'display' | 'label'

/** Lengths are in the movie's pixels. */
export interface Lettering {
  font: TitleFont
  size: number
  lineHeight: number
  color: string
}

/** In thousandths of an em. */
const WIDTHS: Record<TitleFont, Partial<Record<string, number>>> = letterWidths
/** Wide enough for an emoji, or a letter from the system's own fonts. */
const UNKNOWN_WIDTH = 1300

export function textWidth(text: string, { font, size }: Lettering): number {
  let width = 0
  for (const letter of splitGraphemes(text)) {
    width += WIDTHS[font][letter] ?? WIDTHS[font][letter.normalize()] ?? UNKNOWN_WIDTH
  }
  return (width * size) / 1000
}

/** Breaks at spaces, and between the letters of a word that is wider than a whole line. */
export function wrapText(text: string, lettering: Lettering, maxWidth: number): string[] {
  const lines: string[] = []
  let room = -1

  function add(piece: string, joint: string): void {
    const width = textWidth(piece, lettering)
    const joinedWidth = textWidth(joint, lettering) + width
    if (joinedWidth <= room) {
      lines[lines.length - 1] += joint + piece
      room -= joinedWidth
    } else {
      lines.push(piece)
      room = maxWidth - width
    }
  }

  for (const word of text.split(/\s+/).filter(Boolean)) {
    const pieces = textWidth(word, lettering) > maxWidth ? [...splitGraphemes(word)] : [word]
    pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''))
  }
  return lines
}

/** As many lines as `wrapText` gives, but of like length, so that no word is left on its own. */
export function wrapEvenly(text: string, lettering: Lettering, maxWidth: number): string[] {
  let lines = wrapText(text, lettering, maxWidth)
  const widestWord = Math.max(...text.split(/\s+/).map((word) => textWidth(word, lettering)))
  for (let width = maxWidth; lines.length > 1 && width >= widestWord; width -= lettering.size) {
    const narrower = wrapText(text, lettering, width)
    if (narrower.length > lines.length) break
    lines = narrower
  }
  return lines
}
