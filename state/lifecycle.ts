import { createAction } from '@reduxjs/toolkit'
import type { Locale } from '@config/types/locale'
import type { DeviceRecords } from '@modules/storage/deviceSchemas'
import type { Unreadable } from '@modules/storage/envelope'
import type { SceneRecord } from '@modules/storage/sceneSchema'

export interface StoredScenes {
  scenes: Record<string, SceneRecord>
  /** Why each scene that can't be opened was left alone, by scene id. */
  setAside: Record<string, Unreadable>
}

export interface StoredData extends StoredScenes {
  device: Partial<DeviceRecords>
}

export const dataLoaded = createAction<StoredData & { deviceLocale: Locale }>('data/loaded')
/** Scenes whose records were lost, as their backups have them. */
export const scenesRestored = createAction<StoredScenes>('data/scenesRestored')
export const dataErased = createAction<{ deviceLocale: Locale }>('data/erased')
