import type { Asset } from 'expo-asset'
import { File } from 'expo-file-system'

/** "Downloading" a bundled asset copies it out of the app's package, to where it has a path. */
export async function openAsset(asset: Asset): Promise<Pick<Blob, 'arrayBuffer' | 'text'>> {
  const { localUri, uri } = await asset.downloadAsync()
  return new File(localUri ?? uri)
}
