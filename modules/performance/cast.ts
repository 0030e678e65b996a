import { MODELS } from '@config/catalog/models'
import { SHIP_SCALE } from '@config/motion'
import type { Model, ModelKind } from '@config/types/content'
import type { Placement, Scene } from '@config/types/scene'

/** What stays the same about a figure for a whole take. */
export interface CastMember {
  mark: Placement
  kind: ModelKind
  scale: number
  weaponModelId: string | null
  hasBlade: boolean
  glow: string
}

function naturalScale(model: Model): number {
  if (model.kind === 'character') return model.stature
  return model.kind === 'ship' ? SHIP_SCALE : 1
}

/** Everyone who can act. A weapon in a hand is part of its holder. */
export function castOf({ placements }: Pick<Scene, 'placements'>): CastMember[] {
  return placements
    .filter(({ holderId }) => !placements.some(({ id }) => id === holderId))
    .map((mark) => {
      const model = MODELS.get(mark.modelId)
      const held = placements.find(({ holderId }) => holderId === mark.id)
      const armament = held ? MODELS.get(held.modelId) : model
      return {
        mark,
        kind: model.kind,
        scale: mark.scale * naturalScale(model),
        weaponModelId: held?.modelId ?? null,
        hasBlade: armament.kind === 'weapon' && armament.style === 'blade',
        glow: armament.glow,
      }
    })
}
