import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { Fill } from '@components/ui/Fill'
import { Picture } from '@components/ui/Picture'
import { Pill } from '@components/ui/Pill'
import { Text } from '@components/ui/Text'
import { PACKS } from '@config/catalog/packs'
import type { World } from '@config/types/content'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

interface WorldCardProps {
  world: World
  isLocked: boolean
  onPress(): void
}

export function WorldCard({ world, isLocked, onPress }: WorldCardProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape } = useLayout()
  const name = t(world.nameKey)
  const pack = t(PACKS.get(world.packId).nameKey)
  return (
    <Card
      label={isLocked ? t('worldPicker.locked', { world: name, pack }) : name}
      accent={isLocked ? 'quiet' : 'sky'}
      radius={RADIUS.panel}
      onPress={onPress}
      style={styles.card}
    >
      <Picture path={world.picturePath} style={styles.picture}>
        {isLocked && (
          <Pill small={isLandscape} tone="brass" icon={Lock} label={pack} style={styles.pack} />
        )}
      </Picture>
      <View style={styles.name}>
        {!isLocked && <Fill tone="blue" radius={0} outlined={false} />}
        <Text centered>{name}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  picture: { flex: 1, alignItems: 'flex-start', padding: SPACE.s },
  pack: { maxWidth: '100%' },
  name: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    backgroundColor: COLORS.sheet,
  },
})
