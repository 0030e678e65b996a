import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import path from 'node:path'
import { freePort, runScript } from '@server/__fixtures__/processes'
import { statusOf } from '@server/__fixtures__/requests'
import { createSite } from '@server/__fixtures__/site'
import { siblingDatabase } from '../database'

// Its "Expo" is a grandchild that holds the output open, so the run ends only if that is stopped.
const NPM = `#!/bin/sh
[ "$1" = start ] && sleep 100 &
echo "npm $* [$EXPO_PUBLIC_LINK_SERVER]"
wait
`
let site, dev

async function runDev(DATABASE_URL) {
  const PORT = `${await freePort()}`
  const PATH = site.folder + path.delimiter + process.env.PATH
  dev = runScript('dev/run.ts', { DATABASE_URL, PORT, PATH, MOVIES_DIR: site.folder })
  await dev.waitForOutput('npm start -w dev')
  await dev.waitForOutput('Open Scenonaut at http://localhost:8081')
  return `http://127.0.0.1:${PORT}`
}

beforeAll(async () => {
  site = await createSite()
  await writeFile(path.join(site.folder, 'npm'), NPM, { mode: 0o755 })
})
afterEach(() => dev?.stop())
afterAll(() => site?.close())

it('builds the renderer, hands the app the link server, and stops both', async () => {
  const links = await runDev(site.databaseUrl)
  expect(dev.output()).toContain('npm run build:renderer')
  expect(dev.output()).toContain(`npm start -w dev [${links}]`)
  expect(await statusOf(`${links}/health`)).toBe(200)
  expect(await dev.stop()).toBe(0)
})

it('runs the app without links, and says so in one line, when there is no database', async () => {
  const dead = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
  await once(dead, 'listening')
  await runDev(`postgres://nobody@127.0.0.1:${dead.address().port}/none`)
  dead.close()
  expect(dev.output()).toMatch(/^Running without Create link\. PostgreSQL .* set DATABASE_URL\.$/m)
  expect(dev.output()).toContain('npm start -w dev []')
})

it.each([
  ['postgres://me@host:5433/app?sslmode=require', 'postgres://me@host:5433/other?sslmode=require'],
  ['postgresql://host', 'postgresql://host/other'],
  ['postgres://me@/app?host=/run/postgresql', 'postgres://me@/other?host=/run/postgresql'],
])('finds another database beside %s', (url, expected) => {
  expect(siblingDatabase(url, 'other')).toBe(expected)
})
