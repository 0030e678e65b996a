import { FIRE_RELEASE_MS } from '@config/motion'
import { type Clip, defineClip } from '../clip'
import type { Grip } from '../grip'
import type { PoseSketch } from '../pose'
import { BRACED } from './footwork'

const LEVEL = Math.PI / 2

/** The arm takes the kick. A head that rocked with every shot would flicker in a close-up. */
function shot(aim: PoseSketch, kick: PoseSketch): Clip {
  const aiming: PoseSketch = {
    ...BRACED,
    hipsShift: [0, -0.04, 0],
    hips: [0, 0.2, 0],
    cape: [0.1, 0, 0],
    hair: [0, 0, 0],
    weapon: [LEVEL, 0.1, 0],
    edge: LEVEL,
    frown: 0.3,
    mouth: 0.4,
    ...aim,
  }
  return defineClip(
    [FIRE_RELEASE_MS - 10, 'smooth', aiming],
    [FIRE_RELEASE_MS + 20, 'smooth', {}],
    [
      FIRE_RELEASE_MS + 110,
      'jolt',
      { hipsShift: [0, -0.04, -0.025], cape: [0.22, 0, 0], hair: [0.25, 0, 0], ...kick },
    ],
    [FIRE_RELEASE_MS + 280, 'smooth', aiming]
  )
}

export const SHOTS: Readonly<Record<Grip, Clip>> = {
  gun: shot(
    {
      chest: [0, 0.45, 0],
      head: [0, -0.65, 0],
      leftHand: [0.24, -0.2, -0.12],
      rightHand: [0.06, 0.08, 0.41],
    },
    { leftHand: [0.3, -0.1, -0.08], rightHand: [-0.12, 0.14, 0.3], weapon: [0.8, 0, 0.15] }
  ),
  blade: shot(
    {
      chest: [0, 0.4, 0],
      head: [0, -0.6, 0],
      leftHand: [0.28, 0.16, -0.22],
      rightHand: [0.04, 0.12, 0.28],
    },
    { rightHand: [-0.14, 0.08, 0.14], weapon: [1.2, 0, 0.15] }
  ),
  bare: shot(
    {
      chest: [0, 0.6, 0],
      head: [0, -0.8, 0],
      leftHand: [0.3, -0.04, -0.22],
      rightHand: [0.02, 0.1, 0.43],
    },
    { leftHand: [0.34, 0.04, -0.16], rightHand: [-0.1, 0.18, 0.28] }
  ),
}
