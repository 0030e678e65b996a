import { duelTake } from '@test/fixtures/takes'
import { createRenderHost, STALL_MS, WATCH_MS } from '../host'

const settled = () => new Promise((resolve) => setTimeout(resolve))

async function startWithSlowDisk() {
  const calls = []
  let endWrite
  const host = createRenderHost({
    take: duelTake(),
    send: (text) => calls.push(JSON.parse(text).type),
    read: async () => new Uint8Array(),
    openWriter: async () => ({
      write: () => new Promise((resolve) => (endWrite = resolve)).then(() => calls.push('write')),
      finish: async () => calls.push('finish'),
      abort: async () => calls.push('abort'),
    }),
  })
  const post = (message) => host.receive(JSON.stringify(message))
  post({ type: 'ready' })
  post({ type: 'chunk', id: 1, position: 0, bytes: 'AAAA' })
  await settled()
  return { host, calls, post, endWrite }
}

test('a chunk is acknowledged only once it is written, and a slow disk is no stall', async () => {
  const { host, calls, post, endWrite } = await startWithSlowDisk()
  for (let ms = 0; ms < 2 * STALL_MS; ms += WATCH_MS) host.watch()
  expect(calls).toEqual(['job'])
  endWrite()
  post({ type: 'done', poster: '' })
  await expect(host.result).resolves.toEqual({ sizeBytes: 3, lacksVoice: false })
  host.stop('cancelled')
  await settled()
  expect(calls).toEqual(['job', 'write', 'written', 'finish'])
})

test('stopping waits for the write under way, and nothing said later finishes the file', async () => {
  const { host, calls, post, endWrite } = await startWithSlowDisk()
  host.stop('cancelled')
  post({ type: 'done', poster: '' })
  endWrite()
  await expect(host.result).rejects.toMatchObject({ failure: 'cancelled' })
  expect(calls).toEqual(['job', 'cancel', 'write', 'abort'])
})
