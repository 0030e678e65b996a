import { GESTURE_MS, SWING_CONTACT_MS, WALK_SPEED } from '@config/motion'
import type { FigureFrame, GestureFrame } from '@config/types/frame'
import { smoothstep, TAU } from '@modules/math/scalar'
import { type Clip, playClip } from './clip'
import { BLADE_SWINGS, PARRIES } from './clips/blade'
import { SHOTS } from './clips/firing'
import { FLINCH } from './clips/mishaps'
import { UNARMED_SWINGS } from './clips/unarmed'
import type { Grip } from './grip'
import type { Pose } from './pose'

/** The last of the swings turns a full circle on its way in. */
const SPINNING_SWING = 2

/** A shooter shrugs off this much of a flinch, or a gunfight would be all thrashing. */
const STEADY_AIM = 0.7

function clipFor({ kind, variant }: GestureFrame, grip: Grip, hasFists: boolean): Clip {
  if (kind === 'fire') return SHOTS[grip]
  if (kind === 'flinch') return FLINCH
  const swings = grip !== 'blade' && hasFists ? UNARMED_SWINGS : BLADE_SWINGS
  return (kind === 'parry' ? PARRIES : swings)[variant % swings.length]
}

/** Plays a figure's gestures over `pose`, as they stood `earlierMs` ago. */
export function addGestures(
  pose: Pose,
  figure: FigureFrame,
  grip: Grip,
  hasFists: boolean,
  earlierMs: number
): void {
  const { gestures } = figure
  if (gestures.length === 0) return
  const standing = smoothstep(WALK_SPEED, 0, figure.speed / figure.scale) * (1 - figure.flight)
  let aiming = 0
  for (let index = 0; index < gestures.length; index++) {
    const gesture = gestures[index]
    const ageMs = gesture.ageMs - earlierMs
    if (ageMs <= 0) continue
    const clip = clipFor(gesture, grip, hasFists)
    let share = smoothstep(GESTURE_MS[gesture.kind], clip[clip.length - 1].at, ageMs)
    if (gesture.kind === 'fire') aiming = smoothstep(GESTURE_MS.fire, GESTURE_MS.fire - 120, ageMs)
    if (gesture.kind === 'flinch') share *= 1 - STEADY_AIM * aiming
    playClip(pose, clip, ageMs, share, share * standing)
  }
}

/** The turn of a spinning swing. Add it after all blending, which would unwind a whole turn. */
export function spinOf({ gestures }: FigureFrame, earlierMs: number): number {
  let spin = 0
  for (let index = 0; index < gestures.length; index++) {
    const { kind, variant, ageMs } = gestures[index]
    if (kind !== 'swing' || variant % BLADE_SWINGS.length !== SPINNING_SWING) continue
    spin += TAU * smoothstep(30, SWING_CONTACT_MS, ageMs - earlierMs)
  }
  return spin
}
