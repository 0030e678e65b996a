import { Euler, Matrix4, Vector3 } from 'three'
import type { Vec3 } from '@config/types/geometry'

/** Two bones and the joint between them, as they lie in the T-pose. */
export interface Limb {
  root: Vector3
  joint: Vector3
  upperLength: number
  lowerLength: number
  /** Turns the model's axes into the limb's own: along it, towards its bend, and across. */
  restAxes: Matrix4
}

const euler = new Euler()
const local = new Matrix4()
const reach = new Vector3()
const bend = new Vector3()
const across = new Vector3()
const along = new Vector3()
const outward = new Vector3()
const joint = new Vector3()

export function defineLimb(
  root: Vector3,
  middle: Vector3,
  end: Vector3,
  bendsTowards: Vector3
): Limb {
  const direction = end.clone().sub(root).normalize()
  const restAxes = new Matrix4().makeBasis(
    direction,
    bendsTowards,
    direction.clone().cross(bendsTowards)
  )
  return {
    root,
    joint: middle,
    upperLength: root.distanceTo(middle),
    lowerLength: middle.distanceTo(end),
    restAxes: restAxes.transpose(),
  }
}

/** Keeps a matrix's turn and scale, and moves it so that it takes `rest` to `posed`. */
export function pin(matrix: Matrix4, rest: Vec3, posed: Vec3): Matrix4 {
  const cells = matrix.elements
  const { x, y, z } = rest
  cells[12] = posed.x - cells[0] * x - cells[4] * y - cells[8] * z
  cells[13] = posed.y - cells[1] * x - cells[5] * y - cells[9] * z
  cells[14] = posed.z - cells[2] * x - cells[6] * y - cells[10] * z
  return matrix
}

/** Tips, then leans, then turns, which is how every turn in a pose is meant. */
export function makeTurn(matrix: Matrix4, tip: number, turn: number, lean: number): Matrix4 {
  return matrix.makeRotationFromEuler(euler.set(tip, turn, lean, 'YZX'))
}

export function hinge(bone: Matrix4, parent: Matrix4, pivot: Vec3, { x, y, z }: Vec3): void {
  bone.multiplyMatrices(parent, pin(makeTurn(local, x, y, z), pivot, pivot))
}

function layBone(bone: Matrix4, limb: Limb, rest: Vector3, from: Vector3, to: Vector3): void {
  along.subVectors(to, from).normalize()
  bone.makeBasis(along, outward.crossVectors(across, along), across).multiply(limb.restAxes)
  pin(bone, rest, from)
}

/**
 * Bends a limb that starts at `root` so that it ends at `end`, with its joint towards `pole`.
 * If `end` is out of reach, it is moved to where the limb does end.
 */
export function reachFor(
  limb: Limb,
  root: Vector3,
  end: Vector3,
  pole: Vec3,
  upper: Matrix4,
  lower: Matrix4
): void {
  const { upperLength, lowerLength } = limb
  const wanted = reach.subVectors(end, root).length()
  const span = Math.min(Math.max(wanted, 0.1), upperLength + lowerLength - 0.001)
  reach.divideScalar(wanted)
  end.copy(root).addScaledVector(reach, span)

  across.crossVectors(reach, pole).normalize()
  bend.crossVectors(across, reach)
  const toJoint = (span * span + upperLength * upperLength - lowerLength * lowerLength) / (2 * span)
  const bulge = Math.sqrt(Math.max(0, upperLength * upperLength - toJoint * toJoint))
  joint.copy(root).addScaledVector(reach, toJoint).addScaledVector(bend, bulge)
  layBone(upper, limb, limb.root, root, joint)
  layBone(lower, limb, limb.joint, joint, end)
}
