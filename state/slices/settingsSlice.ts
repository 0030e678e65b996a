import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Hint, Settings } from '@config/types/settings'
import { dataErased, dataLoaded } from '../lifecycle'

const initialState: Settings = {
  locale: 'en',
  musicVol: 0.7,
  sfxVol: 0.9,
  haptics: true,
  gateLockUntil: null,
  gateWrongAnswers: 0,
  hintsSeen: [],
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload)
    },
    hintSeen({ hintsSeen }, { payload }: PayloadAction<Hint>) {
      if (!hintsSeen.includes(payload)) hintsSeen.push(payload)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(
      dataLoaded,
      (_, { payload }) =>
        payload.device.settings ?? { ...initialState, locale: payload.deviceLocale }
    )
    builder.addCase(dataErased, ({ gateLockUntil, gateWrongAnswers }, { payload }) => ({
      ...initialState,
      locale: payload.deviceLocale,
      gateLockUntil,
      gateWrongAnswers,
    }))
  },
})

export const { settingsChanged, hintSeen } = settingsSlice.actions
