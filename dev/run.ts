import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { parseArgs } from 'node:util'
import { lanNetwork } from 'lan-network'
import treeKill from 'tree-kill'
import { stopSignal } from '@server/runUntilSignal'
import { startLinkServer } from './startLinkServer'

const IN_TERMINAL = { shell: true, stdio: 'inherit' } as const
/** Expo reads the same variable. */
const APP_PORT = process.env.RCT_METRO_PORT ?? '8081'

async function run(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
  const build = spawnSync('npm run build:renderer --if-present', IN_TERMINAL)
  if (build.status !== 0) process.exit(build.status ?? 1)

  const host = lan ? (await lanNetwork()).address : undefined
  const links = await startLinkServer(host).catch((error: Error) => {
    console.error(`Running without Create link. ${error.message}`)
    return undefined
  })

  const expo = spawn(lan ? 'npm run start:lan -w dev' : 'npm start -w dev', {
    ...IN_TERMINAL,
    env: { ...process.env, EXPO_PUBLIC_LINK_SERVER: links?.address ?? '' },
  })
  // Expo runs below npm and two shells, which don't all pass a signal on.
  void stopSignal().then(() => expo.pid && treeKill(expo.pid))

  if (links) console.info(`The link server is at ${links.address}`)
  console.info(`Open Scenonaut at http://localhost:${APP_PORT}`)
  if (host) console.info(`On a phone on this network, open exp://${host}:${APP_PORT}`)

  await once(expo, 'exit')
  await links?.stop()
  process.exitCode = expo.exitCode ?? 0
}

void run()
