import { readFileSync } from 'node:fs'
import path from 'node:path'
import { Box3, Triangle, Vector3 } from 'three'
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js'

export const ASSETS = path.join(__dirname, '../../../assets')
const SILHOUETTE_SIZE = 64

export const readAsset = (file) => new Uint8Array(readFileSync(path.resolve(ASSETS, file)))

/** Reads a GLB as the stage does. Each mesh is one draw call. */
export async function loadGlb(file) {
  const { scene } = await new GLTFLoader().parseAsync(readAsset(file).buffer, '')
  scene.updateMatrixWorld(true)
  const meshes = scene.getObjectsByProperty('isMesh', true)
  const triangles = meshes.reduce((sum, { geometry }) => sum + geometry.index.count / 3, 0)
  return { scene, meshes, triangles }
}

/** The pixels that a figure covers from the front, when it is scaled to stand 64 px tall. */
export function silhouette({ index, attributes: { position } }) {
  const scale = SILHOUETTE_SIZE / new Box3().setFromBufferAttribute(position).max.y
  const covered = new Set()
  const face = new Triangle()
  const pixel = new Vector3()
  for (let corner = 0; corner < index.count; corner += 3) {
    face.setFromAttributeAndIndices(position, ...index.array.subarray(corner, corner + 3))
    const { min, max } = new Box3().setFromPoints(
      [face.a, face.b, face.c].map((point) => point.multiplyScalar(scale).setZ(0))
    )
    for (let x = Math.ceil(min.x); x <= max.x; x++) {
      for (let y = Math.ceil(min.y); y <= max.y; y++) {
        if (face.containsPoint(pixel.set(x, y, 0))) covered.add(`${x},${y}`)
      }
    }
  }
  return covered
}
