import { z } from 'zod'
import type { PackState } from '@config/types/content'
import { LOCALES } from '@config/types/locale'
import { HINTS, type Settings } from '@config/types/settings'
import { dateSchema } from './sceneSchema'

/** The records that belong to the device and to no scene. Each is one slice of the store. */
export interface DeviceRecords {
  settings: Settings
  /** By pack id. */
  packs: Record<string, PackState>
  /** The secrets of uploads that the server has yet to delete. */
  uploadDeletes: string[]
  /** Scenes that were set aside, whose notice has been read. */
  setAsideSeen: string[]
}

export type DeviceRecordName = keyof DeviceRecords

export const DEVICE_SCHEMAS: { [Name in DeviceRecordName]: z.ZodType<DeviceRecords[Name]> } = {
  settings: z.object({
    locale: z.enum(LOCALES),
    musicVol: z.number().min(0).max(1),
    sfxVol: z.number().min(0).max(1),
    haptics: z.boolean(),
    gateLockUntil: dateSchema.nullable(),
    gateWrongAnswers: z.int().nonnegative(),
    hintsSeen: z.array(z.enum(HINTS)),
  }),
  packs: z.record(z.string(), z.enum(['locked', 'purchasing', 'owned'])),
  uploadDeletes: z.array(z.string()),
  setAsideSeen: z.array(z.string()),
}

export const DEVICE_RECORD_NAMES = Object.keys(DEVICE_SCHEMAS) as DeviceRecordName[]
