import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

export function runProgram(
  program: string,
  args: (string | number)[],
  input?: string | Float32Array
): { stdout: Buffer; stderr: string } {
  const result = spawnSync(program, args.map(String), { input, maxBuffer: 2 ** 30 })
  if (result.status !== 0) {
    const cause = result.stderr?.toString() || result.error?.message
    throw new Error(`${program} failed (docs/audio-content.md lists what baking needs): ${cause}`)
  }
  return { stdout: result.stdout, stderr: result.stderr.toString() }
}

export function inScratchFolder<Result>(work: (folder: string) => Result): Result {
  const folder = mkdtempSync(path.join(tmpdir(), 'scenonaut-audio-'))
  try {
    return work(folder)
  } finally {
    rmSync(folder, { recursive: true })
  }
}
