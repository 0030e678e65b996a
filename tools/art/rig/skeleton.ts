import { type BufferGeometry, Uint8BufferAttribute, Vector3 } from 'three'
import { BODY_PIVOTS } from '@config/skeleton'
import { smoothstep } from '@modules/math/scalar'
import { boundsOf, forEachVertex } from '../kit/geometry'
import type { Joint } from '../kit/glb'
import type { Point } from '../kit/points'

const SPINE = ['root', 'hips', 'chest', 'head', 'cape', 'mouth'] as const
const SIDED = ['eye', 'brow', 'arm', 'fore', 'hand', 'leg', 'shin', 'foot'] as const

type Bone = (typeof SPINE)[number] | (typeof SIDED)[number] | 'hair'
type Side = 'L' | 'R' | ''

/** The pivots that each character chooses. Sided ones are given for the left, at +X. */
type HeadPivots = Record<'mouth' | 'eye' | 'brow' | 'hair', Point>

const PARENTS: Record<Bone, Bone | null> = {
  root: null,
  hips: 'root',
  chest: 'hips',
  head: 'chest',
  cape: 'chest',
  mouth: 'head',
  eye: 'head',
  brow: 'head',
  hair: 'head',
  arm: 'chest',
  fore: 'arm',
  hand: 'fore',
  leg: 'hips',
  shin: 'leg',
  foot: 'shin',
}

const ORDER: readonly (readonly [Bone, Side])[] = [
  ...SPINE.map((bone) => [bone, ''] as const),
  ...SIDED.map((bone) => [bone, 'L'] as const),
  ...SIDED.map((bone) => [bone, 'R'] as const),
  ['hair', ''],
]

interface Bend {
  from: Bone
  to: Bone
  /** How much a vertex follows `to`. */
  share: (position: Vector3) => number
}

/** A part is rigid on one bone, or bends between two. */
export type Binding = Bone | Bend

/** Follows `from` at height `fromY`, and `to` at `toY`. */
export function bending(from: Bone, fromY: number, to: Bone, toY: number): Binding {
  return { from, to, share: ({ y }) => smoothstep(fromY, toY, y) }
}

export const ELBOW: Binding = {
  from: 'arm',
  to: 'fore',
  share: ({ x }) => smoothstep(0.32, 0.46, Math.abs(x)),
}
export const KNEE = bending('shin', 0.24, 'leg', 0.37)
export const ANKLE = bending('foot', 0.1, 'shin', 0.22)
export const WAIST = bending('hips', 0.56, 'chest', 0.8)
export const CLOAK = bending('cape', 0.6, 'chest', 1)
/** A hem is pushed by the leg beside it, and stays put between the legs. */
export const HEM: Binding = {
  from: 'hips',
  to: 'leg',
  share: ({ x, y }) => 0.6 * smoothstep(0.58, 0.25, y) * smoothstep(0, 0.16, Math.abs(x)),
}

function jointIndex(bone: Bone, side: Side): number {
  return ORDER.findIndex(([name, ownSide]) => name === bone && (ownSide === '' || ownSide === side))
}

export function skeleton(headPivots: HeadPivots): Joint[] {
  const pivots = { ...BODY_PIVOTS, ...headPivots }
  return ORDER.map(([bone, side]) => {
    const [x, y, z] = pivots[bone]
    const parent = PARENTS[bone]
    return {
      name: bone + side,
      parent: parent && ORDER[jointIndex(parent, side)].join(''),
      pivot: [side === 'R' ? -x : x, y, z],
    }
  })
}

/** A part to one side takes that side's bones. One across the middle is shared between the two. */
export function bind(geometry: BufferGeometry, binding: Binding): BufferGeometry {
  const { from, to, share }: Bend =
    typeof binding === 'string' ? { from: binding, to: binding, share: () => 0 } : binding
  const centre = boundsOf(geometry).getCenter(new Vector3())
  const joints: number[] = []
  const weights: number[] = []
  forEachVertex(geometry, (position) => {
    const side = (Math.abs(centre.x) > 0.03 ? centre.x : position.x) < 0 ? 'R' : 'L'
    const weight = Math.round(share(position) * 255)
    // glTF wants joint 0 wherever the weight is 0.
    joints.push(
      weight < 255 ? jointIndex(from, side) : 0,
      weight > 0 ? jointIndex(to, side) : 0,
      0,
      0
    )
    weights.push(255 - weight, weight, 0, 0)
  })
  return geometry
    .setAttribute('skinIndex', new Uint8BufferAttribute(joints, 4))
    .setAttribute('skinWeight', new Uint8BufferAttribute(weights, 4, true))
}
