import { RUN_SPEED } from '@config/motion'
import type { FigureFrame } from '@config/types/frame'
import { clamp, smoothstep } from '@modules/math/scalar'
import { blendPose, createPose, type Pose } from './pose'
import { wave } from './rhythm'

const HOVERING = createPose({
  tumble: [0.1, 0, 0],
  chest: [-0.1, 0, 0],
  head: [0.08, 0, 0],
  cape: [0.4, 0, 0],
  leftHand: [0.37, -0.1, 0.04],
  rightHand: [-0.36, -0.1, 0.1],
  leftFoot: [0.13, 0.17, 0.03],
  rightFoot: [-0.11, 0.01, -0.06],
  leftToe: 0.7,
  rightToe: 0.8,
  weapon: [1.15, -0.35, 0.1],
  mouth: 0.4,
})

const SOARING = createPose({
  shift: [0, 0.15, -0.1],
  tumble: [0.98, 0, 0],
  stretch: 0.02,
  chest: [-0.15, -0.15, 0],
  head: [-0.76, 0.12, 0],
  cape: [-0.25, 0, 0],
  leftHand: [0.32, 0.26, 0.16],
  rightHand: [-0.26, -0.32, -0.03],
  leftFoot: [0.1, 0.12, -0.1],
  rightFoot: [-0.1, 0, -0.06],
  leftToe: 1.1,
  rightToe: 1.1,
  weapon: [0.3, 0, 1.3],
  frown: 0.15,
  mouth: 0.6,
})

/** Hovers upright, lies into the wind with speed, and bends its knees on landing. */
export function addFlight(pose: Pose, figure: FigureFrame, timeMs: number): void {
  const { flight, climbRate, seed } = figure
  if (flight > 0) {
    const share = smoothstep(0, 1, flight)
    blendPose(pose, HOVERING, share)
    blendPose(pose, SOARING, share * smoothstep(0.3, RUN_SPEED * 0.8, figure.wake.z))
    const paddle = wave(timeMs, 1500, seed - 1) * share
    pose.shift.y += wave(timeMs, 1500, seed) * 0.06 * share
    pose.tumble.z +=
      (wave(timeMs, 2600, seed) * 0.05 - clamp(figure.turnRate * 0.08, -0.4, 0.4)) * share
    pose.leftHand.y -= paddle * 0.05
    pose.rightHand.y -= paddle * 0.04
    pose.leftFoot.z += paddle * 0.04
    pose.rightFoot.z -= paddle * 0.04
    pose.stretch += clamp(climbRate * 0.06, 0, 0.12) * share
  }
  // The climb rate is smoothed, so it is still falling away just after the feet touch.
  const landing = clamp(-climbRate / 3, 0, 1) * smoothstep(0.3, 0, figure.y)
  pose.stretch -= landing * 0.14
  pose.hipsShift.y -= landing * 0.14
  pose.chest.x += landing * 0.3
}
