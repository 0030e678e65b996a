import {
  type Color,
  DynamicDrawUsage,
  Float32BufferAttribute,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  type Mesh,
  ShaderMaterial,
} from 'three'
import type { Vec3 } from '@config/types/geometry'
import { createMesh } from '../layers'
import { PREMULTIPLIED } from '../materials/glow'
import { SHAPE, type Shape, SHAPE_VARYINGS_GLSL, shapeFragmentShader } from '../materials/shapes'

const ATTRIBUTES = ['placeAndRadius', 'reachAndShape', 'paint', 'turn']
const STRIDE = 13

const vertexShader = /* glsl */ `
  attribute vec4 placeAndRadius, reachAndShape, paint;
  attribute float turn;
  ${SHAPE_VARYINGS_GLSL}

  vec2 corner(vec2 reach) {
    vec2 along = length(reach) > 1e-4 ? normalize(reach) : vec2(cos(turn), sin(turn));
    return (along * position.x + vec2(-along.y, along.x) * position.y) * placeAndRadius.w;
  }

  void main() {
    float radius = placeAndRadius.w;
    tint = paint;
    #ifdef ON_FLOOR
      vec3 reach = vec3(reachAndShape.x, -reachAndShape.z, 0.);
      vec2 offset = corner(reach.xy) + reach.xy * position.x;
      vec4 seen = viewMatrix * vec4(placeAndRadius.xyz + vec3(offset.x, 0., -offset.y), 1.);
    #else
      vec3 reach = mat3(viewMatrix) * reachAndShape.xyz;
      vec4 seen = viewMatrix * vec4(placeAndRadius.xyz, 1.);
      float depth = max(.01, -seen.z);
      // Light that would fill much of the picture fades, so that a close-up never flashes.
      float cover = sqrt(radius * (radius + length(reach.xy))) * projectionMatrix[1][1] / depth;
      if (reachAndShape.w < ${SHAPE.ring}.5) tint.a *= 1. - smoothstep(.35, 1., cover);
      seen.xyz += reach * position.x + vec3(corner(reach.xy), 0.);
      // Drawn where the front of a ball would be, so that floors and figures don't slice it.
      seen.xyz *= max(.6, 1. - radius / depth);
    #endif
    spot = vec4(position.xy, length(reach.xy) / radius, reachAndShape.w);
    gl_Position = projectionMatrix * seen;
  }
`

/** Flat shapes, listed afresh for each frame and drawn in that order with one call. */
export class Sprites<Drawn extends Shape = Shape> {
  readonly mesh: Mesh
  private readonly geometry = new InstancedBufferGeometry()
  private readonly material: ShaderMaterial
  private readonly buffer: InstancedInterleavedBuffer
  private count = 0

  /** Floor marks lie flat, and other sprites face the camera. Any beyond `capacity` are left out. */
  constructor(layer: 'floorMarks' | 'sprites', shapes: Drawn[], capacity: number) {
    this.buffer = new InstancedInterleavedBuffer(new Float32Array(capacity * STRIDE), STRIDE)
    this.buffer.setUsage(DynamicDrawUsage)
    this.geometry.setIndex([0, 1, 2, 0, 2, 3])
    this.geometry.setAttribute(
      'position',
      new Float32BufferAttribute([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0], 3)
    )
    ATTRIBUTES.forEach((name, index) => {
      const size = Math.min(4, STRIDE - index * 4)
      this.geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, size, index * 4))
    })
    const defines = { ON_FLOOR: layer === 'floorMarks' }
    this.material = new ShaderMaterial({
      ...PREMULTIPLIED,
      defines,
      vertexShader,
      fragmentShader: shapeFragmentShader(shapes),
    })
    this.mesh = createMesh(this.geometry, this.material, layer)
    this.mesh.frustumCulled = false
  }

  add(
    shape: Drawn,
    at: Vec3,
    radius: number,
    color: Readonly<Color>,
    alpha: number,
    turn = 0
  ): void {
    this.write(shape, at, radius, color, alpha, turn, 0, 0, 0)
  }

  /** A shape drawn out into a capsule, which reaches `reach` each way along `direction`. */
  streak(
    shape: Drawn,
    at: Vec3,
    radius: number,
    color: Readonly<Color>,
    alpha: number,
    direction: Vec3,
    reach: number
  ): void {
    this.write(
      shape,
      at,
      radius,
      color,
      alpha,
      0,
      direction.x * reach,
      direction.y * reach,
      direction.z * reach
    )
  }

  /** Hands over what has been added since the last flush. */
  flush(): void {
    this.geometry.instanceCount = this.count
    this.mesh.visible = this.count > 0
    this.buffer.needsUpdate = true
    this.count = 0
  }

  dispose(): void {
    this.geometry.dispose()
    this.material.dispose()
  }

  private write(
    shape: Drawn,
    at: Vec3,
    radius: number,
    color: Readonly<Color>,
    alpha: number,
    turn: number,
    reachX: number,
    reachY: number,
    reachZ: number
  ): void {
    if (alpha < 0.01 || radius < 0.002 || this.count === this.buffer.count) return
    const values = this.buffer.array
    let index = this.count++ * STRIDE
    values[index++] = at.x
    values[index++] = at.y
    values[index++] = at.z
    values[index++] = radius
    values[index++] = reachX
    values[index++] = reachY
    values[index++] = reachZ
    values[index++] = shape
    values[index++] = color.r
    values[index++] = color.g
    values[index++] = color.b
    values[index++] = alpha
    values[index] = turn
  }
}
