import type { ZodType } from 'zod'
import { type Opened, seal, unseal } from '@modules/storage/envelope'
import type { FilePath, Files } from '@services/files'

export function sealedBytes(data: unknown): Uint8Array {
  return new TextEncoder().encode(seal(data))
}

/** Never rejects: a missing file counts as damaged. */
export async function readSealed<Data>(
  files: Files,
  path: FilePath,
  schema: ZodType<Data>
): Promise<Opened<Data>> {
  try {
    return unseal(new TextDecoder().decode(await files.read(path)), schema)
  } catch {
    return { problem: 'damaged' }
  }
}
