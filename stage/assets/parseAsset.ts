import { type BufferGeometry, type Matrix4, Mesh, SkinnedMesh, Vector3 } from 'three'
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js'
import type { Ring } from '../rings'

export interface AssetPart {
  name: string
  geometry: BufferGeometry
  /** Turns the geometry's packed positions into metres. */
  unpack: Matrix4
  ring?: Ring
}

/** A world or a model, reduced to what the stage draws with. Points are in the model's space. */
export interface StageAsset {
  parts: AssetPart[]
  /** A character's joints, in the order that its vertices name them. */
  joints: { name: string; pivot: Vector3 }[]
  /** A weapon's point or muzzle. */
  tip: Vector3
  /** A ship's nozzles. */
  engines: Vector3[]
}

interface Extras {
  tip?: number[]
  engines?: number[][]
}

/** How far a posed character can reach beyond its T-pose, in metres. */
const POSING_ROOM = 0.6

export async function parseAsset(bytes: Uint8Array): Promise<StageAsset> {
  // Copied, because the loader takes a whole buffer and `bytes` may be a view of a larger one.
  const { scene } = await new GLTFLoader().parseAsync(new Uint8Array(bytes).buffer, '')
  const { tip = [0, 0, 0], engines = [] }: Extras = scene.userData
  const asset: StageAsset = {
    parts: [],
    joints: [],
    tip: new Vector3().fromArray(tip),
    engines: engines.map((engine) => new Vector3().fromArray(engine)),
  }
  scene.updateMatrixWorld(true)
  scene.traverse((node) => {
    if (!(node instanceof Mesh)) return
    const { name, geometry, matrixWorld } = node
    asset.parts.push({ name, geometry, unpack: matrixWorld, ring: geometry.userData.ring })
    if (!(node instanceof SkinnedMesh)) return
    node.geometry.boundingSphere.radius += POSING_ROOM
    asset.joints = node.skeleton.bones.map((bone) => ({
      name: bone.name,
      pivot: bone.getWorldPosition(new Vector3()),
    }))
  })
  return asset
}

export function disposeAsset({ parts }: StageAsset): void {
  for (const { geometry } of parts) geometry.dispose()
}
