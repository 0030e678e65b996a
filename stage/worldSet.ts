import type { Mesh, Object3D, PerspectiveCamera } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { StageAsset } from './assets/parseAsset'
import { createMotes } from './effects/motes'
import { createMesh, type Layer } from './layers'
import { createFlatMaterial } from './materials/flat'
import { createGlowMaterial } from './materials/glow'
import { arcSeenBy, cullRing } from './rings'

/** A world, standing on the stage. */
export interface WorldSet {
  asset: StageAsset
  show(timeMs: number, camera: PerspectiveCamera): void
  dispose(): void
}

/** Halos join `action`, because they shine over any figure that stands behind them. */
export function buildWorldSet(
  asset: StageAsset,
  look: WorldLook,
  scenery: Object3D,
  action: Object3D
): WorldSet {
  const flat = createFlatMaterial()
  const halo = createGlowMaterial(4, 6)
  const motes = createMotes(look.motes)
  action.add(motes)
  const meshes = asset.parts.map(({ name, geometry, unpack, ring }) => {
    const isHalo = name === 'glow'
    const mesh: Mesh = isHalo
      ? createMesh(geometry, halo, 'halos')
      : createMesh(geometry, flat, name as Layer)
    // three obeys a geometry's groups only for a list of materials.
    if (ring) mesh.material = [flat]
    mesh.matrixWorld.copy(unpack)
    const holder = isHalo ? action : scenery
    holder.add(mesh)
    return mesh
  })
  return {
    asset,
    show(timeMs, camera) {
      motes.material.uniforms.seconds.value = timeMs / 1000
      const arc = arcSeenBy(camera)
      for (const { geometry, ring } of asset.parts) {
        if (ring) cullRing(geometry, ring, camera.position, arc)
      }
    },
    dispose() {
      for (const mesh of [...meshes, motes]) mesh.removeFromParent()
      for (const owned of [flat, halo, motes.material, motes.geometry]) owned.dispose()
    },
  }
}
