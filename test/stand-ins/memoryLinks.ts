import { LINK_LIFETIME_MS } from '@server/contract'
import type { FilePath } from '@services/files'
import type { Link, Links } from '@services/links'

export type LinkOutcome = 'succeed' | 'time-out' | 'refuse'

export interface MemoryLinks extends Links {
  /** How every call ends from now on. On 'time-out' an upload hangs until it is aborted. */
  outcome: LinkOutcome
  /** The uploads that are held now. */
  uploads: (Link & { moviePath: FilePath })[]
  /** The id of every delete request, also of those that failed. */
  deleteRequests: string[]
}

export function createMemoryLinks(outcome: LinkOutcome = 'succeed'): MemoryLinks {
  let tokens = 0
  const nextToken = () => (++tokens).toString(16).padStart(32, '0')

  const links: MemoryLinks = {
    outcome,
    uploads: [],
    deleteRequests: [],

    async upload(moviePath, { signal, onProgress }) {
      await Promise.resolve()
      if (links.outcome === 'refuse') throw new Error('The upload was refused.')
      if (!signal.aborted) onProgress(0.5)
      if (links.outcome === 'time-out' && !signal.aborted) {
        await new Promise((resolve) => signal.addEventListener('abort', resolve))
      }
      if (signal.aborted) throw new Error('The request was cancelled.')
      onProgress(1)
      const link = {
        id: nextToken(),
        url: `https://links.test/m/${nextToken()}`,
        expiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString(),
      }
      links.uploads.push({ ...link, moviePath })
      return link
    },

    async remove(id) {
      links.deleteRequests.push(id)
      if (links.outcome !== 'succeed') throw new Error(`The delete failed: ${links.outcome}.`)
      links.uploads = links.uploads.filter((upload) => upload.id !== id)
    },
  }
  return links
}
