import {
  BufferAttribute,
  BufferGeometry,
  type Color,
  DoubleSide,
  DynamicDrawUsage,
  type Mesh,
  ShaderMaterial,
} from 'three'
import type { Vec3 } from '@config/types/geometry'
import { lerp } from '@modules/math/scalar'
import { createMesh } from '../layers'
import { PREMULTIPLIED } from '../materials/glow'

/** Every ribbon has this many rungs. */
export const RIBBON_RUNGS = 12
const MOST_RIBBONS = 36
const POINTS_PER_RIBBON = RIBBON_RUNGS * 3
const CORNERS_PER_RIBBON = (RIBBON_RUNGS - 1) * 12

const vertexShader = /* glsl */ `
  attribute vec4 paint;
  varying vec4 tint;

  void main() {
    vec4 seen = viewMatrix * vec4(position, 1.);
    // Fainter where a metre fills much of the picture, so that a close-up never flashes.
    tint = vec4(paint.rgb, paint.a * smoothstep(.3, 1.8, -seen.z / projectionMatrix[1][1]));
    gl_Position = projectionMatrix * seen;
  }
`

const fragmentShader = /* glsl */ `
  varying vec4 tint;

  void main() {
    gl_FragColor = vec4(tint.rgb, .85) * smoothstep(.05, .9, tint.a);
  }
`

function ribbonCorners(): number[] {
  const corners: number[] = []
  for (let rung = 0; rung < MOST_RIBBONS * RIBBON_RUNGS; rung++) {
    if (rung % RIBBON_RUNGS === RIBBON_RUNGS - 1) continue
    for (const point of [rung * 3, rung * 3 + 1]) {
      corners.push(point, point + 1, point + 3, point + 1, point + 4, point + 3)
    }
  }
  return corners
}

/** The trails of blades and engines, listed afresh for each frame and drawn with one call. */
export class Ribbons {
  readonly mesh: Mesh
  private readonly geometry = new BufferGeometry()
  private readonly material = new ShaderMaterial({
    ...PREMULTIPLIED,
    side: DoubleSide,
    vertexShader,
    fragmentShader,
  })
  private readonly places = new BufferAttribute(
    new Float32Array(MOST_RIBBONS * POINTS_PER_RIBBON * 3),
    3
  )
  private readonly paints = new BufferAttribute(
    new Float32Array(MOST_RIBBONS * POINTS_PER_RIBBON * 4),
    4
  )
  private points = 0

  constructor() {
    this.geometry.setIndex(ribbonCorners())
    this.geometry.setAttribute('position', this.places.setUsage(DynamicDrawUsage))
    this.geometry.setAttribute('paint', this.paints.setUsage(DynamicDrawUsage))
    this.mesh = createMesh(this.geometry, this.material, 'trails')
    this.mesh.frustumCulled = false
  }

  /** One cross-section: bright at its crest, and fading to nothing at both edges. */
  addRung(edge: Vec3, crest: Vec3, otherEdge: Vec3, color: Readonly<Color>, alpha: number): void {
    if (this.points === this.places.count) return
    this.addPoint(edge, color, 0)
    this.addPoint(crest, color, alpha)
    this.addPoint(otherEdge, color, 0)
  }

  /** Hands over what has been added since the last flush. */
  flush(): void {
    this.geometry.setDrawRange(0, (this.points / POINTS_PER_RIBBON) * CORNERS_PER_RIBBON)
    this.mesh.visible = this.points > 0
    this.places.needsUpdate = true
    this.paints.needsUpdate = true
    this.points = 0
  }

  dispose(): void {
    this.geometry.dispose()
    this.material.dispose()
  }

  private addPoint({ x, y, z }: Vec3, { r, g, b }: Readonly<Color>, alpha: number): void {
    const heat = alpha * alpha * 0.6
    this.places.setXYZ(this.points, x, y, z)
    this.paints.setXYZW(this.points++, lerp(r, 1, heat), lerp(g, 1, heat), lerp(b, 1, heat), alpha)
  }
}
