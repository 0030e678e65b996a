import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { describeLinksContract } from '@test/contracts/links'
import { createMemoryLinks } from '@test/stand-ins/memoryLinks'
import { makeMovie } from '../__fixtures__/movies'
import { PhoneRequest } from '../__fixtures__/PhoneRequest'
import { until } from '../__fixtures__/processes'
import { statusOf } from '../__fixtures__/requests'
import { createSite } from '../__fixtures__/site'
import { createLinkClient } from '../client/createLinkClient'

const memory = createMemoryLinks()
describeLinksContract('the stand-in', () => ({
  links: memory,
  refusing: createMemoryLinks('refuse'),
  silent: createMemoryLinks('time-out'),
  moviePath: 'movie.mp4',
  isLive: async ({ url }) => memory.uploads.some((upload) => upload.url === url),
  countHeld: async () => memory.uploads.length,
}))

describe('the HTTP client', () => {
  let site, server, fullServer, strangerUrl
  let openUris = 0
  const files = {
    async uri(file) {
      openUris++
      return { uri: pathToFileURL(path.join(site.folder, file)).href, release: () => openUris-- }
    },
  }
  // Answers with the status that its path begins with, or never.
  const stranger = createServer((request, response) => {
    const status = Number(request.url.split('/')[1])
    request.resume().on('end', () => status && response.writeHead(status).end('{"url":"/login"}'))
  })

  beforeAll(async () => {
    globalThis.XMLHttpRequest = PhoneRequest
    site = await createSite()
    ;[server, fullServer] = await Promise.all([site.start(), site.start({ QUOTA_MB: '0.001' })])
    await writeFile(path.join(site.folder, 'movie.mp4'), await makeMovie({ extraBytes: 3e6 }))
    await once(stranger.listen(0, '127.0.0.1'), 'listening')
    strangerUrl = `http://127.0.0.1:${stranger.address().port}`
  })
  afterEach(() => {
    jest.useRealTimers()
    expect(openUris).toBe(0)
  })
  afterAll(() => {
    stranger.close().closeAllConnections()
    return site?.close()
  })

  describeLinksContract('the real server on PostgreSQL', () => ({
    links: createLinkClient(` ${server.url}/ `, files),
    refusing: createLinkClient(fullServer.url, files),
    silent: createLinkClient(strangerUrl, files),
    moviePath: 'movie.mp4',
    isLive: async ({ url }) => (await statusOf(`${url}/scenonaut.mp4`)) === 200,
    async countHeld() {
      await until(async () => !(await site.query('SELECT FROM uploads WHERE NOT published')).length)
      return (await site.query('SELECT FROM uploads WHERE published')).length
    },
  }))

  it('rejects an answer that is not a link', async () => {
    const options = { signal: new AbortController().signal, onProgress() {} }
    const links = createLinkClient(`${strangerUrl}/201`, files)
    await expect(links.upload('movie.mp4', options)).rejects.toThrow('expiresAt')
  })

  it('rejects an upload whose connection drops on its way', async () => {
    stranger.once('request', (request) => request.once('data', () => request.socket.destroy()))
    const options = { signal: new AbortController().signal, onProgress() {} }
    const links = createLinkClient(`${strangerUrl}/201`, files)
    await expect(links.upload('movie.mp4', options)).rejects.toThrow('link server failed')
  })

  it.each([200, 404, 502])('does not take status %i for a finished delete', async (status) => {
    const links = createLinkClient(`${strangerUrl}/${status}`, files)
    await expect(links.remove('id')).rejects.toThrow(`status ${status}`)
  })

  it('gives up on a delete that is never answered', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] })
    const removal = createLinkClient(strangerUrl, files).remove('id')
    jest.runOnlyPendingTimers()
    await expect(removal).rejects.toThrow('did not answer in time')
  })
})
