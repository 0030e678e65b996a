import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeArea } from '@components/ui/SafeArea'
import { COLORS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppSelector } from '@hooks/useStore'
import { selectMovies } from '@state/selectors'
import { Banner } from './Banner'
import type { Destinations } from './destinations'
import { HomeArt } from './HomeArt'
import { HomeHud, HUD_HEIGHT } from './HomeHud'
import { MovieShelf } from './MovieShelf'
import { SceneGrid } from './SceneGrid'
import { Wordmark } from './Wordmark'

const ART_SHARE = 0.45

/** Home once there are scenes. The grid scrolls, and the movies stay within reach below it. */
export function Library(destinations: Destinations): ReactElement {
  const { width, isLandscape, insets } = useLayout()
  const movies = useAppSelector(selectMovies)
  const hasMovies = movies.length > 0
  const artWidth = isLandscape ? width * ART_SHARE : 0
  const floor = isLandscape
    ? insets.bottom
    : Math.max(insets.bottom, SPACE.m) + HUD_HEIGHT + SPACE.xs

  return (
    <View style={styles.screen}>
      {isLandscape ? (
        <HomeArt />
      ) : (
        <LinearGradient
          colors={[COLORS.dusk, COLORS.night]}
          locations={[0.36, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* It comes first, so that a keyboard or a screen reader needn't pass every scene. */}
      <SafeArea
        style={[styles.controls, isLandscape && { width: artWidth, paddingRight: SPACE.m }]}
      >
        {isLandscape && <Wordmark size={Math.min(artWidth / 8, 46)} style={styles.wordmark} />}
        <HomeHud {...destinations} />
      </SafeArea>
      <View style={[styles.lists, { marginLeft: artWidth, paddingRight: insets.right }]}>
        <SceneGrid
          width={width - artWidth - insets.right}
          banner={
            isLandscape ? <View style={{ height: Math.max(insets.top, SPACE.m) }} /> : <Banner />
          }
          bottomRoom={(hasMovies ? 0 : floor) + SPACE.s}
        />
        {hasMovies && (
          <MovieShelf
            movies={movies}
            style={{ paddingBottom: floor, paddingRight: insets.right, marginRight: -insets.right }}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.night },
  lists: { flex: 1 },
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    width: '100%',
    justifyContent: 'flex-end',
  },
  wordmark: { marginBottom: 'auto' },
})
