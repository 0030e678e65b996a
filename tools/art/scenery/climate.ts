import { Color, Vector3 } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { mix } from '../kit/paint'
import { vector } from '../kit/points'
import { type Ramp, rampAt } from './colours'
import { polar, radiusOf } from './compass'

const CLEAR_RADIUS = 11

/** A place in the sky. `rise` is the height gained for each metre outwards. */
export interface SkySpot {
  bearing: number
  rise: number
}

/** A world's air and light. */
export interface Climate {
  /** The sky from nadir (-1) to zenith (1), towards the glare and away from it. */
  brightSky: Ramp
  darkSky: Ramp
  /** The two colours of a band of star dust that winds round a night sky. */
  nebula?: readonly [string, string]
  glare: SkySpot & { colour: string }
  /** It stands opposite the look's `shadowBearing`, apart from the glare, to light from the side. */
  sun: { rise: number; colour: string; power: number }
  lightFromAbove: string
  lightFromBelow: string
  /** `depth` is the distance in metres over which fog takes two thirds of a colour. */
  fog: { bright: string; dark: string; depth: number }
}

export function directionOf({ bearing, rise }: SkySpot): Vector3 {
  return vector(polar(bearing, 1, rise)).normalize()
}

/** 1 towards the glare, falling to 0 on the far side. */
export function brightnessAt({ glare }: Climate, direction: Vector3): number {
  const { x, z } = directionOf(glare)
  return (
    smoothstep(-0.1, 1, (direction.x * x + direction.z * z) / (radiusOf(direction) + 0.02)) ** 1.6
  )
}

function withNebula({ nebula }: Climate, sky: Color, { x, y, z }: Vector3): Color {
  if (!nebula) return sky
  const angle = Math.atan2(x, -z)
  const offCourse = (y - 0.33 - 0.07 * Math.cos(angle * 3)) / 0.1
  const density = 0.62 + 0.3 * Math.sin(angle * 7 + 1)
  return sky.lerp(
    mix(...nebula, 0.5 + Math.sin(angle * 4) / 2),
    density * Math.exp(-(offCourse ** 2))
  )
}

/** The sky behind a point. Dome, fog, clouds and planets all start from it, so they agree. */
export function skyAt(climate: Climate, point: Vector3): Color {
  const direction = point.clone().normalize()
  const glare = directionOf(climate.glare)
  const falloff = direction.distanceToSquared(glare) * 60 + (direction.y - glare.y) ** 2 * 110
  const clear = rampAt(climate.darkSky, direction.y).lerp(
    rampAt(climate.brightSky, direction.y),
    brightnessAt(climate, direction)
  )
  return withNebula(climate, clear, direction).lerp(
    new Color(climate.glare.colour),
    0.85 * smoothstep(-0.06, 0.01, direction.y) * Math.exp(-falloff)
  )
}

/** Fog by distance and by depth below the stage. It is mixed in sRGB, which keeps it saturated. */
export function fogged(climate: Climate, colour: Color, point: Vector3): Color {
  const { bright, dark, depth } = climate.fog
  const radius = radiusOf(point)
  const direction = point.clone().normalize()
  const horizon = skyAt(climate, new Vector3(direction.x, -0.04, direction.z))
  const fog = mix(dark, bright, brightnessAt(climate, direction)).lerp(
    horizon,
    smoothstep(35, 300, radius) * 0.9
  )
  const sunk = smoothstep(0, -15, point.y) * smoothstep(6, 26, radius)
  return colour
    .clone()
    .convertLinearToSRGB()
    .lerp(fog.convertLinearToSRGB(), 1 - Math.exp(-Math.max(0, radius - CLEAR_RADIUS) / depth))
    .lerp(skyAt(climate, point).convertLinearToSRGB(), sunk * 0.92)
    .convertSRGBToLinear()
}
