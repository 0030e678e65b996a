import { createSelector } from '@reduxjs/toolkit'
import type { PackState } from '@config/types/content'
import type { Movie } from '@config/types/movie'
import type { Scene } from '@config/types/scene'
import type { Settings } from '@config/types/settings'
import { missingPackIds } from '@modules/scene/ownership'
import type { RootState } from './reducer'
import type { Notice } from './slices/noticeSlice'

const selectRecords = (state: RootState): RootState['scenes'] => state.scenes
const newestFirst = (a: string, b: string): number => Number(a < b) - Number(a > b)

export const selectSettings = (state: RootState): Settings => state.settings

export const selectNotice = (state: RootState): Notice | null => state.notice

export const selectScene = (state: RootState, sceneId: string): Scene | undefined =>
  state.scenes[sceneId]?.scene

/** The last edited comes first. */
export const selectScenes = createSelector([selectRecords], (records): Scene[] =>
  Object.values(records)
    .map(({ scene }) => scene)
    .sort((a, b) => newestFirst(a.updatedAt, b.updatedAt))
)

/** The newest comes first. */
export const selectMovies = createSelector([selectRecords], (records): Movie[] =>
  Object.values(records)
    .flatMap(({ movies }) => movies)
    .sort((a, b) => newestFirst(a.createdAt, b.createdAt))
)

export const selectMovie = (state: RootState, movieId: string): Movie | undefined =>
  selectMovies(state).find(({ id }) => id === movieId)

export const selectPackState = (state: RootState, packId: string): PackState => state.packs[packId]

export const selectOwnedPackIds = createSelector(
  [(state: RootState) => state.packs],
  (packs): string[] => Object.keys(packs).filter((packId) => packs[packId] === 'owned')
)

export function selectIsReadOnly(state: RootState, sceneId: string): boolean {
  const scene = selectScene(state, sceneId)
  return scene !== undefined && missingPackIds(scene, selectOwnedPackIds(state)).length > 0
}

export const selectCanUndo = (state: RootState, sceneId: string): boolean =>
  Boolean(state.history[sceneId]?.past.length) && !selectIsReadOnly(state, sceneId)

export const selectCanRedo = (state: RootState, sceneId: string): boolean =>
  Boolean(state.history[sceneId]?.future.length) && !selectIsReadOnly(state, sceneId)

/** The scenes that were set aside and that nobody has been told about. */
export const selectUnreportedScenes = createSelector(
  [(state: RootState) => state.setAside, (state: RootState) => state.setAsideSeen],
  (setAside, seen) =>
    Object.entries(setAside)
      .filter(([sceneId]) => !seen.includes(sceneId))
      .map(([sceneId, problem]) => ({ sceneId, problem }))
)
