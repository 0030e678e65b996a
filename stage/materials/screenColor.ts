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

export const TO_SCREEN_GLSL = /* glsl */ `
  vec3 toScreen(vec3 linear) {
    return pow(max(linear, 0.), vec3(.4545));
  }
`
