import { SHORT_MOVIE } from '../__fixtures__/movies'
import { statusOf, upload } from '../__fixtures__/requests'
import { createSite } from '../__fixtures__/site'

const LIMITS = { QUOTA_MB: `${(3 * SHORT_MOVIE.length) / 1e6}`, UPLOADS_PER_HOUR: '20' }
let site, direct, proxied

const uploadToBoth = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      upload([direct, proxied][index % 2].url, SHORT_MOVIE)
    )
  )
const withStatus = (answers, status) => answers.filter((answer) => answer.status === status)

beforeAll(async () => {
  site = await createSite()
  ;[direct, proxied] = await Promise.all([
    site.start(LIMITS),
    site.start({ ...LIMITS, TRUSTED_PROXIES: '127.0.0.1' }),
  ])
})
beforeEach(() => site?.empty())
afterAll(() => site?.close())

it('serves and deletes through one instance what the other took', async () => {
  const { id, url } = (await upload(direct.url, SHORT_MOVIE)).body
  expect(await statusOf(`${url.replace(direct.url, proxied.url)}/scenonaut.mp4`)).toBe(200)
  await statusOf(`${proxied.url}/movies/${id}`, 'DELETE')
  expect(await statusOf(url)).toBe(404)
})

it('holds one quota under concurrent uploads, and frees it on delete', async () => {
  const answers = await uploadToBoth(16)
  expect(withStatus(answers, 507)).toHaveLength(13)
  expect(await site.held()).toEqual({ rows: 3, files: 3 })
  await statusOf(`${direct.url}/movies/${withStatus(answers, 201)[0].body.id}`, 'DELETE')
  expect(withStatus(await uploadToBoth(2), 201)).toHaveLength(1)
})

it('holds one rate for an hour, which never stops a delete', async () => {
  const refused = withStatus(await uploadToBoth(24), 429)
  expect(refused).toHaveLength(4)
  expect(refused[0].body.code).toBe('too-many')
  expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(3000)
  expect(await statusOf(`${direct.url}/movies/id`, 'DELETE')).toBe(204)
  await site.query('UPDATE upload_rates SET expires_at = now()')
  expect(withStatus(await uploadToBoth(2), 429)).toEqual([])
})

it('believes a forwarded address only from a trusted proxy', async () => {
  await uploadToBoth(20)
  await site.query('DELETE FROM uploads')
  const forwarded = { 'x-forwarded-for': '203.0.113.7' }
  expect((await upload(direct.url, SHORT_MOVIE, forwarded)).status).toBe(429)
  expect((await upload(proxied.url, SHORT_MOVIE, forwarded)).status).toBe(201)
})
