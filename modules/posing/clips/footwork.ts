import type { PoseSketch } from '../pose'

export const LUNGE: PoseSketch = {
  stretch: -0.03,
  hipsShift: [0, -0.1, 0.07],
  hips: [0.14, 0.2, 0],
  leftFoot: [0.17, 0.02, -0.2],
  rightFoot: [-0.15, 0, 0.27],
  leftToe: 0.35,
  rightToe: 0,
}

export const BRACED: PoseSketch = {
  stretch: 0,
  hipsShift: [0, -0.07, 0],
  hips: [0.05, 0.2, 0],
  leftFoot: [0.19, 0, -0.15],
  rightFoot: [-0.17, 0, 0.15],
  leftToe: 0,
  rightToe: 0,
}

/** Off the floor, so that the ground which an attack closes is leapt and not slid over. */
export function leap(height: number): PoseSketch {
  return {
    stretch: 0.06,
    hipsShift: [0, height, -0.04],
    leftFoot: [0.14, height + 0.04, -0.14],
    rightFoot: [-0.14, height + 0.13, 0.12],
    leftToe: 0.7,
    rightToe: 0.2,
  }
}
