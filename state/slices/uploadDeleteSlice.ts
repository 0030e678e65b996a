import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { dataLoaded } from '../lifecycle'

export const uploadDeleteSlice = createSlice({
  name: 'uploadDeletes',
  initialState: [] as string[],
  reducers: {
    uploadDeletesQueued: (queue, { payload }: PayloadAction<string[]>) => [
      ...new Set([...queue, ...payload]),
    ],
    uploadDeletesDropped: (queue, { payload }: PayloadAction<string[]>) =>
      queue.filter((shareId) => !payload.includes(shareId)),
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_, { payload }) => payload.device.uploadDeletes ?? [])
  },
})

export const { uploadDeletesQueued, uploadDeletesDropped } = uploadDeleteSlice.actions
