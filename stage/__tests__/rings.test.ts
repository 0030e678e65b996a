import fc from 'fast-check'
import { Frustum, Vector3 } from 'three'
import { createEngine } from '@modules/performance/engine'
import { takeOf } from '@test/fixtures/takes'
import { createMemoryServices } from '@test/stand-ins/memoryServices'
import { contentsOf } from '../contents'
import { createStage } from '../createStage'

const take = takeOf({})
const frame = createEngine(take).frameAt(0)
const stage = createStage(createMemoryServices().assets.read)

beforeAll(() => stage.load(contentsOf(take.scene), 'light'))

/** The corners of the scenery's triangles that this camera leaves out. */
function skippedBy(camera) {
  stage.show({ frame: { ...frame, camera } }, { width: 1280, height: 720 })
  return stage.scenery.children.flatMap(({ geometry, matrixWorld }) => {
    const { groups, index, attributes } = geometry
    const isDrawn = (at) => groups.some(({ start, count }) => at >= start && at < start + count)
    const skipped = groups.length > 0 ? index.array.filter((_, at) => !isDrawn(at)) : []
    return Array.from(new Set(skipped), (vertex) =>
      new Vector3().fromBufferAttribute(attributes.position, vertex).applyMatrix4(matrixWorld)
    )
  })
}

it('skips the scenery behind a camera', () => {
  expect(skippedBy(frame.camera).length).toBeGreaterThan(3000)
})

it('skips nothing that any camera can see', () => {
  const metres = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((dm) => dm / 10)
  const place = fc.record({ x: metres(-9, 9), y: metres(0, 6), z: metres(-9, 9) })
  const cameras = fc.record({
    position: place,
    target: place,
    fov: fc.integer({ min: 10, max: 80 }),
  })
  fc.assert(
    fc.property(cameras, (camera) => {
      const skipped = skippedBy(camera)
      const { projectionMatrix, matrixWorldInverse } = stage.camera
      const view = new Frustum().setFromProjectionMatrix(
        projectionMatrix.clone().multiply(matrixWorldInverse)
      )
      expect(skipped.find((corner) => view.containsPoint(corner))).toBeUndefined()
    }),
    { seed: 1, numRuns: 60 }
  )
})
