import { createRequire } from 'node:module'
import { MODELS } from '@config/catalog/models'
import type { Model } from '@config/types/content'
import { type GlbReport, writeGlb } from './kit/glb'
import { simplifierReady } from './kit/simplify'
import { assemble } from './rig/assemble'
import type { Blueprint } from './rig/blueprint'

/** A model's source is the file named after its id. It is handed its glow from the catalog. */
const loadSource: (file: string) => { blueprint(accent: string): Blueprint } =
  createRequire(__filename)

async function bakeModel({
  id,
  kind,
  glow,
  assetPath,
  lightAssetPath,
}: Model): Promise<GlbReport[]> {
  const { full, light } = assemble(kind, loadSource(`./${kind}s/${id}`).blueprint(glow))
  return Promise.all([writeGlb(assetPath, full), writeGlb(lightAssetPath, light)])
}

async function bakeModels(ids: string[]): Promise<void> {
  const models = ids.length > 0 ? ids.map(MODELS.get) : MODELS.all
  await simplifierReady
  const reports: GlbReport[] = []
  for (const model of models) reports.push(...(await bakeModel(model)))
  console.table(reports)
}

void bakeModels(process.argv.slice(2))
