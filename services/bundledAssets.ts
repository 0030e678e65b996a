import type { AssetPath } from '@config/types/content'

export interface BundledAssets {
  read(path: AssetPath): Promise<Uint8Array>
  /** The HTML of the page that makes movies. */
  readRendererPage(): Promise<string>
}
