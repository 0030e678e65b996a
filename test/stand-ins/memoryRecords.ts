import { StorageFullError } from '@services/files'
import type { Records } from '@services/records'

export interface MemoryRecords extends Records {
  rows: Map<string, string>
  /** While it is full, every write is refused. Removing still works. */
  setFull(isFull: boolean): void
}

export function createMemoryRecords(rows = new Map<string, string>()): MemoryRecords {
  let full = false
  return {
    rows,
    setFull: (isFull) => void (full = isFull),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setItem(key, value) {
      if (full) throw new StorageFullError()
      rows.set(key, value)
    },
  }
}
