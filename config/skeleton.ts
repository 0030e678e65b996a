/**
 * The joints that every character shares, in the T-pose, for the tools that model them and the
 * stage that moves them. Sided ones are given for the left, at +X.
 */
export const BODY_PIVOTS = {
  root: [0, 0, 0],
  hips: [0, 0.54, 0],
  chest: [0, 0.7, 0],
  head: [0, 1, 0],
  cape: [0, 0.97, -0.15],
  arm: [0.21, 0.89, 0],
  fore: [0.39, 0.89, 0],
  hand: [0.55, 0.89, 0],
  leg: [0.11, 0.52, 0],
  shin: [0.11, 0.3, 0],
  foot: [0.11, 0.11, 0],
} as const
