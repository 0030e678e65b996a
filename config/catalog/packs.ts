import type { Pack } from '@config/types/content'
import { type Catalog, defineCatalog } from './defineCatalog'
import { MODELS } from './models'
import { TRACKS } from './tracks'
import { WORLDS } from './worlds'

function pack(id: string, productId: string | null, { isNew = false } = {}): Pack {
  const idsIn = (catalog: Catalog<{ id: string; packId: string }>): string[] =>
    catalog.all.filter((item) => item.packId === id).map((item) => item.id)
  return {
    id,
    productId,
    isNew,
    isFree: productId === null,
    nameKey: `packNames.${id}`,
    picturePath: `pictures/packs/${id}.jpg`,
    worldIds: idsIn(WORLDS),
    modelIds: idsIn(MODELS),
    trackIds: idsIn(TRACKS),
  }
}

export const PACKS = defineCatalog<Pack>('pack', [
  pack('first-flight', null),
  pack('fire-and-frost', 'scenonaut.pack.fire_and_frost'),
  pack('eclipse', 'scenonaut.pack.eclipse', { isNew: true }),
])
