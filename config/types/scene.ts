import type { Envelope } from './content'
import type { Vec3 } from './geometry'

/** A starting mark: performing never moves it. */
export interface Placement extends Vec3 {
  id: string
  modelId: string
  /** Radians about Y. At 0 it faces +Z, and at π/2 it faces +X. */
  rotY: number
  scale: number
  /** For a weapon, the character placement that holds it. */
  holderId: string | null
  /** Unseen until the performance brings it in. */
  startsOffstage: boolean
}

export const VOICE_FILTERS = ['none', 'villain', 'pilot', 'trooper'] as const
export type VoiceFilter = (typeof VOICE_FILTERS)[number]

export interface VoiceClip {
  id: string
  /** Whom it was recorded for. Null once that placement is deleted: anyone can speak any clip. */
  placementId: string | null
  /** The raw recording, which never changes. */
  filePath: string
  filter: VoiceFilter
  durationMs: number
  envelope: Envelope
  caption: string
  createdAt: string
}

export interface DialogueCue {
  id: string
  placementId: string
  source: 'film' | 'voice'
  filmLineId: string | null
  voiceClipId: string | null
  /** Its index in the scene's cues. */
  order: number
  /** When cues play by themselves, it waits for this moment. Story starters time their lines so. */
  notBeforeMs: number
}

export const CAMERA_SLOTS = [1, 2, 3] as const
export type CameraSlot = (typeof CAMERA_SLOTS)[number]

/** How a camera frames whom it follows. Over the shoulder, it also travels with them. */
export const SHOTS = ['wide', 'close', 'shoulder'] as const
export type Shot = (typeof SHOTS)[number]

export interface Camera extends Vec3 {
  slot: CameraSlot
  enabled: boolean
  targetPlacementId: string | null
  shot: Shot
}

export interface Crawl {
  enabled: boolean
  episode: string
  heading: string
  body: string
}

export interface Credit {
  role: string
  name: string
}

/** Dates are ISO 8601. File paths are relative to the document folder. */
export interface Scene {
  id: string
  title: string
  worldId: string
  trackId: string | null
  crawl: Crawl
  credits: Credit[]
  creditsEnabled: boolean
  captionsEnabled: boolean
  placements: Placement[]
  clips: VoiceClip[]
  cues: DialogueCue[]
  /** Whether cues play by themselves, or wait for Next line. */
  cueMode: 'auto' | 'manual'
  /** Always three, in slot order. */
  cameras: Camera[]
  activeCamera: CameraSlot
  /** The kept moves. Each pass is a new file, so Undo only has to restore this path. */
  performancePath: string | null
  thumbnailPath: string | null
  createdAt: string
  updatedAt: string
}
