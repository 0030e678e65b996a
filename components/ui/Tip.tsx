import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, SPACE } from '@constants/theme'
import { Icon, type IconShape } from './Icon'
import { Text } from './Text'

interface TipProps {
  icon: IconShape
  message: string
  color?: ColorName
}

export function Tip({ icon, message, color = 'brass' }: TipProps): ReactElement {
  return (
    <View style={styles.tip}>
      <Icon shape={icon} size={24} color={color === 'soft' ? 'brass' : color} />
      <Text role="status" type="note" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.xs },
  message: { flex: 1 },
})
