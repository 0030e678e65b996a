import { combineReducers } from '@reduxjs/toolkit'
import { historySlice } from './slices/historySlice'
import { noticeSlice } from './slices/noticeSlice'
import { packSlice } from './slices/packSlice'
import { sceneSlice } from './slices/sceneSlice'
import { setAsideReducer, setAsideSeenReducer } from './slices/setAsideSlice'
import { settingsSlice } from './slices/settingsSlice'
import { uploadDeleteSlice } from './slices/uploadDeleteSlice'

export const reducer = combineReducers({
  scenes: sceneSlice.reducer,
  history: historySlice.reducer,
  settings: settingsSlice.reducer,
  packs: packSlice.reducer,
  uploadDeletes: uploadDeleteSlice.reducer,
  setAside: setAsideReducer,
  setAsideSeen: setAsideSeenReducer,
  notice: noticeSlice.reducer,
})

export type RootState = ReturnType<typeof reducer>
