import { type Color, ShaderMaterial, type Vector3, type Vector4 } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import { TO_SCREEN_GLSL } from './screenColor'

/** The light that is a figure's own. Its owner changes these in place. */
export interface OwnLight {
  /** A blade's middle in world space, and its linear colour. */
  lampPosition: Vector3
  lampColor: Color
  /** A screen colour, and the share of the figure that has turned into it while beaming. */
  wash: Vector4
}

/**
 * Each bone is three rows of a matrix, and a vertex follows two bones at most. Plain uniforms cost
 * a phone one call for each character, where three's own skinning would upload a texture.
 */
export const SKINNING_GLSL = /* glsl */ `
  uniform vec4 boneRows[BONE_ROWS];
  attribute vec4 skinIndex, skinWeight;

  mat3x4 skinning() {
    int first = int(skinIndex.x) * 3, second = int(skinIndex.y) * 3;
    return mat3x4(
      mix(boneRows[first], boneRows[second], skinWeight.y),
      mix(boneRows[first + 1], boneRows[second + 1], skinWeight.y),
      mix(boneRows[first + 2], boneRows[second + 2], skinWeight.y)
    );
  }
`

const SHARED_GLSL = /* glsl */ `
  varying vec4 paint;
  varying vec3 facing, toEye, lampLight;
  varying float halfwayScale;
  const vec3 TO_KEY = vec3(-.42, .52, .744);
`

const vertexShader = /* glsl */ `
  uniform vec3 lampPosition, lampColor;
  ${SHARED_GLSL}
  #ifdef BONE_ROWS
    ${SKINNING_GLSL}
  #endif

  void main() {
    vec3 posed = position, posedNormal = normal;
    #ifdef BONE_ROWS
      mat3x4 skin = skinning();
      posed = vec4(position, 1.) * skin;
      posedNormal = vec4(normal, 0.) * skin;
    #endif
    vec4 seen = modelViewMatrix * vec4(posed, 1.);
    paint = color;
    facing = normalize(normalMatrix * posedNormal);
    toEye = normalize(-seen.xyz);
    halfwayScale = 1. / length(TO_KEY + toEye);
    vec3 toLamp = (viewMatrix * vec4(lampPosition, 1.) - seen).xyz;
    lampLight = lampColor * max(0., dot(facing, toLamp)) / (1. + 6. * dot(toLamp, toLamp));
    gl_Position = projectionMatrix * seen;
  }
`

const fragmentShader = /* glsl */ `
  uniform vec4 wash;
  ${SHARED_GLSL}
  ${TO_SCREEN_GLSL}

  void main() {
    vec3 n = normalize(facing);
    float facingKey = dot(n, TO_KEY), facingEye = dot(n, toEye);
    vec3 lit = paint.rgb * (mix(GROUND, SKY, n.y * .5 + .5) + KEY * smoothstep(0., .8, facingKey));

    float edge = smoothstep(.42, .9, 1. - facingEye);
    vec3 rim = RIM_LEFT * max(0., n.y * .45 - n.x * .85) + RIM_RIGHT * max(0., n.x * .9 + n.y * .2);
    lit += (edge * rim + lampLight) * (.35 + paint.rgb * .6);

    // Alpha is the finish: 0 glows, .5 is matte and 1 is glossy.
    float gloss = max(0., paint.a * 2. - 1.);
    lit += gloss * smoothstep(.965, .992, (facingKey + facingEye) * halfwayScale) * vec3(.42, .38, .34);
    vec3 finished = toScreen(mix(paint.rgb, lit, clamp(paint.a * 2., 0., 1.)));
    gl_FragColor = vec4(mix(finished, wash.rgb + edge, wash.a), 1.);
  }
`

const glslVector = (rgb: readonly number[]): string => `vec3(${rgb.join()})`

/** Soft vinyl, tinted by its world. The lights follow the camera, so a face is lit from any side. */
export function createToyMaterial(
  look: WorldLook,
  light: OwnLight,
  boneRows?: Float32Array
): ShaderMaterial {
  const values = { ...light, boneRows }
  return new ShaderMaterial({
    vertexColors: true,
    // A world's lights never change, and as uniforms each pixel would have to fetch them.
    defines: {
      SKY: glslVector(look.sky),
      GROUND: glslVector(look.ground),
      KEY: glslVector(look.key),
      RIM_LEFT: glslVector(look.rimLeft),
      RIM_RIGHT: glslVector(look.rimRight),
      ...(boneRows && { BONE_ROWS: boneRows.length / 4 }),
    },
    uniforms: Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }])),
    vertexShader,
    fragmentShader,
  })
}
