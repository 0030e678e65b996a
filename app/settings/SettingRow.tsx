import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconShape } from '@components/ui/Icon'
import { IconTile } from '@components/ui/IconTile'
import { Text } from '@components/ui/Text'
import { SPACE, type ToneName } from '@constants/theme'

export interface SettingRowProps {
  label: string
  icon: IconShape
  tone: ToneName
  children?: ReactNode
}

export function SettingRow({ label, icon, tone, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Text style={styles.label}>{label}</Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  label: { flex: 1 },
})
