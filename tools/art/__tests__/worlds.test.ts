import { Triangle, Vector3 } from 'three'
import { WORLD_LOOKS } from '@config/catalog/worldLooks'
import { WORLDS } from '@config/catalog/worlds'
import { CAMERA_VOLUME } from '@config/limits'
import { clampToCameraVolume } from '@modules/cameras/volume'
import { loadGlb } from '../__fixtures__/bakedArt'

const MESHES = ['stage', 'surround', 'distance', 'sky', 'glow']
const CLEAR_FLOOR_RADIUS = 5.5
const FLOOR_TOLERANCE = 0.002
const CUTAWAY_BELOW = 0.95

function trianglesOf(mesh) {
  const { index, attributes } = mesh.geometry

  return Array.from({ length: index.count / 3 }, (_, triangle) => {
    const vertices = [0, 1, 2].map((corner) => index.getX(triangle * 3 + corner))
    return {
      corners: vertices.map((vertex) =>
        new Vector3()
          .fromBufferAttribute(attributes.position, vertex)
          .applyMatrix4(mesh.matrixWorld)
      ),
      isCutaway: attributes.color.getW(vertices[0]) < CUTAWAY_BELOW,
    }
  })
}

/** Whether any part of a triangle is inside an upright cylinder round the stage's centre. */
function entersCylinder({ corners }, radius, bottom, top) {
  const slice = corners.flatMap((from, corner) => {
    const to = corners[(corner + 1) % 3]
    const crossings = [bottom, top]
      .map((height) => (height - from.y) / (to.y - from.y))
      .filter((share) => share > 0 && share < 1)
    const shares = from.y >= bottom && from.y <= top ? [0, ...crossings] : crossings
    return shares
      .sort((first, second) => first - second)
      .map((share) => from.clone().lerp(to, share).setY(0))
  })
  const centre = new Vector3()
  return slice
    .slice(2)
    .some(
      (corner, index) =>
        new Triangle(slice[0], slice[index + 1], corner)
          .closestPointToPoint(centre, new Vector3())
          .length() < radius
    )
}

describe.each(WORLDS.all)('$id', ({ id, assetPath, lightAssetPath, cameraDefaults }) => {
  it('has a look, and starts its cameras on the audience side of the camera volume', () => {
    expect(WORLD_LOOKS.has(id)).toBe(true)
    expect(cameraDefaults.map(clampToCameraVolume)).toEqual(cameraDefaults)
    expect(cameraDefaults.filter(({ z }) => z <= 0)).toEqual([])
  })

  it.each([assetPath, lightAssetPath])(
    '%s leaves room for the cast and the cameras, on one flat floor',
    async (file) => {
      const { meshes } = await loadGlb(file)
      expect(meshes.map(({ name }) => name)).toEqual(MESHES)

      const { radius, rimRadius, minHeight, rimHeight, maxHeight } = CAMERA_VOLUME
      const solid = meshes.filter(({ name }) => name !== 'glow').flatMap(trianglesOf)
      const close = solid.filter((triangle) =>
        entersCylinder(triangle, radius, -FLOOR_TOLERANCE, maxHeight)
      )
      const within = (...cylinder) =>
        close.filter((triangle) => entersCylinder(triangle, ...cylinder))
      expect(within(CLEAR_FLOOR_RADIUS, FLOOR_TOLERANCE, maxHeight)[0]).toBeUndefined()
      const inTheWay = [
        ...within(rimRadius, minHeight, maxHeight),
        ...within(radius, rimHeight, maxHeight),
      ]
      expect(inTheWay.find(({ isCutaway }) => !isCutaway)).toBeUndefined()
      // Every world has lamps that tall, which shows that the search finds things.
      expect(inTheWay.length).toBeGreaterThan(0)

      // A hole in the floor would take from its area, and a stacked layer would add to it.
      const floor = trianglesOf(meshes[0]).filter(
        ({ corners, isCutaway }) =>
          !isCutaway && corners.every(({ y }) => Math.abs(y) < FLOOR_TOLERANCE)
      )
      const area = floor.reduce((sum, { corners }) => sum + new Triangle(...corners).getArea(), 0)
      const edge = Math.max(...floor.map(({ corners }) => corners[0].length()))
      expect(area / (Math.PI * edge ** 2)).toBeCloseTo(1, 2)
    }
  )
})
