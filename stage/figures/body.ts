import { Matrix4, Quaternion, Vector3 } from 'three'
import { CLASH_POINT } from '@config/motion'
import type { Vec3 } from '@config/types/geometry'
import type { Grip } from '@modules/posing/grip'
import type { Pose } from '@modules/posing/pose'
import { defineLimb, hinge, type Limb, makeTurn, pin, reachFor } from './joints'
import { BODY_PIVOTS } from '@config/skeleton'

/** From the wrist to the middle of the fist. */
const FIST = 0.085
const TOES_OUT = 0.18

const pivot = (name: keyof typeof BODY_PIVOTS, side = 1): Vector3 => {
  const [x, y, z] = BODY_PIVOTS[name]
  return new Vector3(x * side, y, z)
}

export const HIPS = pivot('hips')
const CHEST = pivot('chest')
const CLASH = new Vector3(0, CLASH_POINT.height, CLASH_POINT.ahead)
const HELD_OUT = new Vector3(0.86, 0, 0.5)
const ELBOW_WHEN_HELD_OUT = new Vector3(0.42, -0.55, -0.72)
const BARREL_UP = new Matrix4().makeRotationX(-Math.PI / 2)

const root = new Vector3()
const end = new Vector3()
const pole = new Vector3()
const pointing = new Vector3()
const wanted = new Vector3()
const steer = new Quaternion()
const turn = new Matrix4()

/**
 * Carries the elbow of an arm held out along the shortest arc to where the arm points, so that it
 * can't flip over. Above a hand on the hip, it also sticks out.
 */
function aimElbow(elbow: Vector3, hand: Vec3, sign: number): void {
  pointing.set(hand.x * sign, hand.y, hand.z).normalize()
  const carried = ELBOW_WHEN_HELD_OUT.dot(pointing) / (1 + HELD_OUT.dot(pointing))
  elbow.addVectors(HELD_OUT, pointing).multiplyScalar(-carried).add(ELBOW_WHEN_HELD_OUT)
  elbow.x = (elbow.x + 1.6 * Math.min(0, pointing.y) ** 4) * sign
}

/** The arm and leg of one side. Each matrix takes the T-pose to the pose. */
class Side {
  readonly arm = new Matrix4()
  readonly fore = new Matrix4()
  readonly hand = new Matrix4()
  readonly leg = new Matrix4()
  readonly shin = new Matrix4()
  readonly foot = new Matrix4()
  readonly fist = new Vector3()
  readonly ankle = new Vector3()
  private readonly sign: number
  private readonly wrist: Vector3
  private readonly restAnkle: Vector3
  private readonly armLimb: Limb
  private readonly legLimb: Limb

  constructor(sign: 1 | -1) {
    this.sign = sign
    this.wrist = pivot('hand', sign)
    this.restAnkle = pivot('foot', sign)
    const restFist = this.wrist.clone().setX(this.wrist.x + FIST * sign)
    this.armLimb = defineLimb(
      pivot('arm', sign),
      pivot('fore', sign),
      restFist,
      new Vector3(0, 0, -1)
    )
    this.legLimb = defineLimb(
      pivot('leg', sign),
      pivot('shin', sign),
      this.restAnkle,
      new Vector3(0, 0, 1)
    )
  }

  poseArm(chest: Matrix4, hand: Vec3): void {
    root.copy(this.armLimb.root).applyMatrix4(chest)
    aimElbow(pole, hand, this.sign)
    reachFor(this.armLimb, root, this.fist.addVectors(root, hand), pole, this.arm, this.fore)
    this.hand.copy(this.fore)
  }

  turnWrist(wrist: Vec3): void {
    hinge(this.hand, this.fore, this.wrist, wrist)
  }

  /** Rolls the fist about the forearm until it closes round a handle, which lies along `weapon`'s Y. */
  closeFistOn(weapon: Matrix4): void {
    pointing.setFromMatrixColumn(weapon, 1)
    const up = pointing.dot(end.setFromMatrixColumn(this.fore, 1))

    this.hand.multiply(pin(turn.makeRotationX(up * -1.4), this.wrist, this.wrist))
  }

  poseLeg(hips: Matrix4, sole: Vec3, toe: number): void {
    root.copy(this.legLimb.root).applyMatrix4(hips)
    this.ankle.set(sole.x, sole.y + this.restAnkle.y, sole.z)
    // The knee points ahead of a leg that hangs, and up from one that kicks.
    pole.set(this.sign * 0.03, this.ankle.z - root.z, root.y - this.ankle.y)
    reachFor(this.legLimb, root, this.ankle, pole, this.leg, this.shin)
    pin(makeTurn(this.foot, toe, this.sign * TOES_OUT, 0), this.restAnkle, this.ankle)
  }
}

/** The trunk, limbs and weapon that every character shares, solved from a pose in its own space. */
export class Body {
  readonly hips = new Matrix4()
  readonly chest = new Matrix4()
  readonly left = new Side(1)
  readonly right = new Side(-1)
  readonly weapon = new Matrix4()

  /** Only what it takes to find the weapon, which is all that trails and loose weapons need. */
  poseWeaponArm(pose: Pose, grip: Grip): void {
    pin(
      makeTurn(this.hips, pose.hips.x, pose.hips.y, pose.hips.z),
      HIPS,
      end.addVectors(HIPS, pose.hipsShift)
    )
    hinge(this.chest, this.hips, CHEST, pose.chest)
    this.right.poseArm(this.chest, pose.rightHand)
    if (grip === 'bare') return

    const { weapon } = this
    makeTurn(weapon, pose.weapon.x, pose.weapon.y, pose.weapon.z)
    if (pose.meet > 0) {
      pointing.setFromMatrixColumn(weapon, 1)
      wanted
        .subVectors(CLASH, this.right.fist)
        .normalize()
        .lerp(pointing, 1 - pose.meet)
        .normalize()
      weapon.premultiply(
        turn.makeRotationFromQuaternion(steer.setFromUnitVectors(pointing, wanted))
      )
    }
    weapon
      .multiply(grip === 'gun' ? BARREL_UP : turn.makeRotationY(pose.edge))
      .setPosition(this.right.fist)
  }

  poseWhole(pose: Pose, grip: Grip): void {
    this.poseWeaponArm(pose, grip)
    if (grip !== 'bare') this.right.closeFistOn(this.weapon)
    this.left.poseArm(this.chest, pose.leftHand)
    this.left.turnWrist(pose.wrist)
    this.left.poseLeg(this.hips, pose.leftFoot, pose.leftToe)
    this.right.poseLeg(this.hips, pose.rightFoot, pose.rightToe)
  }
}
