import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { LicenceNotice } from '@config/creditedWorks'

const ROOT = path.join(__dirname, '..')
/** Dependencies of shipped packages that only build, and never reach a device. */
const BUILD_TOOLS =
  /babel(?!\/runtime)|metro(?!-runtime)|jest|^@types\/|cli|codegen|gradle|config|fingerprint|^hermes|^yargs$|^ws$|devtools|image-utils|plist|^@expo\/env$/

interface Manifest {
  license?: string
  dependencies?: Record<string, string>
}

const notices = new Map<string, LicenceNotice>()

function manifestIn(folder: string): Manifest {
  return JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'))
}

function collect({ dependencies = {} }: Manifest): void {
  for (const name of Object.keys(dependencies)) {
    const folder = path.join(ROOT, 'node_modules', name)
    if (notices.has(name) || BUILD_TOOLS.test(name) || !existsSync(folder)) continue
    const manifest = manifestIn(folder)
    const licence = manifest.license ?? ''
    const texts = readdirSync(folder)
      .filter((file) => /^(licen[cs]e(?!s)|copying|notice)/i.test(file))
      .map((file) =>
        readFileSync(path.join(folder, file), 'utf8')
          .trim()
          .replace(/(\S) *\r?\n *(?=\S)/g, '$1 ')
      )
    notices.set(name, { name, licence, text: texts.join('\n\n') || licence })
    collect(manifest)
  }
}

collect(manifestIn(ROOT))
const sorted = [...notices.values()].sort((one, other) => one.name.localeCompare(other.name))
writeFileSync(path.join(ROOT, 'assets/licences.json'), JSON.stringify(sorted))
