import { SHORT_MOVIE } from '../__fixtures__/movies'
import { statusOf, upload } from '../__fixtures__/requests'
import { createSite } from '../__fixtures__/site'

let site, server, link, video
const read = async (url, language = 'en') =>
  (await fetch(url, { headers: { 'accept-language': language } })).text()

beforeAll(async () => {
  site = await createSite()
  server = await site.start()
})
beforeEach(async () => {
  link = (await upload(server.url, SHORT_MOVIE)).body
  video = `${link.url}/scenonaut.mp4`
})
afterAll(() => site?.close())

it.each([
  ['en-GB', 'en', 'This link expires in 7 days'],
  ['ru-RU,ru;q=0.9,en;q=0.8', 'ru', 'через 7 дней'],
  ['es-419', 'es', 'caduca dentro de 7 días'],
  ['ja,en;q=0.2,de;q=0.7', 'de', 'läuft in 7 Tagen ab'],
  ['fr-CA', 'fr', 'expire dans 7 jours'],
  ['ja', 'en', 'expires in 7 days'],
])('answers a viewer who reads %s in %s', async (language, locale, expiry) => {
  const page = await read(link.url, language)
  expect(page).toContain(expiry)
  expect(page).toContain(`datetime="${link.expiresAt}"`)
  expect(await read(`${server.url}/m/none`, language)).toContain(`<html lang="${locale}">`)
})

it.each(['5 hours', '20 minutes'])('says when only %s are left', async (left) => {
  await site.query(`UPDATE uploads SET expires_at = now() + interval '${left} 29 seconds'`)
  expect(await read(link.url)).toContain(`expires in ${left}`)
})

it.each(['/', '.', ').', '%20', '?from=chat'])('opens a link pasted with "%s"', async (tail) => {
  expect(await read(link.url + tail)).toContain('<video')
})

it('loads nothing but its own files', async () => {
  const style = `${server.url}/assets/viewer.css`
  const named = ((await read(link.url)) + (await read(style))).matchAll(
    /(?:src="|href="|url\(')([^"']+)/g
  )
  const urls = [...named].map(([, name]) => new URL(name, style))
  expect([...new Set(urls.map((url) => url.origin))]).toEqual([server.url])
  for (const { href } of urls) expect([href, await statusOf(href)]).toEqual([href, 200])
})

it('asks for no cookie, cache, index or referrer', async () => {
  for (const url of [link.url, video, `${server.url}/m/none`, `${server.url}/none`]) {
    const headers = Object.fromEntries((await fetch(url, { method: 'HEAD' })).headers)
    expect(headers).not.toHaveProperty('set-cookie')
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': expect.stringContaining('noindex'),
    })
  }
})

const { length } = SHORT_MOVIE

it.each([
  ['0-1', 0, 1],
  ['100-', 100, length - 1],
  ['-50', length - 50, length - 1],
  ['10-99999999', 10, length - 1],
])('serves the range %s', async (range, first, last) => {
  const response = await fetch(video, { headers: { range: `bytes=${range}` } })
  expect(response.status).toBe(206)
  expect(response.headers.get('content-range')).toBe(`bytes ${first}-${last}/${length}`)
  expect(Buffer.from(await response.arrayBuffer())).toEqual(SHORT_MOVIE.subarray(first, last + 1))
})

it('refuses a range past the end', async () => {
  const { status, headers } = await fetch(video, { headers: { range: `bytes=${length}-` } })
  expect([status, headers.get('content-range')]).toEqual([416, `bytes */${length}`])
})

it('answers HEAD with the size and type', async () => {
  expect(Object.fromEntries((await fetch(video, { method: 'HEAD' })).headers)).toMatchObject({
    'accept-ranges': 'bytes',
    'content-length': `${length}`,
    'content-type': 'video/mp4',
  })
})

it('treats an expired link as gone, without waiting for a sweep', async () => {
  await site.query('UPDATE uploads SET expires_at = now()')
  const statuses = [statusOf(link.url), statusOf(video), statusOf(video, 'HEAD')]
  expect(await Promise.all(statuses)).toEqual([404, 404, 404])
  expect(await read(link.url)).toContain('This movie has flown away')
})
