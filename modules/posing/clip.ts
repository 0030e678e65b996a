import { smoothstep } from '@modules/math/scalar'
import { blendPose, createPose, type Pose, type PoseSketch } from './pose'

/** How a key is reached: gently, gathering speed like a blow, or with a jolt that dies away. */
const EASINGS = {
  smooth: (share: number): number => smoothstep(0, 1, share),
  strike: (share: number): number => share * (0.4 + 0.6 * share),
  jolt: (share: number): number => share * (2 - share),
}

type KeySketch = readonly [at: number, easing: keyof typeof EASINGS, changes: PoseSketch]

interface Key {
  at: number
  ease: (share: number) => number
  pose: Pose
}

export type Clip = readonly Key[]

/** Each key names only what has changed since the key before. */
export function defineClip(...keys: KeySketch[]): Clip {
  let sketch: PoseSketch = {}
  return keys.map(([at, easing, changes]) => {
    sketch = { ...sketch, ...changes }
    return { at, ease: EASINGS[easing], pose: createPose(sketch) }
  })
}

const between = createPose()

/** Lays a clip over `pose`. It reaches its first key from whatever `pose` is, so it never pops. */
export function playClip(
  pose: Pose,
  clip: Clip,
  at: number,
  share: number,
  legShare: number
): void {
  let next = 0
  while (next < clip.length - 1 && clip[next].at < at) next++
  const key = clip[next]
  const from = next === 0 ? 0 : clip[next - 1].at
  const progress = key.ease(Math.min(1, (at - from) / (key.at - from)))
  if (next === 0) return blendPose(pose, key.pose, share * progress, legShare * progress)

  blendPose(between, clip[next - 1].pose, 1)
  blendPose(between, key.pose, progress)
  blendPose(pose, between, share, legShare)
}
