import { Matrix4, Vector3 } from 'three'
import { clamp } from '@modules/math/scalar'
import type { Pose } from '@modules/posing/pose'
import type { StageAsset } from '../assets/parseAsset'
import type { Body } from './body'
import { hinge, pin } from './joints'

/** Shrinking an eye or the mouth this far uncovers the closed one that is drawn beneath it. */
const HIDDEN = 0.001
const QUIETEST_MOUTH = 0.12
const DEEPEST_FROWN = 0.3
const LEFT_BROW_AXIS = new Vector3(0.4, 0.2, 0.9).normalize()
const RIGHT_BROW_AXIS = new Vector3(0.4, -0.2, -0.9).normalize()
const LIMB_BONES = ['arm', 'fore', 'hand', 'leg', 'shin', 'foot'] as const

const local = new Matrix4()

/** Adds one character's head, face and cape to a body, and packs every bone for the toy shader. */
export class Skin {
  readonly boneRows: Float32Array
  readonly bones: Record<string, Matrix4>
  private readonly pivots: Record<string, Vector3> = {}
  private readonly inOrder: Matrix4[]

  constructor(body: Body, joints: StageAsset['joints']) {
    this.bones = { hips: body.hips, chest: body.chest }
    for (const name of LIMB_BONES) {
      this.bones[`${name}L`] = body.left[name]
      this.bones[`${name}R`] = body.right[name]
    }
    for (const { name, pivot } of joints) this.pivots[name] = pivot
    this.inOrder = joints.map(({ name }) => (this.bones[name] ??= new Matrix4()))
    this.boneRows = new Float32Array(joints.length * 12)
  }

  /** Call it once the body has taken the same pose. */
  follow(pose: Pose): void {
    const { bones, pivots } = this
    hinge(bones.head, bones.chest, pivots.head, pose.head)
    hinge(bones.cape, bones.chest, pivots.cape, pose.cape)
    hinge(bones.hair, bones.head, pivots.hair, pose.hair)

    const eye = pose.squint > 0.5 ? HIDDEN : 1
    const frown = clamp(pose.frown, -DEEPEST_FROWN, DEEPEST_FROWN)
    const isOpen = pose.mouth > QUIETEST_MOUTH
    const gape = isOpen ? 0.25 + 0.8 * pose.mouth : HIDDEN
    this.setFeature(bones.eyeL, pivots.eyeL, local.makeScale(eye, eye, eye))
    this.setFeature(bones.eyeR, pivots.eyeR, local)
    this.setFeature(bones.browL, pivots.browL, local.makeRotationAxis(LEFT_BROW_AXIS, frown))
    this.setFeature(bones.browR, pivots.browR, local.makeRotationAxis(RIGHT_BROW_AXIS, frown))
    this.setFeature(
      bones.mouth,
      pivots.mouth,
      local.makeScale(isOpen ? 1 : HIDDEN, gape, Math.min(1, gape))
    )
    this.pack()
  }

  private setFeature(bone: Matrix4, pivot: Vector3, change: Matrix4): void {
    bone.multiplyMatrices(this.bones.head, pin(change, pivot, pivot))
  }

  private pack(): void {
    const { boneRows, inOrder } = this
    let index = 0
    for (let bone = 0; bone < inOrder.length; bone++) {
      const cells = inOrder[bone].elements
      for (let row = 0; row < 3; row++) {
        boneRows[index++] = cells[row]
        boneRows[index++] = cells[row + 4]
        boneRows[index++] = cells[row + 8]
        boneRows[index++] = cells[row + 12]
      }
    }
  }
}
