export interface Product {
  id: string
  /** As the store writes it for this buyer. */
  price: string
}

export class PurchaseCancelledError extends Error {
  override name = 'PurchaseCancelledError'
}

/** The app store's own billing. Every call answers with the product ids that are owned. */
export interface Billing {
  getProducts(): Promise<{ products: Product[]; ownedIds: string[] }>
  /** Rejects with `PurchaseCancelledError` if the buyer backs out. */
  buy(productId: string): Promise<string[]>
  restore(): Promise<string[]>
}
