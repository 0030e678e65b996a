import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { bundleRendererPage } from './rendererPage'

const PAGE = path.join(__dirname, '../assets/renderer/page.html')

async function buildRenderer(): Promise<void> {
  await mkdir(path.dirname(PAGE), { recursive: true })
  await writeFile(PAGE, await bundleRendererPage())
}

void buildRenderer()
