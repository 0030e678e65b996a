import { createAction, createReducer } from '@reduxjs/toolkit'
import { dataErased, dataLoaded, scenesRestored, type StoredData } from '../lifecycle'

/** Takes the ids of the scenes that the notice was about. */
export const setAsideNoticeRead = createAction<string[]>('setAside/noticeRead')

export const setAsideReducer = createReducer<StoredData['setAside']>({}, (builder) => {
  builder.addCase(dataLoaded, (_, { payload }) => payload.setAside)
  builder.addCase(scenesRestored, (found, { payload }) => Object.assign(found, payload.setAside))
  builder.addCase(dataErased, () => ({}))
})

export const setAsideSeenReducer = createReducer<string[]>([], (builder) => {
  builder.addCase(setAsideNoticeRead, (seen, { payload }) => [...seen, ...payload])
  builder.addCase(dataLoaded, (_, { payload }) => payload.device.setAsideSeen ?? [])
  builder.addCase(dataErased, () => [])
})
