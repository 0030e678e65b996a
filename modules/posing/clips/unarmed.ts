import { SWING_CONTACT_MS } from '@config/motion'
import { type Clip, defineClip } from '../clip'
import { BRACED, leap, LUNGE } from './footwork'

/** With the flat of the left hand, since the right may hold a gun. */
const SHOVE = defineClip(
  [
    170,
    'smooth',
    {
      ...leap(0.06),
      hips: [-0.08, 0.3, 0],
      chest: [-0.15, 0.6, 0],
      head: [0.15, -0.75, 0],
      hair: [0.2, 0, 0],
      leftHand: [0.24, 0.06, -0.24],
      rightHand: [-0.12, -0.06, 0.28],
      frown: 0.3,
    },
  ],
  [
    SWING_CONTACT_MS,
    'strike',
    {
      ...LUNGE,
      hipsShift: [0, -0.09, 0.2],
      hips: [0.15, -0.4, 0],
      leftFoot: [0.13, 0, 0.38],
      rightFoot: [-0.16, 0.04, -0.1],
      leftToe: 0,
      rightToe: 0.5,
      chest: [0.05, -0.7, 0],
      head: [-0.25, 0.85, 0],
      cape: [0.6, 0, 0],
      hair: [-0.3, 0, 0],
      leftHand: [0, 0.1, 0.43],
      wrist: [0, 0, 1.1],
      rightHand: [-0.26, -0.1, -0.16],
      mouth: 0.9,
    },
  ],
  [420, 'jolt', { chest: [0.12, -0.85, 0], cape: [0.3, 0, 0.2], hair: [0.3, 0, 0], mouth: 0.4 }]
)

const KICK = defineClip(
  [
    80,
    'smooth',
    {
      ...BRACED,
      stretch: -0.1,
      chest: [0.25, 0, 0],
      leftHand: [0.2, -0.2, -0.2],
      rightHand: [-0.26, -0.2, -0.1],
      frown: 0.3,
    },
  ],
  [
    195,
    'jolt',
    {
      ...leap(0.26),
      rightFoot: [-0.12, 0.46, 0.06],
      leftHand: [0.3, 0.1, 0.15],
      rightHand: [-0.32, 0.05, 0.1],
      hair: [0.25, 0, 0],
    },
  ],
  [
    SWING_CONTACT_MS,
    'strike',
    {
      hipsShift: [0, 0.26, 0.24],
      hips: [-0.6, 0.3, 0],
      chest: [0.1, 0, 0],
      head: [0.35, -0.3, 0],
      leftFoot: [0.14, 0.42, 0.16],
      rightFoot: [-0.05, 0.78, 0.72],
      rightToe: -1.4,
      cape: [0.9, 0, 0],
      leftHand: [0.36, 0.16, 0],
      rightHand: [-0.38, 0.05, -0.12],
      weapon: [-0.2, 0, 0.6],
      mouth: 1,
    },
  ],
  [350, 'jolt', { hipsShift: [0, 0.24, 0.27], hair: [-0.3, 0, 0] }],
  [
    490,
    'strike',
    {
      ...BRACED,
      stretch: -0.1,
      chest: [0.2, 0, 0],
      head: [-0.1, -0.2, 0],
      cape: [0.5, 0, 0],
      hair: [0.3, 0, 0],
      leftHand: [0.33, -0.15, 0.1],
      rightHand: [-0.33, -0.15, 0.1],
      mouth: 0.2,
    },
  ]
)

const WINDMILL = defineClip(
  [
    70,
    'smooth',
    {
      ...BRACED,
      stretch: -0.1,
      chest: [0.15, -0.4, 0],
      leftHand: [0.2, -0.1, 0.25],
      rightHand: [-0.36, -0.1, -0.1],
      frown: 0.3,
    },
  ],
  [
    185,
    'jolt',
    {
      ...leap(0.26),
      chest: [0, -0.2, 0],
      cape: [1, 0, 0.3],
      hair: [-0.3, 0, 0.2],
      leftHand: [0.43, 0.04, 0],
      rightHand: [-0.43, 0.04, 0],
      weapon: [0.2, 0, 0.7],
    },
  ],
  [
    SWING_CONTACT_MS,
    'strike',
    {
      ...LUNGE,
      hipsShift: [0, -0.1, 0.14],
      chest: [0.1, 0.8, 0],
      head: [-0.2, -0.85, 0],
      leftHand: [0.3, 0, -0.26],
      rightHand: [0, 0.12, 0.42],
      weapon: [0.5, 0, 0.2],
      mouth: 1,
    },
  ],
  [
    430,
    'jolt',
    {
      stretch: -0.06,
      chest: [0.15, 0.95, 0],
      cape: [0.3, 0, -0.4],
      hair: [0.25, 0, -0.2],
      mouth: 0.3,
    },
  ]
)

export const UNARMED_SWINGS: readonly Clip[] = [SHOVE, KICK, WINDMILL]
