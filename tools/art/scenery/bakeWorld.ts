import type { BufferGeometry } from 'three'
import type { WorldLook } from '@config/catalog/worldLooks'
import { merge } from '../kit/geometry'
import type { GlbContents } from '../kit/glb'
import { createTracer } from '../kit/occlusion'
import { SELF_LIT } from '../kit/paint'
import { type Climate, directionOf } from './climate'
import { bakeLight, type Lighting } from './lighting'
import { dropUnseen, simplifyByDistance, sortIntoRing, stripForStage } from './packing'
import type { Detail, Layer, Scenery } from './scenery'
import { Site } from './site'
import { Sky } from './sky'

/** How far simplifying may move a surface near the stage, in metres. */
const MAX_ERROR: Record<Detail, number> = { full: 0.003, light: 0.011 }
/** Whatever lies inside its ring's radius is drawn from every side. */
const RING_RADIUS = { near: 9, far: 25, sky: 100 }

/** The floor has too few vertices to draw a long shadow, which would be a smudge. */
const FLOOR_SHADOW_REACH = 0.9

/** A world, as rings round the stage. */
export interface WorldPlan {
  climate: Climate
  /** Flat at y = 0, and never simplified. */
  floor(site: Site): void
  /** From 5.8 m to 8.6 m out. Whatever is over 2 m tall here must be a `cutaway`. */
  rim(site: Site): void
  /** The landmarks, to about 25 m. They cast and take shadows. */
  near(site: Site): void
  /** Lit without shadows, and fading into the fog. */
  far(site: Site): void
  sky(sky: Sky): void
}

function build(plan: WorldPlan, detail: Detail): Scenery {
  const parts = { floor: [], rim: [], near: [], far: [], sky: [], glow: [] }
  const scenery: Scenery = { detail, parts, lamps: [] }
  const rings = ['floor', 'rim', 'near', 'far'] as const
  rings.forEach((ring, seed) => plan[ring](Site.atCentre(scenery, ring, seed)))
  const sky = new Sky(Site.atCentre(scenery, 'sky', rings.length), plan.climate)
  sky.dome()
  plan.sky(sky)
  return scenery
}

export function bakeWorld(
  plan: WorldPlan,
  { shadowBearing }: WorldLook,
  detail: Detail
): GlbContents {
  const { climate } = plan
  const { parts, lamps } = build(plan, detail)
  const solids = [...parts.floor, ...parts.rim, ...parts.near].filter(
    ({ attributes }) => attributes.color.getW(0) > SELF_LIT
  )
  const shadowed: Lighting = {
    climate,
    lamps,
    towardsSun: directionOf({ bearing: shadowBearing + 180, rise: climate.sun.rise }),
    trace: createTracer(merge(solids)),
  }
  const underfoot: Lighting = {
    ...shadowed,
    trace: (origin, direction) => shadowed.trace(origin, direction, FLOOR_SHADOW_REACH),
  }
  const visible = (layer: Layer): BufferGeometry => dropUnseen(merge(parts[layer]))
  const lit = (layer: Layer, lighting = shadowed): BufferGeometry =>
    stripForStage(bakeLight(visible(layer), lighting))
  const simplified = (geometry: BufferGeometry): BufferGeometry =>
    simplifyByDistance(geometry, MAX_ERROR[detail])

  const unlit = {
    stage: merge([simplified(lit('rim')), lit('floor', underfoot)]),
    surround: sortIntoRing(simplified(lit('near')), RING_RADIUS.near),
    distance: sortIntoRing(
      simplified(lit('far', { ...shadowed, trace: () => null })),
      RING_RADIUS.far
    ),
    sky: sortIntoRing(stripForStage(visible('sky')), RING_RADIUS.sky),
  }
  return { meshes: { ...unlit, glow: visible('glow') }, unlit: Object.keys(unlit) }
}
