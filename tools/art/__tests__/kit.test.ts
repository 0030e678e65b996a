import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Vector3 } from 'three'
import { loadGlb } from '../__fixtures__/bakedArt'
import { ball } from '../kit/fields'
import { forEachVertex, mirror, triangleCount } from '../kit/geometry'
import { writeGlb } from '../kit/glb'
import { createTracer, shadeCreases } from '../kit/occlusion'
import { GLOW, MATTE, paint } from '../kit/paint'
import { sculpt } from '../kit/sculpt'
import { orb } from '../kit/shapes'
import { simplifierReady } from '../kit/simplify'
import { decal, oval } from '../kit/stickers'

const BALL = ball([0, 0, 0], 0.5)
const folder = mkdtempSync(path.join(tmpdir(), 'scenonaut-kit-'))

beforeAll(() => simplifierReady)
afterAll(() => rmSync(folder, { recursive: true }))

function expectWoundOutwards(geometry) {
  geometry.computeVertexNormals()
  forEachVertex(geometry, (position, normal) =>
    expect(normal.dot(position.normalize())).toBeGreaterThan(0.9)
  )
}

it('sculpts a field within its budget, on its surface and facing out', () => {
  const mesh = sculpt(BALL, 200, 24)
  expect(triangleCount(mesh)).toBeGreaterThan(150)
  expect(triangleCount(mesh)).toBeLessThanOrEqual(200)
  forEachVertex(mesh, (position) => expect(position.length()).toBeCloseTo(0.5, 3))
  expectWoundOutwards(mirror(mesh))
  expectWoundOutwards(mesh)
})

it('says so when a solid lies outside the workspace', () => {
  expect(() => sculpt(ball([9, 0, 0], 0.5), 100)).toThrow('workspace')
})

it('sticks a decal above the surface, whichever way its outline runs', () => {
  const outline = oval([0.1, 0.1], [0.1, 0.1])
  for (const points of [outline, [...outline].reverse()]) {
    const sticker = decal(BALL, points, 0.01, 2)
    forEachVertex(sticker, (position) =>
      expect(position.distanceTo(new Vector3(0, 0, 0.01))).toBeCloseTo(0.5, 3)
    )
    expectWoundOutwards(sticker)
  }
})

it('shades a crease towards violet, and leaves lights alone', () => {
  const overhang = createTracer(orb(1, 16).translate(0, 1.15, 0))
  const topColour = (finish) => {
    const pebble = paint(orb(0.1), '#ffffff', finish)
    shadeCreases(pebble, overhang, 0.22)
    return [...pebble.attributes.color.array.slice(0, 3)]
  }
  const [red, green, blue] = topColour(MATTE)
  expect(red).toBeLessThan(0.9)
  expect(green).toBeLessThan(Math.min(red, blue))
  expect(topColour(GLOW)).toEqual([1, 1, 1])
})

it('writes a GLB that three reads back with its names and extras', async () => {
  const file = path.join(folder, 'pebble.glb')
  const body = paint(orb(1), '#ff0000')
  await writeGlb(file, { meshes: { body }, extras: { tip: [0, 1, 0] } })
  const { scene, meshes, triangles } = await loadGlb(file)
  expect(meshes.map(({ name }) => name)).toEqual(['body'])
  expect(triangles).toBe(triangleCount(body))
  expect(scene.userData).toEqual({ tip: [0, 1, 0] })
})

it('writes nothing when the validator finds an error', async () => {
  const file = path.join(folder, 'broken.glb')
  const body = paint(orb(1), '#ff0000')
  body.attributes.normal.setXYZ(20, 0, 0, 0)
  await expect(writeGlb(file, { meshes: { body } })).rejects.toThrow('not valid glTF')
  expect(existsSync(file)).toBe(false)
})
