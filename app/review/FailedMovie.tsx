import Clapperboard from 'lucide-react-native/icons/clapperboard'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Picture } from '@components/ui/Picture'
import { Text } from '@components/ui/Text'
import { WORLDS } from '@config/catalog/worlds'
import type { Movie, RenderFailure } from '@config/types/movie'
import type { Scene } from '@config/types/scene'
import { COLORS, SPACE } from '@constants/theme'
import { useFileUri } from '@hooks/useFileUri'
import { useAppDispatch } from '@hooks/useStore'
import type { Unreadable } from '@modules/storage/envelope'
import { openTake, retryMovie } from '@state/workflows/movies'
import { DiscardButton } from './DiscardButton'
import { FlyingShip } from './ReviewArt'
import { ReviewLayout } from './ReviewLayout'

interface FailedMovieProps {
  movie: Movie
  scene: Scene
  /** `unplayable` is a movie that was made, but whose file is now missing or damaged. */
  trouble: RenderFailure | 'unplayable'
}

/** `missingFile` is stored for a lost video and for any take that won't open, so the take tells which. */
function causeOf(trouble: FailedMovieProps['trouble'], takeProblem?: Unreadable): string {
  if (takeProblem === 'newer') return 'newer'
  return trouble === 'missingFile' && !takeProblem ? 'unplayable' : trouble
}

export function FailedMovie({ movie, scene, trouble }: FailedMovieProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { uri } = useFileUri(scene.thumbnailPath)
  const [takeProblem, setTakeProblem] = useState<Unreadable>()
  const cause = causeOf(trouble, takeProblem)

  useEffect(() => {
    void dispatch(openTake(movie.id)).then(({ problem }) => {
      if (problem) setTakeProblem(problem)
    })
  }, [dispatch, movie.id])

  return (
    <ReviewLayout
      title={t('review.failed.title')}
      heading={t(`review.trouble.${cause}.heading`)}
      detail={t(`review.trouble.${cause}.detail`)}
      accent="quiet"
      art={<FlyingShip />}
      picture={
        <Picture uri={uri} path={WORLDS.get(scene.worldId).picturePath} style={styles.picture}>
          <View style={styles.scrim}>
            <IconTile icon={Clapperboard} tone="brass" size={72} round />
            <Text type="heading" numberOfLines={2} centered>
              {scene.title}
            </Text>
          </View>
        </Picture>
      }
    >
      <Button
        label={t('review.failed.retry')}
        icon={RotateCcw}
        tone="crimson"
        size="large"
        onPress={() => dispatch(retryMovie(movie.id))}
      />
      <DiscardButton movie={movie} />
    </ReviewLayout>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
    backgroundColor: COLORS.scrim,
  },
})
