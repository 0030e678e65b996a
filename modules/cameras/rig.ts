import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import type { Camera } from '@config/types/scene'
import { approach, clamp, ease, lerp, smoothstep, turnBetween } from '@modules/math/scalar'
import { floorDistance, pointAlong, pointBetween } from '@modules/math/vector'
import { type Aim, aimAt, frameAll, frameOne, type Subject } from './framing'
import { clampToCameraVolume } from './volume'

/** One camera at one tick. Its angles are never wrapped, so that two ticks can be blended. */
export interface CameraRig extends Aim {
  position: Vec3
  /** The heading that an over-the-shoulder camera trails, and the side that it keeps to. */
  trailing: number
  side: number
}

/** The share of the gap that each tick closes. */
const EASE = { pan: 0.12, groupPan: 0.06, zoom: 0.06, travel: 0.2, swingRound: 0.05 }
/** How far a followed figure may get from the middle, as a share of the field of view. */
const LEASH = { yaw: 0.5, pitch: 0.3 }
const FASTEST_PAN = 0.3
const STEEPEST_PITCH = 1.5
const TARGET_DISTANCE = 5

/** The shoulder that is nearer the audience. */
export function audienceSide(rotY: number): number {
  return Math.sin(rotY) > 0 ? 1 : -1
}

export function overShoulder(subject: Vec3, radius: number, heading: number, side: number): Vec3 {
  return clampToCameraVolume(
    pointAlong(subject, heading + Math.PI + side * 0.62, radius * 2.2, radius * 0.6)
  )
}

/** A camera on the floor rises to let a figure pass under it. */
function standingPlace(camera: Camera, subjects: readonly Subject[]): Vec3 {
  let { y } = camera
  for (const subject of subjects) {
    if (subject.isShip || !subject.onstage) continue
    const near = smoothstep(
      subject.radius * 1.7,
      subject.radius * 0.8,
      floorDistance(camera, subject)
    )
    if (near > 0) y = Math.max(y, lerp(camera.y, subject.y + subject.radius * 1.8, near))
  }
  return { x: camera.x, y, z: camera.z }
}

/** The rig one tick on, or where it opens if there is no earlier one. */
export function moveRig(
  rig: CameraRig | null,
  camera: Camera,
  subjects: readonly Subject[]
): CameraRig {
  const followed = subjects.find(({ id }) => id === camera.targetPlacementId)
  const heading = followed?.rotY ?? 0
  const side = rig?.side ?? audienceSide(heading)
  const trailing = rig
    ? ease(rig.trailing, rig.trailing + turnBetween(rig.trailing, heading), EASE.swingRound)
    : heading
  const place =
    followed && camera.shot === 'shoulder'
      ? overShoulder(followed, followed.radius, trailing, side)
      : standingPlace(camera, subjects)
  const from = rig?.position ?? place
  const position = clampToCameraVolume({
    x: ease(from.x, place.x, EASE.travel),
    y: ease(from.y, place.y, EASE.travel),
    z: ease(from.z, place.z, EASE.travel),
  })
  const aim = followed
    ? frameOne(position, followed, camera.shot)
    : frameAll(position, subjects, camera.shot)
  if (!rig) return { position, trailing, side, ...aim }

  const pan = followed ? EASE.pan : EASE.groupPan
  const fov = ease(rig.fov, aim.fov, EASE.zoom)
  const turn = turnBetween(rig.yaw, aim.yaw)
  let yaw = Math.abs(turn) < 1e-9 ? rig.yaw : ease(rig.yaw, rig.yaw + turn, pan)
  let pitch = ease(rig.pitch, aim.pitch, pan)
  if (followed?.onstage) {
    const direct = aimAt(position, followed, fov)
    const lag = turnBetween(yaw, direct.yaw)
    yaw += lag - clamp(lag, -fov * LEASH.yaw, fov * LEASH.yaw)
    pitch = clamp(pitch, direct.pitch - fov * LEASH.pitch, direct.pitch + fov * LEASH.pitch)
  }
  return {
    position,
    trailing,
    side,
    yaw: approach(rig.yaw, yaw, FASTEST_PAN),
    pitch: approach(rig.pitch, pitch, FASTEST_PAN),
    fov,
  }
}

export function sampleRig(before: CameraRig, after: CameraRig, share: number): CameraFrame {
  const position = pointBetween(before.position, after.position, share)
  const yaw = lerp(before.yaw, after.yaw, share)
  const pitch = clamp(lerp(before.pitch, after.pitch, share), -STEEPEST_PITCH, STEEPEST_PITCH)
  return {
    position,
    target: pointAlong(
      position,
      yaw,
      Math.cos(pitch) * TARGET_DISTANCE,
      Math.sin(pitch) * TARGET_DISTANCE
    ),
    fov: (lerp(before.fov, after.fov, share) * 180) / Math.PI,
  }
}
