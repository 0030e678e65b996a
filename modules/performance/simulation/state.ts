import type { Action } from '@config/types/content'
import type { EffectKind, GestureKind, Moment, MomentKind } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import type { CameraRig } from '@modules/cameras/rig'
import type { CastMember } from '../cast'

export const TICK_MS = 25
export const TICK_SECONDS = TICK_MS / 1000

export interface Gesture {
  kind: GestureKind
  startMs: number
  variant: number
}

/**
 * One figure at one tick. A step copies it shallowly and then changes the copy, so its arrays and
 * points are replaced, never changed in place.
 */
export interface Figure extends Vec3 {
  index: number
  member: CastMember
  /** Never wrapped, so that two ticks can be blended. */
  rotY: number
  speed: number
  turnRate: number
  climbRate: number
  stride: number
  wakeX: number
  wakeZ: number
  /** The points it is heading for, next first. */
  route: readonly Vec3[]
  topSpeed: number
  /** Where a ship last hovered. It comes back here after a fly-by, a fall or an exit. */
  berth: Vec3
  /** The heading to take once it stands still. */
  facing: number | null
  /** The ground that a swing has yet to close, in metres. */
  lunge: number
  airborne: boolean
  flight: number
  down: boolean
  fallen: number
  onstage: boolean
  presence: number
  gestures: readonly Gesture[]
  swings: number
  /** An action that waits for the figure to get up, or to finish a blow. */
  waiting: Action | null
  talk: number
  lookYaw: number
}

export interface Effect {
  kind: EffectKind
  startMs: number
  durationMs: number
  from: Vec3
  to: Vec3
  /** The figure that a bolt homes in on, in place of `to`. */
  targetIndex: number | null
  color: string
  size: number
}

/** A later part of an attack that has begun. */
export interface Beat {
  at: number
  kind: 'contact' | 'release' | 'guard' | 'strike'
  attackerIndex: number
  targetIndex: number | null
  /** Where a bolt with no target lands. */
  point?: Vec3
}

export interface StageState {
  /** When the step that made this state began. */
  nowMs: number
  figures: Figure[]
  effects: Effect[]
  beats: Beat[]
  rigs: CameraRig[]
  /** What was heard in that step. */
  moments: Moment[]
}

const CHEST_HEIGHT = 0.95

export function centreOf(figure: Figure): Vec3 {
  const { kind, scale } = figure.member
  return { x: figure.x, y: figure.y + (kind === 'ship' ? 0 : CHEST_HEIGHT * scale), z: figure.z }
}

export function sound(state: StageState, kind: MomentKind, figure: Figure): void {
  state.moments.push({
    at: state.nowMs,
    kind,
    figureId: figure.member.mark.id,
    ...centreOf(figure),
  })
}

const BURST_MS = { muzzle: 160, clash: 420, impact: 380, dust: 600, explosion: 1100 }

export function burst(
  state: StageState,
  kind: keyof typeof BURST_MS,
  cause: Figure,
  from: Vec3,
  to = from
): void {
  const { glow, mark } = cause.member
  state.effects.push({
    kind,
    startMs: state.nowMs,
    durationMs: BURST_MS[kind],
    from,
    to,
    targetIndex: null,
    color: glow,
    size: mark.scale,
  })
}

export function raiseDust(state: StageState, figure: Figure): void {
  burst(state, 'dust', figure, { x: figure.x, y: 0, z: figure.z })
}
