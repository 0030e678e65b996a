import { type ReactElement, useCallback, useEffect, useState } from 'react'
import type { ScreenProps } from '@app/navigation/routes'
import { Screen } from '@components/ui/Screen'
import { Waiting } from '@components/Waiting'
import type { Take } from '@config/types/performance'
import { PlaySet } from './play/PlaySet'
import { RecordEntrance } from './record/RecordEntrance'
import { useKeptTake } from './useKeptTake'

export function PerformScreen({ navigation, route }: ScreenProps<'Perform'>): ReactElement {
  const { sceneId, mode, hasNewMoves } = route.params
  const loadKeptTake = useKeptTake(sceneId)
  const [take, setTake] = useState<Take | null>(null)
  const handleMovie = useCallback(
    (movieId: string) => navigation.replace('Review', { movieId }),
    [navigation]
  )
  const handleLeave = useCallback(() => navigation.goBack(), [navigation])

  useEffect(() => void loadKeptTake().then(setTake), [loadKeptTake])

  if (!take)
    return (
      <Screen>
        <Waiting />
      </Screen>
    )
  if (mode === 'record')
    return <RecordEntrance take={take} onMovie={handleMovie} onLeave={handleLeave} />
  return (
    <PlaySet
      hasNewMoves={hasNewMoves}
      take={take}
      onMovie={handleMovie}
      onRecord={() => navigation.replace('Perform', { sceneId, mode: 'record' })}
    />
  )
}
