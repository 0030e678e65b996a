import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { checkCatalog, CONTENT } from '@config/catalog/checkCatalog'
import { launchChromium } from '@tools/chromium'
import { projectFile } from '../bakeTargets'

// Source text, because Babel would add helpers to a function that the page doesn't have.
const MEASURE = `async function measure(base64) {
  const bytes = await (await fetch('data:;base64,' + base64)).arrayBuffer()
  const sound = await new OfflineAudioContext(1, 1, 48000).decodeAudioData(bytes)
  const samples = sound.getChannelData(0)
  const peakOf = (part) => part.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
  const steepest = (part) => peakOf(part.subarray(1).map((sample, n) => sample - part[n]))
  const [head, tail] = [samples.subarray(0, 480), samples.subarray(-480)]
  return {
    durationMs: sound.duration * 1000,
    peak: peakOf(samples),
    seam: {
      step: Math.abs(samples[0] - samples.at(-1)),
      usualStep: Math.max(steepest(head), steepest(tail)),
      carriedOver: peakOf(head) / peakOf(tail),
    },
  }
}`

const registry = readFileSync(projectFile('assets/registry.ts'), 'utf8')
const files = new Set(
  [...registry.matchAll(/'\.\/(.+?)'/g)]
    .map(([, file]) => file)
    .filter((file) => existsSync(projectFile('assets', file)))
)
const stringsByLocale = Object.fromEntries(
  readdirSync(projectFile('config/locales'))
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      path.parse(file).name,
      JSON.parse(readFileSync(projectFile('config/locales', file), 'utf8')),
    ])
)
const audio = new Map()

beforeAll(async () => {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    await page.addScriptTag({ content: MEASURE })
    for (const file of [...files].filter((each) => /\.(m4a|wav)$/.test(each))) {
      const base64 = readFileSync(projectFile('assets', file), 'base64')
      const measured = await page.evaluate(
        (bytes) => globalThis.measure(bytes).catch(() => null),
        base64
      )
      if (measured) audio.set(file, measured)
    }
  } finally {
    await browser.close()
  }
}, 240_000)

describe('the bundled content', () => {
  it('passes the catalog check', () => {
    expect(checkCatalog(CONTENT, { files, audio, stringsByLocale })).toEqual([])
  })

  it('never clips once decoded', () => {
    expect([...audio].filter(([, { peak }]) => peak >= 1)).toEqual([])
  })

  it.each(CONTENT.tracks)('loops $id with no click or gap', ({ audioPath }) => {
    const { seam } = audio.get(audioPath)
    expect(seam.step).toBeLessThan(1.5 * seam.usualStep)
    expect(seam.carriedOver).toBeGreaterThan(0.5)
  })
})
