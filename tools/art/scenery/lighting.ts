import { type BufferGeometry, Color, type Vector3 } from 'three'
import { clamp, smoothstep } from '@modules/math/scalar'
import { forEachVertex } from '../kit/geometry'
import { hemisphereRays, type Tracer } from '../kit/occlusion'
import { mix, SELF_LIT } from '../kit/paint'
import { type Climate, fogged } from './climate'
import type { Lamp } from './scenery'

const RAYS = 16
const CREASE_REACH = 2.2
const SHADOW_REACH = 14
const SUN_SPREAD = 0.09
const HIGHLIGHT_KNEE = 0.7
const OVEREXPOSED = new Color('#fff0d0')

export interface Lighting {
  climate: Climate
  towardsSun: Vector3
  lamps: readonly Lamp[]
  trace: Tracer
}

function openness(trace: Tracer, point: Vector3, normal: Vector3): number {
  let open = 1
  for (const ray of hemisphereRays(normal, RAYS)) {
    const hit = trace(point, ray, CREASE_REACH)
    if (!hit?.face) continue
    // A vertex buried in another shape would otherwise smear black along its visible edges.
    const weight = hit.face.normal.dot(ray) > 0 ? 0.45 : 0.8
    open -= ((1 - (hit.distance / CREASE_REACH) ** 2) / RAYS) * weight
  }
  return open
}

function lampLight(lamps: readonly Lamp[], point: Vector3, normal: Vector3): Color {
  const total = new Color(0, 0, 0)
  for (const { position, light, reach } of lamps) {
    const distance = position.distanceTo(point)
    if (distance >= reach) continue
    const facing = clamp(normal.dot(position.clone().sub(point).normalize()) * 0.85 + 0.15, 0, 1)
    const falloff = smoothstep(reach, reach * 0.4, distance) / (1 + distance * distance * 0.7)
    total.add(light.clone().multiplyScalar(facing * falloff))
  }
  return total
}

/** Rolls off what is too bright, and keeps its hue. */
function compressHighlights(colour: Color): Color {
  const peak = Math.max(colour.r, colour.g, colour.b)
  if (peak <= HIGHLIGHT_KNEE) return colour
  const room = 1 - HIGHLIGHT_KNEE
  return colour
    .multiplyScalar((HIGHLIGHT_KNEE + room * Math.tanh((peak - HIGHLIGHT_KNEE) / room)) / peak)
    .lerp(OVEREXPOSED, clamp((peak - 1) * 0.15, 0, 1))
}

/** Bakes sky light, soft sun, lamps and fog into the colours, in place. */
export function bakeLight(
  geometry: BufferGeometry,
  { climate, towardsSun, lamps, trace }: Lighting
): BufferGeometry {
  const sunRays = hemisphereRays(towardsSun, RAYS).map((ray) =>
    ray.multiplyScalar(SUN_SPREAD).add(towardsSun).normalize()
  )
  const lightAt = (point: Vector3, normal: Vector3): Color => {
    const facing = smoothstep(-0.2, 0.55, normal.dot(towardsSun))
    const clearRays = facing > 0 ? sunRays.filter((ray) => !trace(point, ray, SHADOW_REACH)) : []
    const sunshine = (climate.sun.power * facing * clearRays.length) / RAYS
    return mix(climate.lightFromBelow, climate.lightFromAbove, normal.y * 0.5 + 0.5)
      .add(lampLight(lamps, point, normal))
      .multiplyScalar(openness(trace, point, normal))
      .add(new Color(climate.sun.colour).multiplyScalar(sunshine))
  }
  const shade = (paint: Color, position: Vector3, normal: Vector3): Color => {
    const light = lightAt(position.clone().addScaledVector(normal, 0.035), normal)
    return fogged(climate, compressHighlights(paint.multiply(light)), position)
  }
  const shineThroughFog = (paint: Color, position: Vector3): Color =>
    fogged(climate, paint, position).lerp(paint, 0.8 * smoothstep(165, 110, position.length()))

  const { color } = geometry.attributes
  forEachVertex(geometry, (position, normal, index) => {
    const paint = new Color().fromBufferAttribute(color, index)
    const { r, g, b } =
      color.getW(index) < SELF_LIT
        ? shineThroughFog(paint, position)
        : shade(paint, position, normal)
    color.setXYZ(index, r, g, b)
  })
  return geometry
}
