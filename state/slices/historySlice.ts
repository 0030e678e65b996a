import { createSlice } from '@reduxjs/toolkit'
import type { Scene } from '@config/types/scene'
import { dataErased } from '../lifecycle'
import { type SceneAction, sceneRemoved } from './sceneSlice'

const MAX_UNDO_STEPS = 100

export type Direction = 'past' | 'future'

interface History extends Record<Direction, Scene[]> {
  /** The last edit's merge key. The next edit with the same one joins its step. */
  mergeKey?: string
}

const initialState: Partial<Record<string, History>> = {}

/** Undo and Redo, by scene id. It lasts until the app closes. */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    stepMade(histories, { payload }: SceneAction<{ before: Scene; mergeKey?: string }>) {
      const { sceneId, before, mergeKey } = payload
      const history = histories[sceneId]
      if (mergeKey !== undefined && mergeKey === history?.mergeKey) return
      const past = [...(history?.past ?? []), before].slice(-MAX_UNDO_STEPS)
      histories[sceneId] = { past, future: [], mergeKey }
    },
    stepRetraced(histories, { payload }: SceneAction<{ before: Scene; into: Direction }>) {
      const history = histories[payload.sceneId]
      if (!history) return
      history[payload.into].pop()
      history[payload.into === 'past' ? 'future' : 'past'].push(payload.before)
      history.mergeKey = undefined
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sceneRemoved, (histories, { payload }) => {
      delete histories[payload.sceneId]
    })
    builder.addCase(dataErased, () => initialState)
  },
})

export const { stepMade, stepRetraced } = historySlice.actions
