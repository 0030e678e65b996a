import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { glow, OUTLINE, type ToneName, TONES } from '@constants/theme'

interface FillProps {
  tone: ToneName
  radius: number
  outlined?: boolean
  lip?: boolean
  glowing?: boolean
}

/** Paints its parent in a tone. Put it first, so that the rest draws over it. */
export function Fill({ tone, radius, outlined = true, lip, glowing }: FillProps): ReactElement {
  const colors = TONES[tone]
  const shadows = [lip && `0 4px 0 ${colors.lip}`, glowing && glow(colors.fill[0])].filter(Boolean)
  const shape = [StyleSheet.absoluteFill, { borderRadius: radius }]
  return (
    <>
      {/* On iOS a gradient clips its own shadow. */}
      {shadows.length > 0 && <View style={[shape, { boxShadow: shadows.join(', ') }]} />}
      <LinearGradient
        colors={colors.fill}
        style={[shape, { borderWidth: outlined ? OUTLINE : 0, borderColor: colors.outline }]}
      />
    </>
  )
}
