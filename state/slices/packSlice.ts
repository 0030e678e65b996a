import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { PACKS } from '@config/catalog/packs'
import type { Pack, PackState } from '@config/types/content'
import { dataLoaded } from '../lifecycle'

type PackStates = Record<string, PackState>

/** The free pack is owned whatever a record or the store says. */
function packStates(stateOf: (pack: Pack) => PackState): PackStates {
  return Object.fromEntries(
    PACKS.all.map((pack) => [pack.id, pack.isFree ? 'owned' : stateOf(pack)])
  )
}

const isAmong = (pack: Pack, productIds: string[]): boolean =>
  productIds.some((productId) => productId === pack.productId)

export const packSlice = createSlice({
  name: 'packs',
  initialState: packStates(() => 'locked'),
  reducers: {
    purchaseStarted(states, { payload: packId }: PayloadAction<string>) {
      if (states[packId] === 'locked') states[packId] = 'purchasing'
    },
    purchaseAbandoned(states, { payload: packId }: PayloadAction<string>) {
      if (states[packId] === 'purchasing') states[packId] = 'locked'
    },
    /** Takes product ids, and takes nothing away. */
    productsBought: (states, { payload }: PayloadAction<string[]>) =>
      packStates((pack) => (isAmong(pack, payload) ? 'owned' : states[pack.id])),
    /** Takes product ids, and rebuilds the owned set. A purchase under way carries on. */
    productsRestored: (states, { payload }: PayloadAction<string[]>) =>
      packStates((pack) => {
        if (isAmong(pack, payload)) return 'owned'
        return states[pack.id] === 'purchasing' ? 'purchasing' : 'locked'
      }),
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_, { payload }) =>
      packStates(({ id }) => (payload.device.packs?.[id] === 'owned' ? 'owned' : 'locked'))
    )
  },
})

export const { purchaseStarted, purchaseAbandoned, productsBought, productsRestored } =
  packSlice.actions
