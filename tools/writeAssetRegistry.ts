import { readdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'

const ASSETS = path.join(__dirname, '../assets')
const REGISTRY = path.join(ASSETS, 'registry.ts')
// brand/ is named by the app config and renderer/ is built on install, so neither is listed.
const LISTED = /^(?!brand\/|renderer\/).+\.(glb|jpg|png|m4a|wav)$/

async function writeAssetRegistry(): Promise<void> {
  const entries = readdirSync(ASSETS, { recursive: true, encoding: 'utf8' })
    .map((file) => file.split(path.sep).join('/'))
    .filter((file) => LISTED.test(file))
    .sort()
    .map((file) => `'${file}': require('./${file}'),`)
  const source = [
    '// Written by `npm run assets:registry`, because Metro bundles only what a literal names.',
    'export const ASSET_MODULES: Readonly<Record<string, number>> = {',
    ...entries,
    '}',
  ].join('\n')
  const style = await resolveConfig(REGISTRY)
  writeFileSync(REGISTRY, await format(source, { ...style, filepath: REGISTRY }))
}

void writeAssetRegistry()
