import { once } from 'node:events'
import { type OutgoingHttpHeaders, request } from 'node:http'
import { text } from 'node:stream/consumers'

/** Sends the first `sentBytes` of an upload, and holds back the rest. */
export function beginUpload(
  url: string,
  movie: Buffer,
  sentBytes: number,
  headers: OutgoingHttpHeaders = {}
) {
  const outgoing = request(`${url}/movies`, {
    method: 'POST',
    headers: { 'content-type': 'video/mp4', 'content-length': movie.length, ...headers },
  })
  const answer = once(outgoing, 'response').then(async ([response]) => ({
    status: response.statusCode,
    headers: response.headers,
    body: JSON.parse(await text(response)),
  }))
  // A test that breaks the connection reads no answer.
  answer.catch(() => {})
  outgoing.on('error', () => {})
  outgoing.write(movie.subarray(0, sentBytes))

  return {
    answer,
    breakOff: () => outgoing.destroy(),
    finish() {
      outgoing.end(movie.subarray(sentBytes))
      return answer
    },
  }
}

export function upload(url: string, movie: Buffer, headers?: OutgoingHttpHeaders) {
  return beginUpload(url, movie, 0, headers).finish()
}

export async function statusOf(url: string, method = 'GET') {
  const response = await fetch(url, { method })
  await response.arrayBuffer()
  return response.status
}
