import { useState } from 'react'
import type { Take } from '@config/types/performance'
import { useAppDispatch } from '@hooks/useStore'
import { isTooLongForMovie } from '@modules/directing/keptMoves'
import { endingAt } from '@modules/performance/performance'
import { movieTiming } from '@modules/titles/timing'
import { createMovie, hasRoomToRecord } from '@state/workflows/movies'
import type { Rehearsal } from './useRehearsal'

export interface MovieMaking {
  step: 'idle' | 'busy' | 'noRoom' | { tooLong: Take }
  /** Makes the movie, unless there is something to say first. */
  begin(): Promise<void>
  make(take: Take): Promise<void>
  cancel(): void
}

/** Kept apart from its button, which is mounted anew whenever the phone turns. */
export function useMovieMaking(
  finish: Rehearsal['finish'],
  onMovie: (movieId: string) => void
): MovieMaking {
  const dispatch = useAppDispatch()
  const [step, setStep] = useState<MovieMaking['step']>('idle')

  async function make(take: Take): Promise<void> {
    setStep('busy')
    const performance = endingAt(take.performance, movieTiming(take).actionMs)
    const movieId = await dispatch(createMovie({ ...take, performance }))
    if (movieId) onMovie(movieId)
    else setStep('idle')
  }

  async function begin(): Promise<void> {
    setStep('busy')
    const { take } = await finish()
    if (!(await dispatch(hasRoomToRecord()))) setStep('noRoom')
    else if (isTooLongForMovie(take)) setStep({ tooLong: take })
    else await make(take)
  }

  return { step, begin, make, cancel: () => setStep('idle') }
}
