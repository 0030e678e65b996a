import { ShaderMaterial } from 'three'
import { TO_SCREEN_GLSL } from './screenColor'

const vertexShader = /* glsl */ `
  varying vec3 tint;
  ${TO_SCREEN_GLSL}

  void main() {
    tint = toScreen(color.rgb);
    gl_Position = projectionMatrix * (modelViewMatrix * vec4(position, 1.));

    // A prop on the rim keeps its bearing in alpha, and is cut away when the camera is behind it.
    if (color.a < .95 && cameraPosition.y < 4.) {
      float bearing = color.a * 6.9813;
      if (dot(cameraPosition.xz, vec2(sin(bearing), -cos(bearing))) > 5.8) {
        gl_Position = vec4(2., 2., 2., 1.);
      }
    }
  }
`

const fragmentShader = /* glsl */ `
  varying vec3 tint;

  void main() {
    gl_FragColor = vec4(tint, 1.);
  }
`

/** For scenery, whose light is baked into its colours. */
export function createFlatMaterial(): ShaderMaterial {
  return new ShaderMaterial({ vertexColors: true, vertexShader, fragmentShader })
}
