import type { Vec3 } from './geometry'
import type { CameraSlot } from './scene'

export type GestureKind = 'swing' | 'fire' | 'parry' | 'flinch'

/** Something the upper body does, whatever the legs are doing. It lasts `GESTURE_MS[kind]`. */
export interface GestureFrame {
  kind: GestureKind
  ageMs: number
  /** Counts the figure's swings; a parry carries the number of the swing that it meets. */
  variant: number
}

/** A character, a ship or a loose weapon. `x`, `y` and `z` are its feet, or a ship's centre. */
export interface FigureFrame extends Vec3 {
  id: string
  modelId: string
  /** The model in a character's hand. */
  weaponModelId: string | null
  /** The placement's scale times a character's stature, or times `SHIP_SCALE`. */
  scale: number
  rotY: number
  /** Smoothed, in metres and radians a second. */
  speed: number
  turnRate: number
  climbRate: number
  /** Walk cycles so far, two steps each. One cycle covers `strideLength(speed / scale) * scale`. */
  stride: number
  /** The velocity of a moment ago in the figure's own space (+Z ahead), for capes and hair. */
  wake: Vec3
  /** From 0 on the ground to 1 in flight. */
  flight: number
  /** From 0 upright to 1 lying down or crash-landed. It runs linearly, back to 0 while `rising`. */
  fallen: number
  rising: boolean
  /** From 0 offstage to 1 wholly there. In between, the figure is beaming. */
  presence: number
  /** Oldest first. A newer gesture blends in over those that it interrupts. */
  gestures: readonly GestureFrame[]
  /** The loudness of its voice, from 0 to 1. */
  mouth: number
  /** Eases to 1 while it speaks a line. */
  talk: number
  /** The head's turn from `rotY` towards whoever speaks, in radians. */
  lookYaw: number
  /** Differs between figures, so that they don't blink and breathe together. */
  seed: number
}

export type EffectKind = 'bolt' | 'muzzle' | 'clash' | 'impact' | 'dust' | 'explosion'

export interface EffectFrame extends Vec3 {
  kind: EffectKind
  /** From 0 as it appears to 1 as it ends. */
  progress: number
  /** Where a bolt or a muzzle points, as a unit vector. */
  direction: Vec3
  color: string
  size: number
  seed: number
}

export interface CameraFrame {
  position: Vec3
  target: Vec3
  /** Vertical, in degrees. */
  fov: number
}

/** Everything on the stage at one instant of the action. */
export interface Frame {
  timeMs: number
  worldId: string
  figures: readonly FigureFrame[]
  effects: readonly EffectFrame[]
  cameraSlot: CameraSlot
  camera: CameraFrame
  /** The line being spoken. */
  speech: { cueId: string; placementId: string } | null
}

export type MomentKind =
  | 'step'
  | 'swing'
  | 'punch'
  | 'clash'
  | 'shot'
  | 'ship-shot'
  | 'hit'
  | 'deflect'
  | 'take-off'
  | 'land'
  | 'engine'
  | 'fly-by'
  | 'fall'
  | 'thud'
  | 'ship-fall'
  | 'explosion'
  | 'beam-in'
  | 'beam-out'

/** Something audible that a figure does or suffers. */
export interface Moment extends Vec3 {
  at: number
  kind: MomentKind
  figureId: string
}

export interface SpokenLine {
  cueId: string
  placementId: string
  startMs: number
  /** Where it ends, or where the next line cuts it off. */
  endMs: number
}
