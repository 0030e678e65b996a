import { FIRE_RELEASE_MS, GESTURE_MS } from '@config/motion'
import type { FigureFrame, GestureFrame } from '@config/types/frame'
import { clamp, smoothstep, TAU } from '@modules/math/scalar'
import { blendPose, createPose, type Pose, pull } from './pose'
import { wave } from './rhythm'

const LEVEL_FLIGHT = createPose()
/** Seen from the floor a ship would be a thin line, so it tips its back towards the audience. */
const SHOW_OFF = 0.54

function addManoeuvre(pose: Pose, { kind, ageMs, variant }: GestureFrame): void {
  const progress = ageMs / GESTURE_MS[kind]
  const swell = Math.sin(progress * Math.PI) ** 2
  if (kind === 'swing') {
    const way = variant % 2 === 0 ? 1 : -1
    const windUp = smoothstep(0, 0.12, progress) * smoothstep(0.4, 0.12, progress)
    pose.tumble.z += way * (TAU * smoothstep(0.08, 1, progress) - windUp * 0.4)
    pose.shift.y += swell * 0.7
    pose.shift.z += swell * 0.6
  } else if (kind === 'fire') {
    const kick =
      smoothstep(FIRE_RELEASE_MS, FIRE_RELEASE_MS + 70, ageMs) * smoothstep(1, 0.4, progress)
    pose.shift.z -= kick * 0.45
    pose.tumble.x += swell * 0.12 - kick * 0.3
  } else {
    const shudder = smoothstep(0, 0.15, progress) * (1 - progress)
    pose.tumble.z += Math.sin(progress * TAU * 1.5) * shudder * 0.6
    pose.shift.z -= shudder * 0.4
  }
}

/** Overwrites `pose`: a ship bobs, banks into turns, rolls, recoils, and crashes nose first. */
export function poseShip(pose: Pose, figure: FigureFrame, timeMs: number): void {
  const { seed, speed, fallen, gestures } = figure
  blendPose(pose, LEVEL_FLIGHT, 1)
  pose.shift.y = wave(timeMs, 2400, seed) * 0.11
  pose.tumble.x = wave(timeMs, 2400, seed + 1.4) * -0.04 - clamp(figure.climbRate * 0.16, -0.5, 0.5)
  pose.tumble.z =
    wave(timeMs, 3700, seed) * 0.07 - clamp(figure.turnRate * (0.12 + speed * 0.04), -0.75, 0.75)
  pose.tumble.x += SHOW_OFF * Math.cos(figure.rotY)
  pose.tumble.z += SHOW_OFF * Math.sin(figure.rotY)

  const diving = smoothstep(0, 0.3, fallen)
  pull(pose.tumble, 0.6, 0, -0.8 + Math.sin(fallen * 16) * 0.25, diving)
  pull(pose.tumble, 0.26, 0, -0.24 + wave(timeMs, 1900, seed) * 0.025, smoothstep(0.85, 1, fallen))
  pose.shift.y *= 1 - diving
  for (let index = 0; index < gestures.length; index++) addManoeuvre(pose, gestures[index])
}
