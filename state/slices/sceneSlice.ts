import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Movie } from '@config/types/movie'
import type { Scene } from '@config/types/scene'
import type { SceneRecord } from '@modules/storage/sceneSchema'
import { dataErased, dataLoaded, scenesRestored } from '../lifecycle'

/** Every action names its scene, which tells autosave what to write without a search. */
export type SceneAction<Details = unknown> = PayloadAction<{ sceneId: string } & Details>

const initialState: Record<string, SceneRecord> = {}

/** Only workflows dispatch these: they check the rules, and that the scene still exists. */
export const sceneSlice = createSlice({
  name: 'scenes',
  initialState,
  reducers: {
    sceneAdded(records, { payload }: SceneAction<{ scene: Scene }>) {
      records[payload.sceneId] = { scene: payload.scene, movies: [] }
    },
    sceneChanged(records, { payload }: SceneAction<{ scene: Scene }>) {
      records[payload.sceneId].scene = payload.scene
    },
    sceneRemoved(records, { payload }: SceneAction) {
      delete records[payload.sceneId]
    },
    movieAdded(records, { payload }: SceneAction<Movie>) {
      records[payload.sceneId].movies.push(payload)
    },
    movieChanged(records, { payload }: SceneAction<Movie>) {
      const record = records[payload.sceneId]
      record.movies = record.movies.map((movie) => (movie.id === payload.id ? payload : movie))
    },
    movieRemoved(records, { payload }: SceneAction<Movie>) {
      const record = records[payload.sceneId]
      record.movies = record.movies.filter((movie) => movie.id !== payload.id)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (_, { payload }) => payload.scenes)
    builder.addCase(scenesRestored, (records, { payload }) =>
      Object.assign(records, payload.scenes)
    )
    builder.addCase(dataErased, () => initialState)
  },
})

export const { sceneAdded, sceneChanged, sceneRemoved, movieAdded, movieChanged, movieRemoved } =
  sceneSlice.actions
