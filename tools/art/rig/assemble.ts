import type { BufferGeometry } from 'three'
import type { ModelKind } from '@config/types/content'
import { merge, triangleCount } from '../kit/geometry'
import type { GlbContents } from '../kit/glb'
import { createTracer, shadeCreases } from '../kit/occlusion'
import { simplify } from '../kit/simplify'
import { isSticker } from '../kit/stickers'
import type { Blueprint } from './blueprint'
import { lighten } from './lighten'
import { listParts } from './parts'

const SETTINGS: Record<ModelKind, { shadeReach: number; lightTriangles: number }> = {
  character: { shadeReach: 0.22, lightTriangles: 2400 },
  weapon: { shadeReach: 0.1, lightTriangles: 420 },
  ship: { shadeReach: 0.4, lightTriangles: 1350 },
}
const LIGHT_GLOW_SHARE = 0.45

/** Turns a blueprint into the contents of a model's two files. */
export function assemble(
  kind: ModelKind,
  { body, glow, joints, extras }: Blueprint
): Record<'full' | 'light', GlbContents> {
  const { shadeReach, lightTriangles } = SETTINGS[kind]
  const parts = listParts(body)
  const trace = createTracer(merge(parts.filter((part) => !isSticker(part))))
  for (const part of parts) shadeCreases(part, trace, shadeReach)

  const contents = (solids: BufferGeometry[], halo?: BufferGeometry): GlbContents => ({
    meshes: { body: merge(solids), ...(halo && { glow: halo }) },
    joints,
    extras,
  })
  const fullGlow = glow && merge(listParts(glow))
  const lightGlow = fullGlow && simplify(fullGlow, triangleCount(fullGlow) * LIGHT_GLOW_SHARE)
  const lightParts = lighten(parts, lightTriangles - (lightGlow ? triangleCount(lightGlow) : 0))
  return { full: contents(parts, fullGlow), light: contents(lightParts, lightGlow) }
}
