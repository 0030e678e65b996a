import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTask } from '@hooks/useTask'
import type { UnsavedChoices } from '../UnsavedDialog'
import type { Rehearsal } from './useRehearsal'

/** Holds Play open until its moves are saved. Gives the child's choices if the disk refuses them. */
export function useWayOut(finish: Rehearsal['finish']): UnsavedChoices | null {
  const navigation = useNavigation()
  const { run } = useTask()
  const [refused, setRefused] = useState<NavigationAction | null>(null)

  function leave(action: NavigationAction): void {
    run(async () => {
      setRefused(null)
      const { isSaved } = await finish()
      // Only a movie replaces Play with moves unsaved, and its take holds them.
      if (isSaved || action.type === 'REPLACE') navigation.dispatch(action)
      else setRefused(action)
    })
  }
  usePreventRemove(true, ({ data }) => leave(data.action))

  return (
    refused && {
      onRetry: () => leave(refused),
      onThrowAway() {
        setRefused(null)
        navigation.dispatch(refused)
      },
      onClose: () => setRefused(null),
    }
  )
}
