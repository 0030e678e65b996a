import type { Vec3 } from './geometry'
import type { VoicedLocale } from './locale'

/** A path below assets/, such as `characters/tavi.glb`. The asset registry resolves it. */
export type AssetPath = string

export const ACTIONS = ['walk', 'fire', 'swing', 'fly', 'fall'] as const
export type Action = (typeof ACTIONS)[number]

export type PackState = 'locked' | 'purchasing' | 'owned'

/** A pack's `state` changes in use, so it lives in the store and not here. */
export interface Pack {
  id: string
  nameKey: string
  isFree: boolean
  isNew: boolean
  productId: string | null
  picturePath: AssetPath
  worldIds: readonly string[]
  modelIds: readonly string[]
  trackIds: readonly string[]
}

export interface World {
  id: string
  packId: string
  nameKey: string
  assetPath: AssetPath
  lightAssetPath: AssetPath
  picturePath: AssetPath
  /** Where cameras 1, 2 and 3 stand in a new scene. */
  cameraDefaults: readonly [Vec3, Vec3, Vec3]
}

interface ModelBase {
  id: string
  packId: string
  nameKey: string
  assetPath: AssetPath
  /** The same model with fewer triangles, for slow devices. */
  lightAssetPath: AssetPath
  picturePath: AssetPath
  actions: readonly Action[]
  filmLineIds: readonly string[]
  /** The colour of its bolts, trails and beams, as sRGB hex. */
  glow: string
}

export type CharacterRole = 'hero' | 'pilot' | 'villain' | 'trooper' | 'alien' | 'robot'

export interface Character extends ModelBase {
  kind: 'character'
  role: CharacterRole
  /** Root scale: every character is modelled on one skeleton, 1.75 m tall. */
  stature: number
}

export interface Weapon extends ModelBase {
  kind: 'weapon'
  style: 'blade' | 'gun'
}

export interface Ship extends ModelBase {
  kind: 'ship'
}

export type Model = Character | Weapon | Ship
export type ModelKind = Model['kind']

/** Loudness for the mouth: one digit, 0 to 9, for each `ENVELOPE_STEP_MS` of sound. */
export type Envelope = string

export interface LineAudio {
  audioPath: AssetPath
  durationMs: number
  envelope: Envelope
}

export interface FilmLine {
  id: string
  modelId: string
  textKey: string
  audio: Readonly<Record<VoicedLocale, LineAudio>>
}

export type Mood =
  'march' | 'menace' | 'chase' | 'sorrow' | 'duel' | 'mischief' | 'mystery' | 'wonder' | 'victory'

export interface Track {
  id: string
  packId: string
  titleKey: string
  mood: Mood
  audioPath: AssetPath
  durationMs: number
}
