import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export interface Notice {
  /** A translation key. */
  key: string
  values?: Record<string, string | number | undefined>
}

/** The one short message on screen. Showing the same one again gives a new object. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => ({ ...payload }),
    noticeDismissed: () => null,
  },
})

export const { noticeShown, noticeDismissed } = noticeSlice.actions
