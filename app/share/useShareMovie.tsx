import { type ReactNode, useState } from 'react'
import { useGate } from '@context/GateContext'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { hasLiveLink } from '@modules/storage/repairs'
import { selectMovie } from '@state/selectors'
import { withdrawLink } from '@state/workflows/movies'
import { ShareSheet } from './ShareSheet'

export function useShareMovie(movieId: string): { open(): void; sheet: ReactNode } {
  const dispatch = useAppDispatch()
  const askGrownUp = useGate()
  const movie = useAppSelector((state) => selectMovie(state, movieId))
  const [isOpen, setOpen] = useState(false)

  function handlePass(): void {
    if (movie && !hasLiveLink(movie, Date.now())) void dispatch(withdrawLink(movieId))
    setOpen(true)
  }

  return {
    open: () => askGrownUp(handlePass),
    sheet: isOpen && movie && <ShareSheet movie={movie} onClose={() => setOpen(false)} />,
  }
}
