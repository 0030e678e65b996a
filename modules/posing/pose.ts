import type { Vec3 } from '@config/types/geometry'

/**
 * A figure's shape at one instant, in its own space: +Z is ahead and +X is its left. Places are in
 * metres at scale 1. Turns are in radians: `x` tips forward, `y` turns left and `z` leans right.
 */
export interface Pose {
  /** Moves and turns the whole figure, feet and all. */
  shift: Vec3
  tumble: Vec3
  /** Above 0 it is taller and thinner, and below 0 it is squashed. */
  stretch: number
  hipsShift: Vec3
  hips: Vec3
  chest: Vec3
  head: Vec3
  cape: Vec3
  hair: Vec3
  /** Each hand's place, measured from its shoulder. */
  leftHand: Vec3
  rightHand: Vec3
  /** Turns the open left hand: below 0, `x` rolls the palm up; `y` waves; `z` bends it back. */
  wrist: Vec3
  /** Each sole's place. */
  leftFoot: Vec3
  rightFoot: Vec3
  /** How far each toe points down. */
  leftToe: number
  rightToe: number
  /** Turns a blade or a barrel from pointing straight up. `z` tilts the plane that `x` swings in. */
  weapon: Vec3
  /** Turns a blade about its length, from showing its flat to leading with its edge. */
  edge: number
  /** From 0 to 1, how far the blade is steered through the clash point. */
  meet: number
  /** Above 0 it frowns, and below 0 it worries. */
  frown: number
  /** The eyes close above one half. */
  squint: number
  mouth: number
}

type Triple = readonly [number, number, number]

/** The parts of a pose that differ from another. */
export type PoseSketch = { [Part in keyof Pose]?: Pose[Part] extends number ? number : Triple }

const AT_EASE: Required<PoseSketch> = {
  shift: [0, 0, 0],
  tumble: [0, 0, 0],
  stretch: 0,
  hipsShift: [0, -0.015, 0],
  hips: [0, 0, 0],
  chest: [0, 0, 0],
  head: [0, 0, 0],
  cape: [0, 0, 0],
  hair: [0, 0, 0],
  leftHand: [0.19, -0.34, 0.07],
  rightHand: [-0.19, -0.34, 0.07],
  wrist: [0, 0, -0.15],
  leftFoot: [0.15, 0, 0],
  rightFoot: [-0.15, 0, 0],
  leftToe: 0,
  rightToe: 0,
  weapon: [0.3, 0, 0.36],
  edge: 0.6,
  meet: 0,
  frown: 0,
  squint: 0,
  mouth: 0,
}

export function createPose(sketch: PoseSketch = {}): Pose {
  const parts = Object.entries({ ...AT_EASE, ...sketch }).map(([part, value]) => [
    part,
    typeof value === 'number' ? value : { x: value[0], y: value[1], z: value[2] },
  ])
  return Object.fromEntries(parts) as Pose
}

/**
 * Moves a place or a turn by `share` of the way to the given one. Unlike `lerp`, a share of 1 leaves
 * no rounding of the old value behind, so a reused pose never remembers an earlier frame.
 */
export function pull(part: Vec3, x: number, y: number, z: number, share: number): void {
  const kept = 1 - share
  part.x = part.x * kept + x * share
  part.y = part.y * kept + y * share
  part.z = part.z * kept + z * share
}

function blendPart(part: Vec3, goal: Vec3, share: number): void {
  pull(part, goal.x, goal.y, goal.z, share)
}

/** Moves `pose` towards `goal`. The legs have a share of their own, so that they can walk on. */
export function blendPose(pose: Pose, goal: Pose, share: number, legShare = share): void {
  blendPart(pose.tumble, goal.tumble, share)
  blendPart(pose.chest, goal.chest, share)
  blendPart(pose.head, goal.head, share)
  blendPart(pose.cape, goal.cape, share)
  blendPart(pose.hair, goal.hair, share)
  blendPart(pose.leftHand, goal.leftHand, share)
  blendPart(pose.rightHand, goal.rightHand, share)
  blendPart(pose.wrist, goal.wrist, share)
  blendPart(pose.weapon, goal.weapon, share)
  pose.edge = pose.edge * (1 - share) + goal.edge * share
  pose.meet = pose.meet * (1 - share) + goal.meet * share
  pose.frown = pose.frown * (1 - share) + goal.frown * share
  pose.squint = pose.squint * (1 - share) + goal.squint * share
  pose.mouth = pose.mouth * (1 - share) + goal.mouth * share
  if (legShare === 0) return

  blendPart(pose.shift, goal.shift, legShare)
  blendPart(pose.hipsShift, goal.hipsShift, legShare)
  blendPart(pose.hips, goal.hips, legShare)
  blendPart(pose.leftFoot, goal.leftFoot, legShare)
  blendPart(pose.rightFoot, goal.rightFoot, legShare)
  pose.stretch = pose.stretch * (1 - legShare) + goal.stretch * legShare
  pose.leftToe = pose.leftToe * (1 - legShare) + goal.leftToe * legShare
  pose.rightToe = pose.rightToe * (1 - legShare) + goal.rightToe * legShare
}
