import { BufferGeometry, Float32BufferAttribute, type Mesh, ShaderMaterial } from 'three'
import type { Motes } from '@config/catalog/worldLooks'
import { seededRandom } from '@modules/math/noise'
import { createMesh } from '../layers'
import { PREMULTIPLIED } from '../materials/glow'
import { screenColor } from '../materials/screenColor'
import { SHAPE, SHAPE_VARYINGS_GLSL, shapeFragmentShader } from '../materials/shapes'

const SHAPES = { glow: SHAPE.glow, flake: SHAPE.flake, bubble: SHAPE.bubble, star: SHAPE.sparkle }
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
]

const vertexShader = /* glsl */ `
  uniform float seconds, shape, size, wander, twinkle;
  uniform vec3 drift;
  attribute vec3 paint, cornerAndSeed;
  ${SHAPE_VARYINGS_GLSL}
  const vec3 ROOM = vec3(18., 7., 18.);

  void main() {
    float seed = cornerAndSeed.z;
    vec3 inRoom = fract(position + drift * seconds * (.7 + .6 * seed) / ROOM);
    vec3 stray = sin(seconds * vec3(.5, .7, .6) * (.6 + seed) + position.yzx * 40.) * wander;
    vec4 seen = viewMatrix * vec4((inRoom - vec3(.5, 0., .5)) * ROOM + stray, 1.);

    // Each fades out before it wraps round the room, and before it can blot the lens.
    vec3 inside = smoothstep(0., .06, min(inRoom, 1. - inRoom));
    float shine = 1. - twinkle * (.5 + .5 * sin(seconds * (1.2 + seed) + position.x * 60.));
    tint = vec4(paint, inside.x * inside.y * inside.z * shine * smoothstep(1.5, 3., -seen.z));
    spot = vec4(cornerAndSeed.xy, 0., shape);
    seen.xy += cornerAndSeed.xy * size * (.6 + .8 * seed);
    gl_Position = projectionMatrix * seen;
  }
`

/** A world's fireflies, snow or embers. The shader moves them all from its `seconds` uniform. */
export function createMotes({
  shape,
  colors,
  count,
  size,
  drift,
  wander,
  twinkle,
}: Motes): Mesh<BufferGeometry, ShaderMaterial> {
  const random = seededRandom(count)
  const lists = { position: [] as number[], paint: [] as number[], cornerAndSeed: [] as number[] }
  const corners: number[] = []
  for (let mote = 0; mote < count; mote++) {
    const start = [random(), random(), random()]
    const seed = random()
    const { r, g, b } = screenColor(colors[mote % colors.length])
    for (const corner of CORNERS) {
      lists.position.push(...start)
      lists.paint.push(r, g, b)
      lists.cornerAndSeed.push(...corner, seed)
    }
    corners.push(...[0, 1, 2, 0, 2, 3].map((corner) => mote * 4 + corner))
  }
  const geometry = new BufferGeometry().setIndex(corners)
  for (const [name, list] of Object.entries(lists))
    geometry.setAttribute(name, new Float32BufferAttribute(list, 3))

  const uniforms = {
    seconds: { value: 0 },
    shape: { value: SHAPES[shape] },
    size: { value: size },
    drift: { value: drift },
    wander: { value: wander },
    twinkle: { value: twinkle },
  }
  const material = new ShaderMaterial({
    ...PREMULTIPLIED,
    uniforms,
    vertexShader,
    fragmentShader: shapeFragmentShader([SHAPES[shape]]),
  })
  const mesh = createMesh(geometry, material, 'motes')
  mesh.frustumCulled = false
  return mesh
}
