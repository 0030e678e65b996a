import { PerspectiveCamera, Plane, Ray, Vector3 } from 'three'
import type { CameraFrame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp } from '@modules/math/scalar'
import type { ViewInset, ViewPoint, ViewSize } from './types'

const NO_INSET: ViewInset = { top: 0, right: 0, bottom: 0, left: 0 }
/** Just beyond the sky. */
const FAR = 460
/** Where a ray that meets nothing is taken to end. */
const FAR_AHEAD = 40

const ray = new Ray()
const plane = new Plane()
const scratch = new Vector3()

/** The camera, and the way between points in the view and points on the stage. */
export class Lens {
  readonly camera = new PerspectiveCamera(40, 1, 1, FAR)
  private width = 1
  private height = 1

  aim(
    { position, target, fov }: CameraFrame,
    { width, height }: ViewSize,
    inset: ViewInset = NO_INSET
  ): void {
    const { camera } = this
    this.width = width
    this.height = height
    camera.position.copy(position)
    camera.lookAt(target.x, target.y, target.z)
    camera.updateMatrixWorld()
    camera.fov = fov
    // The layers of a face are 3 mm apart, so a 16-bit depth buffer needs the near plane far out.
    camera.near = clamp(
      Math.min(camera.position.distanceTo(target) * 0.13, position.y * 0.8),
      0.25,
      2
    )
    const clearWidth = Math.max(1, width - inset.left - inset.right)
    const clearHeight = Math.max(1, height - inset.top - inset.bottom)
    camera.setViewOffset(clearWidth, clearHeight, -inset.left, -inset.top, width, height)
  }

  /** In metres, as far away as a position is. It is negative behind the camera. */
  pictureHeightAt(position: Vec3): number {
    const depth = -scratch.copy(position).applyMatrix4(this.camera.matrixWorldInverse).z
    return (2 * depth) / this.camera.projectionMatrix.elements[5]
  }

  /** How many layout pixels a metre covers at a position. */
  pixelsPerMetre(position: Vec3): number {
    return this.height / this.pictureHeightAt(position)
  }

  project(position: Vec3): ViewPoint | null {
    if (scratch.copy(position).applyMatrix4(this.camera.matrixWorldInverse).z >= 0) return null
    const { x, y } = scratch.applyMatrix4(this.camera.projectionMatrix)
    return { x: ((x + 1) / 2) * this.width, y: ((1 - y) / 2) * this.height }
  }

  pointOnLevel(point: ViewPoint, height: number): Vec3 {
    plane.setComponents(0, 1, 0, -height)
    return { ...this.meetPlane(point), y: height }
  }

  pointFacing(point: ViewPoint, anchor: Vec3): Vec3 {
    this.camera.getWorldDirection(plane.normal).setY(0).normalize()
    plane.constant = -plane.normal.dot(anchor)
    return this.meetPlane(point)
  }

  private meetPlane(point: ViewPoint): Vec3 {
    ray.origin.copy(this.camera.position)
    ray.lookAt(
      scratch
        .set((point.x / this.width) * 2 - 1, 1 - (point.y / this.height) * 2, 0.5)
        .unproject(this.camera)
    )
    const distance: number | null = ray.distanceToPlane(plane)
    const { x, y, z } = ray.at(Math.min(distance ?? FAR_AHEAD, FAR_AHEAD), scratch)
    return { x, y, z }
  }
}
