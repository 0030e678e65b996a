import type { Weapon } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { clamp, smoothstep, TAU } from '@modules/math/scalar'
import { type Clip, defineClip, playClip } from './clip'
import { addGestures, spinOf } from './gestures'
import { blendPose, createPose, type Pose, type PoseSketch } from './pose'
import { wave } from './rhythm'

const LEVEL = Math.PI / 2

const HOVERS: Readonly<Record<Weapon['style'], PoseSketch>> = {
  blade: { rightHand: [0.21, -0.32, 0.05], weapon: [0, 0, 0], edge: 0 },
  gun: { shift: [0, 0.2, -0.2], rightHand: [0.21, -0.22, 0.08], weapon: [LEVEL - 0.15, 0, 0] },
}

function clatter(hover: PoseSketch): Clip {
  return defineClip(
    [
      0.25,
      'smooth',
      { ...hover, shift: [0, 0.35, 0], rightHand: [0.21, -0.32, 0.05], weapon: [-0.4, 0, 0.4] },
    ],
    [0.6, 'strike', { shift: [0, -0.46, -0.2], weapon: [LEVEL, 0.7, LEVEL], edge: LEVEL }],
    [0.78, 'jolt', { shift: [0, -0.26, -0.25], weapon: [LEVEL - 0.3, 0.9, 0.9] }],
    [1, 'strike', { shift: [0, -0.46, -0.25], weapon: [LEVEL, 1, LEVEL] }]
  )
}

const STANCES = { blade: createPose(HOVERS.blade), gun: createPose(HOVERS.gun) }
const FALLS = { blade: clatter(HOVERS.blade), gun: clatter(HOVERS.gun) }

/** A weapon that nobody holds is posed as if by an unseen hand, so it fights as a character does. */
export function poseLooseWeapon(
  pose: Pose,
  figure: FigureFrame,
  style: Weapon['style'],
  timeMs: number,
  earlierMs = 0
): void {
  const { seed, wake, flight } = figure
  blendPose(pose, STANCES[style], 1)
  const hop = Math.abs(Math.sin(figure.stride * TAU)) * smoothstep(0, 1, wake.z) * (1 - flight)
  pose.shift.y += wave(timeMs, 2000, seed) * 0.06 + hop * 0.12
  pose.weapon.x += clamp(wake.z * 0.18, -0.3, 0.6) + wave(timeMs, 900, seed) * 0.2 * flight
  pose.weapon.y += wave(timeMs, 4300, seed) * 0.35
  pose.weapon.z += wave(timeMs, 2900, seed) * 0.08 + wave(timeMs, 900, seed + LEVEL) * 0.2 * flight
  addGestures(pose, figure, style, false, earlierMs)
  if (figure.fallen > 0) playClip(pose, FALLS[style], figure.fallen, 1, 1)
  pose.tumble.y += spinOf(figure, earlierMs)
}
