import { createRequire } from 'node:module'
import { WORLD_LOOKS } from '@config/catalog/worldLooks'
import { WORLDS } from '@config/catalog/worlds'
import { type GlbReport, writeGlb } from './kit/glb'
import { simplifierReady } from './kit/simplify'
import { bakeWorld, type WorldPlan } from './scenery/bakeWorld'

/** A world's source is the file named after its id. */
const loadSource: (file: string) => { plan: WorldPlan } = createRequire(__filename)

async function bakeWorlds(ids: string[]): Promise<void> {
  const worlds = ids.length > 0 ? ids.map(WORLDS.get) : WORLDS.all
  await simplifierReady
  const reports: GlbReport[] = []
  for (const { id, assetPath, lightAssetPath } of worlds) {
    const { plan } = loadSource(`./worlds/${id}`)
    const look = WORLD_LOOKS.get(id)
    reports.push(await writeGlb(assetPath, bakeWorld(plan, look, 'full')))
    reports.push(await writeGlb(lightAssetPath, bakeWorld(plan, look, 'light')))
  }
  console.table(reports)
}

void bakeWorlds(process.argv.slice(2))
