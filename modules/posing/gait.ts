import { RUN_SPEED, strideLength, WALK_SPEED } from '@config/motion'
import type { CharacterRole } from '@config/types/content'
import type { FigureFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp, lerp, smoothstep, TAU } from '@modules/math/scalar'
import type { Grip } from './grip'
import { type Pose, pull } from './pose'

/** The most ground that these short legs can cover with a foot down. A longer stride leaves the floor. */
const LONGEST_CONTACT = 0.42
/** The left foot is under the hips this far into a cycle, so that it lands as its step is heard. */
const MID_STANCE = 0.22

interface Carriage {
  /** How high a walker lifts each foot, and how far the arms swing, in metres. */
  lift: number
  swing: number
  /** How far the body rocks from side to side, and leans ahead, in radians. */
  waddle: number
  lean: number
}

/** Pilots swagger, villains sweep, troopers march, aliens waddle and robots stump. */
const CARRIAGES: Readonly<Record<CharacterRole, Carriage>> = {
  hero: { lift: 0.1, swing: 0.23, waddle: 0.04, lean: 0.03 },
  pilot: { lift: 0.11, swing: 0.28, waddle: 0.07, lean: -0.06 },
  villain: { lift: 0.07, swing: 0.1, waddle: 0.02, lean: -0.11 },
  trooper: { lift: 0.18, swing: 0.32, waddle: 0.01, lean: -0.05 },
  alien: { lift: 0.09, swing: 0.14, waddle: 0.12, lean: 0.04 },
  robot: { lift: 0.15, swing: 0.08, waddle: 0.08, lean: -0.02 },
}

/** Places one foot, and returns its toe's angle. `cycle` is whole when the foot is under the hips. */
function placeFoot(
  foot: Vec3,
  side: number,
  cycle: number,
  length: number,
  run: number,
  lift: number,
  share: number
): number {
  const contact = Math.min(0.54, LONGEST_CONTACT / length)
  const sinceLanding = cycle + contact / 2 - Math.floor(cycle + contact / 2)
  const lifted = Math.max(0, (sinceLanding - contact) / (1 - contact))
  // On the floor it moves back exactly as fast as the figure moves on.
  const planted = (contact / 2 - sinceLanding) * length
  const reach = (contact * length) / 2
  const carried =
    -reach * Math.cos(lifted * Math.PI) - lerp(0.04, 0.17, run) * Math.sin(lifted * TAU)
  const arc = Math.sin(lifted * Math.PI)
  pull(foot, side * 0.125, arc * lerp(lift, 0.22, run), lifted === 0 ? planted : carried, share)
  return (Math.sin(lifted * TAU) * lerp(0.5, 0.8, run) + arc * run * 0.4) * share
}

function shuffleRound(pose: Pose, figure: FigureFrame): void {
  const lift = Math.sin(figure.rotY * 4) * Math.min(0.07, Math.abs(figure.turnRate) * 0.03)
  if (lift > 0) pose.leftFoot.y += lift
  else pose.rightFoot.y -= lift
}

/** A walk that turns into a run with speed, and small steps when turning on the spot. */
export function addGait(pose: Pose, figure: FigureFrame, role: CharacterRole, grip: Grip): void {
  shuffleRound(pose, figure)
  // The wake lags behind the speed, so the legs ease in and out of a sudden start or stop.
  const share = smoothstep(0.02, 0.45, Math.abs(figure.wake.x) + Math.abs(figure.wake.z))
  if (share === 0) return

  const { lift, swing, waddle, lean } = CARRIAGES[role]
  const speed = figure.speed / figure.scale
  const run = smoothstep(WALK_SPEED, RUN_SPEED, speed)
  const length = strideLength(speed)
  const cycle = figure.stride - MID_STANCE
  pose.leftToe = placeFoot(pose.leftFoot, 1, cycle, length, run, lift, share)
  pose.rightToe = placeFoot(pose.rightFoot, -1, cycle + 0.5, length, run, lift, share)

  // A walker is highest over the planted foot, and a runner lowest.
  const overFoot = Math.cos(cycle * 2 * TAU)
  const onLeft = Math.cos(cycle * TAU)
  const leftBack = Math.sin(cycle * TAU)
  const bank = clamp(figure.turnRate * speed * -0.025, -0.22, 0.22)
  const height = lerp(-0.043 + overFoot * 0.024, -0.04 - overFoot * 0.055, run)
  pose.stretch *= 1 - share
  pull(pose.hipsShift, onLeft * lerp(0.022, 0.01, run), height, run * 0.02, share)
  pull(pose.hips, lerp(0.03, 0.28, run), leftBack * 0.14, bank, share)
  pull(
    pose.chest,
    lerp(lean, 0.2, run),
    leftBack * lerp(-0.28, -0.42, run),
    onLeft * -lerp(waddle, 0.04, run),
    share
  )
  pull(
    pose.head,
    lerp(-0.03, -0.36, run) + overFoot * 0.025,
    leftBack * lerp(0.11, 0.22, run),
    onLeft * 0.05,
    share
  )
  pose.hair.x += Math.sin(cycle * 2 * TAU) * lerp(0.12, 0.2, run) * share
  pose.cape.z += leftBack * 0.12 * share
  pose.frown += run * 0.12 * share
  pose.mouth += run * 0.35 * share

  const pump = leftBack * lerp(swing, 0.25, run)
  const hang = lerp(-0.3, -0.15, run)
  pull(pose.leftHand, 0.18, hang + pump * run * 0.35, 0.06 + pump, share)
  if (grip === 'bare')
    return pull(pose.rightHand, -0.18, hang - pump * run * 0.35, 0.06 - pump, share)
  pull(pose.rightHand, -0.24, -0.17, 0.2 - pump * 0.45, share)
  pull(pose.weapon, 1.05 + leftBack * 0.14, -0.25, 0.15, share)
}
