import {
  DEVICE_RECORD_NAMES,
  DEVICE_SCHEMAS,
  type DeviceRecordName,
} from '@modules/storage/deviceSchemas'
import { seal, unseal } from '@modules/storage/envelope'
import { sceneRecordSchema } from '@modules/storage/sceneSchema'
import type { Records } from '@services/records'
import type { StoredData } from '../lifecycle'

const NAMESPACE = 'scenonaut/'
const SCENE = 'scene/'
const SPARE = '/spare'

export type RecordName = DeviceRecordName | `${typeof SCENE}${string}`

export const sceneRecordName = (sceneId: string): RecordName => `${SCENE}${sceneId}`

/** The stored records. One that can't be read is never written over. */
export interface Archive {
  load(): Promise<StoredData>
  /** Removes the record if `data` is undefined. */
  write(name: RecordName, data: unknown): Promise<void>
  /** Also those that were set aside. */
  removeAllScenes(): Promise<void>
}

export function createArchive(records: Records): Archive {
  const spareKeys = new Map<RecordName, string>()

  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await records.getAllKeys()).filter((key) => key.startsWith(prefix))

  /** On Android one bad row fails the whole read, so the rows are then read one by one. */
  async function readRows(keys: string[]): Promise<Map<string, string | null>> {
    try {
      return new Map(await records.multiGet(keys))
    } catch {
      const rows = new Map<string, string | null>()
      for (const key of keys) {
        const [row] = await records.multiGet([key]).catch(() => [])
        rows.set(key, row?.[1] ?? null)
      }
      return rows
    }
  }

  return {
    async load() {
      const rows = await readRows(await keysUnder(NAMESPACE))
      const stored: StoredData = { scenes: {}, setAside: {}, device: {} }

      for (const [key, text] of rows) {
        if (!key.startsWith(NAMESPACE + SCENE)) continue
        const sceneId = key.slice((NAMESPACE + SCENE).length)
        const { data, problem } = unseal(text ?? '', sceneRecordSchema)
        // Immer doesn't look inside what is frozen, which spares a walk through every scene.
        if (data?.scene.id === sceneId) stored.scenes[sceneId] = Object.freeze(data)
        else stored.setAside[sceneId] = problem ?? 'damaged'
      }

      DEVICE_RECORD_NAMES.forEach(<Name extends DeviceRecordName>(name: Name) => {
        for (let key = NAMESPACE + name; rows.has(key); key += SPARE) {
          stored.device[name] = unseal(rows.get(key) ?? '', DEVICE_SCHEMAS[name]).data
          if (stored.device[name]) return
          spareKeys.set(name, key + SPARE)
        }
      })
      return stored
    },

    write(name, data) {
      const key = spareKeys.get(name) ?? NAMESPACE + name
      return data === undefined ? records.multiRemove([key]) : records.setItem(key, seal(data))
    },

    async removeAllScenes() {
      const keys = await keysUnder(NAMESPACE + SCENE)
      if (keys.length > 0) await records.multiRemove(keys)
    },
  }
}
