import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { COLORS } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

const { dusk, night } = COLORS
const PORTRAIT_ASPECT = 960 / 2000
const LANDSCAPE_ASPECT = 2000 / 1040
/** How far across the landscape picture the middle of the cast is. */
const CAST_AT = 0.245

/** The cast in full colour, dimmed only where the wordmark and the controls are. */
export function HomeArt(): ReactElement {
  const { width, height, isLandscape } = useLayout()
  if (!isLandscape) {
    return (
      <>
        <Picture
          path="pictures/home-portrait.jpg"
          style={[styles.upright, { height: Math.max(height, width / PORTRAIT_ASPECT) }]}
        />
        <LinearGradient
          colors={[`${dusk}F2`, `${dusk}00`, `${night}00`, night]}
          locations={[0, 0.33, 0.66, 0.9]}
          style={StyleSheet.absoluteFill}
        />
      </>
    )
  }
  const artWidth = Math.max(height * LANDSCAPE_ASPECT, width * 0.8)
  const left = Math.min(0, width * 0.23 - artWidth * CAST_AT)
  return (
    <>
      <Picture path="pictures/home-landscape.jpg" style={[styles.art, { left, width: artWidth }]} />
      <LinearGradient
        colors={[`${dusk}F2`, `${dusk}00`]}
        locations={[0, 0.36]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${dusk}00`, `${dusk}EB`, night]}
        locations={[0.4, 0.54, 0.78]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // A short window loses sky, not the feet of the cast.
  upright: { position: 'absolute', bottom: 0, width: '100%' },
  art: { position: 'absolute', top: 0, bottom: 0 },
})
