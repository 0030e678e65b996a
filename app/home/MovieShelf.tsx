import { FlashList } from '@shopify/flash-list'
import Film from 'lucide-react-native/icons/film'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import type { Movie } from '@config/types/movie'
import { COLORS, SPACE } from '@constants/theme'
import { useScaledList } from '@hooks/useScaledList'
import { MovieCard } from './MovieCard'
import { SectionHeading } from './SectionHeading'

const POSTER_HEIGHT = 76
const TITLE_ROOM = 34

interface MovieShelfProps {
  movies: Movie[]
  style: StyleProp<ViewStyle>
}

export function MovieShelf({ movies, style }: MovieShelfProps): ReactElement {
  const { t } = useTranslation()
  const { drawDistance, onScroll } = useScaledList()
  return (
    <View style={[styles.shelf, style]}>
      <SectionHeading
        icon={Film}
        title={t('home.movies')}
        count={t('home.movieCount', { count: movies.length })}
      />
      <View style={styles.row}>
        <FlashList
          // A new movie starts the shelf afresh, so that it is the one in view.
          key={movies[0].id}
          horizontal
          data={movies}
          drawDistance={drawDistance}
          onScroll={onScroll}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.posters}
          renderItem={({ item }) => <MovieCard movie={item} posterHeight={POSTER_HEIGHT} />}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Its shadow fades out the grid that scrolls away beneath it.
  shelf: { backgroundColor: COLORS.night, boxShadow: `0 0 16px 12px ${COLORS.night}` },
  row: { height: POSTER_HEIGHT + TITLE_ROOM },
  posters: { paddingHorizontal: SPACE.s },
})
