import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'
import path from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'

const ROOT = path.join(__dirname, '../..')

export interface Script {
  child: ChildProcess
  output(): string
  exitCode: Promise<number | null>
  waitForOutput(text: string): Promise<void>
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

export async function until(isMet: () => unknown): Promise<void> {
  const deadline = Date.now() + 50_000
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${isMet}`)
    await pause(20)
  }
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** Runs one of the project's TypeScript files as `npm start -w server` runs the server. */
export function runScript(file: string, variables: Record<string, string>): Script {
  const options: SpawnOptions = { cwd: ROOT, env: { ...process.env, ...variables } }
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', file], options)
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text))
  const exitCode = once(child, 'close').then(([code]) => code)

  return {
    child,
    exitCode,
    output: () => output,
    async waitForOutput(text) {
      await until(() => output.includes(text) || child.exitCode !== null)
      if (!output.includes(text)) throw new Error(`${file} ended early:\n${output}`)
    },
    stop(signal) {
      child.kill(signal)
      return exitCode
    },
  }
}
