import { ShaderMaterial, type Texture } from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'

const vertexShader = /* glsl */ `
  varying vec2 spot;

  void main() {
    spot = uv;
    gl_Position = vec4(position.xy, 0., 1.);
  }
`

const fragmentShader = /* glsl */ `
  uniform sampler2D picture;
  varying vec2 spot;
  const vec2 PIXEL = 1. / vec2(${MOVIE_SIZE.width}, ${MOVIE_SIZE.height});
  const vec3 LUMA = vec3(.2126, .7152, .0722);

  vec3 tap(vec2 offset) {
    return textureLod(picture, spot + offset * PIXEL, 0.).rgb;
  }

  void main() {
    float a = dot(tap(vec2(-.5, -.5)), LUMA), b = dot(tap(vec2(.5, -.5)), LUMA);
    float c = dot(tap(vec2(-.5, .5)), LUMA), d = dot(tap(vec2(.5, .5)), LUMA);
    vec2 edge = vec2(a + b - c - d, b + d - a - c);
    vec2 along = edge * .6 / (length(edge) + .02);
    gl_FragColor = vec4((tap(along) + tap(-along)) * .5, 1.);
  }
`

/** The short form of FXAA: it blurs each edge along its own direction. */
export function createFxaaMaterial(picture: Texture): ShaderMaterial {
  const uniforms = { picture: { value: picture } }
  return new ShaderMaterial({
    depthTest: false,
    depthWrite: false,
    uniforms,
    vertexShader,
    fragmentShader,
  })
}
