import { toByteArray } from 'base64-js'
import {
  type HostMessage,
  type PageMessage,
  readHostMessage,
  RenderError,
  type Source,
} from '@modules/rendering/protocol'

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void }
  }
}

export type Job = Extract<HostMessage, { type: 'job' }>

/** The page's side of the protocol. Once the host cancels, whatever waits on it rejects. */
export interface Bridge {
  send(message: PageMessage): void
  /** Null if the host can't read it. */
  read(source: Source): Promise<Uint8Array | null>
  /** Resolves once the bytes are on disk. */
  write(bytes: Uint8Array, position: number): Promise<unknown>
  /** Lets messages and painting have a turn. */
  breathe(): Promise<unknown>
}

interface Waiter {
  resolve(bytes: Uint8Array | null): void
  reject(error: RenderError): void
}

const BYTES_PER_CALL = 8192

function send(message: PageMessage): void {
  const text = JSON.stringify(message)
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
  else window.parent.postMessage(text, '/')
}

/** base64-js makes a string of every three bytes, which swells the heap over a long movie. */
function toBase64(bytes: Uint8Array): string {
  let text = ''
  for (let at = 0; at < bytes.length; at += BYTES_PER_CALL) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + BYTES_PER_CALL))
  }
  return btoa(text)
}

export function openBridge(onJob: (job: Job, bridge: Bridge) => void): void {
  const waiters = new Map<number, Waiter>()
  let lastId = 0
  let isCancelled = false

  const ask = (post: (id: number) => void): Promise<Uint8Array | null> =>
    new Promise((resolve, reject) => {
      if (isCancelled) throw new RenderError('cancelled')
      waiters.set(++lastId, { resolve, reject })
      post(lastId)
    })

  function settle(id: number, bytes: string | null = null): void {
    waiters.get(id)?.resolve(bytes === null ? null : toByteArray(bytes))
    waiters.delete(id)
  }

  // A hidden tab slows its timers and stops its animation frames, but still delivers messages.
  const loop = new MessageChannel()
  loop.port1.onmessage = ({ data }: MessageEvent<number>) => settle(data)

  const bridge: Bridge = {
    send,
    read: (source) => ask((id) => send({ type: 'need', id, source })),
    write: (bytes, position) =>
      ask((id) => send({ type: 'chunk', id, position, bytes: toBase64(bytes) })),
    breathe: () => ask((id) => loop.port2.postMessage(id)),
  }

  function receive({ data, source }: MessageEvent): void {
    const message = source === null || source === window.parent ? readHostMessage(data) : null
    switch (message?.type) {
      case 'job':
        return onJob(message, bridge)
      case 'asset':
        return settle(message.id, message.bytes)
      case 'written':
        return settle(message.id)
      case 'cancel':
        isCancelled = true
        for (const { reject } of waiters.values()) reject(new RenderError('cancelled'))
    }
  }

  // Capturing, because Android's WebView aims its messages at the document and they don't bubble.
  window.addEventListener('message', receive, true)
  window.addEventListener('load', () => send({ type: 'ready' }))
}
