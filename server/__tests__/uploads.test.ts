import fc from 'fast-check'
import { makeMovie, SHORT_MOVIE } from '../__fixtures__/movies'
import { until } from '../__fixtures__/processes'
import { beginUpload, statusOf, upload } from '../__fixtures__/requests'
import { createSite } from '../__fixtures__/site'

const NOTHING = { rows: 0, files: 0 }
let site, server

beforeAll(async () => {
  site = await createSite()
  server = await site.start()
})
beforeEach(() => site?.empty())
afterAll(() => site?.close())

it('serves the longest movie back byte for byte, until it is deleted', async () => {
  const movie = await makeMovie({ seconds: 180.5, extraBytes: 4e6 })
  const { status, body } = await upload(server.url, movie)
  expect(status).toBe(201)
  const served = await (await fetch(`${body.url}/scenonaut.mp4`)).arrayBuffer()
  expect(movie.equals(Buffer.from(served))).toBe(true)
  expect(await statusOf(`${server.url}/movies/${body.id}`, 'DELETE')).toBe(204)
  expect(await site.held()).toEqual(NOTHING)
})

it.each([
  ['an empty body', 'not-a-movie', () => Buffer.alloc(0)],
  ['a web page', 'not-a-movie', () => Buffer.from('<!doctype html><h1>Hello</h1>')],
  ['another picture size', 'not-a-movie', () => makeMovie({ width: 1920 })],
  ['a movie with no sound track', 'not-a-movie', () => makeMovie({ silent: true })],
  ['an index at the end', 'not-a-movie', () => makeMovie({ indexLast: true })],
  ['a file behind the movie', 'not-a-movie', () => Buffer.concat([SHORT_MOVIE, SHORT_MOVIE])],
  ['a movie without its last byte', 'cut-short', () => SHORT_MOVIE.subarray(0, -1)],
  ['half an index', 'cut-short', () => SHORT_MOVIE.subarray(0, 400)],
  ['182 seconds', 'too-long', () => makeMovie({ seconds: 182, extraBytes: 4e6 })],
])('refuses %s as %s, and keeps nothing', async (_name, code, make) => {
  expect(await upload(server.url, await make())).toMatchObject({ status: 422, body: { code } })
  expect(await site.held()).toEqual(NOTHING)
})

it.each([
  [413, 'too-large', { 'content-length': 100e6 + 1 }],
  [415, 'wrong-type', { 'content-length': 100e6, 'content-type': 'application/json' }],
  [422, 'not-a-movie', { 'content-length': 100e6 }],
])('answers %i %s without waiting for the whole body', async (status, code, headers) => {
  const running = beginUpload(server.url, Buffer.alloc(3e6), 3e6, headers)
  expect(await running.answer).toMatchObject({ status, body: { code } })
  running.breakOff()
  expect(await site.held()).toEqual(NOTHING)
})

it('asks for the length of a chunked body', async () => {
  const response = await fetch(`${server.url}/movies`, {
    method: 'POST',
    headers: { 'content-type': 'video/mp4' },
    body: new Blob([SHORT_MOVIE]).stream(),
    duplex: 'half',
  })
  expect([response.status, (await response.json()).code]).toEqual([411, 'length-required'])
})

it('takes the length from the frames, whatever the header says', async () => {
  const movie = Buffer.from(SHORT_MOVIE)
  const frameDurationAt = movie.indexOf('stts') + 16
  movie.writeUInt32BE(movie.readUInt32BE(frameDurationAt) * 200, frameDurationAt)
  expect((await upload(server.url, movie)).body.code).toBe('too-long')
})

it('takes or refuses a damaged index, and never fails on it', async () => {
  const damage = fc.tuple(fc.nat(SHORT_MOVIE.indexOf('mdat')), fc.constantFrom(0, 1, 0x7f, 0xff))
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 8 }), async (changes) => {
      const movie = Buffer.from(SHORT_MOVIE)
      for (const [position, value] of changes) movie[position] = value
      expect([201, 422]).toContain((await upload(server.url, movie)).status)
    }),
    { seed: 1, numRuns: 100 }
  )
})

it('lets the browser app call from its own origin', async () => {
  const origin = 'https://app.example'
  const { headers } = await fetch(`${server.url}/movies/id`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'DELETE' },
  })
  expect(headers.get('access-control-allow-methods')).toBe('POST, DELETE')
  const refusal = await upload(server.url, Buffer.alloc(9), { origin })
  expect(refusal.headers['access-control-allow-origin']).toBe('*')
})

it('keeps addresses, links and secrets out of the log, and secrets out of the database', async () => {
  const logged = server.output().length
  const { id, url } = (await upload(server.url, SHORT_MOVIE)).body
  expect(JSON.stringify(await site.query('SELECT uploads::text FROM uploads'))).not.toContain(id)
  for (const tail of ['', '/scenonaut.mp4', '/unknown', '%zz']) await statusOf(url + tail)
  await statusOf(`${server.url}/movies/${id}`, 'PUT')
  await statusOf(`${server.url}/movies/${id}`, 'DELETE')
  await until(() => server.output().includes('/movies/:id', logged))
  expect(server.output()).not.toMatch(/[0-9a-f]{32}|127\.0\.0\.1/)
})
