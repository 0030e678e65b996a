/** What a sprite or a mote can look like. Those up to `burst` are light, and the rest are solid. */
export const SHAPE = {
  haze: 0,
  glow: 1,
  bolt: 2,
  sparkle: 3,
  burst: 4,
  ring: 5,
  star: 6,
  puff: 7,
  flake: 8,
  bubble: 9,
  shadow: 10,
} as const

export type Shape = (typeof SHAPE)[keyof typeof SHAPE]

export const SHAPE_VARYINGS_GLSL = /* glsl */ `
  varying vec4 tint;
  // Across the quad from -1 to 1, then how many radii longer than wide each half is, then the shape.
  varying vec4 spot;
`

/** Every shape is drawn by formula, so the stage needs no textures. */
const FORMULAS: Record<Shape, string> = {
  [SHAPE.haze]: /* glsl */ `return light(falloff * falloff, 0.);`,
  [SHAPE.glow]: /* glsl */ `return light(falloff * falloff * 1.6, within(.3, .25, radius));`,
  [SHAPE.bolt]: /* glsl */ `return light(within(1., .55, radius), within(.42, .2, radius));`,
  [SHAPE.sparkle]: /* glsl */ `
    float arms = sqrt(abs(point.x)) + sqrt(abs(point.y));
    return light(max(within(1., .15, arms), falloff * falloff), within(.75, .3, arms));
  `,
  [SHAPE.burst]: /* glsl */ `
    float angle = angleOf(point);
    float spike = abs(fract(angle * 1.5915) * 2. - 1.);
    float reach = .36 + spike * spike * (.46 + .17 * cos(angle * 5.));
    float rays = within(reach, pixel * 2., radius);
    return mix(light(falloff * falloff, 0.), solid(mix(tint.rgb, vec3(1.), within(.75, .4, radius / reach)), 1.), rays);
  `,
  [SHAPE.ring]: /* glsl */ `
    float offLine = abs(radius - .82);
    return light(within(.18, .2, offLine) * .8, within(.035 + pixel, pixel * 1.5, offLine));
  `,
  [SHAPE.star]: /* glsl */ `
    float fromPoint = abs(fract(angleOf(point) * .7958 + .5) - .5) * 1.2566;
    float outward = radius * cos(fromPoint - 1.1);
    return solid(mix(tint.rgb, vec3(1.), falloff * falloff * .6), within(.44, pixel * 1.5, outward));
  `,
  // Six round lobes about a middle.
  [SHAPE.puff]: /* glsl */ `
    float lobe = (floor(angleOf(point) * .9549) + .5) * 1.0472;
    float outside = min(radius - .6, distance(point, vec2(sin(lobe), cos(lobe)) * .56) - .38 - .05 * sin(lobe * 2.));
    float sunlit = within(1.05, .6, distance(point, vec2(-.2, .3)));
    return solid(mix(tint.rgb * vec3(.96, .88, .98), tint.rgb + .14, sunlit), within(0., .1 + pixel, outside));
  `,
  [SHAPE.flake]: /* glsl */ `return solid(tint.rgb, within(1., .5, radius));`,
  [SHAPE.bubble]: /* glsl */ `
    float glint = within(.24, .12, distance(point, vec2(-.35, .4)));
    float skin = within(1., pixel * 1.5, radius) * (.12 + .7 * smoothstep(.6, 1., radius));
    return light(skin, glint);
  `,
  [SHAPE.shadow]: /* glsl */ `return solid(tint.rgb, within(1., .7, radius));`,
}

/** Name only the shapes that are needed: each one makes the shader longer to compile and to run. */
export const shapeFragmentShader = (shapes: Shape[]): string => /* glsl */ `
  ${SHAPE_VARYINGS_GLSL}

  float within(float edge, float blur, float value) {
    return 1. - smoothstep(edge - blur, edge, value);
  }

  vec4 light(float halo, float core) {
    return vec4(mix(tint.rgb * halo, vec3(1.), core), max(halo * .55, core));
  }

  vec4 solid(vec3 paint, float cover) {
    return vec4(paint, 1.) * cover;
  }

  float angleOf(vec2 point) {
    return atan(point.x, point.y + 1e-5);
  }

  vec4 draw(int shape, vec2 point, float pixel) {
    float radius = length(point);
    float falloff = max(0., 1. - radius);
    ${shapes.map((shape) => `if (shape == ${shape}) { ${FORMULAS[shape]} }`).join('\n')}
    return vec4(0.);
  }

  void main() {
    vec2 point = vec2(sign(spot.x) * max(0., abs(spot.x) * (1. + spot.z) - spot.z), spot.y);
    gl_FragColor = draw(int(spot.w + .5), point, fwidth(spot.y)) * tint.a;
  }
`
