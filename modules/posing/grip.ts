import { MODELS } from '@config/catalog/models'
import type { Weapon } from '@config/types/content'

export type Grip = Weapon['style'] | 'bare'

export function gripOf(weaponModelId: string | null): Grip {
  const model = weaponModelId === null ? null : MODELS.get(weaponModelId)
  return model?.kind === 'weapon' ? model.style : 'bare'
}
