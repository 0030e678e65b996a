import {
  DEVICE_RECORD_NAMES,
  DEVICE_SCHEMAS,
  type DeviceRecordName,
} from '@modules/storage/deviceSchemas'
import { seal, unseal } from '@modules/storage/envelope'
import { type SceneRecord, sceneRecordSchema } from '@modules/storage/sceneSchema'
import type { Records } from '@services/records'
import type { StoredData } from '../lifecycle'
import type { Backups } from './backups'
import { addStoredScene } from './storedScenes'

const NAMESPACE = 'scenonaut/'
const SCENE = 'scene/'
const SPARE = '/spare'
/** When a record shrinks below this, iOS deletes the old one before it stores the new. */
const SHORTEST_RECORD = 1025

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

export function createArchive(records: Records, backups: Backups): Archive {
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
        addStoredScene(stored, sceneId, unseal(text ?? '', sceneRecordSchema))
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

    async write(name, data) {
      const key = spareKeys.get(name) ?? NAMESPACE + name
      const isScene = name.startsWith(SCENE)
      if (data === undefined) {
        // Either one alone keeps the scene, so they go together and before any of its files.
        await Promise.all([
          records.multiRemove([key]),
          isScene && backups.remove(name.slice(SCENE.length)),
        ])
        return
      }
      await records.setItem(key, seal(data).padEnd(SHORTEST_RECORD))
      // A page that is closing still writes its next record, but would never see a file finish.
      if (isScene) void backups.save(data as SceneRecord)
    },

    async removeAllScenes() {
      await backups.removeAll()
      const keys = await keysUnder(NAMESPACE + SCENE)
      if (keys.length > 0) await records.multiRemove(keys)
    },
  }
}
