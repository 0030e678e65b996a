import { createReadStream, statSync } from 'node:fs'
import { type ClientRequest, request } from 'node:http'
import { pipeline } from 'node:stream'
import { json } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

/** React Native's XMLHttpRequest, as far as the client uses it, over real HTTP. */
export class PhoneRequest {
  status = 0
  timeout = 0
  response: unknown = null
  upload = { onprogress(_progress: { loaded: number; total: number }) {} }
  onload = () => {}
  onabort = () => {}
  onerror = () => {}
  ontimeout = () => {}
  private outgoing?: ClientRequest

  open(method: string, url: string) {
    this.outgoing = request(url, { method }, async (response) => {
      this.status = response.statusCode!
      this.response = await json(response).catch(() => null)
      this.onload()
    }).on('error', () => this.onerror())
  }

  setRequestHeader(name: string, value: string) {
    this.outgoing!.setHeader(name, value)
  }

  send(body?: { uri: string }) {
    const outgoing = this.outgoing!
    if (this.timeout) {
      const timer = setTimeout(() => {
        this.ontimeout()
        outgoing.destroy()
      }, this.timeout)
      outgoing.on('close', () => clearTimeout(timer))
    }
    if (!body) return void outgoing.end()
    const file = createReadStream(fileURLToPath(body.uri))
    const total = statSync(file.path).size
    outgoing.setHeader('content-length', total)
    pipeline(file, outgoing, () => {})
    let loaded = 0
    file.on('data', ({ length }) => this.upload.onprogress({ loaded: (loaded += length), total }))
  }

  abort() {
    this.onabort()
    this.outgoing!.destroy()
  }
}
