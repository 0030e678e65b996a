import {
  CustomBlending,
  OneFactor,
  OneMinusSrcAlphaFactor,
  ShaderMaterial,
  type ShaderMaterialParameters,
} from 'three'
import { TO_SCREEN_GLSL } from './screenColor'

/** Adds light while hiding only part of what is behind, which keeps a glow's hue on a bright sky. */
export const PREMULTIPLIED: ShaderMaterialParameters = {
  transparent: true,
  depthWrite: false,
  blending: CustomBlending,
  blendSrc: OneFactor,
  blendDst: OneMinusSrcAlphaFactor,
}

const vertexShader = /* glsl */ `
  uniform vec2 fadeRange;
  varying vec4 tint;
  varying vec3 facing, toEye;
  ${TO_SCREEN_GLSL}

  void main() {
    vec4 seen = modelViewMatrix * vec4(position, 1.);
    float fade = smoothstep(fadeRange.x, fadeRange.y, length(seen.xyz));
    tint = vec4(toScreen(color.rgb), color.a * fade);
    facing = normalMatrix * normal;
    toEye = normalize(-seen.xyz);
    gl_Position = projectionMatrix * seen;
  }
`

const fragmentShader = /* glsl */ `
  varying vec4 tint;
  varying vec3 facing, toEye;

  void main() {
    float squareOn = dot(normalize(facing), toEye);
    float depth = 1. - sqrt(max(0., 1. - squareOn * squareOn));
    float strength = min(1., depth * depth * 2.6) * tint.a * .9;
    gl_FragColor = vec4(tint.rgb * strength, strength * .45);
  }
`

/** A shell of light, brightest through its middle. It fades out between two distances from the lens. */
export function createGlowMaterial(goneAt: number, wholeAt: number): ShaderMaterial {
  const uniforms = { fadeRange: { value: [goneAt, wholeAt] } }
  return new ShaderMaterial({
    ...PREMULTIPLIED,
    vertexColors: true,
    uniforms,
    vertexShader,
    fragmentShader,
  })
}
