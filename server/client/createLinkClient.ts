import type { Files } from '@services/files'
import type { Links } from '@services/links'
import { linkSchema, MOVIE_TYPE, MOVIES_PATH, refusalSchema } from '../contract'
import { type Answer, type RequestBody, sendRequest } from './sendRequest'

const REMOVE_TIMEOUT_MS = 15_000

/** A phone's files have `file:` addresses, a browser's have `blob:` ones. */
async function bodyAt(uri: string): Promise<RequestBody> {
  return uri.startsWith('file:') ? { uri } : (await fetch(uri)).blob()
}

function requireStatus(expected: number, { status, body }: Answer): void {
  if (status === expected) return
  const refusal = refusalSchema.safeParse(body).data
  throw new Error(refusal?.message ?? `The link server answered with status ${status}.`)
}

export function createLinkClient(address: string, files: Files): Links {
  const moviesUrl = address.trim().replace(/\/+$/, '') + MOVIES_PATH

  return {
    async upload(moviePath, options) {
      const file = await files.uri(moviePath)
      try {
        const content = { type: MOVIE_TYPE, body: await bodyAt(file.uri) }
        const answer = await sendRequest('POST', moviesUrl, { ...options, content })
        requireStatus(201, answer)
        return linkSchema.parse(answer.body)
      } finally {
        file.release()
      }
    },

    async remove(id) {
      const url = `${moviesUrl}/${encodeURIComponent(id)}`
      // Only 204 counts: a Wi-Fi sign-in page answers 200 to anything.
      requireStatus(204, await sendRequest('DELETE', url, { timeoutMs: REMOVE_TIMEOUT_MS }))
    },
  }
}
