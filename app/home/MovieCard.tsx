import { useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { Pill } from '@components/ui/Pill'
import { Text } from '@components/ui/Text'
import type { Movie } from '@config/types/movie'
import { SPACE } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import { PICTURE_ASPECT } from '@modules/cameras/projection'
import { formatClock } from '@modules/text/clock'
import { selectScene } from '@state/selectors'
import { StoredPicture } from './StoredPicture'

interface MovieCardProps {
  movie: Movie
  posterHeight: number
}

export function MovieCard({ movie, posterHeight }: MovieCardProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scene = useAppSelector((state) => selectScene(state, movie.sceneId))
  if (!scene) return null
  const { title } = scene
  const isReady = movie.state === 'ready'
  const length = formatClock(movie.durationMs)

  return (
    <View style={[styles.cell, { width: posterHeight * PICTURE_ASPECT }]}>
      <Card
        label={t(isReady ? 'home.movie' : 'home.unfinishedMovie', { title, length })}
        accent={isReady ? 'brass' : 'quiet'}
        onPress={() => navigation.navigate('Review', { movieId: movie.id })}
        style={{ height: posterHeight }}
      >
        <StoredPicture
          path={isReady ? movie.posterPath : scene.thumbnailPath}
          worldId={scene.worldId}
          style={styles.poster}
        >
          {isReady ? (
            <Pill small tone="brass" icon={Play} filledIcon label={length} />
          ) : (
            <Pill small tone="crimson" icon={RotateCcw} label={t('home.unfinished')} />
          )}
        </StoredPicture>
      </Card>
      <Text aria-hidden type="tiny" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: SPACE.xs, paddingTop: SPACE.xs, gap: SPACE.xs },
  poster: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', padding: 5 },
  title: { paddingHorizontal: SPACE.xs },
})
