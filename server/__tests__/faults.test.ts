import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { Client } from 'pg'
import { SHORT_MOVIE } from '../__fixtures__/movies'
import { until } from '../__fixtures__/processes'
import { beginUpload, statusOf, upload } from '../__fixtures__/requests'
import { createSite } from '../__fixtures__/site'

let site, server

async function uploadHalf({ url }) {
  const before = await site.countFiles()
  const running = beginUpload(url, SHORT_MOVIE, 4000)
  await until(async () => (await site.countFiles()) > before)
  return running
}

async function expectNothingHeld() {
  await until(async () => Object.values(await site.held()).every((count) => count === 0))
  expect(await site.held()).toEqual({ rows: 0, files: 0 })
}

beforeAll(async () => {
  site = await createSite()
  server = await site.start()
})
beforeEach(() => site?.empty())
afterAll(() => site?.close())

it('keeps nothing of an upload that breaks off', async () => {
  const running = await uploadHalf(server)
  running.breakOff()
  await expectNothingHeld()
})

it('keeps nothing of an upload that is cancelled after its last byte', async () => {
  const running = await uploadHalf(server)
  const blocker = new Client(site.databaseUrl)
  await blocker.connect()
  await blocker.query('BEGIN; SELECT FROM uploads FOR UPDATE')
  running.finish()
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`
  await until(async () => (await site.query(waiting)).length)
  running.breakOff()
  await statusOf(`${server.url}/health`)
  await blocker.end()
  await expectNothingHeld()
})

it('outlives the database dying mid-upload, and loses no earlier movie', async () => {
  const earlier = (await upload(server.url, SHORT_MOVIE)).body
  const running = await uploadHalf(server)
  await site.setDatabase('down')
  expect(await running.finish()).toMatchObject({ status: 503, body: { code: 'unavailable' } })
  expect(await site.countFiles()).toBe(1)
  expect(await statusOf(`${server.url}/health`)).toBe(503)
  expect(await statusOf(`${server.url}/movies/${earlier.id}`, 'DELETE')).toBe(503)
  expect(await (await fetch(earlier.url)).text()).toContain('Try this link again')

  await site.setDatabase('up')
  expect(await statusOf(`${server.url}/health`)).toBe(200)
  expect(await statusOf(`${earlier.url}/scenonaut.mp4`)).toBe(200)
  expect((await upload(server.url, SHORT_MOVIE)).status).toBe(201)
  expect(server.output()).not.toMatch(/[0-9a-f]{32}/)
})

it('reports a folder that cannot be written, without naming it', async () => {
  await rm(site.folder, { recursive: true })
  const { status, body } = await upload(server.url, SHORT_MOVIE)
  const health = await statusOf(`${server.url}/health`)
  await mkdir(site.folder)
  expect([status, health]).toEqual([503, 503])
  expect(body.message).not.toContain(site.folder)
  await expectNothingHeld()
})

it('sweeps expired movies and what a killed server left, and nothing else', async () => {
  const doomed = await site.start()
  await upload(doomed.url, SHORT_MOVIE)
  await site.query(`UPDATE uploads SET expires_at = now() + interval '4 minutes'`)
  const kept = (await upload(server.url, SHORT_MOVIE)).body
  await uploadHalf(doomed)
  await doomed.stop('SIGKILL')
  await site.query(`UPDATE uploads SET expires_at = expires_at - interval '5 minutes'`)
  await writeFile(path.join(site.folder, 'holiday.mp4'), 'not ours')
  const running = await uploadHalf(server)

  const restarted = await site.start()
  await statusOf(`${restarted.url}/health`)
  await restarted.stop()
  expect(await site.held()).toEqual({ rows: 2, files: 3 })
  for (const { url } of [kept, (await running.finish()).body]) {
    expect(await statusOf(`${url}/scenonaut.mp4`)).toBe(200)
  }
})

it('shuts down cleanly: a running upload finishes, a stalled one is cleared away', async () => {
  const leaving = await site.start()
  const running = await uploadHalf(leaving)
  await uploadHalf(leaving)
  const exitCode = leaving.stop()
  await until(async () => (await statusOf(`${leaving.url}/health`).catch(() => 0)) !== 200)
  expect((await running.finish()).status).toBe(201)
  expect(await exitCode).toBe(0)
  expect(await site.held()).toEqual({ rows: 1, files: 1 })
})
