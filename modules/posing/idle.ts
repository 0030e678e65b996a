import type { CharacterRole } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { noise } from '@modules/math/noise'
import { smoothstep } from '@modules/math/scalar'
import type { Grip } from './grip'
import { blendPose, createPose, type Pose, pull } from './pose'
import { fidget, wave } from './rhythm'

interface Manner {
  stance: Pose
  breathMs: number
  /** How far the knees give with each breath, in metres. */
  bounce: number
  /** How long the head takes over a glance. */
  glanceMs: number
}

const HAND_ON_HIP = [0.11, -0.25, 0.08] as const

const MANNERS: Readonly<Record<CharacterRole, Manner>> = {
  hero: {
    stance: createPose({
      leftFoot: [0.17, 0, 0.03],
      rightFoot: [-0.17, 0, -0.02],
      leftHand: [0.2, -0.3, 0.1],
    }),
    breathMs: 1900,
    bounce: 0.014,
    glanceMs: 420,
  },
  pilot: {
    stance: createPose({
      hips: [0, 0, -0.05],
      chest: [-0.04, 0, 0.07],
      head: [0.02, 0, 0.04],
      leftHand: HAND_ON_HIP,
      rightFoot: [-0.2, 0, 0.05],
    }),
    breathMs: 1700,
    bounce: 0.014,
    glanceMs: 380,
  },
  villain: {
    stance: createPose({
      chest: [-0.09, 0, 0],
      head: [0.07, 0, 0],
      cape: [0.14, 0, 0],
      leftHand: HAND_ON_HIP,
      frown: 0.06,
    }),
    breathMs: 2800,
    bounce: 0.009,
    glanceMs: 800,
  },
  trooper: {
    stance: createPose({
      chest: [-0.04, 0, 0],
      head: [0.03, 0, 0],
      leftFoot: [0.14, 0, 0],
      rightFoot: [-0.14, 0, 0],
    }),
    breathMs: 2100,
    bounce: 0.01,
    glanceMs: 320,
  },
  alien: {
    stance: createPose({
      head: [0, 0, -0.07],
      leftHand: [0.28, -0.24, 0.12],
      rightHand: [-0.28, -0.24, 0.12],
      frown: -0.06,
    }),
    breathMs: 1400,
    bounce: 0.022,
    glanceMs: 480,
  },
  robot: {
    stance: createPose({ leftHand: [0.2, -0.2, 0.2], rightHand: [-0.2, -0.2, 0.2] }),
    breathMs: 1100,
    bounce: 0.008,
    glanceMs: 170,
  },
}

const BLINK_EVERY_MS = 3400
const BLINK_MS = 120

export function isBlinking(timeMs: number, seed: number): boolean {
  const beat = Math.floor(timeMs / BLINK_EVERY_MS)
  // Never at the very start, which is what stills and thumbnails show.
  const sinceMs = timeMs - (beat + 0.15 + 0.75 * noise(seed, beat)) * BLINK_EVERY_MS
  return sinceMs >= 0 && sinceMs < BLINK_MS
}

/** Starts a pose afresh: standing in character, breathing, shifting its weight and looking about. */
export function standIdle(
  pose: Pose,
  figure: FigureFrame,
  role: CharacterRole,
  grip: Grip,
  timeMs: number
): void {
  const { seed } = figure
  const { stance, breathMs, bounce, glanceMs } = MANNERS[role]
  blendPose(pose, stance, 1)
  if (grip !== 'bare') pull(pose.rightHand, -0.25, -0.16, 0.2, 1)
  if (grip === 'gun') pull(pose.weapon, 1.15, -0.45, 0, 1)
  if (grip === 'blade') {
    // With the sword arm towards the audience, an upright blade would hide the face.
    const lowered = smoothstep(0.2, 0.75, Math.sin(figure.rotY))
    pull(pose.weapon, 1.12, -0.1, 0.1, lowered)
    pull(pose.rightHand, -0.16, -0.22, 0.26, lowered)
  }

  const breath = wave(timeMs, breathMs, seed)
  const lateBreath = wave(timeMs, breathMs, seed - 0.9)
  pose.stretch += breath * 0.012
  pose.hipsShift.y += (breath - 1) * bounce
  pose.chest.x -= breath * 0.025
  pose.head.x += lateBreath * 0.03
  pose.leftHand.y += lateBreath * 0.014
  pose.rightHand.y += lateBreath * 0.016
  pose.weapon.x += lateBreath * 0.05

  const weight = fidget(timeMs, 3100, 900, seed + 1)
  pose.hipsShift.x += weight * 0.035
  pose.hips.z -= weight * 0.04
  pose.chest.z += weight * 0.07

  const unoccupied = Math.max(0, 1 - figure.talk - Math.abs(figure.lookYaw) * 3)
  const glance = fidget(timeMs, 2200, glanceMs, seed + 2) * unoccupied
  pose.head.y += glance * 0.3
  pose.head.z += glance * 0.05
  pose.chest.y += glance * 0.08
}
