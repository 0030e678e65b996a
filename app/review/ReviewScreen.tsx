import { type ReactElement, useEffect } from 'react'
import { Backdrop } from '@components/ui/Backdrop'
import { useAppSelector } from '@hooks/useStore'
import { selectMovie, selectScene } from '@state/selectors'
import type { ScreenProps } from '../navigation/routes'
import { FailedMovie } from './FailedMovie'
import { ReadyMovie } from './ReadyMovie'
import { RenderingMovie } from './RenderingMovie'

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const movie = useAppSelector((state) => selectMovie(state, route.params.movieId))
  const scene = useAppSelector((state) => movie && selectScene(state, movie.sceneId))
  const isGone = !movie || !scene

  useEffect(() => {
    if (isGone) navigation.goBack()
  }, [isGone, navigation])

  if (isGone) return <Backdrop />
  switch (movie.state) {
    case 'rendering':
      return <RenderingMovie movie={movie} />
    case 'failed':
      return <FailedMovie movie={movie} scene={scene} trouble={movie.failure ?? 'unknown'} />
    case 'ready':
      return <ReadyMovie movie={movie} scene={scene} />
  }
}
