import type { FigureFrame } from '@config/types/frame'
import { lerp, smoothstep } from '@modules/math/scalar'
import type { Grip } from './grip'
import { type Pose, pull } from './pose'
import { wave } from './rhythm'

const BEAT_MS = 850

/** A speaker goes through these in turn: the left hand's place, roll and wave, the head's tilt and the brows. */
const FLOURISHES = [
  { x: 0.29, y: 0.23, z: 0.12, roll: 0, wag: 0.35, tilt: 0.08, frown: -0.08 },
  { x: 0.14, y: -0.08, z: 0.34, roll: -1.3, wag: 0, tilt: -0.04, frown: 0.14 },
  { x: 0.36, y: -0.06, z: 0.16, roll: -1.2, wag: 0, tilt: -0.09, frown: -0.16 },
  { x: -0.06, y: -0.08, z: 0.27, roll: -0.2, wag: 0, tilt: 0.05, frown: 0 },
  { x: 0.2, y: 0.08, z: 0.33, roll: -0.6, wag: 0.15, tilt: -0.06, frown: 0.1 },
]

/** A speaker gestures and nods with the voice, and a listener turns to whoever speaks. */
export function addSpeech(pose: Pose, figure: FigureFrame, grip: Grip, timeMs: number): void {
  pose.head.y += figure.lookYaw * 0.68
  pose.chest.y += figure.lookYaw * 0.32
  if (figure.talk === 0) return

  const share = smoothstep(0, 1, figure.talk)
  const beat = Math.floor(timeMs / BEAT_MS)
  const from = FLOURISHES[(beat + figure.seed) % FLOURISHES.length]
  const to = FLOURISHES[(beat + figure.seed + 1) % FLOURISHES.length]
  const moved = smoothstep(0.6, 1, timeMs / BEAT_MS - beat)
  const stress = figure.mouth * share
  const x = lerp(from.x, to.x, moved)
  const y = lerp(from.y, to.y, moved) + stress * 0.035
  const z = lerp(from.z, to.z, moved)
  const tilt = lerp(from.tilt, to.tilt, moved) * share
  pull(pose.leftHand, x, y, z, share)
  const wag = wave(timeMs, BEAT_MS / 2, 0) * lerp(from.wag, to.wag, moved)
  pull(pose.wrist, lerp(from.roll, to.roll, moved), wag, 0.2, share)
  if (grip === 'bare') pull(pose.rightHand, -0.14 - x * 0.25, -0.24 - y * 0.2, z * 0.4, share)
  pose.head.z += tilt
  pose.head.x -= stress * 0.07
  pose.chest.y += tilt
  pose.chest.z += tilt * 0.4
  pose.weapon.z += tilt
  pose.frown += lerp(from.frown, to.frown, moved) * share
}
