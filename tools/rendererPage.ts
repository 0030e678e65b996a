import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { build } from 'esbuild'

const RENDERER = path.join(__dirname, '../renderer')

/** The renderer as one HTML page that holds its script, its fonts and its AAC encoder. */
export async function bundleRendererPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(RENDERER, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    // The first versions that have a video encoder.
    target: ['chrome94', 'safari16.4'],
  })
  const shell = await readFile(path.join(RENDERER, 'page.html'), 'utf8')
  return shell.replace('<script>', (tag) => tag + outputFiles[0].text)
}
