import { runScript } from '../__fixtures__/processes'
import { readSettings } from '../settings'

const REQUIRED = {
  DATABASE_URL: 'postgres://database.example/links',
  PORT: ' 8080 ',
  PUBLIC_URL: 'https://links.example/',
  MOVIES_DIR: 'movies',
}

it('names every missing setting, and exits', async () => {
  const blank = Object.fromEntries(Object.keys(REQUIRED).map((name) => [name, '']))
  const script = runScript('server/main.ts', blank)
  expect(await script.exitCode).toBe(1)
  for (const name in REQUIRED) expect(script.output()).toContain(`${name} is missing`)
})

it('reads settings as people type them', () => {
  const typed = { INIT_CWD: '/srv', QUOTA_MB: '', TRUSTED_PROXIES: '10.0.0.0/8, ::1,' }
  expect(readSettings({ ...REQUIRED, ...typed })).toMatchObject({
    port: 8080,
    publicUrl: 'https://links.example',
    moviesDir: '/srv/movies',
    quotaBytes: 10e9,
    trustedProxies: ['10.0.0.0/8', '::1'],
  })
})

it.each([
  ['DATABASE_URL', 'links'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'links.example'],
  ['QUOTA_MB', '10GB'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when it is %s', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} is not valid`)
})
