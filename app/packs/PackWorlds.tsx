import Globe from 'lucide-react-native/icons/globe'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { Pill } from '@components/ui/Pill'
import { WORLDS } from '@config/catalog/worlds'
import type { Pack } from '@config/types/content'
import { COLORS, OUTLINE, RADIUS, SPACE } from '@constants/theme'

export const TILE = {
  flex: 1,
  overflow: 'hidden',
  borderRadius: RADIUS.button,
  borderWidth: OUTLINE,
  borderColor: COLORS.quiet,
  backgroundColor: COLORS.raised,
} as const

interface PackWorldsProps {
  pack: Pack
  named?: boolean
  style: StyleProp<ViewStyle>
}

export function PackWorlds({ pack, named, style }: PackWorldsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={[styles.row, style]}>
      {pack.worldIds.map(WORLDS.get).map(({ id, picturePath, nameKey }) => (
        <Picture key={id} path={picturePath} style={styles.world}>
          {named && <Pill label={t(nameKey)} icon={Globe} small style={styles.name} />}
        </Picture>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  world: { ...TILE, justifyContent: 'flex-end', alignItems: 'flex-start' },
  name: { maxWidth: '94%', margin: SPACE.xs },
})
