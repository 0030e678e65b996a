import { Asset } from 'expo-asset'
import { ASSET_MODULES } from '@assets/registry'
import type { BundledAssets } from '../bundledAssets'
import { openAsset } from './openAsset'

const RENDERER_PAGE: number = require('@assets/renderer/page.html')

export function createBundledAssets(): BundledAssets {
  return {
    async read(path) {
      const file = await openAsset(Asset.fromModule(ASSET_MODULES[path]))
      return new Uint8Array(await file.arrayBuffer())
    },
    readRendererPage: async () => (await openAsset(Asset.fromModule(RENDERER_PAGE))).text(),
  }
}
