export interface WrittenNote {
  /** A pitch such as `F#4`, or a figure that the harmony turns into pitches. */
  symbol: string
  /** In sixteenths, like `length`. */
  start: number
  length: number
  isAccented: boolean
}

const NOTE = /^([^:!]+)(?::([\d.]+))?(!)?$/
const SILENT_BARS = /^R(\d+)$/

/**
 * Reads bars such as `G4:6 A4:2 B4 r C5:4! | ~:16 | R2`. Lengths are in sixteenths and carry over;
 * `r` rests, `~` ties, `!` accents and `R2` is two silent bars.
 */
export function readNotation(
  notation: string,
  barLength: number
): { notes: WrittenNote[]; length: number } {
  const notes: WrittenNote[] = []
  let position = 0
  let length = barLength
  for (const bar of notation.split('|').map((text) => text.trim())) {
    const silence = SILENT_BARS.exec(bar)
    if (silence) {
      position += Number(silence[1]) * barLength
      continue
    }
    const barStart = position
    for (const word of bar.split(/\s+/)) {
      const [, symbol, written, accent] = NOTE.exec(word) ?? []
      if (!symbol) throw new Error(`"${word}" is not a note`)
      if (written) length = Number(written)
      if (symbol === '~') notes[notes.length - 1].length += length
      else if (symbol !== 'r') notes.push({ symbol, start: position, length, isAccented: !!accent })
      position += length
    }
    if (position - barStart !== barLength) {
      throw new Error(`The bar "${bar}" has ${position - barStart} sixteenths, not ${barLength}`)
    }
  }
  return { notes, length: position }
}
