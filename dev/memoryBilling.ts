import { PACKS } from '@config/catalog/packs'
import { type Billing, PurchaseCancelledError } from '@services/billing'

const PRODUCTS = PACKS.all.flatMap(({ productId }) =>
  productId ? [{ id: productId, price: '$2.99' }] : []
)

export interface MemoryBilling extends Billing {
  ownedIds: string[]
  /** How the next Buy or Restore ends. The one after it succeeds again. */
  nextOutcome: 'succeed' | 'cancel' | 'fail' | 'time-out'
}

/** It starts with every pack owned, as a real store would remember them after a reinstall. */
export function createMemoryBilling(): MemoryBilling {
  async function meetOutcome(): Promise<void> {
    const outcome = billing.nextOutcome
    billing.nextOutcome = 'succeed'
    if (outcome === 'cancel') throw new PurchaseCancelledError()
    if (outcome === 'fail') throw new Error('The store refused.')
    if (outcome === 'time-out') await new Promise(() => {})
  }

  const billing: MemoryBilling = {
    ownedIds: PRODUCTS.map(({ id }) => id),
    nextOutcome: 'succeed',
    getProducts: async () => ({ products: PRODUCTS, ownedIds: billing.ownedIds }),
    async buy(productId) {
      await meetOutcome()
      billing.ownedIds = [...new Set([...billing.ownedIds, productId])]
      return billing.ownedIds
    },
    async restore() {
      await meetOutcome()
      return billing.ownedIds
    },
  }
  return billing
}
