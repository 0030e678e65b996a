import type { CharacterRole } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import { clamp, smoothstep } from '@modules/math/scalar'
import { playClip } from './clip'
import { PRATFALL } from './clips/mishaps'
import { addFlight } from './flight'
import { addGait } from './gait'
import { addGestures, spinOf } from './gestures'
import { gripOf } from './grip'
import { isBlinking, standIdle } from './idle'
import type { Pose } from './pose'
import { wave } from './rhythm'
import { addSpeech } from './speech'

const WIDEST_HAIR_TURN = 0.4
/** Actors in profile turn their faces this far towards the audience. */
const CHEAT_OUT = 0.4

function addWind(pose: Pose, { wake, turnRate, flight, seed }: FigureFrame, timeMs: number): void {
  const gust = clamp(wake.z * 0.26 - wake.y * 0.22, -0.1, 0.85)
  const flutter = wave(timeMs, 310, seed) * (Math.abs(gust) * 0.14 + flight * 0.05)
  const sideways = clamp(wake.x * 0.2 - turnRate * 0.06, -0.5, 0.5)
  const breeze = wave(timeMs, 2300, seed)
  const { cape, hair } = pose
  cape.x = Math.min(1.2, cape.x + gust + flutter + 0.04 + breeze * 0.04)
  cape.z += wave(timeMs, 3100, seed) * 0.04 - sideways
  cape.y += wave(timeMs, 470, seed) * gust * 0.2
  hair.x = clamp(
    hair.x - wake.z * 0.08 + flutter * 0.5 + breeze * 0.04,
    -WIDEST_HAIR_TURN,
    WIDEST_HAIR_TURN
  )
  hair.z = clamp(
    hair.z + sideways * 0.6 + wave(timeMs, 1700, seed) * 0.05,
    -WIDEST_HAIR_TURN,
    WIDEST_HAIR_TURN
  )
}

function addFall(pose: Pose, { fallen, rising, seed }: FigureFrame, timeMs: number): void {
  playClip(pose, PRATFALL, fallen, 1, 1)
  const flailing = smoothstep(0, 0.15, fallen) * smoothstep(0.58, 0.4, fallen) * 0.16
  pose.leftHand.y += Math.sin(fallen * 26) * flailing
  pose.leftHand.z += Math.cos(fallen * 26) * flailing
  pose.rightHand.y -= Math.sin(fallen * 26) * flailing
  pose.rightHand.z -= Math.cos(fallen * 26) * flailing

  const dazed = smoothstep(0.85, 1, fallen)
  pose.head.y += wave(timeMs, 1300, seed) * 0.28 * dazed
  pose.leftToe += wave(timeMs, 900, seed) * 0.25 * dazed
  pose.rightToe -= wave(timeMs, 900, seed) * 0.25 * dazed
  pose.stretch += wave(timeMs, 1700, seed) * 0.02 * dazed
  if (rising) pose.squint = 0
}

/** Overwrites `pose`. With `earlierMs`, its gestures are as they were that long ago, for trails. */
export function poseCharacter(
  pose: Pose,
  figure: FigureFrame,
  role: CharacterRole,
  timeMs: number,
  earlierMs = 0
): void {
  const grip = gripOf(figure.weaponModelId)
  standIdle(pose, figure, role, grip, timeMs)
  addGait(pose, figure, role, grip)
  addFlight(pose, figure, timeMs)
  addSpeech(pose, figure, grip, timeMs)
  addGestures(pose, figure, grip, true, earlierMs)
  pose.head.y -= CHEAT_OUT * Math.sin(figure.rotY) ** 3
  addWind(pose, figure, timeMs)
  if (figure.fallen > 0) addFall(pose, figure, timeMs)
  pose.tumble.y += spinOf(figure, earlierMs)
  pose.mouth = Math.max(figure.mouth, pose.mouth * (1 - figure.talk))
  if (figure.gestures.length === 0 && isBlinking(timeMs, figure.seed)) pose.squint = 1
}
