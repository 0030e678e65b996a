import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { TitleFont } from '@modules/titles/lettering'
import { launchChromium } from './chromium'

const TABLE = path.join(__dirname, '../config/baked/letterWidths.json')
const FONT_FILES: Record<TitleFont, string> = {
  display: '@expo-google-fonts/rubik/800ExtraBold_Italic/Rubik_800ExtraBold_Italic.ttf',
  label: '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
}
/** Latin, its accented letters, Cyrillic, and dashes and quotes. */
const RANGES = [
  [0x20, 0x7e],
  [0xa1, 0x17f],
  [0x400, 0x491],
  [0x2010, 0x2026],
]
const LETTERS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index))
)

/** Runs in the browser. Gives thousandths of an em, for the letters that the font itself has. */
async function measure([name, bytes, letters]: readonly [
  string,
  Uint8Array<ArrayBuffer>,
  string[],
]): Promise<Record<string, number>> {
  document.fonts.add(await new FontFace(name, bytes).load())
  const pen = new OffscreenCanvas(1, 1).getContext('2d')!
  const widths: Record<string, number> = {}
  for (const letter of letters) {
    const [width, otherWidth] = ['serif', 'monospace'].map((fallback) => {
      pen.font = `1000px ${name}, ${fallback}`
      return Math.round(pen.measureText(letter).width)
    })
    if (width === otherWidth) widths[letter] = width
  }
  return widths
}

async function bakeLetterWidths(): Promise<void> {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    const table: Record<string, Record<string, number>> = {}
    for (const [name, file] of Object.entries(FONT_FILES)) {
      const bytes = new Uint8Array(readFileSync(require.resolve(file)))
      table[name] = await page.evaluate(measure, [name, bytes, LETTERS] as const)
    }
    writeFileSync(TABLE, `${JSON.stringify(table)}\n`)
  } finally {
    await browser.close()
  }
}

void bakeLetterWidths()
