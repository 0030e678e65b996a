import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ToneName, TONES } from '@constants/theme'
import { Fill } from './Fill'
import { Icon, type IconShape } from './Icon'

interface IconTileProps {
  icon: IconShape
  tone: ToneName
  size?: number
  round?: boolean
}

export function IconTile({ icon, tone, size = 40, round }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Fill tone={tone} radius={round ? size / 2 : size * 0.3} outlined={false} />
      <Icon shape={icon} size={Math.round(size * 0.56)} color={TONES[tone].text} />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
