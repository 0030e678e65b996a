import type { AssetPath } from '@config/types/content'
import { disposeAsset, parseAsset, type StageAsset } from './parseAsset'

export type ReadAsset = (path: AssetPath) => Promise<Uint8Array>

/** Reads each asset once, for as long as it is wanted. */
export interface AssetShelf {
  /** A read that failed is tried again by the next call. */
  fetch(path: AssetPath): Promise<StageAsset>
  keepOnly(paths: readonly AssetPath[]): void
}

export function createAssetShelf(readAsset: ReadAsset): AssetShelf {
  const assets = new Map<AssetPath, Promise<StageAsset>>()
  return {
    fetch(path) {
      let asset = assets.get(path)
      if (!asset) {
        asset = readAsset(path).then(parseAsset)
        assets.set(path, asset)
        asset.catch(() => assets.delete(path))
      }
      return asset
    },
    keepOnly(paths) {
      for (const [path, asset] of assets) {
        if (paths.includes(path)) continue
        assets.delete(path)
        // Whoever fetched it hears of a failure, and then there is nothing to free.
        asset.then(disposeAsset, () => {})
      }
    },
  }
}
