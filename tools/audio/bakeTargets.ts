import { writeFileSync } from 'node:fs'
import path from 'node:path'
import type { Catalog } from '@config/catalog/defineCatalog'

export function projectFile(...parts: string[]): string {
  return path.join(__dirname, '../..', ...parts)
}

/** The entries named on the command line, or all of them. */
export function chosenEntries<Entry>(catalog: Catalog<Entry>): readonly Entry[] {
  const ids = process.argv.slice(2)
  return ids.length > 0 ? ids.map(catalog.get) : catalog.all
}

export function saveMeasurements(fileName: string, measurements: object): void {
  writeFileSync(projectFile('config/baked', fileName), `${JSON.stringify(measurements, null, 2)}\n`)
}
