import type { Asset } from 'expo-asset'

export async function openAsset(asset: Asset): Promise<Pick<Blob, 'arrayBuffer' | 'text'>> {
  const response = await fetch(asset.uri)
  if (!response.ok) throw new Error(`${asset.uri} answered ${response.status}`)
  return response
}
