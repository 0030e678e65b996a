import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import type { Take } from '@config/types/performance'
import { useAppStore } from '@hooks/useStore'
import { asKeptMoves } from '@modules/directing/keptMoves'
import { makeTake } from '@modules/performance/take'
import { selectScene, selectSettings } from '@state/selectors'
import { loadKeptMoves } from '@state/workflows/moves'

/** Loads the scene as it is now, with its kept moves. */
export function useKeptTake(sceneId: string): () => Promise<Take | null> {
  const { t } = useTranslation()
  const store = useAppStore()
  return useCallback(async () => {
    const moves = await store.dispatch(loadKeptMoves(sceneId))
    const scene = selectScene(store.getState(), sceneId)
    if (!scene) return null
    const take = makeTake(scene, moves, selectSettings(store.getState()).locale, t)
    return { ...take, performance: asKeptMoves(take) }
  }, [store, sceneId, t])
}
