import type { Frame } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'

/** A point in a view, in layout pixels from its top left. */
export interface ViewPoint {
  x: number
  y: number
}

export interface ViewInset {
  top: number
  right: number
  bottom: number
  left: number
}

/** What a live view draws. A movie has only the frame. */
export interface StagePicture {
  frame: Frame
  /** Figures that stand in a selection ring. */
  ringedIds?: readonly string[]
  /**
   * The edges that controls cover. The camera's target and field of view apply to the part inside,
   * and the picture carries on under the controls.
   */
  inset?: ViewInset
}

/** Questions about the picture that was drawn last. */
export interface StageQueries {
  /** The figure under a finger. Each has a touch area of at least 48 px, however small it is drawn. */
  pick(point: ViewPoint): string | null
  /** Where the ray through a point meets a level plane. A ray that misses gives a far point ahead. */
  pointOnLevel(point: ViewPoint, height: number): Vec3
  /** Where that ray meets the upright plane through `anchor` that faces the camera. */
  pointFacing(point: ViewPoint, anchor: Vec3): Vec3
  /** Null if it is behind the camera. */
  project(position: Vec3): ViewPoint | null
}

export interface ViewSize {
  width: number
  height: number
}

/** What a screen can ask of its live view. */
export interface StageHandle extends StageQueries {
  /** Keeps the view drawing for a while. Call it whenever the picture is about to change. */
  wake(): void
  /** A JPEG of any frame of the scene, drawn off screen once its models have loaded. */
  snapshot(frame: Frame, width: number, height: number): Promise<Uint8Array>
}
