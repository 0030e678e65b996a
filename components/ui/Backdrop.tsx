import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { AssetPath } from '@config/types/content'
import { COLORS } from '@constants/theme'
import { Picture } from './Picture'

const SCRIM = [`${COLORS.dusk}99`, `${COLORS.dusk}D9`, `${COLORS.night}F5`, COLORS.night] as const

interface BackdropProps {
  path?: AssetPath
  scrim?: boolean
}

/** Full-bleed art behind a screen. */
export function Backdrop({
  path = 'pictures/backdrop.jpg',
  scrim = true,
}: BackdropProps): ReactElement {
  return (
    <Picture path={path} style={StyleSheet.absoluteFill}>
      {scrim && (
        <LinearGradient
          colors={SCRIM}
          locations={[0, 0.45, 0.85, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Picture>
  )
}
