import { readdirSync } from 'node:fs'
import { validateBytes } from 'gltf-validator'
import { MODELS } from '@config/catalog/models'
import { WORLDS } from '@config/catalog/worlds'
import { ASSETS, loadGlb, readAsset } from '../__fixtures__/bakedArt'

const BUDGETS = {
  character: { triangles: 7000, calls: 1 },
  weapon: { triangles: 1200, calls: 2 },
  ship: { triangles: 4000, calls: 2 },
  world: { triangles: 100_000, calls: 9 },
}
const ART = [...MODELS.all, ...WORLDS.all.map((world) => ({ ...world, kind: 'world' }))]

const megabytes = (files) => files.reduce((sum, file) => sum + readAsset(file).length, 0) / 1e6

describe.each(ART)('$kind $id', ({ kind, assetPath, lightAssetPath }) => {
  it('keeps to its triangles and draw calls, and has a much lighter version', async () => {
    const [full, light] = await Promise.all([assetPath, lightAssetPath].map(loadGlb))
    expect(full.triangles).toBeLessThanOrEqual(BUDGETS[kind].triangles)
    expect(full.meshes.length).toBeLessThanOrEqual(BUDGETS[kind].calls)
    expect(light.triangles).toBeGreaterThan(0)
    expect(light.triangles).toBeLessThan(full.triangles * 0.6)
    expect(light.meshes.length).toBeLessThanOrEqual(full.meshes.length)
  })

  it('is valid glTF in both versions', async () => {
    for (const file of [assetPath, lightAssetPath]) {
      const { issues } = await validateBytes(readAsset(file))
      expect(issues.messages.filter(({ severity }) => severity === 0)).toEqual([])
    }
  })
})

it('fits every GLB file in 25 MB, of which the models take at most 6', () => {
  const all = readdirSync(ASSETS, { recursive: true }).filter((file) => file.endsWith('.glb'))
  const models = MODELS.all.flatMap(({ assetPath, lightAssetPath }) => [assetPath, lightAssetPath])
  expect(megabytes(all)).toBeLessThanOrEqual(25)
  expect(megabytes(models)).toBeLessThanOrEqual(6)
})
