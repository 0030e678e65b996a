import { SWING_CONTACT_MS } from '@config/motion'
import { type Clip, defineClip } from '../clip'
import type { PoseSketch } from '../pose'
import { BRACED, leap, LUNGE } from './footwork'

/** Blades rest against each other until now, long enough for the eye to catch them crossed. */
const PARTING_MS = SWING_CONTACT_MS + 80
const EDGE_ON = Math.PI / 2

const CONTACT: PoseSketch = {
  ...LUNGE,
  chest: [0, 0.4, 0],
  head: [-0.2, -0.6, 0],
  cape: [0.6, 0, 0],
  hair: [-0.3, 0, 0],
  leftHand: [0.3, 0, -0.24],
  meet: 1,
  mouth: 0.9,
}
const PRESSING: PoseSketch = { stretch: -0.06, cape: [0.8, 0, 0], hair: [0.3, 0, 0] }

const CHOP = defineClip(
  [
    130,
    'smooth',
    {
      ...leap(0.1),
      hips: [-0.1, -0.25, 0],
      chest: [-0.2, -0.35, -0.1],
      head: [0.15, 0.5, 0],
      hair: [0.25, 0, 0],
      leftHand: [0.12, -0.02, 0.36],
      rightHand: [-0.3, 0.27, -0.04],
      weapon: [-0.95, 0, 0.35],
      edge: EDGE_ON,
      frown: 0.3,
    },
  ],
  [180, 'jolt', { ...leap(0.15), weapon: [-1.25, 0, 0.35] }],
  [
    SWING_CONTACT_MS,
    'strike',
    { ...CONTACT, rightHand: [-0.06, 0.04, 0.39], weapon: [0.7, 0, -0.2] },
  ],
  [PARTING_MS, 'jolt', PRESSING],
  [
    470,
    'smooth',
    {
      stretch: 0,
      chest: [0.3, 0.5, 0],
      head: [-0.3, -0.6, 0],
      cape: [0.2, 0, 0],
      hair: [0.1, 0, 0],
      rightHand: [0.12, -0.16, 0.34],
      weapon: [1.85, 0.55, 0.2],
      meet: 0,
      mouth: 0.3,
    },
  ]
)

const BACKHAND = defineClip(
  [
    130,
    'smooth',
    {
      ...leap(0.03),
      hips: [0.1, 0.45, 0],
      chest: [0.12, 0.65, 0],
      head: [-0.1, -0.9, 0],
      cape: [0.2, 0, -0.3],
      leftHand: [0.2, -0.2, -0.2],
      rightHand: [0.32, -0.1, 0.2],
      weapon: [1.35, 1.8, 0],
      edge: EDGE_ON,
      frown: 0.3,
    },
  ],
  [180, 'jolt', { ...leap(0.07), weapon: [1.4, 2.15, 0] }],
  [SWING_CONTACT_MS, 'strike', { ...CONTACT, rightHand: [0.04, 0, 0.39], weapon: [0.75, 0.1, 0] }],
  [PARTING_MS, 'jolt', PRESSING],
  [
    480,
    'smooth',
    {
      stretch: 0.03,
      hips: [0.05, -0.15, 0],
      chest: [-0.1, -0.5, 0],
      head: [0, 0.5, 0],
      cape: [0.3, 0, 0.35],
      hair: [0, 0, -0.25],
      leftHand: [0.34, -0.1, 0.12],
      rightHand: [-0.38, 0.1, 0.1],
      weapon: [1.05, -1.6, 0],
      meet: 0,
      mouth: 0.3,
    },
  ]
)

const WHIRL = defineClip(
  [
    70,
    'smooth',
    {
      ...BRACED,
      stretch: -0.1,
      chest: [0.15, -0.4, 0],
      head: [0, 0.2, 0],
      leftHand: [0.2, -0.1, 0.25],
      rightHand: [-0.38, -0.05, 0.05],
      weapon: [1.2, -1.3, 0],
      edge: EDGE_ON,
      frown: 0.3,
    },
  ],
  [
    185,
    'jolt',
    {
      ...leap(0.3),
      chest: [-0.05, -0.2, 0],
      cape: [1, 0, 0.3],
      hair: [-0.3, 0, 0.2],
      leftHand: [0.4, 0.05, 0],
      rightHand: [-0.4, 0.05, 0.1],
      weapon: [1.4, -1.35, 0],
      mouth: 0.6,
    },
  ],
  [
    SWING_CONTACT_MS,
    'strike',
    { ...CONTACT, rightHand: [-0.14, 0.08, 0.35], weapon: [0.8, 0.4, 0] },
  ],
  [PARTING_MS, 'jolt', { ...PRESSING, stretch: -0.1 }],
  [
    480,
    'smooth',
    {
      stretch: 0,
      chest: [0.15, 0.7, 0],
      head: [-0.2, -0.75, 0],
      cape: [0.3, 0, -0.4],
      hair: [0, 0, -0.25],
      rightHand: [0.26, -0.06, 0.3],
      weapon: [1.4, 1.45, 0],
      meet: 0,
      mouth: 0.3,
    },
  ]
)

export const BLADE_SWINGS: readonly Clip[] = [CHOP, BACKHAND, WHIRL]

function parry(guard: PoseSketch, recoil: PoseSketch): Clip {
  return defineClip(
    [
      150,
      'smooth',
      {
        ...BRACED,
        chest: [-0.05, 0.1, 0],
        head: [-0.05, -0.3, 0],
        leftHand: [0.3, -0.08, 0.1],
        rightHand: [-0.16, -0.06, 0.28],
        weapon: [0.35, 0, 0.3],
        edge: EDGE_ON,
        frown: -0.15,
      },
    ],
    [
      SWING_CONTACT_MS - 15,
      'smooth',
      {
        chest: [0.06, 0.3, 0],
        head: [-0.15, -0.45, 0],
        weapon: [0.7, 0, -0.4],
        meet: 1,
        frown: 0.3,
        ...guard,
      },
    ],
    [
      PARTING_MS,
      'jolt',
      {
        stretch: -0.07,
        hipsShift: [0, -0.11, -0.05],
        chest: [-0.1, 0.3, 0],
        cape: [0.45, 0, 0],
        hair: [0.3, 0, 0],
        leftHand: [0.36, 0.1, -0.1],
        mouth: 0.6,
      },
    ],
    [
      470,
      'smooth',
      {
        stretch: 0.02,
        hipsShift: [0, -0.06, -0.08],
        cape: [0.1, 0, 0],
        hair: [-0.2, 0, 0],
        meet: 0,
        mouth: 0.2,
        ...recoil,
      },
    ]
  )
}

/** Each meets the swing of the same number, and is knocked the way that swing travels. */
export const PARRIES: readonly Clip[] = [
  parry(
    { rightHand: [-0.16, 0.16, 0.34] },
    {
      chest: [-0.18, -0.15, 0],
      head: [0.1, 0, 0],
      rightHand: [-0.3, -0.05, 0.2],
      weapon: [0.5, 0, 0.8],
    }
  ),
  parry(
    { rightHand: [-0.08, 0.04, 0.39] },
    {
      chest: [-0.15, 0.55, 0],
      head: [0.05, -0.6, 0],
      rightHand: [0.14, -0.04, 0.36],
      weapon: [0.6, 0.2, -0.9],
    }
  ),
  parry(
    { rightHand: [-0.14, 0.08, 0.37] },
    {
      chest: [-0.3, -0.3, 0],
      head: [0.15, 0.1, 0],
      rightHand: [-0.36, 0.1, 0.1],
      weapon: [-0.1, 0, 0.7],
    }
  ),
]
