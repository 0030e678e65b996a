import type { UploadOptions } from '@services/links'

/** React Native reads a `{ uri }` body from disk in native code, so it never enters JavaScript. */
export type RequestBody = Blob | { uri: string }

interface RequestOptions extends Partial<UploadOptions> {
  content?: { type: string; body: RequestBody }
  timeoutMs?: number
}

export interface Answer {
  status: number
  /** The parsed JSON, or null. */
  body: unknown
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export function sendRequest(
  method: 'POST' | 'DELETE',
  url: string,
  { content, timeoutMs = 0, signal, onProgress }: RequestOptions
): Promise<Answer> {
  const request = new XMLHttpRequest()
  const abort = (): void => request.abort()

  return new Promise<Answer>((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new Error('The request was cancelled.'))
    if (signal?.aborted) return rejectAsCancelled()
    signal?.addEventListener('abort', abort)

    request.open(method, url)
    request.responseType = 'json'
    request.timeout = timeoutMs
    // React Native sends cookies unless it is told not to.
    request.withCredentials = false
    if (content) request.setRequestHeader('Content-Type', content.type)
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress?.(Math.min(loaded / total, 1))
    }
    request.onload = () => resolve({ status: request.status, body: request.response })
    request.onabort = rejectAsCancelled
    request.onerror = () => reject(new Error('The connection to the link server failed.'))
    request.ontimeout = () => reject(new Error('The link server did not answer in time.'))
    request.send(content?.body as Blob | undefined)
  }).finally(() => signal?.removeEventListener('abort', abort))
}
