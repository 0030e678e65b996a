import type { Object3D } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import type { StageAsset } from './assets/parseAsset'
import { createMotes } from './effects/motes'
import { createMesh } from './layers'
import { createFlatMaterial } from './materials/flat'
import { createGlowMaterial } from './materials/glow'

/** A world, standing on the stage. */
export interface WorldSet {
  asset: StageAsset
  setTime(timeMs: number): void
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
  const meshes = asset.parts.map(({ name, geometry, unpack }) => {
    const isHalo = name === 'glow'
    const mesh = isHalo
      ? createMesh(geometry, halo, 'halos')
      : createMesh(geometry, flat, name === 'stage' || name === 'sky' ? name : 'surround')
    mesh.matrixWorld.copy(unpack)
    const holder = isHalo ? action : scenery
    holder.add(mesh)
    return mesh
  })
  return {
    asset,
    setTime(timeMs) {
      motes.material.uniforms.seconds.value = timeMs / 1000
    },
    dispose() {
      for (const mesh of [...meshes, motes]) mesh.removeFromParent()
      for (const owned of [flat, halo, motes.material, motes.geometry]) owned.dispose()
    },
  }
}
