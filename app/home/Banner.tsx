import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { COLORS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { Wordmark } from './Wordmark'

const { dusk } = COLORS
/** The movies and the HUD. The banner takes a share of what they leave. */
const BELOW = 260

/** The top of Home in portrait. It fades out under whatever follows it. */
export function Banner(): ReactElement {
  const { height, insets } = useLayout()
  const top = Math.max(insets.top, SPACE.l)
  return (
    <Picture
      path="pictures/home-banner.jpg"
      style={[styles.banner, { height: top + (height - BELOW) * 0.42 }]}
    >
      <LinearGradient
        colors={[`${dusk}F2`, `${dusk}00`, `${dusk}00`, dusk]}
        locations={[0.05, 0.45, 0.6, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <Wordmark size={36} style={[styles.wordmark, { marginTop: top }]} />
    </Picture>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: -34 },
  wordmark: { alignSelf: 'flex-start', marginLeft: SPACE.l },
})
