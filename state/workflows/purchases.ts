import { PACKS } from '@config/catalog/packs'
import { PurchaseCancelledError } from '@services/billing'
import { selectPackState } from '../selectors'
import { noticeShown } from '../slices/noticeSlice'
import {
  productsBought,
  productsRestored,
  purchaseAbandoned,
  purchaseStarted,
} from '../slices/packSlice'
import type { AppThunk } from '../store'
import { flushSaves } from './saving'

export const STORE_TIMEOUT_MS = 60_000

function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer.')), STORE_TIMEOUT_MS)
    void answer.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

export const buyPack =
  (packId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { billing }) => {
    const { productId } = PACKS.get(packId)
    if (!billing || !productId || selectPackState(getState(), packId) !== 'locked') return false
    dispatch(purchaseStarted(packId))
    // A payment that goes through after the time-out still unlocks its pack.
    const purchase = billing.buy(productId).then(async (ownedIds) => {
      if (!ownedIds.includes(productId)) throw new Error('The store did not sell the pack.')
      dispatch(productsBought([productId]))
      dispatch(noticeShown({ key: 'packs.bought' }))
      await dispatch(flushSaves())
    })
    try {
      await inTime(purchase)
      return true
    } catch (error) {
      dispatch(purchaseAbandoned(packId))
      if (!(error instanceof PurchaseCancelledError))
        dispatch(noticeShown({ key: 'packs.buyFailed' }))
      return false
    }
  }

export const restorePurchases =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { billing }) => {
    const ownedIds = billing && (await inTime(billing.restore()).catch(() => null))
    if (!ownedIds) return void dispatch(noticeShown({ key: 'packs.restoreFailed' }))
    dispatch(productsRestored(ownedIds))
    dispatch(
      noticeShown({ key: ownedIds.length > 0 ? 'packs.restored' : 'packs.nothingToRestore' })
    )
    await dispatch(flushSaves())
  }
