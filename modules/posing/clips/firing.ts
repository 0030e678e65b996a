import { FIRE_RELEASE_MS } from '@config/motion'
import { type Clip, defineClip } from '../clip'
import type { Grip } from '../grip'
import type { PoseSketch } from '../pose'
import { BRACED } from './footwork'

const LEVEL = Math.PI / 2

function shot(aim: PoseSketch, kick: PoseSketch): Clip {
  const aiming: PoseSketch = {
    ...BRACED,
    cape: [0, 0, 0],
    hair: [0, 0, 0],
    weapon: [LEVEL, 0.1, 0],
    edge: LEVEL,
    frown: 0.3,
    mouth: 0,
    ...aim,
  }
  return defineClip(
    [FIRE_RELEASE_MS - 20, 'smooth', aiming],
    [FIRE_RELEASE_MS + 20, 'smooth', {}],
    [
      FIRE_RELEASE_MS + 100,
      'jolt',
      {
        stretch: -0.05,
        hipsShift: [0, -0.07, -0.08],
        cape: [0.35, 0, 0],
        hair: [0.35, 0, 0],
        mouth: 0.6,
        ...kick,
      },
    ],
    [FIRE_RELEASE_MS + 260, 'smooth', { ...aiming, hair: [-0.15, 0, 0] }]
  )
}

export const SHOTS: Readonly<Record<Grip, Clip>> = {
  gun: shot(
    {
      chest: [0.04, 0.45, 0],
      head: [-0.05, -0.6, 0.08],
      leftHand: [0.24, -0.2, -0.12],
      rightHand: [0.06, 0.08, 0.41],
    },
    {
      chest: [-0.22, 0.3, 0],
      head: [0.05, -0.5, 0],
      leftHand: [0.34, -0.04, 0],
      rightHand: [-0.06, 0.14, 0.33],
      weapon: [0.9, 0, 0.1],
    }
  ),
  blade: shot(
    {
      chest: [0.08, 0.4, 0],
      head: [-0.1, -0.55, 0],
      leftHand: [0.28, 0.16, -0.22],
      rightHand: [0.04, 0.12, 0.26],
    },
    {
      chest: [-0.2, 0.15, 0],
      head: [0.05, -0.35, 0],
      rightHand: [-0.14, 0.08, 0.2],
      weapon: [1.05, 0, 0.15],
    }
  ),
  bare: shot(
    {
      hips: [0.08, 0.35, 0],
      chest: [0.05, 0.7, 0],
      head: [-0.15, -1, 0],
      leftHand: [0.3, -0.04, -0.22],
      rightHand: [0.02, 0.1, 0.43],
    },
    {
      chest: [-0.22, 0.5, 0],
      head: [0, -0.85, 0],
      leftHand: [0.36, 0.1, -0.1],
      rightHand: [-0.08, 0.2, 0.33],
    }
  ),
}
