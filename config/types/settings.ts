import type { Locale } from './locale'

/** Things that are shown once. */
export const HINTS = ['drag', 'act', 'record', 'muted'] as const
export type Hint = (typeof HINTS)[number]

export interface Settings {
  locale: Locale
  musicVol: number
  sfxVol: number
  haptics: boolean
  gateLockUntil: string | null
  gateWrongAnswers: number
  hintsSeen: Hint[]
}
