import { Color, LinearSRGBColorSpace } from 'three'

const colors = new Map<string, Color>()

/** An sRGB hex colour, left as it is: the stage's shaders write screen values themselves. */
export function screenColor(hex: string): Readonly<Color> {
  let color = colors.get(hex)
  if (!color) {
    color = new Color().setStyle(hex, LinearSRGBColorSpace)
    colors.set(hex, color)
  }
  return color
}

/** A gamma of 2.2, to within one part in 255. Roots cost much less than a power. */
export const TO_SCREEN_GLSL = /* glsl */ `
  vec3 toScreen(vec3 linear) {
    vec3 root = sqrt(max(linear, 0.));
    return root + .073 * (sqrt(root) - linear);
  }
`
