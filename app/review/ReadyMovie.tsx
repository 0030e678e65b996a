import { useIsFocused, useNavigation } from '@react-navigation/native'
import { VideoView } from 'expo-video'
import Download from 'lucide-react-native/icons/download'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { WORLDS } from '@config/catalog/worlds'
import type { Movie } from '@config/types/movie'
import type { Scene } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useAppSelector } from '@hooks/useStore'
import { formatClock } from '@modules/text/clock'
import { selectIsReadOnly } from '@state/selectors'
import type { ScreenProps } from '../navigation/routes'
import { useShareMovie } from '../share/useShareMovie'
import { ChangeButton } from './ChangeButton'
import { DiscardButton } from './DiscardButton'
import { FailedMovie } from './FailedMovie'
import { PlayerControls, togglePlayback } from './PlayerControls'
import { Cheer } from './ReviewArt'
import { ReviewLayout } from './ReviewLayout'
import { usePlayback } from './usePlayback'

interface ReadyMovieProps {
  movie: Movie
  scene: Scene
}

export function ReadyMovie({ movie, scene }: ReadyMovieProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>()
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, scene.id))
  const { player, isUnplayable } = usePlayback(movie, useIsFocused())
  const share = useShareMovie(movie.id)

  function handleShare(): void {
    player.pause()
    share.open()
  }

  if (isUnplayable) return <FailedMovie movie={movie} scene={scene} trouble="unplayable" />
  return (
    <ReviewLayout
      title={t('review.ready.title')}
      heading={scene.title}
      detail={`${t(WORLDS.get(scene.worldId).nameKey)} · ${formatClock(movie.durationMs)}`}
      accent="brass"
      art={<Cheer />}
      picture={
        <>
          <VideoView
            player={player}
            nativeControls={false}
            playsInline
            allowsVideoFrameAnalysis={false}
            // Android's usual surface ignores rounded corners and screen transitions.
            surfaceType="textureView"
            style={styles.video}
          />
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => togglePlayback(player, movie.durationMs)}
            style={StyleSheet.absoluteFill}
          />
        </>
      }
      strip={<PlayerControls player={player} durationMs={movie.durationMs} />}
    >
      <Button
        label={t('common.save')}
        icon={Download}
        tone="crimson"
        size="large"
        onPress={() => navigation.popTo('Home')}
      />
      {share.sheet}
      <View style={styles.row}>
        <Button
          label={t('review.ready.share')}
          icon={Share2}
          tone="blue"
          size="medium"
          stacked
          onPress={handleShare}
          style={styles.choice}
        />
        {!isReadOnly && <ChangeButton movie={movie} style={styles.choice} />}
        <DiscardButton movie={movie} stacked style={styles.choice} />
      </View>
    </ReviewLayout>
  )
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  row: { flexDirection: 'row', gap: SPACE.s },
  choice: { flex: 1, paddingHorizontal: 6 },
})
