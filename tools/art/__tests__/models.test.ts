import { Box3, Vector3 } from 'three'
import { MODELS } from '@config/catalog/models'
import { BODY_PIVOTS } from '@config/skeleton'
import { loadGlb, silhouette } from '../__fixtures__/bakedArt'

const SIDED = ['eye', 'brow', 'arm', 'fore', 'hand', 'leg', 'shin', 'foot']
const BONES = [
  ...['root', 'hips', 'chest', 'head', 'cape', 'mouth'],
  ...['L', 'R'].flatMap((side) => SIDED.map((bone) => bone + side)),
  'hair',
]
const LEAST_SILHOUETTE_DIFFERENCE = 0.2

const ofKind = (wanted) => MODELS.all.filter(({ kind }) => kind === wanted)
const filesOf = (kind) => ofKind(kind).flatMap((model) => [model.assetPath, model.lightAssetPath])

function distanceToBody(scene, point) {
  const body = scene.getObjectByName('body')
  const distances = Array.from({ length: body.geometry.attributes.position.count }, (_, vertex) =>
    body
      .localToWorld(body.getVertexPosition(vertex, new Vector3()))
      .distanceTo(new Vector3(...point))
  )
  return Math.min(...distances)
}

function verticesOn(bone, { geometry }) {
  const { skinIndex, skinWeight } = geometry.attributes
  const joint = BONES.indexOf(bone)
  let count = 0
  for (let vertex = 0; vertex < skinIndex.count; vertex++) {
    const slot = [skinIndex.getX(vertex), skinIndex.getY(vertex)].indexOf(joint)
    if (slot >= 0 && skinWeight.getComponent(vertex, slot) > 0) count++
  }
  return count
}

describe('characters', () => {
  it.each(filesOf('character'))('%s stands on the shared skeleton', async (file) => {
    const { scene } = await loadGlb(file)
    const { skeleton, geometry } = scene.getObjectByName('body')
    expect(skeleton.bones.map(({ name }) => name)).toEqual(BONES)
    for (const bone of skeleton.bones) {
      const pivot = BODY_PIVOTS[bone.name.replace(/[LR]$/, '')]
      if (!pivot) continue
      const expected = new Vector3(...pivot).setX(bone.name.endsWith('R') ? -pivot[0] : pivot[0])
      expect(bone.getWorldPosition(new Vector3()).distanceTo(expected)).toBeLessThan(1e-5)
    }
    const { min, max } = geometry.boundingBox
    expect(min.y).toBeCloseTo(0, 1)
    expect(max.y).toBeCloseTo(scene.userData.height, 1)
  })

  it.each(ofKind('character'))(
    '$id can blink, frown and speak, with the whole face in both versions',
    async (model) => {
      const [full, light] = await Promise.all([model.assetPath, model.lightAssetPath].map(loadGlb))
      for (const bone of ['eyeL', 'eyeR', 'browL', 'browR', 'mouth']) {
        expect(verticesOn(bone, full.meshes[0])).toBeGreaterThan(0)
        expect(verticesOn(bone, light.meshes[0])).toBe(verticesOn(bone, full.meshes[0]))
      }
    }
  )

  it.each(filesOf('character'))('%s has something that trails from the head', async (file) => {
    expect(verticesOn('hair', (await loadGlb(file)).meshes[0])).toBeGreaterThan(0)
  })

  it('no two share a silhouette at 64 px', async () => {
    const figures = await Promise.all(
      ofKind('character').map(async ({ id, lightAssetPath }) => ({
        id,
        pixels: silhouette((await loadGlb(lightAssetPath)).meshes[0].geometry),
      }))
    )
    const pairs = figures.flatMap((first, index) =>
      figures.slice(index + 1).map((second) => {
        const shared = [...first.pixels].filter((pixel) => second.pixels.has(pixel)).length
        const difference = 1 - shared / (first.pixels.size + second.pixels.size - shared)
        return { ids: `${first.id} and ${second.id}`, difference }
      })
    )
    expect(pairs.filter(({ difference }) => !(difference > LEAST_SILHOUETTE_DIFFERENCE))).toEqual(
      []
    )
  })
})

it.each(filesOf('weapon'))('%s is gripped at the origin and marks its tip', async (file) => {
  const { scene } = await loadGlb(file)
  expect(distanceToBody(scene, scene.userData.tip)).toBeLessThan(0.06)
  expect(new Box3().setFromObject(scene.getObjectByName('body')).containsPoint(new Vector3())).toBe(
    true
  )
})

it.each(filesOf('ship'))('%s marks engines behind and guns ahead, on its hull', async (file) => {
  const { scene } = await loadGlb(file)
  const { engines, guns } = scene.userData
  expect(engines[0][2]).toBeLessThan(0)
  expect(guns[0][2]).toBeGreaterThan(0)
  for (const point of [...engines, ...guns]) expect(distanceToBody(scene, point)).toBeLessThan(0.2)
})
